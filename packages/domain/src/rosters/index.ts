export * from './endpoints';
export * from './errors';
export * from './nameMatching';
export * from './rosterCommand';
export * from './schemas';
