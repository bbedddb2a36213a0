import type { Account, Person } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { markPrepared } from '#platform/database/prepared-statements';
import type { UserEntity } from './user.entity';

const LOAD_PEOPLE_SQL = markPrepared(
  'SELECT id, kind, "displayName", level, "avatarId", "photoUrl" FROM users WHERE id = ANY($1)',
);

export function toPerson({ id, kind, displayName, level, avatarId, photoUrl }: UserEntity): Person {
  return { id, kind, displayName, level, avatarId, photoUrl };
}

export function toAccount(user: UserEntity): Account {
  const { email, role, look, locale, pushToken } = user;
  return { ...toPerson(user), email, role, look, locale, pushToken };
}

/** Loads the people that a response refers to by id, in one query. */
export async function loadPeople(db: EntityManager, userIds: string[]): Promise<Person[]> {
  if (userIds.length === 0) return [];
  return db.query(LOAD_PEOPLE_SQL, [[...new Set(userIds)]]);
}
