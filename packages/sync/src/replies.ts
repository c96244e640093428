import type { ApiRequest, Applied, Change, ErrorBody, KnownReceipts, Pull } from '@ovens/domain';
import { NoReply, type Transport } from './ports';

/** Why a request has to be sent again. */
export interface Trouble {
  kind: 'offline' | 'timeout' | 'busy' | 'server' | 'foreign' | 'storage';
  /** What our own server said, if it did. */
  error?: ErrorBody;
}

export type Verdict<T> =
  | { is: 'ok'; body: T }
  | { is: 'refused'; status: number; error: ErrorBody }
  | { is: 'signed_out' }
  | { is: 'restored' }
  | { is: 'trouble'; trouble: Trouble };

const has = (body: unknown, types: Record<string, 'string' | 'object' | 'array'>) =>
  typeof body === 'object' &&
  body !== null &&
  Object.entries(types).every(([key, type]) => {
    const value = (body as Record<string, unknown>)[key];
    return type === 'array' ? Array.isArray(value) : typeof value === type && value !== null;
  });

export const isErrorBody = (body: unknown): body is ErrorBody => has(body, { code: 'string', message: 'string' });
export const isApplied = (body: unknown): body is Applied => has(body, { versions: 'object', changes: 'array' });
export const isChanges = (body: unknown): body is { changes: Change[] } => has(body, { changes: 'array' });
export const isReceipts = (body: unknown): body is KnownReceipts => has(body, { known: 'array' });
export const isPull = (body: unknown): body is Pull =>
  has(body, { changes: 'array', cursor: 'string', epoch: 'string', profile: 'object' });

const REFUSALS = [403, 404, 409, 413, 422];

/** Sends a request and says what its reply means. A body that is not ours, such as a hotel's sign-in page, means nothing. */
export async function ask<T>(
  transport: Transport,
  request: ApiRequest,
  isOurs: (body: unknown) => body is T
): Promise<Verdict<T>> {
  try {
    const { status, body } = await transport(request);
    if (status >= 200 && status < 300 && isOurs(body)) return { is: 'ok', body };
    if (!isErrorBody(body)) return { is: 'trouble', trouble: { kind: status >= 500 ? 'server' : 'foreign' } };
    if (status === 401) return { is: 'signed_out' };
    if (status === 412) return { is: 'restored' };
    if (REFUSALS.includes(status)) return { is: 'refused', status, error: body };
    return { is: 'trouble', trouble: { kind: status === 429 ? 'busy' : 'server', error: body } };
  } catch (error) {
    return { is: 'trouble', trouble: { kind: error instanceof NoReply ? error.kind : 'offline' } };
  }
}
