import { randomUUID } from 'node:crypto';
import {
  errors,
  type Account,
  type BookingMessage,
  type ChargeState,
  type CourtRequest,
  type Decision,
  type Draw,
  type EndpointName,
  type ErrorCode,
  type Instant,
  type LiveChange,
  type MessageParams,
  type PageQuery,
  type ParsedInputOf,
  type ResponseOf,
  type Session,
  type SessionState,
} from '@arba/domain';

export interface StoredSession extends SessionState, Omit<Session, 'role' | 'signups'> {
  /** The role of each member, by user id. */
  roles: Record<string, 'admin' | 'player'>;
}

export function createState(getNow: () => Instant) {
  return {
    getNow,
    users: new Map<string, Account>(),
    userIdsByToken: new Map<string, string>(),
    signInCodesByEmail: new Map<string, string>(),
    sessions: new Map<string, StoredSession>(),
    drawsBySessionId: new Map<string, Draw[]>(),
    charges: new Map<string, ChargeState>(),
    courtRequests: new Map<string, Omit<CourtRequest, 'role'>>(),
    /** Newest first. */
    messages: [] as BookingMessage[],
    changeListeners: new Set<(change: LiveChange) => void>(),
  };
}

export type FakeState = ReturnType<typeof createState>;

type Handler<Name extends EndpointName> = (
  state: FakeState,
  request: ParsedInputOf<Name> & { userId: string },
) => ResponseOf<Name>;

export type Handlers = { [Name in EndpointName]?: Handler<Name> };

/** Thrown by a handler to respond with `code` and the status that the real server gives it. */
export class RefusalError extends Error {
  readonly failure;

  constructor(code: ErrorCode, params?: MessageParams) {
    super(errors[code].message);
    this.failure = { status: errors[code].status, code, params };
  }
}

export function unwrapDecision<Value>(decision: Decision<Value>) {
  if (!decision.ok) throw new RefusalError(decision.error.code, decision.error.params);
  return decision.value;
}

export function toPage<Item>(items: Item[], { cursor, limit }: PageQuery) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function publishChange(state: FakeState, change: LiveChange) {
  state.changeListeners.forEach((listener) => listener(change));
}

export function insertUser(state: FakeState, profile: Partial<Account>): Account {
  const id = randomUUID();
  const user: Account = {
    id,
    kind: 'account',
    email: `${id}@example.com`,
    displayName: '',
    level: 3,
    avatarId: null,
    photoUrl: null,
    role: 'player',
    look: 1,
    locale: 'en',
    pushToken: null,
    ...profile,
  };
  state.users.set(user.id, user);
  return user;
}

export function issueToken(state: FakeState, userId: string) {
  const token = randomUUID();
  state.userIdsByToken.set(token, userId);
  return token;
}
