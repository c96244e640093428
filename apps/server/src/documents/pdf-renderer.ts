import { on } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Log } from '../shared/log';
import type { Content, ImageLoader } from './content';
import type { Job, Progress } from './render/messages';
import { workerFile } from './worker-file';

const IDLE_MS = 15_000;

/** Draws PDFs on a thread that lives only while they are being asked for, so they cost other requests no time and an idle server no memory. */
@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private worker: Worker | undefined;
  private jobs = 0;
  private idle: NodeJS.Timeout | undefined;

  constructor(private readonly log: Log) {}

  /** The file's bytes as they are made. A reader that stops ends the job. */
  async *render(content: Content, load: ImageLoader): AsyncGenerator<Uint8Array> {
    const { port1: port, port2 } = new MessageChannel();
    const job: Job = { content, port: port2 };
    clearTimeout(this.idle);
    this.jobs++;
    try {
      const messages = on(port, 'message', { close: ['close'] }) as AsyncIterable<[Progress]>;
      this.thread().postMessage(job, [port2]);
      for await (const [progress] of messages) {
        if (progress.kind === 'done') return;
        if (progress.kind === 'failed') throw progress.error;
        if (progress.kind === 'bytes') yield progress.bytes;
        else port.postMessage(await load(progress.attachmentId, progress.pixels));
      }
      throw new Error('The PDF thread ended before the document did');
    } finally {
      port.close();
      if (--this.jobs === 0) this.idle = setTimeout(() => void this.stop(), IDLE_MS).unref();
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.stop();
  }

  private thread(): Worker {
    if (this.worker) return this.worker;
    const worker = new Worker(workerFile());
    worker.on('error', ({ stack }: Error) => this.log.error({ error: { stack } }, 'the PDF thread failed'));
    worker.on('exit', () => {
      if (this.worker === worker) this.worker = undefined;
    });
    return (this.worker = worker);
  }

  private async stop(): Promise<void> {
    const { worker } = this;
    clearTimeout(this.idle);
    this.worker = undefined;
    await worker?.terminate();
  }
}
