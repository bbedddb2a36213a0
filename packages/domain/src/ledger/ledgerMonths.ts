import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { LIMITS, addMinutesTo, formatGst, toInstant, type Instant } from '../common';
import type { GstMonth, LedgerFilter } from './schemas';

const MONTH_PATTERN = 'yyyy-MM';

function toGstMonth(instant: Instant): GstMonth {
  return formatGst(instant, MONTH_PATTERN);
}

export function addMonthsTo(month: GstMonth, months: number): GstMonth {
  return format(addMonths(new UTCDate(`${month}-01`), months), MONTH_PATTERN);
}

export function getMonthStart(month: GstMonth): Instant {
  return toInstant(`${month}-01`);
}

/** Only open charges are summed over every month, so no total grows with a group's history. */
export function resolveLedgerMonth(filter: LedgerFilter, now: Instant): GstMonth | undefined {
  return filter.month ?? (filter.status === 'open' ? undefined : toGstMonth(now));
}

/** The months in which a group can have sessions, newest first. A session may predate its group. */
export function listLedgerMonths(groupCreatedAt: Instant, now: Instant): GstMonth[] {
  const firstMonth = toGstMonth(addMinutesTo(groupCreatedAt, -LIMITS.maxDurationMin));
  const months: GstMonth[] = [];
  for (let month = toGstMonth(now); month >= firstMonth; month = addMonthsTo(month, -1)) {
    months.push(month);
  }
  return months;
}
