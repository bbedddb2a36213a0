/*
 * The status that each caller gets for each endpoint's sample input. It is written by hand, so
 * that it can disagree with the server's access rules. A caller who may not know of the resource
 * gets 404, and one who can see it but not do this gets 403.
 */

function createStatuses(defaultStatus: number, overrides = {}) {
  return {
    visitor: 401,
    stranger: defaultStatus,
    member: defaultStatus,
    removedMember: defaultStatus,
    admin: defaultStatus,
    otherAdmin: defaultStatus,
    staff: defaultStatus,
    otherStaff: defaultStatus,
    ...overrides,
  };
}

const POLICIES = {
  anyone: {
    statuses: createStatuses(200, { visitor: 200 }),
    names: `getHealth getServerInfo requestEmailCode verifyEmailCode startExternalSignIn
      finishExternalSignIn previewInvite getCalendarFeed`,
  },
  'any account': {
    statuses: createStatuses(200),
    names: `getMe updateMe deleteMe exportMyData setMyPhoto deleteMyPhoto signOut
      getCalendarLink createCalendarLink revokeCalendarLink getEmailSettings updateEmailSettings
      getReminders updateReminders reportDeviceReminders listNotices listUnreadNotices
      listBlockedPeople unblockPerson listMyHistory getMyReliability listMyDebts listMyOpenSessions
      createGroup listGroups listSessions createClub listClubs listWorkplaces getClub
      getInviteDestination acceptInvite`,
  },
  members: {
    statuses: createStatuses(404, { member: 200, admin: 200 }),
    names: `getGroup listMembers previewLeavingGroup listGroupAnnouncements listClubGuides
      getClubGuide getImage listSeries getSeries getSession getSessionLink getSessionRequest
      listSessionAnnouncements listDraws joinSession dropSession offerPlace acceptOffer
      withdrawOffer checkIn reportRunningLate addGuest`,
  },
  'members, except the owner': {
    statuses: createStatuses(404, { member: 200, admin: 409 }),
    names: 'leaveGroup',
  },
  'those who played together, also after a removal': {
    statuses: createStatuses(404, { member: 200, admin: 200, removedMember: 200 }),
    names: 'getSessionCharges claimPayment',
  },
  'those who share a group or a chat with the person': {
    statuses: createStatuses(404, { member: 200, admin: 200, staff: 200 }),
    names: 'blockPerson reportPerson',
  },
  admins: {
    statuses: createStatuses(404, { member: 403, admin: 200 }),
    names: `renameGroup updateGroupRules applyGroupRules listGroupAudit createGroupAnnouncement
      createGroupInvite listGroupInvites revokeInvite changeMemberRole removeMember handOverGroup
      createGroupNameOnlyPlayer updateNameOnlyPlayer mergeNameOnlyPlayer createPersonalInvite
      listPersonalInvites saveClubGuide deleteClubGuide saveCourtMap deleteCourtMap

      createSeries updateSeries endSeries skipSeriesOccurrence restoreSeriesOccurrence
      createSession updateSession cancelSession finishSession
      createSessionAnnouncement getUnseenPromotions listSessionCandidates addSessionPlayer
      removeSessionPlayer checkInSessionPlayer correctCheckIn createSessionNameOnlyPlayer
      findRosterCandidates applyRoster createDraw swapDrawPlayers undoDrawSwap requestCourts
      recordBooking createGameInvite listGameInvites listCoPlayers inviteCoPlayer

      getLedgerTotals listLedgerPlayers listLedgerSessions listLedgerCharges exportLedger
      settleBalance undoChargeEntries declinePaymentClaim sendPaymentReminder`,
  },
  'admins, in a session that the removed member played': {
    statuses: createStatuses(404, { member: 403, admin: 200, removedMember: 403 }),
    names: `correctSession listSessionAudit setSessionPayee settleDeskReceipts settleCharge
      waiveCharge`,
  },
  "a friend game's invitees": {
    statuses: createStatuses(404, { member: 200, admin: 403 }),
    names: 'declineGameInvitation',
  },
  "the guest's sponsor": {
    statuses: createStatuses(404, { member: 200, admin: 403 }),
    names: 'actForGuest',
  },
  "the notice's recipient": {
    statuses: createStatuses(404, { member: 200 }),
    names: 'markNoticeRead',
  },
  "the booking's players, admins and staff": {
    statuses: createStatuses(404, { member: 200, admin: 200, staff: 200 }),
    names: 'getRequest listBookingMessages sendBookingMessage markBookingMessagesRead',
  },
  "the booking's admins": {
    statuses: createStatuses(404, { member: 403, admin: 200, staff: 403 }),
    names: 'acceptSuggestion refuseSuggestion withdrawRequest',
  },
  "the booking's staff": {
    statuses: createStatuses(404, { member: 403, admin: 403, staff: 200 }),
    names: `getRequestSlots confirmRequest suggestTime declineRequest moveBooking cancelBooking
      checkInAtDesk recordDeskReceipt removeDeskReceipt`,
  },
  'staff, though every account can see the club': {
    statuses: createStatuses(403, { staff: 200 }),
    names: 'updateClub',
  },
  staff: {
    statuses: createStatuses(404, { staff: 200 }),
    names: `listClubStaff removeClubStaff createClubInvite listClubInvites listClubGroups
      listClubRequests countClubRequests getClubGrid getDeskDay listCourtBlocks createCourtBlock
      getCourtBlock updateCourtBlock deleteCourtBlock listClubRates createClubRate updateClubRate
      deleteClubRate`,
  },
};

/** By endpoint name. */
export const EXPECTED_ACCESS = Object.fromEntries(
  Object.entries(POLICIES).flatMap(([audience, { statuses, names }]) =>
    names.split(/\s+/).map((name) => [name, { audience, statuses }]),
  ),
);
