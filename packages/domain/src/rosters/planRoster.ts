import type { Decision } from '../api/refusal';
import { createRange, toSuccess, type Instant } from '../common';
import { applySessionCommands } from '../sessions/commands';
import { getPlaceHolders, getStandbyQueue } from '../sessions/places';
import type { Session, Signup } from '../sessions/schemas';
import type { Person } from '../users/schemas';
import { getMatchedIds, getMatchedPerson, type ReviewRow } from './reviewRows';
import { getListSnapshot, toRosterCommand } from './rosterCommand';
import type { ListSnapshot, RosterEntry, RosterSection } from './schemas';

/** What the organiser has decided so far. */
export interface RosterReview {
  rows: ReviewRow[];
  /** Those on the session's list who stay although the pasted list does not name them. */
  keptIds: string[];
}

/** One person of the list that a review would set. */
export interface PlannedPlayer {
  /** The person's id or, for someone new, a temporary key. */
  id: string;
  /** Absent for someone new. */
  person?: Person;
  displayName: string;
  level: number;
  section: RosterSection;
  /** The row that names or brings this person; absent for one who is kept. */
  rowKey?: string;
  /** The `id` of the planned player whose guest this is. */
  sponsorId?: string;
}

export type ListChange = 'added' | 'promoted' | 'demoted' | 'reordered' | 'none';

export interface RosterOutcome {
  /** `section` is where each player ends up, which the session's capacity decides. */
  players: (PlannedPlayer & { change: ListChange })[];
  removed: Signup[];
}

function listSignups(session: Session): Signup[] {
  return [...getPlaceHolders(session), ...getStandbyQueue(session)];
}

function planKnownPlayer(person: Person, section: RosterSection): PlannedPlayer {
  return { id: person.id, person, displayName: person.displayName, level: person.level, section };
}

function planRowPlayer(row: ReviewRow): PlannedPlayer {
  const { key, name, level, section } = row;
  const person = getMatchedPerson(row);
  if (person) return { ...planKnownPlayer(person, section), rowKey: key };
  return { id: key, displayName: name, level, section, rowKey: key };
}

/** A guest cannot bring guests. */
export function canSponsor(row: ReviewRow): boolean {
  return row.sponsorKey === undefined && getMatchedPerson(row)?.kind !== 'guest';
}

/**
 * Turns a review into people, in list order. A "+1" stands for a guest whom that player already
 * has on the list or, if the rules allow guests, for a new one named by `formatGuestName`.
 */
export function planRoster(
  session: Session,
  { rows, keptIds }: RosterReview,
  formatGuestName: (sponsorName: string, guestNumber: number) => string,
): PlannedPlayer[] {
  const { allowGuests } = session.rules;
  const includedRows = rows.filter((row) => row.match !== 'excluded');
  const matchedIds = getMatchedIds(rows);
  const unmatchedSignups = listSignups(session).filter(({ userId }) => !matchedIds.has(userId));

  function planGuests(sponsor: PlannedPlayer, guestCount: number): PlannedPlayer[] {
    const { id: sponsorId, rowKey, section, level } = sponsor;
    const listedGuests = unmatchedSignups.filter((signup) => signup.sponsorId === sponsorId);
    return createRange(1, guestCount).flatMap((guestNumber) => {
      const guest = listedGuests[guestNumber - 1]?.user;
      if (guest) return { ...planKnownPlayer(guest, section), rowKey, sponsorId };
      if (!allowGuests) return [];
      const displayName = formatGuestName(sponsor.displayName, guestNumber);
      return { id: `${rowKey}+${guestNumber}`, displayName, level, section, rowKey, sponsorId };
    });
  }

  const named = includedRows.flatMap((row) => {
    const player = planRowPlayer(row);
    if (canSponsor(row)) return [player, ...planGuests(player, row.guests)];
    const sponsorRow = includedRows.find((other) => other.key === row.sponsorKey);
    const isGuest = player.person ? player.person.kind === 'guest' : allowGuests;
    const hasSponsor = isGuest && sponsorRow && canSponsor(sponsorRow);
    return hasSponsor ? { ...player, sponsorId: planRowPlayer(sponsorRow).id } : player;
  });

  const namedIds = new Set(named.map((player) => player.id));
  const kept = unmatchedSignups
    .filter(({ userId }) => keptIds.includes(userId) && !namedIds.has(userId))
    .map(({ user, status }) => planKnownPlayer(user, status === 'standby' ? 'standby' : 'playing'));
  return [...kept, ...named];
}

export function toRosterEntries(players: PlannedPlayer[]): RosterEntry[] {
  return players.map(({ person, displayName, level, section, sponsorId }) => {
    if (person) return { section, userId: person.id };
    const sponsorIndex = sponsorId ? players.findIndex(({ id }) => id === sponsorId) : undefined;
    return { section, displayName, level, sponsorIndex };
  });
}

function findSection({ playingIds, standbyIds }: ListSnapshot, id: string): RosterSection | null {
  if (playingIds.includes(id)) return 'playing';
  return standbyIds.includes(id) ? 'standby' : null;
}

/** Those who stay on standby but whose turn among the others who stay there changes. */
function findReorderedIds(before: ListSnapshot, after: ListSnapshot): Set<string> {
  const previousOrder = before.standbyIds.filter((id) => after.standbyIds.includes(id));
  const nextOrder = after.standbyIds.filter((id) => before.standbyIds.includes(id));
  return new Set(nextOrder.filter((id, index) => id !== previousOrder[index]));
}

/** What setting the list to `players` would change, by the same rules that the server applies. */
export function previewRoster(
  session: Session,
  players: PlannedPlayer[],
  now: Instant,
): Decision<RosterOutcome> {
  const command = toRosterCommand(
    players.map(({ id: userId, section, person }) => ({
      entry: { section, userId },
      userId,
      needsRollCall: person?.kind !== 'account',
    })),
  );
  const decision = applySessionCommands(session, [command], now);
  if (!decision.ok) return decision;

  const before = getListSnapshot(session);
  const after = getListSnapshot(decision.value.session);
  const reorderedIds = findReorderedIds(before, after);

  function getChange(id: string, section: RosterSection): ListChange {
    const previousSection = findSection(before, id);
    if (previousSection === null) return 'added';
    if (previousSection !== section) return section === 'playing' ? 'promoted' : 'demoted';
    return reorderedIds.has(id) ? 'reordered' : 'none';
  }

  return toSuccess({
    players: players.map((player) => {
      const section = findSection(after, player.id) ?? player.section;
      return { ...player, section, change: getChange(player.id, section) };
    }),
    removed: listSignups(session).filter(({ userId }) => findSection(after, userId) === null),
  });
}
