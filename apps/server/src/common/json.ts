import type { Change } from '@ovens/domain';
import { encode } from '../shared/database/docs';

/** A reply that is JSON already, so that stored records go out without being parsed and stringified again. */
export class Json {
  constructor(readonly text: string) {}
}

export const serialize = (reply: unknown) => (reply instanceof Json ? reply.text : JSON.stringify(reply));

export const jsonPage = (docs: string[], nextCursor: string | null) =>
  new Json(`{"items":[${docs.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`);

const changeText = ({ kind, id, seq, record }: Change) =>
  `{"kind":"${kind}","id":${JSON.stringify(id)},"seq":${seq},"record":${record ? encode(record) : 'null'}}`;

/** An object that has `changes`: a pull, or the reply to a queued write. */
export function jsonChanges<T extends { changes: Change[] }>({ changes, ...rest }: T): Json {
  const others = JSON.stringify(rest).slice(1);
  return new Json(`{"changes":[${changes.map(changeText).join(',')}]${others === '}' ? '' : ','}${others}`);
}
