import { z } from 'zod';
import { toFailure, toSuccess, type Result } from '../common';
import type { InputErrorCode } from './errors';
import { normalizeLine } from './normalize';

const addressSchema = z.email().max(254);

/** Reads an address, also as `mailto:address` or `Name <address>`, and lowercases it. */
export function parseEmail(text: string): Result<string, InputErrorCode> {
  const line = normalizeLine(text).toLowerCase();
  if (line === '') return toFailure('required');

  const address = /^[^<>@]*<([^<>]+)>$/.exec(line)?.[1] ?? line.replace(/^mailto:/, '');
  return addressSchema.safeParse(address).success ? toSuccess(address) : toFailure('email_invalid');
}
