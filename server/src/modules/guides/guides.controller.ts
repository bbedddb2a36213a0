import { EMPTY_GUIDE, type ClubGuide, type Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowGroup } from '#modules/groups/group-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { GuidesService } from './guides.service';

@Controller()
export class GuidesController {
  constructor(private readonly guides: GuidesService) {}

  @Route('listClubGuides', allowGroup('admin', 'player'))
  listClubGuides(@Context() context: RequestContext<'listClubGuides'>): Promise<Page<ClubGuide>> {
    return this.guides.listGuides(context);
  }

  @Route('getClubGuide', allowGroup('admin', 'player'))
  getClubGuide(@Context() context: RequestContext<'getClubGuide'>): Promise<ClubGuide> {
    return this.guides.getGuide(context);
  }

  @Route('saveClubGuide', allowGroup('admin'))
  saveClubGuide(@Context() context: RequestContext<'saveClubGuide'>): Promise<ClubGuide> {
    return this.guides.saveGuide(context);
  }

  @Route('deleteClubGuide', allowGroup('admin'))
  deleteClubGuide(@Context() context: RequestContext<'deleteClubGuide'>): Promise<ClubGuide> {
    return this.guides.updateGuide(context, EMPTY_GUIDE);
  }

  @Route('saveCourtMap', allowGroup('admin'))
  saveCourtMap(@Context() context: RequestContext<'saveCourtMap'>): Promise<ClubGuide> {
    return this.guides.saveCourtMap(context);
  }

  @Route('deleteCourtMap', allowGroup('admin'))
  deleteCourtMap(@Context() context: RequestContext<'deleteCourtMap'>): Promise<ClubGuide> {
    return this.guides.updateGuide(context, { courtMapUrl: null });
  }
}
