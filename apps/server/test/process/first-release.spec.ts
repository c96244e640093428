import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { copyFiles, fileKeysIn } from '../../src/backup/files';
import { copyRows, tablesOf } from '../../src/backup/rows';
import { withStorage } from '../../src/backup/storage';
import { cursorOf } from '../../src/common/paging';
import { Config } from '../../src/config/config';
import { openFileStore } from '../../src/shared/files/open';
import { Ddl } from '../../src/upgrade/ddl';
import { migrate } from '../../src/upgrade/migrate';
import { MIGRATIONS } from '../../src/upgrade/migrations';
import { AS_APP, ok } from '../support';
import { command, ownStorage, refusal, startProcess, temporaryFolder } from '../support/process';

const inDatabase = (env, work) => withStorage(new Config(env), ({ database }) => work(database));
const TESTER = { id: 'tester-id', name: 'A tester' };

async function changeDoc(db, table, id, change) {
  const { doc } = await db.selectFrom(table).select('doc').where('id', '=', id).executeTakeFirstOrThrow();
  const record = JSON.parse(doc);
  change(record);
  await db
    .updateTable(table)
    .set({ doc: JSON.stringify(record) })
    .where('id', '=', id)
    .execute();
}

/** The rows of the 1.0.0 fixture, not yet upgraded. One oven is long finished, and one has comments and a former dealer. */
async function factoryOf100() {
  const [env, DATA_DIR] = [await ownStorage(), temporaryFolder()];
  cpSync(join(__dirname, '../fixtures/releases/1.0.0'), DATA_DIR, { recursive: true });
  return inDatabase(env, async (database) => {
    await migrate(database.engine, ['0001-core', '0002-quality']);
    const db = database.engine.writer;
    await withStorage({ dataDir: DATA_DIR }, async ({ database: source, files }) => {
      await copyRows(source.reader, db, await tablesOf(source));
      await copyFiles(files, await openFileStore(new Config(env)), await fileKeysIn(source.reader));
    });
    const units = await db.selectFrom('units').select(['id', 'serialKey']).execute();
    const [held, finished] = ['held', 'finished'].map(
      (key) => units.find(({ serialKey }) => serialKey.toLowerCase() === key).id
    );

    await changeDoc(db, 'units', finished, (unit) => (unit.finishedAt = '2020-01-01T00:00:00.000Z'));
    await db.updateTable('units').set({ finishedAt: '2020-01-01T00:00:00.000Z' }).where('id', '=', finished).execute();
    let label;
    await changeDoc(db, 'tasks', `${held}~production`, ({ items }) => {
      [items[0].comment, items[1].comment, label] = ['Plate is loose', 'Not in history', items[0].label];
    });
    let { seq } = await db.selectFrom('state').select('seq').executeTakeFirstOrThrow();
    const at = '2027-01-05T10:00:00.000Z';
    const line = {
      unitId: held,
      by: TESTER,
      at,
      doneAt: at,
      dealerId: null,
      detail: null,
      stage: null,
      audience: 'staff'
    };
    for (const event of [
      { code: 'commented', stage: 'production', params: { stage: 'production', label }, detail: 'Plate is loose' },
      { code: 'unit_changed', params: { field: 'dealerId', from: '', to: 'D-0' } },
      { code: 'unit_changed', params: { field: 'dealerId', from: 'D-0', to: 'D-1' } }
    ]) {
      await db
        .insertInto('history')
        .values({ unitId: held, seq: ++seq, doc: JSON.stringify({ ...line, ...event }) })
        .execute();
    }
    await db.updateTable('state').set({ seq }).execute();
    return { env, held, finished, seq };
  });
}

async function expectUpgraded({ env, held, finished, seq }) {
  const { admin } = await startProcess(env);
  const { items } = await ok(admin.get(`/tasks/${held}~production`));
  expect(items.slice(0, 2).map(({ comments }) => comments)).toMatchObject([
    [{ by: TESTER, text: 'Plate is loose' }],
    [{ by: null, text: 'Not in history' }]
  ]);
  expect((await ok(admin.get(`/units/${held}`))).formerDealerIds).toEqual(['D-0']);
  expect((await admin.all(`/units/${held}/history`))[0].message).toContain('from “D-0” to “D-1”');
  expect((await admin.all('/quality/attempts')).map(({ result }) => result)).toEqual(['pass', 'fail', 'pass']);

  // This is the cursor of a phone that was up to date when the server was stopped.
  const [owner] = JSON.parse(Buffer.from((await admin.pull()).cursor, 'base64url').toString());
  const { reset, changes } = await admin.pull(cursorOf(owner, seq, seq), AS_APP);
  const records = changes.filter(({ kind }) => kind === 'unit' || kind === 'task');
  expect([reset, records.length, records.every((change) => change.seq > seq)]).toEqual([false, 5, true]);
  expect(records.filter(({ id }) => id.startsWith(finished))).toEqual([]);
  expect((await ok(admin.get(`/tasks/${finished}~commissioning`))).handover.statementFormat).toBe(1);
}

test('the upgrade finds authors and former dealers in history, and phones receive the ovens that they carry', async () => {
  await expectUpgraded(await factoryOf100());
});

test('serials and dealer IDs that 1.0.0 told apart by what cannot be seen are found, kept apart and reported', async () => {
  const { env, held, finished } = await factoryOf100();
  const dealer = await inDatabase(env, async ({ engine: { writer: db } }) => {
    for (const [id, serial, dealerId] of [
      [held, 'OV\u20117', 'Twin'],
      [finished, 'OV-\u200b7', 'Twin\u200b']
    ]) {
      await changeDoc(db, 'units', id, (unit) => Object.assign(unit, { serial, dealerId }));
      const keys = { serialKey: serial.toLowerCase(), dealerKey: dealerId.toLowerCase() };
      await db.updateTable('units').set(keys).where('id', '=', id).execute();
    }
    const user = await db.selectFrom('users').select('id').where('role', '!=', 'admin').executeTakeFirstOrThrow();
    await db.updateTable('users').set({ role: 'dealer', dealerId: 'twin\u200b' }).where('id', '=', user.id).execute();
    return user;
  });
  const { admin } = await startProcess(env);
  const found = await admin.all('/units?serial=ov-7');
  expect(Object.fromEntries(found.map(({ id, dealerId }) => [id, dealerId]))).toEqual({
    [held]: 'Twin',
    [finished]: 'Twin (2)'
  });
  expect((await admin.all('/users')).find(({ id }) => id === dealer.id).dealerId).toBe('Twin (2)');
  const told = (await admin.all('/notifications')).filter(({ code }) => code.endsWith('look_alike'));
  expect(told.map(({ code }) => code)).toEqual(['dealer_look_alike', 'serial_look_alike']);
  for (const { id } of found) await ok(admin.patch(`/units/${id}`, { contactName: 'Front desk' }));
  const third = await admin.post('/units', { serial: 'OV-7', model: 'M', customer: 'C', site: 'S' });
  expect(third.body.code).toBe('serial_taken');
});

test('a byte order mark, which 1.0.0 took for a space, hides no serial and shows a dealer no other oven', async () => {
  const { env, held, finished } = await factoryOf100();
  await inDatabase(env, async ({ engine: { writer: db } }) => {
    await changeDoc(db, 'units', held, (unit) => Object.assign(unit, { serial: 'OV\ufeff7', dealerId: 'D\ufeff9' }));
    await db.updateTable('units').set({ serialKey: 'ov 7', dealerKey: 'd 9' }).where('id', '=', held).execute();
    await changeDoc(db, 'units', finished, (unit) => (unit.dealerId = 'D9'));
    await db.updateTable('units').set({ dealerKey: 'd9' }).where('id', '=', finished).execute();
  });
  const { admin } = await startProcess(env);
  const dealerOf = async (id) => (await ok(admin.get(`/units/${id}`))).dealerId;
  expect([await dealerOf(held), await dealerOf(finished)]).toEqual(['D 9', 'D9']);
  const twin = await admin.post('/units', { serial: 'OV7', model: 'M', customer: 'C', site: 'S' });
  expect(twin.body.code).toBe('serial_taken');
});

test('it comes to the same when it is cut short again and again, as MySQL cannot undo it', async () => {
  const factory = await factoryOf100();
  const cuts = await inDatabase(factory.env, async ({ engine }) => {
    for (let allowed = 1; ; allowed += 3) {
      let left = allowed;
      const powerCut = {
        transformQuery: ({ node }) => node,
        transformResult: ({ result }) => (left-- > 0 ? result : Promise.reject(new Error('Power cut')))
      };
      const ddl = new Ddl(engine.writer.withPlugin(powerCut), engine.name);
      const error = await MIGRATIONS['0003-packed-tasks'](ddl).catch((thrown) => thrown);
      if (!error) return (allowed - 1) / 3;
      expect(error.message).toBe('Power cut');
    }
  });
  expect(cuts).toBeGreaterThan(10);
  expect(await command(factory.env, 'backup')).toEqual(refusal('An upgrade of this database was cut short'));
  await expectUpgraded(factory);
});
