import { toBookingEvent, type BookingEventKind, type NoticeKind } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { ClubStaffEntity } from '#modules/clubs/club-staff.entity';
import { NoticesService } from '#modules/notices/notices.service';
import { findSessionMemberIds, findSessionRoomIds } from '#modules/sessions/session-members';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { LiveUpdates } from '#platform/live/live-updates';
import type { CourtRequestEntity } from './court-request.entity';

type Audience = 'staff' | 'organisers';

const NOTICES: Record<BookingEventKind | 'clubMessage', { kind: NoticeKind; to: Audience }> = {
  requested: { kind: 'courtsRequested', to: 'staff' },
  changed: { kind: 'requestChanged', to: 'staff' },
  accepted: { kind: 'suggestionAccepted', to: 'staff' },
  refused: { kind: 'suggestionRefused', to: 'staff' },
  withdrawn: { kind: 'requestWithdrawn', to: 'staff' },
  sessionCancelled: { kind: 'requestWithdrawn', to: 'staff' },
  confirmed: { kind: 'bookingConfirmed', to: 'organisers' },
  suggested: { kind: 'timeSuggested', to: 'organisers' },
  expired: { kind: 'suggestionExpired', to: 'organisers' },
  declined: { kind: 'requestDeclined', to: 'organisers' },
  moved: { kind: 'bookingMoved', to: 'organisers' },
  cancelled: { kind: 'bookingCancelled', to: 'organisers' },
  clubMessage: { kind: 'clubMessage', to: 'organisers' },
};

async function findAudienceIds(
  { db }: UnitOfWork,
  { sessionId, groupId, clubId }: CourtRequestEntity,
  audience: Audience,
): Promise<string[]> {
  if (audience === 'organisers')
    return findSessionMemberIds(db, { id: sessionId, groupId }, 'admin');
  return (await db.findBy(ClubStaffEntity, { clubId })).map((staff) => staff.userId);
}

/** Tells each side of a booking what the other side did. */
@Injectable()
export class BookingNotifier {
  constructor(
    private readonly notices: NoticesService,
    private readonly live: LiveUpdates,
  ) {}

  /** The notice carries the request's own values, because staff may not follow the session. */
  async sendNotice(
    work: UnitOfWork,
    request: CourtRequestEntity,
    cause: keyof typeof NOTICES,
  ): Promise<void> {
    const { kind, to } = NOTICES[cause];
    const { id: requestId, clubName, holdExpiresAt } = request;
    const startAt = toBookingEvent(request).start;
    const audienceIds = await findAudienceIds(work, request, to);
    await this.notices.sendNotice(
      work,
      audienceIds.filter((userId) => userId !== work.actorId),
      {
        kind,
        sessionId: to === 'organisers' ? request.sessionId : null,
        params: { requestId, clubName, startAt, ...(holdExpiresAt && { holdExpiresAt }) },
      },
    );
  }

  async publishRequest(work: UnitOfWork, request: CourtRequestEntity): Promise<void> {
    const { id, sessionId, groupId, clubId } = request;
    const roomIds = [clubId, ...(await findSessionRoomIds(work.db, { id: sessionId, groupId }))];
    this.live.publish(work, roomIds, { topic: 'booking', ids: [id, sessionId, clubId] });
  }
}
