export * from './compareRules';
export * from './errors';
export * from './schemas';
export * from './templates';
