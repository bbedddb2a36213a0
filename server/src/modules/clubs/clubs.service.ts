import type { Club } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { RequestContext } from '#platform/http/route';
import { ClubStaffEntity } from './club-staff.entity';
import { ClubEntity } from './club.entity';

@Injectable()
export class ClubsService {
  async createClub({ db, userId, body }: RequestContext<'createClub'>): Promise<Club> {
    const { createdBy, ...club } = await db.save(ClubEntity, { ...body, createdBy: userId });
    if (club.bookingMode === 'app') await db.insert(ClubStaffEntity, { clubId: club.id, userId });
    return club;
  }
}
