export * from './checklist';
export * from './news';
export * from './people';
export * from './records';
export * from './stages';
export * from './task';
export * from './unit';
export * from './vocabulary';
