import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../common';
import { countNeededPlayers } from '../places';
import {
  countNeededCourts,
  countSurplusPlayers,
  getCourtChanges,
  getRepeatCutoffLeadMin,
  getRepeatStart,
  isShortAtCutoff,
} from '../planning';
import { estimateProvisionalShareFils } from '../sessionSplit';
import {
  BEFORE_CUTOFF,
  CUTOFF,
  END,
  START,
  createSession,
  createSessionWithOffer,
  getStartPlus,
} from './sessionFixtures';

const WEEK_MIN = 7 * 24 * 60;

it('calls a session short only from the cut-off to the start', () => {
  const session = createSession('abc');

  expect([BEFORE_CUTOFF, CUTOFF, START].map((now) => isShortAtCutoff(session, now))).toEqual([
    false,
    true,
    false,
  ]);
});

it('is not short at a cut-off that precedes the opening of sign-up', () => {
  expect(isShortAtCutoff(createSession('', { opensAt: START }), CUTOFF)).toBe(false);
});

it('keeps the cost per court when a court is released', () => {
  expect(getCourtChanges(createSession('', { courts: 3, courtCostFils: 10_000 }), 2)).toEqual({
    courts: 2,
    courtCostFils: 6_667,
  });
});

it('counts the players that a released court would demote', () => {
  expect(countSurplusPlayers(createSession('abcdef', { courts: 2 }), 1)).toBe(2);
});

it.each([
  [4, 1],
  [5, 2],
  [1_000, LIMITS.sessionCourts],
])('gives %i players %i courts', (playerCount, expected) => {
  expect(countNeededCourts(createSession(), playerCount)).toBe(expected);
});

it('needs a player for each free or offered place', () => {
  expect(countNeededPlayers(createSessionWithOffer('abc'))).toBe(2);
});

it.each([
  ['every place while nobody has joined', '', 7_500],
  ['the players who have joined', 'abc', 10_000],
])('divides the provisional cost among %s', (_, userIds, expectedFils) => {
  expect(estimateProvisionalShareFils(createSession(userIds))).toBe(expectedFils);
});

describe('a repeat', () => {
  it.each([
    [BEFORE_CUTOFF, 1],
    [END, 1],
    [getStartPlus(WEEK_MIN), 2],
    [getStartPlus(5 * WEEK_MIN - 1), 5],
  ])('made at %s starts %i weeks after the original', (now, weekCount) => {
    expect(getRepeatStart({ start: START }, now)).toBe(getStartPlus(weekCount * WEEK_MIN));
  });

  it.each([
    ['keeps a custom cut-off', getStartPlus(-180), END, 180],
    ['leaves a default cut-off to the rules', CUTOFF, END, null],
    ['drops a cut-off that would be past', getStartPlus(-180), getStartPlus(WEEK_MIN - 60), null],
  ])('%s', (_, cutoff, now, expected) => {
    expect(getRepeatCutoffLeadMin(createSession('', { cutoff }), now)).toBe(expected);
  });
});
