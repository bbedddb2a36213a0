import { LIMITS } from '@arba/domain';
import type { FastifyInstance } from 'fastify';
import type { TokenService } from '#platform/auth/token.service';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Whether the route's body is an image file instead of JSON. */
    isUpload?: boolean;
  }
}

const UPLOAD_MEDIA_TYPE = /^(application\/octet-stream|image\/)/;

/** Raises the body limit of upload routes, whose token is checked before the body is read. */
export function acceptUploads(fastify: FastifyInstance, tokens: TokenService): void {
  fastify.addContentTypeParser(UPLOAD_MEDIA_TYPE, { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );
  fastify.addHook('onRoute', (route) => {
    if (!route.config?.isUpload) return;
    route.bodyLimit = LIMITS.imageBytes;
    route.preParsing = async (request) => {
      await tokens.authenticateRequest(request);
    };
  });
}
