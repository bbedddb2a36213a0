import {
  isSeriesDay,
  isSignupOpen,
  type Instant,
  type Page,
  type Series,
  type SeriesOccurrence,
  type SeriesSummary,
} from '@arba/domain';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';

import { GroupEntity } from '#modules/groups/group.entity';
import { RulesEntity } from '#modules/rules/rules.entity';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { CallerContext, RequestContext } from '#platform/http/route';

import type { SeriesOccurrenceEntity } from './series-occurrence.entity';
import { findComingOccurrences } from './series-queries';
import { SeriesEntity } from './series.entity';

function selectSeries(db: EntityManager): SelectQueryBuilder<SeriesEntity> {
  return db.createQueryBuilder(SeriesEntity, 'series').innerJoinAndSelect('series.club', 'club');
}

function toSeriesSummary({
  club,
  plannedUntil,
  createdAt,
  ...series
}: SeriesEntity): SeriesSummary {
  return { ...series, clubName: club.name };
}

function toOccurrence({ date, session }: SeriesOccurrenceEntity, now: Instant): SeriesOccurrence {
  return {
    date,
    sessionId: session.id,
    start: session.start,
    opensAt: isSignupOpen(session, now) ? null : session.opensAt,
    isSkipped: session.state === 'cancelled',
  };
}

export async function getSeriesView(context: CallerContext, id: string): Promise<Series> {
  const { db } = context;
  const series = await selectSeries(db).where({ id }).getOneOrFail();
  const group = await db.findOneByOrFail(GroupEntity, { id: series.groupId });
  const rules = await db.findOneByOrFail(RulesEntity, { id: group.rulesId });
  const occurrences = (await findComingOccurrences(context, series))
    .map((occurrence) => toOccurrence(occurrence, context.now))
    .filter(({ isSkipped, date }) => !isSkipped || (!series.isEnded && isSeriesDay(series, date)));
  const role = context.role === 'admin' ? 'admin' : 'player';
  return { ...toSeriesSummary(series), groupName: group.name, rules, role, occurrences };
}

export async function listSeriesViews({
  db,
  params,
  query,
}: RequestContext<'listSeries'>): Promise<Page<SeriesSummary>> {
  const builder = selectSeries(db).where('series.groupId = :id AND NOT series.isEnded', params);
  return mapPage(await loadPage(builder, query, ['createdAt', 'id']), toSeriesSummary);
}
