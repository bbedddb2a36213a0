import type { EndpointMap } from '../api/definitions';
import { bytesSchema, emptySchema } from '../api/schemas';

export const ACCOUNT_EXPORT_FILE_NAME = 'arba-my-data.json';

export const accountDataEndpoints = {
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    summary: "Download the caller's data as a JSON file",
    produces: 'application/json',
    response: bytesSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account; its past places and charges stay, without a name',
    response: emptySchema,
  },
} satisfies EndpointMap;
