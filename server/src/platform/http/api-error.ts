import {
  errors,
  type Decision,
  type ErrorBody,
  type ErrorCode,
  type MessageParams,
  type Refusal,
} from '@arba/domain';

function describeRefusal({ code, params = {} }: Refusal): string {
  const values = Object.entries(params).map(([name, value]) => `${name}=${value}`);
  return values.length === 0
    ? errors[code].message
    : `${errors[code].message} (${values.join(', ')})`;
}

/**
 * Thrown from a command, it rolls the transaction back. Returned from one, it is the answer and
 * the transaction commits.
 */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, params?: MessageParams) {
    super(describeRefusal({ code, params }));
    this.status = errors[code].status;
    this.body = { code, message: this.message, params };
  }

  /** A 400 that names each invalid field by its dotted path. */
  static forFields(fields: Record<string, Refusal>): ApiError {
    const error = new ApiError('invalid_request');
    error.body.fields = fields;
    error.body.message = Object.entries(fields)
      .map(([path, refusal]) => `${path}: ${describeRefusal(refusal)}`)
      .join(' ');
    return error;
  }
}

/** Returns the value of a domain decision, or throws its refusal. */
export function unwrapDecision<Value>(decision: Decision<Value>): Value {
  if (!decision.ok) throw new ApiError(decision.error.code, decision.error.params);
  return decision.value;
}
