import { randomUUID, timingSafeEqual } from 'node:crypto';

import { buildPath, endpoints, type ResponseOf } from '@arba/domain';
import { Injectable, StreamableFile } from '@nestjs/common';
import { ICalCalendar } from 'ical-generator';

import { UserEntity } from '#modules/users/user.entity';
import { hashSecret } from '#platform/auth/hash-secret';
import { ApiError } from '#platform/http/api-error';
import type { CallerContext, PublicContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { Settings } from '#platform/settings';

import { loadCalendarEvents } from './calendar-events';
import { CalendarFeedEntity } from './calendar-feed.entity';
import { translateCalendar } from './calendar-strings';

const REFRESH_INTERVAL_SECONDS = 60 * 60;

@Injectable()
export class CalendarService {
  constructor(
    private readonly settings: Settings,
    private readonly live: LiveUpdates,
  ) {}

  async getLink({ db, userId }: CallerContext): Promise<ResponseOf<'getCalendarLink'>> {
    const feed = await db.findOneBy(CalendarFeedEntity, { userId });
    if (!feed) return { url: null };
    const params = { feedId: feed.feedId, secret: this.deriveSecret(feed.feedId) };
    const path = buildPath(endpoints.getCalendarFeed.path, params);
    return { url: `${this.settings.publicUrl}/api${path}` };
  }

  /** Answers without the address, because the response of every write is stored. */
  async createLink(context: CallerContext): Promise<void> {
    const { db, userId } = context;
    await db.upsert(CalendarFeedEntity, { userId, feedId: randomUUID() }, ['userId']);
    this.live.publish(context, [userId], { topic: 'account', ids: [] });
  }

  async revokeLink(context: CallerContext): Promise<void> {
    const { db, userId } = context;
    await db.delete(CalendarFeedEntity, { userId });
    this.live.publish(context, [userId], { topic: 'account', ids: [] });
  }

  async getFeed(context: PublicContext<'getCalendarFeed'>): Promise<StreamableFile> {
    const { db, params } = context;
    const feed = await db.findOneBy(CalendarFeedEntity, { feedId: params.feedId });
    if (!feed || !this.isValidSecret(feed.feedId, params.secret)) throw new ApiError('not_found');

    const user = await db.findOneByOrFail(UserEntity, { id: feed.userId });
    const calendar = new ICalCalendar({
      name: translateCalendar('calendarName', user.locale),
      prodId: { company: 'Arba', product: 'Sessions', language: user.locale },
      ttl: REFRESH_INTERVAL_SECONDS,
      events: await loadCalendarEvents(context, user, this.settings.publicUrl),
    });
    return new StreamableFile(Buffer.from(calendar.toString()), {
      type: 'text/calendar; charset=utf-8',
    });
  }

  private deriveSecret(feedId: string): string {
    return hashSecret(this.settings.authSecret, `calendar-feed:${feedId}`);
  }

  private isValidSecret(feedId: string, secret: string): boolean {
    const expected = Buffer.from(this.deriveSecret(feedId));
    const actual = Buffer.from(secret);
    return actual.length === expected.length && timingSafeEqual(actual, expected);
  }
}
