import {
  DEFAULT_REMINDER_SETTINGS,
  MAX_PENDING_REMINDERS,
  type RemindedSession,
  type ReminderSchedule,
  type ReminderSettings,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { formatInstant, MEMBER_SESSIONS_SQL } from '#modules/sessions/session-view-sql';
import { markPrepared } from '#platform/database/prepared-statements';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { DeviceRemindersEntity } from './device-reminders.entity';
import { ReminderSettingsEntity } from './reminder-settings.entity';

/** Every app reads this after each change to a session. It starts from memberships, not history. */
const REMINDED_SESSIONS_SQL = markPrepared(`
  SELECT id, ${formatInstant('start')} AS start,
    (SELECT name FROM clubs WHERE id = session."clubId") AS "clubName"
  FROM (${MEMBER_SESSIONS_SQL}) AS session
  WHERE session.start > $2 AND state IN ('open', 'locked')
    AND (SELECT status FROM signups WHERE "sessionId" = session.id AND "userId" = $1) = 'confirmed'
  ORDER BY session.start, id
  LIMIT ${MAX_PENDING_REMINDERS}`);

@Injectable()
export class RemindersService {
  constructor(private readonly live: LiveUpdates) {}

  async getReminders({ db, userId, now }: CallerContext): Promise<ReminderSchedule> {
    const { offsetHours, alarmTime } =
      (await db.findOneBy(ReminderSettingsEntity, { userId })) ?? DEFAULT_REMINDER_SETTINGS;
    const sessions: RemindedSession[] = await db.query(REMINDED_SESSIONS_SQL, [userId, now]);
    return { offsetHours, alarmTime, sessions };
  }

  async updateReminders(context: RequestContext<'updateReminders'>): Promise<ReminderSettings> {
    const { db, userId, body } = context;
    await db.upsert(ReminderSettingsEntity, { userId, ...body }, ['userId']);
    this.live.publish(context, [userId], { topic: 'account', ids: [] });
    return body;
  }

  async reportDeviceReminders({
    db,
    tokenId,
    body,
  }: RequestContext<'reportDeviceReminders'>): Promise<void> {
    await db.upsert(DeviceRemindersEntity, { tokenId, ...body }, ['tokenId']);
  }
}
