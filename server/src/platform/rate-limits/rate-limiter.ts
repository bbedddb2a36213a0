import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { LessThan } from 'typeorm';
import { TokenService } from '#platform/auth/token.service';
import { createSidePool } from '#platform/database/side-pool';
import { ApiError } from '#platform/http/api-error';
import { Sweeper } from '#platform/jobs/sweeper';
import { LOGGER, type Logger } from '#platform/logger';
import { Settings } from '#platform/settings';
import { RateLimitEntity } from './rate-limit.entity';

/** Hourly counters shared by all processes. They have their own pool, so a command may use them. */
@Injectable()
export class RateLimiter implements OnApplicationShutdown {
  private readonly pool: Pool;
  private readonly counters: RateLimiterPostgres;

  constructor(
    settings: Settings,
    private readonly tokens: TokenService,
    sweeper: Sweeper,
    @Inject(LOGGER) logger: Logger,
  ) {
    this.pool = createSidePool(settings.databaseUrl, 1, logger);
    this.counters = new RateLimiterPostgres({
      storeClient: this.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      points: Number.MAX_SAFE_INTEGER,
      duration: 3_600,
    });
    sweeper.registerCleanup(({ db }) =>
      db.delete(RateLimitEntity, { expire: LessThan(String(Date.now())) }),
    );
  }

  /** Counts one `action` by `subject`, which is stored hashed, and throws 429 past `hourlyLimit`. */
  async consume(action: string, subject: string, hourlyLimit: number): Promise<void> {
    const counter = await this.counters.consume(`${action}:${this.tokens.hashSecret(subject)}`);
    if (counter.consumedPoints > hourlyLimit) {
      const retryAfterMin = Math.ceil(counter.msBeforeNext / 60_000);
      throw new ApiError('rate_limited', { limit: hourlyLimit, retryAfterMin });
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
