import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../api/schemas';
import { LIMITS } from '../common';
import { normalizeLine } from '../input/normalize';
import { DEFAULT_COURT_COUNT, clubDetailsSchema, clubSchema, namedItemSchema } from './schemas';

export const clubEndpoints = {
  createClub: {
    method: 'POST',
    path: '/clubs',
    summary: 'Add a venue, or set up a connected club with the caller as staff',
    body: clubDetailsSchema.partial().extend({
      name: clubDetailsSchema.shape.name,
      bookingMode: clubSchema.shape.bookingMode,
      courts: clubDetailsSchema.shape.courts.default(DEFAULT_COURT_COUNT),
    }),
    response: clubSchema,
  },
  listClubs: {
    method: 'GET',
    path: '/clubs',
    summary: "Search the connected clubs, or the venues of the caller's groups and games",
    query: pageQuerySchema.extend({
      bookingMode: clubSchema.shape.bookingMode.default('app'),
      search: z.string().overwrite(normalizeLine).max(LIMITS.nameLength).default(''),
    }),
    response: createPageSchema(clubSchema),
    topics: ['club'],
  },
  listWorkplaces: {
    method: 'GET',
    path: '/me/clubs',
    summary: 'List the clubs at which the caller is staff',
    query: pageQuerySchema,
    response: createPageSchema(clubSchema),
    topics: ['club'],
    isCachedOffline: true,
  },
  getClub: {
    method: 'GET',
    path: '/clubs/:id',
    summary: 'Read a club',
    params: idParamsSchema,
    response: clubSchema,
    topics: ['club'],
    isCachedOffline: true,
  },
  updateClub: {
    method: 'PATCH',
    path: '/clubs/:id',
    summary: "Change a club's details, as its staff or as an organiser who uses the venue",
    params: idParamsSchema,
    body: clubDetailsSchema.partial(),
    response: clubSchema,
  },
  listClubStaff: {
    method: 'GET',
    path: '/clubs/:id/staff',
    summary: "List a club's staff",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(namedItemSchema),
    topics: ['club'],
  },
  removeClubStaff: {
    method: 'DELETE',
    path: '/clubs/:id/staff/:userId',
    summary: "Remove a member of a club's staff",
    params: idParamsSchema.extend({ userId: idSchema }),
    response: emptySchema,
  },
} satisfies EndpointMap;
