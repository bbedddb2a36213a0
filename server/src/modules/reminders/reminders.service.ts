import {
  DEFAULT_REMINDER_SETTINGS,
  MAX_PENDING_REMINDERS,
  type RemindedSession,
  type ReminderSchedule,
  type ReminderSettings,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, MoreThan } from 'typeorm';
import { SessionEntity } from '#modules/sessions/session.entity';
import { SignupEntity } from '#modules/sessions/signup.entity';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { DeviceRemindersEntity } from './device-reminders.entity';
import { ReminderSettingsEntity } from './reminder-settings.entity';

async function findRemindedSessions({
  db,
  userId,
  now,
}: CallerContext): Promise<RemindedSession[]> {
  const sessions = await db
    .createQueryBuilder(SessionEntity, 'session')
    .innerJoin('session.club', 'club')
    .innerJoin(SignupEntity, 'signup', 'signup.sessionId = session.id')
    .select(['session.id', 'session.start', 'club.name'])
    .where({ state: In(['open', 'locked']), start: MoreThan(now) })
    .andWhere(`signup.userId = :userId AND signup.status = 'confirmed'`, { userId })
    .orderBy({ 'session.start': 'ASC', 'session.id': 'ASC' })
    .limit(MAX_PENDING_REMINDERS)
    .getMany();
  return sessions.map(({ id, start, club }) => ({ id, start, clubName: club.name }));
}

@Injectable()
export class RemindersService {
  constructor(private readonly live: LiveUpdates) {}

  async getReminders(context: CallerContext): Promise<ReminderSchedule> {
    const { db, userId } = context;
    const { offsetHours, alarmTime } =
      (await db.findOneBy(ReminderSettingsEntity, { userId })) ?? DEFAULT_REMINDER_SETTINGS;
    return { offsetHours, alarmTime, sessions: await findRemindedSessions(context) };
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
