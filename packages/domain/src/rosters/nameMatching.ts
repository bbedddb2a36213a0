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

function toNameWords(name: string): string[] {
  const letters = foldText(name)
    .replace(/'/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return (letters || name).replace(NAME_PARTICLE, '$1$2').split(' ');
}

/** Equal for two spellings of a name that differ only in case, accents, letter forms or spacing. */
export function getNameKey(name: string): string {
  return toNameWords(name).join('');
}

function removeArticle(word: string): string {
  return word.replace(ARTICLE, '');
}

function isShortFor(shortWord: string, word: string): boolean {
  return word.startsWith(shortWord) || removeArticle(word).startsWith(shortWord);
}

function compareNameWords(written: string[], known: string[]): NameFit | null {
  if (written.join('') === known.join('')) return 'exact';
  const [writtenFirst = '', ...writtenRest] = written;
  const [knownFirst = '', ...knownRest] = known;
  const isRestCompatible = writtenRest.every((word) =>
    knownRest.some((knownWord) => isShortFor(word, knownWord) || isShortFor(knownWord, word)),
  );

  if (writtenFirst === knownFirst) {
    if (isRestCompatible) return 'close';
    return knownRest.length === 0 ? 'partial' : null;
  }
  const isLongEnough = writtenRest.length > 0 || writtenFirst.length >= MIN_SHORT_NAME_LENGTH;
  const isShortened = isLongEnough && isRestCompatible && knownFirst.startsWith(writtenFirst);
  const isSurname = writtenRest.length === 0 && knownRest.includes(writtenFirst);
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
  const words = toNameWords(knownName);
  const [first, ...rest] = words;
  return [
    `whole:${words.join('')}.`,
    ...rest.map((word) => `surname:${word}.`),
    ...rest.flatMap(getInitials).map((initial) => `initial:${initial}:${first}`),
  ];
}

export function getNameIndexPrefixes(writtenName: string): string[] {
  const words = toNameWords(writtenName);
  const [first, second] = words;
  if (!second) return [`whole:${first}`, `surname:${first}.`];
  return [
    `whole:${words.join('')}.`,
    `whole:${first}.`,
    ...getInitials(second).map((initial) => `initial:${initial}:${first}`),
  ];
}

/** For each of `writtenNames`, who could be meant: the best fits first, then in the given order. */
export function findNameCandidates<Person>(
  writtenNames: string[],
  people: NamedPerson<Person>[],
): { person: Person; fit: NameFit }[][] {
  const knownPeople = people.map(({ person, names }) => {
    const wordLists = names.map(toNameWords);
    return { person, wordLists, initials: new Set(wordLists.flat().map((word) => word[0])) };
  });

  return writtenNames.map(toNameWords).map((written) =>
    knownPeople
      .filter(({ initials }) => initials.has(written[0]?.[0]))
      .flatMap(({ person, wordLists }) => {
        const fits = wordLists.map((known) => compareNameWords(written, known));
        const fit = NAME_FITS.find((option) => fits.includes(option));
        return fit ? [{ person, fit }] : [];
      })
      .sort((left, right) => NAME_FITS.indexOf(left.fit) - NAME_FITS.indexOf(right.fit))
      .slice(0, MAX_CANDIDATES),
  );
}
