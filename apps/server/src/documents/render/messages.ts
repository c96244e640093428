import type { Content } from '../content';

/** What the server sends a drawing process: a document, or the answer to `image`, which is a JPEG or null. */
export type Order = { kind: 'draw'; content: Content } | { kind: 'image'; image: Uint8Array | null };

/** What the process sends back. */
export type Progress =
  | { kind: 'bytes'; bytes: Uint8Array }
  | { kind: 'image'; attachmentId: string; pixels: number }
  | { kind: 'done' }
  | { kind: 'failed'; error: unknown };
