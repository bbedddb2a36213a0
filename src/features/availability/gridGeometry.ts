import {
  addMinutesTo,
  getEarlier,
  getLater,
  getMinutesBetween,
  type Instant,
  type Interval,
} from '@arba/domain';
import { MIN_TARGET_SIZE } from '@/theme';

const SLOT_MIN = 30;
const MIN_COURT_WIDTH = 84;

/** A half-hour slot is as tall as the smallest touch target. */
export const HOUR_HEIGHT = 2 * MIN_TARGET_SIZE;
export const DAY_HEIGHT = 24 * HOUR_HEIGHT;
export const COURT_HEADER_HEIGHT = 36;
export const TIME_AXIS_WIDTH = 48;

/** The grid's geometry is fixed, so its text grows less than other text does. */
export const MAX_GRID_FONT_SCALE = 1.3;

/** When the courts do not all fit, half of the next one shows that the grid scrolls. */
export function getCourtWidth(viewportWidth: number, courts: number): number {
  const fittingCount = viewportWidth / MIN_COURT_WIDTH;
  const visibleCount = courts <= fittingCount ? courts : Math.round(fittingCount) - 0.5;
  return Math.max(MIN_COURT_WIDTH, viewportWidth / visibleCount);
}

export function getOffsetY(day: Interval, instant: Instant): number {
  return (getMinutesBetween(day.start, instant) / 60) * HOUR_HEIGHT;
}

/** The position of the part of `interval` that falls within `day`. */
export function getVerticalFrame(
  day: Interval,
  interval: Interval,
): { top: number; height: number } {
  const top = getOffsetY(day, getLater(interval.start, day.start));
  return { top, height: getOffsetY(day, getEarlier(interval.end, day.end)) - top };
}

/** The start of the half-hour slot at `offsetY`. */
export function getSlotStart(day: Interval, offsetY: number): Instant {
  const minutes = (offsetY / HOUR_HEIGHT) * 60;
  return addMinutesTo(day.start, Math.floor(minutes / SLOT_MIN) * SLOT_MIN);
}
