import type { Page, PageQuery, Person } from '@arba/domain';
import type { SelectQueryBuilder } from 'typeorm';
import { buildNameSearchSql } from '#modules/users/name-search';
import { toPerson } from '#modules/users/user-views';
import type { UserEntity } from '#modules/users/user.entity';
import { createPage, decodeCursor, mapPage } from '#platform/database/pagination';

/**
 * One page, by name, of the users aliased `person` whose name contains `search`. The last
 * parameter can name indexed columns that hold the same folded name and id.
 */
export async function searchPeople(
  builder: SelectQueryBuilder<UserEntity>,
  { search, cursor, limit }: PageQuery & { search: string },
  [foldedNameSql, idSql] = ['fold_name(person.displayName)', 'person.id'],
): Promise<Page<Person>> {
  if (search) builder.andWhere(buildNameSearchSql(foldedNameSql), { search });
  if (cursor) {
    const [cursorName, cursorId] = decodeCursor(cursor, 2);
    builder.andWhere(`(${foldedNameSql}, ${idSql}) > (fold_name(:cursorName), :cursorId)`, {
      cursorName,
      cursorId,
    });
  }
  const users = await builder
    .orderBy(foldedNameSql)
    .addOrderBy(idSql)
    .limit(limit + 1)
    .getMany();
  return mapPage(
    createPage(users, limit, (user) => [user.displayName, user.id]),
    toPerson,
  );
}
