import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Content, ImageLoader } from '../content';
import { drawLabels } from './labels';
import type { Order, Progress } from './messages';
import { drawReport } from './report';
import { SHEETS } from './theme';

const send = (progress: Progress) => process.send?.(progress);

async function render(content: Content): Promise<void> {
  try {
    const { width, height } = SHEETS[content.paper];
    const pdf = new PDFDocument({
      size: [width, height],
      margin: 0,
      lang: content.language,
      autoFirstPage: false,
      bufferPages: true,
      displayTitle: true,
      info: { Title: content.kind === 'report' ? `${content.title} ${content.serial}` : content.title }
    });
    const load: ImageLoader = async (attachmentId, pixels) => {
      // What is written so far leaves first, or every photo would pile up in this process.
      if (pdf.readableLength) send({ kind: 'bytes', bytes: pdf.read(pdf.readableLength) as Buffer });
      send({ kind: 'image', attachmentId, pixels });
      const [answer] = (await once(process, 'message')) as [Order];
      return answer.kind === 'image' ? answer.image : null;
    };

    await (content.kind === 'report' ? drawReport(pdf, content, load) : drawLabels(pdf, content));
    pdf.end();
    send({ kind: 'bytes', bytes: await buffer(pdf) });
    send({ kind: 'done' });
  } catch (error) {
    send({ kind: 'failed', error });
  }
}

process.on('message', (order: Order) => {
  if (order.kind === 'draw') void render(order.content);
});

// A service manager signals every process of the server at once. This one ends when the server lets go of it, so that
// the document in hand is finished.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
