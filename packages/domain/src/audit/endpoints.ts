import type { EndpointMap } from '../api/definitions';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../api/schemas';
import { auditEntrySchema } from './schemas';

const auditListEndpoint = {
  method: 'GET',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(auditEntrySchema),
  topics: ['group', 'ledger', 'session'],
} as const;

export const auditEndpoints = {
  listGroupAudit: {
    ...auditListEndpoint,
    path: '/groups/:id/audit',
    summary: 'List the audit entries of a group and its sessions, newest first',
  },
  listSessionAudit: {
    ...auditListEndpoint,
    path: '/sessions/:id/audit',
    summary: 'List the audit entries of a session or a friend game, newest first',
  },
} satisfies EndpointMap;
