export * from './collections';
export * from './gst';
export * from './instant';
export * from './limits';
export * from './locale';
export * from './money';
export * from './result';
