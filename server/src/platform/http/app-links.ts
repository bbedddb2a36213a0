import type { FastifyInstance } from 'fastify';
import type { Settings } from '#platform/settings';

/** The identity provider's redirect must finish in the browser that started the sign-in. */
const BROWSER_ONLY_PATHS = ['/api/*', '/auth/*'];

/** Serves the files with which iOS and Android check that the app may open this server's links. */
export function serveAppLinkFiles(fastify: FastifyInstance, { phoneApps }: Settings): void {
  const { appId, appleTeamId, androidFingerprints } = phoneApps;
  const appleApp = {
    appIDs: [`${appleTeamId}.${appId}`],
    components: [...BROWSER_ONLY_PATHS.map((path) => ({ '/': path, exclude: true })), { '/': '*' }],
  };
  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: androidFingerprints,
    },
  };

  fastify.get('/.well-known/apple-app-site-association', async () => ({
    applinks: { details: appleTeamId ? [appleApp] : [] },
  }));
  fastify.get('/.well-known/assetlinks.json', async () =>
    androidFingerprints.length > 0 ? [androidApp] : [],
  );
}
