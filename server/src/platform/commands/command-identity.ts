import { createHash } from 'node:crypto';
import type { AnyInput } from '@arba/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '#platform/http/api-error';

const keySchema = z.guid();

/** Tells a repeat of a write from another request that reuses its key. */
export interface CommandIdentity {
  userId: string;
  key: string;
  requestHash: string;
}

export function identifyCommand(
  userId: string,
  request: FastifyRequest,
  { body }: AnyInput,
): CommandIdentity {
  const key = keySchema.safeParse(request.headers['idempotency-key']);
  if (!key.success) throw new ApiError('idempotency_key_required');
  const requestHash = createHash('sha256')
    .update(`${request.method} ${request.url}\n`)
    .update(body instanceof Uint8Array ? body : JSON.stringify(body ?? null))
    .digest('base64url');
  return { userId, key: key.data, requestHash };
}
