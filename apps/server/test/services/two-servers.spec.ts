import { randomUUID } from 'node:crypto';
import { ADMIN, AS_APP, Client, ok, patchesIn, until } from '../support';
import { expectExactly } from '../support/audit';
import { Crew } from '../support/crew';
import { launch, ownStorage, startProcess, temporaryFolder } from '../support/process';
import { freePort, program } from '../support/services';

/** Two servers that share nothing but the services, started at the same moment on an empty database. */
async function startTwo(settings = {}) {
  const env = { ...(await ownStorage()), ...settings };
  return Promise.all([1, 2].map(() => startProcess({ ...env, DATA_DIR: temporaryFolder() })));
}

const on = (server, { token, profile }) => new Client(server, token, profile);

async function expectPoked(listener, write) {
  const stream = await listener.listen();
  await until(async () => {
    await write();
    return stream.pokes > 0;
  }, 'a poke');
  stream.close();
}

describe('two servers', () => {
  let a, b;
  beforeAll(async () => ([a, b] = await startTwo({ RATE_LIMIT: 'on' })));

  test('make one first admin between them', async () => {
    expect(await b.admin.all('/users')).toMatchObject([{ email: ADMIN.email }]);
  });

  test('a write on one pokes a listener on the other, and only one who may see it', async () => {
    const [tester, dealer] = [on(b, await a.as('production')), on(b, await a.as('dealer2'))];
    const [stream, outsider] = [await tester.listen(), await dealer.listen()];
    const { serial } = await a.oven();
    await until(() => stream.pokes > 0, 'a poke');
    expect(await tester.all('/tasks?stage=production')).toMatchObject([{ serial }]);
    expect(outsider.pokes).toBe(0);

    await ok(a.admin.patch(`/users/${dealer.profile.id}`, { active: false }));
    await until(() => outsider.ended, 'the stream of a deactivated user to end');
    stream.close();
  });

  test('an answer on one is a patch on the other, for those who work its stage', async () => {
    const oven = await a.oven();
    const [tester, crater] = [on(b, await a.as('production')), on(b, await a.as('crating'))];
    await ok(oven.answer('production', 'Data plate', 'true'));
    const [stream, outsider] = [await tester.listen(AS_APP), await crater.listen(AS_APP)];
    await ok(oven.answer('production', 'Insulation', 'true'));
    await until(() => patchesIn(stream).length > 0, 'a patch');
    expect([patchesIn(stream), patchesIn(outsider)]).toMatchObject([[{ task: oven.taskId('production') }], []]);
    for (const open of [stream, outsider]) open.close();
  });

  test('a photo sent to one is served by the other', async () => {
    const { url } = await (await a.oven()).photo('production');
    expect(await ok(b.admin.get(url))).toEqual(await ok(a.admin.get(url)));
  });

  test('of a Pass on one and a Fail on the other, one wins, and a Fail that loses holds the oven', async () => {
    const [passer, failer] = [await a.as('production'), on(b, await a.as('tester2'))];
    for (let round = 0; round < 20; round++) {
      const oven = await a.oven();
      const { id, version } = await oven.fill('production');
      const [pass, fail] = await Promise.all([
        passer.patch(`/tasks/${id}`, { version, action: { type: 'pass' } }),
        failer.patch(`/tasks/${id}`, { version, action: { type: 'fail', reason: 'Leaks' } })
      ]);
      const [{ status, attempts }, { holds }] = [await oven.task('production'), await oven.unit()];
      expect([pass.status, fail.status, status, attempts.length, holds.length]).toEqual(
        pass.status === 200 ? [200, 409, 'approved', 1, 1] : [409, 200, 'rejected', 1, 0]
      );
    }
  });

  test('a request that reaches both at once is applied once, and a serial is taken once', async () => {
    const create = (server, serial, key) =>
      on(server, a.admin).post('/units', { serial, model: 'M', customer: 'C', site: 'S' }, { 'idempotency-key': key });
    for (let round = 0; round < 10; round++) {
      const [serial, key] = [randomUUID(), randomUUID()];
      const copies = await Promise.all([a, b].map((server) => ok(create(server, serial, key))));
      expect(copies[0]).toEqual(copies[1]);
      const rivals = await Promise.all([a, b].map((server) => create(server, `${serial}-2`, randomUUID())));
      expect(rivals.map(({ status }) => status).sort()).toEqual([201, 422]);
    }
  });

  test('wrong guesses on one count on the other', async () => {
    const guess = (server) => server.anonymous.post('/auth/login', { email: 'x@test.example', password: 'wrong-one' });
    for (let count = 0; count < 10; count++) expect((await guess(a)).status).toBe(401);
    expect((await guess(b)).status).toBe(429);
  });
});

test('a phone that pulls while 16 people write through two servers misses no row', async () => {
  const servers = await startTwo();
  const crew = await Crew.start(servers, 16);
  const newest = (changes) =>
    Object.fromEntries(
      changes
        .filter(({ kind }) => kind === 'unit' || kind === 'task')
        .toSorted((x, y) => x.seq - y.seq)
        .map(({ kind, id, seq }) => [`${kind} ${id}`, seq])
    );
  const seen = [];
  let [cursor, pulls] = ['', 0];
  const pull = async () => {
    const page = await ok(servers[pulls++ % 2].admin.get(`/sync?cursor=${cursor}`));
    seen.push(...page.changes);
    cursor = page.cursor;
    return page.more;
  };

  let writing = true;
  const written = crew.writes(600).finally(() => crew.stop().finally(() => (writing = false)));
  await Promise.all([
    written,
    (async () => {
      while (writing) await pull();
    })()
  ]);
  while (await pull());

  const whole = newest((await servers[0].admin.pull()).changes);
  expect(Math.min(pulls, Object.keys(whole).length / 5)).toBeGreaterThan(20);
  expect(newest(seen)).toEqual(whole);
  await expectExactly(servers[1], crew);
});

test('killing either server under load loses nothing, and the other carries on', async () => {
  const servers = await startTwo();
  const crew = await Crew.start(servers, 8);
  for (let kill = 0; kill < 6; kill++) {
    await crew.writes(20);
    await servers[kill % 2].stop('SIGKILL');
    await crew.writes(20);
    await servers[kill % 2].start();
  }
  await crew.stop();
  expect(crew.cutOff).toBeGreaterThan(0);
  await expectExactly(servers[0], crew);
});

test('killing Redis under load loses nothing, and pokes cross again once it is back', async () => {
  const port = await freePort();
  const startRedis = async () => {
    const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
    const redis = launch([program('valkey-server'), ...args], {}, temporaryFolder());
    await until(() => redis.output.includes('Ready to accept'), 'Redis');
    return redis;
  };
  const redis = await startRedis();
  const [a, b] = await startTwo({ REDIS_URL: `redis://127.0.0.1:${port}`, RATE_LIMIT: 'on' });
  const crew = await Crew.start([a, b], 8);
  await crew.writes(30);
  await redis.signal('SIGKILL');
  await crew.writes(30);
  await b.restart();
  await crew.writes(30);
  await crew.stop();
  expect((await a.anonymous.get('/health')).status).toBe(200);
  await a.signIn(ADMIN.email);
  await expectExactly(b, crew);

  // A listener is told to look when its server finds Redis again, since it may have missed a poke.
  const waiting = await a.admin.listen();
  await startRedis();
  await until(() => waiting.pokes > 0, 'the poke that follows a reconnection');
  waiting.close();
  await expectPoked(a.admin, () => b.oven({ serial: randomUUID() }));
  await expectPoked(b.admin, () => a.oven({ serial: randomUUID() }));
});
