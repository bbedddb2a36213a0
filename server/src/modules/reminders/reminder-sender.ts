import {
  ACTIVE_SESSION_STATES,
  DEFAULT_REMINDER_SETTINGS,
  REMINDER_OFFSET_HOURS,
  addMinutesTo,
  getReminderId,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { Between, In, LessThan } from 'typeorm';
import { NoticesService } from '#modules/notices/notices.service';
import { SessionEntity } from '#modules/sessions/session.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { Sweeper } from '#platform/jobs/sweeper';
import { SentReminderEntity } from './sent-reminder.entity';

const SWEEP_INTERVAL_MS = 60_000;

/** A reminder that was missed for longer than this, as in an outage, is no longer sent. */
const MAX_DELAY_MIN = 60;

const CLAIM_RECIPIENTS_SQL = `
  INSERT INTO sent_reminders ("reminderId", "userId", "expiresAt")
  SELECT $1::text, signups."userId", sessions.start
  FROM signups
  JOIN sessions ON sessions.id = signups."sessionId"
  LEFT JOIN reminder_settings USING ("userId")
  WHERE sessions.id = $2 AND signups.status = 'confirmed'
    AND signups."joinedAt" < sessions.start - make_interval(hours => $3)
    AND $3 = ANY (COALESCE(reminder_settings."offsetHours", $4))
    AND NOT EXISTS (
      SELECT FROM auth_tokens JOIN device_reminders ON "tokenId" = auth_tokens.id
      WHERE auth_tokens."userId" = signups."userId" AND $1 = ANY ("reminderIds")
    )
  ORDER BY signups."userId"
  ON CONFLICT DO NOTHING
  RETURNING "userId"`;

/** Sends, as a notice and its e-mail, each due reminder that none of the player's phones holds. */
@Injectable()
export class ReminderSender {
  constructor(
    private readonly sweeper: Sweeper,
    private readonly notices: NoticesService,
  ) {
    for (const offsetHours of REMINDER_OFFSET_HOURS) {
      sweeper.registerSweep((work) => this.sendDueReminders(work, offsetHours), SWEEP_INTERVAL_MS);
    }
    sweeper.registerCleanup(({ db, now }) =>
      db.delete(SentReminderEntity, { expiresAt: LessThan(now) }),
    );
  }

  private async sendDueReminders({ db, now }: UnitOfWork, offsetHours: number): Promise<void> {
    const latestStart = addMinutesTo(now, offsetHours * 60);
    const sessions = await db.find(SessionEntity, {
      select: { id: true, groupId: true, start: true },
      where: {
        state: In(ACTIVE_SESSION_STATES),
        start: Between(addMinutesTo(latestStart, -MAX_DELAY_MIN), latestStart),
      },
    });
    await this.sweeper.processEach(sessions, (work, session) =>
      this.sendReminder(work, session, offsetHours),
    );
  }

  private async sendReminder(
    work: UnitOfWork,
    session: Pick<SessionEntity, 'id' | 'groupId' | 'start'>,
    offsetHours: number,
  ): Promise<void> {
    const recipients: { userId: string }[] = await work.db.query(CLAIM_RECIPIENTS_SQL, [
      getReminderId(session, offsetHours),
      session.id,
      offsetHours,
      DEFAULT_REMINDER_SETTINGS.offsetHours,
    ]);
    await this.notices.sendNotice(
      work,
      recipients.map((recipient) => recipient.userId),
      { kind: 'reminder', sessionId: session.id, groupId: session.groupId },
    );
  }
}
