import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '#platform/clock';
import type { UnitOfWork } from './unit-of-work';

@Injectable()
export class Transactions {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Runs `perform` in one transaction, then the callbacks that it gave to `afterCommit`. */
  async run<Value>(
    actorId: string | null,
    perform: (work: UnitOfWork) => Promise<Value>,
  ): Promise<Value> {
    const now = this.clock.getNow();
    const callbacks: (() => void)[] = [];
    const value = await this.dataSource.transaction((db) =>
      perform({ db, now, actorId, afterCommit: (callback) => callbacks.push(callback) }),
    );
    callbacks.forEach((callback) => callback());
    return value;
  }

  /** A unit of work without a transaction, in which each statement commits by itself. */
  createAutocommitWork(actorId: string | null): UnitOfWork {
    const db = this.dataSource.manager;
    return { db, now: this.clock.getNow(), actorId, afterCommit: (callback) => callback() };
  }
}
