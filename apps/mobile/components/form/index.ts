export * from './Choices';
export * from './DayRange';
export { DraftNotice, FormDraftNotice, useIsDraft } from './Draft';
export * from './Fields';
export * from './Form';
export * from './FormSheet';
export * from './Input';
export * from './SearchField';
export * from './typing';
