import { levelSchema } from '../users/schemas';
import {
  DOUBLES_COURT_SIZE,
  getPairings,
  getTeamSize,
  mapLineup,
  type DrawPlayer,
  type Lineup,
  type Matchup,
} from './lineup';
import { drawFirstRound, drawSecondRound } from './search/doubles';
import { drawSingles } from './search/singles';

export interface DrawInput {
  /** In the order in which they got their places. */
  players: DrawPlayer[];
  courts: number;
  /** Round 1's result, which makes this draw round 2. */
  previous?: Lineup;
  maxPerCourt?: number;
}

/** The last to get a place rests first, but nobody rests again before everyone has rested. */
function chooseRestingPlayers({ players, previous }: DrawInput, count: number): DrawPlayer[] {
  const restedIds = new Set(previous?.resting);
  const lastFirst = [...players].reverse();
  return [
    ...lastFirst.filter((player) => !restedIds.has(player.userId)),
    ...lastFirst.filter((player) => restedIds.has(player.userId)),
  ].slice(0, count);
}

function drawMatchups(
  players: DrawPlayer[],
  teamSize: number,
  previous: Lineup | undefined,
): Matchup<DrawPlayer>[] {
  if (players.length === 0) return [];
  const pairings = previous && getPairings(previous, teamSize);
  if (teamSize === 1) return drawSingles(players, pairings);
  return pairings ? drawSecondRound(players, pairings) : drawFirstRound(players);
}

/**
 * Fills as many whole courts as `players` allows, numbered from 1, as evenly as possible. The same
 * input always gives the same result. docs/draws.md defines "evenly".
 */
export function drawCourts(input: DrawInput): Lineup {
  const { players, courts, previous, maxPerCourt = DOUBLES_COURT_SIZE } = input;
  const invalid = players.find((player) => !levelSchema.safeParse(player.level).success);
  if (invalid) throw new RangeError(`level must be an integer from 1 to 7; got ${invalid.level}.`);

  const teamSize = getTeamSize(maxPerCourt);
  const courtSize = 2 * teamSize;
  const courtCount = Math.min(courts, Math.floor(players.length / courtSize));
  const resting = chooseRestingPlayers(input, players.length - courtCount * courtSize);
  const playing = players.filter((player) => !resting.includes(player));
  const matchups = drawMatchups(playing, teamSize, previous);
  return mapLineup(
    { courts: matchups.map((matchup, index) => ({ court: index + 1, ...matchup })), resting },
    (player) => player.userId,
  );
}
