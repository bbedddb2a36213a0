import { expect, it } from 'vitest';
import { mergeRecipients } from '../recipients';

const excludeFromGroup = (...excludedIds: string[]) => ({ groupId: 'group', excludedIds });

it.each([
  [['a'], ['b'], ['a', 'b']],
  [['a'], excludeFromGroup('a', 'b'), excludeFromGroup('b')],
  [excludeFromGroup('a', 'b'), ['a'], excludeFromGroup('b')],
  [excludeFromGroup('a', 'b'), excludeFromGroup('b', 'c'), excludeFromGroup('b')],
])('merges %j and %j into %j', (left, right, expected) => {
  expect(mergeRecipients(left, right)).toEqual(expected);
});
