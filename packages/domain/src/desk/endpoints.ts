import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { emptySchema, filsSchema, gstDateSchema, idParamsSchema, idSchema } from '../api/schemas';
import { deskDaySchema } from './schemas';

const playerCommand = {
  params: idParamsSchema.extend({ playerId: idSchema }),
  response: emptySchema,
};

export const deskEndpoints = {
  getDeskDay: {
    method: 'GET',
    path: '/clubs/:id/desk',
    summary: "Read one GST day of a club's bookings, with each player's arrival and amount",
    params: idParamsSchema,
    query: z.object({ date: gstDateSchema }),
    response: deskDaySchema,
    topics: ['booking', 'session', 'ledger'],
    isCachedOffline: true,
  },
  checkInAtDesk: {
    ...playerCommand,
    method: 'POST',
    path: '/requests/:id/players/:playerId/checkin',
    summary: 'Check a player of a booking in at the desk',
  },
  recordDeskReceipt: {
    ...playerCommand,
    method: 'PUT',
    path: '/requests/:id/players/:playerId/receipt',
    summary: 'Tick a player as paid, for the amount that the desk was shown',
    body: z.object({ amountFils: filsSchema }),
  },
  removeDeskReceipt: {
    ...playerCommand,
    method: 'DELETE',
    path: '/requests/:id/players/:playerId/receipt',
    summary: 'Remove a paid tick',
  },
} satisfies EndpointMap;
