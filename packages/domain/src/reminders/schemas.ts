import { z } from 'zod';
import { gstTimeSchema, idSchema, instantSchema } from '../api/schemas';

export const REMINDER_OFFSET_HOURS = [24, 2] as const;

/** iOS keeps only this many pending notifications for an app. */
export const MAX_PENDING_REMINDERS = 64;

export const reminderSettingsSchema = z.object({
  /** How many hours before a session's start each reminder comes. */
  offsetHours: z.array(z.literal(REMINDER_OFFSET_HOURS)).max(REMINDER_OFFSET_HOURS.length),
  /** Null when the alarm is off. */
  alarmTime: gstTimeSchema.nullable(),
});

const remindedSessionSchema = z.object({
  id: idSchema,
  start: instantSchema,
  clubName: z.string(),
});

export const reminderScheduleSchema = reminderSettingsSchema.extend({
  /** The next sessions in which the caller has a confirmed place, by start. */
  sessions: z.array(remindedSessionSchema),
});

export type ReminderSettings = z.output<typeof reminderSettingsSchema>;
export type RemindedSession = z.output<typeof remindedSessionSchema>;
export type ReminderSchedule = z.output<typeof reminderScheduleSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  offsetHours: [...REMINDER_OFFSET_HOURS],
  alarmTime: null,
};
