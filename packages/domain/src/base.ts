// `@arba/domain/base`: the exports that the web app's entry chunk needs. None of them imports zod.
export * from './api/buildPath';
export * from './api/messageParams';
export * from './common';
export * from './invites/routes';
export * from './registry/errors';
export * from './rules/compareRules';
