import { ok, photo, starting, withFactory } from './support';

const factory = withFactory();
const dayIn = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

it('keeps a register that stops an overdue instrument with no signal, and repeats the last oven’s', async () => {
  const { server } = factory;
  const items = [{ label: 'Instruments', kind: 'text', required: true, use: 'instruments' }];
  await ok(server.admin.put('/templates/production', { items }));
  await ok(server.admin.post('/instruments', { tag: 'G-4', name: 'Gauge', dueOn: dayIn(-5) }));
  const [first, second] = [await server.oven({ serial: 'SN-1' }), await server.oven({ serial: 'SN-2' })];

  const admin = await factory.phoneOf('admin');
  await admin.tap(/Calibration due.*G-4/);
  await admin.pickFiles('Library', [{ name: 'c.jpg', mimeType: 'image/jpeg', buffer: await photo('#ccc', 640, 480) }]);
  await admin.sees(/^Photo added/);
  await admin.tap('Close');
  await admin.tap('Add instrument');
  await admin.type('Tag', 'HT-01');
  await admin.type('Name', 'Safety tester');
  await admin.page.getByLabel('Calibration due').fill(dayIn(200));
  await admin.tap('Save');
  await admin.sees('HT-01 saved');

  const tester = await factory.phoneOf('production');
  await tester.sees('SN-2');
  await tester.synced();
  await tester.goOffline();
  await tester.go(`/task/${first.taskId('production')}`);
  await tester.tap('Pick');
  await tester.press('checkbox', /G-4/);
  await tester.press('checkbox', /HT-01/);
  await tester.tap('Done');
  await tester.tap(/^Pass/);
  await tester.tap(starting('Calibration overdue: G-4'));
  await tester.tap('Pick');
  await tester.press('checkbox', /G-4/);
  await tester.tap('Done');
  await tester.confirm(/^Pass/);
  await tester.sees(/Waiting to sync/);
  await tester.go(`/task/${second.taskId('production')}`);
  await tester.tap(/^Same as my last oven/);
  await tester.sees(/^HT-01 · Due/);
  await tester.confirm(/^Pass/);
  await tester.goOnline();
  await tester.synced();
  for (const oven of [first, second]) {
    expect((await oven.task('production')).calibration.instruments).toMatchObject([
      { tag: 'HT-01', dueOn: dayIn(200) }
    ]);
  }
});
