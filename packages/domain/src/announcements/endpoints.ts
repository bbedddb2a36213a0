import type { EndpointMap } from '../api/definitions';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../api/schemas';
import { announcementSchema, newAnnouncementSchema } from './schemas';

const createAnnouncementEndpoint = {
  method: 'POST',
  params: idParamsSchema,
  body: newAnnouncementSchema,
  response: announcementSchema,
} as const;

const listAnnouncementsEndpoint = {
  method: 'GET',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(announcementSchema),
  topics: ['announcement'],
} as const;

export const announcementEndpoints = {
  createGroupAnnouncement: {
    ...createAnnouncementEndpoint,
    path: '/groups/:id/announcements',
    summary: "Send an announcement to a group's members",
  },
  listGroupAnnouncements: {
    ...listAnnouncementsEndpoint,
    path: '/groups/:id/announcements',
    summary: "List a group's announcements, newest first",
  },
  createSessionAnnouncement: {
    ...createAnnouncementEndpoint,
    path: '/sessions/:id/announcements',
    summary: "Send an announcement to a session's players and its standby list",
  },
  listSessionAnnouncements: {
    ...listAnnouncementsEndpoint,
    path: '/sessions/:id/announcements',
    summary: "List a session's announcements, newest first",
  },
} satisfies EndpointMap;
