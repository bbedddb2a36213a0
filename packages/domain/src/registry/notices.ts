import { accountDataNotices } from '../accountData/notices';
import { announcementNotices } from '../announcements/notices';
import { bookingNotices } from '../bookings/notices';
import { ledgerNotices } from '../ledger/notices';
import { memberNotices } from '../members/notices';
import { nameOnlyPlayerNotices } from '../nameOnlyPlayers/notices';
import { reminderNotices } from '../reminders/notices';
import { guestNotices } from '../sessions/guestNotices';
import { sessionNotices } from '../sessions/notices';

export const notices = {
  ...accountDataNotices,
  ...announcementNotices,
  ...bookingNotices,
  ...ledgerNotices,
  ...memberNotices,
  ...nameOnlyPlayerNotices,
  ...reminderNotices,
  ...guestNotices,
  ...sessionNotices,
};
