import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { nameSchema } from '../api/schemas';
import { clubSchema } from './schemas';

const DEFAULT_COURT_COUNT = 4;

export const clubEndpoints = {
  createClub: {
    method: 'POST',
    path: '/clubs',
    summary: 'Add a venue, or set up a connected club with the caller as staff',
    body: z.object({
      name: nameSchema,
      bookingMode: clubSchema.shape.bookingMode,
      lat: clubSchema.shape.lat.default(null),
      lng: clubSchema.shape.lng.default(null),
      courts: clubSchema.shape.courts.default(DEFAULT_COURT_COUNT),
    }),
    response: clubSchema,
  },
} satisfies EndpointMap;
