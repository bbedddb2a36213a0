import type { EndpointMap } from '../api/definitions';
import { createPageSchema, gstDateSchema, idParamsSchema, pageQuerySchema } from '../api/schemas';
import { seriesRequestSchema, seriesSchema, seriesSummarySchema } from './schemas';

const seriesCommandEndpoint = {
  method: 'POST',
  params: idParamsSchema,
  response: seriesSchema,
} as const;

const occurrenceCommandEndpoint = {
  ...seriesCommandEndpoint,
  params: idParamsSchema.extend({ date: gstDateSchema }),
};

export const seriesEndpoints = {
  createSeries: {
    ...seriesCommandEndpoint,
    path: '/groups/:id/series',
    summary: 'Start a weekly series, and create its sessions for the next four weeks',
    body: seriesRequestSchema,
  },
  listSeries: {
    method: 'GET',
    path: '/groups/:id/series',
    summary: "List a group's running series, oldest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(seriesSummarySchema),
    topics: ['session'],
  },
  getSeries: {
    method: 'GET',
    path: '/series/:id',
    summary: 'Read a series with its coming occurrences',
    params: idParamsSchema,
    response: seriesSchema,
    topics: ['session'],
  },
  updateSeries: {
    ...seriesCommandEndpoint,
    method: 'PUT',
    path: '/series/:id',
    summary: 'Change the occurrences from fromDate on; what was edited on one session stays',
    body: seriesRequestSchema,
  },
  endSeries: {
    ...seriesCommandEndpoint,
    path: '/series/:id/end',
    summary: 'End a series, and cancel its sessions whose sign-up has not opened',
  },
  skipSeriesOccurrence: {
    ...occurrenceCommandEndpoint,
    path: '/series/:id/occurrences/:date/skip',
    summary: "Cancel one occurrence's session",
  },
  restoreSeriesOccurrence: {
    ...occurrenceCommandEndpoint,
    path: '/series/:id/occurrences/:date/restore',
    summary: 'Give a skipped occurrence a new, empty session',
  },
} satisfies EndpointMap;
