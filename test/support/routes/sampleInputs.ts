// One valid input for each endpoint that takes any. Signing in has its own, in signInInputs.ts.
import { getHoursInterval, toGstDate, toInstant } from '@arba/domain';
import { BOOKING_DATE } from '../clubFactories';
import { TEST_START } from '../testClock';
import { SERIES_PLAN, type Tenant } from './tenant';

const NEW_PLAYER = { displayName: 'Noor', level: 4 };
const MESSAGE = { text: 'See you there' };
const LATE_START = toInstant(BOOKING_DATE, '22:00');
const EVENING_HOURS = { weekdays: [1, 2], from: '18:00', to: '22:00' };

/** Adds `params` to each of `inputs`, under any that the input has itself. */
function addParams(params: object, inputs: Record<string, { params?: object }>) {
  return Object.fromEntries(
    Object.entries(inputs).map(([name, input]) => [
      name,
      { ...input, params: { ...params, ...input.params } },
    ]),
  );
}

function getAccountInputs({ peer, image, runningBooking, memberNotice, calendarFeed }: Tenant) {
  const report = { reason: 'spam', messageId: runningBooking.message.id };
  return {
    updateMe: { body: NEW_PLAYER },
    setMyPhoto: { body: image },
    updateEmailSettings: { body: {} },
    updateReminders: { body: { offsetHours: [2], alarmTime: '05:30' } },
    reportDeviceReminders: { body: { reminderIds: ['reminder:1'] } },
    markNoticeRead: { params: { id: memberNotice.id } },
    getCalendarFeed: { params: calendarFeed },
    reportPerson: { params: { id: peer.id }, body: report },
    blockPerson: { params: { id: peer.id } },
    unblockPerson: { params: { id: peer.id } },
  };
}

function getGroupInputs({ group, venue, peer, image, courtMapId }: Tenant) {
  const { id: _, ...rules } = group.rules;
  const groupInputs = {
    getGroup: {},
    renameGroup: { body: { name: 'Night Owls' } },
    updateGroupRules: { body: rules },
    applyGroupRules: {},
    listGroupAudit: {},
    listGroupAnnouncements: {},
    createGroupAnnouncement: { body: MESSAGE },
    listGroupInvites: {},
    createGroupInvite: {},
    listMembers: {},
    changeMemberRole: { params: { userId: peer.id }, body: { role: 'admin' } },
    removeMember: { params: { userId: peer.id } },
    handOverGroup: { body: { userId: peer.id } },
    previewLeavingGroup: {},
    leaveGroup: {},
    createGroupNameOnlyPlayer: { body: NEW_PLAYER },
    listClubGuides: {},
    listSeries: {},
    createSeries: { body: { ...SERIES_PLAN, clubId: venue.id, weekdays: [7] } },
  };
  const guideInputs = {
    getClubGuide: {},
    saveClubGuide: { body: { entrancePin: '25.14, 55.22', notes: 'Gate 2' } },
    deleteClubGuide: {},
    saveCourtMap: { body: image },
    deleteCourtMap: {},
  };
  return {
    createGroup: { body: { name: 'Night Owls', rules } },
    getImage: { params: { id: courtMapId } },
    ...addParams({ id: group.id }, groupInputs),
    ...addParams({ id: group.id, clubId: venue.id }, guideInputs),
  };
}

function getInviteInputs({ invite, friendGame, nameOnlyPlayer, peer }: Tenant) {
  const inviteInputs = {
    previewInvite: {},
    getInviteDestination: {},
    acceptInvite: {},
    revokeInvite: {},
  };
  const gameInputs = {
    createGameInvite: {},
    listGameInvites: {},
    listCoPlayers: {},
    declineGameInvitation: {},
    inviteCoPlayer: { body: { userId: peer.id } },
  };
  const playerInputs = {
    createPersonalInvite: {},
    listPersonalInvites: {},
    updateNameOnlyPlayer: { body: NEW_PLAYER },
    mergeNameOnlyPlayer: { body: { userId: peer.id } },
  };
  return {
    ...addParams({ code: invite.code }, inviteInputs),
    ...addParams({ id: friendGame.id }, gameInputs),
    ...addParams({ id: nameOnlyPlayer.id }, playerInputs),
  };
}

function getSeriesInputs({ series, venue }: Tenant) {
  const [planned, skipped] = series.occurrences;
  const seriesInputs = {
    getSeries: {},
    updateSeries: { body: { ...SERIES_PLAN, clubId: venue.id, time: '09:00' } },
    endSeries: {},
    skipSeriesOccurrence: { params: { date: planned.date } },
    restoreSeriesOccurrence: { params: { date: skipped.date } },
  };
  return addParams({ id: series.id }, seriesInputs);
}

function getSessionInputs(tenant: Tenant) {
  const { group, venue, admin, member, peer, settledPeer, guestId, runningBooking } = tenant;
  const plan = { clubId: venue.id, start: LATE_START, durationMin: 90, courts: 2 };
  const entries = [
    { section: 'playing', userId: peer.id },
    { section: 'playing', ...NEW_PLAYER, sponsorIndex: 0 },
  ];
  const emptyInputs = {
    joinSession: {},
    addSessionPlayer: { body: { userId: peer.id } },
    applyRoster: { body: { reviewedList: { playingIds: [], standbyIds: [] }, entries } },
    requestCourts: {},
  };
  const openInputs = {
    updateSession: { body: plan },
    cancelSession: {},
    dropSession: {},
    getSessionLink: {},
    getUnseenPromotions: {},
    listSessionCandidates: {},
    findRosterCandidates: { body: { names: ['Sara'] } },
    removeSessionPlayer: { params: { userId: peer.id } },
    createSessionNameOnlyPlayer: { body: NEW_PLAYER },
    addGuest: { body: NEW_PLAYER },
    actForGuest: { params: { userId: guestId }, body: { type: 'drop' } },
    listSessionAnnouncements: {},
    createSessionAnnouncement: { body: MESSAGE },
    recordBooking: { body: { courtNumbers: [3], courtCostFils: 25_000 } },
  };
  const runningInputs = {
    getSession: {},
    getSessionRequest: {},
    checkIn: {},
    reportRunningLate: {},
    checkInSessionPlayer: { params: { userId: member.id } },
    correctCheckIn: { params: { userId: peer.id }, body: { checkInAt: runningBooking.start } },
    finishSession: { body: { marks: [{ userId: member.id, attendance: 'present' }] } },
    listDraws: {},
    createDraw: { body: { userIds: [admin.id, member.id, peer.id, settledPeer.id] } },
    swapDrawPlayers: { body: runningBooking.swap },
    undoDrawSwap: { body: { round: 1, version: runningBooking.swap.version } },
  };
  return {
    createSession: { body: { ...plan, groupId: group.id, courtCostFils: 30_000 } },
    listSessions: { query: { from: tenant.playedBooking.start } },
    offerPlace: { params: { id: tenant.lockedSession.id } },
    acceptOffer: { params: { id: tenant.sessionWithPeerOffer.id } },
    withdrawOffer: { params: { id: tenant.sessionWithOwnOffers.id } },
    ...addParams({ id: tenant.emptySession.id }, emptyInputs),
    ...addParams({ id: tenant.openSession.id }, openInputs),
    ...addParams({ id: runningBooking.sessionId }, runningInputs),
  };
}

function getLedgerInputs({ group, member, peer, playedBooking }: Tenant) {
  const mark = { userId: peer.id, attendance: 'present', checkInAt: playedBooking.start };
  const sessionInputs = {
    getSessionCharges: {},
    listSessionAudit: {},
    correctSession: { body: { marks: [mark] } },
    setSessionPayee: { body: { payeeId: member.id } },
    settleDeskReceipts: {},
    claimPayment: {},
  };
  const groupInputs = {
    getLedgerTotals: {},
    listLedgerPlayers: {},
    listLedgerSessions: {},
    exportLedger: {},
    undoChargeEntries: { body: playedBooking.settlement },
    listLedgerCharges: { params: { userId: peer.id } },
    settleBalance: { params: { userId: peer.id } },
    declinePaymentClaim: { params: { userId: peer.id } },
    sendPaymentReminder: { params: { userId: member.id } },
  };
  return {
    ...addParams({ id: playedBooking.sessionId }, sessionInputs),
    ...addParams({ id: playedBooking.memberCharge.id }, { settleCharge: {}, waiveCharge: {} }),
    ...addParams({ id: group.id }, groupInputs),
  };
}

function getClubInputs({ club, group, colleague, block, rate }: Tenant) {
  const interval = getHoursInterval(BOOKING_DATE, '13:00', '14:00');
  const blockBody = { court: 4, ...interval, recurringWeekday: 4, groupId: group.id };
  const rateBody = { groupId: group.id, hours: EVENING_HOURS, rateFils: 25_000 };
  const clubInputs = {
    getClub: {},
    updateClub: { body: { name: 'Creek Padel' } },
    listClubStaff: {},
    removeClubStaff: { params: { userId: colleague.id } },
    createClubInvite: {},
    listClubInvites: {},
    listClubGroups: {},
    listClubRequests: {},
    countClubRequests: {},
    getClubGrid: { query: { date: BOOKING_DATE } },
    getDeskDay: { query: { date: toGstDate(TEST_START) } },
    listCourtBlocks: {},
    createCourtBlock: { body: blockBody },
    getCourtBlock: { params: { blockId: block.id } },
    updateCourtBlock: { params: { blockId: block.id }, body: blockBody },
    deleteCourtBlock: { params: { blockId: block.id } },
    listClubRates: {},
    createClubRate: { body: rateBody },
    updateClubRate: { params: { rateId: rate.id }, body: rateBody },
    deleteClubRate: { params: { rateId: rate.id } },
  };
  return {
    createClub: { body: { name: 'Creek', bookingMode: 'app', openingHours: [EVENING_HOURS] } },
    ...addParams({ id: club.id }, clubInputs),
  };
}

function getBookingInputs(tenant: Tenant) {
  const { member, peer, runningBooking } = tenant;
  const slot = { body: { start: LATE_START, courtNumbers: [2] } };
  const pendingInputs = {
    getRequest: {},
    getRequestSlots: {},
    confirmRequest: {},
    suggestTime: slot,
    declineRequest: {},
    withdrawRequest: {},
  };
  const suggestedInputs = { acceptSuggestion: {}, refuseSuggestion: {} };
  const runningInputs = {
    listBookingMessages: {},
    sendBookingMessage: { body: MESSAGE },
    markBookingMessagesRead: { body: { messageId: runningBooking.message.id } },
    checkInAtDesk: { params: { playerId: member.id } },
    recordDeskReceipt: { params: { playerId: member.id }, body: { amountFils: 7_500 } },
    removeDeskReceipt: { params: { playerId: peer.id } },
  };
  return {
    ...addParams({ id: tenant.pendingRequest.id }, pendingInputs),
    ...addParams({ id: tenant.suggestedRequest.id }, suggestedInputs),
    ...addParams({ id: tenant.comingBooking.id }, { moveBooking: slot, cancelBooking: {} }),
    ...addParams({ id: runningBooking.id }, runningInputs),
  };
}

export function getSampleInputs(tenant: Tenant) {
  return {
    ...getAccountInputs(tenant),
    ...getGroupInputs(tenant),
    ...getInviteInputs(tenant),
    ...getSeriesInputs(tenant),
    ...getSessionInputs(tenant),
    ...getLedgerInputs(tenant),
    ...getClubInputs(tenant),
    ...getBookingInputs(tenant),
  };
}
