import {
  BOOKED_REQUEST_STATES,
  CANCELLATION_EVENTS,
  CHECK_IN_OPENS_BEFORE_START_MIN,
  FINISH_AFTER_END_MIN,
  addMinutesTo,
  getDayInterval,
  isBooked,
  isCancelledBooking,
  isFinished,
  summarizeDeskDay,
  type DeskBooking,
  type DeskDay,
  type DeskPlayer,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { LessThan } from 'typeorm';
import type { CourtRequestEntity } from '#modules/bookings/court-request.entity';
import {
  BOOKING_SUMMARY_COLUMNS,
  lockRequest,
  selectRequestsEndingAfter,
} from '#modules/bookings/request-queries';
import { DeskReceiptsService } from '#modules/ledger/desk-receipts.service';
import {
  getDeskAmounts,
  loadDeskSessions,
  type DeskSession,
  type DeskSignup,
} from '#modules/ledger/desk-sessions';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';

function getArrival({ checkInAt, status }: DeskSignup): DeskPlayer['arrival'] {
  if (status !== 'confirmed') return 'absent';
  return checkInAt ? 'arrived' : 'expected';
}

/** Lists those who are coming, and anyone else who has something to pay. */
function toDeskPlayers(session: DeskSession): DeskPlayer[] {
  const amounts = getDeskAmounts(session);
  return session.signups
    .flatMap((signup) => {
      const amount = amounts.find(({ playerId }) => playerId === signup.userId);
      if (signup.status !== 'confirmed' && !amount) return [];
      return {
        id: signup.userId,
        displayName: signup.displayName,
        arrival: getArrival(signup),
        checkInAt: signup.checkInAt,
        dueFils: amount?.dueFils ?? 0,
        receiptFils: amount?.receiptFils ?? null,
      };
    })
    .sort((left, right) => left.displayName.localeCompare(right.displayName, 'en'));
}

function toDeskBooking(request: CourtRequestEntity, session: DeskSession): DeskBooking {
  const { id, partyName, start, durationMin, courtNumbers } = request;
  const booking = { id, partyName, start, durationMin, courtNumbers };
  const players = toDeskPlayers(session);
  if (isCancelledBooking(request)) {
    const paidPlayers = players.filter((player) => player.receiptFils !== null);
    return { ...booking, status: 'cancelled', players: paidPlayers };
  }
  const status = isFinished(session) ? 'final' : 'provisional';
  return { ...booking, status, players };
}

/** The desk cannot reach a session whose request is unanswered, declined or withdrawn. */
async function lockDeskSessionId({ db }: UnitOfWork, requestId: string): Promise<string> {
  const request = await lockRequest(db, requestId);
  if (isBooked(request) || isCancelledBooking(request)) return request.sessionId;
  throw new ApiError('request_state_changed');
}

@Injectable()
export class DeskService {
  constructor(
    private readonly commands: SessionCommandsService,
    private readonly receipts: DeskReceiptsService,
    live: LiveUpdates,
  ) {
    commands.addListener(async (work, { after: { clubId, courtNumbers } }) => {
      if (courtNumbers) live.publish(work, [clubId], { topic: 'session', ids: [clubId] });
    });
  }

  async getDeskDay({ db, params, query }: RequestContext<'getDeskDay'>): Promise<DeskDay> {
    const day = getDayInterval(query.date);
    const earliestEnd = addMinutesTo(day.start, -FINISH_AFTER_END_MIN);
    const latestStart = addMinutesTo(day.end, CHECK_IN_OPENS_BEFORE_START_MIN);
    const requests = await selectRequestsEndingAfter(db, params.id, earliestEnd)
      .select(BOOKING_SUMMARY_COLUMNS)
      .andWhere({ start: LessThan(latestStart) })
      .andWhere('(request.state IN (:...states) OR request.lastEvent IN (:...events))', {
        states: BOOKED_REQUEST_STATES,
        events: CANCELLATION_EVENTS,
      })
      .orderBy({ 'request.start': 'ASC', 'request.courtNumbers': 'ASC' })
      .getMany();
    const sessionIds = requests.map((request) => request.sessionId);
    const sessions = await loadDeskSessions(db, sessionIds);
    const sessionsById = new Map(sessions.map((session) => [session.id, session]));
    const bookings = requests
      .flatMap((request) => {
        const session = sessionsById.get(request.sessionId);
        return session ? toDeskBooking(request, session) : [];
      })
      .filter(({ status, players }) => status !== 'cancelled' || players.length > 0);
    return summarizeDeskDay(bookings, query.date);
  }

  async checkInPlayer(context: RequestContext<'checkInAtDesk'>): Promise<void> {
    const { id, playerId: userId } = context.params;
    const sessionId = await lockDeskSessionId(context, id);
    await this.commands.applyCommands(context, sessionId, {
      type: 'checkIn',
      userId,
      method: 'desk',
    });
  }

  async recordReceipt(context: RequestContext<'recordDeskReceipt'>): Promise<void> {
    const { id, playerId } = context.params;
    const sessionId = await lockDeskSessionId(context, id);
    await this.receipts.recordReceipt(context, { ...context.body, sessionId, playerId });
  }

  async removeReceipt(context: RequestContext<'removeDeskReceipt'>): Promise<void> {
    const { id, playerId } = context.params;
    const sessionId = await lockDeskSessionId(context, id);
    await this.receipts.removeReceipt(context, { sessionId, playerId });
  }
}
