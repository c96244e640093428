export { ACTION_RULES, categoriesOf, isClosed, isDispatched, takesAction } from './actions';
export { canBeAssigned } from './assignment';
export { badNewsIn, photoIdsIn } from './bad-news';
export { stampOf, type Context } from './context';
export * from './execute';
export { gateBlockers, type AtGate } from './gate';
export { handoverBlockers, voidReasons } from './handover';
export { awaitsReinspection, canSendBack } from './holds';
export { CLAIM_FIELDS, hasChecklist, isFirstReport, reportGaps, signsOfDamage } from './inspections';
export { followsSendBack, recordsOfAttempt } from './lifecycle';
export { canDetach } from './photos';
export { colleagueEntries, commentKeyOf, fieldValuesOf, valuesCovered, type ColleagueEntry } from './seen';
export * from './standing';
export {
  shownNow,
  STATEMENT_FORMATS,
  signedStatement,
  statementFor,
  statementFormatFor,
  tasksSignedWith
} from './statement';
export * from './steps';
export { fieldEdit, fieldsIn } from './task-edits';
export type { Effects } from './unit-update';
export { IDENTITY_FIELDS, serialTaken, UNIT_FIELDS } from './units';
export { acceptsAnswers, isWorkable } from './workable';
