export * from './anchors';
export * from './Header';
export * from './Screen';
export * from './TabBar';
export * from './Sections';
