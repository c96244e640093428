export * from './checklist';
export * from './people';
export * from './records';
export * from './task';
export * from './unit';
export * from './vocabulary';
