import type { Club } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { ClubsService } from './clubs.service';

@Controller()
export class ClubsController {
  constructor(private readonly clubs: ClubsService) {}

  @Route('createClub', 'signedIn')
  createClub(@Context() context: RequestContext<'createClub'>): Promise<Club> {
    return this.clubs.createClub(context);
  }
}
