import type { Club } from '../clubs/schemas';
import type { Instant } from '../common';
import type { Interval } from './intervals';
import type { ClubRateInput, CourtBlockInput } from './schemas';

/** One court, booked or held for one request. */
export interface CourtAllocation extends Interval {
  requestId: string;
  court: number;
}

/** Everything that decides whether courts are free, and at what price. */
export interface ClubSchedule extends Pick<Club, 'courts' | 'openingHours' | 'rateFils'> {
  /** Newest first: among equally specific rates, the newest applies. */
  rates: ClubRateInput[];
  blocks: CourtBlockInput[];
  allocations: CourtAllocation[];
}

/** What the request `id` asks for. Its own allocations count as free. */
export interface CourtDemand {
  id: string;
  groupId: string | null;
  start: Instant;
  durationMin: number;
  courts: number;
  /** The courts that the request has now, which it keeps where it can. */
  courtNumbers: number[];
}
