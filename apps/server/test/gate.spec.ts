import { ok, startServer } from './support';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const stagesOf = async (oven) => (await server.admin.all(`/tasks?unitId=${oven.id}`)).map(({ stage }) => stage);
const blockersOf = ({ status, body }) => [status, ...(body.blockers ?? []).map(({ code }) => code)];

describe('a client that skips the app', () => {
  test('cannot pass an unfinished test, not even as an admin or by naming the status', async () => {
    const oven = await server.oven();
    const refused = await oven.edit(
      'production',
      { status: 'approved', progress: 100, action: { type: 'pass' } },
      'admin'
    );
    expect(blockersOf(refused)).toEqual([422, ...Array(6).fill('item_unanswered')]);
    expect(refused.body.message).toBe(refused.body.blockers[0].message);
    await oven.edit('production', { status: 'approved', result: 'pass' });
    expect(await oven.task('production')).toMatchObject({ status: 'pending', result: null, version: 1 });
    expect(await stagesOf(oven)).toEqual(['production']);
  });

  test('cannot slip a failing answer in with the Pass, and none of that edit is saved', async () => {
    const oven = await server.oven();
    const { items, version } = await oven.fill('production');
    const itemId = items.find(({ label }) => label.includes('Oven temperature')).id;
    const refused = await oven.edit('production', {
      answers: [{ itemId, value: '271' }],
      notes: 'x',
      action: { type: 'pass' }
    });
    expect(refused.body.blockers).toMatchObject([{ code: 'item_out_of_range', itemId }]);
    expect(await oven.task('production')).toMatchObject({ version, notes: '', items });
  });

  test('is stopped by a hold, which every row of the unit shows until an admin releases it', async () => {
    const oven = await server.oven({}, 'verify');
    const heldRows = async () => (await server.admin.all(`/tasks?unitId=${oven.id}`)).map(({ held }) => held);
    const hold = await oven.hold();
    expect(await heldRows()).toEqual([true, true, true, true]);
    const dispatch = { shipment: { carrier: 'Freight Co', trackingNo: 'TRK1234' }, action: { type: 'dispatch' } };
    expect(blockersOf(await oven.edit('shipping', dispatch))).toEqual([422, 'on_hold']);
    expect((await server.admin.all('/notifications'))[0]).toMatchObject({ code: 'gate_refused', unitId: oven.id });

    await ok(server.admin.post(`/holds/${hold.id}/release`, { note: 'Checked' }));
    expect(await heldRows()).toEqual([false, false, false, false]);
    expect((await oven.edit('shipping', dispatch)).status).toBe(200);
  });

  test('cannot work on an installation whose oven is still on its way', async () => {
    const oven = await server.oven({}, 'dispatch');
    expect((await oven.edit('installation', { notes: 'Early' })).body.code).toBe('not_reached');
  });
});

describe('twenty rivals at once', () => {
  async function race(oven, bodyOf) {
    const { version } = await oven.task('production');
    const testers = [await server.as('production'), await server.as('tester2')];
    const send = (_, index) =>
      testers[index % 2].patch(`/tasks/${oven.taskId('production')}`, { version, ...bodyOf(index) });
    return Promise.all(Array.from({ length: 20 }, send));
  }

  test('make one verdict and one Crating task, and the losers learn who won', async () => {
    const oven = await server.oven();
    await oven.fill('production');
    const replies = await race(oven, () => ({ action: { type: 'pass' } }));
    const task = await oven.task('production');
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(replies.find(({ status }) => status === 409).body).toMatchObject({
      message: `Changed by ${task.updatedByName}; your edit not applied`,
      changedBy: { id: task.updatedBy },
      current: task
    });
    expect(task.attempts).toHaveLength(1);
    expect(await stagesOf(oven)).toEqual(['production', 'crating']);
  });

  test('never leave a failing answer behind an open gate', async () => {
    for (const passing of [0, 1]) {
      const oven = await server.oven();
      const { items } = await oven.fill('production');
      await race(oven, (index) =>
        index % 2 === passing ? { action: { type: 'pass' } } : { answers: [{ itemId: items[0].id, value: 'false' }] }
      );
      const [task, unit] = [await oven.task('production'), await oven.unit()];
      const outcome = [task.status, task.items[0].value, unit.holds.length];
      expect([
        ['approved', 'true', 1],
        ['in_progress', 'false', 0]
      ]).toContainEqual(outcome);
    }
  });

  test('make one unit of one serial', async () => {
    const unit = { model: 'Deck 2', customer: 'Café', site: 'Dock St' };
    const send = (_, index) => server.admin.post('/units', { ...unit, serial: index % 2 ? 'RACE-1' : 'race-1' });
    const replies = await Promise.all(Array.from({ length: 20 }, send));
    expect(replies.map(({ body }) => body.code ?? 'made').sort()).toEqual(['made', ...Array(19).fill('serial_taken')]);
  });
});

test('a Fail that arrives after someone else passed the oven holds it, once', async () => {
  const oven = await server.oven();
  const { version } = await oven.fill('production');
  await ok(oven.act('production', 'pass'));
  const late = await server.as('tester2');
  const fail = () =>
    late.patch(
      `/tasks/${oven.taskId('production')}`,
      { version, action: { type: 'fail', reason: 'Gas leak' } },
      { 'idempotency-key': 'late' }
    );

  const [first, second] = [await fail(), await fail()];
  expect([first.status, second.status, second.body]).toEqual([409, 409, first.body]);
  expect((await oven.unit()).holds).toMatchObject([{ source: 'late', reason: expect.stringContaining('Gas leak') }]);
  await ok(oven.act('crating', 'start'));
  expect(blockersOf(await oven.act('crating', 'confirm'))).toEqual([422, 'on_hold']);
  expect(await ok(late.post('/sync/receipts', { keys: ['late'] }))).toEqual({ known: [] });
});

test('sending a unit back takes its later tasks out of queues and counts, and the payment stands', async () => {
  const oven = await server.oven({ dealerId: 'BACK' }, 'deliver');
  const dealer = await server.as('back', { role: 'dealer', dealerId: 'back' });
  expect((await ok(dealer.get('/dashboard'))).stages).toMatchObject([{ approved: 1 }]);
  await ok(server.admin.post(`/units/${oven.id}/send-back`, { note: 'Wrong jets' }));
  expect((await stagesOf(oven)).sort()).toEqual(['accounting', 'production']);
  expect((await ok(dealer.get('/dashboard'))).stages).toMatchObject([{ approved: 0 }]);
});

test('after all that, the dashboard equals the queues', async () => {
  for (const { stage, ...counts } of (await ok(server.admin.get('/dashboard'))).stages) {
    for (const [status, count] of Object.entries(counts)) {
      expect([stage, status, (await server.admin.all(`/tasks?stage=${stage}&status=${status}`)).length]).toEqual([
        stage,
        status,
        count
      ]);
    }
  }
});
