import type { z } from 'zod';

/** The kinds of data whose changes the server announces to connected clients. */
type LiveTopic =
  | 'account'
  | 'announcement'
  | 'booking'
  | 'club'
  | 'draw'
  | 'group'
  | 'invite'
  | 'ledger'
  | 'notice'
  | 'session';

/** Says that something changed. It carries no data: the client reads again through the API. */
export interface LiveChange {
  topic: LiveTopic;
  /** The ids of the changed resource and of those that contain it, such as a session's group. */
  ids: string[];
}

/** One HTTP call. Its schemas give the server's validation, the client's types and OpenAPI. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`, with a `:name` segment for each key of `params`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** The request's media type, when the body is raw bytes instead of JSON. */
  consumes?: string;
  /** The response's media type, when it is not JSON. */
  produces?: string;
  /** For a read: the topics whose changes make its response stale. */
  topics?: readonly LiveTopic[];
  /** For a read: whether the app keeps the last response on the device for use offline. */
  isCachedOffline?: boolean;
}

/** The part of an endpoint that a client needs to send a request. */
export type HttpRoute = Pick<Endpoint, 'method' | 'path' | 'consumes' | 'produces'>;

export type EndpointMap = Record<string, Endpoint>;

export type ErrorMap = Record<string, { status: number; message: string }>;
