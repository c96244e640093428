export * from './calibration';
export * from './instruments';
export * from './tags';
