import {
  RULES_TEMPLATES,
  addReviewRows,
  applySessionCommands,
  findNameCandidates,
  getListSnapshot,
  listRosterPlayers,
  planRoster,
  previewRoster,
  readRosterLines,
  type Person,
  type Session,
} from '@arba/domain';
import { TEST_START } from './testClock';

interface ListedName {
  name: string;
  /** The index of the player whose guest this is. */
  sponsorIndex?: number;
}

function buildPerson(id: string, displayName: string, kind: Person['kind'] = 'account'): Person {
  return { id, displayName, kind, level: 3, avatarId: null, photoUrl: null };
}

/** A one-court session whose list holds `names` in order, the fifth and later on standby. */
export function buildListedSession(
  names: (string | ListedName)[],
  overrides: Partial<Session> = {},
): Session {
  const session: Session = {
    id: 'session',
    groupId: 'group',
    groupName: 'Dawn Patrol',
    hostId: null,
    hostName: null,
    role: 'admin',
    clubId: 'club',
    club: { id: 'club', name: 'Al Quoz Courts', bookingMode: 'message', lat: null, lng: null },
    start: '2027-03-04T15:00:00.000Z',
    cutoff: '2027-03-03T15:00:00.000Z',
    opensAt: null,
    durationMin: 90,
    courts: 1,
    courtNumbers: null,
    courtCostFils: 30_000,
    rules: RULES_TEMPLATES.standard,
    state: 'open',
    isRollCallDue: false,
    signups: [],
    ...overrides,
  };
  const players = names.map((entry, index) => {
    const { name, sponsorIndex }: ListedName = typeof entry === 'string' ? { name: entry } : entry;
    const sponsorId = sponsorIndex === undefined ? undefined : `listed-${sponsorIndex}`;
    const user = buildPerson(`listed-${index}`, name, sponsorId ? 'guest' : 'account');
    return { user, userId: user.id, sponsorId, isStandby: false, needsRollCall: false };
  });
  const decision = applySessionCommands(session, [{ type: 'replaceList', players }], TEST_START);
  if (!decision.ok) throw new Error(decision.error.code);
  const signups = decision.value.session.signups.map((signup, index) => ({
    ...signup,
    sessionId: session.id,
    isCheckedIn: false,
    user: players[index].user,
  }));
  return { ...session, signups };
}

/** Reviews `text` as the paste screen does, in a group that also has `memberNames`. */
export function reviewPastedText(
  session: Session,
  text: string,
  { memberNames = [] as string[], keptIds = [] as string[] } = {},
) {
  const people = [
    ...session.signups.map((signup) => signup.user),
    ...memberNames.map((name, index) => buildPerson(`member-${index}`, name)),
  ];
  const players = listRosterPlayers(readRosterLines(text));
  const candidates = findNameCandidates(
    players.map((player) => player.name),
    people.map((person) => ({ person, names: [person.displayName] })),
  );
  const rows = addReviewRows([], players, candidates, getListSnapshot(session));
  const planned = planRoster(session, { rows, keptIds }, (name) => `${name}'s guest`);
  const outcome = previewRoster(session, planned, TEST_START);
  if (!outcome.ok) throw new Error(outcome.error.code);

  const changedPlayers = outcome.value.players.filter(({ change }) => change !== 'none');
  return {
    planned,
    matches: rows.map(({ match }) => (typeof match === 'string' ? match : match.displayName)),
    changes: [
      ...outcome.value.removed.map(({ user }) => `removed ${user.displayName}`),
      ...changedPlayers.map(({ change, displayName }) => `${change} ${displayName}`),
    ],
  };
}
