import { foldText } from '../input/foldText';
import { NAME_FITS, type NameFit } from './schemas';

const MAX_CANDIDATES = 20;
const MIN_SHORT_NAME_LENGTH = 2;

/** Parts that people write with or without a space after them, as in "Abd Allah" and "Al Amiri". */
const NAME_PARTICLE = /(^| )(abd|abdul|abdel|abu|al|el|عبد|ابو|ال) /g;
const ARTICLE = /^(?:al|el|ال)/;

/** A person with every name that a list may use for them. */
export interface NamedPerson<Person> {
  person: Person;
  names: string[];
}

/** A name's folded words, and their concatenation as `key`. */
interface NameWords {
  key: string;
  first: string;
  rest: string[];
}

function toNameWords(name: string): NameWords {
  const letters = foldText(name)
    .replace(/'/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  const words = (letters || name).replace(NAME_PARTICLE, '$1$2').split(' ');
  return { key: words.join(''), first: words[0] ?? '', rest: words.slice(1) };
}

/** Equal for two spellings of a name that differ only in case, accents, letter forms or spacing. */
export function getNameKey(name: string): string {
  return toNameWords(name).key;
}

function removeArticle(word: string): string {
  return word.replace(ARTICLE, '');
}

function isShortFor(shortWord: string, word: string): boolean {
  return word.startsWith(shortWord) || removeArticle(word).startsWith(shortWord);
}

function isRestCompatible(written: NameWords, known: NameWords): boolean {
  return written.rest.every((word) =>
    known.rest.some((knownWord) => isShortFor(word, knownWord) || isShortFor(knownWord, word)),
  );
}

function compareNameWords(written: NameWords, known: NameWords): NameFit | null {
  if (written.key === known.key) return 'exact';
  if (written.first === known.first) {
    if (isRestCompatible(written, known)) return 'close';
    return known.rest.length === 0 ? 'partial' : null;
  }
  const isLongEnough = written.rest.length > 0 || written.first.length >= MIN_SHORT_NAME_LENGTH;
  const isShortened =
    isLongEnough && known.first.startsWith(written.first) && isRestCompatible(written, known);
  const isSurname = written.rest.length === 0 && known.rest.includes(written.first);
  return isShortened || isSurname ? 'partial' : null;
}

/**
 * `close` is a first name alone or with an initial, such as "Lina K" for "Lina Khoury". `partial`
 * is a shortened first name, a surname alone, or more than is known of the person.
 */
export function getNameFit(writtenName: string, knownName: string): NameFit | null {
  return compareNameWords(toNameWords(writtenName), toNameWords(knownName));
}

/** Two words share one of these whenever either is short for the other. */
function getInitials(word: string): string[] {
  return [word, removeArticle(word)].flatMap((form) => [...form].slice(0, 1));
}

/**
 * The keys under which an index stores `knownName`. If a written name fits it, one of them starts
 * with one of that name's `getNameIndexPrefixes`. Changing them needs a migration of the stored keys.
 */
export function getNameIndexKeys(knownName: string): string[] {
  const { key, first, rest } = toNameWords(knownName);
  return [
    `whole:${key}.`,
    ...rest.map((word) => `surname:${word}.`),
    ...rest.flatMap(getInitials).map((initial) => `initial:${initial}:${first}`),
  ];
}

export function getNameIndexPrefixes(writtenName: string): string[] {
  const { key, first, rest } = toNameWords(writtenName);
  const [second] = rest;
  if (!second) return [`whole:${first}`, `surname:${first}.`];
  return [
    `whole:${key}.`,
    `whole:${first}.`,
    ...getInitials(second).map((initial) => `initial:${initial}:${first}`),
  ];
}

/** For each of `writtenNames`, who could be meant: the best fits first, then in the given order. */
export function findNameCandidates<Person>(
  writtenNames: string[],
  people: NamedPerson<Person>[],
): { person: Person; fit: NameFit }[][] {
  const knownPeople = people.map(({ person, names }) => ({
    person,
    names: names.map(toNameWords),
  }));

  return writtenNames.map(toNameWords).map((written) => {
    const isFit = (known: NameWords): boolean => compareNameWords(written, known) !== null;
    const matches: Record<NameFit, Person[]> = { exact: [], close: [], partial: [] };
    for (const { person, names } of knownPeople) {
      if (!names.some(isFit)) continue;
      const fits = names.map((known) => compareNameWords(written, known));
      const fit = NAME_FITS.find((option) => fits.includes(option));
      if (fit) matches[fit].push(person);
    }
    const ranked = NAME_FITS.flatMap((fit) => matches[fit].map((person) => ({ person, fit })));
    return ranked.slice(0, MAX_CANDIDATES);
  });
}
