export * from './endpoints';
export * from './reliability';
export * from './schemas';
