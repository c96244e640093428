import { chmodSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { backUp, folderStorage, startProcess, succeed } from '../support/process';

const namesIn = (folder) => readdirSync(folder, { recursive: true, encoding: 'utf8' });
const openToOthers = (folder) => namesIn(folder).filter((name) => statSync(join(folder, name)).mode & 0o077);

test('in a DATA_DIR that anyone may enter, the database, photos and backups are for its owner alone', async () => {
  const env = folderStorage();
  const { DATA_DIR } = env;
  chmodSync(DATA_DIR, 0o755);
  const server = await startProcess(env);
  await (await server.oven()).photo('production');
  await backUp(env);
  const backup = await backUp(env);
  const live = ['ovens.db', 'ovens.db-wal', 'ovens.db-shm', 'files'];
  expect(namesIn(DATA_DIR)).toEqual(expect.arrayContaining(live));
  expect(openToOthers(DATA_DIR)).toEqual([]);

  // A kill leaves the side files behind, here with the modes that 1.0.0 gave them.
  await server.stop('SIGKILL');
  for (const name of live) chmodSync(join(DATA_DIR, name), name === 'files' ? 0o755 : 0o644);
  await server.start();
  expect(openToOthers(DATA_DIR)).toEqual([]);

  await server.stop();
  await succeed(env, 'restore', backup);
  expect(openToOthers(DATA_DIR)).toEqual([]);
});
