import { chooseMergedSignup, hasStarted, isActive, isFinished } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, MoreThan, Not, type EntityManager } from 'typeorm';
import { replacePlayerInDraws } from '#modules/draws/draw-storage';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import type { SessionEntity } from '#modules/sessions/session.entity';
import { SignupEntity } from '#modules/sessions/signup.entity';
import { UserEntity } from '#modules/users/user.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import { findRecordedSessionIds, type PlayerMerge } from './player-merge';

/** A session in which both the name-only player and the account have a signup. */
interface Overlap {
  session: SessionEntity;
  kept: SignupEntity;
  discarded: SignupEntity;
}

/** Throws `merge_clash` for a session in which neither signup can be discarded. */
async function findOverlaps(
  db: EntityManager,
  { playerId, accountId, sessionIds }: PlayerMerge,
  sessions: SessionEntity[],
): Promise<Overlap[]> {
  const loadSignups = async (userId: string): Promise<Map<string, SignupEntity>> => {
    const signups = await db.findBy(SignupEntity, { sessionId: In(sessionIds), userId });
    return new Map(signups.map((signup) => [signup.sessionId, signup]));
  };
  const playerSignups = await loadSignups(playerId);
  const accountSignups = await loadSignups(accountId);
  const playerRecords = await findRecordedSessionIds(db, sessionIds, playerId);
  const accountRecords = await findRecordedSessionIds(db, sessionIds, accountId);

  const conflict = sessions.find(({ id }) => playerRecords.has(id) && accountRecords.has(id));
  if (conflict) {
    const { displayName } = await db.findOneByOrFail(UserEntity, { id: playerId });
    throw new ApiError('merge_clash', { name: displayName, startAt: conflict.start });
  }
  return sessions.flatMap((session) => {
    const nameOnly = playerSignups.get(session.id);
    const own = accountSignups.get(session.id);
    if (!nameOnly || !own) return [];
    let kept = chooseMergedSignup(own, nameOnly);
    if (isFinished(session) && playerRecords.has(session.id)) kept = nameOnly;
    if (isFinished(session) && accountRecords.has(session.id)) kept = own;
    return [{ session, kept, discarded: kept === own ? nameOnly : own }];
  });
}

/** A finished or cancelled session takes no commands, so its list is renumbered here. */
async function closePositionGap(db: EntityManager, removed: SignupEntity): Promise<void> {
  const { sessionId, status, position } = removed;
  if (position === 0) return;
  const sameQueue = status === 'standby' ? status : Not('standby' as const);
  const laterSignups = { sessionId, status: sameQueue, position: MoreThan(position) };
  await db.decrement(SignupEntity, laterSignups, 'position', 1);
}

/** Gives an account the places, guests and draw slots of a name-only player. */
@Injectable()
export class SignupMover {
  constructor(private readonly sessionCommands: SessionCommandsService) {}

  async moveSignups(
    work: UnitOfWork,
    merge: PlayerMerge,
    sessions: SessionEntity[],
  ): Promise<void> {
    const { db, now } = work;
    const { playerId, accountId, sessionIds } = merge;
    const overlaps = await findOverlaps(db, merge, sessions);
    await replacePlayerInDraws(db, playerId, accountId);
    for (const overlap of overlaps) await this.resolveOverlap(work, merge, overlap);

    await db.update(SignupEntity, { userId: playerId }, { userId: accountId });
    const guests = { sessionId: In(sessionIds), sponsorId: playerId };
    await db.update(SignupEntity, guests, { sponsorId: accountId });
    // A running session keeps its roll-call, or the merge could make the player a no-show.
    const comingIds = sessions.filter((session) => !hasStarted(session, now)).map(({ id }) => id);
    const comingSignups = { sessionId: In(comingIds), userId: accountId };
    await db.update(SignupEntity, comingSignups, { needsRollCall: false });
  }

  /** Leaves the account with the kept signup, and frees the other's place without a fee. */
  private async resolveOverlap(
    work: UnitOfWork,
    { playerId, accountId }: PlayerMerge,
    { session, kept, discarded }: Overlap,
  ): Promise<void> {
    const signups = [
      { ...kept, userId: accountId },
      { ...discarded, userId: playerId },
    ];
    await work.db.upsert(SignupEntity, signups, ['sessionId', 'userId']);
    if (!isActive(session)) {
      await closePositionGap(work.db, discarded);
    } else if (discarded.status !== 'dropped') {
      const command = { type: 'removePlayer', userId: playerId } as const;
      await this.sessionCommands.applyCommands(work, session.id, command);
    }
    await work.db.delete(SignupEntity, { sessionId: session.id, userId: playerId });
  }
}
