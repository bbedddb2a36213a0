import { authEndpoints } from '../auth/endpoints';
import { clubEndpoints } from '../clubs/endpoints';
import { groupEndpoints } from '../groups/endpoints';
import { healthEndpoints } from '../health/endpoints';
import { inviteEndpoints } from '../invites/endpoints';
import { noticeEndpoints } from '../notices/endpoints';
import { sessionEndpoints } from '../sessions/endpoints';
import { userEndpoints } from '../users/endpoints';

export const endpoints = {
  ...authEndpoints,
  ...clubEndpoints,
  ...groupEndpoints,
  ...healthEndpoints,
  ...inviteEndpoints,
  ...noticeEndpoints,
  ...sessionEndpoints,
  ...userEndpoints,
};
