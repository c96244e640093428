import { ok, starting, until, withFactory } from './support';

const factory = withFactory();
const LAPTOP = { viewport: { width: 1280, height: 800 } };
const serial = (n) => `SN-${String(n).padStart(3, '0')}`;

async function addUnits(count) {
  for (let n = 1; n <= count; n++) {
    const unit = { serial: serial(n), model: 'Deck 2', customer: `Customer ${n}`, site: 'Dock St', dealerId: 'D-1' };
    await ok(factory.server.admin.post('/units', unit));
  }
}
const rowsOf = ({ page }) => page.locator('[role=button]', { hasText: /^SN-/ });
const rowsInView = (phone) =>
  rowsOf(phone).evaluateAll((rows) =>
    rows
      .map((row) => ({ text: row.textContent.slice(0, 6), box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.height >= 48 && box.top >= 60 && box.bottom <= globalThis.innerHeight)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ text }) => text)
  );
const selectedTab = ({ page }) => page.getByRole('tab', { selected: true });

it('gives a double tap the effect of one: on a row, on Back, on a menu and on a sheet', async () => {
  await addUnits(12);
  const admin = await factory.phoneOf('admin');
  await admin.tab('Units');
  await admin.doubleTap('More');
  await admin.tap(starting('Import'));
  await admin.tap('Back');
  await admin.doubleTap(starting(serial(9)));
  await admin.tap('Edit unit');
  await admin.doubleTap('Delete unit', { gapMs: 120 });
  await admin.doubleTap('Cancel', { gapMs: 300 });
  await admin.doubleTap('Back');
  await admin.seesButton('Edit unit');
  expect((await ok(factory.server.admin.get(`/units?serial=${serial(9)}`))).items).toHaveLength(1);
  await admin.tap('Back');
  await admin.seesButton('New unit');
});

it('shows abandoned typing as a draft beside Save, after a restart too, and discards it', async () => {
  await addUnits(1);
  const admin = await factory.phoneOf('admin');
  await admin.tab('Units');
  await admin.tap(starting(serial(1)));
  await admin.tap('Edit unit');
  await admin.type('Dealer ID', 'D-9');
  await admin.tap('Back');
  await admin.tap('Edit unit');
  await admin.reload();
  await admin.page
    .getByRole('status')
    .filter({ hasText: 'Your draft, not saved yet' })
    .getByText('Dealer ID')
    .waitFor();
  await admin.tap('Discard');
  await admin.seesNo(/not saved/);
  expect(await admin.valueOf('Dealer ID')).toBe('D-1');
});

it('has a rail, 14 units in view, and a unit beside its list on a laptop', async () => {
  await addUnits(20);
  const admin = await factory.phoneOf('admin', LAPTOP);
  await admin.tab('Units');
  await until(async () => (await rowsInView(admin)).length >= 14, '14 units in view');

  await admin.tap(starting(serial(20)));
  await admin.tap(starting(serial(18)));
  await admin.reload();
  await admin.find('heading', serial(18)).waitFor();
  await admin.seesButton(starting(serial(20)));

  await admin.tap('Edit unit');
  expect(await selectedTab(admin).innerText()).toContain('Units');
  await admin.tap('Back');
  await admin.page.setViewportSize({ width: 390, height: 800 });
  await admin.find('button', starting(serial(20))).waitFor({ state: 'detached' });
  await admin.tap('Back');
  await admin.seesButton(starting(serial(20)));

  await admin.page.setViewportSize(LAPTOP.viewport);
  await admin.tap('New unit');
  await admin.tab('Settings');
  await admin.find('heading', 'Settings').waitFor();
  expect(await selectedTab(admin).innerText()).toContain('Settings');
});

it('draws only the rows near the window, none while hidden, and comes back to the same place', async () => {
  await addUnits(150);
  const admin = await factory.phoneOf('admin');
  await admin.tab('Units');
  await admin.find('button', starting(serial(148))).hover();
  await admin.page.mouse.wheel(0, 4000);
  await until(async () => (await rowsInView(admin))[0] < serial(110), 'the list to scroll');
  await admin.page.getByRole('heading', { name: 'Units' }).click();
  const before = await rowsInView(admin);
  expect(await rowsOf(admin).count()).toBeLessThan(50);

  await admin.tap(starting(before[4]));
  await admin.seesButton('Edit unit');
  expect(await rowsOf(admin).count()).toBe(0);
  await admin.tap('Back');
  await until(async () => (await rowsInView(admin))[4] === before[4], 'the same rows');
  expect(await rowsOf(admin).count()).toBeLessThan(50);
});

it('moves no row of a checklist when a hold comes or goes, an edit is refused, or the signal goes', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' });
  const tester = await factory.phoneOf('production');
  await tester.openTask('Production', 'SN-1');
  const place = async () => (await tester.find('radio', 'Yes').boundingBox()).y;
  const before = await place();
  const hold = await oven.hold('Recall');
  await tester.sees('On hold: Recall');
  expect(await place()).toBe(before);
  await tester.goOffline();
  await tester.sees('Last synced');
  expect(await place()).toBe(before);
  await tester.tap('Show');
  await tester.sees('Only an admin can release it');

  const underHold = await place();
  await ok(factory.server.admin.post(`/holds/${hold.id}/release`, { note: 'Not affected' }));
  await tester.goOnline();
  await tester.sees('Hold released');
  expect(await place()).toBe(underHold);

  await tester.goOffline();
  await tester.answer('Insulation', 'Yes');
  await ok(oven.act('production', 'fail', 'Dented'));
  await ok(oven.act('production', 'retest', 'New panel'));
  await tester.goOnline();
  await tester.sees('Some edits were not applied');
  await tester.seesNo('Your edit is kept on this device.');
  await tester.tap('Show');
  await tester.sees('Your edit is kept on this device.');
});
