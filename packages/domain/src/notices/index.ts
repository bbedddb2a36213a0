export * from './definitions';
export * from './describeNotice';
export * from './endpoints';
export * from './schemas';
