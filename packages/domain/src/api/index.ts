export * from './buildPath';
export * from './definitions';
export * from './endpointTypes';
export * from './errors';
export * from './issues';
export * from './messageParams';
export * from './refusal';
export * from './schemas';
