import { normalizeDigits } from './normalize';

/** Letters that people type for one another, and that decomposition does not unify. */
const LETTER_FORMS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  '’': "'",
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(LETTER_FORMS).join('')}]`, 'g');
const MARKS_AND_TATWEEL = /[\p{M}\u0640]/gu;

/** Removes differences of case, accents, Arabic vowel marks, letter forms and digit forms. */
export function foldText(text: string): string {
  return normalizeDigits(text.normalize('NFKD').toLowerCase())
    .replace(MARKS_AND_TATWEEL, '')
    .replace(VARIANT_LETTERS, (letter) => LETTER_FORMS[letter] ?? letter);
}
