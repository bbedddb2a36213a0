import type { Account } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { toAccount } from './user-views';
import { UserEntity } from './user.entity';

@Injectable()
export class UsersService {
  constructor(private readonly live: LiveUpdates) {}

  async getAccount({ db, userId }: CallerContext): Promise<Account> {
    return toAccount(await db.findOneByOrFail(UserEntity, { id: userId }));
  }

  async updateAccount(context: RequestContext<'updateMe'>): Promise<Account> {
    const { db, userId, body } = context;
    await db.save(UserEntity, { id: userId, ...body });
    this.live.publish(context, [userId], { topic: 'account', ids: [userId] });
    return this.getAccount(context);
  }

  async findOrCreateByEmail({ db, now }: UnitOfWork, email: string): Promise<UserEntity> {
    await db
      .createQueryBuilder()
      .insert()
      .into(UserEntity)
      .values({ email, createdAt: now })
      .orIgnore()
      .execute();
    return db.findOneByOrFail(UserEntity, { email });
  }
}
