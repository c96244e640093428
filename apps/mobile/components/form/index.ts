export * from './Choices';
export * from './Fields';
export * from './Form';
export * from './FormSheet';
export * from './Input';
export * from './typing';
