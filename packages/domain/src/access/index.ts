export * from './news';
export * from './parts';
export * from './scope';
export * from './users';
export * from './views';
