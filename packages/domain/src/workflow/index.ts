export { ACTION_RULES, categoriesOf, isClosed, isDispatched, takesAction } from './actions';
export { canBeAssigned } from './assignment';
export { badNewsIn, damageNews, photoIdsIn } from './bad-news';
export { stampOf, type Context } from './context';
export { isOnItsWay, recordMailing } from './customer-copy';
export * from './execute';
export { fuelRequired, needsFuel } from './fuel';
export { gateBlockers, type AtGate } from './gate';
export { handoverBlockers, voidReasons } from './handover';
export { canSendBack } from './holds';
export { hasChecklist, isFirstReport, reportGaps, signsOfDamage } from './inspections';
export { followsSendBack, recordsOfAttempt } from './lifecycle';
export { canCorrect } from './open-items';
export { canDetach } from './photos';
export { canPlan } from './planning';
export { newerListFor, renewTest } from './refit';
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
export { lockedFields, serialTaken, UNIT_FIELDS } from './units';
export { acceptsAnswers, isWorkable } from './workable';
