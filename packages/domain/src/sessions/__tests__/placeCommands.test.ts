import { describe, expect, it } from 'vitest';
import { LIMITS, createRange } from '../../common';
import { paysNoShowFee } from '../sessionSplit';
import {
  AFTER_CUTOFF,
  BEFORE_CUTOFF,
  CUTOFF,
  END,
  START,
  applyCommands,
  createSession,
  createSessionWithOffer,
  getEvents,
  getHolderIds,
  getRefusal,
  getSignup,
  getStandbyIds,
  getStartPlus,
} from './sessionFixtures';

describe('joining', () => {
  it('fills courts × maxPerCourt places and queues the rest', () => {
    const session = createSession('abcdefgh', { courts: 2, rules: { maxPerCourt: 3 } });

    expect([getHolderIds(session), getStandbyIds(session)]).toEqual(['abcdef', 'gh']);
  });

  it.each(['a', 'e'])('changes nothing when %s joins twice', (userId) => {
    const session = createSession('abcdef');

    expect(applyCommands(session, getStartPlus(-30 * 60), { type: 'join', userId })).toEqual(
      session,
    );
  });

  it('sends a player who rejoins to the back of standby', () => {
    const session = applyCommands(
      createSession('abcdefg'),
      BEFORE_CUTOFF,
      { type: 'drop', userId: 'e' },
      { type: 'join', userId: 'e' },
    );

    expect(getStandbyIds(session)).toBe('fge');
  });

  it('is allowed until the end', () => {
    expect(
      getRefusal(createSession(), getStartPlus(89), { type: 'join', userId: 'a' }),
    ).toBeUndefined();
    expect(getRefusal(createSession(), END, { type: 'join', userId: 'a' })).toEqual({
      code: 'session_ended',
    });
  });

  it('is refused with the opening time before sign-up opens', () => {
    const session = createSession('', { opensAt: CUTOFF });

    expect(getRefusal(session, BEFORE_CUTOFF, { type: 'join', userId: 'a' })).toEqual({
      code: 'signup_not_open',
      params: { opensAt: CUTOFF },
    });
  });

  it('is refused with the limit when standby is full', () => {
    const session = createSession('abcde');
    const first = getSignup(session, 'e');
    for (const position of createRange(2, LIMITS.standbyCount)) {
      session.signups.push({ ...first, userId: `standby${position}`, position });
    }

    expect(getRefusal(session, BEFORE_CUTOFF, { type: 'join', userId: 'z' })).toEqual({
      code: 'standby_full',
      params: { limit: 500 },
    });
  });

  it('does not mutate its input', () => {
    const session = createSession('abcde');
    applyCommands(
      session,
      BEFORE_CUTOFF,
      { type: 'drop', userId: 'a' },
      { type: 'join', userId: 'f' },
    );

    expect(session).toEqual(createSession('abcde'));
  });
});

describe('dropping before the cut-off', () => {
  it('promotes the first standby player and closes the gap', () => {
    const session = applyCommands(createSession('abcdef'), BEFORE_CUTOFF, {
      type: 'drop',
      userId: 'b',
    });

    expect(getHolderIds(session)).toBe('acde');
    expect(getSignup(session, 'f').position).toBe(1);
  });

  it('promotes again when the promoted player drops', () => {
    const events = getEvents(
      createSession('abcdef'),
      BEFORE_CUTOFF,
      { type: 'drop', userId: 'a' },
      { type: 'drop', userId: 'e' },
    );

    expect(events).toEqual([
      { type: 'promoted', userId: 'e' },
      { type: 'promoted', userId: 'f' },
    ]);
  });
});

describe('dropping after the cut-off', () => {
  it('offers the place to standby from the instant of the cut-off', () => {
    const session = applyCommands(createSession('abcde'), CUTOFF, { type: 'drop', userId: 'a' });

    expect(getSignup(session, 'a')).toMatchObject({ status: 'offered', offerAudience: 'standby' });
    expect(getStandbyIds(session)).toBe('e');
  });

  it('offers to the group when nobody is on standby', () => {
    expect(getSignup(createSessionWithOffer('abcd'), 'a').offerAudience).toBe('group');
  });

  it('widens the offer when the last standby player leaves', () => {
    const session = applyCommands(createSessionWithOffer('abcde'), AFTER_CUTOFF, {
      type: 'drop',
      userId: 'e',
    });

    expect(getSignup(session, 'a').offerAudience).toBe('group');
  });

  it('is free for a standby player, even after the start', () => {
    const session = applyCommands(createSession('abcde'), getStartPlus(5), {
      type: 'drop',
      userId: 'e',
    });

    expect(getSignup(session, 'e')).toMatchObject({ status: 'dropped', offeredAt: null });
  });

  it('keeps both times and tells the player when the tap was before the cut-off', () => {
    const drop = { type: 'drop', userId: 'a', tappedAt: BEFORE_CUTOFF } as const;
    const session = createSession('abcde');

    expect(getSignup(applyCommands(session, AFTER_CUTOFF, drop), 'a')).toMatchObject({
      status: 'offered',
      dropTappedAt: BEFORE_CUTOFF,
      offeredAt: AFTER_CUTOFF,
    });
    expect(getEvents(session, AFTER_CUTOFF, drop)).toContainEqual({
      type: 'dropReceivedLate',
      userId: 'a',
    });
  });
});

describe('an offer', () => {
  it('to standby is closed to other members until it is widened', () => {
    const session = createSessionWithOffer('abcde');
    const acceptance = { type: 'acceptOffer', userId: 'z' } as const;

    expect(getRefusal(session, AFTER_CUTOFF, acceptance)).toEqual({ code: 'offer_unavailable' });
    expect(
      getRefusal(
        session,
        AFTER_CUTOFF,
        { type: 'offer', userId: 'a', audience: 'group' },
        acceptance,
      ),
    ).toBeUndefined();
  });

  it('can be withdrawn, which keeps the original position', () => {
    const session = applyCommands(createSessionWithOffer('abcde'), AFTER_CUTOFF, {
      type: 'withdrawOffer',
      userId: 'a',
    });

    expect(getSignup(session, 'a')).toMatchObject({
      status: 'confirmed',
      position: 1,
      offeredAt: null,
    });
  });

  it('cannot be withdrawn once taken', () => {
    const refusal = getRefusal(
      createSessionWithOffer('abcde'),
      AFTER_CUTOFF,
      { type: 'acceptOffer', userId: 'e' },
      { type: 'withdrawOffer', userId: 'a' },
    );

    expect(refusal).toEqual({ code: 'offer_closed' });
  });

  it('goes to the first to accept, whatever their standby position', () => {
    const session = applyCommands(createSessionWithOffer('abcdef'), AFTER_CUTOFF, {
      type: 'acceptOffer',
      userId: 'f',
    });

    expect([getHolderIds(session), getStandbyIds(session)]).toEqual(['bcdf', 'e']);
  });

  it('is taken oldest first', () => {
    const withOlderOffer = applyCommands(createSession('abcde'), CUTOFF, {
      type: 'offer',
      userId: 'c',
    });
    const session = applyCommands(
      withOlderOffer,
      AFTER_CUTOFF,
      { type: 'offer', userId: 'a' },
      { type: 'acceptOffer', userId: 'e' },
    );

    expect(getHolderIds(session)).toBe('abde');
  });

  it('is taken by a join before an empty place is', () => {
    const session = applyCommands(createSessionWithOffer('ab'), AFTER_CUTOFF, {
      type: 'join',
      userId: 'c',
    });

    expect(getHolderIds(session)).toBe('bc');
  });

  it.each([true, false])(
    'once taken waives the fee only if offerWaivesFee (%s)',
    (offerWaivesFee) => {
      const offered = createSessionWithOffer('abcde', { rules: { offerWaivesFee } });
      const session = applyCommands(offered, AFTER_CUTOFF, { type: 'acceptOffer', userId: 'e' });

      expect(getSignup(session, 'a').isReplaced).toBe(true);
      expect(paysNoShowFee(session, getSignup(session, 'a'))).toBe(!offerWaivesFee);
    },
  );

  it('makes its player a no-show if untaken at the start', () => {
    expect(getSignup(applyCommands(createSessionWithOffer('abcde'), START), 'a').status).toBe(
      'noShow',
    );
  });

  it('that expired cannot be escaped by joining standby', () => {
    const refusal = getRefusal(
      createSessionWithOffer('abcde'),
      START,
      { type: 'join', userId: 'e' },
      { type: 'join', userId: 'a' },
    );

    expect(refusal).toEqual({ code: 'no_free_place' });
  });
});

describe('an admin', () => {
  it('removes a player free of charge after the cut-off', () => {
    const session = applyCommands(createSessionWithOffer('abcde'), AFTER_CUTOFF, {
      type: 'removePlayer',
      userId: 'a',
    });

    expect(getSignup(session, 'a')).toMatchObject({ status: 'dropped', offeredAt: null });
  });

  it('who frees a place after the cut-off promotes nobody, and standby is told', () => {
    const events = getEvents(createSession('abcde'), AFTER_CUTOFF, {
      type: 'removePlayer',
      userId: 'a',
    });

    expect(events.map((event) => event.type)).toEqual(['locked', 'removed', 'placeFreed']);
  });

  it.each([
    [getStartPlus(-1), 'dropped'],
    [START, 'noShow'],
  ])('adds a player whose drop at %s leaves them %s', (now, expectedStatus) => {
    const added = applyCommands(createSession(), AFTER_CUTOFF, {
      type: 'addPlayer',
      userId: 'a',
      needsRollCall: false,
    });

    expect(getSignup(applyCommands(added, now, { type: 'drop', userId: 'a' }), 'a').status).toBe(
      expectedStatus,
    );
  });
});

describe('a guest', () => {
  it('takes a place under their sponsor', () => {
    const session = applyCommands(createSession('a'), BEFORE_CUTOFF, {
      type: 'addGuest',
      userId: 'g',
      sponsorId: 'a',
    });

    expect(getSignup(session, 'g')).toMatchObject({
      status: 'confirmed',
      sponsorId: 'a',
      needsRollCall: true,
    });
  });

  it.each(['addGuest', 'addPlayer'] as const)(
    'is refused by %s when the rules forbid guests',
    (type) => {
      const session = createSession('a', { rules: { allowGuests: false } });
      const command = { type, userId: 'g', sponsorId: 'a', needsRollCall: true };

      expect(getRefusal(session, BEFORE_CUTOFF, command)).toEqual({ code: 'guests_not_allowed' });
    },
  );
});
