import { addMinutesTo } from '../../common';
import { completeRules, type Rules } from '../../rules';
import { applySessionCommands, type SessionCommand } from '../commands';
import { findSignup, getPlaceHolders, getStandbyQueue } from '../places';
import type { SessionState } from '../schemas';

/** Thursday 4 March 2027, 19:00 GST. */
export const START = '2027-03-04T15:00:00.000Z';

export function getStartPlus(minutes: number) {
  return addMinutesTo(START, minutes);
}

export const BEFORE_CUTOFF = getStartPlus(-48 * 60);
export const CUTOFF = getStartPlus(-24 * 60);
export const AFTER_CUTOFF = getStartPlus(-5 * 60);
export const END = getStartPlus(90);
export const FINISH_DEADLINE = getStartPlus(120);

function applyOrThrow(session: SessionState, now: string, commands: SessionCommand[]) {
  const decision = applySessionCommands(session, commands, now);
  if (!decision.ok) throw new Error(`The commands were refused with ${decision.error.code}.`);
  return decision.value;
}

export function applyCommands(session: SessionState, now: string, ...commands: SessionCommand[]) {
  return applyOrThrow(session, now, commands).session;
}

export function getEvents(session: SessionState, now: string, ...commands: SessionCommand[]) {
  return applyOrThrow(session, now, commands).events;
}

export function getRefusal(session: SessionState, now: string, ...commands: SessionCommand[]) {
  const decision = applySessionCommands(session, commands, now);
  return decision.ok ? undefined : decision.error;
}

type SessionOptions = Partial<Omit<SessionState, 'rules'>> & { rules?: Partial<Rules> };

/** A one-court, 90-minute session. Each letter of `userIds` is a player who joined, in order. */
export function createSession(userIds = '', { rules, ...overrides }: SessionOptions = {}) {
  const session: SessionState = {
    clubId: 'club',
    start: START,
    durationMin: 90,
    courts: 1,
    cutoff: CUTOFF,
    courtCostFils: 30_000,
    state: 'open',
    rules: completeRules(rules),
    courtNumbers: null,
    opensAt: null,
    isRollCallDue: false,
    signups: [],
    ...overrides,
  };
  const joins = [...userIds].map((userId) => ({ type: 'join' as const, userId }));
  return applyCommands(session, BEFORE_CUTOFF, ...joins);
}

/** As `createSession`, after player `a` has offered their place. */
export function createSessionWithOffer(userIds: string, options?: SessionOptions) {
  return applyCommands(createSession(userIds, options), AFTER_CUTOFF, {
    type: 'offer',
    userId: 'a',
  });
}

export function createCheckIn(userId: string, tappedAt?: string): SessionCommand {
  return { type: 'checkIn', userId, method: 'manual', tappedAt };
}

export function getSignup(session: SessionState, userId: string) {
  const signup = findSignup(session, userId);
  if (!signup) throw new Error(`The session has no signup for ${userId}.`);
  return signup;
}

export function getHolderIds(session: SessionState) {
  return getPlaceHolders(session)
    .map((signup) => signup.userId)
    .join('');
}

export function getStandbyIds(session: SessionState) {
  return getStandbyQueue(session)
    .map((signup) => signup.userId)
    .join('');
}
