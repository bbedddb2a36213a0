export * from './splitCost';
export * from './working';
