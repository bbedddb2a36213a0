import type { NameOnlyPlayerDetails, Person, PlayerScope } from '@arba/domain';
import { Injectable } from '@nestjs/common';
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

@Injectable()
export class NameOnlyPlayersService {
  constructor(
    private readonly live: LiveUpdates,
    private readonly memberships: MembershipsService,
  ) {}

  /** Gives the player no place. It can lock a group, so call it before locking a session. */
  async createPlayer(
    work: UnitOfWork,
    { displayName, level, ...scope }: PlayerScope & NameOnlyPlayerDetails,
  ): Promise<Person> {
    const { db, now } = work;
    const player = await db.save(
      db.create(UserEntity, { kind: 'nameOnly', displayName, level, createdAt: now }),
    );
    await this.addToScope(work, scope, player.id);
    return toPerson(player);
  }

  async updatePlayer(context: RequestContext<'updateNameOnlyPlayer'>): Promise<Person> {
    const { db, params, body } = context;
    await db.update(UserEntity, params.id, body);
    const scope = await findPlayerScope(db, params.id);
    if (scope) await this.publishScope(context, scope);
    return toPerson(await db.findOneByOrFail(UserEntity, params));
  }

  private async addToScope(work: UnitOfWork, scope: PlayerScope, userId: string): Promise<void> {
    if ('groupId' in scope)
      return this.memberships.addMember(work, scope.groupId, userId, 'player');
    const { groupId } = await work.db.findOneByOrFail(SessionEntity, { id: scope.sessionId });
    if (groupId) return this.memberships.addMember(work, groupId, userId, 'player');
    await work.db.insert(GameMembershipEntity, { ...scope, userId, role: 'player' });
  }

  private async publishScope(work: UnitOfWork, scope: PlayerScope): Promise<void> {
    if ('groupId' in scope) return this.memberships.publishGroup(work, scope.groupId);
    const roomIds = await findSessionRoomIds(work.db, { id: scope.sessionId, groupId: null });
    this.live.publish(work, roomIds, { topic: 'session', ids: [scope.sessionId] });
  }
}
