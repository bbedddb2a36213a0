import { toFailure, toSuccess, type Result } from '../common';
import type { InputErrorCode } from './errors';
import { normalizeDigits, normalizeLine } from './normalize';

export const SIGN_IN_CODE_LENGTH = 6;

export function parseSignInCode(text: string): Result<string, InputErrorCode> {
  const code = normalizeDigits(normalizeLine(text)).replace(/[ -]/g, '');
  const isWellFormed = code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code);
  return isWellFormed ? toSuccess(code) : toFailure('sign_in_code_malformed');
}
