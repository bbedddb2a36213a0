export * from './endpoints';
export * from './errors';
export * from './guideContent';
export * from './schemas';
