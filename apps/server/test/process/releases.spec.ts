import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { ok } from '../support';
import { expectWhole } from '../support/audit';
import { Oven } from '../support/oven';
import { folderStorage, ownStorage, startProcess, succeed } from '../support/process';

const RELEASES = join(__dirname, '../fixtures/releases');

function schemaIn({ DATA_DIR }) {
  const database = new Sqlite(join(DATA_DIR, 'ovens.db'), { readonly: true });
  const schema = database.prepare('select sql from sqlite_master order by name').pluck().all();
  database.close();
  return schema;
}

describe.each(readdirSync(RELEASES))('data made by release %s', (release) => {
  const folder = join(RELEASES, release);
  const { factory, receipt } = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));

  test('opens whole, remembers its receipts, keeps its hold and can be worked on', async () => {
    const env = folderStorage();
    cpSync(folder, env.DATA_DIR, { recursive: true });
    const server = await startProcess(env);
    expect(await expectWhole(server)).toMatchObject(factory);

    expect(await ok(server.admin.post('/maintenance', receipt.body, receipt.headers))).toMatchObject(receipt.reply);
    expect(await server.admin.all('/maintenance')).toMatchObject([receipt.reply]);

    const { id, serial, holds } = factory.ovens.find(({ unit }) => unit.serial === 'HELD').unit;
    const pass = () => new Oven(server, id, serial).act('production', 'pass', undefined, 'admin');
    expect((await pass()).status).toBe(422);
    await ok(server.admin.post(`/holds/${holds[0].id}/release`, { note: 'Checked' }));
    expect((await ok(pass())).status).toBe('approved');

    // This fails if a migration that has been released was edited instead of followed by a new one.
    expect(schemaIn(env)).toEqual(schemaIn((await startProcess(folderStorage())).env));
  });

  test('restores from its backup', async () => {
    const env = await ownStorage();
    await succeed(env, 'restore', folder);
    expect(await expectWhole(await startProcess(env))).toMatchObject(factory);
  });
});
