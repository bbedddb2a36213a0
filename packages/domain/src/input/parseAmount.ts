import { FILS_PER_DIRHAM, LIMITS, toFailure, toSuccess, type Result } from '../common';
import type { InputErrorCode } from './errors';
import { normalizeDigits, normalizeLine } from './normalize';

const CURRENCY = '(?:aed|dirhams?|dhs?|درهما|درهم|دراهم|د\\.? ?[إا])\\.?';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY}|(?:${CURRENCY}|/-)$`, 'gi');

/** Each format captures the dirhams, possibly with group separators, then the fraction. */
const AMOUNT_FORMATS = [
  /^(\d+)\.?$/,
  /^(\d*)[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d\d)?(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];
const AMBIGUOUS_FORMAT = /^\d{1,3}\.\d{3}$/;

/** Reads an amount typed in dirhams and returns it in fils. */
export function parseAmount(text: string): Result<number, InputErrorCode> {
  const line = normalizeDigits(normalizeLine(text.normalize('NFKC')));
  if (line === '') return toFailure('required');

  const number = line.replace(CURRENCY_AFFIX, '').replace(/٫/g, '.').replace(/[٬،]/g, ',').trim();
  if (/^[-−–]/.test(number)) return toFailure('amount_negative');
  if (AMBIGUOUS_FORMAT.test(number)) return toFailure('amount_ambiguous');

  const match = AMOUNT_FORMATS.map((format) => format.exec(number)).find(Boolean);
  if (!match) return toFailure('amount_invalid');

  const [, dirhams = '', fraction = ''] = match;
  const amountFils =
    Number(dirhams.replace(/\D/g, '')) * FILS_PER_DIRHAM + Number(fraction.padEnd(2, '0'));
  return amountFils > LIMITS.amountFils ? toFailure('amount_too_large') : toSuccess(amountFils);
}
