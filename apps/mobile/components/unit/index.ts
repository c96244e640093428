export * from './DamageCases';
export * from './Holds';
export * from './OpenItems';
export * from './UnitRow';
