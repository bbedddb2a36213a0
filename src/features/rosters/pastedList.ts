import type { ListSnapshot, RosterReview } from '@arba/domain';

/** A pasted list while the organiser reviews it. */
export interface PastedList extends RosterReview {
  skipped: { key: string; text: string }[];
  /** The session's list as the organiser last saw it. */
  reviewedList: ListSnapshot;
}
