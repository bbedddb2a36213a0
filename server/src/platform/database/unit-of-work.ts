import type { Instant } from '@arba/domain';
import type { EntityManager } from 'typeorm';

/**
 * What a service needs to take part in a request or a job. Services query only through `db`: a
 * second pooled connection inside a transaction can deadlock the pool.
 */
export interface UnitOfWork {
  db: EntityManager;
  now: Instant;
  /** Null when the clock acts instead of a person. */
  actorId: string | null;
  /** Defers a statement to the end of the transaction or, without one, starts it at once. */
  beforeCommit: (runStatement: () => Promise<void>) => void;
}
