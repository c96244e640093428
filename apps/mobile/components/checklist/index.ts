export * from './Checklist';
export * from './kinds';
export * from './Meter';
export * from './RecordedItems';
export * from './SectionList';
export { useSecondsRunning } from './Timer';
export * from './types';
export { taskTyping } from './typing-stores';
export * from './useBlockers';
