import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  isAtOrAfter,
  type Invite,
  type ResponseOf,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { customAlphabet } from 'nanoid';
import { recordAudit } from '#modules/audit/record-audit';
import { MembershipsService } from '#modules/groups/memberships.service';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { Settings } from '#platform/settings';
import { InviteEntity } from './invite.entity';

const createInviteCode = customAlphabet(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

@Injectable()
export class InvitesService {
  constructor(
    private readonly settings: Settings,
    private readonly memberships: MembershipsService,
  ) {}

  async createGroupInvite(context: RequestContext<'createGroupInvite'>): Promise<Invite> {
    const { db, now, userId, params, body } = context;
    const invite = await db.save(InviteEntity, {
      code: createInviteCode(),
      groupId: params.id,
      createdBy: userId,
      createdAt: now,
      expiresAt: body.expiresAt,
    });
    await recordAudit(context, {
      groupId: params.id,
      action: 'invite.created',
      targetId: invite.id,
    });
    return this.toInvite(invite);
  }

  async acceptInvite(context: RequestContext<'acceptInvite'>): Promise<ResponseOf<'acceptInvite'>> {
    const { db, now, userId, params } = context;
    const invite = await db.findOneByOrFail(InviteEntity, { code: params.code });
    if (invite.revoked || (invite.expiresAt && isAtOrAfter(now, invite.expiresAt))) {
      throw new ApiError('invite_invalid');
    }
    await this.memberships.addMember(context, invite.groupId, userId, 'player');
    return { groupId: invite.groupId };
  }

  async revokeInvite(context: RequestContext<'revokeInvite'>): Promise<Invite> {
    const { db, params } = context;
    const { affected } = await db.update(
      InviteEntity,
      { code: params.code, revoked: false },
      { revoked: true },
    );
    const invite = await db.findOneByOrFail(InviteEntity, { code: params.code });
    if (affected)
      await recordAudit(context, {
        groupId: invite.groupId,
        action: 'invite.revoked',
        targetId: invite.id,
      });
    return this.toInvite(invite);
  }

  private toInvite({ id, ...invite }: InviteEntity): Invite {
    return { ...invite, url: `${this.settings.publicUrl}/join/${invite.code}` };
  }
}
