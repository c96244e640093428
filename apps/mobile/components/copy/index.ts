export * from './CustomerCopy';
