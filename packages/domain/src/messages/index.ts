export { isRefusalCode, term, termOrKey } from './catalog';
export type { HistoryCode, NoticeCode, Params, Reason, RefusalCode, Term, TermGroup } from './catalog';
export * from './say';
