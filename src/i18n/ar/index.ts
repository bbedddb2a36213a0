export { auth } from './auth';
export { common } from './common';
export { connection } from './connection';
export { errors } from './errors';
export { groups } from './groups';
export { inbox } from './inbox';
export { profileForm } from './profileForm';
export { travel } from './travel';
