import { parse } from 'csv-parse/sync';
import { ok, photo, startServer } from '../../test/support';
import { readPdf } from '../../test/support/pdf';
import { fileKeysIn } from '../backup/files';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import { rebuildDerived } from '../store/derived';

let server;
let now;
beforeEach(async () => {
  server = await startServer();
  now = '2027-03-03T10:00:00.000Z';
  server.app.get(Clock).now = () => now;
  await ok(server.admin.patch('/settings', { timeZone: 'America/Chicago' }));
  const items = [
    { key: 'tools', label: 'Instruments', kind: 'text', required: false, use: 'instruments' },
    { key: 'valve', label: 'Gas valve lot', kind: 'text', required: false, use: 'part' },
    { key: 'draft', label: 'Flue draft', kind: 'number', required: true, min: -10, max: -0.5, unit: 'Pa' }
  ];
  await ok(server.admin.put('/templates/production', { items }));
});
afterEach(() => server.stop());

const add = (tag, dueOn = '2027-06-30') => server.admin.post('/instruments', { tag, name: `Meter ${tag}`, dueOn });
function work(oven, values, type?) {
  const given = Object.entries({ draft: '-2.5', ...values });
  const answers = given.map(([key, value]) => ({ itemId: `${oven.taskId('production')}~${key}`, value }));
  return oven.edit('production', { answers, action: type && { type, reason: 'Checked' } });
}
async function made(serial, values, type?, fields?) {
  const oven = await server.oven({ serial, ...fields });
  await ok(work(oven, values, type));
  return oven;
}
const found = async (query, client = server.admin) =>
  (await client.all(`/units?limit=1&${query}`)).map(({ serial }) => serial).sort();
const csv = async (path) => parse(await ok(server.admin.get(path)), { bom: true, columns: true });

describe('the register', () => {
  it('refuses a tag that is taken or cannot be listed, and a bad date', async () => {
    await ok(add('T-1'));
    const codes = [];
    for (const reply of [add(' t–1 '), add('A,B'), add('--'), add('B', '2027-02-30')])
      codes.push((await reply).body.code);
    expect(codes).toEqual(['tag_taken', 'tag_format', 'tag_format', 'not_a_day']);
  });

  it('merges two admins’ edits, and refuses one that would overwrite the other', async () => {
    const path = `/instruments/${(await ok(add('T-1'))).id}`;
    await ok(server.admin.patch(path, { dueOn: '2028-01-01', was: { dueOn: '2027-06-30' } }));
    await ok(server.admin.patch(path, { name: 'Hipot', was: { name: 'Meter T-1' } }));
    expect((await server.admin.patch(path, { dueOn: '2029-01-01', was: { dueOn: '2027-06-30' } })).status).toBe(409);
    expect(await server.admin.all('/instruments')).toMatchObject([{ name: 'Hipot', dueOn: '2028-01-01', version: 3 }]);
  });

  it('reaches staff, with its certificate, and backups, but no dealer', async () => {
    const form = new FormData();
    form.set('file', new Blob([await photo()]), 'certificate.jpg');
    const { certificate } = await ok(server.admin.post(`/instruments/${(await ok(add('T-1'))).id}/certificate`, form));
    const reach = async (who) => {
      const client = await server.as(who);
      const synced = (await client.pull()).changes.filter(({ kind }) => kind === 'instrument');
      return [synced.length, (await client.get(certificate.url)).status];
    };
    expect([await reach('production'), await reach('technician'), await reach('dealer')]).toEqual([
      [1, 200],
      [1, 200],
      [0, 404]
    ]);
    expect((await server.admin.post('/instruments/missing/certificate', form)).status).toBe(404);
    expect(await fileKeysIn(server.app.get(Database).reader)).toHaveLength(2);
  });

  it('stops a Pass, and the record keeps the due date that stood', async () => {
    const { id } = await ok(add('T-1'));
    const oven = await server.oven();
    expect((await work(oven, { tools: 'banana' }, 'pass')).body.code).toBe('instrument_unknown');
    await ok(work(oven, { tools: 't-1' }, 'pass'));
    await ok(server.admin.patch(`/instruments/${id}`, { dueOn: '2028-06-30' }));
    const { text } = await readPdf(await ok(server.admin.get(`/units/${oven.id}/test-record.pdf`)));
    expect(text).toContain('On 2027-03-03 T-1 Meter T-1 2027-06-30 In date');
  });
});

describe('a recall', () => {
  it('finds a whole lot in any case, in ovens still in test and in earlier attempts, and follows a correction', async () => {
    await made('A', { valve: 'Lot 2231-B' }, 'pass');
    const b = await made('B', { valve: 'X-9, lot 2231-b' }, 'fail', { dealerId: 'D-2' });
    await ok(b.act('production', 'retest', 'New valve'));
    await ok(work(b, { valve: 'LOT 7' }));
    const c = await made('C', { valve: 'LOT 2231-B' });
    await made('D', { valve: 'Lot 2231-BX', tools: 'Lot 2231-B' });
    expect(await found('part=lot 2231-b')).toEqual(['A', 'B', 'C']);
    expect(await found('part=2231')).toEqual([]);
    expect(await found('part=lot 2231-b', await server.as('dealer'))).toEqual(['A', 'C']);
    await ok(work(c, { valve: null }));
    await server.app.get(Database).write(({ db }) => rebuildDerived(db));
    expect(await found('part=lot 2231-b')).toEqual(['A', 'B']);
    for (const query of ['part=a&serial=b', 'part=a&instrument=b', 'instrument=a&from=2027-02-02&to=2027-02-01']) {
      expect((await server.admin.get(`/units?${query}`)).status).toBe(422);
    }
  });

  it('finds an instrument by its exact tag, in free text too, and under a tag that it once had', async () => {
    await made('A', { tools: 'Meter:DMM-7' }, 'pass');
    await made('B', { tools: 'Fluke 179, Testo 87, DMM-77' }, 'pass');
    await made('C', { tools: 'fluke 87, dmm-7' });
    await made('D', { tools: 'Fluke 87 V' });
    await ok(add('Fluke 87 V'));
    expect([await found('instrument=DMM-7'), await found('instrument=Fluke 87')]).toEqual([['A', 'C'], ['C']]);
    await ok(server.admin.patch(`/instruments/${(await ok(add('DMM-7'))).id}`, { tag: 'E-007' }));
    expect(await found('instrument=e-007')).toEqual(['A', 'C']);
  });

  it('narrows an instrument to days in the factory’s zone, and keeps ovens that are still in test', async () => {
    await made('Open', { tools: 'T-1' });
    now = '2027-03-05T05:59:00.000Z';
    await made('Thursday', { tools: 'T-1' }, 'pass');
    now = '2027-03-05T06:00:00.000Z';
    await made('Friday', { tools: 'T-1' }, 'pass');
    expect(await found('instrument=T-1&from=2027-03-05')).toEqual(['Friday', 'Open']);
    expect(await found('instrument=T-1&to=2027-03-04')).toEqual(['Open', 'Thursday']);
    expect(await found('instrument=T-1&to=2027-03-02')).toEqual([]);
  });

  it('holds an oven once for a group, and exports where each oven is', async () => {
    const oven = await made('A', { valve: 'L-1' }, 'pass', { customer: '=Café' });
    for (const reason of ['Bad valves', 'Again'])
      await ok(server.admin.post(`/units/${oven.id}/holds`, { reason, groupId: 'g1' }));
    expect((await oven.unit()).holds).toMatchObject([{ reason: 'Bad valves', groupId: 'g1' }]);
    expect(await csv('/units/recall.csv?part=l-1')).toMatchObject([
      {
        'Serial number': 'A',
        Stage: 'Crating',
        Status: 'Pending',
        'Dealer ID': 'D-1',
        Customer: "'=Café",
        'On hold': 'Bad valves'
      }
    ]);
    expect((await server.admin.get('/units/recall.csv')).body.code).toBe('required');
  });
});

it('gives the figures, chart and log of a period', async () => {
  await ok(add('T-1'));
  await made('Before', { draft: '9' }, 'fail');
  now = '2027-03-08T06:00:00.000Z';
  const a = await made('A', { draft: '3', tools: 'T-1, banana' }, 'fail');
  await ok(a.act('production', 'retest', 'Cleared the flue'));
  await ok(work(a, { tools: 'T-1', valve: 'L-1' }, 'pass'));
  now = '2027-03-10T05:59:00.000Z';
  await made('B', { tools: 'T-1' }, 'pass');
  now = '2027-03-10T06:00:00.000Z';
  await made('After', {}, 'pass');

  const period = 'from=2027-03-08&to=2027-03-09';
  expect(await ok(server.admin.get(`/quality?${period}`))).toMatchObject({
    byWeek: [{ week: '2027-03-08', tested: 2, passedFirstTime: 1 }],
    byModel: [{ model: 'Deck 2', tested: 2, passedFirstTime: 1 }],
    mostFailed: [{ key: 'draft', failures: 1 }]
  });
  expect(await server.admin.all(`/quality/attempts?limit=1&${period}`)).toHaveLength(3);
  expect(await csv(`/quality/readings.csv?${period}`)).toHaveLength(3);
  expect((await ok(server.admin.get(`/quality/chart?key=draft&${period}`))).series).toMatchObject([
    {
      min: -10,
      models: ['Deck 2'],
      total: 3,
      outOfRange: 1,
      points: [{ value: 3, at: '2027-03-08T06:00:00.000Z' }, {}, {}]
    }
  ]);
  expect(await csv(`/quality/log.csv?${period}`)).toMatchObject([
    {
      Verdict: 'Fail',
      'Failing checks': 'Flue draft: 3 Pa',
      Instruments: 'T-1 (due 2027-06-30)\nbanana (not in the register)'
    },
    {
      Attempt: '2',
      Rework: 'Cleared the flue',
      Parts: 'Gas valve lot: L-1',
      Readings: 'Flue draft: -2.5 Pa (-10 – -0.5 Pa)'
    },
    { 'Serial number': 'B', 'Verdict at (America/Chicago)': '2027-03-09 23:59' }
  ]);
  const { text } = await readPdf(await ok(server.admin.get(`/quality/log.pdf?${period}`)));
  for (const words of [
    'First-pass yield 50%',
    '3, of which 1 rejected',
    'T-1 Meter T-1 2027-06-30 3 2027-03-09 In date'
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toContain('After');
  const empty = await readPdf(await ok(server.admin.get('/quality/log.pdf?from=1000-01-01&to=1999-12-31')));
  expect(empty.text).toContain('No test had its verdict in this period');
  expect(await csv('/quality/log.csv?from=1000-01-01&to=2999-12-31')).toHaveLength(5);
});
