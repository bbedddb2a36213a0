import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { formatGst, toInstant, type Instant } from '../common';
import type { GstMonth, LedgerFilter } from './schemas';

const MONTH_PATTERN = 'yyyy-MM';

export function toGstMonth(instant: Instant): GstMonth {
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
