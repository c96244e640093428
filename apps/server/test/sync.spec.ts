import { daysBefore } from '@ovens/domain';
import { Clock } from '../src/shared/clock';
import { Database } from '../src/shared/database/database';
import { ok, startServer, until } from './support';

let server;
beforeEach(async () => (server = await startServer()));
afterEach(() => server.stop());

const named = ({ changes }, kind) => changes.filter((change) => change.kind === kind);
const summary = ({ changes }) => changes.map(({ kind, record }) => (record ? kind : `no ${kind}`));

/** What a phone holds after these changes: the highest of each record, by kind and id. */
function cacheOf(changes) {
  const highest = new Map();
  for (const change of changes) {
    const key = `${change.kind}/${change.id}`;
    if (!(highest.get(key)?.seq > change.seq)) highest.set(key, change);
  }
  return Object.fromEntries([...highest].flatMap(([key, { record }]) => (record ? [[key, record]] : [])));
}

async function addUnits(count, prefix) {
  const body = (index) => ({ serial: `${prefix}-${index}`, model: 'Deck 2', customer: 'Café', site: 'Dock St' });
  await server.createUnits(Array.from({ length: count }, (_, index) => body(index)));
}

test('a first pull brings the scope, and the next only what changed', async () => {
  const tester = await server.as('production');
  const oven = await server.oven({}, 'pass');
  const first = await tester.pull();
  expect(first).toMatchObject({ reset: true, more: false, profile: tester.profile });
  expect(named(first, 'task').map(({ id }) => id)).toEqual([oven.taskId('production')]);
  expect(new Set(named(first, 'template').map(({ record }) => record.stage))).toEqual(new Set(['production']));
  expect(new Set(summary(first))).toEqual(
    new Set(['settings', 'template', 'colleague', 'notification', 'unit', 'task', 'dashboard'])
  );

  const idle = await tester.pull(first.cursor);
  expect([idle.reset, summary(idle)]).toEqual([false, ['dashboard']]);
  await oven.photo('crating');
  expect(summary(await tester.pull(idle.cursor))).toEqual(['colleague', 'dashboard']);
  await oven.photo('production');
  expect(summary(await tester.pull(idle.cursor))).toEqual(['colleague', 'unit', 'task', 'dashboard']);
});

test('a long pull comes in pages, and misses nothing that is written meanwhile', async () => {
  const tester = await server.as('production');
  await addUnits(650, 'A');
  const tasks = await tester.all('/tasks?limit=200');
  const changes = [];
  let page = { cursor: '', more: true };
  for (let round = 0; page.more; round++) {
    const edits = [tasks[round], tasks.at(-1 - round)].map(({ id }) =>
      tester.patch(`/tasks/${id}`, { version: 1, notes: 'x' })
    );
    [page] = await Promise.all([ok(tester.get(`/sync?cursor=${page.cursor}`)), ...edits, addUnits(3, `B${round}`)]);
    expect([page.reset, named(page, 'dashboard').length]).toEqual([round === 0, page.more ? 0 : 1]);
    const units = named(page, 'unit').map(({ id }) => id);
    expect(units).toEqual(expect.arrayContaining(named(page, 'task').map(({ record }) => record.unitId)));
    changes.push(...page.changes);
  }
  changes.push(...(await tester.pull(page.cursor)).changes);
  const fresh = await tester.pull();
  expect(fresh.pages.length).toBeGreaterThan(5);
  expect(named(fresh, 'task').length).toBeGreaterThan(650);
  expect(cacheOf(changes)).toEqual(cacheOf(fresh.changes));
});

test('deletes and changes to shared records arrive, each for those who could see it', async () => {
  const [tester, crater, dealer, dealer2] = await Promise.all(
    ['production', 'crating', 'dealer', 'dealer2'].map((who) => server.as(who))
  );
  const oven = await server.oven();
  const entry = await ok(tester.post('/maintenance', { unitId: oven.id, date: '2027-01-05', work: 'Oiled' }));
  await ok(server.admin.post('/recipes', { unitId: oven.id, title: 'Its own', tempC: 240, minutes: 30 }));
  const cursors = await Promise.all([tester, dealer, dealer2].map(async (client) => (await client.pull()).cursor));

  await ok(tester.delete(`/maintenance/${entry.id}`));
  await ok(server.admin.delete(`/units/${oven.id}`));
  await ok(server.admin.delete('/templates/production?fuel=propane'));
  await ok(server.admin.patch(`/users/${crater.profile.id}`, { active: false }));
  await ok(server.admin.patch('/settings', { companyName: 'Works' }));

  const gone = ['no maintenance', 'no notification', 'no recipe', 'no unit', 'no template', 'no colleague'];
  expect(summary(await tester.pull(cursors[0]))).toEqual([...gone, 'settings', 'dashboard']);
  expect(summary(await dealer.pull(cursors[1]))).toEqual(['no unit', 'settings', 'dashboard']);
  expect(summary(await dealer2.pull(cursors[2]))).toEqual(['settings', 'dashboard']);
  expect(summary(await tester.pull()).filter((line) => line.startsWith('no '))).toEqual([]);
});

test('technicians carry the checklists from dispatch, and learn when they are withdrawn', async () => {
  const technician = await server.as('technician');
  const oven = await server.oven({}, 'dispatch');
  const first = await technician.pull();
  expect(named(first, 'task').map(({ record }) => record.reach)).toEqual(['ahead', 'ahead']);
  await ok(server.admin.post(`/units/${oven.id}/send-back`, { note: 'Wrong jets' }));
  expect(named(await technician.pull(first.cursor), 'task').map(({ record }) => record.reach)).toEqual([
    'withdrawn',
    'withdrawn'
  ]);
});

test('a unit finished long ago stays off a new phone until it is asked for or changes', async () => {
  const clock = server.app.get(Clock);
  const { now } = clock;
  clock.now = () => daysBefore(now(), 45);
  const oven = await server.oven({}, 'signOff');
  await ok(server.admin.post('/maintenance', { unitId: oven.id, date: '2026-01-05', work: 'Oiled' }));
  clock.now = now;
  const technician = await server.as('technician');
  const first = await technician.pull();
  expect(new Set(summary(first))).toEqual(new Set(['settings', 'template', 'colleague', 'dashboard']));

  const whole = ['unit', 'task', 'task', 'maintenance'];
  expect(summary(await ok(technician.get(`/units/${oven.id}/changes`)))).toEqual(whole);
  await oven.photo('commissioning');
  expect(summary(await technician.pull(first.cursor))).toEqual([...whole, 'dashboard']);
});

test('an account with no role pulls only its profile, and a new role or epoch starts afresh', async () => {
  const newcomer = await server.as('nobody');
  await server.oven();
  const waiting = await newcomer.pull();
  expect([waiting.changes, waiting.profile.role]).toEqual([[], null]);

  const stream = await newcomer.listen();
  await ok(server.admin.patch(`/users/${newcomer.profile.id}`, { role: 'production' }));
  await until(() => stream.pokes === 1);
  const approved = await newcomer.pull(waiting.cursor);
  expect([approved.reset, approved.profile.role, named(approved, 'task').length]).toEqual([true, 'production', 1]);
  await server.oven();
  await until(() => stream.pokes === 2, 'a poke in the new scope');

  await ok(server.admin.patch(`/users/${newcomer.profile.id}`, { role: 'crating' }));
  const moved = await newcomer.pull(approved.cursor);
  expect([moved.reset, named(moved, 'task'), await newcomer.all('/notifications')]).toEqual([true, [], []]);

  await server.app.get(Database).write(({ db }) => db.updateTable('state').set({ epoch: 'restored' }).execute());
  expect(await newcomer.pull(moved.cursor)).toMatchObject({ reset: true, epoch: 'restored' });
});

test('pokes go only to those who can see the change', async () => {
  const people = ['production', 'crating', 'admin', 'dealer', 'dealer2', 'nobody'];
  const clients = await Promise.all(people.map((who) => server.as(who)));
  const oven = await server.oven();
  await ok(oven.answer('production', 'Data plate', 'true'));

  /** Signing out ends each stream after all that was sent before, so silence is certain. */
  async function poked(change) {
    const sessions = await Promise.all(clients.map(({ profile }) => server.signIn(profile.email)));
    const streams = await Promise.all(sessions.map((session) => session.listen()));
    await ok(change());
    await Promise.all(sessions.map((session) => ok(session.post('/auth/logout'))));
    await until(() => streams.every(({ ended }) => ended));
    return people.filter((_, index) => streams[index].text.includes('event: poke\ndata: {}\n\n'));
  }
  expect(await poked(() => oven.answer('production', 'Insulation', 'true'))).toEqual(['production', 'admin']);
  expect(await poked(() => server.admin.patch(`/units/${oven.id}`, { site: 'Quay' }))).toEqual([
    'production',
    'crating',
    'admin',
    'dealer'
  ]);
  expect(await poked(() => server.admin.patch('/settings', { companyName: 'Works' }))).toEqual(people.slice(0, -1));
});

test('reading a notification reaches the reader’s other phone, and nobody else’s inbox', async () => {
  const [tester, other] = [await server.as('production'), await server.as('tester2')];
  await server.oven();
  await server.oven();
  const { cursor } = await tester.pull();
  const [newest] = await tester.all('/notifications');
  await ok(other.post('/notifications/read', { ids: [newest.id] }));
  expect(named(await tester.pull(cursor), 'notification')).toEqual([]);
  await ok(tester.post('/notifications/read', { ids: [newest.id] }));
  expect(named(await tester.pull(cursor), 'notification')).toMatchObject([
    { id: newest.id, record: { readAt: expect.any(String) } }
  ]);
  await ok(tester.post('/notifications/read'));
  expect((await tester.all('/notifications?limit=1')).map(({ readAt }) => readAt !== null)).toEqual([true, true]);
});

test('phones that pull the same edit each get their own view of it, and the next edit after it', async () => {
  const oven = await server.oven({}, 'verify');
  await ok(oven.edit('shipping', { notes: 'Claimed' }));
  const phones = [await server.as('shipping'), await server.as('dealer'), server.admin];
  const cursors = [];
  for (const phone of phones) cursors.push((await phone.pull()).cursor);

  for (const notes of ['Mind the step', 'Use the ramp']) {
    await ok(oven.edit('shipping', { notes }));
    const seen = [];
    for (const [at, phone] of phones.entries()) seen.push(named(await phone.pull(cursors[at]), 'task'));
    expect(seen.map((tasks) => tasks.map(({ record }) => record.notes))).toEqual([[notes], [''], [notes]]);
  }
});

test('a first pull leaves out old notifications and keeps those that follow them', async () => {
  const tester = await server.as('production');
  const clock = server.app.get(Clock);
  const { now } = clock;
  clock.now = () => daysBefore(now(), 45);
  const { id } = await server.oven();
  clock.now = now;
  const recent = await server.oven();
  const notified = named(await tester.pull(), 'notification').map(({ record }) => record.unitId);
  expect(notified).toEqual([recent.id]);
  expect((await ok(tester.get('/notifications'))).items.map(({ unitId }) => unitId)).toEqual([recent.id, id]);
});
