import { ok, startServer } from './support';

let server;
beforeAll(async () => {
  server = await startServer();
  const items = [
    { label: 'Manifold pressure', kind: 'number', required: true, min: 3.2, max: 3.8 },
    { label: 'Leaks found', kind: 'number', required: true, min: 0, max: 0 }
  ];
  await ok(server.admin.put('/templates/production?model=Field', { items }));
});
afterAll(() => server.stop());

const itemIn = (task, label) => task.items.find((item) => item.label.includes(label));

test('a decimal comma is read as a point, and one that could be either is refused', async () => {
  const oven = await server.oven({ model: 'Field' });
  expect(itemIn(await ok(oven.answer('production', 'Manifold', '3,5')), 'Manifold')).toMatchObject({
    value: '3.5',
    outOfRange: false
  });
  expect((await oven.answer('production', 'Manifold', '1,250')).body.code).toBe('ambiguous_number');
  const crated = await server.oven({}, 'confirm');
  expect((await ok(crated.edit('accounting', { payment: { amount: '8450,75' } }))).payment.amount).toBe('8450.75');
});

test.each(['1.250', '1,250', '1,255', '１．２５０'])(
  'carbon monoxide of %s passes no oven by any route',
  async (value) => {
    const items = [
      { label: 'Carbon monoxide', kind: 'number', required: true, max: 400 },
      { label: 'Flue', kind: 'readings', required: false, points: ['Left', 'Right'], max: 400 }
    ];
    await ok(server.admin.put('/templates/production?model=Gas', { items }));
    const oven = await server.oven({ model: 'Gas' });
    const task = await oven.task('production');
    const answers = [{ itemId: task.items[0].id, value }];
    const replies = [
      await server.admin.patch(`/tasks/${task.id}/items`, { answers }),
      await server.admin.patch(`/tasks/${task.id}`, { version: task.version, answers, action: { type: 'pass' } }),
      await oven.answer('production', 'Flue', `12;${value}`),
      await server.admin.put('/templates/production?model=Gas', { items: [{ ...items[0], max: value }] })
    ];
    expect(replies.map(({ body }) => body.code)).toEqual(Array(4).fill('ambiguous_number'));
    expect((await oven.act('production', 'pass')).body.code).toBe('item_unanswered');
  }
);

test('1.250 from a queue, whose author cannot be asked, holds the unit if either meaning fails', async () => {
  const items = [{ label: 'Carbon monoxide', kind: 'number', required: true, max: 400 }];
  await ok(server.admin.put('/templates/production?model=Queued', { items }));
  const oven = await server.oven({ model: 'Queued' });
  const task = await ok(oven.answer('production', 'Carbon', '12'));
  const late = { doneAt: task.updatedAt, answers: [{ itemId: task.items[0].id, value: '1.250', was: '12' }] };
  expect((await server.admin.patch(`/tasks/${task.id}/items`, late)).body.code).toBe('ambiguous_number');
  expect((await oven.act('production', 'pass')).body.code).toBe('on_hold');
});

test('a serial pasted with characters that cannot be seen is the same serial', async () => {
  const { id } = await server.oven({ serial: 'OV-7101' });
  for (const serial of ['OV-\u200b7101', '\u200eOV-7101', 'OV-7101\u0007', 'OV\u20117101']) {
    const twin = await server.admin.post('/units', { serial, model: 'M', customer: 'C', site: 'S' });
    expect(twin.body.code).toBe('serial_taken');
    expect(await server.admin.all(`/units?q=${encodeURIComponent(serial)}`)).toMatchObject([{ id }]);
  }
});

test.each([']Q1OV-7201', '(01)09506000134352(21)OV-7202', 'https://ovens.example/u/OV-7203'])(
  'a crate whose label scans as %s is that oven',
  async (scannedSerial) => {
    const oven = await server.oven({ serial: scannedSerial.slice(-7) }, 'dispatch');
    const report = { taskId: oven.taskId('shipping'), condition: 'ok', receiverName: 'Receiver', scannedSerial };
    await ok((await server.as('dealer')).post('/inspections', report));
    expect((await oven.task('shipping')).inspections).toMatchObject([{ scannedSerial: oven.serial }]);
  }
);

test('damage reported on the day that a phone from 1980 marked the oven delivered is on time', async () => {
  const oven = await server.oven({}, 'dispatch');
  await ok(oven.edit('shipping', { action: { type: 'deliver' }, doneAt: '1980-01-01T00:00:00.000Z' }));
  const { id } = await oven.photo('shipping', {}, 'dealer');
  await ok(oven.inspect({ condition: 'damaged', attachmentIds: [id] }));
  expect((await oven.task('shipping')).inspections).toMatchObject([{ late: false }]);
});

test('with limits of 0 to 0, 0 is an answer in range and -1 blocks Pass', async () => {
  const oven = await server.oven({ model: 'Field' });
  await ok(oven.answer('production', 'Manifold', '3.2'));
  const task = await ok(oven.answer('production', 'Leaks', '0'));
  expect([task.progress, itemIn(task, 'Leaks').outOfRange]).toEqual([100, false]);
  await ok(oven.answer('production', 'Leaks', '-1'));
  expect((await oven.act('production', 'pass')).body.code).toBe('item_out_of_range');
});

test('a reading out of range that is replaced by spaces is no answer', async () => {
  const oven = await server.oven();
  await oven.fill('production');
  await ok(oven.answer('production', 'Oven temperature', '300'));
  const task = await ok(oven.answer('production', 'Oven temperature', '   '));
  expect([task.progress, itemIn(task, 'Oven temperature').outOfRange]).toEqual([83, false]);
  expect((await oven.act('production', 'pass')).body.code).toBe('item_unanswered');
});

test('Fail, retest and Pass in quick succession keep both attempts and make one Crating task', async () => {
  const oven = await server.oven();
  await ok(oven.act('production', 'fail', 'Cold'));
  await ok(oven.act('production', 'retest'));
  const task = await (await oven.upTo('pass')).task('production');
  expect([task.result, task.attempts.map(({ result }) => result)]).toEqual(['pass', ['fail', 'pass']]);
  expect(await server.admin.all(`/tasks?stage=crating&unitId=${oven.id}`)).toHaveLength(1);
});

test('a serial in another case, with spaces around it, is a duplicate and finds the first', async () => {
  const { id } = await server.oven({ serial: 'SN-2006' });
  const twin = await server.admin.post('/units', { serial: ' sn-2006 ', model: 'M', customer: 'C', site: 'S' });
  expect(twin.body).toMatchObject({ code: 'serial_taken', issues: [{ field: 'serial' }] });
  expect((await server.admin.patch(`/units/${(await server.oven()).id}`, { serial: 'sn-2006' })).body.code).toBe(
    'serial_taken'
  );
  expect(await server.admin.all('/units?serial=%20sn-2006%20')).toMatchObject([{ id }]);
});

test('an inspection that is sent again because its reply was slow is filed once', async () => {
  const oven = await server.oven({}, 'dispatch');
  const dealer = await server.as('dealer');
  const report = { taskId: oven.taskId('shipping'), condition: 'ok', receiverName: 'Receiver' };
  for (let copy = 0; copy < 2; copy++) await ok(dealer.post('/inspections', report, { 'idempotency-key': 'slow' }));
  expect((await oven.task('shipping')).inspections).toHaveLength(1);
  expect(await server.admin.all(`/tasks?stage=installation&unitId=${oven.id}`)).toHaveLength(1);
});

test('248 is sent twice, then 251, then 248 once more: the server ends at 251', async () => {
  const oven = await server.oven();
  const { id: itemId, taskId } = itemIn(await oven.task('production'), 'Oven temperature');
  const send = (version, value) =>
    ok(server.admin.patch(`/tasks/${taskId}`, { version, answers: [{ itemId, value }] }, { 'idempotency-key': value }));
  await send(1, '248');
  await send((await send(1, '248')).version, '251');
  await send(1, '248');
  expect(itemIn(await oven.task('production'), 'Oven temperature').value).toBe('251');
});

test('names in any script, and serials that look like numbers, come back as typed', async () => {
  for (const serial of ['000417', '417', '12E3']) {
    const fields = { serial, customer: 'Łódź Пекарня 北京烤坊 🔥', site: 'Café Núñez, Ltd' };
    expect(await (await server.oven(fields)).unit()).toMatchObject(fields);
  }
});
