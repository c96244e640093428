import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

// PDF.js loads itself as an ES module, which it can do only outside Jest.
const READER = `
  const { parentPort, workerData: { unpdf, bytes } } = require('node:worker_threads');
  const { getDocumentProxy } = require(unpdf);
  (async () => {
    const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      pages.push(await page.getTextContent());
    }
    parentPort.postMessage(pages);
  })();
`;

/** A PDF read back: its text, whole and by page, each piece of text with its place, and its images' widths. */
export async function readPdf(bytes) {
  const worker = new Worker(READER, { eval: true, workerData: { unpdf: require.resolve('unpdf'), bytes } });
  const [read] = await once(worker, 'message').finally(() => worker.terminate());
  const pages = read.map(({ items }) =>
    items
      .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
      .join('')
      .replace(/\s+/g, ' ')
  );
  return {
    pages,
    text: pages.join(' '),
    pieces: read.flatMap(({ items }) =>
      items.filter(({ str }) => str.trim()).map(({ str, width, transform: [, , , , x, y] }) => ({ str, x, y, width }))
    ),
    imageWidths: [...bytes.toString('latin1').matchAll(/^\/Width (\d+)$/gm)].map(([, width]) => Number(width))
  };
}
