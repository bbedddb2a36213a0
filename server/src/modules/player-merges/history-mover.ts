import { applyPayee } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, type EntityManager } from 'typeorm';
import { SessionOutcomeEntity } from '#modules/history/session-outcome.entity';
import { ChargeStore } from '#modules/ledger/charge-store';
import { DeskReceiptEntity } from '#modules/ledger/desk-receipt.entity';
import { SplitEntity } from '#modules/ledger/split.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import type { PlayerMerge } from './player-merge';

/** Where both have an outcome, one of them only brought a guest, and the other's outcome is kept. */
const COPY_OUTCOMES_SQL = `
  INSERT INTO session_outcomes ("sessionId", "userId", "sessionStart", outcome)
  SELECT "sessionId", $2, "sessionStart", outcome FROM session_outcomes WHERE "userId" = $1
  ON CONFLICT ("sessionId", "userId") DO UPDATE SET outcome = excluded.outcome
    WHERE session_outcomes.outcome = 'sponsored'`;

const REPLACE_IN_WORKINGS_SQL = `
  UPDATE splits SET working = replace(working::text, $1, $2)::jsonb WHERE "sessionId" = ANY($3)`;

async function moveOutcomes(
  db: EntityManager,
  { playerId, accountId }: PlayerMerge,
): Promise<void> {
  await db.query(COPY_OUTCOMES_SQL, [playerId, accountId]);
  await db.delete(SessionOutcomeEntity, { userId: playerId });
}

async function moveReceiptsAndSplits(db: EntityManager, merge: PlayerMerge): Promise<void> {
  const { playerId, accountId, sessionIds } = merge;
  const sessionId = In(sessionIds);
  await db.update(DeskReceiptEntity, { sessionId, playerId }, { playerId: accountId });
  await db.update(DeskReceiptEntity, { sessionId, userId: playerId }, { userId: accountId });
  await db.update(SplitEntity, { sessionId, payeeId: playerId }, { payeeId: accountId });
  await db.query(REPLACE_IN_WORKINGS_SQL, [playerId, accountId, sessionIds]);
}

/** Gives an account the results and the balance of a name-only player. No amount changes. */
@Injectable()
export class HistoryMover {
  constructor(private readonly chargeStore: ChargeStore) {}

  async moveHistory(work: UnitOfWork, merge: PlayerMerge): Promise<void> {
    await moveOutcomes(work.db, merge);
    await moveReceiptsAndSplits(work.db, merge);
    await this.moveCharges(work, merge);
  }

  private async moveCharges(work: UnitOfWork, merge: PlayerMerge): Promise<void> {
    const { playerId, accountId, sessionIds } = merge;
    const replaceId = (id: string): string => (id === playerId ? accountId : id);
    const splits = await work.db.findBy(SplitEntity, { sessionId: In(sessionIds) });
    const payeeIds = new Map(splits.map((split) => [split.sessionId, split.payeeId]));
    const ledger = await this.chargeStore.lockLedger(work.db, sessionIds);

    const charges = ledger.charges.flatMap((charge) => {
      const ids = { userId: replaceId(charge.userId), playerId: replaceId(charge.playerId) };
      return applyPayee([{ ...charge, ...ids }], payeeIds.get(charge.sessionId) ?? null);
    });
    await this.chargeStore.saveCharges(work, ledger, charges, 'charge.reassigned');
  }
}
