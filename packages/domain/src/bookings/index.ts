export * from './bookingText';
export * from './endpoints';
export * from './errors';
export * from './notices';
export * from './schemas';
export * from './transitions';
