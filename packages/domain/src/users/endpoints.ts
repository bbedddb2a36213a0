import type { EndpointMap } from '../api/definitions';
import { IMAGE_UPLOAD } from '../images/endpoints';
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
  setMyPhoto: {
    method: 'PUT',
    path: '/me/photo',
    summary: 'Replace the profile photo with the image in the body',
    ...IMAGE_UPLOAD,
    response: accountSchema,
  },
  deleteMyPhoto: {
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Delete the profile photo',
    response: accountSchema,
  },
} satisfies EndpointMap;
