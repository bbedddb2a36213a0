import {
  DOUBLES_COURT_SIZE,
  getLineupPlayers,
  getMatchupPlayers,
  getTeamSize,
  mapLineup,
  type Lineup,
} from './lineup';
import { drawCourts, type DrawInput } from './drawCourts';

/** Gives each newcomer the slot of a player who left. Any further newcomers rest. */
function replaceRemovedPlayers(lineup: Lineup, userIds: string[]): Lineup {
  const drawnIds = getLineupPlayers(lineup);
  const newcomerIds = userIds.filter((userId) => !drawnIds.includes(userId));
  const { courts, resting } = mapLineup(lineup, (userId) =>
    userIds.includes(userId) ? userId : newcomerIds.shift(),
  );
  return { courts, resting: [...resting, ...newcomerIds] };
}

/**
 * Fits `lineup` to changed players or courts without moving anyone whose slot still exists. Players
 * from a released court, then resting players, fill vacant slots and then any unused court.
 */
export function adjustLineup(lineup: Lineup, input: DrawInput): Lineup {
  const teamSize = getTeamSize(input.maxPerCourt ?? DOUBLES_COURT_SIZE);
  const userIds = input.players.map((player) => player.userId);
  const { courts, resting } = replaceRemovedPlayers(lineup, userIds);

  const waitingIds = [...courts.slice(input.courts).flatMap(getMatchupPlayers), ...resting];
  const fillTeam = (team: string[]): string[] => [
    ...team,
    ...waitingIds.splice(0, teamSize - team.length),
  ];
  const keptCourts = courts
    .slice(0, input.courts)
    .map(({ court, teamA, teamB }) => ({ court, teamA: fillTeam(teamA), teamB: fillTeam(teamB) }));

  const added = drawCourts({
    ...input,
    players: input.players.filter((player) => waitingIds.includes(player.userId)),
    courts: input.courts - keptCourts.length,
  });
  return {
    courts: [...keptCourts, ...added.courts].map((matchup, index) => ({
      ...matchup,
      court: index + 1,
    })),
    resting: waitingIds.filter((userId) => added.resting.includes(userId)),
  };
}
