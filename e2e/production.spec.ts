import { readPdf } from '../apps/server/test/support/pdf';
import { ok, until, withFactory } from './support';

const factory = withFactory();

async function bench(fields = {}) {
  const oven = await factory.server.oven({ serial: 'SN-1', ...fields });
  const tester = await factory.phoneOf('production');
  await tester.openTask('Production', 'SN-1');
  return { oven, tester, items: (await oven.task('production')).items };
}

it('fails a gas oven on a reading with a photo, retests and passes it offline, and prints both attempts', async () => {
  const { oven, tester, items } = await bench({ fuel: 'natural' });
  await tester.goOffline();
  await tester.reading('Manifold pressure', '4,2');
  await tester.sees('Out of range');
  await tester.type('Comment', 'Regulator sticks', tester.item('Manifold pressure'));
  await tester.addPhotos(tester.item('Manifold pressure'));
  await tester.tap('Fail');
  await tester.choose('Gas');
  await tester.type('Reason', 'Manifold too high');
  await tester.tap(/^Submit Fail/);

  await tester.tap(/^SN-1 Waiting to sync Rejected/);
  await tester.tap('Retest');
  await tester.type('What was reworked', 'New regulator');
  await tester.tap('Start retest');
  await tester.sees(/^Failed last time: 4.2/);
  await tester.fill(items);
  await tester.confirm('Pass production');
  await tester.seesButton(/^SN-1 Waiting to sync Approved/);
  expect((await oven.task('production')).attempts).toEqual([]);

  await tester.goOnline();
  await tester.synced();
  await tester.tap(/^SN-1 Approved/);
  const { text, imageWidths } = await readPdf(await tester.download('Test record (PDF)'));
  for (const words of ['Attempt 1', 'Attempt 2', '4.2', 'Regulator sticks', 'Manifold too high', 'New regulator']) {
    expect(text).toContain(words);
  }
  expect(imageWidths).toHaveLength(2);
});

it('keeps a refused value in its field with the reason, through a reload, and does not pass over it', async () => {
  const { oven, tester, items } = await bench();
  await tester.fill(items);
  await tester.reading('Oven temperature', '1,250');
  await tester.sees('Which do you mean by “1,250”?');
  await tester.reload();
  expect(await tester.valueOf(/^Oven temperature/)).toBe('1,250');
  await tester.tap(/^Pass/);
  await tester.sees('Pass is blocked');
  expect((await oven.task('production')).status).toBe('in_progress');
});

it('counts a reading that is still being typed when Pass is tapped', async () => {
  const { oven, tester, items } = await bench();
  await tester.fill(items);
  await tester.type(/^Oven temperature/, '300');
  await tester.tap(/^Pass/);
  await tester.seesButton(/^Out of range: Oven temperature/);
  await until(async () => (await oven.task('production')).items.some(({ outOfRange }) => outOfRange));
});

it("does not write half-typed text over a colleague's failing reading unseen", async () => {
  const { oven, tester, items } = await bench();
  await tester.fill(items);
  await tester.synced();
  await tester.type(/^Oven temperature/, '261');
  await ok(oven.answer('production', 'Oven temperature', '300', 'tester2'));
  await tester.sees('tester2: 300 °C');
  await tester.tap(/^Pass/);
  await tester.tap(/^Your entry was not applied: Oven temperature/);
  await tester.sees('Theirs: 300 °C · Yours: 261 °C');
  await tester.tap('Keep theirs');
  expect(await tester.valueOf(/^Oven temperature/)).toBe('300');
});

it("switches user on the same task, and the verdict carries the new tester's name", async () => {
  const { oven, tester, items } = await bench();
  await factory.server.as('tester2');
  await tester.fill(items);
  await tester.synced();
  await tester.tap('Switch user');
  await tester.signIn('tester2@test.example');
  await tester.sees('production: Yes');
  await tester.confirm('Pass tester2');
  await until(async () => (await oven.task('production')).status === 'approved');
  expect((await oven.task('production')).attempts[0].by.name).toBe('tester2');
});

it('takes the first tap on Library after a comment, although the comment is saved while the finger is down', async () => {
  const { oven, tester } = await bench();
  const row = tester.item('Insulation');
  await tester.answer('Insulation', 'No');
  await tester.type('Comment', 'Arcs at the terminal', row);
  const library = tester.find('button', 'Library', row);
  await library.hover();
  const before = await library.boundingBox();
  await tester.page.waitForTimeout(500);
  const chooser = tester.page.waitForEvent('filechooser');
  await tester.page.mouse.down();
  await until(async () => (await oven.task('production')).items.some(({ comment }) => comment));
  expect(await library.boundingBox()).toEqual(before);
  await Promise.all([chooser, tester.page.mouse.up()]);
});

it('fills Pass with green only once nothing blocks it', async () => {
  const { tester, items } = await bench();
  const isFilled = () =>
    tester
      .find('button', /^Pass/)
      .evaluate((button) => getComputedStyle(button).backgroundColor !== 'rgba(0, 0, 0, 0)');
  expect(await isFilled()).toBe(false);
  await tester.fill(items);
  await until(isFilled);
  await tester.answer('Insulation', 'No');
  await until(async () => !(await isFilled()));
});

it('names who passed a test, and calls the reason for a send-back what it is', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' });
  await oven.fill('production');
  await ok(oven.act('production', 'pass', undefined, 'tester2'));
  const tester = await factory.phoneOf('production');
  await tester.openTask('Production', 'SN-1');
  await tester.sees(/^Passed by tester2 · \w+ \d+, \d{4}/);
  await ok(factory.server.admin.post(`/units/${oven.id}/send-back`, { note: 'Dropped in the yard' }));
  await tester.sees('Why it came back');
  await tester.seesNo('What was reworked');
});

it('opens a serial from a keyboard-style scanner, with or without the search field in use', async () => {
  const { tester } = await bench();
  await factory.server.oven({ serial: '000417' });
  await tester.tap('Back');
  await tester.seesButton(/^000417/);
  await tester.page.keyboard.type('000417\n');
  await tester.page.getByRole('heading', { name: '000417' }).waitFor();
  await tester.tap('Back');
  await tester.type('Serial, customer, site…', ' sn-1 ');
  await tester.page.keyboard.press('Enter');
  await tester.page.getByRole('heading', { name: 'SN-1' }).waitFor();
  expect(tester.page.url()).toContain('production');
});

it('holds the unit when a Fail made offline arrives after someone else has passed it', async () => {
  const { oven, tester } = await bench();
  await tester.goOffline();
  await tester.answer('Data plate', 'Yes');
  await tester.tap('Fail');
  await tester.type('Reason', 'Gas leak');
  await tester.tap(/^Submit Fail/);
  await oven.fill('production');
  await ok(oven.act('production', 'pass', undefined, 'tester2'));
  await tester.goOnline();
  await tester.sees('This task is approved and can no longer change');
  await tester.seesButton(/^SN-1 On hold Approved/);
  expect((await oven.unit()).holds).toMatchObject([{ reason: expect.stringContaining('Gas leak') }]);
});

it('leads from a quality chart to the ovens behind it, and exports the period', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' });
  await ok(oven.answer('production', 'Oven temperature', '300'));
  await ok(oven.act('production', 'fail', 'Hot'));
  const tester = await factory.phoneOf('production');
  await tester.tab('Quality');
  await tester.tap('Oven temperature when set to 260 °C 1');
  await tester.seesButton(/^SN-1.*Fail/);
  await tester.tap('Back');
  await tester.sees('0 of 1 ovens passed their first test');
  expect(String(await tester.download('Test log (CSV)'))).toMatch(/SN-1.*Fail/);
  expect(String(await tester.download('Export all readings (CSV)'))).toMatch(/SN-1.*300/);
});
