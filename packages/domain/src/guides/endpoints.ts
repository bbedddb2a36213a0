import type { EndpointMap } from '../api/definitions';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from '../api/schemas';
import { IMAGE_UPLOAD } from '../images/endpoints';
import { clubGuideSchema, clubGuideTextSchema } from './schemas';

const guideEndpoint = {
  path: '/groups/:id/guides/:clubId',
  params: idParamsSchema.extend({ clubId: idSchema }),
  response: clubGuideSchema,
};

const courtMapEndpoint = { ...guideEndpoint, path: `${guideEndpoint.path}/court-map` };

export const guideEndpoints = {
  listClubGuides: {
    method: 'GET',
    path: '/groups/:id/guides',
    summary: "List a group's club guides, oldest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(clubGuideSchema),
    topics: ['group'],
    isCachedOffline: true,
  },
  getClubGuide: {
    ...guideEndpoint,
    method: 'GET',
    summary: "Read a group's guide to a club; its fields are empty until one is published",
    topics: ['group'],
    isCachedOffline: true,
  },
  saveClubGuide: {
    ...guideEndpoint,
    method: 'PUT',
    summary: "Publish a guide's entrance pin and arrival notes",
    body: clubGuideTextSchema,
  },
  deleteClubGuide: {
    ...guideEndpoint,
    method: 'DELETE',
    summary: 'Delete a guide with its court map',
  },
  saveCourtMap: {
    ...courtMapEndpoint,
    ...IMAGE_UPLOAD,
    method: 'PUT',
    summary: "Publish or replace a guide's court map",
  },
  deleteCourtMap: {
    ...courtMapEndpoint,
    method: 'DELETE',
    summary: "Delete a guide's court map",
  },
} satisfies EndpointMap;
