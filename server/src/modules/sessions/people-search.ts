import type { Page, PageQuery, Person } from '@arba/domain';
import type { SelectQueryBuilder } from 'typeorm';
import { buildNameSearchSql } from '#modules/users/name-search';
import { toPerson } from '#modules/users/user-views';
import type { UserEntity } from '#modules/users/user.entity';
import { createPage, decodeCursor, loadPage, mapPage } from '#platform/database/pagination';

type SearchQuery = PageQuery & { search: string };

/** One page, by name, of the users in `builder` whose name contains `query.search`. */
export async function searchPeople(
  builder: SelectQueryBuilder<UserEntity>,
  query: SearchQuery,
): Promise<Page<Person>> {
  const { search } = query;
  if (search) {
    builder.andWhere(buildNameSearchSql(`fold_name(${builder.alias}.displayName)`), { search });
  }
  return mapPage(await loadPage(builder, query, ['displayName', 'id']), toPerson);
}

/** `searchPeople` from an index, for a `builder` that joins one group's memberships as `member`. */
export async function searchGroupMembers(
  builder: SelectQueryBuilder<UserEntity>,
  { search, cursor, limit }: SearchQuery,
): Promise<Page<Person>> {
  builder.orderBy('member.foldedName').addOrderBy('member.userId');
  if (search) builder.andWhere(buildNameSearchSql('member.foldedName'), { search });
  if (cursor) {
    const [name, userId] = decodeCursor(cursor, 2);
    builder.andWhere('(member.foldedName, member.userId) > (fold_name(:name), :userId)', {
      name,
      userId,
    });
  }
  const users = await builder.limit(limit + 1).getMany();
  const page = createPage(users, limit, (user) => [user.displayName, user.id]);
  return mapPage(page, toPerson);
}
