import { TaskQueue } from './task-queue';

/** One transaction holds the resource's row lock while the next one gets ready to take it. */
const CONCURRENCY = 2;

/**
 * Makes the transactions on one resource wait in this process instead of at the row lock, where
 * each would hold a pooled connection that other requests need. The row lock still gives exclusion.
 */
export class ResourceQueue {
  private readonly queues = new Map<string, TaskQueue>();

  constructor(private readonly timeoutMs: number) {}

  async run<Value>(resourceId: string, task: () => Promise<Value>): Promise<Value> {
    const queue = this.queues.get(resourceId) ?? new TaskQueue(CONCURRENCY, this.timeoutMs);
    this.queues.set(resourceId, queue);
    try {
      return await queue.run(task);
    } finally {
      if (queue.isEmpty) this.queues.delete(resourceId);
    }
  }
}
