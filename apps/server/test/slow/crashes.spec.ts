import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { expectExactly } from '../support/audit';
import { Crew } from '../support/crew';
import { BUILT, folderStorage, launch, startProcess } from '../support/process';

const KILLS = 100;
const random = xoroshiro128plus(1);
const between = (least, most) => unsafeUniformIntDistribution(least, most, random);

test(`killed ${KILLS} times under writes and uploads, the server loses, doubles and half-does nothing`, async () => {
  const server = await startProcess(folderStorage());
  const crew = await Crew.start([server], 8);
  for (let kill = 0; kill < KILLS; kill++) {
    await crew.writes(between(1, 30));
    await sleep(between(0, 10));
    await server.stop('SIGKILL');
    await server.start();
  }
  await crew.stop();

  expect(crew.cutOff).toBeGreaterThan(KILLS);
  await expectExactly(server, crew);
  await server.stop();
  const database = new Sqlite(join(server.env.DATA_DIR, 'ovens.db'));
  expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
  database.close();
  console.log(`${crew.acknowledged.length} writes acknowledged, ${crew.cutOff} cut off and sent again`);
}, 1_200_000);

test('killed while it makes its first tables, the server starts cleanly the next time', async () => {
  for (const delay of [0, 10, 25, 50]) {
    const env = folderStorage();
    const first = launch(BUILT, { ...env, PORT: '0' });
    while (!readdirSync(env.DATA_DIR).length && !first.over) await sleep(1);
    await sleep(delay);
    await first.signal('SIGKILL');
    const oven = await (await startProcess(env)).oven({}, 'pass');
    expect((await oven.task('crating')).status).toBe('pending');
  }
});
