import type { z } from 'zod';
import type { endpoints } from '../registry/endpoints';
import type { Page } from './schemas';

type Endpoints = typeof endpoints;
type RequestPart = 'params' | 'query' | 'body';

export type EndpointName = keyof Endpoints;

type SchemaOf<Name extends EndpointName, Part extends RequestPart> =
  Endpoints[Name] extends Record<Part, infer Schema> ? Schema : z.ZodUndefined;

/** A part is optional when the endpoint has no schema for it or none of its fields is required. */
type InputPart<Part extends RequestPart, Input> = undefined extends Input
  ? Partial<Record<Part, Input>>
  : Record<never, never> extends Input
    ? Partial<Record<Part, Input>>
    : Record<Part, Input>;

/** What a client passes to the endpoint. */
export type InputOf<Name extends EndpointName> = InputPart<
  'params',
  z.input<SchemaOf<Name, 'params'>>
> &
  InputPart<'query', z.input<SchemaOf<Name, 'query'>>> &
  InputPart<'body', z.input<SchemaOf<Name, 'body'>>>;

/** The request after validation, as the server's handler receives it. */
export interface ParsedInputOf<Name extends EndpointName> {
  params: z.output<SchemaOf<Name, 'params'>>;
  query: z.output<SchemaOf<Name, 'query'>>;
  body: z.output<SchemaOf<Name, 'body'>>;
}

export type ResponseOf<Name extends EndpointName> = z.output<Endpoints[Name]['response']>;

export type PagedEndpointName = {
  [Name in EndpointName]: ResponseOf<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

export type PageItemOf<Name extends EndpointName> =
  ResponseOf<Name> extends Page<infer Item> ? Item : never;

/** The shape that every `InputOf` has, for code that handles all endpoints alike. */
export interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}
