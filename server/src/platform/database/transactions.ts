import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '#platform/clock';
import { LOGGER, type Logger } from '#platform/logger';
import type { UnitOfWork } from './unit-of-work';

@Injectable()
export class Transactions {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Runs `perform`, then the statements that it gave to `beforeCommit`, in one transaction. */
  async run<Value>(
    actorId: string | null,
    perform: (work: UnitOfWork) => Promise<Value>,
  ): Promise<Value> {
    const now = this.clock.getNow();
    return this.dataSource.transaction(async (db) => {
      const statements: (() => Promise<void>)[] = [];
      const beforeCommit: UnitOfWork['beforeCommit'] = (statement) => statements.push(statement);
      const value = await perform({ db, now, actorId, beforeCommit });
      for (const runStatement of statements) await runStatement();
      return value;
    });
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
