import { canDeclineInvitation, hasEnded, isActive, type ResponseOf } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, type SelectQueryBuilder } from 'typeorm';
import { findBlockerIds } from '#modules/moderation/blocked-ids';
import { NoticesService } from '#modules/notices/notices.service';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { searchPeople } from '#modules/sessions/people-search';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import { lockSession } from '#modules/sessions/session-storage';
import { UserEntity } from '#modules/users/user.entity';
import { ApiError } from '#platform/http/api-error';
import type { CallerContext, RequestContext } from '#platform/http/route';

const RECENT_SESSION_COUNT = 100;

/** The accounts that attended one of the caller's recent sessions and have not blocked them. */
async function selectCoPlayers({
  db,
  userId,
}: CallerContext): Promise<SelectQueryBuilder<UserEntity>> {
  const excludedIds = [userId, ...(await findBlockerIds(db, userId))];
  // With `IN` instead of the array, the planner can choose to scan every signup.
  return db.createQueryBuilder(UserEntity, 'person').where(
    `person.kind = 'account' AND person.id <> ALL(:excludedIds) AND person.id IN (
      SELECT "userId" FROM signups WHERE "checkInAt" IS NOT NULL AND "sessionId" = ANY(ARRAY(
        SELECT "sessionId" FROM signups WHERE "userId" = :userId AND "checkInAt" IS NOT NULL
        ORDER BY "checkInAt" DESC LIMIT ${RECENT_SESSION_COUNT})))`,
    { userId, excludedIds },
  );
}

@Injectable()
export class CoPlayersService {
  constructor(
    private readonly commands: SessionCommandsService,
    private readonly notices: NoticesService,
  ) {}

  async listCoPlayers(
    context: RequestContext<'listCoPlayers'>,
  ): Promise<ResponseOf<'listCoPlayers'>> {
    const { items, nextCursor } = await searchPeople(await selectCoPlayers(context), context.query);
    const memberships = await context.db.findBy(GameMembershipEntity, {
      sessionId: context.params.id,
      userId: In(items.map((person) => person.id)),
    });
    const invitedIds = new Set(memberships.map((membership) => membership.userId));
    return {
      items: items.map((person) => ({ ...person, isInvited: invitedIds.has(person.id) })),
      nextCursor,
    };
  }

  /** Puts the game on the invitee's schedule without giving them a place. A repeat does nothing. */
  async inviteCoPlayer(context: RequestContext<'inviteCoPlayer'>): Promise<void> {
    const { db, params, body } = context;
    const session = await lockSession(db, params.id);
    if (session.state === 'cancelled') throw new ApiError('session_cancelled');
    if (!isActive(session) || hasEnded(session, context.now)) throw new ApiError('session_ended');
    const coPlayers = await selectCoPlayers(context);
    const isCoPlayer = await coPlayers.andWhere({ id: body.userId }).getExists();
    if (!isCoPlayer) throw new ApiError('not_found');

    const membership = { sessionId: session.id, userId: body.userId };
    if (await db.existsBy(GameMembershipEntity, membership)) return;
    await db.insert(GameMembershipEntity, { ...membership, role: 'player' });
    await this.notices.sendNotice(context, [body.userId], {
      kind: 'invitedToGame',
      sessionId: session.id,
      actorId: context.userId,
    });
    await this.commands.publishSession(context, session);
  }

  async declineInvitation(context: RequestContext<'declineGameInvitation'>): Promise<void> {
    const { db, params, userId } = context;
    const session = await lockSession(db, params.id);
    if (!canDeclineInvitation(session, userId)) throw new ApiError('still_signed_up');

    // Published first, so that the recipients include the caller's other devices.
    await this.commands.publishSession(context, session);
    await db.delete(GameMembershipEntity, { sessionId: session.id, userId });
  }
}
