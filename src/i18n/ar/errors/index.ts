import { apiErrors } from './api';
import { sessionErrors } from './sessions';
import { travelErrors } from './travel';

export const errors = {
  ...apiErrors,
  ...sessionErrors,
  ...travelErrors,
};
