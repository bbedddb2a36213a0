import { sumBilledTo, type DeskReceipt } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { ClubEntity } from '#modules/clubs/club.entity';
import { NoticesService } from '#modules/notices/notices.service';
import {
  SessionCommandsService,
  type SessionChange,
} from '#modules/sessions/session-commands.service';
import type { StoredSession } from '#modules/sessions/session-storage';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { DeskReceiptEntity } from './desk-receipt.entity';
import { DeskReceiptsService } from './desk-receipts.service';

/** Handles desk payments for a session that is then cancelled or moved to another club. */
@Injectable()
export class DeskRefundsListener {
  constructor(
    commands: SessionCommandsService,
    private readonly deskReceipts: DeskReceiptsService,
    private readonly notices: NoticesService,
  ) {
    commands.addListener((work, change) => this.handleChange(work, change));
  }

  private async handleChange(
    work: UnitOfWork,
    { before, after, events }: SessionChange,
  ): Promise<void> {
    const hasClubChanged = after.clubId !== before.clubId;
    if (!hasClubChanged && !events.some(({ type }) => type === 'cancelled')) return;
    const receipts = await work.db.findBy(DeskReceiptEntity, { sessionId: before.id });
    if (receipts.length === 0) return;

    await this.sendRefundNotices(work, before, receipts);
    // The new club has not received this money, so the receipts must not reduce what is due there.
    if (hasClubChanged) await this.deskReceipts.deleteReceipts(work, before, receipts);
  }

  private async sendRefundNotices(
    work: UnitOfWork,
    { id: sessionId, groupId, clubId }: StoredSession,
    receipts: DeskReceipt[],
  ): Promise<void> {
    const { name: clubName } = await work.db.findOneByOrFail(ClubEntity, { id: clubId });
    for (const userId of new Set(receipts.map((receipt) => receipt.userId))) {
      const amountFils = sumBilledTo(userId, [], receipts).pendingDeskFils;
      await this.notices.sendNotice(work, [userId], {
        kind: 'deskRefundDue',
        sessionId,
        groupId,
        params: { amountFils, clubName },
      });
    }
  }
}
