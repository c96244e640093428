export { ClashAt, clashesOn, isClashOn, placeOf } from './Clash';
export * from './Setbacks';
export { useEditWords } from './useEditWords';
export * from './WaitingTag';
