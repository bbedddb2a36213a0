import { randomUUID } from 'node:crypto';
import { LIMITS } from '@arba/domain';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '#platform/clock';
import type { Settings } from '#platform/settings';

/** How long a client may take to send a request; enough for an image on a slow connection. */
const REQUEST_TIMEOUT_MS = 120_000;

export function createHttpAdapter(
  settings: Settings,
  clock: Clock,
  logger: FastifyBaseLogger,
): FastifyAdapter {
  const adapter = new FastifyAdapter({
    loggerInstance: logger,
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
  });
  const fastify = adapter.getInstance();

  // Many HTTP clients send Content-Type: application/json even when a call has no body.
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );

  fastify.addHook('onRequest', (request, reply, done) => {
    void reply.headers({
      'x-request-id': request.id,
      // The app corrects a wrong device clock with this header.
      'x-server-time': clock.getNow(),
      'cache-control': 'no-store',
    });
    done();
  });
  return adapter;
}
