import { Database } from '../src/shared/database/database';
import { ok, PASSWORD, photo, startServer } from './support';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const keyed = (key) => ({ 'idempotency-key': key });
const asPhone = (key) => ({ ...keyed(key), prefer: 'return=changes', 'x-protocol': '2' });
const unit = (serial) => ({ serial, model: 'Deck 2', customer: 'Café', site: 'Dock St' });
const summary = ({ changes }) => changes.map(({ kind, record }) => (record ? kind : `no ${kind}`));

test('copies that arrive together, or after a restart, all get the first reply', async () => {
  const create = () => server.admin.post('/units', unit('ONCE-1'), keyed('create'));
  const replies = await Promise.all(Array.from({ length: 10 }, create));
  await ok(server.admin.patch(`/units/${replies[0].body.id}`, { customer: 'Changed since' }));
  await server.restart();
  for (const { status, body } of [...replies, await create()]) expect([status, body]).toEqual([201, replies[0].body]);
  expect(await server.admin.all('/units?serial=ONCE')).toHaveLength(1);
});

test('a key belongs to one user and one request', async () => {
  const [one, other] = [await server.oven(), await server.oven()];
  const hold = async (who, oven, reason) =>
    (await server.as(who)).post(`/units/${oven.id}/holds`, { reason }, keyed('hold'));
  await ok(hold('crating', one, 'Dent'));
  expect((await hold('crating', one, 'Scratch')).body.code).toBe('key_reused');
  expect((await hold('crating', other, 'Dent')).body.code).toBe('key_reused');
  await ok(hold('shipping', one, 'Dent'));
  expect([(await one.unit()).holds.length, (await other.unit()).holds.length]).toEqual([2, 0]);
});

test('a phone gets the records that its write touched, and on a repeat the records as they are now', async () => {
  const oven = await server.oven();
  const { id, items } = await oven.task('production');
  const tester = await server.as('production');
  const send = () =>
    ok(tester.patch(`/tasks/${id}`, { version: 1, answers: [{ itemId: items[0].id, value: 'true' }] }, asPhone('a')));
  const first = await send();
  expect(summary(first)).toEqual(['checklist', 'unit', 'task', 'dashboard']);
  expect(summary(await ok(oven.edit('production', { notes: 'Later' }, 'tester2', asPhone('b'))))).toEqual([
    'checklist',
    'unit',
    'task'
  ]);

  const repeat = await send();
  expect(repeat.changes[2].record).toMatchObject({ version: 3, notes: 'Later' });
  expect(repeat.changes[2].seq).toBeGreaterThan(first.changes[2].seq);
  expect(await ok(tester.post('/sync/receipts', { keys: ['a', 'b', 'c'] }))).toEqual({ known: ['a'] });
});

test('a repeated delete gets its receipt although the record is gone', async () => {
  const oven = await server.oven();
  const { id: photoId } = await oven.photo('production');
  const entry = await ok(server.admin.post('/maintenance', { unitId: oven.id, date: '2027-01-05', work: 'Oiled' }));
  const recipe = await ok(server.admin.post('/recipes', { title: 'Bread', tempC: 240, minutes: 30 }));
  const deletes = [
    [`/attachments/${photoId}`, 'task'],
    [`/maintenance/${entry.id}`, 'no maintenance'],
    [`/recipes/${recipe.id}`, 'no recipe'],
    [`/units/${oven.id}`, 'no unit']
  ];
  for (const [path, change] of deletes) {
    for (let copy = 0; copy < 2; copy++)
      expect(summary(await ok(server.admin.delete(path, asPhone(path))))).toContain(change);
    expect((await server.admin.delete(path)).status).toBe(404);
  }
});

test('access comes before the receipt', async () => {
  const oven = await server.oven({}, 'dispatch');
  const report = { taskId: oven.taskId('shipping'), condition: 'ok', receiverName: 'Receiver' };
  const dealer = await server.as('dealer');
  await ok(dealer.post('/inspections', report, keyed('report')));
  await ok(server.admin.patch(`/units/${oven.id}`, { dealerId: 'D-2' }));
  expect((await dealer.post('/inspections', report, keyed('report'))).status).toBe(404);
});

test('a gate that refuses is written into the history once for each key', async () => {
  const oven = await server.oven({}, 'confirm');
  for (const key of ['go', 'go', 'go again']) {
    const { status, body } = await oven.edit('shipping', { action: { type: 'dispatch' } }, 'shipping', keyed(key));
    expect([status, body.message]).toEqual([422, 'Payment not verified']);
  }
  const history = await server.admin.all(`/units/${oven.id}/history`);
  expect(history.filter(({ code }) => code === 'gate_refused')).toHaveLength(2);
});

test('an upload is repeated by its bytes', async () => {
  const oven = await server.oven();
  const send = async (colour) =>
    server.admin.upload({ taskId: oven.taskId('production') }, await photo(colour), 'a.jpg', keyed('up'));
  const [first, second] = await Promise.all([send('red'), send('red')]);
  expect(second.body).toEqual(first.body);
  expect((await send('blue')).body.code).toBe('key_reused');
  expect((await oven.task('production')).attachments).toHaveLength(1);
});

test('invites, templates, settings and passwords repeat too, and their receipts hold no secret', async () => {
  const tester = await server.as('tester2');
  const items = [{ label: 'Strapped', kind: 'bool', required: false }];
  const writes = [
    () => server.admin.post('/users', { email: 'twice@test.example' }, keyed('invite')),
    () => server.admin.put('/templates/crating', { items }, keyed('template')),
    () => server.admin.patch('/settings', { claimBusinessDays: 9 }, keyed('settings')),
    () => tester.post('/me/password', { currentPassword: PASSWORD, password: 'another-password' }, keyed('password'))
  ];
  const replies = [];
  for (const write of writes) {
    replies.push(await ok(write()));
    expect(await ok(write())).toEqual(replies.at(-1));
  }
  expect((await ok(server.admin.get('/templates/crating'))).revision).toBe(2);

  const { reader } = server.app.get(Database);
  const stored = JSON.stringify([
    await reader.selectFrom('receipts').selectAll().execute(),
    await reader.selectFrom('users').selectAll().execute()
  ]);
  for (const secret of [replies[0].inviteCode, PASSWORD, 'another-password']) expect(stored).not.toContain(secret);
});

test('a write from before a restore is refused', async () => {
  const { epoch } = await server.admin.pull();
  expect((await server.admin.post('/units', unit('EPOCH-1'), { 'x-epoch': epoch })).status).toBe(201);
  for (const reply of [
    server.admin.post('/units', unit('EPOCH-2'), { 'x-epoch': 'old' }),
    server.admin.patch('/settings', {}, { 'x-epoch': 'old' })
  ]) {
    expect(await reply).toMatchObject({ status: 412, body: { code: 'restored' } });
  }
});

it('never applies a delayed copy of a request that it refused, once the reason has gone', async () => {
  const oven = await server.oven();
  await oven.fill('production');
  const hold = await oven.hold();
  const pass = () => oven.edit('production', { action: { type: 'pass' } }, 'production', keyed('late-copy'));
  expect((await pass()).body.code).toBe('on_hold');
  await ok(server.admin.post(`/holds/${hold.id}/release`, { note: 'Fine' }));
  expect((await pass()).body.code).toBe('on_hold');
  expect((await oven.task('production')).status).toBe('in_progress');
});
