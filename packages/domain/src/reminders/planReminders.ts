import {
  addMinutesTo,
  compareInstants,
  getMinutesBetween,
  isBefore,
  toGstDate,
  toInstant,
  type GstTime,
  type Instant,
} from '../common';
import { MAX_PENDING_REMINDERS, type RemindedSession, type ReminderSchedule } from './schemas';

/** The alarm rings for a session that starts at most this long after the alarm time. */
export const ALARM_WINDOW_HOURS = 4;

export interface PlannedReminder {
  /** The same on every device and on the server, and different after the session moves. */
  id: string;
  kind: 'reminder' | 'alarm';
  fireAt: Instant;
  session: RemindedSession;
}

export function getReminderId(
  session: Pick<RemindedSession, 'id' | 'start'>,
  offsetHours: number,
): string {
  return `${session.id}/${session.start}/${offsetHours}h`;
}

function planAlarm(session: RemindedSession, alarmTime: GstTime | null): PlannedReminder[] {
  if (alarmTime === null) return [];
  const sameDay = toInstant(toGstDate(session.start), alarmTime);
  const fireAt = isBefore(sameDay, session.start) ? sameDay : addMinutesTo(sameDay, -24 * 60);
  if (getMinutesBetween(fireAt, session.start) > ALARM_WINDOW_HOURS * 60) return [];
  // The id omits the session, so that two sessions on one morning share an alarm.
  return [{ id: `alarm/${fireAt}`, kind: 'alarm', fireAt, session }];
}

function planReminder(session: RemindedSession, offsetHours: number): PlannedReminder {
  const fireAt = addMinutesTo(session.start, -offsetHours * 60);
  return { id: getReminderId(session, offsetHours), kind: 'reminder', fireAt, session };
}

/** The reminders and alarms that fire after `now`, soonest first, as many as a phone can hold. */
export function planReminders(
  { sessions, offsetHours, alarmTime }: ReminderSchedule,
  now: Instant,
): PlannedReminder[] {
  return sessions
    .flatMap((session) => [
      ...offsetHours.map((hours) => planReminder(session, hours)),
      ...planAlarm(session, alarmTime),
    ])
    .filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index)
    .filter(({ fireAt }) => isBefore(now, fireAt))
    .sort((left, right) => compareInstants(left.fireAt, right.fireAt))
    .slice(0, MAX_PENDING_REMINDERS);
}
