import Sqlite from 'better-sqlite3';
import { sqliteFileIn } from '../src/shared/database/sqlite';
import { ok, startServer } from './support';

const GROWING =
  /^(units|tasks|serialTails|detailTails|history|notifications|receipts|removals|parts|maintenance|traces|tests|testMarks|readings)$/;

/** Cost is read from the plan, not from a clock: no scan of a table that grows, and no sort of a whole list. */
test('queues, search, tasks, the dashboard, answers and pulls each use an index', async () => {
  const server = await startServer({ DATABASE_URL: '', DATABASE_CA_FILE: '', REDIS_URL: '' });
  // Migrations read whole tables, so queries are recorded from the second start.
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  await server.restart();
  const oven = await server.oven();
  for (const who of ['admin', 'shipping', 'dealer']) {
    const client = await server.as(who);
    const { cursor } = await client.pull();
    await oven.upTo(who === 'admin' ? 'dispatch' : 'signOff');
    await client.pull(cursor);
    const lists = [
      '/tasks',
      '/tasks?stage=shipping&status=pending',
      '/tasks?q=sn',
      '/units',
      '/units?serial=sn',
      '/units?q=trk',
      '/notifications'
    ];
    for (const path of [...lists, '/dashboard', `/tasks/${oven.taskId('shipping')}`, `/units/${oven.id}/history`])
      await ok(client.get(path));
  }
  const gauge = await ok(server.admin.post('/instruments', { tag: 'OLD-1', name: 'Gauge', dueOn: '2099-01-01' }));
  await ok(server.admin.patch(`/instruments/${gauge.id}`, { tag: 'NEW-1' }));
  await ok((await server.as('dealer')).get('/units?instrument=NEW-1'));
  for (const path of ['/units/choices', '/recipes?q=sn', '/quality?from=2020-01-01', '/quality/chart?key=draft'])
    await ok(server.admin.get(path));
  const queries = [...new Set(prepare.mock.calls.map(([text]) => text))].filter((text) =>
    /^(select|update|delete)/.test(text)
  );
  prepare.mockRestore();

  const database = new Sqlite(sqliteFileIn(server.env.DATA_DIR), { readonly: true });
  const faults = queries.flatMap((text) => {
    const values = Array(text.split('?').length - 1).fill(1);
    const steps = database
      .prepare(`explain query plan ${text}`)
      .all(values)
      .map(({ detail }) => detail);
    const scans = steps.filter((step) => GROWING.test(/^SCAN (\w+)/.exec(step)?.[1]));
    const sortsList =
      / limit /.test(text) && !/removals|settings/.test(text) && steps.some((step) => step.includes('TEMP B-TREE'));
    return scans.length || sortsList ? [[text, steps]] : [];
  });
  database.close();
  await server.stop();
  expect(queries.length).toBeGreaterThan(30);
  expect(faults).toEqual([]);
});
