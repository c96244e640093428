import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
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

const onLinux = process.platform === 'linux' ? test : test.skip;
const childrenOf = async (pid) => (await readFile(`/proc/${pid}/task/${pid}/children`, 'utf8')).match(/\d+/g);
/** A process that has ended has no command line, even before it is reaped. */
const hasEnded = async (pid) => !(await readFile(`/proc/${pid}/cmdline`, 'utf8').catch(() => ''));

onLinux.each(['SIGTERM', 'SIGKILL'] as const)('%s leaves no picture or PDF process behind', async (signal) => {
  const server = await startProcess(await ownStorage());
  const oven = await server.oven();
  await oven.photo('production');
  await ok(server.admin.get(`/units/${oven.id}/test-record.pdf`));
  const children = await childrenOf(server.running.pid);
  expect(children).toHaveLength(2);
  await server.stop(signal);
  for (const child of children) await until(() => hasEnded(child), 'its children to end');
});

test('an import that is killed part-way is whole at the next start, and its key gets the reply', async () => {
  const server = await startProcess(await ownStorage());
  const rows = Array.from({ length: 500 }, (_, n) => `SN-${n},Deck 2,Café,Dock St`);
  const form = new FormData();
  form.set('file', new Blob([['serial,model,customer,site', ...rows].join('\n')]), 'units.csv');
  const send = () => server.admin.post('/units/import', form, { 'idempotency-key': 'cut-short' });
  const waiting = async () => (await ok(server.admin.get('/dashboard'))).stages[0].pending;
  const first = send().catch(() => 'cut off');
  await until(async () => (await waiting()) > 0, 'the first units');
  await server.stop('SIGKILL');
  expect(await first).toBe('cut off');

  await server.start();
  expect(await waiting()).toBe(500);
  const { created, unitIds } = await ok(send());
  const found = await server.admin.all('/units?q=SN-&limit=200');
  expect([created, found.map(({ id }) => id).sort()]).toEqual([500, unitIds]);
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
