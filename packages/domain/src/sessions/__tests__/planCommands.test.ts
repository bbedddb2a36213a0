import { describe, expect, it } from 'vitest';
import type { SessionChanges } from '../commands';
import { canDropFree } from '../places';
import { paysNoShowFee } from '../sessionSplit';
import { getDefaultCutoff } from '../timing';
import {
  AFTER_CUTOFF,
  BEFORE_CUTOFF,
  CUTOFF,
  START,
  applyCommands,
  createCheckIn,
  createSession,
  createSessionWithOffer,
  getEvents,
  getHolderIds,
  getRefusal,
  getSignup,
  getStandbyIds,
  getStartPlus,
} from './sessionFixtures';

function createUpdate(changes: SessionChanges) {
  return { type: 'update', changes } as const;
}

const MOVE_BY_AN_HOUR = createUpdate({ start: getStartPlus(60) });

describe('the cut-off', () => {
  it('defaults to cutoffHours before the start', () => {
    expect(getDefaultCutoff(START, 24, BEFORE_CUTOFF)).toBe(CUTOFF);
  });

  it('defaults to the start when that is already past', () => {
    expect(getDefaultCutoff(START, 24, AFTER_CUTOFF)).toBe(START);
  });

  it('cannot be after the start', () => {
    expect(
      getRefusal(createSession(), BEFORE_CUTOFF, createUpdate({ cutoff: getStartPlus(1) })),
    ).toEqual({ code: 'cutoff_after_start' });
  });

  it('brought forward into the past locks the session, and those caught may drop free', () => {
    const session = applyCommands(
      createSession('a'),
      BEFORE_CUTOFF,
      createUpdate({ cutoff: getStartPlus(-72 * 60) }),
    );

    expect(session.state).toBe('locked');
    expect(canDropFree(session, getSignup(session, 'a'), AFTER_CUTOFF)).toBe(true);
  });

  it('put back reopens the session, and an offer becomes a drop that promotes', () => {
    const session = applyCommands(
      createSessionWithOffer('abcde'),
      AFTER_CUTOFF,
      createUpdate({ cutoff: START }),
    );

    expect(session.state).toBe('open');
    expect(getHolderIds(session)).toBe('bcde');
  });
});

describe('a move', () => {
  it('shifts the cut-off by as much', () => {
    expect(applyCommands(createSession(), BEFORE_CUTOFF, MOVE_BY_AN_HOUR).cutoff).toBe(
      getStartPlus(-23 * 60),
    );
  });

  it('lets only those who joined before it drop free', () => {
    const session = applyCommands(createSession('a'), BEFORE_CUTOFF, MOVE_BY_AN_HOUR, {
      type: 'join',
      userId: 'b',
    });

    expect(session.signups.map((signup) => canDropFree(session, signup, getStartPlus(59)))).toEqual(
      [true, false],
    );
  });

  it.each([
    ['open', AFTER_CUTOFF],
    ['expired', getStartPlus(5)],
  ])('frees an %s offer and tells its player', (_, now) => {
    const offered = createSessionWithOffer('abcd');

    expect(getSignup(applyCommands(offered, now, MOVE_BY_AN_HOUR), 'a')).toMatchObject({
      status: 'dropped',
      offeredAt: null,
    });
    expect(getEvents(offered, now, MOVE_BY_AN_HOUR)).toContainEqual({
      type: 'feeReleased',
      userId: 'a',
    });
  });

  it('frees a taken offer that still carried a fee', () => {
    const offered = createSessionWithOffer('abcde', { rules: { offerWaivesFee: false } });
    const session = applyCommands(
      offered,
      AFTER_CUTOFF,
      { type: 'acceptOffer', userId: 'e' },
      MOVE_BY_AN_HOUR,
    );

    expect(paysNoShowFee(session, getSignup(session, 'a'))).toBe(false);
  });

  it('to an earlier start makes nobody late', () => {
    const start = getStartPlus(-30);
    const session = applyCommands(
      createSession('a'),
      getStartPlus(-5),
      createCheckIn('a'),
      createUpdate({ start }),
    );

    expect(getSignup(session, 'a').checkInAt).toBe(start);
  });

  it('is refused when the session would already be over', () => {
    expect(getRefusal(createSession(), AFTER_CUTOFF, createUpdate({ start: CUTOFF }))).toEqual({
      code: 'end_in_past',
    });
  });
});

describe('changing courts', () => {
  it('promotes standby into a court added before the cut-off', () => {
    const session = applyCommands(
      createSession('abcdefghi'),
      BEFORE_CUTOFF,
      createUpdate({ courts: 2 }),
    );

    expect(getStandbyIds(session)).toBe('i');
  });

  it('promotes nobody into a court added after the cut-off', () => {
    const session = applyCommands(
      createSession('abcdef'),
      AFTER_CUTOFF,
      createUpdate({ courts: 2 }),
    );

    expect(getStandbyIds(session)).toBe('ef');
  });

  it('moves the last-confirmed players of a removed court to the front of standby', () => {
    const session = applyCommands(
      createSession('abcdefghi', { courts: 2 }),
      BEFORE_CUTOFF,
      createUpdate({ courts: 1 }),
    );

    expect([getHolderIds(session), getStandbyIds(session)]).toEqual(['abcd', 'efghi']);
  });

  it('tells each demoted player', () => {
    const events = getEvents(
      createSession('abcde', { courts: 2 }),
      BEFORE_CUTOFF,
      createUpdate({ courts: 1 }),
    );

    expect(events).toContainEqual({ type: 'demoted', userId: 'e' });
  });
});

describe('cancelling', () => {
  it('refuses every later command', () => {
    expect(
      getRefusal(createSession(), BEFORE_CUTOFF, { type: 'cancel' }, { type: 'join', userId: 'a' }),
    ).toEqual({ code: 'session_cancelled' });
  });

  it('is refused after the finish', () => {
    expect(
      getRefusal(createSession('a'), START, { type: 'finish', marks: [] }, { type: 'cancel' }),
    ).toEqual({ code: 'session_finished' });
  });
});
