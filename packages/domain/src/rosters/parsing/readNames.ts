import { LIMITS } from '../../common';
import { foldText } from '../../input/foldText';
import {
  extractGuestCount,
  isGuestWord,
  normalizeGuestCounts,
  readSponsorName,
} from './guestNotes';
import { BRACKETED, hasOutSymbol, readHeading, readNoteStatus } from './headings';
import { readQuotedEntry } from './quotedNames';
import { CHAT_WORDS, NAMES_STARTING_WITH_WAW, NOTE_WORDS, toWords } from './vocabulary';

/** A person as a list names them. */
export interface WrittenName {
  name: string;
  /** How many unnamed guests they bring. */
  guests: number;
  /** Whose guest this person is. */
  sponsorName?: string;
  /** Set when `name` may be the sponsor's and not the guest's own, as in "Omar's friend". */
  isUnnamedGuest?: boolean;
  hasStandbyNote?: boolean;
}

interface ItemReading {
  names: WrittenName[];
  /** The parts of the text that name nobody who is coming. */
  skipped: string[];
}

/** Longer text is no name with notes. The bound keeps every pattern below in constant time. */
const MAX_PART_LENGTH = 200;
const MAX_NAME_WORDS = 6;

const LINK = /(?:https?:\/\/|www\.)\S+/gi;
const PHONE_NUMBER = /@?\+?\p{Nd}(?:[ ()-]{0,2}\p{Nd}){6,14}/gu;
const MENTION_SIGN = /(?<![\p{L}\p{N}])@ ?~? ?/gu;
const STRUCK_TEXT = /~{1,2}[^~\s](?:[^~]{0,200}[^~\s])?~{1,2}/g;
const REPLACED_NAME =
  /^[, ]{0,2}\p{L}[^(),&]{0,60}?(?:->|=>|→|➡|❌| replaced by )(?=\ufe0f? ?[\p{Lu}\p{Lo}])/u;
const TIME_OR_PRICE =
  /\p{Nd}[.:/]\p{Nd}|\p{Nd} ?(?:am|pm|min|mins|aed|dhs?|درهم|دقيقة|دقائق)(?!\p{L})|(?<!\p{L})(?:aed|dhs) ?\p{Nd}/iu;
const DECORATION =
  /[\p{Extended_Pictographic}\p{So}\p{Sk}\ufe0f\u200d*~"“”«»]|(?<!\p{L})_|_(?!\p{L})/gu;
const NOTE_PUNCTUATION = / [-–—]|[-–—] |:(?!\p{Nd})|[=!…]|\.{2}/u;
const NAME_EDGES = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}\p{M}]+$/gu;
const NAME = /^\p{L}[\p{L}\p{M}\p{N}\u200c .'’_-]*$/u;
const BRACKETED_PARTNER = /\(\+ ?(\p{L}[^()]{0,60})\)/gu;
const POSSESSIVE = /['’]s$/;

/** Matches bracketed notes too, so that separators inside them are passed over. */
const SEPARATOR_OR_BRACKETED = new RegExp(
  `${BRACKETED.source}|([&,،;؛|🤝🆚🎾]|/(?!\\p{Nd})|\\+(?!\\p{Nd})| (?:and|vs\\.?|و|ضد) )| و(\\p{L}{3,})`,
  'giu',
);

function splitPeople(text: string): string[] {
  const separated = text.replace(
    SEPARATOR_OR_BRACKETED,
    (match, separator?: string, nameAfterWaw?: string) => {
      if (separator) return '\n';
      const isConjunction = nameAfterWaw && !NAMES_STARTING_WITH_WAW.has(foldText(match.trim()));
      return isConjunction ? `\n${nameAfterWaw}` : match;
    },
  );

  const parts: string[] = [];
  const pieces = separated
    .split('\n')
    .map((piece) => piece.trim())
    .filter(Boolean);
  pieces.forEach((piece, index) => {
    const isNote = index > 0 && isNoteAfter(pieces[index - 1] ?? '', piece);
    parts.push(isNote ? `${parts.pop()} - ${piece}` : piece);
  });
  return parts;
}

/** Whether `piece` is about the person before it, as in "Omar, maybe" or "Omar - balls and water". */
function isNoteAfter(previousPiece: string, piece: string): boolean {
  const continuesNote = NOTE_PUNCTUATION.test(previousPiece) && /^\p{Ll}/u.test(piece);
  return continuesNote || piece.startsWith('+') || startsNote([piece]);
}

function startsNote(tokens: string[]): boolean {
  const text = tokens.slice(0, 2).join(' ');
  const [word = '', nextWord] = toWords(text);
  if (/^(?:\d|aed$|dhs$)/.test(word)) return TIME_OR_PRICE.test(text);
  // "Will" is also a name, so it begins a note only before another word.
  return NOTE_WORDS.has(word) || (/^(?:will|might|may) /.test(text) && nextWord !== undefined);
}

function splitNameFromNote(text: string): { name: string; note: string } {
  const plainText = text.replace(DECORATION, ' ').replace(NAME_EDGES, '');
  const [beforePunctuation = '', ...notes] = plainText.split(NOTE_PUNCTUATION);
  const tokens = beforePunctuation.split(' ').filter(Boolean);
  const noteIndex = tokens.findIndex((_, index) => index > 0 && startsNote(tokens.slice(index)));
  const noteTokens = noteIndex < 0 ? [] : tokens.splice(noteIndex);
  return {
    name: tokens.join(' ').replace(NAME_EDGES, ''),
    note: [...noteTokens, ...notes].join(' ').trim(),
  };
}

/** A marked entry may hold a word of conversation, because contacts have names like "Tom Padel". */
function isName(name: string, isMarked: boolean): boolean {
  if (!NAME.test(name) || name.length > LIMITS.nameLength || readHeading(name)) return false;
  const tokens = name.split(' ');
  const chatWordCount = tokens.filter(
    (token, index) => (index === 0 || token.length > 1) && CHAT_WORDS.has(toWords(token).join('')),
  ).length;
  return tokens.length <= MAX_NAME_WORDS && chatWordCount <= (isMarked ? tokens.length / 2 : 0);
}

function readName(part: string, isMarked: boolean): WrittenName | null {
  if (part.length > MAX_PART_LENGTH || hasOutSymbol(part)) return null;
  const bracketedNotes = (part.match(BRACKETED) ?? []).map((note) => note.replace(/[()[\]]/g, ''));
  const notedSponsorName = bracketedNotes.map(readSponsorName).find(Boolean);
  const { text, guests } = extractGuestCount(
    notedSponsorName ? part.replace(BRACKETED, ' ') : part,
  );
  const { name, note } = splitNameFromNote(text.replace(BRACKETED, ' '));
  const statuses = [...bracketedNotes, note].map(readNoteStatus);
  if (statuses.includes('out') || !isName(name, isMarked)) return null;

  const written = { name, guests, hasStandbyNote: statuses.includes('standby') };
  const sponsorName = notedSponsorName ?? readSponsorName(note);
  if (sponsorName) return { ...written, sponsorName };
  if (guests === 1 && POSSESSIVE.test(name)) {
    const owner = name.replace(POSSESSIVE, '');
    return { ...written, name: `${name} +1`, guests: 0, sponsorName: owner, isUnnamedGuest: true };
  }
  const impliedSponsorName = bracketedNotes.some(isGuestWord) ? name : readSponsorName(name);
  return {
    ...written,
    sponsorName: impliedSponsorName,
    isUnnamedGuest: Boolean(impliedSponsorName),
  };
}

/** "Omar - Lina" may be a pair or a name with a note, so its second half is reported as skipped. */
function findNameInNote(part: string): string {
  const { note } = splitNameFromNote(part.replace(BRACKETED, ' '));
  const isKnownNote = startsNote([note]) || readSponsorName(note) !== undefined;
  return !isKnownNote && isName(note, false) ? note : '';
}

/** Whether unmarked text is a title, a detail of the game or a sentence. */
function isProse(text: string): boolean {
  const unbracketed = text.replace(BRACKETED, '');
  return TIME_OR_PRICE.test(unbracketed) || /[:!]| @ /.test(unbracketed);
}

/** Reads the people in one list item. Text without a marker must look more plainly like names. */
export function readNames(itemText: string, isMarked: boolean): ItemReading {
  const quoted = readQuotedEntry(itemText);
  if (quoted && quoted.name.length <= LIMITS.nameLength) {
    return { names: [{ ...quoted, guests: 0 }], skipped: [] };
  }
  if (!isMarked && isProse(itemText)) return { names: [], skipped: [itemText] };

  const names: WrittenName[] = [];
  const skipped: string[] = [];
  function skipText(text: string): string {
    skipped.push(text.trim());
    return ' ';
  }

  const text = itemText
    .replace(LINK, ' ')
    .replace(PHONE_NUMBER, (phone) => `(${phone.replace(/[@+()]/g, '')})`)
    .replace(MENTION_SIGN, ', ')
    .replace(STRUCK_TEXT, skipText)
    .replace(REPLACED_NAME, skipText);
  for (const part of splitPeople(normalizeGuestCounts(text).replace(BRACKETED_PARTNER, ' + $1'))) {
    const name = readName(part, isMarked && names.length === 0);
    if (name) names.push(name);
    const unreadText = name ? findNameInNote(part) : part;
    if (toWords(unreadText).length > 0) skipText(unreadText);
  }
  return { names, skipped };
}
