import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { parentPort } from 'node:worker_threads';
import PDFDocument from 'pdfkit';
import type { ImageLoader } from '../content';
import { drawLabels } from './labels';
import type { Job, Progress } from './messages';
import { drawReport } from './report';

async function render({ content, port }: Job): Promise<void> {
  const send = (progress: Progress) => port.postMessage(progress);
  try {
    const pdf = new PDFDocument({
      size: 'A4',
      margin: 0,
      lang: 'en',
      autoFirstPage: false,
      bufferPages: true,
      displayTitle: true,
      info: { Title: content.kind === 'report' ? `${content.title} ${content.serial}` : content.title }
    });
    const load: ImageLoader = async (attachmentId, pixels) => {
      // What is written so far leaves first, so a slow reader holds back the photos and little piles up.
      if (pdf.readableLength) send({ kind: 'bytes', bytes: pdf.read(pdf.readableLength) as Buffer });
      send({ kind: 'image', attachmentId, pixels });
      const [image] = await once(port, 'message');
      return image as Uint8Array | null;
    };

    await (content.kind === 'report' ? drawReport(pdf, content, load) : drawLabels(pdf, content));
    pdf.end();
    send({ kind: 'bytes', bytes: await buffer(pdf) });
    send({ kind: 'done' });
  } catch (error) {
    send({ kind: 'failed', error });
  }
}

parentPort?.on('message', (job: Job) => void render(job));
