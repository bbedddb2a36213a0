import type { NamedItem, Page } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { GroupEntity } from '#modules/groups/group.entity';
import { loadPage, mapPage } from '#platform/database/pagination';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { ClubGroupEntity } from './club-group.entity';

export async function recordClubGroup(
  db: EntityManager,
  clubGroup: ClubGroupEntity,
): Promise<void> {
  await db
    .createQueryBuilder()
    .insert()
    .into(ClubGroupEntity)
    .values(clubGroup)
    .orIgnore()
    .execute();
}

export async function listClubGroups({
  db,
  params,
  query,
}: RequestContext<'listClubGroups'>): Promise<Page<NamedItem>> {
  const builder = db
    .createQueryBuilder(GroupEntity, 'group')
    .where('group.id IN (SELECT "groupId" FROM club_groups WHERE "clubId" = :id)', params);
  return mapPage(await loadPage(builder, query, ['name', 'id']), ({ id, name }) => ({ id, name }));
}

/** A club knows only the groups that have asked it for courts; any other `groupId` throws 404. */
export async function requireKnownGroup(
  db: EntityManager,
  clubId: string,
  groupId: string | null,
): Promise<void> {
  if (groupId && !(await db.existsBy(ClubGroupEntity, { clubId, groupId }))) {
    throw new ApiError('not_found');
  }
}
