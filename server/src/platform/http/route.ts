import type { Endpoint, EndpointName, ParsedInputOf } from '@arba/domain';
import { endpoints } from '@arba/domain';
import {
  HttpCode,
  RequestMapping,
  RequestMethod,
  applyDecorators,
  createParamDecorator,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyRequest } from 'fastify';
import type { AccessRule } from '#platform/access';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { describeOperation } from './openapi';

/** What a handler of a `public` route receives. It runs without a transaction. */
export interface PublicContext<Name extends EndpointName> extends UnitOfWork, ParsedInputOf<Name> {
  networkAddress: string;
}

/** The part of a signed-in request that does not depend on the endpoint. */
export interface CallerContext extends UnitOfWork {
  userId: string;
  tokenId: string;
  /** The role that the route's access rule found; null for `signedIn`. */
  role: string | null;
}

/** What a handler of a signed-in route receives. For a write, `db` is the command's transaction. */
export interface RequestContext<Name extends EndpointName>
  extends CallerContext, PublicContext<Name> {}

export type RoutedRequest = FastifyRequest & { handlerContext?: UnitOfWork };

interface RouteDefinition {
  endpoint: Endpoint;
  access: AccessRule;
}

export const RouteMetadata = Reflector.createDecorator<RouteDefinition>();

/** Binds a controller method to the endpoint `name` and states who may call it. */
export function Route(name: EndpointName, access: AccessRule): MethodDecorator {
  const endpoint: Endpoint = endpoints[name];
  return applyDecorators(
    RequestMapping({ path: endpoint.path, method: RequestMethod[endpoint.method] }),
    HttpCode(200),
    RouteConfig({ isUpload: endpoint.consumes !== undefined }),
    RouteMetadata({ endpoint, access }),
    ...describeOperation(name, endpoint, access !== 'public'),
  );
}

/** Injects the route's `RequestContext` or `PublicContext`. */
export const Context = createParamDecorator(
  (_, execution) => execution.switchToHttp().getRequest<RoutedRequest>().handlerContext,
);
