import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyReply } from 'fastify';
import { from, lastValueFrom, map, type Observable } from 'rxjs';
import { requireRole, type RoleResolver } from '#platform/access';
import { TokenService } from '#platform/auth/token.service';
import { CommandRunner } from '#platform/commands/command-runner';
import { identifyCommand } from '#platform/commands/command-identity';
import { TaskQueue } from '#platform/database/task-queue';
import { Transactions } from '#platform/database/transactions';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { Settings } from '#platform/settings';
import { ApiError } from './api-error';
import { JsonText } from './json-text';
import { parseInput } from './parse-input';
import { RouteMetadata, type RoutedRequest } from './route';

/** Reads leave these pooled connections free, so that a write never waits behind their backlog. */
const RESERVED_CONNECTION_COUNT = 2;

function toPayload(reply: FastifyReply, body: unknown): unknown {
  if (!(body instanceof JsonText)) return body;
  void reply.type('application/json; charset=utf-8');
  return body.toBuffer();
}

/** The one path of every API request: sign-in check, validation, command runner, access, handler. */
@Injectable()
export class RequestPipeline implements NestInterceptor {
  private readonly readQueue: TaskQueue;

  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokenService,
    private readonly transactions: Transactions,
    private readonly commandRunner: CommandRunner,
    { databasePoolSize, databaseTimeoutMs }: Settings,
  ) {
    const readConcurrency = Math.max(1, databasePoolSize - RESERVED_CONNECTION_COUNT);
    this.readQueue = new TaskQueue(readConcurrency, databaseTimeoutMs);
  }

  intercept(execution: ExecutionContext, next: CallHandler): Observable<unknown> {
    const reply = execution.switchToHttp().getResponse<FastifyReply>();
    return from(this.handleRequest(execution, next)).pipe(map((body) => toPayload(reply, body)));
  }

  private async handleRequest(execution: ExecutionContext, next: CallHandler): Promise<unknown> {
    const route = this.reflector.get(RouteMetadata, execution.getHandler());
    if (!route) throw new ApiError('forbidden');
    const { endpoint, access } = route;
    const request = execution.switchToHttp().getRequest<RoutedRequest>();

    const callHandler = <Context extends UnitOfWork>(context: Context): Promise<unknown> => {
      request.handlerContext = { ...context, networkAddress: request.ip };
      return lastValueFrom(next.handle());
    };

    if (access === 'public') {
      const work = this.transactions.createAutocommitWork(null);
      return callHandler({ ...work, ...parseInput(endpoint, request) });
    }

    const caller = await this.tokens.authenticateRequest(request);
    const input = parseInput(endpoint, request);

    const authorizeAndHandle = async (work: UnitOfWork): Promise<unknown> => {
      if (access === 'signedIn') return callHandler({ ...work, ...input, ...caller, role: null });
      const params = input.params as Parameters<RoleResolver>[2];
      const role = await access.resolveRole(work.db, caller.userId, params);
      return callHandler({
        ...work,
        ...input,
        ...caller,
        role: requireRole(role, access.allowedRoles),
      });
    };

    if (endpoint.method === 'GET') {
      return this.readQueue.run(() =>
        authorizeAndHandle(this.transactions.createAutocommitWork(caller.userId)),
      );
    }
    const identity = identifyCommand(caller.userId, request, input);
    const resourceId = input.params?.id?.toString();
    const { status, body } = await this.commandRunner.run(identity, resourceId, authorizeAndHandle);
    execution.switchToHttp().getResponse<FastifyReply>().status(status);
    return body;
  }
}
