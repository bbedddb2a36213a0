import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import splitCases from '../../../../../test/fixtures/cases/splits.json';
import { LIMITS, sumBy } from '../../common';
import { splitCost } from '../splitCost';
import { redactWorking } from '../working';

const PROPERTY_OPTIONS = { seed: 4_444, numRuns: 1_000 };

const filsArbitrary = fc.oneof(fc.nat(20), fc.nat(20_000), fc.nat(LIMITS.amountFils));
const inputArbitrary = fc.record({
  costFils: filsArbitrary,
  rules: fc.record({
    noShowFeeFils: filsArbitrary,
    lateTiers: fc.uniqueArray(
      fc.record({ afterMin: fc.integer({ min: 1, max: 60 }), feeFils: filsArbitrary }),
      { selector: (tier) => tier.afterMin, maxLength: LIMITS.lateTiers },
    ),
  }),
  players: fc.uniqueArray(
    fc.record({ userId: fc.uuid(), minutesLate: fc.option(fc.integer({ min: -60, max: 90 })) }),
    { selector: (player) => player.userId, maxLength: 24 },
  ),
});

function assertForAnyInput(check) {
  fc.assert(
    fc.property(inputArbitrary, (input) => void check(splitCost(input), input)),
    PROPERTY_OPTIONS,
  );
}

it.each(splitCases)('$about', ({ input, expected }) => {
  expect(splitCost(input)).toMatchObject(expected);
});

it('orders ids by code unit, not by locale', () => {
  const players = ['a', 'B'].map((userId) => ({ userId, minutesLate: 0 }));

  const { charges } = splitCost({
    costFils: 1,
    rules: { lateTiers: [], noShowFeeFils: 0 },
    players,
  });

  expect(charges).toEqual([{ userId: 'B', kind: 'share', amountFils: 1 }]);
});

describe('for any input', () => {
  it('charges plus what is uncovered equal the cost', () => {
    assertForAnyInput(({ charges, uncoveredFils }, { costFils }) =>
      expect(sumBy(charges, ({ amountFils }) => amountFils) + uncoveredFils).toBe(costFils),
    );
  });

  it('every charge is a positive whole number of fils', () => {
    assertForAnyInput(({ charges }) =>
      expect(
        charges.filter(({ amountFils }) => !Number.isInteger(amountFils) || amountFils <= 0),
      ).toEqual([]),
    );
  });

  it('shares differ by at most one fils', () => {
    assertForAnyInput(({ charges }) => {
      const shares = charges
        .filter(({ kind }) => kind === 'share')
        .map(({ amountFils }) => amountFils);
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    });
  });

  it('the order of the players does not matter', () => {
    assertForAnyInput((split, input) =>
      expect(splitCost({ ...input, players: [...input.players].reverse() })).toEqual(split),
    );
  });

  it("a redacted working holds no other player's id", () => {
    assertForAnyInput(({ working }, { players }) => {
      const [ownId, ...otherIds] = players.map(({ userId }) => userId);
      const json = JSON.stringify(redactWorking(working, [ownId]));
      expect(otherIds.filter((id) => json.includes(id))).toEqual([]);
    });
  });
});
