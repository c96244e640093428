export * from './Checklist';
export * from './Meter';
export * from './RecordedItems';
export * from './types';
export * from './useBlockers';
