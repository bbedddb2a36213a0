import type { Endpoint } from '@arba/domain';
import type { INestApplication } from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiHeader,
  ApiOperation,
  ApiParam,
  ApiQuery,
  ApiResponse,
  DocumentBuilder,
  SwaggerModule,
  type SchemaObject,
} from '@nestjs/swagger';
import { z } from 'zod';

const errorSchema = z.object({ code: z.string(), message: z.string() });

function toOpenApiSchema(schema: z.ZodType): SchemaObject {
  return z.toJSONSchema(schema, {
    target: 'openapi-3.0',
    io: 'input',
    unrepresentable: 'any',
  }) as SchemaObject;
}

function describeParameters(
  schema: z.ZodObject | undefined,
): { name: string; schema: SchemaObject; required: boolean }[] {
  return Object.entries<z.ZodType>(schema?.shape ?? {}).map(([name, field]) => ({
    name,
    schema: toOpenApiSchema(field),
    required: !field.safeParse(undefined).success,
  }));
}

/** The decorators that put `endpoint` in the OpenAPI document. */
export function describeOperation(
  name: string,
  endpoint: Endpoint,
  needsToken: boolean,
): MethodDecorator[] {
  const {
    summary,
    params,
    query,
    body,
    response,
    consumes,
    produces = 'application/json',
  } = endpoint;
  const decorators: MethodDecorator[] = [
    ApiOperation({ operationId: name, summary }),
    ...describeParameters(params).map((parameter) => ApiParam(parameter)),
    ...describeParameters(query).map((parameter) => ApiQuery(parameter)),
    ApiResponse({
      status: 200,
      description: 'Success',
      content: { [produces]: { schema: toOpenApiSchema(response) } },
    }),
    ApiResponse({ status: 'default', description: 'Error', schema: toOpenApiSchema(errorSchema) }),
  ];
  if (body)
    decorators.push(
      ApiBody({ schema: toOpenApiSchema(body), required: !body.safeParse({}).success }),
    );
  if (consumes) decorators.push(ApiConsumes(consumes));
  if (needsToken) decorators.push(ApiBearerAuth());
  if (needsToken && endpoint.method !== 'GET') {
    decorators.push(
      ApiHeader({
        name: 'Idempotency-Key',
        required: true,
        schema: { type: 'string', format: 'uuid' },
      }),
    );
  }
  return decorators;
}

export function serveOpenApi(app: INestApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Arba')
    .setVersion('1')
    .addServer('/api')
    .addBearerAuth()
    .build();
  SwaggerModule.setup(
    'api',
    app,
    () => SwaggerModule.createDocument(app, config, { ignoreGlobalPrefix: true }),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'api/openapi.json',
    },
  );
}
