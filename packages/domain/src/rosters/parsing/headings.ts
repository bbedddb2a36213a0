import { HEADING_FILLERS, STATUS_PHRASES, toWords, type ListStatus } from './vocabulary';

const STATUSES: ListStatus[] = ['out', 'standby', 'playing'];

const HEADING_PATTERNS = STATUSES.map((status) => ({
  status,
  pattern: new RegExp(`^(?:${STATUS_PHRASES[status]})$`),
}));
const OUT_NOTE = new RegExp(
  `(?:^| )(?:${STATUS_PHRASES.out})(?: sorry| today| tonight| this week)?$`,
);
const STANDBY_NOTE = new RegExp(
  `(?:^| )(?:${STATUS_PHRASES.standby})(?: \\d+| only| please| pls)?$`,
);
const OUT_SYMBOL = /[❌❎✖✗✘🚫⛔❓❔\u0336]|[?؟]$/u;

const COURT_HEADING =
  /^(?:court|crt|team|match|game|group|(?:ال)?(?:ملعب|فريق|كورت)) (?:no |رقم )?(?:\d+|\p{L}|one|two|three|four|الاول|الثاني|الثالث|الرابع)(?: |$)/u;
const INLINE_HEADING =
  /(?<=[\p{L},.;]) (?=(?:reserves|subs|standby|waiting list|court \d+|احتياط):)/iu;
const STANDBY_SENTENCE = new RegExp(
  `^(?:${STATUS_PHRASES.standby})(?: list)? (?:if|in case|اذا|في حال) `,
);
const NOTES_HEADING = /^(?:rules|notes?|details|info|reminders?|ملاحظه|ملاحظات|القواعد|الشروط)$/;
const LABEL_END = /:(?!\p{Nd}{2})| [-–—] /u;
export const BRACKETED = /\([^()]*\)?|\[[^[\]]*\]?/g;

export interface Heading {
  status: ListStatus;
  /** What follows the heading on its line, as in "Reserves: Mei, Dan". */
  remainder: string;
}

function findHeadingStatus(label: string): ListStatus | undefined {
  const unbracketedWords = toWords(label.replace(BRACKETED, ' '));
  const allWords = unbracketedWords.length > 0 ? unbracketedWords : toWords(label);
  if (COURT_HEADING.test(allWords.join(' '))) return readNoteStatus(label) ?? 'playing';

  const words = allWords.filter((word) => !/^\d/.test(word));
  const phrases = [words.join(' '), words.filter((word) => !HEADING_FILLERS.has(word)).join(' ')];
  if (phrases.some((phrase) => STANDBY_SENTENCE.test(phrase))) return 'standby';
  return HEADING_PATTERNS.find(({ pattern }) => phrases.some((phrase) => pattern.test(phrase)))
    ?.status;
}

/** Splits "Omar, Lina Reserves: Mei" before its heading. */
export function splitAtHeadings(line: string): string[] {
  return line.split(INLINE_HEADING);
}

export function readHeading(text: string): Heading | null {
  const labelEnd = LABEL_END.exec(text);
  const status = findHeadingStatus(text.slice(0, labelEnd?.index));
  if (!status) return null;
  return { status, remainder: labelEnd ? text.slice(labelEnd.index + labelEnd[0].length) : '' };
}

/** Whether `text` introduces rules or notes, which are often numbered like players. */
export function isNotesHeading(text: string): boolean {
  return NOTES_HEADING.test(toWords(text).join(' '));
}

/** The status that a note beside a name gives, as in "(reserve)" or "can't make it". */
export function readNoteStatus(note: string): ListStatus | undefined {
  const phrase = toWords(note).join(' ');
  if (OUT_NOTE.test(phrase)) return 'out';
  return STANDBY_NOTE.test(phrase) ? 'standby' : undefined;
}

export function hasOutSymbol(text: string): boolean {
  return OUT_SYMBOL.test(text.replace(BRACKETED, '').trim());
}
