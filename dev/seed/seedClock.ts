import type { Instant } from '@arba/domain';
import type { Clock } from '@arba/server/platform/clock';

/** Lets the seed play past weeks through the real API. */
export class SeedClock implements Clock {
  private now: Instant = new Date().toISOString();

  getNow(): Instant {
    return this.now;
  }

  setNow(now: Instant): void {
    this.now = now;
  }
}
