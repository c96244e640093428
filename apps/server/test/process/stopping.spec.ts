import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { ok, until } from '../support';
import { expectExactly } from '../support/audit';
import { Crew } from '../support/crew';
import { ownStorage, startProcess } from '../support/process';
import { beginUpload } from '../support/uploads';

test('SIGTERM ends streams, finishes a request that is still arriving, and exits cleanly', async () => {
  const server = await startProcess(await ownStorage());
  const stream = await server.admin.listen();
  const headers = {
    authorization: `Bearer ${server.admin.token}`,
    'content-type': 'application/json',
    expect: '100-continue'
  };
  // Kept alive, as by a proxy: the server must not wait for the other side to hang up.
  const agent = new Agent({ keepAlive: true });
  const slow = request(`${server.url}/units`, { method: 'POST', headers, agent });
  await once(slow, 'continue');
  slow.write('{"serial":"SN-1","model":"Deck 2",');

  const stopped = server.stop('SIGTERM');
  await until(() => stream.ended, 'the stream to end');
  slow.end('"customer":"Café","site":"Dock St"}');
  const [reply] = await once(slow, 'response');
  const { id } = await json(reply);
  expect([reply.statusCode, (await stopped).status]).toEqual([201, 0]);
  agent.destroy();

  await server.start();
  expect((await ok(server.admin.get(`/units/${id}`))).serial).toBe('SN-1');
});

test('SIGTERM cuts an upload that would never end, and still exits cleanly', async () => {
  const server = await startProcess(await ownStorage());
  const oven = await server.oven();
  server.env.STALL_SECONDS = '1';
  await server.restart();
  const upload = beginUpload(server, server.admin, oven.taskId('production'), Buffer.alloc(10));
  await upload.accepted;
  const dripping = setInterval(() => void upload.send(Buffer.alloc(1)), 20);
  const { status } = await server.stop('SIGTERM');
  clearInterval(dripping);
  expect([status, await upload.outcome]).toEqual([0, 'dropped']);
});

test('a stop and a few kills under writes and uploads lose and double nothing', async () => {
  const server = await startProcess(await ownStorage());
  const crew = await Crew.start([server], 6);
  for (const signal of ['SIGTERM', 'SIGKILL', 'SIGKILL'] as const) {
    await crew.writes(15);
    expect((await server.stop(signal)).status).toBe(signal === 'SIGTERM' ? 0 : null);
    await server.start();
  }
  await crew.stop();
  await expectExactly(server, crew);
});
