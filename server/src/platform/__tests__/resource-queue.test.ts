import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ResourceQueue } from '../database/resource-queue';

const TIMEOUT_MS = 1_000;

/** A queue in which two tasks on `session-1` run until `release` is called. */
function createBusyQueue() {
  const queue = new ResourceQueue(TIMEOUT_MS);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  void queue.run('session-1', () => released);
  void queue.run('session-1', () => released);
  return { queue, release };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('starts a third task on a resource only when an earlier one ends', async () => {
  const { queue, release } = createBusyQueue();
  const task = vi.fn(async () => 'done');

  const result = queue.run('session-1', task);
  await vi.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
  expect(task).not.toHaveBeenCalled();
  release();

  expect(await result).toBe('done');
});

it('does not delay a task on another resource', async () => {
  const { queue } = createBusyQueue();

  expect(await queue.run('session-2', async () => 'done')).toBe('done');
});
