import { toFailure, toSuccess, type Result } from '../common';
import type { InputErrorCode } from './errors';
import { normalizeDigits, normalizeLine } from './normalize';

/** Digits and capitals without the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 10;

const CODE = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}`;
const CODE_IN_LINK = new RegExp(`/join/(${CODE})(?![a-z0-9])`, 'gi');
const CODE_ALONE = new RegExp(`^(${CODE})$`, 'gi');
/** Inside a sentence a code must hold a digit, or a ten-letter word could pass for one. */
const CODE_IN_SENTENCE = new RegExp(`\\b(?=[a-z]{0,9}\\d)(${CODE})\\b`, 'gi');

function findCodes(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), ([, code = '']) => code.toUpperCase()))];
}

/** Finds the invite code in a link, in a forwarded message or on its own, in any letter case. */
export function parseInviteCode(text: string): Result<string, InputErrorCode> {
  const line = normalizeDigits(normalizeLine(text));
  const candidates = [
    findCodes(line, CODE_IN_LINK),
    findCodes(line.replace(/[ -]/g, ''), CODE_ALONE),
    findCodes(line, CODE_IN_SENTENCE),
  ];
  const [code, otherCode] = candidates.find((codes) => codes.length > 0) ?? [];
  if (!code) return toFailure('invite_code_malformed');
  return otherCode ? toFailure('invite_code_ambiguous') : toSuccess(code);
}
