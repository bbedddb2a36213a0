export * from './departure';
export * from './endpoints';
export * from './errors';
export * from './notices';
export * from './schemas';
