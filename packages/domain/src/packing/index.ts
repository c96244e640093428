export type { Checklist } from './items';
export * from './patch';
export * from './task';
