export * from './ScanSheet';
export * from './SerialCheck';
export * from './useScanToOpen';
