export * from './endpoints';
export * from './notices';
export * from './schemas';
