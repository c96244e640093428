import { loadIdOf } from '@ovens/domain';
import { ok, photo, startServer, until } from './support';

let server, oven, damagePhoto, cratePhoto, report;

beforeAll(async () => {
  server = await startServer();
  await Promise.all([server.as('dealer'), server.as('dealer2')]);
  oven = await server.oven({ serial: 'SECRET-7' });
  await ok(oven.act('production', 'fail', 'internal: cracked weld'));
  await ok(oven.act('production', 'retest'));
  await oven.upTo('verify');
  await ok(oven.edit('shipping', { notes: 'internal: slow payer' }));
  cratePhoto = await oven.photo('shipping');
  await oven.upTo('dispatch');
  damagePhoto = await oven.photo('shipping', {}, 'dealer');
  report = await ok(oven.inspect({ condition: 'damaged', notes: 'Dented door', attachmentIds: [damagePhoto.id] }));
});
afterAll(() => server.stop());

const LISTS = [
  '/units',
  '/units?serial=cret',
  '/tasks',
  '/tasks?q=cret',
  '/tasks?stage=shipping&status=approved',
  '/notifications'
];
const byId = () => [
  ...['', '/history', '/changes'].map((part) => `/units/${oven.id}${part}`),
  ...['', '/items', '/shipment', '/inspections'].map((part) => `/tasks/${oven.taskId('shipping')}${part}`)
];

async function everythingFor(client) {
  const paths = [...LISTS, ...byId(), '/sync', '/dashboard'];
  return JSON.stringify(await Promise.all(paths.map((path) => ok(client.get(path)))));
}

async function expectShutOut(client) {
  for (const path of [...LISTS, `/tasks?unitId=${oven.id}`]) expect([path, await client.all(path)]).toEqual([path, []]);
  for (const path of [...byId(), damagePhoto.url, `${damagePhoto.url}?size=thumb`, cratePhoto.url]) {
    expect([path, (await client.get(path)).status]).toEqual([path, 404]);
  }
  for (const { stage, ...counts } of (await ok(client.get('/dashboard'))).stages)
    expect([stage, Object.values(counts)]).toEqual([stage, [0, 0, 0, 0]]);
  expect(JSON.stringify(await client.pull())).not.toMatch(new RegExp(`${oven.id}|SECRET`));

  const taskId = oven.taskId('shipping');
  expect((await client.post('/inspections', { taskId, condition: 'ok', receiverName: 'X' })).status).toBe(404);
  expect((await client.patch(`/inspections/${report.id}/claim`, { claimReference: 'X' })).status).toBe(404);
  expect((await client.upload({ taskId }, await photo())).status).toBe(404);
  expect((await client.post(`/tasks/${taskId}/left-behind`, { receiverName: 'X' })).status).toBe(404);
  const loadId = loadIdOf('D-1', { carrier: 'Freight Co', trackingNo: 'TRK1234' });
  expect((await client.get(`/loads/${loadId}/report.pdf`)).status).toBe(404);
}

test('a dealer sees its own shipment, and never an amount, an internal note or a failed attempt', async () => {
  const dealer = await server.as('dealer');
  for (const path of LISTS) expect([path, (await dealer.all(path)).length]).toEqual([path, 1]);
  const seen = await everythingFor(dealer);
  expect(seen).toContain('Dented door');
  expect(seen).not.toMatch(/8450|INV-1|internal|"fail"|accounting|"payment"/);
  expect([(await dealer.get(damagePhoto.url)).status, (await dealer.get(cratePhoto.url)).status]).toEqual([200, 404]);
});

test('a second dealer reaches none of it', async () => expectShutOut(await server.as('dealer2')));

test('nor does a dealer with no dealer ID, even among direct sales', async () => {
  await server.oven({ dealerId: null }, 'dispatch');
  await expectShutOut(await server.as('blank', { role: 'dealer' }));
});

test('nor the first dealer once the unit has moved, and the second gets it without the first’s report', async () => {
  const [first, second] = [await server.as('dealer'), await server.as('dealer2')];
  const cursors = [(await first.pull()).cursor, (await second.pull()).cursor];
  const stream = await first.listen();
  await ok(server.admin.patch(`/units/${oven.id}`, { dealerId: 'd-2' }));
  await until(() => stream.pokes === 1);

  const { changes } = await first.pull(cursors[0]);
  expect(changes.slice(0, -1)).toMatchObject([
    { kind: 'unit', id: oven.id, record: null },
    { kind: 'notification', record: null }
  ]);
  await expectShutOut(first);

  expect((await second.pull(cursors[1])).changes.map(({ kind }) => kind)).toEqual(['unit', 'task', 'dashboard']);
  expect(await everythingFor(second)).not.toMatch(new RegExp(`Dented door|${damagePhoto.id}`));
  expect((await second.get(damagePhoto.url)).status).toBe(404);
  expect((await ok(second.get('/dashboard'))).stages).toMatchObject([{ approved: 1 }]);

  await ok(server.admin.post(`/inspections/${report.id}/decision`, { decision: 'accept', note: 'Cosmetic' }));
  expect(await first.all('/notifications')).toEqual([]);
  await ok(first.post('/auth/logout'));
  await until(() => stream.ended);
  expect(stream.pokes).toBe(1);
});

test('the installer is shown damage that was accepted', async () => {
  const technician = await server.as('technician');
  expect([(await technician.get(damagePhoto.url)).status, (await technician.get(cratePhoto.url)).status]).toEqual([
    200, 404
  ]);
});
