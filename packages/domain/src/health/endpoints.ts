import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';

export const healthEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    response: z.object({ status: z.literal('ok') }),
  },
} satisfies EndpointMap;
