import { UNIT_FIELDS } from '@ovens/domain';
import { parse } from 'csv-parse/sync';
import { ok, startServer } from '../../test/support';
import { Database } from '../shared/database/database';

let server;
beforeEach(async () => (server = await startServer()));
afterEach(() => server.stop());

const HEADER = 'serial,model,customer,site,fuel';
const sheet = (...rows) => [HEADER, ...rows].join('\r\n');
const many = (count) => sheet(...Array.from({ length: count }, (_, n) => `SN-${n},Deck 2,Café,Dock St,`));

function send(file, query = '', headers?, client = server.admin) {
  const form = new FormData();
  form.set('file', new Blob([file]), 'units.csv');
  return client.post(`/units/import${query}`, form, headers);
}
const serials = async () => (await server.admin.all('/units')).map(({ serial }) => serial).reverse();
const exported = () => ok(server.admin.get('/units/export.csv'));

it('counts every error although it lists only the first, and names the units that it made', async () => {
  const report = await ok(send(many(700).replaceAll('Deck 2', ''), '?preview=true'));
  expect([report.errorCount, report.errors.length]).toEqual([700, 500]);
  const { unitIds } = await ok(send(many(3)));
  expect(unitIds).toEqual((await server.admin.all('/units')).map(({ id }) => id).reverse());
});

it('previews without saving, imports, and changes nothing the second time', async () => {
  const file = sheet('000418,Deck 2,"Café Núñez, Ltd",Dock St,Natural gas', '12E3,Rack 1,Corner,Mill Lane,ELÉCTRICO');
  const preview = await send(file, '?preview=true');
  expect(preview).toMatchObject({ status: 200, body: { saved: false, created: 2, unchanged: 0, errors: [] } });
  expect(preview.body.preview[0]).toEqual({
    row: 2,
    serial: '000418',
    model: 'Deck 2',
    customer: 'Café Núñez, Ltd',
    site: 'Dock St',
    fuel: 'natural',
    contactName: null,
    contactPhone: null,
    dealerId: null,
    exists: false
  });
  expect(await serials()).toEqual([]);

  expect(await send(file)).toMatchObject({ status: 200, body: { saved: true, created: 2 } });
  const units = await server.admin.all('/units');
  expect(units).toMatchObject([
    { serial: '12E3', fuel: 'electric' },
    { serial: '000418', fuel: 'natural' }
  ]);
  expect(await server.admin.all('/tasks?stage=production&status=pending')).toHaveLength(2);

  expect(await ok(send(file))).toMatchObject({ created: 0, unchanged: 2, errors: [] });
  expect(await server.admin.all('/units')).toEqual(units);
});

it('names every bad row and saves none of the good ones', async () => {
  await server.oven({ serial: 'SN-1' });
  await server.oven({ serial: '000418' });
  const { status, body } = await send(
    sheet(
      ...['GOOD,Deck 2,Café,Dock St,', '', 'A,Deck 2,  ,Dock St,coal', ' good ,Deck 2,Café,Dock St,'],
      ...['sn-1,DECK 2,Other,Dock St,', '1.23E+11,Deck 2,Café,Dock St,', '"1,23E+11",Deck 2,Café,Dock St,'],
      ...['418,Deck 2,Café,Dock St,', 'B,Deck 2,Café, Ltd,Dock St,propane', `${'9'.repeat(65)},Deck 2,Café,Dock St,`]
    )
  );
  expect([status, body.saved]).toEqual([200, false]);
  expect(body.errors.map(({ row, code }) => `${row} ${code}`).sort()).toEqual([
    ...['10 csv_extra_cells', '11 too_long', '4 not_one_of', '4 required', '5 csv_repeated', '6 csv_differs'],
    ...['7 csv_scientific', '8 csv_scientific', '9 csv_lost_zeros']
  ]);
  expect(body.errors.find(({ row }) => row === 6).message).toBe(
    'Serial number sn-1 already exists with another Customer name'
  );
  expect((await serials()).sort()).toEqual(['000418', 'SN-1']);
});

it('exports text that no spreadsheet runs, and that imports as it was', async () => {
  await server.oven({ serial: '000418', customer: 'Café Núñez, Ltd', contactPhone: '+1 555 0100', fuel: 'propane' });
  await server.oven({ serial: '=A1', model: '-5', customer: '@home', site: 'Line "1"\nLine; 2', dealerId: null });
  await server.oven({ serial: '1.5E+3', model: "'=kept", customer: "'t Bakkerijtje", contactName: '＝1' });
  const values = async () =>
    (await server.admin.all('/units')).map((unit) => JSON.stringify(UNIT_FIELDS.map((field) => unit[field]))).sort();
  const before = await values();

  const file = await exported();
  expect(file.toString()).toContain(
    `\ufeff${UNIT_FIELDS.join()}\r\n000418,Deck 2 Plus,propane,"Café Núñez, Ltd",Dock St,,'+1 555 0100,D-1\r\n`
  );
  expect(
    parse(file, { bom: true })
      .flat()
      .filter((cell) => /^[=+\-@＝]/.test(cell))
  ).toEqual([]);
  expect(await ok(send(file))).toMatchObject({ created: 0, unchanged: 3, errors: [] });

  await server.stop();
  server = await startServer();
  await ok(send(file.toString().replace('1.5E+3', 'X')));
  expect(await values()).toEqual(before.map((unit) => unit.replace('1.5E+3', 'X')).sort());
});

it('takes a large file once from rival requests, in order, with one notification', async () => {
  const tester = await server.as('production');
  const replies = await Promise.all([ok(send(many(250))), ok(send(many(250)))]);
  expect(replies.map(({ created }) => created).sort()).toEqual([0, 250]);
  expect(replies[0].preview).toHaveLength(20);
  expect(await tester.all('/notifications')).toMatchObject([
    { message: 'SN-0 and other imported units are in the Production queue' }
  ]);
  const rows = parse(await exported(), { bom: true, columns: true });
  expect(rows.map(({ serial }) => serial)).toEqual(Array.from({ length: 250 }, (_, n) => `SN-${n}`));
});

/** Runs `meanwhile` to its end after the first write of an import, and before its next. */
function duringImport(meanwhile) {
  const database = server.app.get(Database);
  const write = database.write.bind(database);
  jest.spyOn(database, 'write').mockImplementationOnce(async (work) => {
    await write(work);
    await meanwhile();
  });
}

it('lets others save while it is under way, and shows none of its units until it shows all', async () => {
  const oven = await server.oven({ serial: 'OTHER' });
  let seen;
  duringImport(async () => {
    await ok(oven.answer('production', 'Oven temperature', '255'));
    seen = [await serials(), await server.admin.all('/units?q=SN-'), await server.admin.all('/tasks?q=SN-')];
  });
  expect(await ok(send(many(50)))).toMatchObject({ saved: true, created: 50 });
  expect(seen).toEqual([['OTHER'], [], []]);
  expect(await server.admin.all('/units?q=SN-')).toHaveLength(50);
  expect((await ok(server.admin.get('/dashboard'))).stages[0]).toMatchObject({ pending: 50, in_progress: 1 });
});

it.each([
  ['one of its serials is taken', () => server.oven({ serial: 'SN-49', dealerId: null })],
  [
    'a checklist changes',
    () => ok(server.admin.put('/templates/production', { items: [{ label: 'New', kind: 'bool', required: true }] }))
  ]
])('leaves nothing behind if %s meanwhile', async (_what, meanwhile) => {
  duringImport(meanwhile);
  expect(await send(many(50))).toMatchObject({ status: 409, body: { code: 'csv_overtaken' } });
  const ids = (await server.admin.all('/units')).map(({ id }) => ({ unitId: id }));
  expect(ids.length).toBeLessThan(2);
  for (const table of ['serialTails', 'detailTails']) {
    expect(await server.app.get(Database).reader.selectFrom(table).select('unitId').distinct().execute()).toEqual(ids);
  }
});

it('reads a column as the request says, and names those that it leaves out', async () => {
  const file = 'serial,model,customer,site,Burns,Notes\nA,Deck 2,Café,Dock St,Propane,Rush';
  expect((await ok(send(file, '?preview=true'))).ignoredColumns).toEqual(['Burns', 'Notes']);
  expect((await send(file, '?columns=Burns')).body.code).toBe('invalid');
  expect((await ok(send(file, `?columns=${encodeURIComponent('{"Burns":"fuel"}')}`))).ignoredColumns).toEqual([
    'Notes'
  ]);
  expect(await server.admin.all('/units')).toMatchObject([{ fuel: 'propane' }]);
});

it('gives a repeated key the first reply', async () => {
  const headers = { 'idempotency-key': 'import-1' };
  const first = await ok(send(many(2), '', headers));
  expect(await ok(send(many(2), '', headers))).toEqual(first);
  expect((await send(many(3), '', headers)).body.code).toBe('key_reused');
});

it('refuses a file that is no table, a request with no file, and other roles', async () => {
  expect(await send('Dear factory')).toMatchObject({ status: 422, body: { code: 'csv_header' } });
  expect(await server.admin.post('/units/import', {})).toMatchObject({ status: 422, body: { code: 'required' } });
  const tester = await server.as('production');
  expect((await send(many(1), '', {}, tester)).status).toBe(403);
  expect((await tester.get('/units/export.csv')).status).toBe(403);
});
