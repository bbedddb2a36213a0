import { formatFils, formatGstDayAndTime, type Locale } from '../common';
import type { MessageParams } from './refusal';

const OPPOSITE_DIRECTION_LETTER: Record<Locale, RegExp> = { en: /[\u0600-\u06ff]/, ar: /[a-z]/i };

function formatValue(key: string, value: string | number, locale: Locale): string | number {
  if (key.endsWith('Fils')) return formatFils(Number(value));
  if (key.endsWith('At')) return formatGstDayAndTime(String(value), locale);
  return value;
}

/** Keeps `text` from reordering the sentence around it, or being read as a `%{placeholder}`. */
function isolateText(text: string, locale: Locale): string {
  const literal = text.replaceAll('%{', '%\u2060{');
  return OPPOSITE_DIRECTION_LETTER[locale].test(literal) ? `\u2068${literal}\u2069` : literal;
}

/** Prepares `params` for interpolation, formatting money (`…Fils`) and instants (`…At`). */
export function formatMessageParams(params: MessageParams, locale: Locale): MessageParams {
  return Object.fromEntries(
    Object.entries(params).map(([key, rawValue]) => {
      const value = formatValue(key, rawValue, locale);
      return [key, typeof value === 'string' ? isolateText(value, locale) : value];
    }),
  );
}
