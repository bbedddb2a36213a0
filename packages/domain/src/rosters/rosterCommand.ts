import type { SessionCommandOf } from '../sessions/commands/types';
import { getPlaceHolders, getStandbyQueue } from '../sessions/places';
import type { SessionState } from '../sessions/schemas';
import { getSponsorIndex, type ListSnapshot, type RosterEntry } from './schemas';

/** An entry with the person that it stands for, who for a new entry has just been given an id. */
interface IdentifiedEntry {
  entry: RosterEntry;
  userId: string;
  needsRollCall: boolean;
}

export function getListSnapshot(session: SessionState): ListSnapshot {
  return {
    playingIds: getPlaceHolders(session).map((signup) => signup.userId),
    standbyIds: getStandbyQueue(session).map((signup) => signup.userId),
  };
}

export function hasListChanged(session: SessionState, snapshot: ListSnapshot): boolean {
  const { playingIds, standbyIds } = getListSnapshot(session);
  return (
    playingIds.join() !== snapshot.playingIds.join() ||
    standbyIds.join() !== snapshot.standbyIds.join()
  );
}

export function toRosterCommand(entries: IdentifiedEntry[]): SessionCommandOf<'replaceList'> {
  const players = entries.map(({ entry, userId, needsRollCall }) => {
    const sponsorIndex = getSponsorIndex(entry);
    const sponsorId = sponsorIndex === undefined ? undefined : entries[sponsorIndex]?.userId;
    return { userId, needsRollCall, sponsorId, isStandby: entry.section === 'standby' };
  });
  return { type: 'replaceList', players };
}
