import { once } from 'node:events';
import { getPriority } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { photo } from '../../test/support';
import { PdfRenderer, sizeOf } from './pdf-renderer';
import { Press } from './press';

const reportOf = (...blocks) => ({
  kind: 'report',
  language: 'en',
  paper: 'a4',
  title: 'Title',
  serial: 'SN-1',
  company: '',
  footer: '',
  blocks
});
const photos = (count) => ({
  kind: 'photos',
  perRow: 3,
  photos: Array(count).fill({ attachmentId: 'a', caption: [] })
});
const prose = (lines) => ({ kind: 'paragraph', text: Array.from({ length: lines }, (_, line) => `Line ${line}`) });
const report = reportOf(photos(1));
const log = { error() {} };
const isWhole = async (pdf) => (await buffer(pdf)).toString('latin1').endsWith('%%EOF\n');
const TOO_HEAVY = { status: 422, body: { code: 'pdf_too_heavy' } };
const REAL = ['nextTick', 'setImmediate', 'queueMicrotask'];

/** A photo that arrives when the test says so. */
function heldPhoto() {
  let [ask, release] = [];
  const asked = new Promise((resolve) => (ask = resolve));
  const released = new Promise((resolve) => (release = resolve));
  return { asked, release, load: () => (ask(), released.then(() => photo())) };
}

afterEach(() => jest.useRealTimers());

describe('a press', () => {
  let press;
  const start = (limits?) =>
    (press = new Press(
      { waiting: 2, eachWaiting: 2, waitSeconds: 6000, seconds: 600, megabytes: 128, niceness: 1, ...limits },
      log
    ));
  const print = (content, load = () => photo()) => press.inTurn('user', () => isWhole(press.draw(content, load)));
  afterEach(() => press.stop());

  it('has a process only while it is needed, which runs below the server', async () => {
    start();
    expect(press.child).toBeUndefined();
    jest.useFakeTimers({ doNotFake: REAL });
    expect(await print(report)).toBe(true);
    expect(getPriority(press.child.pid)).toBe(Math.min(19, getPriority() + 1));
    const ended = once(press.child, 'exit');
    jest.runOnlyPendingTimers();
    await ended;
  });

  it('refuses the document that runs out of memory, and prints the one that waited behind it', async () => {
    start({ megabytes: 64 });
    const endless = reportOf({ kind: 'paragraph', text: ['\n'.repeat(5_000_000)] });
    const [greedy, next] = await Promise.allSettled([print(endless), print(report)]);
    expect(greedy.reason).toMatchObject(TOO_HEAVY);
    expect(next.value).toBe(true);
  });

  it('refuses the document that runs out of time, and prints the one that waited behind it', async () => {
    start();
    jest.useFakeTimers({ doNotFake: REAL });
    const slowly = () => (jest.advanceTimersByTime(600_000), photo());
    const [slow, next] = await Promise.allSettled([print(report, slowly), print(report)]);
    expect(slow.reason).toMatchObject(TOO_HEAVY);
    expect(next.value).toBe(true);
  });

  it('fails a document that cannot be drawn, and prints the next', async () => {
    start();
    await expect(print(report, async () => Buffer.from('no image'))).rejects.toBeDefined();
    expect(await print(report)).toBe(true);
  });
});

describe('the renderer', () => {
  let renderer;
  beforeAll(() => void (renderer = new PdfRenderer(log)));
  afterAll(() => renderer.onApplicationShutdown());

  it('tells large documents by their text, photos or labels', () => {
    const labels = (count) => ({ kind: 'labels', labels: Array(count).fill({ serial: 'SN-1' }) });
    const small = [reportOf(prose(500), photos(20)), labels(8)];
    const large = [reportOf(prose(10_000)), reportOf(photos(100)), labels(200)];
    expect([...small, ...large].map(sizeOf)).toEqual(['small', 'small', 'large', 'large', 'large']);
  });

  it('prints small documents while a large one is in hand, lets six wait unread, and refuses more', async () => {
    const held = heldPhoto();
    const compose = jest.fn(async () => report);
    const large = [...'aaabbcc'].map((user) => renderer.render(user, 'large', compose, held.load));
    await held.asked;
    await expect(renderer.render('d', 'large', compose, held.load)).rejects.toMatchObject({
      status: 503,
      body: { code: 'busy' }
    });

    // Nobody reads the first file until the second is done, as with a stalled download.
    const small = () =>
      renderer.render(
        'a',
        'small',
        async () => report,
        () => photo()
      );
    const printed = [await small(), await small()];
    expect(compose).toHaveBeenCalledTimes(1);

    held.release();
    for (const { file } of [...printed, ...(await Promise.all(large))]) expect(await isWhole(file)).toBe(true);
  });
});
