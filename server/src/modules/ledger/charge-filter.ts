import {
  addMonthsTo,
  getMonthStart,
  resolveLedgerMonth,
  type GstMonth,
  type Instant,
  type LedgerFilter,
} from '@arba/domain';
import { And, LessThan, MoreThanOrEqual, type FindOptionsWhere } from 'typeorm';
import type { ChargeEntity } from './charge.entity';

export type ChargeWhere = FindOptionsWhere<ChargeEntity>;

/** Matches sessions that start in the GST `month`; without one, every session. */
export function toMonthWhere(month: GstMonth | undefined): ChargeWhere {
  if (!month) return {};
  const nextMonthStart = getMonthStart(addMonthsTo(month, 1));
  return { sessionStart: And(MoreThanOrEqual(getMonthStart(month)), LessThan(nextMonthStart)) };
}

/** The charges that a read under `/ledgers/:id` covers. */
export function toLedgerWhere(context: {
  params: { id: string };
  query: LedgerFilter;
  now: Instant;
}): ChargeWhere {
  const { params, query, now } = context;
  return {
    ledgerId: params.id,
    ...(query.status !== 'all' && { status: query.status }),
    ...toMonthWhere(resolveLedgerMonth(query, now)),
  };
}
