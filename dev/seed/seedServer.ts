import type { Instant } from '@arba/domain';
import type { ApiClient } from '../support/apiClient';

export type SeedUser = ApiClient & { id: string };

/** What the seed needs of a running server. It creates everything else through the API. */
export interface SeedServer {
  /** The instant that the seeded data is relative to. */
  now: Instant;
  signIn: (email: string) => Promise<SeedUser>;
  /** Sets the server's clock and does the work that has fallen due. */
  advanceTo: (instant: Instant) => Promise<void>;
}
