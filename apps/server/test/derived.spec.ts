import { Database } from '../src/shared/database/database';
import { rebuildDerived } from '../src/store/derived';
import { ok, startServer } from './support';

const REPORTS = [
  '/dashboard',
  '/tasks',
  '/units?serial=n-10',
  '/units?q=dome',
  '/units?q=trk',
  '/quality',
  '/quality/attempts',
  '/deliveries/carriers'
];

test('every list and report comes back the same from the stored records alone', async () => {
  const server = await startServer();
  const [late, signed] = [await server.oven({ model: 'Dome' }), await server.oven({ dealerId: 'D-2' }, 'confirm')];
  await server.oven({}, 'signOff');
  await ok(late.act('production', 'fail', 'Too hot'));
  await ok(server.admin.post(`/units/${signed.id}/holds`, { reason: 'Dent' }));
  const dealer = await server.as('dealer');
  const read = async () => {
    const { readings } = await ok(server.admin.get('/quality'));
    const paths = [...REPORTS, ...readings.map(({ key }) => `/quality/readings?key=${key}`)];
    const ofDealer = ['/dashboard', '/tasks', '/units?serial=sn'].map((path) => ok(dealer.get(path)));
    return Promise.all([...paths.map((path) => ok(server.admin.get(path))), ...ofDealer]);
  };
  const before = await read();

  const database = server.app.get(Database);
  await database.write(async ({ db }) => {
    for (const table of ['serialTails', 'detailTails', 'tests', 'readings']) await db.deleteFrom(table).execute();
    for (const table of ['counts', 'tallies']) await db.updateTable(table).set({ total: 99 }).execute();
    await db.updateTable('tasks').set({ status: null, summary: '{}' }).execute();
  });
  expect(await read()).not.toEqual(before);
  await database.write(({ db }) => rebuildDerived(db));
  const after = await read();
  await server.stop();
  expect(before[REPORTS.indexOf('/quality/attempts')].items).toHaveLength(3);
  expect(after).toEqual(before);
});
