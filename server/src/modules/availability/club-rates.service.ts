import { MAX_CLUB_RATES, type ClubRate, type ClubRateInput, type Page } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { ClubsService } from '#modules/clubs/clubs.service';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { requireKnownGroup } from './club-groups';
import { ClubRateEntity } from './club-rate.entity';

function toClubRate({ id, groupId, groupName, hours, rateFils }: ClubRateEntity): ClubRate {
  return { id, groupId, groupName, hours, rateFils };
}

function loadRate(
  { db }: UnitOfWork,
  params: { id: string; rateId: string },
): Promise<ClubRateEntity> {
  return db.findOneByOrFail(ClubRateEntity, { clubId: params.id, id: params.rateId });
}

@Injectable()
export class ClubRatesService {
  constructor(private readonly clubs: ClubsService) {}

  async listRates({ db, params, query }: RequestContext<'listClubRates'>): Promise<Page<ClubRate>> {
    const builder = db.createQueryBuilder(ClubRateEntity, 'rate').where({ clubId: params.id });
    return mapPage(await loadPage(builder, query, ['sequence'], 'DESC'), toClubRate);
  }

  async createRate(context: RequestContext<'createClubRate'>): Promise<ClubRate> {
    const { db, params, body } = context;
    if ((await db.countBy(ClubRateEntity, { clubId: params.id })) >= MAX_CLUB_RATES) {
      throw new ApiError('too_many', { limit: MAX_CLUB_RATES });
    }
    return this.saveRate(context, params.id, body);
  }

  async updateRate(context: RequestContext<'updateClubRate'>): Promise<ClubRate> {
    const { id, clubId } = await loadRate(context, context.params);
    return this.saveRate(context, clubId, { ...context.body, id });
  }

  async deleteRate(context: RequestContext<'deleteClubRate'>): Promise<void> {
    const { id, clubId } = await loadRate(context, context.params);
    await context.db.delete(ClubRateEntity, { id });
    this.clubs.publishClub(context, clubId);
  }

  private async saveRate(
    work: UnitOfWork,
    clubId: string,
    rate: ClubRateInput & { id?: string },
  ): Promise<ClubRate> {
    await requireKnownGroup(work.db, clubId, rate.groupId);
    const { id } = await work.db.save(ClubRateEntity, { ...rate, clubId });
    this.clubs.publishClub(work, clubId);
    return toClubRate(await loadRate(work, { id: clubId, rateId: id }));
  }
}
