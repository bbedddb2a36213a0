import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Logger as WorkerLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import { createSidePool } from '#platform/database/side-pool';
import { Transactions } from '#platform/database/transactions';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { LOGGER, type Logger } from '#platform/logger';
import { Settings } from '#platform/settings';

const WORKER_CONCURRENCY = 2;

export type EnqueueJobs<Payload> = (work: UnitOfWork, payloads: Payload[]) => Promise<void>;

/** Work that must follow a commit and is retried until it succeeds, such as sending e-mail. */
@Injectable()
export class JobQueue implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly taskList: TaskList = {};
  private readonly pool: Pool;
  private runner?: Runner;

  constructor(
    settings: Settings,
    private readonly transactions: Transactions,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    this.pool = createSidePool(settings.databaseUrl, WORKER_CONCURRENCY + 1, logger);
  }

  /** Registers a handler and returns the function that enqueues its jobs in a transaction. */
  defineJob<Payload>(
    name: string,
    handle: (work: UnitOfWork, payload: Payload) => Promise<void>,
  ): EnqueueJobs<Payload> {
    this.taskList[name] = (payload) =>
      handle(this.transactions.createAutocommitWork(null), payload as Payload);
    return async ({ db }, payloads) => {
      await db.query(
        'SELECT graphile_worker.add_job($1, payload) FROM json_array_elements($2) AS payload',
        [name, JSON.stringify(payloads)],
      );
    };
  }

  async onApplicationBootstrap(): Promise<void> {
    this.runner = await run({
      pgPool: this.pool,
      taskList: this.taskList,
      concurrency: WORKER_CONCURRENCY,
      noHandleSignals: true,
      parsedCronItems: [],
      logger: new WorkerLogger(
        () => (level, message) => this.logger[level === 'error' ? 'warn' : 'debug'](message),
      ),
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
    await this.pool.end();
  }
}
