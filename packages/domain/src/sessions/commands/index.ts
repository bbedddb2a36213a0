export { applySessionCommands } from './applySessionCommands';
export { getNextTransitionAt } from './dueTransitions';
export { checkSchedule } from './planCommands';
export type { SessionChanges, SessionCommand, SessionEvent } from './types';
