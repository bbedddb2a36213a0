import { normalizeDigits } from '../../input/normalize';

/** One entry of a line, without its marker. */
export interface ListItem {
  text: string;
  /** A `bareNumber` has no punctuation, so it may also be a quantity, as in "2 courts". */
  marker: 'number' | 'bareNumber' | 'bullet' | 'none';
  number?: number;
}

/** Each range of enclosed numbers, with the value of its first character. */
const ENCLOSED_NUMBER_RANGES = [
  { first: '①', last: '⑳', value: 1 },
  { first: '⑴', last: '⒇', value: 1 },
  { first: '⒈', last: '⒛', value: 1 },
  { first: '⓫', last: '⓴', value: 11 },
  { first: '❶', last: '❿', value: 1 },
  { first: '➀', last: '➉', value: 1 },
  { first: '➊', last: '➓', value: 1 },
  { first: '㉑', last: '㉟', value: 21 },
];
const KEYCAPS = /(?:\d\ufe0f?\u20e3)+/g;

const NUMBER_MARKER =
  /^[^\p{L}\p{Nd}@+~]{0,8}(?:(?:no|p|player|spot|لاعب)\.? ?)?(\p{Nd}{1,3})(?![.:/,-]?\p{Nd})(?:(?:st|nd|rd|th)\b)?[*_]?( ?[.)\]:/,،=ـ_–—-]+[*_]?)?/iu;
const LETTER_MARKER = /^\(?(?:(?:[a-z]|[ivx]{2,4}|[IVX]{2,4})[.)]|[A-Z]\)|[أ-ي] ?[-)]) ?/;
const BULLET_MARKER = /^(?:[-–—•·●○◦▪▫■□‣⁃►▶→➡➤☐]\ufe0f?|[*+] )/u;
const INLINE_NUMBER = /(?<=^|[ ,،;:])(?<!\+ )\(?(\p{Nd}{1,3}) ?[.)–-](?!\p{Nd})/gu;
const LABEL_END = /(?::| -) ?$/;
const INLINE_BULLET = / (?=[•●▪◦])/;

function toPlainNumber(character: string): string {
  const range = ENCLOSED_NUMBER_RANGES.find(
    ({ first, last }) => first <= character && character <= last,
  );
  if (!range) return character;
  return ` ${range.value + character.charCodeAt(0) - range.first.charCodeAt(0)}. `;
}

/** Rewrites keycap and enclosed numbers as "1.". */
function normalizeNumberSymbols(line: string): string {
  return line
    .replaceAll('🔟', ' 10. ')
    .replace(KEYCAPS, (keycaps) => ` ${keycaps.replace(/\D/g, '')}. `)
    .replace(/\p{No}/gu, toPlainNumber)
    .replace(/ +/g, ' ')
    .trim();
}

/** Splits "Friday: 1. Omar 2. Lina" before each number of a run that counts up by one. */
function splitAtNumbers(line: string): string[] {
  const markers = [...line.matchAll(INLINE_NUMBER)].map(({ index, 1: digits = '' }) => ({
    index,
    number: Number(normalizeDigits(digits)),
  }));
  const splitIndexes = markers
    .filter(
      ({ index, number }, position) =>
        (number === 1 && LABEL_END.test(line.slice(Math.max(0, index - 3), index))) ||
        markers[position - 1]?.number === number - 1 ||
        markers[position + 1]?.number === number + 1,
    )
    .map((marker) => marker.index);
  return [0, ...splitIndexes].map((start, position) => line.slice(start, splitIndexes[position]));
}

export function readListItem(rawText: string): ListItem {
  const text = rawText.trim();
  const numberMarker = NUMBER_MARKER.exec(text);
  if (numberMarker) {
    const [markerText, digits = '', punctuation] = numberMarker;
    const content = text.slice(markerText.length).trim();
    const isRange = /^\p{Nd}/u.test(content) && /[–-]/.test(markerText);
    return {
      text: content,
      marker: punctuation && !isRange ? 'number' : 'bareNumber',
      number: Number(normalizeDigits(digits)),
    };
  }
  const bullet = (BULLET_MARKER.exec(text) ?? LETTER_MARKER.exec(text))?.[0];
  return { text: text.slice(bullet?.length).trim(), marker: bullet ? 'bullet' : 'none' };
}

export function splitListItems(line: string): ListItem[] {
  return splitAtNumbers(normalizeNumberSymbols(line))
    .flatMap((part) => part.split(INLINE_BULLET))
    .filter((part) => part.trim())
    .map(readListItem);
}
