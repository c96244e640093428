import { readdirSync } from 'node:fs';
import { everythingIn } from '../support/audit';
import { mysqlBehindLink } from '../support/link';
import { backUp, command, folderStorage, ownStorage, refusal, startProcess } from '../support/process';
import '../support/services';

let env, link, before;

/** A table's rows are read as a stream, which mysql2 does not tell of a lost connection. */
const READING = /select \* from `tasks`/;
const WRITING = /delete from `tasks`/;
/** The whole query, so that a row which holds the word is not taken for it. */
const COMMITTING = /^[^]{5,7}commit$/;

beforeAll(async () => {
  const small = folderStorage();
  const server = await startProcess(small);
  await (await server.oven()).photo('production');
  before = await everythingIn(server);
  await server.stop();
  ({ link, env } = await mysqlBehindLink({ ...(await ownStorage()), ...small }));
});

/** MySQL takes a moment to notice that the broken connections are gone, and until then the database is in use. */
async function onceFree(...args) {
  for (;;) {
    const outcome = await command(env, ...args);
    if (!outcome.output.includes('is in use')) return outcome;
  }
}

test('a move that loses MySQL fails, and can be run again', async () => {
  link.when(READING, () => link.break());
  expect(await onceFree('move')).toEqual(refusal('Nothing was moved'));
  link.when(WRITING, () => link.when(COMMITTING, () => link.break()));
  expect(await onceFree('move')).toEqual(refusal('either wholly moved or not at all'));
  expect(await onceFree('move')).toMatchObject({ status: 0 });
});

test('a backup that loses MySQL fails and leaves nothing behind', async () => {
  const parent = folderStorage().DATA_DIR;
  link.when(READING, () => link.break());
  expect(await command(env, 'backup', parent)).toEqual(refusal('No backup was made'));
  expect(readdirSync(parent)).toEqual([]);
});

test('a restore that loses MySQL fails and changes nothing', async () => {
  const backup = await backUp(env);
  link.when(WRITING, () => link.when(READING, () => link.break()));
  expect(await onceFree('restore', backup)).toEqual(refusal('Nothing was restored'));
  link.when(WRITING, () => link.when(COMMITTING, () => link.break()));
  expect(await onceFree('restore', backup)).toEqual(refusal('either wholly restored or as it was'));
  expect(await everythingIn(await startProcess(env))).toEqual(before);
});
