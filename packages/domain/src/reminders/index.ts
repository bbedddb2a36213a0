export * from './endpoints';
export * from './notices';
export * from './planReminders';
export * from './schemas';
