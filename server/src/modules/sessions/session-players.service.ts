import type { Page, Person, Session } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { UserEntity } from '#modules/users/user.entity';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { GameMembershipEntity } from './game-membership.entity';
import { searchGroupMembers, searchPeople } from './people-search';
import { lockSessionRole } from './session-access';
import { SessionEntity } from './session.entity';
import { SessionsService } from './sessions.service';
import { SignupEntity } from './signup.entity';

const IS_UNLISTED_SQL =
  'member.userId NOT IN (SELECT "userId" FROM signups WHERE "sessionId" = :id AND position > 0)';

/** How an admin fills a session's list. */
@Injectable()
export class SessionPlayersService {
  constructor(private readonly sessions: SessionsService) {}

  async listCandidates({
    db,
    params,
    query,
  }: RequestContext<'listSessionCandidates'>): Promise<Page<Person>> {
    const { groupId } = await db.findOneByOrFail(SessionEntity, params);
    const candidates = db
      .createQueryBuilder(UserEntity, 'person')
      .innerJoin(
        groupId ? MembershipEntity : GameMembershipEntity,
        'member',
        'member.userId = person.id',
      )
      .where(IS_UNLISTED_SQL, params);
    return groupId
      ? searchGroupMembers(candidates.andWhere('member.groupId = :groupId', { groupId }), query)
      : searchPeople(candidates.andWhere('member.sessionId = :id'), query);
  }

  /** Adds a member, or gives a place to anyone on standby, guests included. */
  async addPlayer(context: RequestContext<'addSessionPlayer'>): Promise<Session> {
    const { db, params, body } = context;
    const { userId } = body;
    const role = await lockSessionRole(db, userId, params.id);
    const isEligible =
      role === 'admin' ||
      role === 'player' ||
      (await db.existsBy(SignupEntity, { sessionId: params.id, userId, status: 'standby' }));
    if (!isEligible) throw new ApiError('not_found');

    const { kind } = await db.findOneByOrFail(UserEntity, { id: userId });
    const needsRollCall = kind !== 'account';
    return this.sessions.runCommands(context, { type: 'addPlayer', userId, needsRollCall });
  }
}
