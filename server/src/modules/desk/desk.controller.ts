import type { DeskDay } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { CourtRequestEntity } from '#modules/bookings/court-request.entity';
import { findRequestRole } from '#modules/bookings/request-access';
import { allowClub, isClubStaff } from '#modules/clubs/club-access';
import { SignupEntity } from '#modules/sessions/signup.entity';
import { defineAccess, requireChild } from '#platform/access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { DeskService } from './desk.service';

/** Unlike answering a request, working the desk is open to staff who also organise the session. */
const allowDesk = defineAccess(async (db, userId, { id }) => {
  const request = await db.findOneBy(CourtRequestEntity, { id });
  const isStaff = request && (await isClubStaff(db, userId, request.clubId));
  return isStaff ? 'staff' : findRequestRole(db, userId, id);
});

const allowDeskOfPlayer = requireChild(allowDesk('staff'), async (db, { id, playerId }) => {
  const { sessionId } = await db.findOneByOrFail(CourtRequestEntity, { id });
  return db.existsBy(SignupEntity, { sessionId, userId: playerId });
});

@Controller()
export class DeskController {
  constructor(private readonly desk: DeskService) {}

  @Route('getDeskDay', allowClub('staff'))
  getDeskDay(@Context() context: RequestContext<'getDeskDay'>): Promise<DeskDay> {
    return this.desk.getDeskDay(context);
  }

  @Route('checkInAtDesk', allowDeskOfPlayer)
  checkInPlayer(@Context() context: RequestContext<'checkInAtDesk'>): Promise<void> {
    return this.desk.checkInPlayer(context);
  }

  @Route('recordDeskReceipt', allowDeskOfPlayer)
  recordReceipt(@Context() context: RequestContext<'recordDeskReceipt'>): Promise<void> {
    return this.desk.recordReceipt(context);
  }

  @Route('removeDeskReceipt', allowDeskOfPlayer)
  removeReceipt(@Context() context: RequestContext<'removeDeskReceipt'>): Promise<void> {
    return this.desk.removeReceipt(context);
  }
}
