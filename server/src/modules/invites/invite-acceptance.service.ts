import type { InviteDestination, ResponseOf } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { recordAudit } from '#modules/audit/record-audit';
import { ClubStaffService } from '#modules/clubs/club-staff.service';
import { MembershipsService } from '#modules/groups/memberships.service';
import { PlayerMergesService } from '#modules/player-merges/player-merges.service';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import { lockSession } from '#modules/sessions/session-storage';
import { unwrapDecision } from '#platform/http/api-error';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { findDestinationRole } from './invite-access';
import { findValidInvite } from './invite-validity';

@Injectable()
export class InviteAcceptanceService {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly sessionCommands: SessionCommandsService,
    private readonly clubStaff: ClubStaffService,
    private readonly merges: PlayerMergesService,
  ) {}

  async getDestination(
    context: RequestContext<'getInviteDestination'>,
  ): Promise<ResponseOf<'getInviteDestination'>> {
    const { db, userId, params } = context;
    const invite = unwrapDecision(await findValidInvite(context, params.code));
    const { groupId, sessionId, clubId } = invite;
    const isMember = (await findDestinationRole(db, userId, invite)) !== null;
    return { groupId, sessionId, clubId, isMember };
  }

  async acceptInvite(context: RequestContext<'acceptInvite'>): Promise<InviteDestination> {
    const { userId, params } = context;
    const invite = unwrapDecision(await findValidInvite(context, params.code));
    const { groupId, sessionId, clubId, playerId } = invite;
    // The claim comes first, as it frees the membership that a full group needs for the caller.
    if (playerId) await this.merges.claimPlayer(context, playerId);
    if (groupId) await this.memberships.addMember(context, groupId, userId, 'player');
    if (sessionId) await this.joinGame(context, sessionId);
    if (clubId) await this.clubStaff.addStaff(context, clubId, userId);
    return { groupId, sessionId, clubId };
  }

  /** Lets the caller see the friend game; taking a place is a separate join. */
  private async joinGame(context: CallerContext, sessionId: string): Promise<void> {
    const { db, userId } = context;
    const session = await lockSession(db, sessionId);
    if (await db.existsBy(GameMembershipEntity, { sessionId, userId })) return;
    await db.insert(GameMembershipEntity, { sessionId, userId, role: 'player' });
    await recordAudit(context, {
      groupId: null,
      sessionId,
      action: 'member.joined',
      targetId: userId,
      subjectId: userId,
    });
    await this.sessionCommands.publishSession(context, session);
  }
}
