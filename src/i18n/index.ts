export * from './format';
export * from './ranges';
export * from './translator';
export * from './useTranslation';
