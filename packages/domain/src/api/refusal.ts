import { toFailure, type Result } from '../common';
import type { errors } from '../registry/errors';

export type ErrorCode = keyof typeof errors;

/** Values for a message. A key ending in `Fils` holds money; one ending in `At`, an instant. */
export type MessageParams = Record<string, string | number>;

/** Why a rule rejected a command. The server sends it as an error and the app translates its `code`. */
export interface Refusal {
  code: ErrorCode;
  params?: MessageParams;
}

export type Decision<Value> = Result<Value, Refusal>;

/** The body of every error response. `fields` is keyed by the dotted path of the invalid input. */
export interface ErrorBody extends Refusal {
  message: string;
  fields?: Record<string, Refusal>;
}

export function toRefusal(code: ErrorCode, params?: MessageParams): Decision<never> {
  return toFailure({ code, params });
}
