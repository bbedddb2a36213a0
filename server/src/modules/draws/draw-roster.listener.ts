import { isDeepStrictEqual } from 'node:util';
import {
  adjustLineup,
  getPlaceHolders,
  getTeamSize,
  getUpdatedRoster,
  type SessionState,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import {
  SessionCommandsService,
  type SessionChange,
} from '#modules/sessions/session-commands.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { assignVersion, loadDrawPlayers, loadDraws, saveDraws } from './draw-storage';
import { DrawEntity } from './draw.entity';

/** The parts of a session that its draws depend on. */
function getDrawDependencies(session: SessionState): unknown[] {
  const holders = getPlaceHolders(session).map(({ userId, checkInAt }) => ({ userId, checkInAt }));
  return [session.courts, holders];
}

async function adjustDraws({ db }: UnitOfWork, { before, after }: SessionChange): Promise<void> {
  const { maxPerCourt } = after.rules;
  if (getTeamSize(maxPerCourt) !== getTeamSize(before.rules.maxPerCourt)) {
    await db.delete(DrawEntity, { sessionId: after.id });
    return;
  }
  if (isDeepStrictEqual(getDrawDependencies(before), getDrawDependencies(after))) return;
  const draws = await loadDraws(db, after.id);
  if (draws.length === 0) return;

  const holders = await loadDrawPlayers(db, after);
  const changedDraws = draws.flatMap((draw, index) => {
    const userIds = getUpdatedRoster(draw, before, after);
    const lineup = adjustLineup(draw, {
      players: holders.filter((player) => userIds.includes(player.userId)),
      courts: after.courts,
      previous: draws[index - 1],
      maxPerCourt,
    });
    const isUnchanged = isDeepStrictEqual(lineup, { courts: draw.courts, resting: draw.resting });
    return isUnchanged ? [] : [assignVersion({ ...draw, ...lineup })];
  });
  await saveDraws(db, changedDraws);
}

/** Keeps stored draws consistent with the session's players, courts and rules. */
@Injectable()
export class DrawRosterListener {
  constructor(commands: SessionCommandsService) {
    commands.addListener(adjustDraws);
  }
}
