import { applySessionCommands, type SessionCommand, type SessionEvent } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { LessThanOrEqual } from 'typeorm';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { unwrapDecision } from '#platform/http/api-error';
import { Sweeper } from '#platform/jobs/sweeper';
import { LiveUpdates } from '#platform/live/live-updates';
import { findSessionRoomIds } from './session-members';
import { lockSession, saveSession, type StoredSession } from './session-storage';
import { SessionEntity } from './session.entity';

const SWEEP_BATCH_SIZE = 200;

export interface SessionChange {
  before: StoredSession;
  after: StoredSession;
  events: SessionEvent[];
}

/** Runs inside the command's transaction, under the session's lock. Throwing refuses the command. */
type SessionListener = (work: UnitOfWork, change: SessionChange) => Promise<void>;

/** The only way to change a session or its signups: lock, let the domain decide, store, announce. */
@Injectable()
export class SessionCommandsService {
  private readonly listeners: SessionListener[] = [];

  constructor(
    private readonly live: LiveUpdates,
    private readonly sweeper: Sweeper,
  ) {
    sweeper.registerSweep((work) => this.sweepDueSessions(work));
  }

  addListener(listener: SessionListener): void {
    this.listeners.push(listener);
  }

  /** With no `commands`, only applies what is due by the clock. */
  async applyCommands(
    work: UnitOfWork,
    sessionId: string,
    ...commands: SessionCommand[]
  ): Promise<StoredSession> {
    const before = await lockSession(work.db, sessionId);
    const { session, events } = unwrapDecision(applySessionCommands(before, commands, work.now));
    const after = { ...before, ...session };

    if (await saveSession(work.db, before, after)) {
      for (const listener of this.listeners) await listener(work, { before, after, events });
      await this.publishSession(work, after);
    }
    return after;
  }

  /** Tells the session's members to read it again. */
  async publishSession(
    work: UnitOfWork,
    session: Pick<StoredSession, 'id' | 'groupId'>,
  ): Promise<void> {
    const ids = session.groupId ? [session.id, session.groupId] : [session.id];
    this.live.publish(work, await findSessionRoomIds(work.db, session), { topic: 'session', ids });
  }

  private async sweepDueSessions({ db, now }: UnitOfWork): Promise<void> {
    const dueSessions = await db.find(SessionEntity, {
      select: { id: true },
      where: { nextTransitionAt: LessThanOrEqual(now) },
      order: { nextTransitionAt: 'ASC' },
      take: SWEEP_BATCH_SIZE,
    });
    await this.sweeper.processEach(dueSessions, (work, session) =>
      this.applyCommands(work, session.id),
    );
  }
}
