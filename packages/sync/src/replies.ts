import {
  LIMITS,
  type ApiRequest,
  type Applied,
  type Change,
  type ErrorBody,
  type KnownReceipts,
  type Pull
} from '@ovens/domain';
import { NoReply, type Transport } from './ports';

/** Why a request has to be sent again. */
export interface Trouble {
  kind: NoReply['kind'] | 'busy' | 'server' | 'foreign' | 'storage';
  /** What our own server said, if it did. */
  error?: ErrorBody;
}

/** What ends a round of requests early. */
export type Interruption =
  | { is: 'signed_out'; error: ErrorBody }
  | { is: 'restored' }
  | { is: 'outdated' }
  | { is: 'trouble'; trouble: Trouble };

export type Reply<T> = { is: 'ok'; body: T } | { is: 'refused'; status: number; error: ErrorBody } | Interruption;

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

const has = (body: unknown, types: Record<string, 'string' | 'object' | 'array'>) =>
  isObject(body) &&
  Object.entries(types).every(([key, type]) => {
    const value = body[key];
    return type === 'array' ? Array.isArray(value) : typeof value === type && value !== null;
  });

export const isEmptyObject = (body: unknown): body is object => isObject(body) && !Object.keys(body).length;
export const isErrorBody = (body: unknown): body is ErrorBody => has(body, { code: 'string', message: 'string' });
export const isApplied = (body: unknown): body is Applied => has(body, { changes: 'array' });
export const isChanges = (body: unknown): body is { changes: Change[] } => has(body, { changes: 'array' });
const isReceipts = (body: unknown): body is KnownReceipts => has(body, { known: 'array' });
export const isPull = (body: unknown): body is Pull =>
  has(body, { changes: 'array', cursor: 'string', epoch: 'string', profile: 'object' });

const REFUSALS = [403, 404, 409, 413, 422];

/** Sends a request and says what its reply means. A body that is not ours, such as a hotel's sign-in page, means nothing. */
export async function ask<T>(
  transport: Transport,
  request: ApiRequest,
  isOurs: (body: unknown) => body is T
): Promise<Reply<T>> {
  try {
    const { status, body } = await transport(request);
    if (status >= 200 && status < 300 && isOurs(body)) return { is: 'ok', body };
    if (!isErrorBody(body)) return { is: 'trouble', trouble: { kind: status >= 500 ? 'server' : 'foreign' } };
    if (status === 401) return { is: 'signed_out', error: body };
    if (status === 426) return { is: 'outdated' };
    if (status === 412) return { is: 'restored' };
    if (REFUSALS.includes(status)) return { is: 'refused', status, error: body };
    return { is: 'trouble', trouble: { kind: status === 429 ? 'busy' : 'server', error: body } };
  } catch (error) {
    return { is: 'trouble', trouble: { kind: error instanceof NoReply ? error.kind : 'offline' } };
  }
}

/** Asks which of these keys the server has applied a write under. With no keys it makes no request. */
export async function askReceipts(
  transport: Transport,
  keys: string[]
): Promise<{ is: 'ok'; body: Set<string> } | Interruption> {
  const known = new Set<string>();
  for (let from = 0; from < keys.length; from += LIMITS.receiptKeys) {
    const body = { keys: keys.slice(from, from + LIMITS.receiptKeys) };
    const reply = await ask(transport, { method: 'POST', path: '/sync/receipts', body }, isReceipts);
    if (reply.is === 'refused') return { is: 'trouble', trouble: { kind: 'server', error: reply.error } };
    if (reply.is !== 'ok') return reply;
    for (const key of reply.body.known) known.add(key);
  }
  return { is: 'ok', body: known };
}
