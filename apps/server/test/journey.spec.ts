import { ok, startServer, until } from './support';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const counts = async (who, stage) =>
  (await ok((await server.as(who)).get('/dashboard'))).stages.find((row) => row.stage === stage);

test('one oven goes from a new unit to sign-off, and queues, counts, pokes and history follow it', async () => {
  const tester = await server.as('production');
  const stream = await tester.listen();
  const oven = await server.oven({ fuel: 'natural' });
  await until(() => stream.pokes > 0);
  expect(await tester.all('/tasks?stage=production&status=pending')).toMatchObject([{ serial: oven.serial }]);
  expect(await counts('production', 'production')).toMatchObject({ pending: 1, in_progress: 0, approved: 0 });
  expect((await tester.all('/notifications'))[0].message).toBe(`${oven.serial} is in the Production queue`);

  await oven.upTo('confirm');
  const shipment = { carrier: 'Freight Co', trackingNo: 'trk-12 34' };
  const early = await oven.edit('shipping', { shipment, action: { type: 'dispatch' } });
  expect(early).toMatchObject({ status: 422, body: { message: 'Payment not verified' } });

  await oven.upTo('dispatch');
  expect(await (await server.as('technician')).all('/tasks')).toEqual([]);
  expect((await oven.inspect()).status).toBe(201);
  await oven.fill('installation');
  await ok(oven.act('installation', 'complete'));
  await oven.fill('commissioning');
  expect((await oven.sign('commissioning')).status).toBe(201);

  for (const { stage, ...row } of (await ok(server.admin.get('/dashboard'))).stages) {
    expect([stage, row]).toEqual([stage, { pending: 0, in_progress: 0, approved: 1, rejected: 0 }]);
  }
  expect((await oven.unit()).finishedAt).not.toBeNull();
  const history = await server.admin.all(`/units/${oven.id}/history?limit=7`);
  expect([history[0].code, history.at(-1).code]).toEqual(['signed', 'unit_created']);
  expect(new Set(history.map(({ id }) => id)).size).toBe(history.length);
  const kinds = (await server.admin.pull()).changes.map(({ kind }) => kind);
  expect(kinds.filter((kind) => kind === 'task')).toHaveLength(6);
});
