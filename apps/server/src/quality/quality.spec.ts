import { parse } from 'csv-parse/sync';
import { ok, startServer } from '../../test/support';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import { slicesOf, spanOf } from '../store/test-log.repository';

let server;
let now;
beforeEach(async () => {
  server = await startServer();
  now = '2027-03-03T10:00:00.000Z';
  server.app.get(Clock).now = () => now;
  await ok(server.admin.patch('/settings', { timeZone: 'America/Chicago' }));
  const items = [
    { key: 'draft', label: 'Flue draft', kind: 'number', required: true, min: -10, max: -0.5, unit: 'Pa' },
    { key: 'door', label: 'Door shuts', kind: 'bool', required: true },
    { key: 'tools', label: 'Instruments', kind: 'text', required: false, use: 'instruments' }
  ];
  await ok(server.admin.put('/templates/production', { items }));
});
afterEach(() => server.stop());

const verdict = (oven, type, values = {}) => {
  const given = Object.entries({ draft: '-2.50', door: 'true', ...values });
  const answers = given.map(([key, value]) => ({ itemId: `${oven.taskId('production')}~${key}`, value }));
  return oven.edit('production', { answers, action: { type, reason: 'Checked' } });
};
async function tested(serial, type, values?, fields?) {
  const oven = await server.oven({ serial, ...fields });
  await ok(verdict(oven, type, values));
  return oven;
}
const summary = () => ok(server.admin.get('/quality'));
const found = async (query) =>
  (await server.admin.all(`/quality/attempts?limit=1&${query}`)).map(({ serial, attempt }) => `${serial}/${attempt}`);

it('counts each unit once, by its first verdict, and opens the units behind each figure', async () => {
  expect(await summary()).toEqual({ byWeek: [], byModel: [], mostFailed: [], readings: [] });
  const a = await tested('A', 'fail', { draft: '3', door: 'false' });
  await ok(a.act('production', 'retest'));
  await ok(verdict(a, 'fail', { draft: '0' }));
  await ok(a.act('production', 'retest'));
  // Still Sunday at the factory.
  now = '2027-03-08T05:59:00.000Z';
  const b = await tested('B', 'pass', {}, { model: 'deck 2' });
  now = '2027-03-08T06:00:00.000Z';
  await ok(verdict(a, 'pass'));
  await tested('C', 'pass', {}, { model: 'Rack 1' });
  await ok(server.admin.post(`/units/${b.id}/send-back`, { note: 'Again' }));
  expect((await verdict(b, 'pass', { door: 'false' })).status).toBe(422);

  expect(await summary()).toEqual({
    byWeek: [
      { week: '2027-03-01', tested: 2, passedFirstTime: 1 },
      { week: '2027-03-08', tested: 1, passedFirstTime: 1 }
    ],
    byModel: [
      { model: 'Deck 2', tested: 2, passedFirstTime: 1 },
      { model: 'Rack 1', tested: 1, passedFirstTime: 1 }
    ],
    mostFailed: [
      { key: 'draft', label: 'Flue draft', failures: 2 },
      { key: 'door', label: 'Door shuts', failures: 1 }
    ],
    readings: [{ key: 'draft', label: 'Flue draft', unit: 'Pa' }]
  });
  expect(await found('')).toEqual(['C/1', 'A/3', 'B/1', 'A/2', 'A/1']);
  expect(await found('week=2027-03-01')).toEqual(['B/1', 'A/1']);
  expect(await found('week=2027-03-10')).toEqual(['C/1']);
  expect(await found('model=DECK 2')).toEqual(['B/1', 'A/1']);
  expect(await found('failedKey=draft')).toEqual(['A/2', 'A/1']);
  expect(await found('failedKey=draft&model=Deck 2')).toEqual(['A/1']);
});

it('gives the last 12 weeks that had tests, and the 10 checks that failed most', async () => {
  const items = Array.from({ length: 13 }, (_, n) => ({
    key: `k${n}`,
    label: `Check ${n}`,
    kind: 'bool',
    required: true
  }));
  await ok(server.admin.put('/templates/production', { items }));
  for (let n = 0; n < 13; n++) {
    now = new Date(Date.UTC(2026, 0, 7 + 14 * n)).toISOString();
    const oven = await server.oven();
    const answers = items
      .slice(n)
      .map(({ key }) => ({ itemId: `${oven.taskId('production')}~${key}`, value: 'false' }));
    await ok(oven.edit('production', { answers, action: { type: 'fail', reason: 'Faults' } }));
  }
  const { byWeek, mostFailed } = await summary();
  expect([byWeek.length, byWeek[0].week, byWeek[11].week]).toEqual([12, '2026-01-19', '2026-06-22']);
  expect(mostFailed.map(({ failures }) => failures)).toEqual([13, 12, 11, 10, 9, 8, 7, 6, 5, 4]);
});

it('counts a long period in slices, and leaves out no test between them', async () => {
  await tested('SN-1', 'fail', { door: 'false' });
  const database = server.app.get(Database);
  await database.write(async ({ db }) => {
    for (const table of ['tests', 'testMarks', 'readings']) {
      const [row] = await db.selectFrom(table).selectAll().execute();
      const copies = Array.from({ length: 2_499 }, (_, index) => ({ ...row, seq: row.seq + 1 + index }));
      await db.insertInto(table).values(copies).execute();
    }
  });

  const slices = [];
  for await (const slice of slicesOf(database.reader, await spanOf(database.reader, {}))) slices.push(slice);
  expect(slices).toHaveLength(3);
  expect(await ok(server.admin.get('/quality?from=2027-01-01'))).toMatchObject({
    byWeek: [{ tested: 2_500, passedFirstTime: 0 }],
    byModel: [{ tested: 2_500 }],
    mostFailed: [{ key: 'door', failures: 2_500 }]
  });
  expect((await ok(server.admin.get('/quality/chart?key=draft'))).series).toMatchObject([{ total: 2_500 }]);
});

it('finds ovens by a whole instrument ID, however the list was typed', async () => {
  await tested('A', 'pass', { tools: `t-17, G-4; T-17 ${'x'.repeat(300)}` });
  await tested('B', 'fail', { tools: 'T-1/Fluke 87' });
  await tested('C', 'pass', { tools: 'Fluke 179 T-17' });
  expect(await found('instrument=T-17')).toEqual(['C/1', 'A/1']);
  expect(await found('instrument=t-1')).toEqual(['B/1']);
  expect(await found('instrument=fluke 87')).toEqual(['B/1']);
  for (const query of ['T', '%25', ',']) expect(await found(`instrument=${query}`)).toEqual([]);
});

it('lists a reading with its limits, and exports readings as Excel opens them', async () => {
  const { id: unitId } = await tested('=1+1', 'fail', { draft: '0' }, { model: '-X; "big"' });
  await tested('000418', 'pass');
  const readings = await server.admin.all('/quality/readings?key=draft&limit=1');
  expect(readings.map(({ value }) => value)).toEqual(['-2.50', '0']);
  expect(readings[1]).toMatchObject({
    unitId,
    result: 'fail',
    at: now,
    min: -10,
    max: -0.5,
    unit: 'Pa',
    outOfRange: true
  });
  expect(await server.admin.all('/quality/readings?key=draft&model=deck 2')).toMatchObject([{ serial: '000418' }]);

  const csv = async (query) => (await ok(server.admin.get(`/quality/readings.csv?${query}`))).toString();
  expect(await csv('key=draft')).toBe(
    '\ufeffCheck,Serial number,Model,Attempt,Verdict,Tester,Time (America/Chicago),Value,Unit,Minimum,Maximum,Out of range\r\n' +
      'Flue draft,000418,Deck 2,1,Pass,production,2027-03-03 04:00,-2.50,Pa,-10,-0.5,No\r\n' +
      `Flue draft,'=1+1,"'-X; ""big""",1,Fail,production,2027-03-03 04:00,0,Pa,-10,-0.5,Yes\r\n`
  );
  const rows = async (query) => parse(await csv(query), { bom: true }).length - 1;
  expect([await rows(''), await rows('model=Deck 2'), await rows('key=door')]).toEqual([2, 1, 0]);
});

it('counts damage by carrier in shipments, ignoring case', async () => {
  async function shipped(carrier) {
    const oven = await server.oven({}, 'verify');
    await ok(oven.edit('shipping', { shipment: { carrier, trackingNo: 'TRK1' }, action: { type: 'dispatch' } }));
    return oven;
  }
  const damage = async (oven) =>
    ok(oven.inspect({ condition: 'damaged', attachmentIds: [(await oven.photo('shipping', {}, 'dealer')).id] }));
  const dented = await shipped('Swift Haul');
  await ok(dented.inspect());
  await damage(dented);
  const { id } = await damage(dented);
  await ok(server.admin.post(`/inspections/${id}/decision`, { decision: 'return', note: 'Collect it' }));
  for (const carrier of ['SWIFT HAUL', 'Acme']) await ok((await shipped(carrier)).inspect());
  await shipped('Not yet inspected');

  expect((await ok((await server.as('shipping')).get('/deliveries/carriers'))).items).toEqual([
    { carrier: 'Swift Haul', inspected: 2, damaged: 1, claims: [] },
    { carrier: 'Acme', inspected: 1, damaged: 0, claims: [] }
  ]);
});

it('refuses other roles and bad queries', async () => {
  const dealer = await server.as('dealer');
  for (const path of ['/quality', '/quality/attempts', '/quality/readings.csv', '/deliveries/carriers']) {
    expect((await dealer.get(path)).status).toBe(403);
  }
  for (const path of ['attempts?week=soon', 'attempts?cursor=x', 'readings']) {
    expect((await server.admin.get(`/quality/${path}`)).status).toBe(422);
  }
});
