import { ok, withFactory } from './support';

const factory = withFactory();
const SMALL = { viewport: { width: 360, height: 640 } };

const hold = (oven, reason) => ok(factory.server.admin.post(`/units/${oven.id}/holds`, { reason }));
async function fail(oven, reason) {
  const { id, version } = await oven.task('production');
  await ok(factory.server.admin.patch(`/tasks/${id}`, { version, action: { type: 'fail', reason } }));
}

async function isOnFirstScreen(phone, name) {
  const row = await phone.find('button', name).boundingBox();
  const tabs = await phone.find('tab', 'Dashboard').boundingBox();
  return row.y + row.height <= tabs.y;
}

it('leads with what needs attention, offline too, and opens where it is dealt with', async () => {
  await fail(await factory.server.oven({ serial: 'SN-1' }), 'Burner lifts');
  const tester = await factory.phoneOf('production', SMALL);
  await tester.synced();
  await tester.goOffline();
  await tester.reload();
  expect(await isOnFirstScreen(tester, /^Test rejected/)).toBe(true);
  await tester.tap(/^Test rejected.*SN-1 Burner lifts/);
  await tester.seesButton(/^Retest/);
});

it('cuts a long list, and shows all of it by reason', async () => {
  for (let n = 1; n <= 11; n++) await hold(await factory.server.oven({ serial: `SN-${n}` }), `Recall ${n}`);
  await fail(await factory.server.oven({ serial: 'SN-12' }), 'Burner lifts');
  const admin = await factory.phoneOf('admin', SMALL);
  await admin.seesButton('See all 12');
  expect(await admin.page.getByRole('button', { name: /^(On hold|Test rejected)/ }).count()).toBe(3);
  await admin.tap('See all 12');
  await admin.choose('Test rejected 1');
  await admin.seesNo('Recall 4');
  await admin.choose('All 12');
  await admin.tap(/^On hold.*Recall 4/);
  await admin.seesButton(/^Release/);
});

it('shows an admin six stages and My queue on a small phone without scrolling, with an oven in it once', async () => {
  await factory.server.oven({ serial: 'SN-1' }, 'confirm');
  const admin = await factory.phoneOf('admin', SMALL);
  expect(await isOnFirstScreen(admin, /^SN-1/)).toBe(true);
  expect(await admin.page.getByRole('button', { name: /^\w+: Pending/ }).count()).toBe(6);
  expect(await admin.page.getByRole('button', { name: /^SN-1/ }).count()).toBe(1);
  await admin.seesNo('Needs attention');
});
