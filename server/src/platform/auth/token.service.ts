import { randomBytes } from 'node:crypto';
import { addMinutesTo } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import type { FastifyRequest } from 'fastify';
import { DataSource, LessThan } from 'typeorm';
import { Clock } from '#platform/clock';
import { markPrepared } from '#platform/database/prepared-statements';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import { Sweeper } from '#platform/jobs/sweeper';
import { Settings } from '#platform/settings';
import { AuthTokenEntity } from './auth-token.entity';
import { hashSecret } from './hash-secret';

/** A token expires this long after its last use. */
const TOKEN_LIFETIME_MIN = 90 * 24 * 60;
/** Using a token writes its new expiry at most this often. */
const RENEWAL_INTERVAL_MIN = 24 * 60;

/** The subquery hides the length of `$1`; otherwise PostgreSQL plans the statement for every call. */
const FIND_TOKENS_SQL = markPrepared(`
  SELECT id, "userId", "tokenHash",
    "expiresAt" <= $2::timestamptz + interval '${TOKEN_LIFETIME_MIN - RENEWAL_INTERVAL_MIN} minutes' AS "isRenewalDue"
  FROM auth_tokens WHERE "tokenHash" = ANY((SELECT $1::text[])::text[]) AND "expiresAt" > $2`);

interface TokenRow {
  id: string;
  userId: string;
  tokenHash: string;
  isRenewalDue: boolean;
}

interface Caller {
  userId: string;
  tokenId: string;
}

@Injectable()
export class TokenService {
  /** The requests of one event loop turn share a query. Nothing is cached between turns. */
  private readonly tokenLoader = new DataLoader(
    (tokenHashes: readonly string[]) => this.findTokens(tokenHashes),
    { cache: false, batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch) },
  );

  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    sweeper: Sweeper,
  ) {
    sweeper.registerCleanup(({ db, now }) =>
      db.delete(AuthTokenEntity, { expiresAt: LessThan(now) }),
    );
  }

  hashSecret(secret: string): string {
    return hashSecret(this.settings.authSecret, secret);
  }

  async issueToken({ db, now }: UnitOfWork, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = addMinutesTo(now, TOKEN_LIFETIME_MIN);
    await db.insert(AuthTokenEntity, { userId, tokenHash: this.hashSecret(token), expiresAt });
    return token;
  }

  async authenticateToken(token: unknown): Promise<Caller> {
    if (typeof token !== 'string') throw new ApiError('unauthenticated');
    const row = await this.tokenLoader.load(this.hashSecret(token));
    if (!row) throw new ApiError('unauthenticated');

    if (row.isRenewalDue) {
      const expiresAt = addMinutesTo(this.clock.getNow(), TOKEN_LIFETIME_MIN);
      await this.dataSource.manager.update(AuthTokenEntity, { id: row.id }, { expiresAt });
    }
    return { userId: row.userId, tokenId: row.id };
  }

  authenticateRequest({ headers }: FastifyRequest): Promise<Caller> {
    return this.authenticateToken(headers.authorization?.replace(/^bearer /i, ''));
  }

  async revokeTokens(
    { db }: UnitOfWork,
    where: { id: string } | { userId: string },
  ): Promise<void> {
    await db.delete(AuthTokenEntity, where);
  }

  /** Returns the unexpired token of each of `tokenHashes`, in the same order. */
  private async findTokens(tokenHashes: readonly string[]): Promise<(TokenRow | undefined)[]> {
    const now = this.clock.getNow();
    const rows: TokenRow[] = await this.dataSource.query(FIND_TOKENS_SQL, [tokenHashes, now]);
    const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => rowsByHash.get(tokenHash));
  }
}
