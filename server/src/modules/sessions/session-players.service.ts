import type { Page, Person, Session } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { UserEntity } from '#modules/users/user.entity';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { searchPeople } from './people-search';
import { lockSessionRole } from './session-access';
import { SessionsService } from './sessions.service';
import { SignupEntity } from './signup.entity';

const CANDIDATE_IDS_SQL = `
  SELECT "userId" FROM memberships JOIN sessions USING ("groupId") WHERE sessions.id = :id
  UNION SELECT "userId" FROM game_memberships WHERE "sessionId" = :id
  EXCEPT SELECT "userId" FROM signups WHERE "sessionId" = :id AND position > 0`;

/** How an admin fills a session's list. */
@Injectable()
export class SessionPlayersService {
  constructor(private readonly sessions: SessionsService) {}

  listCandidates({
    db,
    params,
    query,
  }: RequestContext<'listSessionCandidates'>): Promise<Page<Person>> {
    const candidates = db
      .createQueryBuilder(UserEntity, 'person')
      .where(`person.id IN (${CANDIDATE_IDS_SQL})`, params);
    return searchPeople(candidates, query);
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
