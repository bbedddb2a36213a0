import type { NameOnlyPlayerDetails, Person, PlayerScope } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { indexMemberNames } from '#modules/groups/index-member-names';
import { lockGroup } from '#modules/groups/lock-group';
import { MembershipsService } from '#modules/groups/memberships.service';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { findSessionRoomIds } from '#modules/sessions/session-members';
import { SessionEntity } from '#modules/sessions/session.entity';
import { toPerson } from '#modules/users/user-views';
import { UserEntity } from '#modules/users/user.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { findPlayerScope } from './name-only-player-access';

function buildPlayer({ db, now }: UnitOfWork, details: NameOnlyPlayerDetails): UserEntity {
  return db.create(UserEntity, { ...details, kind: 'nameOnly', createdAt: now });
}

@Injectable()
export class NameOnlyPlayersService {
  constructor(
    private readonly live: LiveUpdates,
    private readonly memberships: MembershipsService,
  ) {}

  async createPlayer(
    work: UnitOfWork,
    { displayName, level, ...scope }: PlayerScope & NameOnlyPlayerDetails,
  ): Promise<Person> {
    const player = await work.db.save(buildPlayer(work, { displayName, level }));
    await this.addToScope(work, scope, [player.id]);
    return toPerson(player);
  }

  /** Gives the players no place. It can lock a group, which must not follow a session's lock. */
  async createPlayers(
    work: UnitOfWork,
    scope: PlayerScope,
    detailsList: NameOnlyPlayerDetails[],
  ): Promise<Person[]> {
    if (detailsList.length === 0) return [];
    const players = await work.db.save(detailsList.map((details) => buildPlayer(work, details)));
    await this.addToScope(
      work,
      scope,
      players.map((player) => player.id),
    );
    return players.map(toPerson);
  }

  async updatePlayer(context: RequestContext<'updateNameOnlyPlayer'>): Promise<Person> {
    const { db, params, body } = context;
    await db.update(UserEntity, params.id, body);
    await indexMemberNames(db, [params.id]);
    const scope = await findPlayerScope(db, params.id);
    if (scope) await this.publishScope(context, scope);
    return toPerson(await db.findOneByOrFail(UserEntity, params));
  }

  private async addToScope(work: UnitOfWork, scope: PlayerScope, userIds: string[]): Promise<void> {
    const { db } = work;
    if ('groupId' in scope) {
      const group = await lockGroup(db, scope.groupId);
      return this.memberships.insertMemberships(work, group, userIds, 'player');
    }
    const { groupId } = await db.findOneByOrFail(SessionEntity, { id: scope.sessionId });
    if (groupId) return this.addToScope(work, { groupId }, userIds);
    await db.insert(
      GameMembershipEntity,
      userIds.map((userId) => ({ ...scope, userId, role: 'player' as const })),
    );
  }

  private async publishScope(work: UnitOfWork, scope: PlayerScope): Promise<void> {
    if ('groupId' in scope) return this.memberships.publishGroup(work, scope.groupId);
    const roomIds = await findSessionRoomIds(work.db, { id: scope.sessionId, groupId: null });
    this.live.publish(work, roomIds, { topic: 'session', ids: [scope.sessionId] });
  }
}
