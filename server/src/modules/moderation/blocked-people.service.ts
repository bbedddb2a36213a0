import type { ResponseOf } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { toPerson } from '#modules/users/user-views';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { BlockedPersonEntity } from './blocked-person.entity';

@Injectable()
export class BlockedPeopleService {
  constructor(private readonly live: LiveUpdates) {}

  async blockPerson(context: RequestContext<'blockPerson'>): Promise<void> {
    const { db, now, userId, params } = context;
    const row = { blockerId: userId, blockedId: params.id, createdAt: now };
    await db.upsert(BlockedPersonEntity, row, ['blockerId', 'blockedId']);
    this.publishChange(context);
  }

  async unblockPerson(context: RequestContext<'unblockPerson'>): Promise<void> {
    const { db, userId, params } = context;
    await db.delete(BlockedPersonEntity, { blockerId: userId, blockedId: params.id });
    this.publishChange(context);
  }

  async listBlockedPeople({
    db,
    userId,
    query,
  }: RequestContext<'listBlockedPeople'>): Promise<ResponseOf<'listBlockedPeople'>> {
    const builder = db
      .createQueryBuilder(BlockedPersonEntity, 'entry')
      .innerJoinAndSelect('entry.blocked', 'blocked')
      .where({ blockerId: userId });
    const page = await loadPage(builder, query, ['createdAt', 'blockedId'], 'DESC');
    return mapPage(page, ({ blocked }) => {
      // Club staff can block a player, but may not see a player's level.
      const { level, ...person } = toPerson(blocked);
      return person;
    });
  }

  private publishChange(context: CallerContext): void {
    this.live.publish(context, [context.userId], { topic: 'account', ids: [context.userId] });
  }
}
