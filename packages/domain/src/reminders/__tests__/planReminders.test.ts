import { describe, expect, it } from 'vitest';
import {
  DEFAULT_REMINDER_SETTINGS,
  addDaysTo,
  createRange,
  formatGst,
  planReminders,
  toInstant,
} from '../..';

const NOW = toInstant('2027-03-01', '12:00');

function createSession(date, time, id = `session-${date}-${time}`) {
  return { id, start: toInstant(date, time), clubName: 'Al Quoz Courts' };
}

function createPlan(sessions, settings = {}, now = NOW) {
  return planReminders({ ...DEFAULT_REMINDER_SETTINGS, ...settings, sessions }, now);
}

function getFireTimes(plan) {
  return plan.map(({ fireAt }) => formatGst(fireAt, 'd MMM HH:mm'));
}

describe('reminders', () => {
  const session = createSession('2027-03-05', '06:00');

  it('fire 24 and 2 hours before the start by default', () => {
    expect(getFireTimes(createPlan([session]))).toEqual(['4 Mar 06:00', '5 Mar 04:00']);
  });

  it('leave out an offset that is switched off', () => {
    expect(getFireTimes(createPlan([session], { offsetHours: [2] }))).toEqual(['5 Mar 04:00']);
  });

  it('fire once for an offset that is listed twice', () => {
    expect(createPlan([session], { offsetHours: [2, 2] })).toHaveLength(1);
  });

  it('are not planned again from the instant at which they fire', () => {
    const [first, second] = createPlan([session]);
    expect(createPlan([session], {}, first.fireAt)).toEqual([second]);
  });

  it('get new ids when the session moves', () => {
    const moved = createSession('2027-03-05', '07:00', session.id);
    const ids = [...createPlan([session]), ...createPlan([moved])].map(({ id }) => id);
    expect(new Set(ids).size).toBe(4);
  });

  it('are limited to the 64 soonest', () => {
    const sessions = createRange(0, 39).map((day) =>
      createSession(addDaysTo('2027-04-01', day), '06:00'),
    );
    const fireTimes = getFireTimes(createPlan(sessions));
    expect(fireTimes).toHaveLength(64);
    expect(fireTimes.at(-1)).toBe('2 May 04:00');
  });
});

describe('the alarm', () => {
  it.each([
    ['05:00', '06:00', ['5 Mar 05:00']],
    ['05:00', '09:00', ['5 Mar 05:00']],
    ['05:00', '09:01', []],
    ['05:00', '05:00', []],
    ['05:00', '04:30', []],
    ['02:30', '03:30', ['5 Mar 02:30']],
    ['23:30', '00:30', ['4 Mar 23:30']],
  ])('set to %s, for a session at %s, fires at %j', (alarmTime, startTime, expected) => {
    const sessions = [createSession('2027-03-05', startTime)];
    expect(getFireTimes(createPlan(sessions, { offsetHours: [], alarmTime }))).toEqual(expected);
  });

  it('fires once, for the earlier of two sessions on one morning', () => {
    const sessions = [createSession('2027-03-05', '06:00'), createSession('2027-03-05', '08:00')];
    expect(createPlan(sessions, { offsetHours: [], alarmTime: '05:00' })).toMatchObject([
      { kind: 'alarm', session: sessions[0] },
    ]);
  });
});
