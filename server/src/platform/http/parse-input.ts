import { describeIssue, type AnyInput, type Endpoint } from '@arba/domain';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUES = 20;

function parsePart<Output>(
  schema: z.ZodType<Output> | undefined,
  value: unknown,
): Output | undefined {
  const parsed = schema?.safeParse(value);
  if (!parsed || parsed.success) return parsed?.data;
  const entries = parsed.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => [issue.path.join('.') || 'body', describeIssue(issue)]);
  throw ApiError.forFields(Object.fromEntries(entries));
}

/** Validates a request against its endpoint. A malformed path parameter names no resource: 404. */
export function parseInput(endpoint: Endpoint, request: FastifyRequest): AnyInput {
  const params = endpoint.params?.safeParse(request.params);
  if (params && !params.success) throw new ApiError('not_found');
  return {
    params: params?.data as AnyInput['params'],
    query: parsePart(endpoint.query, request.query),
    body: parsePart(endpoint.body, request.body ?? {}),
  };
}
