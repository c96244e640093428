// The server's side of the protocol, which the fake shares.
import { packTask } from '../packing';
import { COMMANDS, type CommandType } from './commands';
import { HEADERS, PREFER_CHANGES, PROTOCOL, type Change, type PlainChange } from './protocol';
import type { Route } from './routes';

type RequestHeaders = Record<string, string | string[] | undefined>;

/** Why a session ended, as `params.because` of a 401. It is left out after a sign-out or a restore. */
export type SessionEnding = 'deactivated' | 'reset' | 'password_changed' | 'expired';

export const sendsProtocol = (headers: RequestHeaders) => headers[HEADERS.protocol] === String(PROTOCOL);

/** A write from a phone's queue, whose reply is an `Applied`. */
export const prefersChanges = (headers: RequestHeaders) => String(headers[HEADERS.prefer]).includes(PREFER_CHANGES);

/** An app of 1.0.0 sends no protocol number. It can still read, but its queue must wait for the update. */
export function needsUpdate(route: Route, headers: RequestHeaders): boolean {
  if (route === 'POST /bad-news' || sendsProtocol(headers)) return false;
  return headers[HEADERS.protocol] !== undefined || (!route.startsWith('GET') && prefersChanges(headers));
}

const isCommandType = (name: string): name is CommandType => Object.hasOwn(COMMANDS, name);

export const commandTypeAt = (route: Route): CommandType | undefined =>
  Object.keys(COMMANDS)
    .filter(isCommandType)
    .find((type) => COMMANDS[type].route === route);

/** A checklist never changes, so every copy of it has the same `seq`. */
const CHECKLIST_SEQ = 1;

/** Changes as an app gets them: its tasks packed, and before them each checklist that they name. */
export function packChanges(changes: readonly PlainChange[]): Change[] {
  const named = new Map<string, Change>();
  const packed = changes.map((change): Change => {
    if (change.kind !== 'task') return change;
    if (!change.record) return { ...change, record: null };
    const { task, checklists } = packTask(change.record);
    for (const record of checklists)
      named.set(record.id, { kind: 'checklist', id: record.id, seq: CHECKLIST_SEQ, record });
    return { ...change, record: task };
  });
  return [...named.values(), ...packed];
}
