import { sessionNotices } from '../sessions/notices';

export const notices = {
  ...sessionNotices,
};
