import {
  applyBookingChange,
  createBookingState,
  hasEnded,
  isActive,
  isBooked,
  toBookingEvent,
  toInterval,
  type BookingChange,
  type BookingState,
  type SessionCommand,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { recordClubGroup } from '#modules/availability/club-groups';
import { CourtAllocationEntity } from '#modules/availability/court-allocation.entity';
import { selectConnectedClubs } from '#modules/clubs/club-visibility';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import { lockSession } from '#modules/sessions/session-storage';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError, unwrapDecision } from '#platform/http/api-error';
import { BookingChatService } from './booking-chat.service';
import { CourtRequestEntity } from './court-request.entity';
import { findActiveRequest, loadRequest } from './request-queries';

/** What a change to a booking means for its session. */
function toSessionCommand(before: BookingState, after: BookingState): SessionCommand | null {
  if (after.lastEvent === 'cancelled') return { type: 'cancel' };
  if (after.lastEvent === 'sessionCancelled') return null;
  if (isBooked(after)) {
    const { start, courtNumbers, priceFils } = after;
    return {
      type: 'update',
      changes: { start, courtNumbers, courtCostFils: priceFils ?? undefined },
    };
  }
  return isBooked(before) ? { type: 'update', changes: { courtNumbers: null } } : null;
}

async function replaceAllocations({ db }: UnitOfWork, request: CourtRequestEntity): Promise<void> {
  const { id: requestId, clubId, courtNumbers } = request;
  const slot = toInterval(toBookingEvent(request));
  await db.delete(CourtAllocationEntity, { requestId });
  await db.insert(
    CourtAllocationEntity,
    courtNumbers.map((court) => ({ ...slot, requestId, clubId, court })),
  );
}

/** The only way to create or change a court request. */
@Injectable()
export class BookingsService {
  constructor(
    private readonly commands: SessionCommandsService,
    private readonly chat: BookingChatService,
  ) {}

  /** Asks the session's club for courts, with or without an actor, and returns the request's id. */
  async requestCourts(work: UnitOfWork, sessionId: string): Promise<string> {
    const { db, now } = work;
    const session = await lockSession(db, sessionId);
    const { clubId, groupId } = session;
    if (session.state === 'cancelled') throw new ApiError('session_cancelled');
    if (!isActive(session) || hasEnded(session, now)) throw new ApiError('session_ended');
    if (await findActiveRequest(db, sessionId)) throw new ApiError('request_exists');
    const isConnected = await selectConnectedClubs(db).andWhere({ id: clubId }).getExists();
    if (!isConnected) throw new ApiError('club_not_connected');

    const { id } = await db.save(CourtRequestEntity, {
      ...createBookingState(session),
      sessionId,
      clubId,
      groupId,
      requestedBy: work.actorId,
      lastMessageAt: now,
    });
    if (groupId) await recordClubGroup(db, { clubId, groupId });
    await this.chat.announceChange(work, await loadRequest(db, id));
    return id;
  }

  /** Stores `change`, announces it and applies it to the session, whose lock the caller holds. */
  async applyChange(
    work: UnitOfWork,
    before: CourtRequestEntity,
    change: BookingChange,
  ): Promise<void> {
    const state = unwrapDecision(applyBookingChange(before, change, work.now));
    const after = { ...before, ...state };
    await work.db.update(CourtRequestEntity, { id: after.id }, state);
    await replaceAllocations(work, after);
    await this.chat.announceChange(work, after);

    const command = toSessionCommand(before, after);
    if (command) await this.commands.applyCommands(work, after.sessionId, command);
  }
}
