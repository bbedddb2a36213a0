import { describe, expect, it } from 'vitest';
import { getNextTransitionAt } from '../commands';
import type { AttendanceMark } from '../schemas';
import {
  BEFORE_CUTOFF,
  CUTOFF,
  END,
  FINISH_DEADLINE,
  START,
  applyCommands,
  createCheckIn,
  createSession,
  createSessionWithOffer,
  getEvents,
  getHolderIds,
  getRefusal,
  getSignup,
  getStartPlus,
} from './sessionFixtures';

function createFinish(...marks: AttendanceMark[]) {
  return { type: 'finish', marks } as const;
}

describe('the clock', () => {
  const started = applyCommands(createSession('ab'), START, createCheckIn('a'));

  it('finishes a session 30 minutes after its end and not before', () => {
    expect(applyCommands(started, getStartPlus(119)).state).toBe('locked');
    expect(applyCommands(started, FINISH_DEADLINE).state).toBe('played');
  });

  it('makes a confirmed player without a check-in a no-show', () => {
    expect(getSignup(applyCommands(started, FINISH_DEADLINE), 'b').status).toBe('noShow');
  });

  it('asks once for a roll-call when nobody checked in', () => {
    const session = createSession('ab');

    expect(getEvents(session, FINISH_DEADLINE)).toEqual([
      { type: 'locked' },
      { type: 'rollCallDue' },
    ]);
    expect(getEvents(applyCommands(session, FINISH_DEADLINE), getStartPlus(500))).toEqual([]);
  });

  it('asks for a roll-call while a guest is unmarked', () => {
    const withGuest = applyCommands(started, START, {
      type: 'addGuest',
      userId: 'g',
      sponsorId: 'a',
    });

    expect(applyCommands(withGuest, FINISH_DEADLINE)).toMatchObject({
      state: 'locked',
      isRollCallDue: true,
    });
  });

  it('leaves a cancelled session alone', () => {
    expect(getEvents(applyCommands(started, START, { type: 'cancel' }), FINISH_DEADLINE)).toEqual(
      [],
    );
  });

  it.each([
    ['an open session', createSession('a'), CUTOFF],
    ['an open offer', createSessionWithOffer('a'), START],
    ['a started session', started, FINISH_DEADLINE],
    ['a finished session', applyCommands(started, FINISH_DEADLINE), null],
  ])('knows when %s is next due', (_, session, expected) => {
    expect(getNextTransitionAt(session)).toBe(expected);
  });
});

describe('a roll-call', () => {
  it('is refused before the start', () => {
    expect(getRefusal(createSession('a'), getStartPlus(-1), createFinish())).toEqual({
      code: 'session_not_started',
    });
  });

  it('counts present as on time unless a time is given', () => {
    const finish = createFinish(
      { userId: 'a', attendance: 'present' },
      { userId: 'b', attendance: 'present', checkInAt: getStartPlus(12) },
    );

    expect(
      applyCommands(createSession('ab'), END, finish).signups.map((signup) => signup.checkInAt),
    ).toEqual([START, getStartPlus(12)]);
  });

  it("keeps a player's own check-in", () => {
    const session = applyCommands(
      createSession('a'),
      getStartPlus(25),
      createCheckIn('a'),
      createFinish({ userId: 'a', attendance: 'present' }),
    );

    expect(getSignup(session, 'a').checkInAt).toBe(getStartPlus(25));
  });

  it('lets a standby player take the place of an unmarked absentee', () => {
    const marks = [...'abce'].map((userId) => ({ userId, attendance: 'present' as const }));

    expect(getHolderIds(applyCommands(createSession('abcde'), END, createFinish(...marks)))).toBe(
      'abce',
    );
  });

  it('refuses more attendees than places', () => {
    const marks = [...'abcde'].map((userId) => ({ userId, attendance: 'present' as const }));

    expect(getRefusal(createSession('abcde'), END, createFinish(...marks))).toEqual({
      code: 'no_free_place',
    });
  });

  it.each([
    ['dropped in time', 'a'],
    ['is on standby', 'f'],
    ['never joined', 'z'],
  ])('cannot fine a player who %s', (_, userId) => {
    const session = applyCommands(createSession('abcdef'), BEFORE_CUTOFF, {
      type: 'drop',
      userId: 'a',
    });

    expect(getRefusal(session, END, createFinish({ userId, attendance: 'noShow' }))).toEqual({
      code: 'not_confirmed',
    });
  });
});

describe('a correction', () => {
  const finished = applyCommands(
    createSession('ab'),
    END,
    createFinish({ userId: 'a', attendance: 'present' }),
  );

  it('is refused before the finish', () => {
    expect(getRefusal(createSession('a'), END, { type: 'correct', marks: [] })).toEqual({
      code: 'session_not_finished',
    });
  });

  it('excuses a no-show', () => {
    const session = applyCommands(finished, END, {
      type: 'correct',
      marks: [{ userId: 'b', attendance: 'excused' }],
    });

    expect(getSignup(session, 'b').status).toBe('dropped');
  });

  it('reports a changed cost', () => {
    expect(
      getEvents(finished, END, { type: 'correct', marks: [], courtCostFils: 20_000 }),
    ).toContainEqual({
      type: 'updated',
      before: { courtCostFils: 30_000 },
      after: { courtCostFils: 20_000 },
    });
  });

  it('tells a player whose late check-in is refused', () => {
    const events = getEvents(finished, END, createCheckIn('b', START), {
      type: 'correct',
      marks: [{ userId: 'b', attendance: 'noShow' }],
    });

    expect(events).toContainEqual({ type: 'checkInRefused', userId: 'b' });
  });
});
