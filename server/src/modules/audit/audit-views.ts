import type { AuditEntry, AuditValues, Page, PageQuery } from '@arba/domain';
import { In, type EntityManager } from 'typeorm';
import { ClubEntity } from '#modules/clubs/club.entity';
import { SessionEntity } from '#modules/sessions/session.entity';
import { loadPeople } from '#modules/users/user-views';
import { loadPage, mapPage } from '#platform/database/pagination';
import { AuditEntryEntity } from './audit-entry.entity';

function getValueIds(values: AuditValues | null): (string | null | undefined)[] {
  return [values?.userId, values?.playerId, values?.payeeId, values?.ownerId, values?.clubId];
}

/** The ids of the people and clubs that `entry` refers to. */
function getNamedIds({ actorId, subjectId, before, after }: AuditEntryEntity): string[] {
  return [actorId, subjectId, ...getValueIds(before), ...getValueIds(after)].flatMap(
    (id) => id ?? [],
  );
}

export async function listAuditEntries(
  { db, query }: { db: EntityManager; query: PageQuery },
  scope: { groupId: string } | { sessionId: string },
): Promise<Page<AuditEntry>> {
  const builder = db.createQueryBuilder(AuditEntryEntity, 'entry').where(scope);
  const page = await loadPage(builder, query, ['sequence'], 'DESC');

  const namedIds = [...new Set(page.items.flatMap(getNamedIds))];
  const people = await loadPeople(db, namedIds);
  const clubs = await db.find(ClubEntity, {
    select: { id: true, name: true },
    where: { id: In(namedIds) },
  });
  const sessions = await db.find(SessionEntity, {
    select: { id: true, start: true },
    where: { id: In(page.items.flatMap((entry) => entry.sessionId ?? [])) },
  });
  const namesById = new Map([
    ...people.map((person) => [person.id, person.displayName] as const),
    ...clubs.map((club) => [club.id, club.name] as const),
  ]);

  return mapPage(page, (row) => {
    const { sequence, ...entry } = row;
    return {
      ...entry,
      actor: people.find((person) => person.id === entry.actorId) ?? null,
      sessionStart: sessions.find((session) => session.id === entry.sessionId)?.start ?? null,
      names: Object.fromEntries(getNamedIds(row).map((id) => [id, namesById.get(id) ?? ''])),
    };
  });
}
