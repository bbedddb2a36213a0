import { describe, expect, it } from 'vitest';
import { toInstant } from '../../common';
import { getDelayedCheckInReceipt, resolveArrivalTime } from '../attendance';
import {
  FINISH_DEADLINE,
  START,
  applyCommands,
  createCheckIn,
  createSession,
  getEvents,
  getRefusal,
  getSignup,
  getStartPlus,
} from './sessionFixtures';

describe('a check-in', () => {
  it.each([
    [-61, 'check_in_not_open'],
    [-60, undefined],
    [119, undefined],
    [120, 'check_in_closed'],
  ])('%i minutes after the start is refused with %s', (minutes, expectedCode) => {
    expect(getRefusal(createSession('a'), getStartPlus(minutes), createCheckIn('a'))?.code).toBe(
      expectedCode,
    );
  });

  it('is refused for a standby player', () => {
    expect(getRefusal(createSession('abcde'), START, createCheckIn('e'))).toEqual({
      code: 'not_confirmed',
    });
  });

  it('is kept when a second one follows', () => {
    const first = applyCommands(createSession('a'), START, createCheckIn('a'));

    expect(applyCommands(first, getStartPlus(20), createCheckIn('a'))).toEqual(first);
  });

  it('counts from the tap', () => {
    const session = applyCommands(createSession('a'), getStartPlus(40), createCheckIn('a', START));

    expect(getSignup(session, 'a').checkInAt).toBe(START);
  });

  it('never counts from the future', () => {
    const session = applyCommands(createSession('a'), START, createCheckIn('a', getStartPlus(40)));

    expect(getSignup(session, 'a').checkInAt).toBe(START);
  });

  it.each([
    [2, null],
    [3, getStartPlus(3)],
  ])('received %i minutes after the tap has the delayed receipt %s', (minutes, expected) => {
    const session = applyCommands(
      createSession('a'),
      getStartPlus(minutes),
      createCheckIn('a', START),
    );

    expect(getDelayedCheckInReceipt(getSignup(session, 'a'))).toBe(expected);
  });

  it('received after the finish waits for an admin', () => {
    const started = applyCommands(createSession('ab'), START, createCheckIn('a'));
    const session = applyCommands(started, FINISH_DEADLINE, createCheckIn('b', START));

    expect(getSignup(session, 'b')).toMatchObject({
      status: 'noShow',
      checkInAt: null,
      claimedCheckInAt: START,
    });
  });
});

describe('correcting a check-in', () => {
  const late = applyCommands(createSession('a'), getStartPlus(25), createCheckIn('a'));

  it('reports the time before and after', () => {
    expect(
      getEvents(late, getStartPlus(30), { type: 'correctCheckIn', userId: 'a', checkInAt: START }),
    ).toEqual([
      {
        type: 'attendanceChanged',
        userId: 'a',
        before: { status: 'confirmed', checkInAt: getStartPlus(25) },
        after: { status: 'confirmed', checkInAt: START },
      },
    ]);
  });

  it.each([-61, 31])('refuses a time %i minutes after the start', (minutes) => {
    const checkInAt = getStartPlus(minutes);

    expect(
      getRefusal(late, getStartPlus(30), { type: 'correctCheckIn', userId: 'a', checkInAt }),
    ).toEqual({ code: 'check_in_time_invalid' });
  });
});

describe('resolveArrivalTime', () => {
  const session = createSession('', { start: toInstant('2027-03-05', '00:30') });

  it.each([
    ['23:50', '2027-03-04'],
    ['00:42', '2027-03-05'],
  ])('reads %s as on %s for a start at 00:30', (time, expectedDate) => {
    expect(resolveArrivalTime(session, time)).toBe(toInstant(expectedDate, time));
  });
});
