import { readFileSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { LIMITS } from '@ovens/domain';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { ok, startServer } from '../../test/support';
import { readPdf } from '../../test/support/pdf';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const labels = (ids) => server.admin.get(`/units/labels.pdf?ids=${ids.join()}`);

/** Paints the small squares that the first page draws, and scans the picture. */
async function scan(pdf) {
  const drawing = inflateSync(pdf.subarray(pdf.indexOf('stream\n') + 7)).toString();
  const squares = [...drawing.matchAll(/^(\S+) (\S+) (\S+) \3 re$/gm)].map(
    ([, x, y, side]) => `M${x} ${y}h${side}v${side}h-${side}z`
  );
  const svg = `<svg width="1190" height="1684" viewBox="0 0 595 842"><path d="${squares.join('')}"/></svg>`;
  const picture = await sharp(Buffer.from(svg)).flatten({ background: '#ffffff' }).png().toBuffer();
  prepareZXingModule({
    overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) }
  });
  return (await readBarcodes(new Uint8Array(picture), { formats: ['QRCode'] })).map(({ text }) => text);
}

it('prints each serial with its model, beside a code that scans as the bare serial', async () => {
  const serials = ['000418', 'Café-7', 'Łódź-北京', '^065 & <1>', 'W'.repeat(64)];
  const ids = [];
  for (const serial of serials) ids.push((await server.oven({ serial, fuel: 'propane' })).id);
  const pdf = await ok(labels(ids));
  expect((await scan(pdf)).sort()).toEqual([...serials].sort());
  const { text } = await readPdf(pdf);
  expect(text.replace(/ /g, '')).toBe(serials.map((serial) => `Deck2PlusPropane${serial.replace(/ /g, '')}`).join(''));
});

it('fills sheets of eight, also for several requests at once', async () => {
  const { id } = await server.oven();
  const replies = await Promise.all([8, 9, LIMITS.labels].map((count) => ok(labels(Array(count).fill(id)))));
  const read = await Promise.all(replies.map(readPdf));
  expect(read.map(({ pages }) => pages.length)).toEqual([1, 2, 25]);
});

it('refuses an unknown unit, no unit and too many', async () => {
  const { id } = await server.oven();
  expect((await labels([id, 'none'])).status).toBe(404);
  expect((await labels(['', ''])).body.code).toBe('required');
  expect((await labels(Array(LIMITS.labels + 1).fill(id))).body.code).toBe('too_many');
});
