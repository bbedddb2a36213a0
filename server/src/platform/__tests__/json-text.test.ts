import { expect, it } from 'vitest';
import { joinJsonPage } from '../http/json-text';

it.each([
  ['no items', []],
  ['mixed scripts', ['Omar', 'مريم', '🎾']],
  ['only three-byte characters', ['漢'.repeat(1_000)]],
])('encodes a page of %s as UTF-8', (_, items) => {
  const rows = items.map((item) => ({ json: JSON.stringify(item) }));

  const buffer = joinJsonPage({ items: rows, nextCursor: null }).toBuffer();

  expect(buffer.toString()).toBe(JSON.stringify({ items, nextCursor: null }));
});
