import { z } from 'zod';
import { reportAs } from '../api/issues';
import { LIMITS } from '../common';
import { listRosterPlayers, readRosterLines } from './parseRoster';
import { MAX_ROSTER_ENTRIES } from './schemas';

const FIRST_WORDS = /\p{L}[\p{L}\p{M}'’]*(?:[ -]\p{L}[\p{L}\p{M}'’]*)*/u;

/** A list as pasted in a form; the output is its lines. */
export const rosterTextSchema = z
  .string()
  .refine(
    (text) => text.length <= LIMITS.rosterLength,
    reportAs('roster_too_long', [], { limit: LIMITS.rosterLength.toLocaleString('en-US') }),
  )
  .trim()
  .min(1)
  .transform(readRosterLines)
  .refine(
    (lines) => listRosterPlayers(lines).length <= MAX_ROSTER_ENTRIES,
    reportAs('roster_too_many', [], { limit: MAX_ROSTER_ENTRIES }),
  );

/** The first words of a skipped line, for the organiser to correct when adding it as a player. */
export function suggestPlayerName(line: string): string {
  return FIRST_WORDS.exec(line)?.[0].slice(0, LIMITS.nameLength) ?? '';
}
