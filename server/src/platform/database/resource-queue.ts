import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex';
import { ApiError } from '#platform/http/api-error';

/** One transaction holds the resource's row lock while the next one gets ready to take it. */
const CONCURRENCY = 2;
const TIMEOUT_ERROR = new ApiError('unavailable');

/**
 * Makes the transactions on one resource wait in this process instead of at the row lock, where
 * each would hold a pooled connection that other requests need. The row lock still gives exclusion.
 */
export class ResourceQueue {
  private readonly queues = new Map<string, { semaphore: SemaphoreInterface; taskCount: number }>();

  constructor(private readonly timeoutMs: number) {}

  async run<Value>(resourceId: string, task: () => Promise<Value>): Promise<Value> {
    const queue = this.queues.get(resourceId) ?? {
      semaphore: withTimeout(new Semaphore(CONCURRENCY), this.timeoutMs, TIMEOUT_ERROR),
      taskCount: 0,
    };
    this.queues.set(resourceId, queue);
    queue.taskCount += 1;
    try {
      return await queue.semaphore.runExclusive(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) this.queues.delete(resourceId);
    }
  }
}
