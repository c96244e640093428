import { mkdtempSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { readPdf } from '../../apps/server/test/support/pdf';
import { ok, PASSWORD, photo, startServer, WEB_DIR } from '../support';
import { lineTo } from './line';
import { eventually, WebKit } from './webkit';

const browser = new WebKit();
const folder = mkdtempSync(join(tmpdir(), 'ovens-webkit-'));
let server, line;

beforeAll(async () => {
  server = await startServer({ WEB_DIR });
  line = await lineTo(server);
  await browser.launch(folder);
});
afterAll(async () => {
  await browser.screenshot('last').finally(() => browser.quit());
  line?.close();
  await server?.stop();
  // The browser's processes may still be writing as they end, and what is left there harms nothing.
  await rm(folder, { recursive: true, maxRetries: 5 }).catch(console.warn);
});

/** Runs in the page. It gives WebKitGTK the ways of an app on an iPhone's home screen. */
function behaveAsIphone() {
  const { HTMLCanvasElement, IDBDatabase, navigator } = globalThis;
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (...args) {
    return this.width * this.height > 4096 * 4096 ? null : getContext.apply(this, args);
  };

  // The next write finds its connection closed, as after a time in the background.
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...args) {
    if (args[1] === 'readwrite') {
      IDBDatabase.prototype.transaction = transaction;
      this.close();
    }
    return transaction.apply(this, args);
  };

  // The first document arrives too long after its tap.
  let tapIsFresh = false;
  navigator.standalone = true;
  navigator.canShare = () => true;
  navigator.share = ({ files }) => {
    globalThis.shared = tapIsFresh && files[0];
    tapIsFresh = true;
    return globalThis.shared ? Promise.resolve() : Promise.reject(new DOMException('', 'NotAllowedError'));
  };
}

/** A 24-megapixel JPEG that the browser finds no type for, a HEIC that it cannot decode, and a drawing with no ground. */
async function pictures() {
  const stroke = '<svg width="200" height="200"><path d="M50 100H150" stroke="#111" stroke-width="20"/></svg>';
  const files = {
    IMG_0001: await photo('#aa7744', 5712, 4284),
    'IMG_0002.heic': Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    'drawing.png': await sharp(Buffer.from(stroke)).png().toBuffer()
  };
  return Object.entries(files).map(([name, bytes]) => {
    writeFileSync(join(folder, name), bytes);
    return join(folder, name);
  });
}

const ON_WHITE = { dark: true, light: true, mostlyLight: true };

async function measure(url) {
  const image = sharp(await ok(server.admin.get(url)));
  const [{ width }, { channels }] = await Promise.all([image.metadata(), image.stats()]);
  const { min, max, mean } = channels[0];
  return { width, dark: min < 90, light: max > 240, mostlyLight: mean > 200 };
}

it('keeps a signed report and its photos through a restart with the server stopped, and then gives its PDF', async () => {
  const oven = await server.oven({ serial: 'SN-1' }, 'dispatch');
  const dealer = await server.as('dealer');
  await browser.go(`${line.url}/app/`);
  await browser.type('Email', dealer.profile.email);
  await browser.type('Password', PASSWORD);
  await browser.screenshot('sign-in');
  await browser.tap('Sign in');
  await browser.seesButton('Everything is synced');
  await browser.screenshot('home');
  await browser.tap('SN-1');
  await browser.find('[role=group]', 'Every piece');
  await eventually('the service worker', () => browser.run(() => Boolean(navigator.serviceWorker.controller)));
  await line.stopServer();

  await browser.run(behaveAsIphone);
  for (const check of ['Serial number matches', 'Every piece', 'Crate is upright']) await browser.choose('Yes', check);
  await browser.screenshot('answers');
  await browser.choose('Damaged');
  await browser.pickFiles('Library', await pictures(), 'Photos for the claim');
  await browser.seesButton('Photo 2 of 2');
  await browser.sees('“IMG_0002.heic” is not a JPEG, PNG or WebP image');
  await browser.screenshot('photos');
  await browser.type('Receiver’s name', 'Receiver');
  await browser.tap('Add a signature');
  await browser.draw([-120, -70, -20, 30, 80, 120].map((x, turn) => [x, turn % 2 ? -40 : 40]));
  await browser.screenshot('signature');
  await browser.tap('Submit report');
  await browser.tap('Yes, ');
  await browser.seesButton('4 edits waiting to sync');

  await browser.restart(`${line.url}/app/`);
  await browser.seesButton('4 edits waiting to sync');
  await browser.screenshot('offline');
  await browser.run(behaveAsIphone);
  await line.startServer();
  await browser.run(() => globalThis.document.dispatchEvent(new Event('visibilitychange')));
  await browser.seesButton('Everything is synced');

  const { inspections } = await oven.task('shipping');
  expect(inspections).toMatchObject([{ condition: 'damaged', receiverName: 'Receiver' }]);
  const [{ items, photoUrls, signatureUrl }] = inspections;
  expect(items.filter(({ value }) => value === 'true')).toHaveLength(3);
  const [large, drawing, signature] = await Promise.all([...photoUrls, signatureUrl].map(measure));
  expect(large).toMatchObject({ width: 1600, dark: false, light: false });
  expect([drawing, signature]).toMatchObject([ON_WHITE, ON_WHITE]);

  await browser.tap('SN-1');
  await browser.tap('Report (PDF)');
  await browser.sees('Your document is ready');
  await browser.screenshot('share');
  await browser.tap('Share');
  const pdf = await eventually('the shared file', () =>
    browser.run(() => globalThis.shared.arrayBuffer().then((bytes) => new Uint8Array(bytes).toBase64()))
  );
  expect((await readPdf(Buffer.from(pdf, 'base64'))).text).toContain('Receiver');
});
