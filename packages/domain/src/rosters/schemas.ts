import { z } from 'zod';

import { reportAs } from '../api/issues';
import { idSchema } from '../api/schemas';
import { nameOnlyPlayerSchema } from '../nameOnlyPlayers/schemas';
import { personSchema } from '../users/schemas';

/** Enough for the largest session with a full standby list. */
export const MAX_ROSTER_ENTRIES = 600;

/** How well a written name fits a person's, best first. */
export const NAME_FITS = ['exact', 'close', 'partial'] as const;

export const rosterSectionSchema = z.enum(['playing', 'standby']);

export const nameCandidateSchema = z.object({ person: personSchema, fit: z.enum(NAME_FITS) });

/** Who is on a session's list, in order. */
export const listSnapshotSchema = z.object({
  playingIds: z.array(idSchema).max(MAX_ROSTER_ENTRIES),
  standbyIds: z.array(idSchema).max(MAX_ROSTER_ENTRIES),
});

const knownEntrySchema = z.object({ section: rosterSectionSchema, userId: idSchema });

const newEntrySchema = nameOnlyPlayerSchema.extend({
  section: rosterSectionSchema,
  /** Makes this a guest of the entry at that index, instead of a name-only player. */
  sponsorIndex: z.int().min(0).optional(),
});

const rosterEntrySchema = z.union([knownEntrySchema, newEntrySchema]);

export type RosterEntry = z.output<typeof rosterEntrySchema>;
export type NewRosterEntry = z.output<typeof newEntrySchema>;

export function getSponsorIndex(entry: RosterEntry): number | undefined {
  return 'userId' in entry ? undefined : entry.sponsorIndex;
}

function hasDistinctPeople(entries: RosterEntry[]): boolean {
  const userIds = entries.flatMap((entry) => ('userId' in entry ? [entry.userId] : []));
  return new Set(userIds).size === userIds.length;
}

function hasValidSponsors(entries: RosterEntry[]): boolean {
  return entries
    .flatMap((entry) => getSponsorIndex(entry) ?? [])
    .map((index) => entries[index])
    .every((sponsor) => sponsor !== undefined && getSponsorIndex(sponsor) === undefined);
}

export const rosterEntriesSchema = z
  .array(rosterEntrySchema)
  .max(MAX_ROSTER_ENTRIES)
  .refine(hasDistinctPeople, reportAs('roster_duplicate'))
  .refine(hasValidSponsors, reportAs('invalid_value'));

export type NameFit = (typeof NAME_FITS)[number];
export type RosterSection = z.output<typeof rosterSectionSchema>;
export type NameCandidate = z.output<typeof nameCandidateSchema>;
export type ListSnapshot = z.output<typeof listSnapshotSchema>;
