import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '#platform/clock';
import { LOGGER, type Logger } from '#platform/logger';
import { Settings } from '#platform/settings';
import { ResourceQueue } from './resource-queue';
import type { UnitOfWork } from './unit-of-work';

@Injectable()
export class Transactions {
  private readonly resourceQueue: ResourceQueue;

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
    settings: Settings,
  ) {
    this.resourceQueue = new ResourceQueue(settings.databaseTimeoutMs);
  }

  /**
   * Runs `perform`, then the statements that it gave to `beforeCommit`, in one transaction. With a
   * `resourceId`, it first waits for its turn on that resource; `now` is the time before the wait.
   */
  async run<Value>(
    actorId: string | null,
    perform: (work: UnitOfWork) => Promise<Value>,
    resourceId?: string,
  ): Promise<Value> {
    const now = this.clock.getNow();
    const runTransaction = (): Promise<Value> =>
      this.dataSource.transaction(async (db) => {
        const statements: (() => Promise<void>)[] = [];
        const beforeCommit: UnitOfWork['beforeCommit'] = (statement) => statements.push(statement);
        const value = await perform({ db, now, actorId, beforeCommit });
        for (const runStatement of statements) await runStatement();
        return value;
      });
    return resourceId ? this.resourceQueue.run(resourceId, runTransaction) : runTransaction();
  }

  /** A unit of work without a transaction, in which each statement commits by itself. */
  createAutocommitWork(actorId: string | null): UnitOfWork {
    const logFailure = (error: unknown): void =>
      this.logger.warn({ err: error }, 'Deferred statement failed');
    return {
      db: this.dataSource.manager,
      now: this.clock.getNow(),
      actorId,
      beforeCommit: (runStatement) => void runStatement().catch(logFailure),
    };
  }
}
