import type { Account } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { indexMemberNames } from '#modules/groups/index-member-names';
import { ImagesService } from '#modules/images/images.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { lockAccount } from './lock-account';
import { toAccount } from './user-views';
import { UserEntity } from './user.entity';

@Injectable()
export class UsersService {
  constructor(
    private readonly live: LiveUpdates,
    private readonly images: ImagesService,
  ) {}

  async getAccount({ db, userId }: CallerContext): Promise<Account> {
    return toAccount(await db.findOneByOrFail(UserEntity, { id: userId }));
  }

  async updateAccount(context: RequestContext<'updateMe'>): Promise<Account> {
    await lockAccount(context);
    return this.saveChanges(context, context.body);
  }

  /** Replaces the caller's photo with the image in `bytes`, or deletes it when `bytes` is null. */
  async replacePhoto(context: CallerContext, bytes: Uint8Array | null): Promise<Account> {
    const user = await lockAccount(context);
    await this.images.deleteImage(context, user.photoUrl);
    const photoUrl = bytes && (await this.images.storeImage(context, { userId: user.id }, bytes));
    return this.saveChanges(context, { photoUrl });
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

  private async saveChanges(
    context: CallerContext,
    changes: Partial<UserEntity>,
  ): Promise<Account> {
    const { db, userId } = context;
    await db.save(UserEntity, { id: userId, ...changes });
    if (changes.displayName) await indexMemberNames(db, [userId]);
    this.live.publish(context, [userId], { topic: 'account', ids: [userId] });
    return this.getAccount(context);
  }
}
