import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MAX_TASK_COUNT, TaskQueue } from '../database/task-queue';

const TIMEOUT_MS = 1_000;

/** A queue of concurrency 1 whose `taskCount` tasks end when `drain` is called. */
function createBlockedQueue(taskCount: number) {
  const queue = new TaskQueue(1, TIMEOUT_MS);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const tasks = Array.from({ length: taskCount }, () => queue.run(() => released));
  async function drain() {
    release();
    await Promise.all(tasks);
  }
  return { queue, drain };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('answers 503 to a task that has waited for the timeout', async () => {
  const { queue } = createBlockedQueue(1);

  const outcome = queue.run(vi.fn()).catch((error) => error);
  await vi.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(await outcome).toMatchObject({ status: 503 });
});

it('never runs a task that has timed out', async () => {
  const { queue, drain } = createBlockedQueue(1);
  const task = vi.fn();
  const outcome = queue.run(task).catch((error) => error);
  await vi.advanceTimersByTimeAsync(TIMEOUT_MS);

  await Promise.all([drain(), outcome, queue.run(vi.fn())]);

  expect(task).not.toHaveBeenCalled();
});

it('answers 503 at once when it is full', async () => {
  const { queue } = createBlockedQueue(MAX_TASK_COUNT);

  await expect(queue.run(vi.fn())).rejects.toMatchObject({ status: 503 });
});

it('accepts tasks again after it has been full', async () => {
  const { queue, drain } = createBlockedQueue(MAX_TASK_COUNT);

  await drain();

  expect(await queue.run(async () => 'done')).toBe('done');
});

it('is empty after a task has failed', async () => {
  const queue = new TaskQueue(1, TIMEOUT_MS);

  await expect(queue.run(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(queue.isEmpty).toBe(true);
});
