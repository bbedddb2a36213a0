export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { groups } from './groups';
export { profileForm } from './profileForm';
export { travel } from './travel';
