import { DEFAULT_LEVEL, type Person } from '../users/schemas';
import { getNameFit, getNameKey } from './nameMatching';
import type { RosterPlayer } from './parseRoster';
import type { ListSnapshot, NameCandidate, NameFit, RosterSection } from './schemas';

/** One name of a pasted list, and what the organiser's review makes of it. */
export interface ReviewRow {
  key: string;
  /** The name as written, which a new player gets. */
  name: string;
  section: RosterSection;
  guests: number;
  /** The row of the player whose named guest this is. */
  sponsorKey?: string;
  candidates: NameCandidate[];
  match: Person | 'new' | 'undecided' | 'excluded';
  /** The level that a new player gets. */
  level: number;
}

export function getMatchedPerson({ match }: ReviewRow): Person | undefined {
  return typeof match === 'string' ? undefined : match;
}

export function getMatchedIds(rows: ReviewRow[]): Set<string> {
  return new Set(rows.flatMap((row) => getMatchedPerson(row)?.id ?? []));
}

/** The people who could be meant by `row` and whom none of `rows` has taken. */
export function listRowOptions(rows: ReviewRow[], row: ReviewRow): Person[] {
  const matchedIds = getMatchedIds(rows);
  return row.candidates.map(({ person }) => person).filter(({ id }) => !matchedIds.has(id));
}

function findSponsorRow(
  rows: ReviewRow[],
  guest: ReviewRow,
  sponsorName: string,
): ReviewRow | undefined {
  const others = rows.filter((row) => row !== guest);
  const fits = others.map((row) => getNameFit(sponsorName, row.name));
  const bestFit = fits.includes('exact') ? 'exact' : 'close';
  return getSoleItem(others.filter((_, index) => fits[index] === bestFit));
}

function getSoleItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** Decides the rows that leave no doubt. Each pass removes its people from the later ones. */
function matchRows(rows: ReviewRow[], listedIds: Set<string>, matchedIds: Set<string>): void {
  const isListed = (person: Person): boolean => listedIds.has(person.id);
  const listUnmatched = (row: ReviewRow, fit: NameFit): Person[] =>
    row.candidates
      .filter((candidate) => candidate.fit === fit && !matchedIds.has(candidate.person.id))
      .map((candidate) => candidate.person);

  const nameKeys = new Map(rows.map((row) => [row, getNameKey(row.name)]));
  const countUndecidedNamesakes = (row: ReviewRow): number =>
    rows.filter((other) => other.match === 'undecided' && nameKeys.get(other) === nameKeys.get(row))
      .length;

  function runPass(orderedRows: ReviewRow[], choose: (row: ReviewRow) => Person | undefined): void {
    for (const row of orderedRows.filter(({ match }) => match === 'undecided')) {
      const person = choose(row);
      if (!person) continue;
      row.match = person;
      matchedIds.add(person.id);
    }
  }

  // Namesakes who are all still on the list keep their order.
  runPass(rows, (row) => {
    const listed = listUnmatched(row, 'exact').filter(isListed);
    return listed.length <= countUndecidedNamesakes(row) ? listed[0] : undefined;
  });
  runPass(rows, (row) =>
    listUnmatched(row, 'close').some(isListed)
      ? undefined
      : getSoleItem(listUnmatched(row, 'exact')),
  );
  // "Omar B" goes before "Omar", which may then have only one person left.
  runPass(
    [...rows].sort((left, right) => right.name.length - left.name.length),
    (row) => {
      const exact = listUnmatched(row, 'exact');
      const close = listUnmatched(row, 'close');
      if (exact.length > 0) return close.some(isListed) ? undefined : getSoleItem(exact);
      return getSoleItem(close) ?? getSoleItem(close.filter(isListed));
    },
  );
}

/**
 * Appends a row for each of `players` to `earlierRows`. `candidates` is in the order of `players`.
 * A name that fits several people or only partly fits, or a repeated name, stays `undecided`.
 */
export function addReviewRows(
  earlierRows: ReviewRow[],
  players: RosterPlayer[],
  candidates: NameCandidate[][],
  { playingIds, standbyIds }: ListSnapshot,
): ReviewRow[] {
  const newRows = players.map(({ name, section, guests, sponsorName }, index): ReviewRow => {
    // A guest is not the member who happens to share their first name.
    const isGuest = sponsorName !== undefined && sponsorName !== name;
    return {
      key: `row-${earlierRows.length + index}`,
      name,
      section,
      guests,
      candidates: (candidates[index] ?? []).filter(
        ({ person }) => !isGuest || person.kind !== 'account',
      ),
      match: 'undecided',
      level: DEFAULT_LEVEL,
    };
  });
  const rows = [...earlierRows, ...newRows];
  const matchedIds = getMatchedIds(earlierRows);
  matchRows(newRows, new Set([...playingIds, ...standbyIds]), matchedIds);

  const seenKeys = new Set(earlierRows.map((row) => getNameKey(row.name)));
  newRows.forEach((row, index) => {
    const sponsorName = players[index]?.sponsorName;
    if (sponsorName) row.sponsorKey = findSponsorRow(rows, row, sponsorName)?.key;

    const nameKey = getNameKey(row.name);
    const isRepeated = seenKeys.has(nameKey) && !row.sponsorKey;
    const hasCandidate = row.candidates.some(({ person }) => !matchedIds.has(person.id));
    if (row.match === 'undecided' && !isRepeated && !hasCandidate) row.match = 'new';
    seenKeys.add(nameKey);
  });
  return rows;
}
