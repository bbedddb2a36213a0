import {
  isActive,
  splitSessionCost,
  sumBy,
  type DeskReceipt,
  type SessionState,
  type SplitSession,
} from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { formatInstant } from '#modules/sessions/session-view-sql';
import { markPrepared } from '#platform/database/prepared-statements';

export type DeskSignup = SplitSession['signups'][number] & { displayName: string };

/** What the club desk needs of a session and its ledger. */
export interface DeskSession extends SplitSession, Pick<SessionState, 'state'> {
  id: string;
  /** Ordered by `userId`, and without standby. */
  signups: DeskSignup[];
  /** What is outstanding of each stored charge, by its player. */
  outstanding: { userId: string; amountFils: number }[];
  receipts: DeskReceipt[];
  isPaidByMember: boolean;
}

export interface DeskAmount {
  playerId: string;
  /** Still to collect after the receipt; negative if too much was paid. Provisional until the finish. */
  dueFils: number;
  /** Null while the player is not ticked as paid. */
  receiptFils: number | null;
}

/** A large club's day has hundreds of signups and charges, which are slow to load as entities. */
const DESK_SESSIONS_SQL = markPrepared(`
  SELECT id, state, "courtCostFils", ${formatInstant('start')} AS start,
    (SELECT to_json(rules) FROM rules WHERE id = session."rulesId") AS rules,
    (SELECT COALESCE(json_agg(signup), '[]') FROM (
      SELECT "userId", status, "isReplaced", ${formatInstant('"checkInAt"')} AS "checkInAt",
        (SELECT "displayName" FROM users WHERE id = "userId")
      FROM signups WHERE "sessionId" = session.id AND status <> 'standby' ORDER BY "userId"
    ) AS signup) AS signups,
    (SELECT COALESCE(json_agg(charge), '[]') FROM (
      SELECT "playerId" AS "userId", "outstandingFils" AS "amountFils"
      FROM charges WHERE "sessionId" = session.id
    ) AS charge) AS outstanding,
    (SELECT COALESCE(json_agg(receipt), '[]') FROM desk_receipts AS receipt
      WHERE "sessionId" = session.id) AS receipts,
    (SELECT "payeeId" FROM splits WHERE "sessionId" = session.id) IS NOT NULL AS "isPaidByMember"
  FROM sessions AS session WHERE id = ANY($1)`);

export function loadDeskSessions(db: EntityManager, sessionIds: string[]): Promise<DeskSession[]> {
  return db.query(DESK_SESSIONS_SQL, [sessionIds]);
}

/** Before the finish, amounts follow the provisional split. A player with no entry has nothing due. */
export function getDeskAmounts(session: DeskSession): DeskAmount[] {
  const { receipts, isPaidByMember } = session;
  const outstanding = isActive(session) ? splitSessionCost(session).charges : session.outstanding;
  const playerIds = new Set([
    ...outstanding.map((line) => line.userId),
    ...receipts.map((receipt) => receipt.playerId),
  ]);
  return [...playerIds].map((playerId) => {
    const receipt = receipts.find((candidate) => candidate.playerId === playerId);
    const lines = outstanding.filter((line) => line.userId === playerId);
    const dueFils = sumBy(lines, (line) => line.amountFils) - (receipt?.pendingFils ?? 0);
    return {
      playerId,
      dueFils: isPaidByMember ? 0 : dueFils,
      receiptFils: receipt?.amountFils ?? null,
    };
  });
}
