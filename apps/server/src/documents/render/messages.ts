import type { MessagePort } from 'node:worker_threads';
import type { Content } from '../content';

/** One document for the rendering thread, with a channel of its own. */
export interface Job {
  content: Content;
  port: MessagePort;
}

/** What the thread sends back. It waits for an answer to `image`: a JPEG, or null. */
export type Progress =
  | { kind: 'bytes'; bytes: Uint8Array }
  | { kind: 'image'; attachmentId: string; pixels: number }
  | { kind: 'done' }
  | { kind: 'failed'; error: unknown };
