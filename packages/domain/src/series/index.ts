export * from './endpoints';
export * from './errors';
export * from './occurrences';
export * from './schemas';
