import fc from 'fast-check';
import { expect, it } from 'vitest';
import { nameArbitrary } from '../../../../../test/support/nameArbitrary';
import { getNameFit, getNameIndexKeys, getNameIndexPrefixes } from '../nameMatching';

function isFoundByIndex(writtenName: string, knownName: string) {
  const keys = getNameIndexKeys(knownName);
  return getNameIndexPrefixes(writtenName).some((prefix) =>
    keys.some((key) => key.startsWith(prefix)),
  );
}

it('finds every known name that a written name fits', () => {
  const fittingPairs = fc
    .tuple(nameArbitrary, nameArbitrary)
    .filter((names) => getNameFit(...names) !== null);

  fc.assert(
    fc.property(fittingPairs, (names) => void expect(isFoundByIndex(...names)).toBe(true)),
    { seed: 4_444, numRuns: 2_000 },
  );
});

it.each([
  ['Omar B', 'Omar Haddad'],
  ['Omar Haddad', 'Sara Haddad'],
  ['Had', 'Omar Haddad'],
])('does not find %s in %s', (writtenName, knownName) => {
  expect(isFoundByIndex(writtenName, knownName)).toBe(false);
});
