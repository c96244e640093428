export * from './app';
export * from './client';
export * from './images';
export * from './oven';
export * from './server';
