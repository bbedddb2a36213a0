import { IMAGE_LIMIT_PARAMS, LIMITS } from '@arba/domain';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { EntityNotFoundError, QueryFailedError } from 'typeorm';
import { isTransientDatabaseError } from '#platform/database/transient-errors';
import { ApiError } from './api-error';

/** SQLSTATE class 22: PostgreSQL could not use a value that the caller sent, such as a cursor. */
const DATA_EXCEPTION_CLASS = '22';

function getHttpStatus(exception: unknown): number {
  if (exception instanceof HttpException) return exception.getStatus();
  return exception instanceof Error && 'statusCode' in exception
    ? Number(exception.statusCode)
    : 500;
}

function toApiError(exception: unknown, request: FastifyRequest): ApiError {
  if (exception instanceof ApiError) return exception;
  if (exception instanceof EntityNotFoundError) return new ApiError('not_found');
  if (isTransientDatabaseError(exception)) return new ApiError('unavailable');
  if (
    exception instanceof QueryFailedError &&
    String(exception.driverError.code).startsWith(DATA_EXCEPTION_CLASS)
  ) {
    return new ApiError('invalid_request');
  }
  const status = getHttpStatus(exception);
  if (status === 404) return new ApiError('not_found');
  if (status === 413 && request.routeOptions.config.isUpload) {
    return new ApiError('image_too_large', IMAGE_LIMIT_PARAMS);
  }
  if (status === 413) return new ApiError('body_too_large', { limitBytes: LIMITS.jsonBodyBytes });
  return new ApiError(status < 500 ? 'invalid_request' : 'server_error');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const error = toApiError(exception, reply.request);
    if (error.status >= 500) reply.log.error({ err: exception }, 'Request failed');
    void reply
      .status(error.status)
      .header('cache-control', 'no-store')
      .type('application/json')
      .send(error.body);
  }
}
