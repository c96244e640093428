export * from './Setbacks';
export * from './WaitingTag';
