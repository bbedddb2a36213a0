export * from './endpoints';
export * from './notices';
