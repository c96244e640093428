export type { Concern, HeldRecords, Place } from './concern';
export * from './my-queue';
export * from './needs-attention';
export { ATTENTION_REASONS, type AttentionReason } from './reasons';
