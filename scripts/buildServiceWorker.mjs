// Adds sw.js to the exported web app, so that the app starts without a network.
import { generateSW } from 'workbox-build';

const WEB_DIRECTORY = 'dist/web';

// Workbox copies the source of the functions below into sw.js, so they can use no outer variable.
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
  // An open tab keeps the worker, and so the route chunks, of the release that it started with.
  skipWaiting: false,
  // Pages come from the server whenever it answers, so a new release shows on the next load.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request, url }) =>
        request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
      handler: 'NetworkOnly',
      options: {
        precacheFallback: { fallbackURL: 'index.html' },
        plugins: [
          {
            requestWillFetch: async ({ request }) => {
              const timeoutMs = 4_000;
              return new Request(request, { signal: AbortSignal.timeout(timeoutMs) });
            },
            fetchDidSucceed: async ({ response }) =>
              response.status >= 500 ? Response.error() : response,
          },
        ],
      },
    },
  ],
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker precaches ${count} files.`);
