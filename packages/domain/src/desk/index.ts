export * from './deskList';
export * from './endpoints';
export * from './schemas';
