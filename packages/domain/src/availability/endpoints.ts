import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import {
  createPageSchema,
  emptySchema,
  gstDateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../api/schemas';
import { namedItemSchema } from '../clubs/schemas';
import {
  clubRateInputSchema,
  clubRateSchema,
  courtBlockInputSchema,
  courtBlockSchema,
  gridEntrySchema,
} from './schemas';

const blockResource = {
  path: '/clubs/:id/blocks/:blockId',
  params: idParamsSchema.extend({ blockId: idSchema }),
};

const rateResource = {
  path: '/clubs/:id/rates/:rateId',
  params: idParamsSchema.extend({ rateId: idSchema }),
};

export const availabilityEndpoints = {
  getClubGrid: {
    method: 'GET',
    path: '/clubs/:id/grid',
    summary: "Read one GST day of a club's bookings, holds, requests and blocks",
    params: idParamsSchema,
    query: z.object({ date: gstDateSchema }),
    response: z.object({ entries: z.array(gridEntrySchema) }),
    topics: ['booking', 'club'],
    isCachedOffline: true,
  },
  listClubGroups: {
    method: 'GET',
    path: '/clubs/:id/groups',
    summary: 'List the groups that have asked a club for courts',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(namedItemSchema),
    topics: ['booking'],
  },
  listCourtBlocks: {
    method: 'GET',
    path: '/clubs/:id/blocks',
    summary: "List a club's current and future blocks",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(courtBlockSchema),
    topics: ['club'],
  },
  createCourtBlock: {
    method: 'POST',
    path: '/clubs/:id/blocks',
    summary: 'Block courts once or every week; a 409 names the bookings in the way',
    params: idParamsSchema,
    body: courtBlockInputSchema,
    response: courtBlockSchema,
  },
  getCourtBlock: {
    ...blockResource,
    method: 'GET',
    summary: 'Read a block',
    response: courtBlockSchema,
    topics: ['club'],
  },
  updateCourtBlock: {
    ...blockResource,
    method: 'PUT',
    summary: 'Replace a block, for example to skip a date',
    body: courtBlockInputSchema,
    response: courtBlockSchema,
  },
  deleteCourtBlock: {
    ...blockResource,
    method: 'DELETE',
    summary: 'Remove a block',
    response: emptySchema,
  },
  listClubRates: {
    method: 'GET',
    path: '/clubs/:id/rates',
    summary: "List a club's rates for groups and for hours of the week",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(clubRateSchema),
    topics: ['club'],
  },
  createClubRate: {
    method: 'POST',
    path: '/clubs/:id/rates',
    summary: 'Add a rate for a group, for hours of the week, or for both',
    params: idParamsSchema,
    body: clubRateInputSchema,
    response: clubRateSchema,
  },
  updateClubRate: {
    ...rateResource,
    method: 'PUT',
    summary: 'Replace a rate; confirmed bookings keep their price',
    body: clubRateInputSchema,
    response: clubRateSchema,
  },
  deleteClubRate: {
    ...rateResource,
    method: 'DELETE',
    summary: 'Remove a rate',
    response: emptySchema,
  },
} satisfies EndpointMap;
