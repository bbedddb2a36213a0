import type { Account, Person } from '@arba/domain';
import { In, type EntityManager } from 'typeorm';
import { UserEntity } from './user.entity';

export function toPerson({ id, kind, displayName, level, avatarId, photoUrl }: UserEntity): Person {
  return { id, kind, displayName, level, avatarId, photoUrl };
}

export function toAccount(user: UserEntity): Account {
  const { email, role, look, locale, pushToken } = user;
  return { ...toPerson(user), email, role, look, locale, pushToken };
}

/** Loads the people that a response refers to by id, in one query. */
export async function loadPeople(db: EntityManager, userIds: string[]): Promise<Person[]> {
  const users = await db.findBy(UserEntity, { id: In([...new Set(userIds)]) });
  return users.map(toPerson);
}
