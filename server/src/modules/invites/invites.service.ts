import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  isAtOrAfter,
  type AuditAction,
  type Invite,
  type Page,
  type PlayerScope,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { customAlphabet } from 'nanoid';
import { IsNull, MoreThan, Or } from 'typeorm';
import { recordAudit } from '#modules/audit/record-audit';
import { findPlayerScope } from '#modules/name-only-players/name-only-player-access';
import { loadPage, mapPage } from '#platform/database/pagination';
import { ApiError } from '#platform/http/api-error';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { Settings } from '#platform/settings';
import { isTargetAvailable } from './invite-validity';
import { InviteEntity } from './invite.entity';

const createInviteCode = customAlphabet(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

type InviteTarget = PlayerScope | { clubId: string } | { playerId: string };

/** Every kind of invite is created and listed with the same input. */
export type CreateInviteContext = RequestContext<'createGroupInvite'>;
export type ListInvitesContext = RequestContext<'listGroupInvites'>;

@Injectable()
export class InvitesService {
  constructor(
    private readonly settings: Settings,
    private readonly live: LiveUpdates,
  ) {}

  async createInvite(context: CreateInviteContext, target: InviteTarget): Promise<Invite> {
    const { db, now, userId, body } = context;
    if (body.expiresAt && isAtOrAfter(now, body.expiresAt)) {
      throw ApiError.forFields({ expiresAt: { code: 'expiry_in_past' } });
    }
    if ('sessionId' in target && !(await isTargetAvailable(context, target))) {
      throw new ApiError('session_ended');
    }
    const invite = await db.save(
      db.create(InviteEntity, {
        ...target,
        ...('playerId' in target && (await findPlayerScope(db, target.playerId))),
        code: createInviteCode(),
        createdBy: userId,
        createdAt: now,
        expiresAt: body.expiresAt,
      }),
    );
    await this.recordChange(context, invite, 'invite.created');
    return this.toInvite(invite);
  }

  async listInvites(context: ListInvitesContext, target: InviteTarget): Promise<Page<Invite>> {
    const { db, now, query } = context;
    if (!(await isTargetAvailable(context, target))) return { items: [], nextCursor: null };
    const builder = db.createQueryBuilder(InviteEntity, 'invite').where({
      playerId: IsNull(),
      ...target,
      revoked: false,
      expiresAt: Or(IsNull(), MoreThan(now)),
    });
    const page = await loadPage(builder, query, ['sequence'], 'DESC');
    return mapPage(page, (invite) => this.toInvite(invite));
  }

  async revokeInvite(context: RequestContext<'revokeInvite'>): Promise<Invite> {
    const { db, params } = context;
    const { affected } = await db.update(
      InviteEntity,
      { code: params.code, revoked: false },
      { revoked: true },
    );
    const invite = await db.findOneByOrFail(InviteEntity, { code: params.code });
    if (affected) await this.recordChange(context, invite, 'invite.revoked');
    return this.toInvite(invite);
  }

  private async recordChange(
    context: CallerContext,
    { id, groupId, sessionId, clubId, playerId }: InviteEntity,
    action: AuditAction,
  ): Promise<void> {
    const ids = [groupId, sessionId, clubId, playerId].filter((value) => value !== null);
    this.live.publish(context, [groupId ?? clubId ?? context.userId], { topic: 'invite', ids });
    // Only groups and friend games have an audit log.
    if (clubId) return;
    await recordAudit(context, { groupId, sessionId, action, targetId: id, subjectId: playerId });
  }

  private toInvite({ id, sequence, ...invite }: InviteEntity): Invite {
    return { ...invite, url: `${this.settings.publicUrl}/join/${invite.code}` };
  }
}
