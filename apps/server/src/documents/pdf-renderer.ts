import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { HEAVY_WORK } from '../shared/limits/heavy-work';
import { Log } from '../shared/log';
import type { Content, ImageLoader } from './content';
import { Press } from './press';

export type Size = 'small' | 'large';

/** A photo and a label each take about as long to draw as this many characters. */
const WEIGHT = { photo: 1500, label: 1000, small: 60_000 };

export function sizeOf(content: Content): Size {
  const extra =
    content.kind === 'labels'
      ? content.labels.length * WEIGHT.label
      : content.blocks.reduce((sum, block) => sum + (block.kind === 'photos' ? block.photos.length : 0), 0) *
        WEIGHT.photo;
  return JSON.stringify(content).length + extra > WEIGHT.small ? 'large' : 'small';
}

/** Keeps the bytes in a file with no name, which goes when the stream is closed or the server dies. */
async function spool(bytes: AsyncIterable<Uint8Array>): Promise<Readable> {
  const path = join(tmpdir(), `oven-pdf-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, bytes);
    return file.createReadStream({ start: 0 });
  } catch (error) {
    await file.close();
    throw error;
  }
}

/** Small and large documents each have a press, so that a certificate never waits for a year's test log. */
@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private readonly presses: Record<Size, Press>;

  constructor(log: Log) {
    this.presses = {
      small: new Press(
        { waiting: 40, eachWaiting: 10, waitSeconds: 60, seconds: 60, megabytes: 128, niceness: 5 },
        log
      ),
      large: new Press(
        {
          waiting: 6,
          eachWaiting: 2,
          waitSeconds: 120,
          seconds: 180,
          megabytes: 192,
          niceness: 10,
          room: HEAVY_WORK.largest
        },
        log
      )
    };
  }

  /**
   * The whole file, made before its first byte is sent: a failure is then a clear answer rather than half a PDF, and
   * a slow download holds up nobody.
   * @param compose is called when the document's turn comes, so those that wait hold no records in memory.
   */
  render(
    userId: string,
    size: Size,
    compose: () => Promise<Content>,
    load: ImageLoader
  ): Promise<{ content: Content; file: Readable }> {
    const press = this.presses[size];
    return press.inTurn(userId, async () => {
      const content = await compose();
      return { content, file: await spool(press.draw(content, load)) };
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(Object.values(this.presses).map((press) => press.stop()));
  }
}
