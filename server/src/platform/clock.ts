import type { Instant } from '@arba/domain';

export abstract class Clock {
  abstract getNow(): Instant;
}

export const systemClock: Clock = { getNow: () => new Date().toISOString() };
