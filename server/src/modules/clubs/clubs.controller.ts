import type { Club, NamedItem, Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowClub, allowClubDetails } from './club-access';
import { ClubStaffService } from './club-staff.service';
import { getClubView } from './club-views';
import { ClubsService } from './clubs.service';

@Controller()
export class ClubsController {
  constructor(
    private readonly clubs: ClubsService,
    private readonly staff: ClubStaffService,
  ) {}

  @Route('createClub', 'signedIn')
  createClub(@Context() context: RequestContext<'createClub'>): Promise<Club> {
    return this.clubs.createClub(context);
  }

  @Route('listClubs', 'signedIn')
  listClubs(@Context() context: RequestContext<'listClubs'>): Promise<Page<Club>> {
    return this.clubs.listClubs(context);
  }

  @Route('listWorkplaces', 'signedIn')
  listWorkplaces(@Context() context: RequestContext<'listWorkplaces'>): Promise<Page<Club>> {
    return this.clubs.listWorkplaces(context);
  }

  @Route('getClub', allowClubDetails('staff', 'venueEditor', 'visitor'))
  getClub(@Context() context: RequestContext<'getClub'>): Promise<Club> {
    return getClubView(context, context.params.id);
  }

  @Route('updateClub', allowClubDetails('staff', 'venueEditor'))
  updateClub(@Context() context: RequestContext<'updateClub'>): Promise<Club> {
    return this.clubs.updateClub(context);
  }

  @Route('listClubStaff', allowClub('staff'))
  listStaff(@Context() context: RequestContext<'listClubStaff'>): Promise<Page<NamedItem>> {
    return this.staff.listStaff(context);
  }

  @Route('removeClubStaff', allowClub('staff'))
  removeStaff(@Context() context: RequestContext<'removeClubStaff'>): Promise<void> {
    return this.staff.removeStaff(context);
  }
}
