import { apiErrors } from './api';
import { authErrors } from './auth';
import { bookingErrors } from './bookings';
import { clubErrors } from './clubs';
import { drawErrors } from './draws';
import { groupErrors } from './groups';
import { guidesErrors } from './guides';
import { imageErrors } from './images';
import { ledgerErrors } from './ledger';
import { rosterErrors } from './rosters';
import { seriesErrors } from './series';
import { sessionErrors } from './sessions';
import { travelErrors } from './travel';

export const errors = {
  ...apiErrors,
  ...authErrors,
  ...bookingErrors,
  ...clubErrors,
  ...drawErrors,
  ...groupErrors,
  ...guidesErrors,
  ...imageErrors,
  ...ledgerErrors,
  ...rosterErrors,
  ...seriesErrors,
  ...sessionErrors,
  ...travelErrors,
};
