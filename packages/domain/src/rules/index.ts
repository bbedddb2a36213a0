export * from './compareRules';
export * from './endpoints';
export * from './errors';
export * from './rulesChanges';
export * from './rulesExample';
export * from './rulesForm';
export * from './schemas';
export * from './templates';
