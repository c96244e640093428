import { ok, until, withFactory } from './support';

const factory = withFactory();

it('finds a lot that was scanned at the bench, and holds each oven once through a loss of signal and a restart', async () => {
  const { server } = factory;
  const items = [{ label: 'Gas valve lot', kind: 'text', required: true, use: 'part' }];
  await ok(server.admin.put('/templates/production', { items }));
  const ovens = [];
  for (const serial of ['SN-1', 'SN-2', 'SN-3']) ovens.push(await server.oven({ serial }));
  await ok(ovens[1].answer('production', 'valve', 'L-22'));
  await ok(ovens[1].act('production', 'pass'));
  await ok(ovens[2].answer('production', 'valve', 'L-220'));
  const holds = () => Promise.all(ovens.map(async (oven) => (await oven.unit()).holds.length));

  const admin = await factory.phoneOf('admin');
  await admin.go(`/task/${ovens[0].taskId('production')}`);
  await admin.tap('Scan the part');
  await admin.type('Part serial or lot', 'l-22');
  await admin.tap('Use this');
  await until(async () => (await ovens[0].task('production')).items[0].value === 'l-22');

  const find = async () => {
    await admin.go('/recall');
    await admin.page.getByLabel('Part serial or lot').fill('L-22');
    await admin.tap('Find ovens');
    await admin.sees('2 ovens with L-22');
  };
  await find();
  expect(String(await admin.download('Export list (CSV)'))).toMatch(/SN-2,Deck 2,,Crating,Pending,D-1/);
  await admin.goOffline();
  await admin.tap('Hold 2 ovens');
  await admin.type('Reason', 'The valves stick open');
  await admin.tap('Yes, hold them');
  await admin.sees('0 of 2 held');
  await admin.sees(/NOT held yet/);
  await admin.go('/');
  await admin.goOnline();
  await find();
  await admin.sees('2 of 2 held');
  expect(await holds()).toEqual([1, 1, 0]);

  await admin.go('/');
  await admin.tap(/^Recall · 2 ovens.*The valves stick open/);
  await admin.sees('SN-2');
  await admin.tap('Release 2 ovens');
  await admin.type('Note', 'Valves replaced');
  await admin.tap('Yes, release them');
  await until(async () => (await holds()).every((count) => count === 0));
});
