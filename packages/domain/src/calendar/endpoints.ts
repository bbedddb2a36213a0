import { z } from 'zod';

import type { EndpointMap } from '../api/definitions';
import { bytesSchema, emptySchema, idSchema } from '../api/schemas';

export const calendarEndpoints = {
  getCalendarLink: {
    method: 'GET',
    path: '/me/calendar',
    summary: "Read the address of the caller's calendar feed; null while there is none",
    response: z.object({ url: z.string().nullable() }),
    topics: ['account'],
  },
  createCalendarLink: {
    method: 'POST',
    path: '/me/calendar',
    summary: 'Give the calendar feed a new address, which revokes the previous one',
    response: emptySchema,
  },
  revokeCalendarLink: {
    method: 'DELETE',
    path: '/me/calendar',
    summary: "Revoke the calendar feed's address",
    response: emptySchema,
  },
  getCalendarFeed: {
    method: 'GET',
    path: '/calendars/:feedId/:secret/arba.ics',
    summary: "Read a player's sessions as iCalendar; the address is the only credential",
    params: z.object({ feedId: idSchema, secret: z.string() }),
    response: bytesSchema,
    produces: 'text/calendar',
  },
} satisfies EndpointMap;
