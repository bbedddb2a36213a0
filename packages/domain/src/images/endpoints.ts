import type { EndpointMap } from '../api/definitions';
import { bytesSchema, idParamsSchema } from '../api/schemas';

/** The part of an endpoint that takes an image file as its request body. */
export const IMAGE_UPLOAD = { consumes: 'application/octet-stream', body: bytesSchema };

export const imageEndpoints = {
  getImage: {
    method: 'GET',
    path: '/images/:id',
    summary: 'Read a profile photo or a court map',
    params: idParamsSchema,
    produces: 'image/webp',
    response: bytesSchema,
  },
} satisfies EndpointMap;
