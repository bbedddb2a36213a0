import type { ClubRate, CourtBlock, NamedItem, Page, ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowClub } from '#modules/clubs/club-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { loadClubGrid } from './club-grid';
import { listClubGroups } from './club-groups';
import { ClubRatesService } from './club-rates.service';
import { CourtBlocksService } from './court-blocks.service';

const allowStaff = allowClub('staff');

@Controller()
export class AvailabilityController {
  constructor(
    private readonly blocks: CourtBlocksService,
    private readonly rates: ClubRatesService,
  ) {}

  @Route('getClubGrid', allowStaff)
  getGrid(@Context() context: RequestContext<'getClubGrid'>): Promise<ResponseOf<'getClubGrid'>> {
    return loadClubGrid(context);
  }

  @Route('listClubGroups', allowStaff)
  listGroups(@Context() context: RequestContext<'listClubGroups'>): Promise<Page<NamedItem>> {
    return listClubGroups(context);
  }

  @Route('listCourtBlocks', allowStaff)
  listBlocks(@Context() context: RequestContext<'listCourtBlocks'>): Promise<Page<CourtBlock>> {
    return this.blocks.listBlocks(context);
  }

  @Route('createCourtBlock', allowStaff)
  createBlock(@Context() context: RequestContext<'createCourtBlock'>): Promise<CourtBlock> {
    return this.blocks.createBlock(context);
  }

  @Route('getCourtBlock', allowStaff)
  getBlock(@Context() context: RequestContext<'getCourtBlock'>): Promise<CourtBlock> {
    return this.blocks.getBlock(context, context.params);
  }

  @Route('updateCourtBlock', allowStaff)
  updateBlock(@Context() context: RequestContext<'updateCourtBlock'>): Promise<CourtBlock> {
    return this.blocks.updateBlock(context);
  }

  @Route('deleteCourtBlock', allowStaff)
  deleteBlock(@Context() context: RequestContext<'deleteCourtBlock'>): Promise<void> {
    return this.blocks.deleteBlock(context);
  }

  @Route('listClubRates', allowStaff)
  listRates(@Context() context: RequestContext<'listClubRates'>): Promise<Page<ClubRate>> {
    return this.rates.listRates(context);
  }

  @Route('createClubRate', allowStaff)
  createRate(@Context() context: RequestContext<'createClubRate'>): Promise<ClubRate> {
    return this.rates.createRate(context);
  }

  @Route('updateClubRate', allowStaff)
  updateRate(@Context() context: RequestContext<'updateClubRate'>): Promise<ClubRate> {
    return this.rates.updateRate(context);
  }

  @Route('deleteClubRate', allowStaff)
  deleteRate(@Context() context: RequestContext<'deleteClubRate'>): Promise<void> {
    return this.rates.deleteRate(context);
  }
}
