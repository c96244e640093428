import { on } from 'node:events';
import { refuse } from '@ovens/domain';
import type { Room } from '../shared/limits/room';
import { SideProcess } from '../shared/limits/side-process';
import { busy, Turns } from '../shared/limits/turns';
import type { Log } from '../shared/log';
import type { Content, ImageLoader } from './content';
import type { Order, Progress } from './render/messages';
import { workerFile } from './worker-file';

export interface PressLimits {
  /** How many documents may wait behind the one in hand, in all and for one person, and for how long. */
  waiting: number;
  eachWaiting: number;
  waitSeconds: number;
  /** How long one document may take, and how much heap. */
  seconds: number;
  megabytes: number;
  /** How far below the server the process runs, in steps of `nice`. */
  niceness: number;
  /** Where it takes turns with other work that needs as much memory. */
  room?: Room;
}

const IDLE_MS = 15_000;

/**
 * Draws one document at a time in a process of its own, which lives only while it is needed. A document that outgrows
 * its memory or time ends that process and nothing else, and the next gets a new one.
 */
export class Press extends SideProcess {
  private readonly turns: Turns;

  constructor(
    private readonly limits: PressLimits,
    private readonly log: Log
  ) {
    super({
      file: workerFile,
      options: {
        execArgv: [`--max-old-space-size=${limits.megabytes}`, '--max-semi-space-size=4'],
        stdio: ['ignore', 'ignore', 'pipe', 'ipc']
      },
      niceness: limits.niceness,
      idleMs: IDLE_MS,
      onStart(child) {
        child.stderr?.on('data', (text: Buffer) => log.error({ error: String(text) }, 'the PDF process reported'));
        child.on('error', ({ stack }) => log.error({ error: { stack } }, 'the PDF process failed'));
      }
    });
    this.turns = new Turns({ atOnce: 1, eachWaiting: limits.eachWaiting, patienceMs: limits.waitSeconds * 1000 });
  }

  /** Runs `work` in its turn, or rejects with `busy`. */
  async inTurn<T>(userId: string, work: () => Promise<T>): Promise<T> {
    const { waiting, waitSeconds, room } = this.limits;
    if (this.turns.waiting >= waiting) throw busy();
    return this.turns.take(userId, room ? () => room.occupy('documents', this, work, waitSeconds * 1000) : work);
  }

  /** The file's bytes as they are made. Call it only within `inTurn`. */
  async *draw(content: Content, load: ImageLoader): AsyncGenerator<Uint8Array> {
    const child = this.wake();
    const send = (order: Order) => child.send(order, () => undefined);
    const deadline = setTimeout(() => child.kill('SIGKILL'), this.limits.seconds * 1000);
    let isDone = false;
    try {
      const messages = on(child, 'message', { close: ['exit'] }) as AsyncIterable<[Progress]>;
      send({ kind: 'draw', content });
      for await (const [progress] of messages) {
        isDone = progress.kind === 'done';
        if (progress.kind === 'done') return;
        if (progress.kind === 'failed') throw progress.error;
        if (progress.kind === 'bytes') yield progress.bytes;
        else send({ kind: 'image', image: await load(progress.attachmentId, progress.pixels) });
      }
      // Node exits with 1 when it cannot run the program at all, which is no fault of the document.
      if (child.exitCode === 1) throw new Error('The PDF process could not run');
      this.log.error({ title: content.title, signal: child.signalCode }, 'a PDF ran out of memory or time');
      throw refuse('pdf_too_heavy');
    } finally {
      clearTimeout(deadline);
      if (isDone) this.rest();
      else await this.stop();
    }
  }
}
