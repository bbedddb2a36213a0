import { expect, it } from 'vitest';
import { getFeeAtStakeFils, getPlayerActions } from '../playerActions';
import {
  AFTER_CUTOFF,
  BEFORE_CUTOFF,
  CUTOFF,
  END,
  START,
  applyCommands,
  createCheckIn,
  createSession,
  createSessionWithOffer,
  getStartPlus,
} from './sessionFixtures';

const full = createSession('abcde');
const offered = createSessionWithOffer('abcde');
const unopened = createSession('', { opensAt: CUTOFF });
const withFreedPlace = applyCommands(full, AFTER_CUTOFF, { type: 'removePlayer', userId: 'a' });
const moved = applyCommands(full, AFTER_CUTOFF, { type: 'update', changes: { start: END } });
const checkedIn = applyCommands(full, START, createCheckIn('a'));
const cancelled = applyCommands(full, BEFORE_CUTOFF, { type: 'cancel' });

it.each([
  ['a newcomer with places free', createSession('a'), 'z', BEFORE_CUTOFF, ['join']],
  ['a newcomer to a full session', full, 'z', BEFORE_CUTOFF, ['joinStandby']],
  ['a newcomer before sign-up opens', unopened, 'z', BEFORE_CUTOFF, []],
  ['a newcomer as sign-up opens', unopened, 'z', CUTOFF, ['join']],
  ['a newcomer after the end', createSession('a'), 'z', END, []],
  ['a newcomer during an offer to standby', offered, 'z', AFTER_CUTOFF, ['joinStandby']],
  [
    'a newcomer during an open offer',
    createSessionWithOffer('a'),
    'z',
    AFTER_CUTOFF,
    ['acceptOffer'],
  ],
  ['a player before the cut-off', full, 'a', BEFORE_CUTOFF, ['drop']],
  ['a player at the cut-off', full, 'a', CUTOFF, ['offer']],
  ['a player of a moved session', moved, 'a', AFTER_CUTOFF, ['drop']],
  ['a player an hour before the start', full, 'a', getStartPlus(-60), ['checkIn', 'offer']],
  ['a player at the start', full, 'a', START, ['checkIn']],
  ['a player who checked in', checkedIn, 'a', START, []],
  ['a player of a cancelled session', cancelled, 'a', BEFORE_CUTOFF, []],
  ['an offering player', offered, 'a', AFTER_CUTOFF, ['widenOffer', 'withdrawOffer']],
  ['an offering player at the start', offered, 'a', START, []],
  ['a standby player', full, 'e', AFTER_CUTOFF, ['drop']],
  ['a standby player during an offer', offered, 'e', AFTER_CUTOFF, ['acceptOffer', 'drop']],
  ['a standby player beside a free place', withFreedPlace, 'e', START, ['takeFreePlace', 'drop']],
])('gives the actions of %s', (_, session, userId, now, expected) => {
  expect(getPlayerActions(session, userId, now)).toEqual(expected);
});

it('caps the fee at stake at the court cost', () => {
  expect(getFeeAtStakeFils(createSession('', { courtCostFils: 2_000 }))).toBe(2_000);
});
