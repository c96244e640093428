import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { filePathIn } from '../../src/shared/files/folder-store';
import { ADMIN, Client, until } from '../support';
import { everythingIn, expectWhole } from '../support/audit';
import { Crew } from '../support/crew';
import {
  backUp,
  BUILT,
  command,
  folderStorage,
  launch,
  ownStorage,
  refusal,
  startProcess,
  succeed,
  temporaryFolder
} from '../support/process';

const manifestOf = (backup) => JSON.parse(readFileSync(join(backup, 'backup.json'), 'utf8'));
const firstKeyOf = (backup) => Object.keys(manifestOf(backup).files)[0];

test('a backup taken under load restores on a new machine, whole, with all that was saved before it', async () => {
  const server = await startProcess(await ownStorage());
  const crew = await Crew.start([server], 4);
  await crew.writes(40);
  const before = [...crew.acknowledged];
  const backup = await backUp(server.env, temporaryFolder());
  expect(crew.acknowledged.length).toBeGreaterThan(before.length);
  await crew.stop();

  const elsewhere = await ownStorage();
  expect(await succeed(elsewhere, 'restore', backup)).toContain('Everyone must sign in again');
  const restored = await startProcess(elsewhere);
  await expectWhole(restored, before);
  expect((await new Client(restored, server.admin.token).get('/me')).status).toBe(401);
  expect((await (await restored.oven()).task('production')).status).toBe('pending');
});

describe('on SQLite and a folder', () => {
  let server, backup;
  beforeAll(async () => {
    server = await startProcess(folderStorage());
    await (await server.oven()).photo('production');
    backup = await backUp(server.env);
  });

  const copyOf = (folder) => {
    const copy = join(temporaryFolder(), 'copy');
    cpSync(folder, copy, { recursive: true });
    return copy;
  };
  const edit = (file, change) => writeFileSync(file, change(readFileSync(file)));
  const flipLastBit = (bytes) => bytes.fill(bytes.at(-1) ^ 1, bytes.length - 1);
  const fromTheFuture = (text) => String(text).replace('"migrations": [', '"migrations": ["9999-future",');

  test.each([
    ['no manifest', (at) => rmSync(join(at, 'backup.json')), 'is not a finished backup'],
    ['half a manifest', (at) => edit(join(at, 'backup.json'), (text) => text.subarray(0, 99)), 'is damaged'],
    ['a changed database', (at) => edit(join(at, 'ovens.db'), flipLastBit), 'the database is missing or changed'],
    ['a changed photo', (at) => edit(filePathIn(at, firstKeyOf(at)), flipLastBit), 'is missing or changed'],
    ['a missing photo', (at) => rmSync(filePathIn(at, firstKeyOf(at))), 'is missing or changed'],
    ['a later migration', (at) => edit(join(at, 'backup.json'), fromTheFuture), 'newer release (9999-future)']
  ])('a backup with %s is refused before anything is touched', async (_, spoil, message) => {
    const [spoilt, target] = [copyOf(backup), folderStorage()];
    spoil(spoilt);
    expect(await command(target, 'restore', spoilt)).toEqual(refusal(message));
    expect(readdirSync(target.DATA_DIR)).toEqual([]);
  });

  test('a backup that is killed leaves nothing that passes for one, and the next one works', async () => {
    const [DATA_DIR, parent] = [copyOf(backup), temporaryFolder()];
    // Reading a pipe never ends, so the backup stalls with its database and one of its two files written.
    const stalling = filePathIn(DATA_DIR, firstKeyOf(backup));
    rmSync(stalling);
    execFileSync('mkfifo', [stalling]);
    const running = launch([...BUILT, 'backup', parent], { DATA_DIR });
    await until(() => readdirSync(parent, { recursive: true }).some((name) => name.endsWith('.jpg')));
    await running.signal('SIGKILL');
    const [left] = readdirSync(parent);
    expect(left).toMatch(/^\.unfinished-/);
    expect(await command(folderStorage(), 'restore', join(parent, left))).toEqual(refusal('not a finished backup'));
    expect(manifestOf(await backUp(server.env, parent)).files).toEqual(manifestOf(backup).files);
  });

  test('a backup shares unchanged files with the one before, and never a damaged one', async () => {
    const parent = temporaryFolder();
    const first = await backUp(server.env, parent);
    const [damaged, sound] = Object.keys(manifestOf(first).files);
    edit(filePathIn(first, damaged), flipLastBit);
    const second = await backUp(server.env, parent);
    expect([damaged, sound].map((key) => statSync(filePathIn(second, key)).nlink)).toEqual([1, 2]);
    rmSync(first, { recursive: true });
    const target = folderStorage();
    await succeed(target, 'restore', second);
    expect(await everythingIn(await startProcess(target))).toEqual(await everythingIn(server));
  });

  test('a photo that is already lost does not stop a backup, but fails the command and is named', async () => {
    const [DATA_DIR, parent, key] = [copyOf(backup), temporaryFolder(), firstKeyOf(backup)];
    rmSync(filePathIn(DATA_DIR, key));
    expect(await command({ DATA_DIR }, 'backup', parent)).toEqual(refusal(key));
    expect(manifestOf(join(parent, readdirSync(parent)[0])).missing).toEqual([key]);
  });

  test('photos that vanish after a backup are named by the next, which keeps them and can put them back', async () => {
    const [env, parent] = [{ DATA_DIR: copyOf(backup) }, temporaryFolder()];
    const { files } = manifestOf(await backUp(env, parent));
    rmSync(join(env.DATA_DIR, 'files'), { recursive: true });
    const { status, output } = await command(env, 'backup', parent);
    expect([status, Object.keys(files).filter((key) => output.includes(key)).length]).toEqual([1, 2]);

    const [, second] = /run the command: restore-files (.+)/.exec(output);
    expect(await succeed(env, 'restore-files', second)).toContain('Put back 2 files');
    writeFileSync(filePathIn(env.DATA_DIR, Object.keys(files)[0]), '');
    expect(await succeed(env, 'restore-files', second)).toContain('Put back 1 files');
    expect(manifestOf(await backUp(env, temporaryFolder())).files).toEqual(files);
  });

  test('a file that is gone for good fails each backup until its loss is accepted, and a new loss fails again', async () => {
    const env = { DATA_DIR: copyOf(backup) };
    const [first, second] = Object.keys(manifestOf(backup).files);
    rmSync(filePathIn(env.DATA_DIR, first));
    const failed = await command(env, 'backup', temporaryFolder());
    const [, named] = /run the command: accept-loss (.+)/.exec(failed.output);
    expect(failed.status).toBe(1);
    expect(await succeed(env, 'accept-loss', named)).toContain(`Accepted the loss of 1 files.\n  ${first}`);
    expect(await succeed(env, 'backup', temporaryFolder())).toContain('1 files were accepted as lost');

    rmSync(filePathIn(env.DATA_DIR, second));
    expect(await succeed(env, 'accept-loss', named)).toContain('Accepted the loss of 0 files');
    const { status, output } = await command(env, 'backup', temporaryFolder());
    expect([status, output.includes(first), output.includes(second)]).toEqual([1, false, true]);
  });

  test('backups go to the data folder by default, for its owner alone', () => {
    expect(backup).toBe(join(server.env.DATA_DIR, 'backups', basename(backup)));
    expect(statSync(backup).mode & 0o077).toBe(0);
  });
});

test('a mistyped DATA_DIR or command is refused, and makes no empty factory', async () => {
  const env = { DATA_DIR: join(temporaryFolder(), 'typo') };
  expect(await command(env, 'backup')).toEqual(refusal('There is no data in'));
  expect(await command(env, 'reset-password', ADMIN.email)).toEqual(refusal('There is no data in'));
  expect(await command(env, 'move')).toEqual(refusal('Set DATABASE_URL'));
  expect(await command(env, 'restore')).toEqual(refusal('“restore” takes <backup>'));
  expect(await command(env, 'move', '--dry-run')).toEqual(refusal('“move” takes nothing'));
  expect(existsSync(env.DATA_DIR)).toBe(false);
});
