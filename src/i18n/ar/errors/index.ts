import { apiErrors } from './api';
import { clubErrors } from './clubs';
import { groupErrors } from './groups';
import { imageErrors } from './images';
import { sessionErrors } from './sessions';
import { travelErrors } from './travel';

export const errors = {
  ...apiErrors,
  ...clubErrors,
  ...groupErrors,
  ...imageErrors,
  ...sessionErrors,
  ...travelErrors,
};
