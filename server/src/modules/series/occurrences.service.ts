import {
  getOccurrenceChanges,
  getSeriesHorizon,
  hasStarted,
  isActive,
  isBooked,
  isSeriesDay,
  isSignupOpen,
  listSeriesDates,
  planOccurrence,
  type GstDate,
  type OccurrencePlan,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, type EntityManager } from 'typeorm';

import { BookingsService } from '#modules/bookings/bookings.service';
import { findActiveRequest } from '#modules/bookings/request-queries';
import { selectConnectedClubs } from '#modules/clubs/club-visibility';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import { lockSession } from '#modules/sessions/session-storage';
import { SessionsService } from '#modules/sessions/sessions.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';

import { SeriesOccurrenceEntity } from './series-occurrence.entity';
import { findComingOccurrences } from './series-queries';
import { SeriesEntity } from './series.entity';

async function isCostFixedByClub(db: EntityManager, sessionId: string): Promise<boolean> {
  const request = await findActiveRequest(db, sessionId);
  return request !== null && isBooked(request) && request.priceFils !== null;
}

/** Keeps the sessions of a series consistent with it. The caller has called `lockSeries`. */
@Injectable()
export class OccurrencesService {
  constructor(
    private readonly sessions: SessionsService,
    private readonly commands: SessionCommandsService,
    private readonly bookings: BookingsService,
  ) {}

  /** Creates a session for each day from `fromDate` to the horizon that has never had one. */
  async createOccurrences(
    work: UnitOfWork,
    series: SeriesEntity,
    fromDate: GstDate,
  ): Promise<void> {
    const { db, now } = work;
    const dates = listSeriesDates(series, fromDate, now).filter((date) => date >= series.firstDate);
    const existing = await db.findBy(SeriesOccurrenceEntity, {
      seriesId: series.id,
      date: In(dates),
    });
    const existingDates = new Set(existing.map((occurrence) => occurrence.date));

    for (const date of dates.filter((candidate) => !existingDates.has(candidate))) {
      const plan = planOccurrence(series, date);
      const sessionId = await this.insertSession(work, series.groupId, plan);
      await db.insert(SeriesOccurrenceEntity, { seriesId: series.id, date, sessionId, plan });
    }
    await db.update(SeriesEntity, series.id, { plannedUntil: getSeriesHorizon(now) });
  }

  /** Applies the series' plan to its coming sessions from `fromDate` on. */
  async updateOccurrences(
    work: UnitOfWork,
    series: SeriesEntity,
    fromDate: GstDate,
  ): Promise<void> {
    for (const occurrence of await findComingOccurrences(work, series)) {
      if (occurrence.date >= fromDate) await this.updateOccurrence(work, series, occurrence);
    }
    await this.createOccurrences(work, series, fromDate);
  }

  async replaceSession(
    work: UnitOfWork,
    { groupId }: SeriesEntity,
    { seriesId, date, plan }: SeriesOccurrenceEntity,
  ): Promise<void> {
    const sessionId = await this.insertSession(work, groupId, plan);
    await work.db.update(SeriesOccurrenceEntity, { seriesId, date }, { sessionId });
  }

  async cancelUnopenedSessions(work: UnitOfWork, series: SeriesEntity): Promise<void> {
    for (const { sessionId } of await findComingOccurrences(work, series)) {
      const session = await lockSession(work.db, sessionId);
      if (isActive(session) && !isSignupOpen(session, work.now)) {
        await this.commands.applyCommands(work, sessionId, { type: 'cancel' });
      }
    }
  }

  private async insertSession(
    work: UnitOfWork,
    groupId: string,
    plan: OccurrencePlan,
  ): Promise<string> {
    const sessionId = await this.sessions.insertSession(work, { ...plan, groupId });
    await this.requestCourtsIfConnected(work, sessionId, plan.clubId);
    return sessionId;
  }

  private async updateOccurrence(
    work: UnitOfWork,
    series: SeriesEntity,
    { sessionId, date, plan: previousPlan }: SeriesOccurrenceEntity,
  ): Promise<void> {
    const { db, now } = work;
    const session = await lockSession(db, sessionId);
    if (isActive(session) && !isSeriesDay(series, date)) {
      await this.commands.applyCommands(work, sessionId, { type: 'cancel' });
      await db.delete(SeriesOccurrenceEntity, { sessionId });
      return;
    }

    const plan = planOccurrence(series, date);
    if (hasStarted(plan, now)) return;
    // A skipped occurrence takes the plan too, in case it is restored.
    await db.update(SeriesOccurrenceEntity, { sessionId }, { plan });
    if (!isActive(session)) return;

    const changes = getOccurrenceChanges(session, previousPlan, plan, now);
    const keepsBooking = !(
      changes.clubId ||
      changes.start ||
      changes.durationMin ||
      changes.courts
    );
    // A confirmed price differs from the plan without being an edit, and ends with its booking.
    if (await isCostFixedByClub(db, sessionId)) {
      changes.courtCostFils = keepsBooking ? session.courtCostFils : plan.courtCostFils;
    }

    await this.commands.applyCommands(work, sessionId, { type: 'update', changes });
    if (changes.clubId) await this.requestCourtsIfConnected(work, sessionId, changes.clubId);
  }

  private async requestCourtsIfConnected(
    work: UnitOfWork,
    sessionId: string,
    clubId: string,
  ): Promise<void> {
    const isConnected = await selectConnectedClubs(work.db).andWhere({ id: clubId }).getExists();
    if (isConnected) await this.bookings.requestCourts(work, sessionId);
  }
}
