import { fork, type ChildProcess } from 'node:child_process';
import { on, once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { refuse } from '@ovens/domain';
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
}

const IDLE_MS = 15_000;

/**
 * Draws one document at a time in a process of its own, which lives only while it is needed. A document that outgrows
 * its memory or time ends that process and nothing else, and the next gets a new one.
 */
export class Press {
  private readonly turns: Turns;
  private child: ChildProcess | undefined;
  private idle: NodeJS.Timeout | undefined;

  constructor(
    private readonly limits: PressLimits,
    private readonly log: Log
  ) {
    this.turns = new Turns({ atOnce: 1, eachWaiting: limits.eachWaiting, patienceMs: limits.waitSeconds * 1000 });
  }

  /** Runs `work` in its turn, or rejects with `busy`. */
  async inTurn<T>(userId: string, work: () => Promise<T>): Promise<T> {
    if (this.turns.waiting >= this.limits.waiting) throw busy();
    clearTimeout(this.idle);
    try {
      return await this.turns.take(userId, work);
    } finally {
      if (!this.turns.running) this.idle = setTimeout(() => void this.stop(), IDLE_MS).unref();
    }
  }

  /** The file's bytes as they are made. Call it only within `inTurn`. */
  async *draw(content: Content, load: ImageLoader): AsyncGenerator<Uint8Array> {
    const child = (this.child ??= this.start());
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
      if (!isDone) await this.stop();
    }
  }

  async stop(): Promise<void> {
    const { child } = this;
    clearTimeout(this.idle);
    this.child = undefined;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  private start(): ChildProcess {
    const { megabytes, niceness } = this.limits;
    const child = fork(workerFile(), {
      execArgv: [`--max-old-space-size=${megabytes}`, '--max-semi-space-size=4'],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc']
    });
    child.stderr?.on('data', (text: Buffer) => this.log.error({ error: String(text) }, 'the PDF process reported'));
    child.on('error', ({ stack }) => this.log.error({ error: { stack } }, 'the PDF process failed'));
    child.on('exit', () => {
      if (this.child === child) this.child = undefined;
    });
    if (child.pid) setPriority(child.pid, Math.min(getPriority() + niceness, constants.priority.PRIORITY_LOW));
    return child;
  }
}
