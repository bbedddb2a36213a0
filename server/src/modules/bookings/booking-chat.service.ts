import { toBookingEvent, type BookingMessage, type Page } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, IsNull, Not, Or, type EntityManager, type SelectQueryBuilder } from 'typeorm';
import { findBlockedIds } from '#modules/moderation/blocked-ids';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import type { RequestContext } from '#platform/http/route';
import { RateLimiter } from '#platform/rate-limits/rate-limiter';
import { BookingMessageEntity } from './booking-message.entity';
import { BookingNotifier } from './booking-notifier';
import { CourtRequestEntity } from './court-request.entity';
import { ReadMarkerEntity } from './read-marker.entity';
import { loadRequest } from './request-queries';

const MESSAGES_PER_HOUR = 600;

type MessageContent = Pick<BookingMessageEntity, 'text'> &
  Partial<Pick<BookingMessageEntity, 'clientId' | 'senderId' | 'isFromClub' | 'event'>>;

function selectMessages(
  db: EntityManager,
  requestId: string,
): SelectQueryBuilder<BookingMessageEntity> {
  return db
    .createQueryBuilder(BookingMessageEntity, 'message')
    .leftJoin('message.sender', 'sender')
    .addSelect(['sender.id', 'sender.displayName'])
    .where({ requestId });
}

function toMessage({ sequence, sender, ...message }: BookingMessageEntity): BookingMessage {
  return { ...message, senderName: sender?.displayName ?? '', system: message.event !== null };
}

@Injectable()
export class BookingChatService {
  constructor(
    private readonly notifier: BookingNotifier,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async listMessages(
    context: RequestContext<'listBookingMessages'>,
  ): Promise<Page<BookingMessage>> {
    const { db, userId, params, query } = context;
    const blockedIds = await findBlockedIds(db, userId);
    const builder = selectMessages(db, params.id).andWhere({
      senderId: Or(IsNull(), Not(In(blockedIds))),
    });
    return mapPage(await loadPage(builder, query, ['sequence'], 'DESC'), toMessage);
  }

  /** Organisers get one notice for a run of messages from the club. */
  async sendMessage(context: RequestContext<'sendBookingMessage'>): Promise<BookingMessage> {
    const { db, userId, params, body } = context;
    await this.rateLimiter.consume('bookingMessage', userId, MESSAGES_PER_HOUR);
    const request = await loadRequest(db, params.id);
    const isFromClub = context.role === 'staff';
    const previous = await db.findOne(BookingMessageEntity, {
      where: { requestId: request.id },
      order: { sequence: 'DESC' },
    });
    const id = await this.insertMessage(context, request, {
      ...body,
      senderId: userId,
      isFromClub,
    });
    if (isFromClub && !previous?.isFromClub) {
      await this.notifier.sendNotice(context, request, 'clubMessage');
    }
    return toMessage(await selectMessages(db, request.id).andWhere({ id }).getOneOrFail());
  }

  /** Writes the request's latest change in its chat, and tells the other side. */
  async announceChange(work: UnitOfWork, request: CourtRequestEntity): Promise<void> {
    const event = toBookingEvent(request);
    await this.insertMessage(work, request, { event, text: request.reason });
    await this.notifier.sendNotice(work, request, event.kind);
  }

  async markRead(context: RequestContext<'markBookingMessagesRead'>): Promise<void> {
    const { db, userId, params, body } = context;
    const { requestId, sequence } = await db.findOneByOrFail(BookingMessageEntity, {
      id: body.messageId,
      requestId: params.id,
    });
    const marker = { userId, requestId, messageSequence: sequence };
    await db.upsert(ReadMarkerEntity, marker, ['userId', 'requestId']);
  }

  private async insertMessage(
    work: UnitOfWork,
    request: CourtRequestEntity,
    content: MessageContent,
  ): Promise<string> {
    const { db, now } = work;
    // This update locks the request's row, so a thread's messages commit in sequence order.
    await db.update(CourtRequestEntity, { id: request.id }, { lastMessageAt: now });
    const message = await db.save(BookingMessageEntity, {
      ...content,
      requestId: request.id,
      at: now,
    });
    await db.update(CourtRequestEntity, request.id, { lastMessageSequence: message.sequence });
    await this.notifier.publishRequest(work, request);
    return message.id;
  }
}
