import type { EndpointMap } from '../api/definitions';
import { createPageSchema, pageQuerySchema } from '../api/schemas';
import { noticeSchema } from './schemas';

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
} satisfies EndpointMap;
