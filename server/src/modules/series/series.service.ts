import {
  addDaysTo,
  getSeriesHorizon,
  isSeriesDay,
  toGstDate,
  type GstDate,
  type Series,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { LessThan, type EntityManager } from 'typeorm';

import { requireVisibleClub } from '#modules/clubs/club-visibility';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { Sweeper } from '#platform/jobs/sweeper';
import { LiveUpdates } from '#platform/live/live-updates';

import { OccurrencesService } from './occurrences.service';
import { SeriesOccurrenceEntity } from './series-occurrence.entity';
import { lockSeries } from './series-queries';
import { getSeriesView } from './series-views';
import { SeriesEntity } from './series.entity';

const SWEEP_BATCH_SIZE = 50;

async function loadOccurrence(
  db: EntityManager,
  { id, date }: { id: string; date: GstDate },
): Promise<SeriesOccurrenceEntity> {
  const [occurrence] = await db.find(SeriesOccurrenceEntity, {
    where: { seriesId: id, date },
    relations: { session: true },
  });
  if (!occurrence) throw new ApiError('not_found');
  return occurrence;
}

@Injectable()
export class SeriesService {
  constructor(
    private readonly occurrences: OccurrencesService,
    private readonly commands: SessionCommandsService,
    private readonly live: LiveUpdates,
    private readonly sweeper: Sweeper,
  ) {
    sweeper.registerSweep((work) => this.sweepDueSeries(work));
  }

  async createSeries(context: RequestContext<'createSeries'>): Promise<Series> {
    const { db, now, userId, params } = context;
    const { fromDate = toGstDate(now), ...plan } = context.body;
    await requireVisibleClub(db, userId, plan.clubId);
    const series = await db.save(SeriesEntity, {
      ...plan,
      groupId: params.id,
      firstDate: fromDate,
      plannedUntil: getSeriesHorizon(now),
      createdAt: now,
    });
    await this.occurrences.createOccurrences(context, series, fromDate);
    this.publishSeries(context, series);
    return getSeriesView(context, series.id);
  }

  updateSeries(context: RequestContext<'updateSeries'>): Promise<Series> {
    const { db, now, userId } = context;
    const { fromDate = toGstDate(now), ...plan } = context.body;
    return this.changeSeries(context, async (series) => {
      // A series stores one plan, so the days before `fromDate` must already have their sessions.
      if (fromDate > getSeriesHorizon(now)) {
        throw ApiError.forFields({ fromDate: { code: 'beyond_series_horizon' } });
      }
      if (plan.clubId !== series.clubId) await requireVisibleClub(db, userId, plan.clubId);
      await db.update(SeriesEntity, series.id, plan);
      await this.occurrences.updateOccurrences(context, { ...series, ...plan }, fromDate);
    });
  }

  endSeries(context: RequestContext<'endSeries'>): Promise<Series> {
    return this.changeSeries(context, (series) => this.markEnded(context, series));
  }

  skipOccurrence(context: RequestContext<'skipSeriesOccurrence'>): Promise<Series> {
    return this.changeSeries(context, async () => {
      const { sessionId } = await loadOccurrence(context.db, context.params);
      await this.commands.applyCommands(context, sessionId, { type: 'cancel' });
    });
  }

  restoreOccurrence(context: RequestContext<'restoreSeriesOccurrence'>): Promise<Series> {
    const { db, params } = context;
    return this.changeSeries(context, async (series) => {
      if (!isSeriesDay(series, params.date)) throw new ApiError('not_found');
      const occurrence = await loadOccurrence(db, params);
      if (occurrence.session.state === 'cancelled')
        await this.occurrences.replaceSession(context, series, occurrence);
    });
  }

  /** Runs `change` on the route's series under its lock, and answers with the result. */
  private async changeSeries(
    context: CallerContext & { params: { id: string } },
    change: (series: SeriesEntity) => Promise<void>,
  ): Promise<Series> {
    const series = await lockSeries(context.db, context.params.id);
    if (series.isEnded) throw new ApiError('series_ended');
    await change(series);
    this.publishSeries(context, series);
    return getSeriesView(context, series.id);
  }

  private async markEnded(work: UnitOfWork, series: SeriesEntity): Promise<void> {
    await work.db.update(SeriesEntity, series.id, { isEnded: true });
    await this.occurrences.cancelUnopenedSessions(work, series);
  }

  private publishSeries(work: UnitOfWork, { id, groupId }: SeriesEntity): void {
    this.live.publish(work, [groupId], { topic: 'session', ids: [id, groupId] });
  }

  private async sweepDueSeries({ db, now }: UnitOfWork): Promise<void> {
    const dueSeries = await db.find(SeriesEntity, {
      select: { id: true },
      where: { isEnded: false, plannedUntil: LessThan(getSeriesHorizon(now)) },
      take: SWEEP_BATCH_SIZE,
    });
    await this.sweeper.processEach(dueSeries, (work, { id }) => this.extendSeries(work, id));
  }

  /** A series ends by itself once its group has no admin left who could end it. */
  private async extendSeries(work: UnitOfWork, id: string): Promise<void> {
    const series = await lockSeries(work.db, id);
    if (series.isEnded) return;
    if (await work.db.existsBy(MembershipEntity, { groupId: series.groupId, role: 'admin' })) {
      await this.occurrences.createOccurrences(work, series, addDaysTo(series.plannedUntil, 1));
    } else {
      await this.markEnded(work, series);
    }
    this.publishSeries(work, series);
  }
}
