export * from './news';
export * from './scope';
export * from './users';
export * from './views';
