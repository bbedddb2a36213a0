import { apiErrors } from './api';
import { sessionErrors } from './sessions';

export const errors = {
  ...apiErrors,
  ...sessionErrors,
};
