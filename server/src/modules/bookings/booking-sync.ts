import { isActive, isBooked, isHoldExpired, reconcileBooking } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { LessThanOrEqual } from 'typeorm';
import {
  SessionCommandsService,
  type SessionChange,
} from '#modules/sessions/session-commands.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import { Sweeper } from '#platform/jobs/sweeper';
import { BookingsService } from './bookings.service';
import { CourtRequestEntity } from './court-request.entity';
import { findActiveRequest, lockRequest } from './request-queries';

const SWEEP_BATCH_SIZE = 200;

/** Keeps each request consistent with its session and with the clock. */
@Injectable()
export class BookingSync {
  constructor(
    commands: SessionCommandsService,
    private readonly sweeper: Sweeper,
    private readonly bookings: BookingsService,
  ) {
    commands.addListener((work, change) => this.reconcileRequest(work, change));
    sweeper.registerSweep((work) => this.expireHolds(work));
  }

  private async reconcileRequest(
    work: UnitOfWork,
    { after, events }: SessionChange,
  ): Promise<void> {
    if (!events.some(({ type }) => type === 'updated' || type === 'cancelled')) return;
    const request = await findActiveRequest(work.db, after.id);
    if (!request) return;

    const change = reconcileBooking(request, after);
    if (change) return this.bookings.applyChange(work, request, change);

    const { priceFils } = request;
    const isPriceFixed = isBooked(request) && priceFils !== null && isActive(after);
    if (isPriceFixed && after.courtCostFils !== priceFils) {
      throw new ApiError('cost_fixed_by_club', { priceFils });
    }
  }

  private async expireHolds({ db, now }: UnitOfWork): Promise<void> {
    const dueRequests = await db.find(CourtRequestEntity, {
      select: { id: true },
      where: { holdExpiresAt: LessThanOrEqual(now) },
      take: SWEEP_BATCH_SIZE,
    });
    await this.sweeper.processEach(dueRequests, async (work, { id }) => {
      const request = await lockRequest(work.db, id);
      if (isHoldExpired(request, work.now)) {
        await this.bookings.applyChange(work, request, { kind: 'expired' });
      }
    });
  }
}
