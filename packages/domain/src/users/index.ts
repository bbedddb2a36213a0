export * from './avatars';
export * from './endpoints';
export * from './schemas';
