export * from './ScanSheet';
export * from './SerialCheck';
export * from './SerialSearch';
export * from './useScanToOpen';
