export * from './actions';
export * from './endpoints';
export * from './schemas';
