export * from './CarrierTotals';
export * from './Claim';
