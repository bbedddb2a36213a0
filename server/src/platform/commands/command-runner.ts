import { addMinutesTo } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { LessThan } from 'typeorm';
import { markPrepared } from '#platform/database/prepared-statements';
import { Transactions } from '#platform/database/transactions';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import { serializeBody } from '#platform/http/json-text';
import { Sweeper } from '#platform/jobs/sweeper';
import type { CommandIdentity } from './command-identity';
import { IdempotencyKeyEntity } from './idempotency-key.entity';

const KEY_RETENTION_MIN = 14 * 24 * 60;
const UUID_VALUE_PATTERN = /"([\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12})"/g;

const CLAIM_KEY_SQL = markPrepared(`
  INSERT INTO idempotency_keys ("userId", key, status, body, "mentionedIds", "requestHash", "createdAt")
  VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING key`);

const STORE_RESPONSE_SQL = markPrepared(`
  UPDATE idempotency_keys SET status = $3, body = $4, "mentionedIds" = $5
  WHERE "userId" = $1 AND key = $2`);

interface CommandResponse {
  status: number;
  body: object;
}

/** Holds a claimed key's row until the same transaction stores the real response. */
const UNANSWERED: CommandResponse = { status: 0, body: {} };

/** The values of the `status`, `body` and `mentionedIds` columns. */
function toResponseColumns({ status, body }: CommandResponse): unknown[] {
  const json = serializeBody(body);
  const ids = Array.from(json.matchAll(UUID_VALUE_PATTERN), ([, id]) => id);
  return [status, json, [...new Set(ids)]];
}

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
    resourceId: string | undefined,
    handle: (work: UnitOfWork) => Promise<unknown>,
  ): Promise<CommandResponse> {
    const { userId, key } = identity;
    const runOnce = async (work: UnitOfWork): Promise<CommandResponse> => {
      const firstResponse = await this.claimKey(work, identity, UNANSWERED);
      if (firstResponse) return firstResponse;

      const result = await handle(work);
      const response = result instanceof ApiError ? result : { status: 200, body: result ?? {} };
      await work.db.query(STORE_RESPONSE_SQL, [userId, key, ...toResponseColumns(response)]);
      return response;
    };

    try {
      return await this.transactions.run(userId, runOnce, resourceId);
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
    { userId, key, requestHash }: CommandIdentity,
    response: CommandResponse,
  ): Promise<CommandResponse | null> {
    const row = [userId, key, ...toResponseColumns(response), requestHash, now];
    const insertedRows: unknown[] = await db.query(CLAIM_KEY_SQL, row);
    if (insertedRows.length > 0) return null;

    const stored = await db.findOneByOrFail(IdempotencyKeyEntity, { userId, key });
    return stored.requestHash === requestHash ? stored : new ApiError('idempotency_key_reused');
  }
}
