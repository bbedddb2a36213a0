/** For each kind of target: its endpoints, and the days until a new link expires by default. */
export const INVITE_TARGETS = {
  group: { list: 'listGroupInvites', create: 'createGroupInvite', defaultLifetimeDays: null },
  game: { list: 'listGameInvites', create: 'createGameInvite', defaultLifetimeDays: null },
  club: { list: 'listClubInvites', create: 'createClubInvite', defaultLifetimeDays: 7 },
  player: { list: 'listPersonalInvites', create: 'createPersonalInvite', defaultLifetimeDays: 7 },
} as const;

/** A group, a friend game, a club's staff, or the record of a name-only player. */
export interface InviteTarget {
  type: keyof typeof INVITE_TARGETS;
  id: string;
}
