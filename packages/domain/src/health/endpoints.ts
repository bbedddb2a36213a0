import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';

export const healthEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    response: z.object({ status: z.literal('ok') }),
  },
  getServerInfo: {
    method: 'GET',
    path: '/server-info',
    summary: "Read the operator's contact address and the name of the identity provider",
    response: z.object({ operatorEmail: z.string(), identityProviderName: z.string().nullable() }),
  },
} satisfies EndpointMap;
