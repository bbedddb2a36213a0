import {
  assignCourts,
  hasEnded,
  toInterval,
  type BookingChange,
  type CourtRequest,
  type Instant,
  type Session,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { loadSchedule } from '#modules/availability/club-schedule';
import { ClubEntity } from '#modules/clubs/club.entity';
import { lockClub } from '#modules/clubs/lock-club';
import { lockSession } from '#modules/sessions/session-storage';
import { SessionsService } from '#modules/sessions/sessions.service';
import { ApiError, unwrapDecision } from '#platform/http/api-error';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { RateLimiter } from '#platform/rate-limits/rate-limiter';
import { BookingsService } from './bookings.service';
import type { CourtRequestEntity } from './court-request.entity';
import { lockRequest } from './request-queries';
import { getRequestView } from './request-views';

/** Each request e-mails the club's staff. */
const REQUESTS_PER_HOUR = 500;

/** The context of a route under `/requests/:id`. */
type CourtRequestContext = CallerContext & { params: { id: string } };

interface SlotChoice {
  start?: Instant;
  courtNumbers?: number[];
  expectedStart?: Instant;
}

function requireExpectedStart(start: Instant | null, { expectedStart }: SlotChoice): void {
  if (expectedStart && expectedStart !== start) throw new ApiError('request_state_changed');
}

/** What organisers and staff do with a session's courts. */
@Injectable()
export class RequestActionsService {
  constructor(
    private readonly bookings: BookingsService,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async requestCourts(context: RequestContext<'requestCourts'>): Promise<CourtRequest> {
    await this.rateLimiter.consume('courtRequest', context.userId, REQUESTS_PER_HOUR);
    return getRequestView(context, await this.bookings.requestCourts(context, context.params.id));
  }

  /** For a change that takes no further courts, and so needs no lock on the club. */
  async changeRequest(context: CourtRequestContext, change: BookingChange): Promise<CourtRequest> {
    return this.applyAndRead(context, await lockRequest(context.db, context.params.id), change);
  }

  async acceptSuggestion(context: RequestContext<'acceptSuggestion'>): Promise<CourtRequest> {
    const request = await lockRequest(context.db, context.params.id);
    requireExpectedStart(request.suggestedStart, context.body);
    return this.applyAndRead(context, request, { kind: 'accepted' });
  }

  async allocateCourts(
    context: CourtRequestContext & { body: SlotChoice },
    kind: 'confirmed' | 'suggested' | 'moved',
  ): Promise<CourtRequest> {
    const { db, now, params, body } = context;
    const request = await lockRequest(db, params.id);
    requireExpectedStart(request.start, body);
    if (hasEnded(request, now)) throw new ApiError('session_ended');

    await lockClub(db, request.clubId);
    const demand = { ...request, start: body.start ?? request.start };
    const schedule = await loadSchedule(db, request.clubId, [toInterval(demand)]);
    const slot = unwrapDecision(assignCourts(schedule, demand, body.courtNumbers));
    return this.applyAndRead(context, request, { kind, slot });
  }

  async recordBooking(context: RequestContext<'recordBooking'>): Promise<Session> {
    const { db, params, body } = context;
    const { clubId, courts } = await lockSession(db, params.id);
    if (await db.existsBy(ClubEntity, { id: clubId, bookingMode: 'app' })) {
      throw new ApiError('club_is_connected');
    }
    const courtNumbers = [...new Set(body.courtNumbers)].sort((left, right) => left - right);
    if (courtNumbers.length !== courts) {
      throw ApiError.forFields({
        courtNumbers: { code: 'court_count_mismatch', params: { courts } },
      });
    }
    return this.sessions.runCommands(context, {
      type: 'update',
      changes: { ...body, courtNumbers },
    });
  }

  private async applyAndRead(
    context: CallerContext,
    request: CourtRequestEntity,
    change: BookingChange,
  ): Promise<CourtRequest> {
    await this.bookings.applyChange(context, request, change);
    return getRequestView(context, request.id);
  }
}
