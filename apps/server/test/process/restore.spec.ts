import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HEADERS } from '@ovens/domain';
import Sqlite from 'better-sqlite3';
import { ok, PASSWORD } from '../support';
import { everythingIn } from '../support/audit';
import { backUp, command, folderStorage, ownStorage, refusal, startProcess, succeed } from '../support/process';

describe('restoring over a factory that went on working', () => {
  let server, backup, output, atBackup, atRestore, position, whileRunning;
  let leaver, signedOut, newcomer, moved;
  const serials = async () => (await server.admin.all('/units')).map(({ serial }) => serial).sort();

  beforeAll(async () => {
    server = await startProcess(await ownStorage());
    [leaver, signedOut, moved] = [await server.as('tester2'), await server.as('shipping'), await server.as('crating')];
    await (await server.oven({ serial: 'EARLY' }, 'pass')).photo('crating');
    expect(await moved.all('/notifications')).toHaveLength(1);
    [backup, atBackup] = [await backUp(server.env), await everythingIn(server)];

    await ok(server.admin.patch(`/users/${leaver.profile.id}`, { active: false }));
    await ok(server.admin.patch(`/users/${moved.profile.id}`, { role: 'dealer', dealerId: 'D-2' }));
    await ok(signedOut.post('/auth/logout'));
    newcomer = await server.as('technician');
    await (await server.oven({ serial: 'LATE' })).photo('production');
    [atRestore, position] = [await everythingIn(server), await server.admin.pull()];

    whileRunning = { ...(await command(server.env, 'restore', backup)), serials: await serials() };
    await server.stop();
    output = await succeed(server.env, 'restore', backup);
    await server.start();
  });

  test('is refused while a server runs', () => {
    expect(whileRunning).toEqual({ ...refusal('is in use. Stop every server'), serials: ['EARLY', 'LATE'] });
  });

  test('brings back the ovens as they were', async () => {
    expect(await everythingIn(server)).toEqual(atBackup);
  });

  test('gives a new epoch, so a phone reloads, and cannot write on what it knew before', async () => {
    const { reset, epoch } = await server.admin.pull(position.cursor);
    expect([reset, epoch === position.epoch]).toEqual([true, false]);
    const unit = { serial: 'STALE', model: 'Deck 2', customer: 'Café', site: 'Dock St' };
    const stale = await server.admin.post('/units', unit, { [HEADERS.epoch]: position.epoch });
    expect([stale.status, stale.body.code]).toEqual([412, 'restored']);
  });

  test('gives nobody access back, and takes it from nobody', async () => {
    expect(output).toContain('they stay as they were a moment ago');
    const statuses = await Promise.all([leaver, signedOut, newcomer].map(async (who) => (await who.get('/me')).status));
    expect(statuses).toEqual([401, 401, 200]);
    const again = await server.anonymous.post('/auth/login', { email: leaver.profile.email, password: PASSWORD });
    expect(again.status).toBe(401);
    expect([(await ok(moved.get('/me'))).role, await moved.all('/notifications')]).toEqual(['dealer', []]);
  });

  test('keeps what it replaced as a backup, which undoes it', async () => {
    await server.stop();
    await succeed(server.env, 'restore', /is backed up in (.+)/.exec(output)[1]);
    await server.start();
    expect(await everythingIn(server)).toEqual(atRestore);
  });
});

/** Its rows can all still be read. */
function withBrokenIndex(file) {
  const database = new Sqlite(file);
  const page = database.prepare("select rootpage from sqlite_master where name = 'units_place'").pluck().get();
  const size = database.pragma('page_size', { simple: true });
  database.close();
  return readFileSync(file).fill(0, (page - 1) * size, page * size);
}

test.each([
  ['is no longer one', () => Buffer.from('not a database'.repeat(1_000))],
  ['has a broken index', withBrokenIndex]
])('a database file that %s is moved aside, and the backup’s unused codes are void', async (_, wreckOf) => {
  const server = await startProcess(folderStorage());
  await (await server.oven()).photo('production');
  const email = 'invited@test.example';
  const { inviteCode: code } = await ok(server.admin.post('/users', { email, role: 'admin' }));
  const [backup, before] = [await backUp(server.env), await everythingIn(server)];
  await server.stop();
  const file = join(server.env.DATA_DIR, 'ovens.db');
  const wreck = wreckOf(file);
  writeFileSync(file, wreck);

  const [, aside] = /damaged or newer, is in (.+)/.exec(await succeed(server.env, 'restore', backup));
  expect(readFileSync(join(aside, 'ovens.db')).equals(wreck)).toBe(true);
  const restored = await startProcess(server.env);
  expect(await everythingIn(restored)).toEqual(before);
  const accepted = await restored.anonymous.post('/auth/accept-invite', { email, code, password: PASSWORD });
  expect(accepted.body.code).toBe('bad_code');
});
