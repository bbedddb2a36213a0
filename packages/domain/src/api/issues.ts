import { z } from 'zod';
import { LIMITS, type Result } from '../common';
import type { ErrorCode, MessageParams, Refusal } from './refusal';

const PARSER_ERROR_PARAMS: Partial<Record<ErrorCode, MessageParams>> = {
  amount_too_large: { limitFils: LIMITS.amountFils },
};

/** Options for `.refine` that report `code`, on the field at `path` if one is given. */
export function reportAs(
  code: ErrorCode,
  path: string[] = [],
  params?: MessageParams,
): { path: string[]; params: Refusal } {
  return { path, params: { code, params } };
}

/** A string schema whose output comes from `parse`, and whose issue is the parser's error code. */
export function createTextSchema<Value>(
  parse: (text: string) => Result<Value, ErrorCode>,
): z.ZodType<Value, string> {
  return z
    .string()
    .max(LIMITS.textLength)
    .transform((text, context) => {
      const result = parse(text);
      if (result.ok) return result.value;
      const params = PARSER_ERROR_PARAMS[result.error];
      context.addIssue({ code: 'custom', ...reportAs(result.error, [], params) });
      return z.NEVER;
    });
}

/** Maps a zod issue to an error code, so that forms and the API report it the same way. */
export function describeIssue(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): Refusal {
  switch (issue.code) {
    case 'custom':
      return issue.params?.code ? (issue.params as Refusal) : { code: 'invalid_value' };
    case 'too_big': {
      const params = { limit: Number(issue.maximum) };
      if (issue.origin === 'string') return { code: 'too_long', params };
      return { code: issue.origin === 'array' ? 'too_many' : 'too_large', params };
    }
    case 'too_small':
      if (issue.origin === 'string' || issue.origin === 'array') return { code: 'required' };
      return { code: 'too_small', params: { limit: Number(issue.minimum) } };
    default:
      return { code: 'invalid_value' };
  }
}
