import fastifyStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

/** Paths that never fall back to the app's page: the API, and files that do not exist. */
const NON_PAGE_PATH = /^\/(api|_expo|assets)\//;
/** Files in these directories have a content hash in their names. */
const HASHED_FILE_PATH = /[\\/](_expo|assets)[\\/]/;

/** Serves the exported single-page app, answering every app route with its index.html. */
export async function serveWebApp(
  app: NestFastifyApplication,
  webDirectory: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, filePath) => {
      const isHashed = HASHED_FILE_PATH.test(filePath.slice(webDirectory.length - 1));
      void reply.header(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app
    .getHttpAdapter()
    .getInstance()
    .get('/*', (request, reply) =>
      NON_PAGE_PATH.test(request.url) ? reply.callNotFound() : reply.sendFile('index.html'),
    );
}
