import type { LedgerSession } from '@arba/domain';
import { In, type EntityManager } from 'typeorm';
import { SessionEntity } from '#modules/sessions/session.entity';
import { loadPeople } from '#modules/users/user-views';
import { SplitEntity } from './split.entity';

/** Returns a lookup by id that throws for an id that is not in `items`. */
export function createLookup<Item extends { id: string }>(items: Item[]): (id: string) => Item {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = itemsById.get(id);
    if (!item) throw new Error(`No row was loaded for id ${id}.`);
    return item;
  };
}

export async function loadLedgerSessions(
  db: EntityManager,
  sessionIds: string[],
): Promise<LedgerSession[]> {
  const sessions = await db.find(SessionEntity, {
    select: {
      id: true,
      start: true,
      state: true,
      club: { id: true, name: true },
      group: { id: true, name: true },
    },
    where: { id: In(sessionIds) },
    relations: { club: true, group: true },
  });
  // What was paid for a cancelled session comes back from the desk, whoever paid for the court.
  const uncancelledIds = sessions.filter(({ state }) => state !== 'cancelled').map(({ id }) => id);
  const splits = await db.find(SplitEntity, {
    select: { sessionId: true, payeeId: true },
    where: { sessionId: In(uncancelledIds) },
  });
  const payeeIds = new Map(splits.map((split) => [split.sessionId, split.payeeId]));
  const payees = await loadPeople(
    db,
    splits.flatMap((split) => split.payeeId ?? []),
  );
  return sessions.map(({ id, start, club, group }) => ({
    id,
    start,
    clubName: club.name,
    groupName: group?.name ?? null,
    payee: payees.find((payee) => payee.id === payeeIds.get(id)) ?? null,
  }));
}
