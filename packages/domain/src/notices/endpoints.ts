import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../api/schemas';
import {
  emailCategorySchema,
  emailSettingsSchema,
  noticeSchema,
  unreadNoticeSchema,
} from './schemas';

export const noticeEndpoints = {
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: "List the caller's notices, newest first",
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema),
    topics: ['notice'],
    isCachedOffline: true,
  },
  listUnreadNotices: {
    method: 'GET',
    path: '/notices/unread',
    summary: "List the ids and kinds of the caller's unread notices, newest first",
    query: pageQuerySchema,
    response: createPageSchema(unreadNoticeSchema),
    topics: ['notice'],
    isCachedOffline: true,
  },
  markNoticeRead: {
    method: 'POST',
    path: '/notices/:id/read',
    summary: 'Mark a notice as read; with includesOlder, every older one too',
    params: idParamsSchema,
    body: z.object({ includesOlder: z.boolean().default(false) }),
    response: emptySchema,
  },
  getUnseenPromotions: {
    method: 'GET',
    path: '/sessions/:id/unseen-promotions',
    summary: 'Read which confirmed players have not seen the notice of their promotion',
    params: idParamsSchema,
    response: z.object({ userIds: z.array(idSchema) }),
    topics: ['session', 'notice'],
  },
  getEmailSettings: {
    method: 'GET',
    path: '/me/email-settings',
    summary: 'Read which categories of notice are e-mailed to the caller',
    response: emailSettingsSchema,
    topics: ['account'],
  },
  updateEmailSettings: {
    method: 'PATCH',
    path: '/me/email-settings',
    summary: 'Switch categories of e-mail on or off',
    body: z.partialRecord(emailCategorySchema, z.boolean()),
    response: emailSettingsSchema,
  },
} satisfies EndpointMap;
