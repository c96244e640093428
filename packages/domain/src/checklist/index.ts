export * from './about-site';
export * from './answers';
export * from './ink';
export * from './judge';
export * from './kinds';
export * from './next';
