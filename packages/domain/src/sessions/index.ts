export * from './commands';
export * from './endpoints';
export * from './errors';
export * from './notices';
export * from './places';
export * from './schemas';
export * from './sessionSplit';
export * from './timing';
