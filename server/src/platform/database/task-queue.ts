import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex';
import { ApiError } from '#platform/http/api-error';

/** Every member of the largest group can have a request in one queue. */
export const MAX_TASK_COUNT = 2_000;

const UNAVAILABLE_ERROR = new ApiError('unavailable');

/**
 * Runs `concurrency` tasks at a time, in order of arrival. A task fails with 503 when it has waited
 * for `timeoutMs`, or at once if the queue already holds `MAX_TASK_COUNT`.
 */
export class TaskQueue {
  private readonly semaphore: SemaphoreInterface;
  private taskCount = 0;

  constructor(concurrency: number, timeoutMs: number) {
    this.semaphore = withTimeout(new Semaphore(concurrency), timeoutMs, UNAVAILABLE_ERROR);
  }

  get isEmpty(): boolean {
    return this.taskCount === 0;
  }

  async run<Value>(task: () => Promise<Value>): Promise<Value> {
    if (this.taskCount === MAX_TASK_COUNT) throw UNAVAILABLE_ERROR;
    this.taskCount += 1;
    try {
      return await this.semaphore.runExclusive(task);
    } finally {
      this.taskCount -= 1;
    }
  }
}
