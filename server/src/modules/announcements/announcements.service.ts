import { isListed, type Announcement, type Page } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { NoticesService, type NewNotice } from '#modules/notices/notices.service';
import type { Recipients } from '#modules/notices/recipients';
import { findSessionRoomIds } from '#modules/sessions/session-members';
import { loadSession } from '#modules/sessions/session-storage';
import { toPerson } from '#modules/users/user-views';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { RateLimiter } from '#platform/rate-limits/rate-limiter';
import { AnnouncementEntity } from './announcement.entity';

/** Each one can e-mail a whole group. */
const ANNOUNCEMENTS_PER_AUTHOR_PER_HOUR = 20;
const EXCERPT_LENGTH = 280;

type AnnouncementScope = { groupId: string } | { sessionId: string };

/** Groups and sessions take the same input. */
export type CreateAnnouncementContext = RequestContext<'createGroupAnnouncement'>;
export type ListAnnouncementsContext = RequestContext<'listGroupAnnouncements'>;

interface Audience {
  recipients: Recipients;
  roomIds: string[];
  notice: NewNotice;
}

async function findAudience(
  db: EntityManager,
  scope: AnnouncementScope,
  authorId: string,
): Promise<Audience> {
  if ('groupId' in scope) {
    return {
      recipients: { groupId: scope.groupId, excludedIds: [authorId] },
      roomIds: [scope.groupId],
      notice: { kind: 'groupAnnouncement', ...scope },
    };
  }
  const session = await loadSession(db, scope.sessionId);
  return {
    recipients: session.signups
      .filter(isListed)
      .map((signup) => signup.sponsorId ?? signup.userId)
      .filter((userId) => userId !== authorId),
    roomIds: await findSessionRoomIds(db, session),
    notice: { kind: 'sessionAnnouncement', ...scope, groupId: session.groupId },
  };
}

function toExcerpt(text: string): string {
  const characters = [...text];
  if (characters.length <= EXCERPT_LENGTH) return text;
  return `${characters.slice(0, EXCERPT_LENGTH).join('')}…`;
}

function selectAnnouncements(db: EntityManager): SelectQueryBuilder<AnnouncementEntity> {
  return db
    .createQueryBuilder(AnnouncementEntity, 'announcement')
    .innerJoinAndSelect('announcement.author', 'author');
}

function toAnnouncement({ id, author, text, createdAt }: AnnouncementEntity): Announcement {
  return { id, author: toPerson(author), text, createdAt };
}

@Injectable()
export class AnnouncementsService {
  constructor(
    private readonly live: LiveUpdates,
    private readonly notices: NoticesService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async createAnnouncement(
    context: CreateAnnouncementContext,
    scope: AnnouncementScope,
  ): Promise<Announcement> {
    const { db, now, userId: authorId, params, body } = context;
    await this.rateLimiter.consume('announcement', authorId, ANNOUNCEMENTS_PER_AUTHOR_PER_HOUR);
    const { id } = await db.save(AnnouncementEntity, {
      ...scope,
      ...body,
      authorId,
      createdAt: now,
    });

    const { recipients, roomIds, notice } = await findAudience(db, scope, authorId);
    await this.notices.sendNotice(context, recipients, {
      ...notice,
      actorId: authorId,
      params: { excerpt: toExcerpt(body.text) },
    });
    this.live.publish(context, roomIds, { topic: 'announcement', ids: [params.id] });
    return toAnnouncement(await selectAnnouncements(db).where({ id }).getOneOrFail());
  }

  async listAnnouncements(
    { db, query }: ListAnnouncementsContext,
    scope: AnnouncementScope,
  ): Promise<Page<Announcement>> {
    const page = await loadPage(selectAnnouncements(db).where(scope), query, ['sequence'], 'DESC');
    return mapPage(page, toAnnouncement);
  }
}
