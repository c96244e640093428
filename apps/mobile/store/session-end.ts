import type { ErrorBody } from '@ovens/domain';

const SHUT_OUT = ['deactivated', 'reset', 'password_changed'] as const;
export type EndReason = (typeof SHUT_OUT)[number] | 'expired';

/** Why the server answered 401. A session that it does not know, as after a restore, counts as expired. */
export const endReasonOf = (refusal: ErrorBody | null): EndReason =>
  SHUT_OUT.find((reason) => reason === refusal?.params?.because) ?? 'expired';

/** Somebody ended the session on purpose, perhaps because the device is lost. An expired one keeps its offline records. */
export const wasShutOut = (refusal: ErrorBody | null) => endReasonOf(refusal) !== 'expired';
