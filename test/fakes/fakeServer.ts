import { randomUUID } from 'node:crypto';
import {
  addMinutesTo,
  completeRules,
  getDefaultCutoff,
  type Account,
  type AnyInput,
  type EndpointName,
  type Rules,
} from '@arba/domain';
import { TestClock } from '../support/testClock';
import { accountHandlers, signInHandlers } from './server/authHandlers';
import { chargeHandlers } from './server/chargeHandlers';
import { drawHandlers } from './server/drawHandlers';
import { messageHandlers } from './server/messageHandlers';
import { createRequestPipeline } from './server/requestPipeline';
import { sessionHandlers } from './server/sessionHandlers';
import {
  createState,
  insertUser,
  issueToken,
  type Handlers,
  type StoredSession,
} from './server/state';

export interface FakeUser extends Account {
  token: string;
  /** Calls the fake as this user, as another device would, and returns the result. */
  request: (name: EndpointName, input?: AnyInput, idempotencyKey?: string) => FakeResult;
}

type FakeResult = ReturnType<ReturnType<typeof createRequestPipeline>>;

interface SessionOptions extends Partial<Omit<StoredSession, 'rules'>> {
  admin: FakeUser;
  /** Members who have not joined. */
  members?: FakeUser[];
  /** Members who join, in this order. */
  joiners?: FakeUser[];
  startsInMin?: number;
  rules?: Partial<Rules>;
}

/** The API in memory. It decides by the domain's rules and returns the server's status codes. */
export function createFakeServer() {
  const clock = new TestClock();
  const state = createState(() => clock.getNow());
  const handlers: Handlers = {
    ...signInHandlers,
    ...accountHandlers,
    ...sessionHandlers,
    ...drawHandlers,
    ...chargeHandlers,
    ...messageHandlers,
  };
  const handleRequest = createRequestPipeline(state, handlers);
  const groupId = randomUUID();
  const club = {
    id: randomUUID(),
    name: 'Al Quoz Courts',
    bookingMode: 'message',
    lat: 25.1412,
    lng: 55.2263,
  } as const;

  function createUser(profile: Partial<Account> = {}): FakeUser {
    const user = insertUser(state, { displayName: 'Player', ...profile });
    const token = issueToken(state, user.id);
    return {
      ...user,
      token,
      request: (name, input = {}, idempotencyKey = randomUUID()) =>
        handleRequest(name, input, { token, idempotencyKey }),
    };
  }

  /** A one-court, 90-minute group session costing AED 300, three days ahead by default. */
  function createSession({
    admin,
    members = [],
    joiners = [],
    startsInMin = 3 * 24 * 60,
    ...overrides
  }: SessionOptions) {
    const id = randomUUID();
    const now = clock.getNow();
    const rules = completeRules(overrides.rules);
    const start = overrides.start ?? addMinutesTo(`${now.slice(0, 16)}:00.000Z`, startsInMin);
    const playerRoles = [...members, ...joiners].map((member) => [member.id, 'player']);
    state.sessions.set(id, {
      id,
      groupId,
      groupName: 'Dawn Patrol',
      hostId: null,
      hostName: null,
      club,
      clubId: club.id,
      start,
      cutoff: getDefaultCutoff(start, rules.cutoffHours, now),
      durationMin: 90,
      courts: 1,
      courtNumbers: null,
      courtCostFils: 30_000,
      state: 'open',
      opensAt: null,
      isRollCallDue: false,
      signups: [],
      roles: { ...Object.fromEntries(playerRoles), [admin.id]: 'admin' },
      ...overrides,
      rules,
    });
    joiners.forEach((joiner) => joiner.request('joinSession', { params: { id } }));
    return admin.request('getSession', { params: { id } }).value;
  }

  return {
    clock,
    state,
    /** A test adds a handler here for a call that the fake does not cover. */
    handlers,
    handleRequest,
    createUser,
    createSession,
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
