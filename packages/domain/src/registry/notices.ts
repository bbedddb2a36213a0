import { reminderNotices } from '../reminders/notices';
import { sessionNotices } from '../sessions/notices';

export const notices = {
  ...reminderNotices,
  ...sessionNotices,
};
