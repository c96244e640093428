import { sql } from 'kysely';
import { Config } from '../src/config/config';
import { Database } from '../src/shared/database/database';
import { Log } from '../src/shared/log';
import { ADMIN, ok, startServer } from './support';

test.each([
  [{ S3_BUCKET: 'photos' }, 'S3_BUCKET is set, so S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set too'],
  [{ REDIS_URL: 'redis://127.0.0.1' }, 'REDIS_URL is set, so DATABASE_URL must be set too'],
  [{ DATABASE_URL: 'postgres://db.example/ovens' }, 'DATABASE_URL must be an address that starts with mysql://'],
  [{ ADMIN_EMAIL: 'a@test.example' }, 'ADMIN_EMAIL is set, so ADMIN_PASSWORD must be set too'],
  [{ ADMIN_EMAIL: 'a@test.example', ADMIN_PASSWORD: 'short' }, 'ADMIN_PASSWORD must have 8 to 72 bytes'],
  [{ SERVICE_TIMEOUT: '2' }, 'SERVICE_TIMEOUT must be a whole number of seconds from 3 to 600'],
  [{ PORT: 'http' }, 'PORT must be a number'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY must be'],
  [{ RATE_LIMIT: 'false' }, 'RATE_LIMIT must be one of: on, off']
])('%j is refused by name', (env, message) => expect(() => new Config(env)).toThrow(message));

test('by default the server listens on loopback, with limits on and no proxy trusted', () => {
  expect(new Config({ HOST: '' })).toMatchObject({ host: '127.0.0.1', port: 8000, rateLimit: true, trustProxy: false });
});

describe('the database', () => {
  let server, database;
  beforeEach(async () => (database = (server = await startServer()).app.get(Database)));
  afterEach(() => server.stop());

  const add = ({ db }, id) => db.insertInto('sessions').values({ id, userId: 'u', expiresAt: '' }).execute();
  const ids = async () =>
    (await database.reader.selectFrom('sessions').select('id').where('userId', '=', 'u').orderBy('id').execute()).map(
      ({ id }) => id
    );

  test('of writes that share a commit, one that fails takes only itself, and readers see none before it', async () => {
    const announced = [];
    database.onCommit((topics) => announced.push(topics));
    let seenMeanwhile;
    const job = (id) =>
      database.write(async (write) => {
        await add(write, id);
        write.poke(id);
        if (id === 'b') throw new Error('No');
        seenMeanwhile = await ids();
      });
    const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(job));
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect([seenMeanwhile, await ids(), announced]).toEqual([[], ['a', 'c'], [['a', 'c']]]);
  });

  test('when the transaction itself is lost, no write in it is acknowledged', async () => {
    const lose = async ({ db }) => {
      await sql`rollback`.execute(db);
      throw new Error('Lost');
    };
    const outcomes = await Promise.allSettled([database.write((write) => add(write, 'a')), database.write(lose)]);
    expect([outcomes.map(({ reason }) => reason?.message), await ids()]).toEqual([['Lost', 'Lost'], []]);
    await database.write((write) => add(write, 'b'));
    expect(await ids()).toEqual(['b']);
  });

  test('data from a newer release is refused', async () => {
    await database.write(({ db }) => sql`insert into kysely_migration values ('9999-future', '')`.execute(db));
    await expect(startServer(server.env)).rejects.toThrow('newer release (9999-future)');
  });

  test('each request is logged with its id, and with no token, password or query', async () => {
    const info = jest.spyOn(server.app.get(Log), 'info');
    const client = await server.signIn(ADMIN.email);
    const { headers } = await client.get('/units?serial=private');
    await ok(client.get('/me'));
    const lines = info.mock.calls.map(([line]) => line);
    expect(lines).toContainEqual(
      expect.objectContaining({
        requestId: headers.get('x-request-id'),
        path: '/units',
        status: 200,
        userId: client.profile.id
      })
    );
    for (const secret of [client.token, ADMIN.password, 'private']) expect(JSON.stringify(lines)).not.toContain(secret);
  });
});

test('a full SQLite database is a 507 that saves nothing, and writes resume once there is room', async () => {
  const server = await startServer({ DATABASE_URL: '', DATABASE_CA_FILE: '', REDIS_URL: '' });
  const oven = await server.oven();
  await server.as('production');
  const limit = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(server.app.get(Database).engine.writer);
  const edit = () => oven.edit('production', { notes: '北'.repeat(10_000) });
  await limit(1);
  const full = await edit();
  const { notes } = await oven.task('production');
  await limit(1_000_000);
  const retried = await edit();
  await server.stop();
  expect([full.status, full.body.code, notes, retried.status]).toEqual([507, 'disk_full', '', 200]);
});
