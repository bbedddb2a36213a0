import {
  FINISH_AFTER_END_MIN,
  addMinutesTo,
  applySessionCommands,
  compareInstants,
  findSignup,
  isBefore,
  personSchema,
  type Session,
  type SessionCommand,
} from '@arba/domain';
import {
  RefusalError,
  publishChange,
  toPage,
  unwrapDecision,
  type FakeState,
  type Handlers,
  type StoredSession,
} from './state';

interface SessionRequest {
  userId: string;
  params: { id: string };
}

/** What one player cannot see of another's signup. */
const HIDDEN_ARRIVAL = {
  dropTappedAt: null,
  checkInAt: null,
  checkInReceivedAt: null,
  claimedCheckInAt: null,
  checkInMethod: null,
};

/** Responds with 404 to a non-member, and 403 to a member without `requiredRole`. */
export function requireSession(
  state: FakeState,
  { userId, params }: SessionRequest,
  requiredRole?: 'admin',
) {
  const session = state.sessions.get(params.id);
  const role = session?.roles[userId];
  if (!role) throw new RefusalError('not_found');
  if (requiredRole && role !== requiredRole) throw new RefusalError('forbidden');
  return applyCommands(state, session, []);
}

export function applyCommands(
  state: FakeState,
  session: StoredSession,
  commands: SessionCommand[],
) {
  const decision = applySessionCommands(session, commands, state.getNow());
  return Object.assign(session, unwrapDecision(decision).session);
}

export function getPerson(state: FakeState, userId: string) {
  return personSchema.parse(state.users.get(userId));
}

function toSessionView(
  state: FakeState,
  { roles, ...session }: StoredSession,
  userId: string,
): Session {
  const role = roles[userId];
  const signups = session.signups.map((signup) => ({
    ...signup,
    ...(role !== 'admin' && signup.userId !== userId && HIDDEN_ARRIVAL),
    sessionId: session.id,
    isCheckedIn: signup.checkInAt !== null,
    user: getPerson(state, signup.userId),
  }));
  return { ...session, role, signups };
}

function runCommand(state: FakeState, request: SessionRequest, command: SessionCommand) {
  const session = applyCommands(state, requireSession(state, request), [command]);
  publishChange(state, { topic: 'session', ids: [session.id] });
  return toSessionView(state, session, request.userId);
}

/** Handles a call in which a player acts on their own place. */
function createPlaceHandler(type: 'drop' | 'offer' | 'acceptOffer' | 'checkIn') {
  return (state: FakeState, request) =>
    runCommand(state, request, { type, userId: request.userId, ...request.body });
}

export const sessionHandlers: Handlers = {
  listSessions(state, { userId, query: { from, groupId, ...pageQuery } }) {
    const isInRange = ({ start, durationMin }: StoredSession) =>
      from
        ? !isBefore(start, from)
        : isBefore(state.getNow(), addMinutesTo(start, durationMin + FINISH_AFTER_END_MIN));
    const sessions = [...state.sessions.values()]
      .filter((session) => userId in session.roles && isInRange(session))
      .filter((session) => !groupId || session.groupId === groupId)
      .sort((left, right) => compareInstants(left.start, right.start));
    const views = sessions.map((session) =>
      toSessionView(state, applyCommands(state, session, []), userId),
    );
    return toPage(views, pageQuery);
  },
  getSession: (state, request) =>
    toSessionView(state, requireSession(state, request), request.userId),
  joinSession(state, request) {
    const session = runCommand(state, request, { type: 'join', userId: request.userId });
    const { status, position } = findSignup(session, request.userId);
    if (request.body.expect === 'confirmed' && status === 'standby') {
      throw new RefusalError('session_full', { position });
    }
    return session;
  },
  dropSession: createPlaceHandler('drop'),
  offerPlace: createPlaceHandler('offer'),
  acceptOffer: createPlaceHandler('acceptOffer'),
  checkIn: createPlaceHandler('checkIn'),
  finishSession: (state, request) =>
    runCommand(state, request, { type: 'finish', ...request.body }),
};
