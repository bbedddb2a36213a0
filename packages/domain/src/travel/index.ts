export * from './errors';
export * from './geofence';
export * from './leaveBy';
export * from './mapPoint';
export * from './parseMapPoint';
export * from './trip';
