export * from './chooseMergedSignup';
export * from './endpoints';
export * from './errors';
export * from './notices';
export * from './schemas';
