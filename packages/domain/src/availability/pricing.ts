import { createRange } from '../common';
import { getBlockOccurrences, isKeptFor } from './blocks';
import type { ClubSchedule, CourtDemand } from './clubSchedule';
import { toInterval, type Interval } from './intervals';
import type { ClubRateInput } from './schemas';
import { expandWeeklyHours } from './weeklyHours';

const MS_PER_MINUTE = 60_000;

interface RatePeriod extends Interval {
  rateFils: number | null;
}

function getSpecificity({ groupId, hours }: ClubRateInput): number {
  return (groupId ? 2 : 0) + (hours ? 1 : 0);
}

/** In order of precedence: a kept slot's rate, the group's rates, hourly rates, the standard rate. */
function listRatePeriods(schedule: ClubSchedule, demand: CourtDemand): RatePeriod[] {
  const range = toInterval(demand);
  const keptPeriods = schedule.blocks
    .filter((block) => isKeptFor(block, demand.groupId) && block.rateFils !== null)
    .flatMap(({ rateFils, ...block }) =>
      getBlockOccurrences(block, range).map((period) => ({ ...period, rateFils })),
    );
  const ratePeriods = schedule.rates
    .filter(({ groupId }) => groupId === null || groupId === demand.groupId)
    .sort((left, right) => getSpecificity(right) - getSpecificity(left))
    .flatMap(({ hours, rateFils }) =>
      (hours ? expandWeeklyHours(hours, range) : [range]).map((period) => ({
        ...period,
        rateFils,
      })),
    );
  return [...keptPeriods, ...ratePeriods, { ...range, rateFils: schedule.rateFils }];
}

/**
 * Prorates each rate by the minute and rounds once, half up. Returns null when a minute has no
 * rate, and the organiser's figure then stays.
 */
export function calculateCourtPrice(schedule: ClubSchedule, demand: CourtDemand): number | null {
  const periods = listRatePeriods(schedule, demand);
  let rateSumFils = 0;
  for (const minute of createRange(0, demand.durationMin - 1)) {
    const timeMs = Date.parse(demand.start) + minute * MS_PER_MINUTE;
    const period = periods.find(
      ({ start, end }) => Date.parse(start) <= timeMs && timeMs < Date.parse(end),
    );
    if (!period || period.rateFils === null) return null;
    rateSumFils += period.rateFils;
  }
  return Math.round((rateSumFils * demand.courts) / 60);
}
