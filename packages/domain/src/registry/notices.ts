import { announcementNotices } from '../announcements/notices';
import { ledgerNotices } from '../ledger/notices';
import { memberNotices } from '../members/notices';
import { nameOnlyPlayerNotices } from '../nameOnlyPlayers/notices';
import { reminderNotices } from '../reminders/notices';
import { guestNotices } from '../sessions/guestNotices';
import { sessionNotices } from '../sessions/notices';

export const notices = {
  ...announcementNotices,
  ...ledgerNotices,
  ...memberNotices,
  ...nameOnlyPlayerNotices,
  ...reminderNotices,
  ...guestNotices,
  ...sessionNotices,
};
