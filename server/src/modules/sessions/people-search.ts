import type { Page, PageQuery, Person } from '@arba/domain';
import type { SelectQueryBuilder } from 'typeorm';
import { buildNameSearchSql } from '#modules/users/name-search';
import { toPerson } from '#modules/users/user-views';
import type { UserEntity } from '#modules/users/user.entity';
import { loadPage, mapPage } from '#platform/database/pagination';

/** One page, by name, of the users in `builder` whose name contains `query.search`. */
export async function searchPeople(
  builder: SelectQueryBuilder<UserEntity>,
  query: PageQuery & { search: string },
): Promise<Page<Person>> {
  const { search } = query;
  if (search) builder.andWhere(buildNameSearchSql(`${builder.alias}.displayName`), { search });
  return mapPage(await loadPage(builder, query, ['displayName', 'id']), toPerson);
}
