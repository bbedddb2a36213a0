export * from './errors';
export * from './geofence';
export * from './mapPoint';
export * from './parseMapPoint';
