import { LIMITS } from '../common';
import { normalizeLine, normalizeText } from '../input/normalize';
import { getNameKey } from './nameMatching';
import {
  readMessage,
  type MessageLine,
  type RosterLine,
  type WrittenPlayer,
} from './parsing/readMessage';
import type { RosterSection } from './schemas';

interface Roster {
  playing: { name: string; guests: number }[];
  standby: { name: string; guests: number }[];
  /** Every line, or part of a line, that gave no player. */
  skipped: string[];
}

export type RosterPlayer = Pick<WrittenPlayer, 'name' | 'guests' | 'section' | 'sponsorName'>;

/** "[08/01/2027, 19:30] Omar: " and "08/01/2027, 19:30 - Omar: ", as WhatsApp copies messages. */
const SENDER_PREFIX =
  /^(?:\[(?=[^\]]{0,30}\p{Nd}[:.]\p{Nd})[^\]]{4,40}\]|\p{Nd}{1,4}[./-]\p{Nd}{1,2}[./-]\p{Nd}{1,4}[,،]? \p{Nd}[^-]{3,14} -) [^:]{1,60}: ?/u;
const CHAT_MARKUP = /^(?:> ?)+|```|<This message was edited>$|<تم تعديل هذه الرسالة>$/g;

function splitMessages(lines: RosterLine[]): MessageLine[][] {
  const messages: MessageLine[][] = [];
  for (const line of lines) {
    if (messages.length === 0 || SENDER_PREFIX.test(line.text)) messages.push([]);
    const body = line.text.replace(SENDER_PREFIX, '').replace(CHAT_MARKUP, '');
    messages.at(-1)?.push({ line, body });
  }
  return messages;
}

/** People sign up by sending the list again, so a message whose names a later list repeats is old. */
function clearSupersededMessages(messages: MessageLine[][]): void {
  const laterKeys = new Set<string>();
  for (const message of [...messages].reverse()) {
    const keys = message.flatMap(({ line }) => line.players.map(({ name }) => getNameKey(name)));
    if (keys.some((key) => laterKeys.has(key))) {
      for (const { line } of message) line.players = [];
    }
    if (keys.length > 1) keys.forEach((key) => laterKeys.add(key));
  }
}

/** Reads each non-empty line of `text`. Throws a `RangeError` past `LIMITS.rosterLength`. */
export function readRosterLines(text: string): RosterLine[] {
  if (text.length > LIMITS.rosterLength) {
    const limit = LIMITS.rosterLength.toLocaleString('en-US');
    throw new RangeError(
      `text has ${text.length} characters; a pasted list is limited to ${limit}.`,
    );
  }
  const lines = normalizeText(text)
    .split('\n')
    .map(normalizeLine)
    .filter(Boolean)
    .map((lineText): RosterLine => ({ text: lineText, players: [], skippedParts: [] }));
  const messages = splitMessages(lines);
  messages.forEach(readMessage);
  clearSupersededMessages(messages);
  return lines;
}

/** An entry such as "Omar +1" or "Omar's friend" below Omar's own adds to Omar's guests. */
export function listRosterPlayers(lines: RosterLine[]): RosterPlayer[] {
  const players: RosterPlayer[] = [];
  const playersByKey = new Map<string, RosterPlayer>();
  for (const { name, guests, section, sponsorName, isUnnamedGuest } of lines.flatMap(
    (line) => line.players,
  )) {
    const isGuestEntry = isUnnamedGuest || (guests > 0 && !sponsorName);
    const sponsor = isGuestEntry ? playersByKey.get(getNameKey(sponsorName ?? name)) : undefined;
    if (sponsor?.section === section) {
      sponsor.guests = Math.max(sponsor.guests + 1, guests);
    } else if (sponsor) {
      const guestName = `${sponsor.name.slice(0, LIMITS.nameLength - 3)} +1`;
      const guest = { name: guestName, guests: 0, section, sponsorName: sponsor.name };
      players.push(...Array.from({ length: Math.max(1, guests) }, () => ({ ...guest })));
    } else {
      const player = { name, guests, section, sponsorName };
      players.push(player);
      playersByKey.set(getNameKey(name), player);
    }
  }
  return players;
}

export function listSkippedText(lines: RosterLine[]): string[] {
  return lines.flatMap((line) => (line.players.length > 0 ? line.skippedParts : [line.text]));
}

/** Reads a sign-up list as people write it in a group chat, in time linear in its length. */
export function parseRoster(text: string): Roster {
  const lines = readRosterLines(text);
  const players = listRosterPlayers(lines);
  const listSection = (section: RosterSection): Roster['playing'] =>
    players
      .filter((player) => player.section === section)
      .map(({ name, guests }) => ({ name, guests }));
  return {
    playing: listSection('playing'),
    standby: listSection('standby'),
    skipped: listSkippedText(lines),
  };
}
