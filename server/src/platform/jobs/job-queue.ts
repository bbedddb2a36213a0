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
import { Sweeper } from './sweeper';

const WORKER_CONCURRENCY = 2;
const RECOVERY_INTERVAL_MS = 10_000;

/** No handler runs this long, so the job's process has died. graphile-worker would wait 4 hours. */
const UNLOCK_ABANDONED_JOBS_SQL = `
  SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
  FROM graphile_worker.jobs WHERE locked_at < now() - interval '2 minutes'`;

const DELETE_FAILED_JOBS_SQL = `
  SELECT graphile_worker.complete_jobs(array_agg(id))
  FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL`;

/** A `job_spec` is identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags. */
const ADD_JOBS_SQL = `
  SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
    SELECT ($1, payload, NULL, NULL, NULL, NULL, $3, NULL)::graphile_worker.job_spec
    FROM json_array_elements($2) AS payload))`;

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
    sweeper: Sweeper,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    this.pool = createSidePool(settings.databaseUrl, WORKER_CONCURRENCY + 1, logger);
    sweeper.registerSweep(({ db }) => db.query(UNLOCK_ABANDONED_JOBS_SQL), RECOVERY_INTERVAL_MS);
    sweeper.registerSweep(() => this.startRunnerIfStopped(), RECOVERY_INTERVAL_MS);
    sweeper.registerCleanup(({ db }) => db.query(DELETE_FAILED_JOBS_SQL));
  }

  /**
   * Registers a handler and returns the function that enqueues its jobs in a transaction. Jobs with
   * a lower `priority` run first.
   */
  defineJob<Payload>(
    name: string,
    handle: (work: UnitOfWork, payload: Payload) => Promise<void>,
    { priority = 0 }: { priority?: number } = {},
  ): EnqueueJobs<Payload> {
    this.taskList[name] = (payload) =>
      handle(this.transactions.createAutocommitWork(null), payload as Payload);
    return async ({ db }, payloads) => {
      if (payloads.length === 0) return;
      await db.query(ADD_JOBS_SQL, [name, JSON.stringify(payloads), priority]);
    };
  }

  onApplicationBootstrap(): Promise<void> {
    return this.startRunnerIfStopped();
  }

  /** Runs after the sweeps have stopped, so that none starts the runner again. */
  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
    await this.pool.end();
  }

  /** graphile-worker stops for good when it cannot record a job's outcome. */
  private async startRunnerIfStopped(): Promise<void> {
    if (this.runner) return;
    this.runner = await run({
      pgPool: this.pool,
      taskList: this.taskList,
      concurrency: WORKER_CONCURRENCY,
      noHandleSignals: true,
      parsedCronItems: [],
      // Unbatched, the write of a job's outcome is not awaited at shutdown, and its failure is an
      // unhandled rejection that ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new WorkerLogger(
        () => (level, message) => this.logger[level === 'error' ? 'warn' : 'debug'](message),
      ),
    });
    this.runner.events.once('pool:gracefulShutdown', () => {
      this.runner = undefined;
    });
  }
}
