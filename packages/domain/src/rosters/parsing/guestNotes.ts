import { normalizeDigits } from '../../input/normalize';
import { GUEST_WORDS } from './vocabulary';

const COUNT_WORDS: Record<string, number> = { one: 1, two: 2, three: 3, واحد: 1, اثنين: 2 };

const COUNT = `\\p{Nd}|${Object.keys(COUNT_WORDS).join('|')}`;
const WORD_END = '(?![\\p{L}\\p{Nd}])';
const GUEST = `(?:${GUEST_WORDS})${WORD_END}`;

/** "+ guest", "and 2 friends", "مع ضيف". */
const WITH_GUESTS = `(?:[+&]| and | plus | with | مع | ومعه | و) ?(?:(${COUNT}) ?|(?:a|his|her|my) )?${GUEST}`;
/** "+1" and "plus one"; right-to-left typing also gives "1+". */
const PLUS_COUNT = `(?:\\+| plus ) ?(${COUNT})${WORD_END}|(?<!\\p{Nd})(\\p{Nd}) ?\\+$`;

const GUEST_COUNT = new RegExp(`${WITH_GUESTS}|${PLUS_COUNT}`, 'giu');
const HEAD_COUNT = new RegExp(`(?:[ (][x*]|×) ?(\\p{Nd})${WORD_END}`, 'giu');
const NORMALIZED_COUNT = /\+(\d)(?!\d)/g;

const SPONSOR_PATTERNS = [
  new RegExp(`^${GUEST}(?: of)? (\\p{L}.*)$`, 'iu'),
  new RegExp(`^(.+?)(?:['’]s?)? ${GUEST}(?: \\p{Nd})?$`, 'iu'),
  /^(.+?)(?:['’]s)? *\+1$/u,
];
const GUEST_ONLY = new RegExp(`^${GUEST}$`, 'iu');

function toCount(text = 'one'): number {
  return COUNT_WORDS[text.toLowerCase()] ?? Number(normalizeDigits(text));
}

/** Rewrites every way of counting unnamed guests as "+1". "x2" counts the player too. */
export function normalizeGuestCounts(text: string): string {
  return text
    .replaceAll('➕', '+')
    .replace(
      GUEST_COUNT,
      (_, withCount?: string, plusCount?: string, reversedCount?: string) =>
        ` +${toCount(withCount ?? plusCount ?? reversedCount)}`,
    )
    .replace(HEAD_COUNT, (_, headCount: string) => ` +${Math.max(0, toCount(headCount) - 1)}`);
}

/** Removes the counts that `normalizeGuestCounts` wrote, and returns their sum. */
export function extractGuestCount(text: string): { text: string; guests: number } {
  const counts = [...text.matchAll(NORMALIZED_COUNT)].map((match) => Number(match[1]));
  const guests = counts.reduce((sum, count) => sum + count, 0);
  return { text: text.replace(NORMALIZED_COUNT, ' '), guests };
}

/** Reads "Omar" from "guest of Omar", "Omar's friend" or "ضيف عمر". */
export function readSponsorName(text: string): string | undefined {
  return SPONSOR_PATTERNS.map((pattern) => pattern.exec(text.trim())?.[1]).find(Boolean);
}

export function isGuestWord(text: string): boolean {
  return GUEST_ONLY.test(text.trim());
}
