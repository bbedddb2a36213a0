import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Transactions } from '#platform/database/transactions';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { LOGGER, type Logger } from '#platform/logger';

const SWEEP_INTERVAL_MS = 3_000;
const CLEANUP_INTERVAL_MS = 15 * 60_000;

/** Receives an autocommit unit of work, and opens a transaction for each item that it changes. */
type SweepTask = (work: UnitOfWork) => Promise<unknown>;

interface Sweep {
  task: SweepTask;
  intervalMs: number;
  activeRun?: Promise<void>;
}

/**
 * Does the work that falls due by the clock. Every process runs every sweep, so a task must be
 * safe to repeat and to run twice at once. Work missed while the server was down is simply due.
 */
@Injectable()
export class Sweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly sweeps: Sweep[] = [];
  private timers: NodeJS.Timeout[] = [];

  constructor(
    private readonly transactions: Transactions,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  registerSweep(task: SweepTask, intervalMs = SWEEP_INTERVAL_MS): void {
    this.sweeps.push({ task, intervalMs });
  }

  registerCleanup(task: SweepTask): void {
    this.registerSweep(task, CLEANUP_INTERVAL_MS);
  }

  /** Runs `perform` for each item in its own transaction; one item's failure does not stop the rest. */
  async processEach<Item>(
    items: Item[],
    perform: (work: UnitOfWork, item: Item) => Promise<unknown>,
  ): Promise<void> {
    for (const item of items) {
      await this.transactions
        .run(null, (work) => perform(work, item))
        .catch((error: unknown) => this.logger.error({ err: error }, 'Sweep item failed'));
    }
  }

  async runSweeps(): Promise<void> {
    for (const sweep of this.sweeps) {
      await sweep.activeRun;
      await this.runSweep(sweep);
    }
  }

  onApplicationBootstrap(): void {
    this.timers = this.sweeps.map((sweep) =>
      setInterval(() => void this.runSweep(sweep), sweep.intervalMs),
    );
  }

  async onModuleDestroy(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.all(this.sweeps.map((sweep) => sweep.activeRun));
  }

  private runSweep(sweep: Sweep): Promise<void> {
    sweep.activeRun ??= sweep
      .task(this.transactions.createAutocommitWork(null))
      .catch((error: unknown) => this.logger.error({ err: error }, 'Sweep failed'))
      .then(() => {
        sweep.activeRun = undefined;
      });
    return sweep.activeRun;
  }
}
