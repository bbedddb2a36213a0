import type { InvitePreview } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { GroupEntity } from '#modules/groups/group.entity';
import { SessionEntity } from '#modules/sessions/session.entity';
import { UserEntity } from '#modules/users/user.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { unwrapDecision } from '#platform/http/api-error';
import { RateLimiter } from '#platform/rate-limits/rate-limiter';
import { findValidInvite } from './invite-validity';
import type { InviteEntity } from './invite.entity';

/** High enough for a whole group that opens one link on the club's Wi-Fi. */
const PREVIEWS_PER_ADDRESS_PER_HOUR = 600;

async function loadDisplayName(db: EntityManager, id: string): Promise<string> {
  return (await db.findOneByOrFail(UserEntity, { id })).displayName;
}

async function loadPreview(db: EntityManager, invite: InviteEntity): Promise<InvitePreview> {
  const names = {
    inviterName: await loadDisplayName(db, invite.createdBy),
    playerName: invite.playerId && (await loadDisplayName(db, invite.playerId)),
  };
  if (invite.groupId) {
    const { name, memberCount, rules } = await db.findOneOrFail(GroupEntity, {
      where: { id: invite.groupId },
      relations: { rules: true },
    });
    return { type: 'group', ...names, groupName: name, memberCount, rules };
  }
  if (invite.sessionId) {
    const { club, start, rules } = await db.findOneOrFail(SessionEntity, {
      where: { id: invite.sessionId },
      relations: { club: true, rules: true },
    });
    return { type: 'game', ...names, clubName: club.name, start, rules };
  }
  if (!invite.clubId) throw new Error(`Invite ${invite.id} has no destination.`);
  const club = await db.findOneByOrFail(ClubEntity, { id: invite.clubId });
  return { type: 'club', ...names, clubName: club.name };
}

@Injectable()
export class InvitePreviewsService {
  constructor(private readonly rateLimiter: RateLimiter) {}

  async getPreview(work: UnitOfWork, code: string, networkAddress: string): Promise<InvitePreview> {
    await this.rateLimiter.consume('invite-preview', networkAddress, PREVIEWS_PER_ADDRESS_PER_HOUR);
    return loadPreview(work.db, unwrapDecision(await findValidInvite(work, code)));
  }
}
