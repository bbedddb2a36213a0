import { Injectable } from '@nestjs/common';
import { In, Not, type EntityManager } from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { lockGroup } from '#modules/groups/lock-group';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { DeparturesService } from '#modules/members/departures.service';
import { MemberRolesService } from '#modules/members/member-roles.service';
import { SignupEntity } from '#modules/sessions/signup.entity';
import { lockAccount } from '#modules/users/lock-account';
import { UserEntity } from '#modules/users/user.entity';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { ClubDeparturesService, findOrphanedRequests } from './club-departures.service';
import { GameDeparturesService } from './game-departures.service';
import { DELETED_PERSON, anonymizeStoredResponses } from './stored-responses';
import { USER_REFERENCES } from './user-references';

/** Deletions run one at a time: two people's notices and stored responses overlap in no fixed order. */
const DELETION_LOCK_ID = 4_444_002;

/**
 * The other user rows that can hold the name of `userId`: the name-only records merged into the
 * account, and its guests, who are often named as in "Omar's brother".
 */
async function findLinkedUserIds(db: EntityManager, userId: string): Promise<string[]> {
  const mergedUsers = await db.findBy(UserEntity, { mergedIntoId: userId });
  const guestSignups = await db.findBy(SignupEntity, { sponsorId: userId });
  return [...mergedUsers.map((user) => user.id), ...guestSignups.map((signup) => signup.userId)];
}

/** The longest-standing other admin or, without one, the longest-standing other account. */
function findNextOwner(
  db: EntityManager,
  groupId: string,
  ownerId: string,
): Promise<MembershipEntity | null> {
  return db
    .createQueryBuilder(MembershipEntity, 'membership')
    .innerJoin('membership.user', 'person', `person.kind = 'account'`)
    .where({ groupId, userId: Not(ownerId) })
    .orderBy(`membership.role = 'admin'`, 'DESC')
    .addOrderBy('membership.joinedAt')
    .limit(1)
    .getOne();
}

function findMemberships({ db, userId }: CallerContext): Promise<MembershipEntity[]> {
  return db.findBy(MembershipEntity, { userId });
}

/** The user's row stays, without a name, because charges and audit entries refer to it. */
async function erasePersonalData(
  db: EntityManager,
  { id, email }: UserEntity,
  linkedUserIds: string[],
): Promise<void> {
  for (const { entity, column, onAccountDeletion } of USER_REFERENCES) {
    if (onAccountDeletion === 'delete') await db.delete(entity, { [column]: id });
  }
  await db.update(UserEntity, { id: In(linkedUserIds), kind: Not('account') }, { displayName: '' });
  if (email) await db.update(ClubEntity, { contactEmail: email }, { contactEmail: null });
  await db.update(UserEntity, id, { ...DELETED_PERSON, email: null, pushToken: null });
}

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly memberRoles: MemberRolesService,
    private readonly departures: DeparturesService,
    private readonly gameDepartures: GameDeparturesService,
    private readonly clubDepartures: ClubDeparturesService,
    private readonly live: LiveUpdates,
  ) {}

  async deleteAccount(context: RequestContext<'deleteMe'>): Promise<void> {
    const { db, userId } = context;
    await db.query('SELECT pg_advisory_xact_lock($1)', [DELETION_LOCK_ID]);
    await this.lockAffectedGroups(context);
    const user = await lockAccount(context);
    const linkedUserIds = await findLinkedUserIds(db, userId);

    for (const { groupId } of await findMemberships(context))
      await this.leaveGroup(context, groupId);
    await this.gameDepartures.leaveGames(context);
    await this.clubDepartures.leaveClubs(context);

    // After the departures, whose locks waited for the writes in progress on the same sessions.
    await anonymizeStoredResponses(db, userId, linkedUserIds);
    await erasePersonalData(db, user, linkedUserIds);
    this.live.reconnectUser(context, userId);
  }

  /** Locks, before any session, every group whose sessions the deletion can change. */
  private async lockAffectedGroups(context: CallerContext): Promise<void> {
    const rows = [...(await findMemberships(context)), ...(await findOrphanedRequests(context))];
    const groupIds = new Set(rows.flatMap(({ groupId }) => groupId ?? []));
    for (const groupId of [...groupIds].sort()) await lockGroup(context.db, groupId);
  }

  private async leaveGroup(context: RequestContext<'deleteMe'>, groupId: string): Promise<void> {
    const { db, userId } = context;
    const { ownerId } = await lockGroup(db, groupId);
    const nextOwner = ownerId === userId && (await findNextOwner(db, groupId, ownerId));
    if (nextOwner) {
      const input = { params: { id: groupId }, body: { userId: nextOwner.userId } };
      await this.memberRoles.handOverGroup({ ...context, ...input });
    }
    await this.departures.leaveGroup(context, groupId, userId);
  }
}
