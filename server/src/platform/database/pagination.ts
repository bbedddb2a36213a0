import type { Page, PageQuery } from '@arba/domain';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { ApiError } from '#platform/http/api-error';

const CURSOR_SEPARATOR = '\n';

/** Returns the `keyCount` sort-key values that `createPage` put in a cursor. */
export function decodeCursor(cursor: string, keyCount: number): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR);
  if (values.length !== keyCount) throw ApiError.forFields({ cursor: { code: 'invalid_value' } });
  return values;
}

/** Makes a page from up to `limit + 1` rows; the extra row shows that another page follows. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || !lastRow) return { items, nextCursor: null };
  const nextCursor = Buffer.from(getSortKey(lastRow).join(CURSOR_SEPARATOR)).toString('base64url');
  return { items, nextCursor };
}

/** Loads one page by keyset. `sortKeys` are properties of the root entity, unique together. */
export async function loadPage<Entity extends ObjectLiteral>(
  builder: SelectQueryBuilder<Entity>,
  { cursor, limit }: PageQuery,
  sortKeys: (keyof Entity & string)[],
  direction: 'ASC' | 'DESC' = 'ASC',
): Promise<Page<Entity>> {
  const columns = sortKeys.map((key) => `${builder.alias}.${key}`);
  if (cursor) {
    const operator = direction === 'ASC' ? '>' : '<';
    builder.andWhere(`(${columns.join(', ')}) ${operator} (:...cursorValues)`, {
      cursorValues: decodeCursor(cursor, sortKeys.length),
    });
  }
  columns.forEach((column) => builder.addOrderBy(column, direction));
  const rows = await builder.limit(limit + 1).getMany();
  return createPage(rows, limit, (row) => sortKeys.map((key) => row[key]));
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
