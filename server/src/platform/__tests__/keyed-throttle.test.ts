import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { KeyedThrottle } from '../live/keyed-throttle';

const INTERVAL_MS = 500;

function createRecordingThrottle() {
  const throttle = new KeyedThrottle();
  const sentValues = [];
  const sendValue = (key, value) => throttle.run(key, INTERVAL_MS, () => sentValues.push(value));
  return { sentValues, sendValue };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('runs only the first action of each key at once', () => {
  const { sentValues, sendValue } = createRecordingThrottle();

  sendValue('a', 1);
  sendValue('a', 2);
  sendValue('b', 3);

  expect(sentValues).toEqual([1, 3]);
});

it('runs the last repeat, once, after the interval', () => {
  const { sentValues, sendValue } = createRecordingThrottle();
  [1, 2, 3].forEach((value) => sendValue('a', value));

  vi.runAllTimers();

  expect(sentValues).toEqual([1, 3]);
});

it('starts a new interval with a deferred action', () => {
  const { sentValues, sendValue } = createRecordingThrottle();
  [1, 2].forEach((value) => sendValue('a', value));
  vi.advanceTimersByTime(INTERVAL_MS);

  sendValue('a', 3);

  expect(sentValues).toEqual([1, 2]);
});

it('runs an action at once after an interval without repeats', () => {
  const { sentValues, sendValue } = createRecordingThrottle();
  sendValue('a', 1);
  vi.advanceTimersByTime(INTERVAL_MS);

  sendValue('a', 2);

  expect(sentValues).toEqual([1, 2]);
});
