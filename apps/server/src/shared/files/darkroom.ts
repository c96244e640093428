import { on } from 'node:events';
import { SideProcess } from '../limits/side-process';
import { busy } from '../limits/turns';
import type { JobName, Outcome } from './decoding';
import { pictureWorkerFile } from './worker-file';

const DECODING_MS = 60_000;

/** Decodes pictures in a process of its own. One that outgrows its memory or time ends that process and nothing else. */
export class Darkroom extends SideProcess {
  constructor(niceness: number, idleMs: number) {
    super({
      file: pictureWorkerFile,
      options: {
        execArgv: ['--max-semi-space-size=2'],
        // Each thread of the pool would keep the memory of the largest picture that it had decoded.
        env: { ...process.env, UV_THREADPOOL_SIZE: '1' },
        stdio: ['ignore', 'ignore', 'inherit', 'ipc']
      },
      niceness,
      idleMs,
      onStart(child) {
        // An idle one must not keep the server from exiting. A failure to start it is told to the job in hand.
        child.on('error', () => undefined).unref();
        child.channel?.unref();
      }
    });
  }

  /** Call it for one picture at a time. */
  async run<Name extends JobName>(name: Name, bytes: Buffer, limit: number): Promise<Outcome<Name>> {
    const child = this.wake();
    const deadline = setTimeout(() => void this.stop(), DECODING_MS);
    try {
      const replies = on(child, 'message', { close: ['exit'] }) as AsyncIterable<[Outcome<Name>]>;
      child.send([name, bytes, limit], () => undefined);
      for await (const [outcome] of replies) return outcome;
      // Node exits with 1 when it cannot run the program at all, which no second try will mend.
      throw child.exitCode === 1 ? new Error('The picture process could not run') : busy();
    } finally {
      clearTimeout(deadline);
      this.rest();
    }
  }
}
