import { createRefetchScheduler } from '../refetchScheduler';

const CHANGE = { topic: 'session', ids: ['session-1'] };

function createScheduler() {
  const refetch = jest.fn();
  return { refetch, ...createRefetchScheduler(refetch) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  [12, 250],
  [1_000, 2_500],
])('gives an audience of %i a median delay of %i ms', (audienceSize, expectedDelayMs) => {
  createScheduler().addChange(CHANGE, audienceSize);

  jest.runAllTimers();

  expect(Date.now()).toBe(expectedDelayMs);
});

it('refetches once for several changes', () => {
  const { addChange, refetch } = createScheduler();

  addChange(CHANGE, 12);
  addChange(CHANGE, 12);
  jest.runAllTimers();

  expect(refetch).toHaveBeenCalledTimes(1);
});

it("does not delay a personal change by a large audience's window", () => {
  const { addChange, refetch } = createScheduler();

  addChange(CHANGE, 1_000);
  addChange({ topic: 'notice', ids: [] }, 1);
  jest.advanceTimersByTime(250);

  expect(refetch).toHaveBeenCalledTimes(1);
});
