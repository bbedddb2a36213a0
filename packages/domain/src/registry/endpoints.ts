import { accountDataEndpoints } from '../accountData/endpoints';
import { announcementEndpoints } from '../announcements/endpoints';
import { auditEndpoints } from '../audit/endpoints';
import { authEndpoints } from '../auth/endpoints';
import { availabilityEndpoints } from '../availability/endpoints';
import { bookingEndpoints } from '../bookings/endpoints';
import { calendarEndpoints } from '../calendar/endpoints';
import { clubEndpoints } from '../clubs/endpoints';
import { deskEndpoints } from '../desk/endpoints';
import { drawEndpoints } from '../draws/endpoints';
import { groupEndpoints } from '../groups/endpoints';
import { guideEndpoints } from '../guides/endpoints';
import { healthEndpoints } from '../health/endpoints';
import { historyEndpoints } from '../history/endpoints';
import { imageEndpoints } from '../images/endpoints';
import { inviteEndpoints } from '../invites/endpoints';
import { ledgerEndpoints } from '../ledger/endpoints';
import { memberEndpoints } from '../members/endpoints';
import { moderationEndpoints } from '../moderation/endpoints';
import { nameOnlyPlayerEndpoints } from '../nameOnlyPlayers/endpoints';
import { noticeEndpoints } from '../notices/endpoints';
import { reminderEndpoints } from '../reminders/endpoints';
import { rosterEndpoints } from '../rosters/endpoints';
import { rulesEndpoints } from '../rules/endpoints';
import { seriesEndpoints } from '../series/endpoints';
import { sessionEndpoints } from '../sessions/endpoints';
import { sessionPlayerEndpoints } from '../sessions/playerEndpoints';
import { userEndpoints } from '../users/endpoints';

export const endpoints = {
  ...accountDataEndpoints,
  ...announcementEndpoints,
  ...auditEndpoints,
  ...authEndpoints,
  ...availabilityEndpoints,
  ...bookingEndpoints,
  ...calendarEndpoints,
  ...clubEndpoints,
  ...deskEndpoints,
  ...drawEndpoints,
  ...groupEndpoints,
  ...guideEndpoints,
  ...healthEndpoints,
  ...historyEndpoints,
  ...imageEndpoints,
  ...inviteEndpoints,
  ...ledgerEndpoints,
  ...memberEndpoints,
  ...moderationEndpoints,
  ...nameOnlyPlayerEndpoints,
  ...noticeEndpoints,
  ...reminderEndpoints,
  ...rosterEndpoints,
  ...rulesEndpoints,
  ...seriesEndpoints,
  ...sessionEndpoints,
  ...sessionPlayerEndpoints,
  ...userEndpoints,
};
