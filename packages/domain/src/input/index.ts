export * from './accounts';
export * from './decimal';
export * from './queries';
export * from './sheets';
export * from './validate';
export * from './writes';
export * as fields from './fields';
