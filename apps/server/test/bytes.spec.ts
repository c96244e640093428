// Sizes are the same on any machine, so unlike times they are tested. docs/speed.md has the figures of 1.0.0.
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { Database } from '../src/shared/database/database';
import { AS_APP, liveThrough, ok, patchesIn, queued, startServer, TaskOnPhone, until } from './support';

let server;
beforeEach(async () => (server = await startServer({ DATABASE_URL: '', DATABASE_CA_FILE: '', REDIS_URL: '' })));
afterEach(() => server.stop());

/** Every byte that comes back for one answer, as a browser asks for it. */
function bytesBack(phone, item, value): Promise<number> {
  const headers = {
    ...queued(phone.seq),
    authorization: `Bearer ${phone.client.token}`,
    'content-type': 'application/json',
    'accept-encoding': 'gzip',
    connection: 'keep-alive',
    origin: server.url
  };
  return new Promise((resolve, reject) => {
    const sent = request(
      `${server.url}/tasks/${phone.task.id}/items`,
      { method: 'PATCH', headers, agent: false },
      (reply) => {
        const { socket, statusCode } = reply;
        reply
          .resume()
          .on('end', () => (statusCode === 200 ? resolve(socket.bytesRead) : reject(new Error(`${statusCode}`))));
      }
    );
    sent.on('error', reject).end(JSON.stringify({ answers: [phone.answerTo(item, value)] }));
  });
}

test('one answer is 1 kB back and 250 bytes to a colleague, with 500 items and 20 failed attempts', async () => {
  const items = Array.from({ length: 500 }, (_, at) => ({
    label: `Zone ${at}`,
    kind: 'number',
    required: true,
    max: 260
  }));
  await ok(server.admin.put('/templates/production?model=Long', { items }));
  const oven = await server.oven({ model: 'Long' });
  for (let attempt = 0; attempt < 20; attempt++) {
    await oven.fill('production');
    await ok(oven.act('production', 'fail', 'Too hot'));
    await ok(oven.act('production', 'retest'));
  }
  const tester = await server.as('production');
  await ok(tester.patch('/me', { name: 'A tester with a long name' }));
  const phone = await TaskOnPhone.open(server, oven, 'production');
  await ok(phone.answer('Zone 1', '251'));

  await phone.look();
  const stream = await server.admin.listen(AS_APP);
  expect(await bytesBack(phone, phone.item('Zone 2'), '251.5')).toBeLessThanOrEqual(1_000);
  await until(() => patchesIn(stream).length === 1);
  stream.close();
  expect(Buffer.byteLength(stream.text.replace(': alive\n\n', ''))).toBeLessThanOrEqual(250);
});

test('the first answer of a test also brings its unit and the dashboard, in under 1.2 kB', async () => {
  const phone = await TaskOnPhone.open(server, await server.oven({ fuel: 'natural' }), 'production');
  const bytes = await bytesBack(phone, phone.task.items[0], 'true');
  expect(bytes).toBeLessThanOrEqual(1_200);
});

test('each open oven adds a quarter of what it did in 1.0.0 to an admin’s first sync', async () => {
  async function sizeAfterOneOvenAtEachStage() {
    for (let stages = 0; stages < 6; stages++) await liveThrough(server, stages);
    const text = JSON.stringify((await server.admin.pull('', AS_APP)).pages);
    return { stored: text.length, sent: gzipSync(text, { level: 2 }).length };
  }
  const [first, second] = [await sizeAfterOneOvenAtEachStage(), await sizeAfterOneOvenAtEachStage()];
  expect((second.stored - first.stored) / 6).toBeLessThanOrEqual(39_200 / 4);
  expect((second.sent - first.sent) / 6).toBeLessThanOrEqual(4_400 / 4);
});

test('a gas oven’s life, answered one by one, takes half of the 194 kB that it took in 1.0.0', async () => {
  const OVENS = 8;
  const size = async () => {
    const { rows } = await sql`select sum(pgsize) as bytes from dbstat`.execute(server.app.get(Database).reader);
    return rows[0].bytes;
  };
  await liveThrough(server);
  const before = await size();
  for (let made = 0; made < OVENS; made++) await liveThrough(server);
  expect(((await size()) - before) / OVENS).toBeLessThanOrEqual(194_000 / 2);
});
