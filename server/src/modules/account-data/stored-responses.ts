import type { EntityManager } from 'typeorm';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';

/** What other people see of a deleted account. */
export const DELETED_PERSON = {
  kind: 'deleted',
  displayName: '',
  avatarId: null,
  photoUrl: null,
} as const;

interface StoredResponse {
  userId: string;
  key: string;
  json: string;
}

const FIND_RESPONSES_SQL = `
  SELECT "userId", key, body::text AS json FROM idempotency_keys
  WHERE "userId" <> $1 AND "mentionedIds" && $2`;

const UPDATE_RESPONSES_SQL = `
  UPDATE idempotency_keys AS stored SET body = changed.body
  FROM json_to_recordset($1) AS changed ("userId" uuid, key uuid, body json)
  WHERE (stored."userId", stored.key) = (changed."userId", changed.key)`;

/**
 * Removes the name and picture of `personId`, and the names of `linkedUserIds`, from the responses
 * stored for other people's writes. Deleting those rows would let a repeated write run twice.
 */
export async function anonymizeStoredResponses(
  db: EntityManager,
  personId: string,
  linkedUserIds: string[],
): Promise<void> {
  const hostMemberships = await db.findBy(GameMembershipEntity, {
    userId: personId,
    role: 'admin',
  });
  const hostedGameIds = hostMemberships.map((membership) => membership.sessionId);

  function anonymizeValue(this: Record<string, unknown>, key: string, value: unknown): unknown {
    if (this.id === personId && key in DELETED_PERSON) {
      return DELETED_PERSON[key as keyof typeof DELETED_PERSON];
    }
    if (key === 'displayName' && linkedUserIds.includes(String(this.id))) return '';
    if (key === 'hostName' && this.hostId === personId) return '';
    if (key === 'partyName' && hostedGameIds.includes(String(this.sessionId))) return '';
    return value;
  }

  const ids = [personId, ...linkedUserIds, ...hostedGameIds];
  const responses: StoredResponse[] = await db.query(FIND_RESPONSES_SQL, [personId, ids]);
  const changes = responses.map(({ json, ...primaryKey }) => ({
    ...primaryKey,
    body: JSON.parse(json, anonymizeValue),
  }));
  await db.query(UPDATE_RESPONSES_SQL, [JSON.stringify(changes)]);
}
