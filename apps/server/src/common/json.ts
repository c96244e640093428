import type { Change } from '@ovens/domain';
import { encode } from '../shared/database/docs';

/** A reply that is JSON already, so that stored records go out without being parsed and stringified again. */
export class Json {
  constructor(readonly content: string | Buffer) {}
}

export const serialize = (reply: unknown) => (reply instanceof Json ? reply.content : JSON.stringify(reply));

export const jsonPage = (docs: string[], nextCursor: string | null) =>
  new Json(`{"items":[${docs.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`);

/** A change, or one or more of them as JSON already, with commas between. */
export type SentChange = Change | Buffer;

/** @param record as JSON, such as a stored `doc` that this reader sees whole. */
export const changeBytes = ({ kind, id, seq }: Omit<Change, 'record'>, record: string) =>
  Buffer.from(`{"kind":"${kind}","id":${JSON.stringify(id)},"seq":${seq},"record":${record}}`);

const bytesOf = (change: SentChange) =>
  Buffer.isBuffer(change) ? change : changeBytes(change, change.record ? encode(change.record) : 'null');

const [COMMA, OPENING] = [Buffer.from(','), Buffer.from('{"changes":[')];
const listed = (changes: SentChange[]) => changes.flatMap((change) => [COMMA, bytesOf(change)]).slice(1);

export const joinChanges = (changes: SentChange[]) => Buffer.concat(listed(changes));

/** An object that has `changes`: a pull, or the reply to a queued write. */
export function jsonChanges<T extends { changes: Change[] }>({
  changes,
  ...rest
}: Omit<T, 'changes'> & { changes: SentChange[] }): Json {
  const others = JSON.stringify(rest).slice(1);
  return new Json(Buffer.concat([OPENING, ...listed(changes), Buffer.from(`]${others === '}' ? '' : ','}${others}`)]));
}
