import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import { HEAVY_WORK } from '../shared/limits/heavy-work';

/** A request must have arrived within this, however steadily it drips. That is time for 15 MB at 5 kB a second. */
export const LONGEST_ARRIVAL_MS = 60 * 60_000;

/**
 * Called when no byte has moved on a connection for STALL_SECONDS. It is dropped if the other side has yet to send or
 * to read something, and left open if it is this server that is still at work. It gets no reply, so a phone sends again.
 */
export function dropIfStalled(this: ServerResponse): void {
  if (!this.req.complete || this.socket?.writableLength) this.destroy();
}

/** A reply that is queued behind another on its connection is never told that the connection has closed. */
async function sentOrCutOff(response: ServerResponse): Promise<void> {
  const { socket } = response.req;
  if (socket.destroyed) return;
  const over = new AbortController();
  await Promise.race([finished(response), once(socket, 'close', { signal: over.signal })]).finally(() => over.abort());
}

/** Waits for a turn to send a large file. The turn lasts until the reply has gone, or its connection has. */
export function waitForDownload(userId: string, reply: FastifyReply): Promise<void> {
  return new Promise((resolve, reject) => {
    const untilSent = () => {
      resolve();
      return sentOrCutOff(reply.raw);
    };
    HEAVY_WORK.downloads.take(userId, untilSent).catch(reject);
  });
}
