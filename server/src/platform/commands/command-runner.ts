import { addMinutesTo } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { LessThan } from 'typeorm';
import { Transactions } from '#platform/database/transactions';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import { Sweeper } from '#platform/jobs/sweeper';
import type { CommandIdentity } from './command-identity';
import { IdempotencyKeyEntity } from './idempotency-key.entity';

const KEY_RETENTION_MIN = 14 * 24 * 60;

export interface CommandResponse {
  status: number;
  body: object;
}

/** Holds a claimed key's row until the same transaction stores the real response. */
const UNANSWERED: CommandResponse = { status: 0, body: {} };

/** Whether a repeat of the request should get this error again instead of a new attempt. */
function isFinalRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && error.status !== 429;
}

/** Runs each signed-in write at most once, in one transaction that also stores its response. */
@Injectable()
export class CommandRunner {
  constructor(
    private readonly transactions: Transactions,
    sweeper: Sweeper,
  ) {
    sweeper.registerCleanup(({ db, now }) =>
      db.delete(IdempotencyKeyEntity, {
        createdAt: LessThan(addMinutesTo(now, -KEY_RETENTION_MIN)),
      }),
    );
  }

  async run(
    identity: CommandIdentity,
    handle: (work: UnitOfWork) => Promise<unknown>,
  ): Promise<CommandResponse> {
    const { userId, key } = identity;
    try {
      return await this.transactions.run(userId, async (work) => {
        const firstResponse = await this.claimKey(work, identity, UNANSWERED);
        if (firstResponse) return firstResponse;

        const result = await handle(work);
        const { status, body } =
          result instanceof ApiError ? result : { status: 200, body: result ?? {} };
        await work.db.update(IdempotencyKeyEntity, { userId, key }, { status, body });
        return { status, body };
      });
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      const work = this.transactions.createAutocommitWork(userId);
      return (await this.claimKey(work, identity, error)) ?? error;
    }
  }

  /**
   * Stores the key with `response` and returns null or, if the key is taken, returns the response
   * for the repeat. The insert waits for a concurrent request that holds the same key.
   */
  private async claimKey(
    { db, now }: UnitOfWork,
    identity: CommandIdentity,
    { status, body }: CommandResponse,
  ): Promise<CommandResponse | null> {
    const inserted = await db
      .createQueryBuilder()
      .insert()
      .into(IdempotencyKeyEntity)
      .values({ ...identity, status, body, createdAt: now })
      .orIgnore()
      .returning('status')
      .execute();
    if (inserted.raw.length > 0) return null;

    const { userId, key, requestHash } = identity;
    const stored = await db.findOneByOrFail(IdempotencyKeyEntity, { userId, key });
    return stored.requestHash === requestHash ? stored : new ApiError('idempotency_key_reused');
  }
}
