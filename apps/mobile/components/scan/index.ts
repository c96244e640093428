export * from './ScanSheet';
export * from './SearchResults';
export * from './SerialCheck';
export * from './SerialSearch';
export * from './useScanToOpen';
export * from './useUnitSearch';
