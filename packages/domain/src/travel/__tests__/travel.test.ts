import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CLUB_POINT, createFix } from '../../../../../test/support/locationFixes';
import {
  advanceTrip,
  estimateTravelMin,
  getDistanceM,
  getLeaveBy,
  isInTripWindow,
  isInsideGeofence,
  toInstant,
} from '../..';

const START = toInstant('2027-03-05', '06:00');

/** The event of each fix that caused one, keyed by the fix's index. */
function collectEvents(fixes) {
  const events = {};
  let progress = null;
  fixes.forEach((fix, index) => {
    const step = advanceTrip(progress, fix, CLUB_POINT);
    progress = step.progress;
    if (step.event) events[index] = step.event;
  });
  return events;
}

function createRoute(distancesM, accuracyM = 10) {
  return distancesM.map((northM) => createFix({ northM, accuracyM }));
}

it('measures a degree of longitude at 60° north as half of one at the equator', () => {
  expect(getDistanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 1 })).toBeCloseTo(111_195, 0);
  expect(getDistanceM({ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 })).toBeCloseTo(55_597, 0);
});

it.each([
  [299, 0, true],
  [301, 0, false],
  [349, 50, true],
  [351, 50, false],
  [499, 3_000, true],
  [501, 3_000, false],
])(
  'a fix %i m away, accurate to %i m, is inside the geofence: %s',
  (northM, accuracyM, expected) => {
    expect(isInsideGeofence(createFix({ northM, accuracyM }), CLUB_POINT)).toBe(expected);
  },
);

describe('the leave-by time', () => {
  it('estimates 1.4 times the straight line at 45 km/h, rounded up', () => {
    expect(estimateTravelMin(createFix({ northM: 10_000 }), CLUB_POINT)).toBe(19);
  });

  it('adds a 10-minute buffer to the travel time', () => {
    expect(getLeaveBy(START, 19)).toBe(toInstant('2027-03-05', '05:31'));
  });
});

describe('a trip', () => {
  it('alerts once, at the third reading in a row that is farther away', () => {
    const route = createRoute([2_000, 2_150, 2_300, 2_450, 2_600, 2_750, 2_900]);
    expect(collectEvents(route)).toEqual({ 3: 'headingAway' });
  });

  it('alerts at the least spacing and the worst accuracy that count', () => {
    const route = createRoute([2_000, 2_101, 2_202, 2_303], 100);
    expect(collectEvents(route)).toEqual({ 3: 'headingAway' });
  });

  it('alerts again after an approach', () => {
    const route = createRoute([2_000, 2_150, 2_300, 2_450, 2_300, 2_450, 2_600, 2_750]);
    expect(collectEvents(route)).toEqual({ 3: 'headingAway', 7: 'headingAway' });
  });

  it('restarts the count at a reading that is nearer', () => {
    expect(collectEvents(createRoute([2_000, 2_150, 2_300, 2_150, 2_300, 2_450]))).toEqual({});
  });

  it('skips fixes within 100 m of the last reading', () => {
    const route = createRoute([2_000, 2_060, 2_120, 2_180, 2_240, 2_300, 2_360]);
    expect(collectEvents(route)).toEqual({ 6: 'headingAway' });
  });

  it('skips fixes that are less accurate than 100 m', () => {
    expect(collectEvents(createRoute([2_000, 3_000, 4_000, 5_000, 0], 101))).toEqual({});
  });

  it('reports arrival inside the geofence, however near the last reading is', () => {
    expect(collectEvents(createRoute([2_000, 350, 300]))).toEqual({ 2: 'arrived' });
  });

  it('never alerts for a parked phone with noisy fixes', () => {
    const noisyFix = fc
      .tuple(fc.integer({ min: 50, max: 120 }), fc.integer({ min: 50, max: 99 }), fc.nat(359))
      .map(([accuracyM, errorPercent, bearingDegrees]) => {
        const errorM = (accuracyM * errorPercent) / 100;
        const bearing = (bearingDegrees * Math.PI) / 180;
        const northM = 2_000 + errorM * Math.cos(bearing);
        return createFix({ northM, eastM: errorM * Math.sin(bearing), accuracyM });
      });
    expect(collectEvents(fc.sample(noisyFix, { seed: 1, numRuns: 10_000 }))).toEqual({});
  });

  it('ends 30 minutes after the start', () => {
    expect(isInTripWindow({ start: START }, toInstant('2027-03-05', '06:29'))).toBe(true);
    expect(isInTripWindow({ start: START }, toInstant('2027-03-05', '06:30'))).toBe(false);
  });
});
