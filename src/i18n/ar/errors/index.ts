import { apiErrors } from './api';
import { clubErrors } from './clubs';
import { imageErrors } from './images';
import { sessionErrors } from './sessions';
import { travelErrors } from './travel';

export const errors = {
  ...apiErrors,
  ...clubErrors,
  ...imageErrors,
  ...sessionErrors,
  ...travelErrors,
};
