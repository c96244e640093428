import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { daysBefore, taskIdOf, UNIT_FIELDS } from '@ovens/domain';
import { parse } from 'csv-parse/sync';
import { ok, startServer, until } from '../../test/support';
import { takeBackup } from '../backup/backup';
import { withStorage } from '../backup/storage';
import { Imports } from '../commands/imports';
import { Receipts } from '../commands/receipts';
import { UNITS_A_WRITE } from '../commands/unit-batch';
import { Config } from '../config/config';
import { Clock } from '../shared/clock';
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

describe('an import that is under way', () => {
  const database = () => server.app.get(Database);
  const rowsIn = (table) => database().reader.selectFrom(table).selectAll().execute();
  const leftovers = async () => [...(await rowsIn('imports')), ...(await rowsIn('importRows'))];
  const ALL = Array.from({ length: 50 }, (_, n) => `SN-${n}`);
  const MOMENTS = {
    drafted: async () => (await rowsIn('importRows')).length > 0,
    accepted: async () => (await rowsIn('imports')).some(({ state }) => state === 'accepted'),
    indexing: async () => (await rowsIn('serialTails')).length > 0,
    making: async () => (await rowsIn('units')).some(({ doc }) => doc.includes('"SN-0"'))
  };

  /** Runs `meanwhile` to its end after the import's write that brings this moment, and before its next. */
  function when(moment, meanwhile) {
    const write = database().write.bind(database());
    const spy = jest.spyOn(database(), 'write').mockImplementation(async (work) => {
      const result = await write(work);
      if (await MOMENTS[moment]()) {
        spy.mockRestore();
        await meanwhile();
      }
      return result;
    });
  }

  /** No later write reaches the disk, as after a kill. */
  const die = () => {
    jest.spyOn(database(), 'write').mockRejectedValue(new Error('Killed'));
    throw new Error('Killed');
  };

  async function expectWhole(more = 0) {
    expect(await serials()).toEqual(expect.arrayContaining(ALL));
    expect(await server.admin.all('/units?q=SN-')).toHaveLength(50);
    expect((await ok(server.admin.get('/dashboard'))).stages[0].pending).toBe(50 + more);
    expect(await leftovers()).toEqual([]);
  }

  it('makes a few units in each write, and lets others save in between', async () => {
    const oven = await server.oven({ serial: 'OTHER' });
    let made;
    when('making', async () => {
      await ok(oven.answer('production', 'Oven temperature', '255'));
      made = await serials();
    });
    expect(await ok(send(many(50)))).toMatchObject({ saved: true, created: 50 });
    expect(made).toEqual(['OTHER', ...ALL.slice(0, UNITS_A_WRITE)]);
    await expectWhole();
  });

  it('is planned again if one of its serials is taken before it is accepted', async () => {
    when('drafted', () => server.oven({ serial: 'SN-49', customer: 'Another', dealerId: null }));
    expect(await ok(send(many(50)))).toMatchObject({ saved: false, errors: [{ row: 51, code: 'csv_differs' }] });
    expect([await serials(), await leftovers()]).toEqual([['SN-49'], []]);
  });

  it('gives up, with nothing saved, if that keeps happening', async () => {
    const receipts = server.app.get(Receipts);
    const once = receipts.once.bind(receipts);
    let taken = 0;
    jest.spyOn(receipts, 'once').mockImplementation(async (...given) => {
      await server.oven({ serial: `SN-${taken++}`, dealerId: null });
      return once(...given);
    });
    expect(await send(many(50))).toMatchObject({ status: 409, body: { code: 'csv_overtaken' } });
    expect([(await serials()).sort(), await leftovers()]).toEqual([ALL.slice(0, 3), []]);
  });

  it('keeps its serials from a new unit and from an edit once it is accepted', async () => {
    const { id } = await server.oven({ serial: 'OTHER' });
    let replies;
    when('accepted', async () => {
      replies = [
        await server.admin.post('/units', { serial: 'sn-49', model: 'Deck 2', customer: 'C', site: 'S' }),
        await server.admin.patch(`/units/${id}`, { serial: 'SN-48' })
      ];
    });
    await ok(send(many(50)));
    expect(replies.map(({ body }) => body.code)).toEqual(['serial_taken', 'serial_taken']);
    await expectWhole(1);
  });

  it('keeps the ids of its units from a new unit', async () => {
    let reply;
    when('making', async () => {
      const id = (await rowsIn('units'))[0].id.replace(/\d{5}$/, '00049');
      reply = await server.admin.post('/units', { id, serial: 'OTHER', model: 'Deck 2', customer: 'C', site: 'S' });
    });
    await ok(send(many(50)));
    expect(reply.body.code).toBe('id_taken');
    await expectWhole();
  });

  it('is left for the next start if it outlasts the patience of a server that is stopping', async () => {
    await server.stop();
    server = await startServer({ STALL_SECONDS: '2' });
    when('making', async () => {
      await server.app.get(Imports).onModuleDestroy();
      await sleep(1_100);
    });
    expect(await ok(send(many(50)))).toMatchObject({ saved: true, created: 50 });
    expect(await serials()).toHaveLength(UNITS_A_WRITE);
    await server.restart();
    await until(async () => !(await leftovers()).length);
    await expectWhole();
  });

  it('goes on to its end when a checklist is saved and its model gets a first fuel', async () => {
    when('making', async () => {
      await ok(server.admin.put('/templates/production', { items: [{ label: 'New', kind: 'bool', required: true }] }));
      await server.oven({ serial: 'OTHER', model: 'Deck 2', fuel: 'propane' });
    });
    const { unitIds } = await ok(send(many(50)));
    const { items } = await ok(server.admin.get(`/tasks/${taskIdOf(unitIds[49], 'production')}`));
    expect(items).toMatchObject([{ label: 'New' }]);
    await expectWhole(1);
  });

  it.each(['accepted', 'indexing', 'making'])(
    'is finished at the next start after a crash while %s',
    async (moment) => {
      const tester = await server.as('production');
      const headers = { 'idempotency-key': 'cut-short' };
      when(moment, die);
      expect((await send(many(50), '', headers)).status).toBe(500);
      await server.restart();
      await expectWhole();
      expect(await ok(send(many(50), '', headers))).toMatchObject({ saved: true, created: 50 });
      expect(await tester.all('/notifications')).toHaveLength(1);
    }
  );

  it('counts for nothing after a crash before it is accepted, and is cleared away a day later', async () => {
    when('drafted', die);
    await send(many(50));
    await server.restart();
    expect(await serials()).toEqual([]);
    await server.oven({ serial: 'SN-1' });
    jest.spyOn(server.app.get(Clock), 'now').mockReturnValue(daysBefore(new Date().toISOString(), -2));
    await server.app.get(Imports).finishAll();
    expect([await serials(), await leftovers()]).toEqual([['SN-1'], []]);
  });

  it('is finished by a second server, after which the first puts no stale text in the search', async () => {
    const second = await startServer(server.env);
    let rival;
    when('indexing', async () => {
      rival = await ok(send(many(50), '', {}, second.admin));
      const [{ id }] = await second.admin.all('/units?serial=SN-49');
      await ok(second.admin.patch(`/units/${id}`, { customer: 'Renamed' }));
    });
    expect(await ok(send(many(50)))).toMatchObject({ created: 50 });
    await second.stop();
    expect(rival).toMatchObject({ created: 0, unchanged: 50 });
    expect((await rowsIn('detailTails')).filter(({ tail }) => tail === 'cafe')).toHaveLength(49);
    await expectWhole();
  });

  it('is whole in a factory that is restored from a backup taken meanwhile', async () => {
    const parent = await mkdtemp(join(tmpdir(), 'oven-import-'));
    let backup;
    when('making', async () => {
      backup = await withStorage(new Config(server.env), (source) => takeBackup(source, parent));
    });
    await ok(send(many(50)));
    await server.stop();
    server = await startServer({ DATA_DIR: backup.folder });
    await expectWhole();
    await server.stop();
    await rm(parent, { recursive: true });
    server = await startServer();
  });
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
