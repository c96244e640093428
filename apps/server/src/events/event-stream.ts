import { PassThrough } from 'node:stream';

export const POKE = 'event: poke\ndata: {}\n\n';
export const HEARTBEAT = ': alive\n\n';

/** A phone keeps a whole response in memory, so a busy stream is ended before its five minutes are up. */
const MOST_CHARACTERS = 2 ** 21;

/** One phone's open response. */
export class EventStream extends PassThrough {
  private characters = 0;
  private behind = false;

  /** Nothing piles up for a reader that has fallen behind. It is poked once it has caught up, and pulls what it missed. */
  send(message: string): void {
    if (!this.writable || this.behind) return;
    this.characters += message.length;
    if (this.characters > MOST_CHARACTERS) return void this.end(POKE);
    if (this.write(message)) return;
    this.behind = true;
    this.once('drain', () => {
      this.behind = false;
      this.send(POKE);
    });
  }
}
