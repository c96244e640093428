import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { photo } from '../../test/support';
import { PdfRenderer } from './pdf-renderer';

const photos = ['a', 'b', 'c'].map((attachmentId) => ({ attachmentId, caption: [] }));
const blocks = [{ kind: 'photos', perRow: 3, photos }];
const report = { kind: 'report', title: 'Title', serial: 'SN-1', company: '', footer: '', blocks };
const whole = async (pdf) => (await buffer(pdf)).toString('latin1').endsWith('%%EOF\n');

let renderer;
beforeEach(() => void (renderer = new PdfRenderer({ error() {} })));
afterEach(() => renderer.onApplicationShutdown());

it('streams: a reader that stops has had bytes, and no further photo is loaded', async () => {
  const load = jest.fn(() => photo());
  const pdf = renderer.render(report, load);
  expect(Buffer.from((await pdf.next()).value).toString()).toMatch(/^%PDF/);
  await pdf.next();
  await pdf.return();
  expect(load).toHaveBeenCalledTimes(1);
  expect(await whole(renderer.render(report, load))).toBe(true);
});

it('has a thread only while it is needed', async () => {
  expect(renderer.worker).toBeUndefined();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await whole(renderer.render(report, () => photo()));
  const ended = once(renderer.worker, 'exit');
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await ended;
  expect(await whole(renderer.render(report, () => photo()))).toBe(true);
});

it('fails a document that cannot be drawn, or whose thread dies, and serves the next', async () => {
  await expect(whole(renderer.render(report, async () => Buffer.from('no image')))).rejects.toBeDefined();
  const die = () => renderer.worker.terminate().then(() => null);
  await expect(whole(renderer.render(report, die))).rejects.toThrow('ended before');
  expect(await whole(renderer.render(report, () => photo()))).toBe(true);
});
