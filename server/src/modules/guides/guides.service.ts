import {
  EMPTY_GUIDE,
  clubGuideSchema,
  isGuideEmpty,
  type ClubGuide,
  type ClubGuideContent,
  type Page,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { requireVisibleClub } from '#modules/clubs/club-visibility';
import { lockGroup } from '#modules/groups/lock-group';
import { ImagesService } from '#modules/images/images.service';
import { loadPage, mapPage } from '#platform/database/pagination';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { ClubGuideEntity } from './club-guide.entity';

type GuideContext = Omit<RequestContext<'getClubGuide'>, 'body'>;

function selectGuides(db: EntityManager, groupId: string): SelectQueryBuilder<ClubGuideEntity> {
  return db
    .createQueryBuilder(ClubGuideEntity, 'guide')
    .innerJoinAndSelect('guide.club', 'club')
    .where({ groupId });
}

@Injectable()
export class GuidesService {
  constructor(
    private readonly images: ImagesService,
    private readonly live: LiveUpdates,
  ) {}

  async listGuides({
    db,
    params,
    query,
  }: RequestContext<'listClubGuides'>): Promise<Page<ClubGuide>> {
    const page = await loadPage(selectGuides(db, params.id), query, ['sequence']);
    return mapPage(page, (guide) => clubGuideSchema.parse(guide));
  }

  async getGuide({ db, userId, params }: GuideContext): Promise<ClubGuide> {
    const { id: groupId, clubId } = params;
    const guide = await selectGuides(db, groupId).andWhere({ clubId }).getOne();
    const club = guide?.club ?? (await requireVisibleClub(db, userId, clubId));
    return clubGuideSchema.parse({ ...EMPTY_GUIDE, ...guide, groupId, clubId, club });
  }

  async saveGuide(context: RequestContext<'saveClubGuide'>): Promise<ClubGuide> {
    const guide = await this.updateGuide(context, context.body);
    if (isGuideEmpty(guide)) throw new ApiError('guide_empty');
    return guide;
  }

  async saveCourtMap(context: RequestContext<'saveCourtMap'>): Promise<ClubGuide> {
    const { params, body } = context;
    const courtMapUrl = await this.images.storeImage(context, { groupId: params.id }, body);
    return this.updateGuide(context, { courtMapUrl });
  }

  /** Applies `changes`, and deletes the guide if they leave it empty. */
  async updateGuide(context: GuideContext, changes: Partial<ClubGuideContent>): Promise<ClubGuide> {
    const { db, params } = context;
    await lockGroup(db, params.id);
    const { club, ...before } = await this.getGuide(context);
    const after = { ...before, ...changes };
    const { groupId, clubId } = after;

    if (isGuideEmpty(after)) await db.delete(ClubGuideEntity, { groupId, clubId });
    else await db.upsert(ClubGuideEntity, { ...after }, ['groupId', 'clubId']);
    if (after.courtMapUrl !== before.courtMapUrl) {
      await this.images.deleteImage(context, before.courtMapUrl);
    }
    this.live.publish(context, [groupId], { topic: 'group', ids: [groupId] });
    return { ...after, club };
  }
}
