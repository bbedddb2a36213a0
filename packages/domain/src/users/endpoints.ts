import type { EndpointMap } from '../api/definitions';
import { accountSchema, profileSchema } from './schemas';

export const userEndpoints = {
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in account',
    response: accountSchema,
    topics: ['account'],
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile, the look or the language',
    body: profileSchema.extend(accountSchema.pick({ look: true, locale: true }).shape).partial(),
    response: accountSchema,
  },
} satisfies EndpointMap;
