import { apiErrors } from '../api/errors';
import { authErrors } from '../auth/errors';
import { availabilityErrors } from '../availability/errors';
import { bookingErrors } from '../bookings/errors';
import { clubErrors } from '../clubs/errors';
import { drawErrors } from '../draws/errors';
import { groupErrors } from '../groups/errors';
import { guideErrors } from '../guides/errors';
import { imageErrors } from '../images/errors';
import { inputErrors } from '../input/errors';
import { inviteErrors } from '../invites/errors';
import { ledgerErrors } from '../ledger/errors';
import { memberErrors } from '../members/errors';
import { nameOnlyPlayerErrors } from '../nameOnlyPlayers/errors';
import { rosterErrors } from '../rosters/errors';
import { rulesErrors } from '../rules/errors';
import { seriesErrors } from '../series/errors';
import { sessionErrors } from '../sessions/errors';
import { travelErrors } from '../travel/errors';

export const errors = {
  ...apiErrors,
  ...authErrors,
  ...availabilityErrors,
  ...bookingErrors,
  ...clubErrors,
  ...drawErrors,
  ...groupErrors,
  ...guideErrors,
  ...imageErrors,
  ...inputErrors,
  ...inviteErrors,
  ...ledgerErrors,
  ...memberErrors,
  ...nameOnlyPlayerErrors,
  ...rosterErrors,
  ...rulesErrors,
  ...seriesErrors,
  ...sessionErrors,
  ...travelErrors,
};
