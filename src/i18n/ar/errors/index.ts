import { apiErrors } from './api';
import { clubErrors } from './clubs';
import { sessionErrors } from './sessions';
import { travelErrors } from './travel';

export const errors = {
  ...apiErrors,
  ...clubErrors,
  ...sessionErrors,
  ...travelErrors,
};
