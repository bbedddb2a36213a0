import { randomUUID } from 'node:crypto';
import { findSignup, isListed, toBookingEvent, type BookingMessage } from '@arba/domain';
import { requireSession } from './sessionHandlers';
import { RefusalError, publishChange, toPage, type FakeState, type Handlers } from './state';

/** The court request as the caller sees it. The fake has no club staff. */
function getRequestView(state: FakeState, { userId, params }) {
  const courtRequest = state.courtRequests.get(params.id);
  const session = requireSession(state, { userId, params: { id: courtRequest?.sessionId } });
  const signup = findSignup(session, userId);
  const playerRole = signup && isListed(signup) ? 'player' : 'viewer';
  return { ...courtRequest, role: session.roles[userId] === 'admin' ? 'organiser' : playerRole };
}

function requireChatAccess(state: FakeState, request) {
  if (getRequestView(state, request).role === 'viewer') throw new RefusalError('forbidden');
}

function insertMessage(state: FakeState, requestId: string, content: Partial<BookingMessage>) {
  const message: BookingMessage = {
    id: randomUUID(),
    requestId,
    clientId: null,
    senderId: null,
    senderName: '',
    isFromClub: false,
    system: false,
    text: '',
    event: null,
    at: state.getNow(),
    ...content,
  };
  state.messages.unshift(message);
  publishChange(state, { topic: 'booking', ids: [requestId] });
  return message;
}

export const messageHandlers: Handlers = {
  requestCourts(state, request) {
    const {
      id: sessionId,
      club,
      groupName,
      start,
      durationMin,
      courts,
    } = requireSession(state, request, 'admin');
    const id = randomUUID();
    state.courtRequests.set(id, {
      id,
      sessionId,
      clubId: club.id,
      clubName: club.name,
      partyName: groupName,
      start,
      durationMin,
      courts,
      courtNumbers: [],
      priceFils: null,
      state: 'pending',
      lastEvent: 'requested',
      suggestedStart: null,
      holdExpiresAt: null,
      reason: '',
      unreadCount: 0,
      fit: null,
    });
    insertMessage(state, id, { system: true, event: toBookingEvent(state.courtRequests.get(id)) });
    return getRequestView(state, { ...request, params: { id } });
  },
  getRequest: getRequestView,
  listBookingMessages(state, request) {
    requireChatAccess(state, request);
    return toPage(
      state.messages.filter(({ requestId }) => requestId === request.params.id),
      request.query,
    );
  },
  sendBookingMessage(state, request) {
    requireChatAccess(state, request);
    const { id: senderId, displayName: senderName } = state.users.get(request.userId);
    return insertMessage(state, request.params.id, { ...request.body, senderId, senderName });
  },
};
