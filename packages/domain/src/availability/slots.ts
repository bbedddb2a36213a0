import { toRefusal, type Decision } from '../api/refusal';
import {
  LIMITS,
  addMinutesTo,
  compareInstants,
  createRange,
  isBefore,
  toSuccess,
  type Instant,
} from '../common';
import { getBlockOccurrences, getBlockedCourts, isKeptFor } from './blocks';
import type { ClubSchedule, CourtDemand } from './clubSchedule';
import { areOverlapping, isCoveredBy, toInterval, type Interval } from './intervals';
import { calculateCourtPrice } from './pricing';
import type { CourtSlot } from './schemas';
import { getOpenPeriods } from './weeklyHours';

const SEARCH_RADIUS_MIN = 24 * 60;
const SEARCH_STEP_MIN = 30;
const NEAREST_SLOT_COUNT = 6;

/** Takes `preferredCourts` first; with none of them free, neighbouring courts if there are any. */
function pickCourts(freeCourts: number[], preferredCourts: number[], count: number): number[] {
  const preferred = freeCourts.filter((court) => preferredCourts.includes(court));
  const firstNeighbour = freeCourts.find(
    (court, index) => freeCourts[index + count - 1] === court + count - 1,
  );
  if (preferred.length === 0 && firstNeighbour) {
    return createRange(firstNeighbour, firstNeighbour + count - 1);
  }
  return [...new Set([...preferred, ...freeCourts])]
    .slice(0, count)
    .sort((left, right) => left - right);
}

/** Says whether `demand` fits, on which courts and at what price. */
export function assessSlot(schedule: ClubSchedule, demand: CourtDemand): CourtSlot {
  const range = toInterval(demand);
  const unavailableSlot = { start: demand.start, courtNumbers: [], priceFils: null };
  if (!isCoveredBy(range, getOpenPeriods(schedule.openingHours, range))) {
    return { ...unavailableSlot, availability: 'closed', freeCourts: [] };
  }

  const blocks = schedule.blocks.filter((block) => getBlockOccurrences(block, range).length > 0);
  const busyCourts = new Set([
    ...blocks.filter((block) => !isKeptFor(block, demand.groupId)).flatMap(getBlockedCourts),
    ...schedule.allocations
      .filter((other) => other.requestId !== demand.id && areOverlapping(other, range))
      .map((other) => other.court),
  ]);
  const freeCourts = createRange(1, schedule.courts).filter((court) => !busyCourts.has(court));
  if (freeCourts.length < demand.courts) {
    return { ...unavailableSlot, availability: 'full', freeCourts };
  }

  const keptCourts = blocks.flatMap(getBlockedCourts).filter((court) => !busyCourts.has(court));
  return {
    start: demand.start,
    availability: 'free',
    freeCourts,
    courtNumbers: pickCourts(freeCourts, [...demand.courtNumbers, ...keptCourts], demand.courts),
    priceFils: calculateCourtPrice(schedule, demand),
  };
}

/** The slot for `demand`, on `chosenCourts` if staff chose any, or the reason it cannot be had. */
export function assignCourts(
  schedule: ClubSchedule,
  demand: CourtDemand,
  chosenCourts?: number[],
): Decision<CourtSlot> {
  const slot = assessSlot(schedule, demand);
  if (slot.availability === 'closed') return toRefusal('club_closed');
  if (slot.availability === 'full') return toRefusal('courts_unavailable');
  if (slot.priceFils !== null && slot.priceFils > LIMITS.amountFils) {
    return toRefusal('amount_too_large', { limitFils: LIMITS.amountFils });
  }
  if (!chosenCourts) return toSuccess(slot);

  if (new Set(chosenCourts).size !== demand.courts) {
    return toRefusal('court_count_mismatch', { courts: demand.courts });
  }
  const courtNumbers = slot.freeCourts.filter((court) => chosenCourts.includes(court));
  if (courtNumbers.length < demand.courts) return toRefusal('courts_unavailable');
  return toSuccess({ ...slot, courtNumbers });
}

/** The part of the schedule that `findNearestSlots` reads. */
export function getSlotSearchRange({ start, durationMin }: CourtDemand): Interval {
  return {
    start: addMinutesTo(start, -SEARCH_RADIUS_MIN),
    end: addMinutesTo(start, SEARCH_RADIUS_MIN + durationMin),
  };
}

/** Every half hour around the start, and the starts that adjoin another booking; nearest first. */
function listCandidateStarts({ allocations }: ClubSchedule, demand: CourtDemand): Instant[] {
  const stepCount = SEARCH_RADIUS_MIN / SEARCH_STEP_MIN;
  const steppedStarts = createRange(-stepCount, stepCount).map((step) =>
    addMinutesTo(demand.start, step * SEARCH_STEP_MIN),
  );
  const adjoiningStarts = allocations
    .filter((other) => other.requestId !== demand.id)
    .flatMap((other) => [addMinutesTo(other.start, -demand.durationMin), other.end]);
  const getDistanceMin = (start: Instant): number =>
    Math.abs(compareInstants(start, demand.start)) / 60_000;
  return [...new Set([...steppedStarts, ...adjoiningStarts])]
    .filter((start) => start !== demand.start && getDistanceMin(start) <= SEARCH_RADIUS_MIN)
    .sort((left, right) => getDistanceMin(left) - getDistanceMin(right));
}

/** The free future slots nearest to the start of `demand`, in time order. */
export function findNearestSlots(
  schedule: ClubSchedule,
  demand: CourtDemand,
  now: Instant,
): CourtSlot[] {
  const slots: CourtSlot[] = [];
  for (const start of listCandidateStarts(schedule, demand)) {
    if (!isBefore(now, start)) continue;
    const slot = assessSlot(schedule, { ...demand, start });
    if (slot.availability === 'free') slots.push(slot);
    if (slots.length === NEAREST_SLOT_COUNT) break;
  }
  return slots.sort((left, right) => compareInstants(left.start, right.start));
}

/** The courts that each of `demands` would get if all were confirmed in order; none if it does not fit. */
export function previewAssignments<Demand extends CourtDemand>(
  schedule: ClubSchedule,
  demands: Demand[],
): Demand[] {
  const allocations = [...schedule.allocations];
  return demands.map((demand) => {
    const { courtNumbers } = assessSlot({ ...schedule, allocations }, demand);
    allocations.push(
      ...courtNumbers.map((court) => ({ ...toInterval(demand), requestId: demand.id, court })),
    );
    return { ...demand, courtNumbers };
  });
}
