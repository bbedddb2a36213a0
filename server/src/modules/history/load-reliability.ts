import {
  COUNTED_OUTCOMES,
  RELIABILITY_WINDOW,
  computeReliability,
  type Reliability,
} from '@arba/domain';
import type { EntityManager } from 'typeorm';
import type { SessionOutcomeEntity } from './session-outcome.entity';

export type OutcomeRow = Pick<SessionOutcomeEntity, 'userId' | 'sessionId' | 'outcome'>;

const COUNTED_OUTCOMES_SQL = `
  SELECT counted."userId", counted."sessionId", counted.outcome
  FROM unnest($1::uuid[]) AS person(id)
  CROSS JOIN LATERAL (
    SELECT * FROM session_outcomes
    WHERE "userId" = person.id AND outcome = ANY($2)
    ORDER BY "sessionStart" DESC, "sessionId" DESC
    LIMIT $3
  ) AS counted
  ORDER BY counted."sessionStart" DESC, counted."sessionId" DESC`;

/** The outcomes that make up the reliability of each of `userIds`, newest first. */
export function loadCountedOutcomes(db: EntityManager, userIds: string[]): Promise<OutcomeRow[]> {
  const uniqueIds = [...new Set(userIds)];
  return db.query(COUNTED_OUTCOMES_SQL, [uniqueIds, COUNTED_OUTCOMES, RELIABILITY_WINDOW]);
}

/** Uses one query, and has an entry for each of `userIds`. */
export async function loadReliability(
  db: EntityManager,
  userIds: string[],
): Promise<Map<string, Reliability>> {
  const rows = await loadCountedOutcomes(db, userIds);
  return new Map(
    userIds.map((userId) => {
      const outcomes = rows.filter((row) => row.userId === userId).map((row) => row.outcome);
      return [userId, computeReliability(outcomes)];
    }),
  );
}
