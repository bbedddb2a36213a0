import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDaysTo,
  assessSlot,
  assignCourts,
  calculateCourtPrice,
  courtBlockInputSchema,
  findNearestSlots,
  getBlockOccurrences,
  getDayInterval,
  getHoursInterval,
  getWeekday,
  previewAssignments,
  toGstTime,
  toInstant,
} from '@arba/domain';

const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';
const GROUP_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

function createSchedule(overrides = {}) {
  return {
    courts: 4,
    openingHours: [],
    rateFils: 20_000,
    rates: [],
    blocks: [],
    allocations: [],
    ...overrides,
  };
}

function createDemand({ date = MONDAY, time = '19:00', ...overrides } = {}) {
  const start = toInstant(date, time);
  return {
    id: 'own',
    groupId: GROUP_ID,
    start,
    durationMin: 60,
    courts: 1,
    courtNumbers: [],
    ...overrides,
  };
}

function createBlock({ from = '19:00', to = '21:00', ...overrides } = {}) {
  const hours = getHoursInterval(MONDAY, from, to);
  return courtBlockInputSchema.parse({ court: 1, ...hours, recurringWeekday: 1, ...overrides });
}

function createAllocation(court, from = '19:00', to = '20:00') {
  return { requestId: 'other', court, ...getHoursInterval(MONDAY, from, to) };
}

describe('opening hours', () => {
  const openingHours = [{ weekdays: [1], from: '16:00', to: '02:00' }];

  it.each([
    [MONDAY, '16:00', 'free'],
    [MONDAY, '15:59', 'closed'],
    [MONDAY, '23:30', 'free'],
    [TUESDAY, '01:00', 'free'],
    [TUESDAY, '01:01', 'closed'],
    [MONDAY, '01:00', 'closed'],
  ])('from Monday 16:00 to 02:00 make %s %s %s', (date, time, expected) => {
    const slot = assessSlot(createSchedule({ openingHours }), createDemand({ date, time }));

    expect(slot.availability).toBe(expected);
  });

  it('join adjoining periods', () => {
    const schedule = createSchedule({
      openingHours: [...openingHours, { weekdays: [1], from: '06:00', to: '16:00' }],
    });

    expect(assessSlot(schedule, createDemand({ time: '15:30' })).availability).toBe('free');
  });
});

describe('getBlockOccurrences', () => {
  const countOn = (block, date) => getBlockOccurrences(block, getDayInterval(date)).length;

  it('repeats on the GST weekday at every hour of the day', () => {
    fc.assert(
      fc.property(
        fc.nat(23),
        fc.nat(800),
        fc.integer({ min: 1, max: 7 }),
        (hour, offset, weekday) => {
          const hourText = String(hour).padStart(2, '0');
          const block = createBlock({
            from: `${hourText}:00`,
            to: `${hourText}:45`,
            recurringWeekday: weekday,
          });
          const date = addDaysTo(MONDAY, offset);

          expect(countOn(block, date)).toBe(getWeekday(date) === weekday ? 1 : 0);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  it('has none before the first date', () => {
    expect(countOn(createBlock(), '2027-02-22')).toBe(0);
  });

  it('includes lastDate and nothing after it', () => {
    const block = createBlock({ lastDate: '2027-03-08' });

    expect([countOn(block, '2027-03-08'), countOn(block, '2027-03-15')]).toEqual([1, 0]);
  });

  it('reaches past midnight', () => {
    expect(countOn(createBlock({ from: '23:00', to: '01:00' }), '2027-03-09')).toBe(1);
  });

  it('skips an overnight occurrence by its start date', () => {
    const block = createBlock({ from: '23:00', to: '01:00', skippedDates: ['2027-03-08'] });

    expect(countOn(block, '2027-03-09')).toBe(0);
  });
});

describe('court assignment', () => {
  it('prefers neighbouring courts', () => {
    const schedule = createSchedule({ allocations: [createAllocation(2)] });

    expect(assessSlot(schedule, createDemand({ courts: 2 })).courtNumbers).toEqual([3, 4]);
  });

  it('prefers the courts kept for the group', () => {
    const schedule = createSchedule({ blocks: [createBlock({ court: 3, groupId: GROUP_ID })] });

    expect(assessSlot(schedule, createDemand()).courtNumbers).toEqual([3]);
  });

  it("keeps a moved booking's courts", () => {
    expect(assessSlot(createSchedule(), createDemand({ courtNumbers: [4] })).courtNumbers).toEqual([
      4,
    ]);
  });

  it('keeps a friend game out of a block that has no group', () => {
    const schedule = createSchedule({ courts: 1, blocks: [createBlock()] });

    expect(assessSlot(schedule, createDemand({ groupId: null })).availability).toBe('full');
  });

  it.each([
    [[2], 'courts_unavailable'],
    [[5], 'courts_unavailable'],
    [[1, 3], 'court_count_mismatch'],
  ])('refuses the choice %j as %s', (chosenCourts, code) => {
    const schedule = createSchedule({ allocations: [createAllocation(2)] });

    expect(assignCourts(schedule, createDemand(), chosenCourts).error.code).toBe(code);
  });

  it('previews competing requests without overlap', () => {
    const demands = ['first', 'second', 'third'].map((id) => createDemand({ id }));

    const preview = previewAssignments(createSchedule({ courts: 2 }), demands);

    expect(preview.map((demand) => demand.courtNumbers)).toEqual([[1], [2], []]);
  });
});

describe('findNearestSlots', () => {
  it('starts at the end of the booking in the way when earlier slots are past', () => {
    const schedule = createSchedule({
      courts: 1,
      allocations: [createAllocation(1, '19:00', '19:45')],
    });

    const slots = findNearestSlots(schedule, createDemand(), toInstant(MONDAY, '18:10'));

    expect(toGstTime(slots[0].start)).toBe('19:45');
  });
});

describe('calculateCourtPrice', () => {
  const peakRate = {
    groupId: null,
    hours: { weekdays: [1], from: '19:30', to: '23:00' },
    rateFils: 30_000,
  };
  const groupRate = { groupId: GROUP_ID, hours: null, rateFils: 15_000 };

  it.each([
    ['prorates across two rates', { rates: [peakRate] }, {}, 25_000],
    ["prefers the group's rate to the club's", { rates: [peakRate, groupRate] }, {}, 15_000],
    ["ignores another group's rate", { rates: [groupRate] }, { groupId: null }, 20_000],
    [
      'prefers the newer of two equal rates',
      { rates: [{ ...groupRate, rateFils: 1 }, groupRate] },
      {},
      1,
    ],
    [
      "prefers a kept slot's rate",
      { rates: [groupRate], blocks: [createBlock({ groupId: GROUP_ID, rateFils: 0 })] },
      {},
      0,
    ],
    ['rounds half up', { rateFils: 101 }, { durationMin: 30 }, 51],
    ['rounds once, not for each court', { rateFils: 101 }, { durationMin: 30, courts: 2 }, 101],
    ['gives no price while a minute has no rate', { rateFils: null, rates: [peakRate] }, {}, null],
  ])('%s', (_, schedule, demand, expected) => {
    expect(calculateCourtPrice(createSchedule(schedule), createDemand(demand))).toBe(expected);
  });
});
