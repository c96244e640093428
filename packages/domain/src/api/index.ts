export * from './commands';
export * from './protocol';
export * from './reports';
export * from './routes';
export * from './salvage';
export * from './serving';
