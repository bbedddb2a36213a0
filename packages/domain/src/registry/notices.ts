import { announcementNotices } from '../announcements/notices';
import { memberNotices } from '../members/notices';
import { reminderNotices } from '../reminders/notices';
import { sessionNotices } from '../sessions/notices';

export const notices = {
  ...announcementNotices,
  ...memberNotices,
  ...reminderNotices,
  ...sessionNotices,
};
