import { randomUUID } from 'node:crypto';
import { LIMITS } from '@arba/domain';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { Clock } from '#platform/clock';
import type { Settings } from '#platform/settings';
import { ApiError } from './api-error';

/** How long a client may take to send a request; enough for an image on a slow connection. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Logs one line for each request instead of Fastify's two. */
class SingleLineLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}

/** The router refuses a wrongly encoded or overlong path before any exception filter runs. */
function refuseMalformedPath(_error: Error, _request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = new ApiError('not_found');
  void reply.status(status).send(body);
}

export function createHttpAdapter(
  settings: Settings,
  clock: Clock,
  logger: FastifyBaseLogger,
): FastifyAdapter {
  const adapter = new FastifyAdapter({
    loggerInstance: logger,
    logController: new SingleLineLogController(),
    genReqId: () => randomUUID(),
    frameworkErrors: refuseMalformedPath,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    // Arba uses Fastify's hooks and no Express-style middleware.
    skipMiddie: true,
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
