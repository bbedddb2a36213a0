import { randomBytes } from 'node:crypto';
import { addMinutesTo } from '@arba/domain';
import { Injectable } from '@nestjs/common';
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

const FIND_TOKEN_SQL = markPrepared(`
  SELECT id, "userId",
    "expiresAt" <= $2::timestamptz + interval '${TOKEN_LIFETIME_MIN - RENEWAL_INTERVAL_MIN} minutes' AS "isRenewalDue"
  FROM auth_tokens WHERE "tokenHash" = $1 AND "expiresAt" > $2`);

interface TokenRow {
  id: string;
  userId: string;
  isRenewalDue: boolean;
}

interface Caller {
  userId: string;
  tokenId: string;
}

@Injectable()
export class TokenService {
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
    const db = this.dataSource.manager;
    const now = this.clock.getNow();
    const [row]: TokenRow[] = await db.query(FIND_TOKEN_SQL, [this.hashSecret(token), now]);
    if (!row) throw new ApiError('unauthenticated');

    if (row.isRenewalDue) {
      const expiresAt = addMinutesTo(now, TOKEN_LIFETIME_MIN);
      await db.update(AuthTokenEntity, { id: row.id }, { expiresAt });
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
}
