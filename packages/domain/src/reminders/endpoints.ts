import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { emptySchema } from '../api/schemas';
import { MAX_PENDING_REMINDERS, reminderScheduleSchema, reminderSettingsSchema } from './schemas';

const reminderIdSchema = z.string().regex(/^[\w:./-]{1,100}$/);

export const reminderEndpoints = {
  getReminders: {
    method: 'GET',
    path: '/me/reminders',
    summary: "Read the caller's reminder settings and the sessions that they apply to",
    response: reminderScheduleSchema,
    topics: ['account', 'session'],
    isCachedOffline: true,
  },
  updateReminders: {
    method: 'PUT',
    path: '/me/reminders',
    summary: 'Choose the reminder offsets and the alarm time',
    body: reminderSettingsSchema,
    response: reminderSettingsSchema,
  },
  reportDeviceReminders: {
    method: 'PUT',
    path: '/me/reminders/device',
    summary: 'List the reminders that this phone has scheduled, so that they are not e-mailed',
    body: z.object({ reminderIds: z.array(reminderIdSchema).max(MAX_PENDING_REMINDERS) }),
    response: emptySchema,
  },
} satisfies EndpointMap;
