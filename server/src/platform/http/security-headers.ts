import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import helmet, { type HelmetOptions } from 'helmet';
import { IdentityProvider } from '#platform/auth/identity-provider';
import { Settings } from '#platform/settings';

const SELF = "'self'";
const NONE = "'none'";

function createWebAppPolicy(
  publicUrl: string,
  provider: IdentityProvider,
): HelmetOptions['contentSecurityPolicy'] {
  const socketOrigin = publicUrl.replace(/^http/, 'ws');
  return {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // react-native-web and expo-font create their style sheets at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
      // An image that needs the bearer token is fetched first and shown from a blob.
      imgSrc: [SELF, 'blob:', 'data:'],
      connectSrc: [SELF, socketOrigin, () => provider.getTokenOrigin() ?? ''],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [NONE],
      frameAncestors: [NONE],
    },
  };
}

/** The content policy is written for the exported web app, so it is sent only with `hasWebApp`. */
export function addSecurityHeaders(
  app: NestFastifyApplication,
  { hasWebApp }: { hasWebApp: boolean },
): void {
  const { publicUrl } = app.get(Settings);
  // @fastify/helmet would build this middleware again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: hasWebApp && createWebAppPolicy(publicUrl, app.get(IdentityProvider)),
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // Any opener policy would cut the external sign-in pop-up off from the page that opened it.
    crossOriginOpenerPolicy: false,
  });
  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
}
