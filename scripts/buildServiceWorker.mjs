// Adds sw.js to the exported web app, so that the app starts without waiting for the network.
import { generateSW } from 'workbox-build';

const WEB_DIRECTORY = 'dist/web';

// Workbox copies the source of the functions below into sw.js, so they can use no outer variable.

/**
 * Answers every route with the installed release's page. A revalidated copy of the same page is
 * preferred, because its Content-Security-Policy header follows the server's current settings.
 */
const pagePlugin = {
  cacheKeyWillBeUsed: async () => '/',
  requestWillFetch: async () => new Request('/'),
  cachedResponseWillBeUsed: async ({ cachedResponse }) => {
    const precachedResponse = await caches.match('/index.html', { ignoreSearch: true });
    const [cachedHtml, precachedHtml] = await Promise.all(
      [cachedResponse, precachedResponse].map((response) => response?.clone().text()),
    );
    return cachedHtml === precachedHtml ? cachedResponse : precachedResponse;
  },
};

const { count, warnings } = await generateSW({
  swDest: `${WEB_DIRECTORY}/sw.js`,
  globDirectory: WEB_DIRECTORY,
  globPatterns: ['**/*'],
  // Replaces the default, which would skip the fonts under assets/node_modules.
  globIgnores: ['metadata.json', '**/*.{map,gz,br}'],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  // A new release installs in the background, and shows on the next load.
  skipWaiting: true,
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request, url }) =>
        request.mode === 'navigate' && !/^\/(api|\.well-known)\//.test(url.pathname),
      handler: 'StaleWhileRevalidate',
      options: { cacheName: 'page', plugins: [pagePlugin] },
    },
  ],
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker precaches ${count} files.`);
