import { LIMITS } from '@ovens/domain';
import { newId, Phone } from '../../../packages/sync/test/phone';
import { fileKeysIn } from '../src/backup/files';
import { PruningService } from '../src/pruning/pruning.service';
import { beginRound } from '../src/pruning/round';
import { Clock } from '../src/shared/clock';
import { Database } from '../src/shared/database/database';
import { FileStore } from '../src/shared/files/file-store';
import { LIVE_NOTIFICATIONS } from '../src/store/notifications.repository';
import { ok, startServer } from './support';
import { sendTo } from './support/transport';

let server, database, daysOn;
const now = () => new Date(Date.now() + daysOn * 86_400_000).toISOString();

beforeEach(async () => {
  server = await startServer();
  database = server.app.get(Database);
  daysOn = 0;
  server.app.get(Clock).now = now;
});
afterEach(() => server.stop());

async function pruneOnDay(day) {
  daysOn = day;
  await server.app.get(PruningService).pruneIfDue();
}

const rowsOf = (table) => database.reader.selectFrom(table).selectAll().execute();
const receiptsOf = async ({ id }) => (await rowsOf('receipts')).filter(({ userId }) => userId === id);

async function phoneOf(who) {
  const phone = new Phone({ send: sendTo(server) }, await server.as(who));
  phone.now = now;
  await phone.start();
  await phone.sync();
  return phone;
}

const writeNotes = (phone, oven, notes) => phone.edit('production', { notes }, oven.id);

/** Copies the person's one notification, oldest first, until they have this many. */
async function fillInbox(userId, count) {
  const [first] = (await rowsOf('notifications')).filter((row) => row.userId === userId);
  const original = JSON.parse(first.doc);
  await database.write(async (write) => {
    const rows = Array.from({ length: count - 1 }, (_, index) => {
      const [id, seq] = [`copy-${index}`, write.nextSeq()];
      const createdAt = new Date(Date.parse(original.createdAt) + index + 1).toISOString();
      return { ...first, id, seq, place: seq, doc: JSON.stringify({ ...original, id, createdAt }) };
    });
    while (rows.length) await write.db.insertInto('notifications').values(rows.splice(0, 500)).execute();
  });
}

describe('an inbox with thousands unread', () => {
  const counter = async () => (await rowsOf('state'))[0].seq;

  test('costs the server and the phone what a few hundred do, and all of it is read', async () => {
    const phone = await phoneOf('production');
    const tester = await server.as('production');
    await server.oven();
    await fillInbox(tester.profile.id, 3_000);
    const inbox = () => phone.engine.view.list('notification');
    const sentSince = async (cursor) =>
      (await tester.pull(cursor)).changes.filter(({ kind }) => kind === 'notification');

    expect(await sentSince('')).toHaveLength(LIVE_NOTIFICATIONS);
    await phone.sync();
    expect(inbox()).toHaveLength(LIMITS.inbox);
    expect(inbox().map(({ id }) => id)).toContain('copy-2998');

    const [before, { cursor }] = [await counter(), await tester.pull()];
    await ok(tester.post('/notifications/read', {}));
    expect((await counter()) - before).toBe(LIVE_NOTIFICATIONS);
    expect(await sentSince(cursor)).toHaveLength(LIVE_NOTIFICATIONS);
    await phone.sync();
    expect([inbox().length, inbox().every(({ readAt }) => readAt)]).toEqual([LIMITS.inbox, true]);
    expect((await tester.all('/notifications?limit=200')).filter(({ readAt }) => readAt)).toHaveLength(3_000);
  });

  test('is taken back by a change of role with a mark and a few hundred removals, and pruned that day', async () => {
    const tester = await server.as('production');
    const { id } = tester.profile;
    await server.oven();
    await fillInbox(id, 1_000);
    for (const role of ['crating', 'production']) await ok(server.admin.patch(`/users/${id}`, { role }));
    expect([(await rowsOf('notifications')).length, (await rowsOf('removals')).length]).toEqual([
      1_000,
      LIVE_NOTIFICATIONS
    ]);

    const { serial } = await server.oven();
    for (const read of [{ ids: ['copy-998'] }, {}]) await ok(tester.post('/notifications/read', read));
    const pulled = (await tester.pull()).changes.filter(({ kind, record }) => kind === 'notification' && record);
    const theNewOne = [{ message: expect.stringContaining(serial) }];
    expect(pulled.map(({ record }) => record)).toMatchObject(theNewOne);
    expect(await tester.all('/notifications')).toMatchObject(theNewOne);
    await pruneOnDay(0);
    expect(await rowsOf('notifications')).toHaveLength(1);
  });
});

test('read notifications go after 90 days, and unread ones stay', async () => {
  const [reader, other] = [await server.as('production'), await server.as('tester2')];
  await server.oven();
  await fillInbox(reader.profile.id, 450);
  await ok(reader.post('/notifications/read', {}));
  for (const day of [0, 89]) await pruneOnDay(day);
  expect(await rowsOf('notifications')).toHaveLength(451);
  await server.oven();
  await ok(reader.post('/notifications/read', {}));
  await pruneOnDay(91);
  expect([(await reader.all('/notifications')).length, (await other.all('/notifications')).length]).toEqual([1, 2]);
});

test('a phone that was away for longer than removals are kept ends up right, and loses no work', async () => {
  const [deleted, kept] = [await server.oven(), await server.oven()];
  const [away, present] = [await phoneOf('production'), await phoneOf('tester2')];
  away.online = false;
  await writeNotes(away, kept, 'Door rehung');
  await writeNotes(away, deleted, 'Hinge is loose');
  const { cursor } = away.engine.replica.cache.position;
  await ok(server.admin.delete(`/units/${deleted.id}`));
  const unseen = await server.oven();
  await present.sync();
  await pruneOnDay(0);
  expect(await rowsOf('removals')).not.toEqual([]);
  await pruneOnDay(91);
  expect(await rowsOf('removals')).toEqual([]);

  const resets = async (who, from) => (await (await server.as(who)).pull(from)).reset;
  expect(await resets('production', cursor)).toBe(true);
  expect(await resets('tester2', present.engine.replica.cache.position.cursor)).toBe(false);
  away.online = true;
  await away.sync();
  expect(
    away.engine.view
      .list('unit')
      .map(({ id }) => id)
      .sort()
  ).toEqual([kept.id, unseen.id].sort());
  expect((await kept.task('production')).notes).toBe('Door rehung');
  expect(away.unapplied).toMatchObject([{ edit: { command: { body: { notes: 'Hinge is loose' } } } }]);
});

describe('receipts', () => {
  test('a request whose reply was lost is applied once, however long its phone was away', async () => {
    const oven = await server.oven();
    const phone = await phoneOf('production');
    const { send } = phone.server;
    phone.server.send = (...request) => send(...request).then(() => ({ status: 502, body: 'Bad gateway' }));
    await writeNotes(phone, oven, 'First');
    await phone.sync();
    await ok(oven.edit('production', { notes: '' }, 'tester2'));
    for (const day of [0, 91, 400]) await pruneOnDay(day);

    phone.server.send = send;
    await phone.engine.tidy();
    await phone.sync();
    expect(phone.status).toMatchObject({ queued: 0, notApplied: [] });
    expect((await oven.task('production')).notes).toBe('');
  });

  test('go once their phone can no longer send or ask about them', async () => {
    const oven = await server.oven();
    const phone = await phoneOf('production');
    await phone.thenSync(writeNotes(phone, oven, 'First'));
    for (const [day, left] of [
      [LIMITS.resendDays - 1, 1],
      [LIMITS.resendDays + 1, 0]
    ]) {
      daysOn = day;
      await phone.sync();
      await phone.engine.tidy();
      expect(await receiptsOf(phone.session.profile)).toHaveLength(left);
    }
  });

  test('are not released by someone else, or while a copy of the request may be on its way', async () => {
    const [oven, tester, key] = [await server.oven(), await server.as('production'), newId()];
    await ok(oven.edit('production', { notes: 'First' }, 'production', { 'idempotency-key': key }));
    await ok(tester.post('/sync/receipts/release', { keys: [key] }));
    daysOn = 2;
    await ok(server.admin.post('/sync/receipts/release', { keys: [key] }));
    expect(await receiptsOf(tester.profile)).toHaveLength(1);
  });

  test('an integration’s old receipt gives up its copy of the task, and still stops a repeat', async () => {
    const [oven, tester] = [await server.oven(), await server.as('production')];
    const edit = { notes: 'First', was: { notes: '' } };
    const send = () => ok(tester.patch(`/tasks/${oven.taskId('production')}`, edit, { 'idempotency-key': 'k' }));
    await send();
    await ok(oven.edit('production', { notes: '' }));
    await pruneOnDay(89);
    expect((await send()).notes).toBe('First');
    await pruneOnDay(91);
    expect(await receiptsOf(tester.profile)).toMatchObject([{ doc: '{}' }]);
    expect([(await send()).notes, (await oven.task('production')).notes]).toEqual(['', '']);
  });
});

test('only the files of photos that nothing names go, a month after backups stop taking them', async () => {
  const tester = await server.as('production');
  const [oven, deleted, signed] = [await server.oven(), await server.oven(), await server.oven({}, 'signOff')];
  const frozen = await oven.photo('production');
  await ok(oven.act('production', 'fail', 'Door sags'));
  await ok(oven.edit('production', { action: { type: 'retest', reason: 'Rehung' } }));
  const [removed, cited] = [await oven.photo('production'), await oven.photo('production')];
  const ofDeleted = await deleted.photo('production');
  await ok(tester.post(`/units/${oven.id}/holds`, { reason: 'Scorched', attachmentIds: [cited.id] }));
  for (const { url } of [removed, cited]) await ok(tester.delete(url));

  const parts = (await rowsOf('parts')).filter(({ fileKey }) => fileKey);
  const keys = await fileKeysIn(database.reader);
  const doomed = parts
    .filter(({ id }) => [removed.id, ofDeleted.id].includes(id))
    .map(({ fileKey }) => fileKey.slice(0, 36));
  const needed = keys.filter((key) => !doomed.includes(key.slice(0, 36)));
  async function stored() {
    const reads = await Promise.allSettled(keys.map((key) => server.app.get(FileStore).get(key)));
    return keys.filter((_key, index) => reads[index].status === 'fulfilled');
  }
  await ok(server.admin.delete(`/units/${deleted.id}`));
  expect(keys.length - needed.length).toBe(4);

  for (const day of [0, 29]) await pruneOnDay(day);
  expect((await fileKeysIn(database.reader)).sort()).toEqual([...needed].sort());
  expect(await stored()).toEqual(keys);
  await pruneOnDay(31);
  expect([await stored(), await rowsOf('discardedFiles')]).toEqual([needed, []]);
  for (const url of [frozen.url, (await signed.task('commissioning')).handover.signatureUrl])
    await ok(server.admin.get(url));
});

test('of two servers, one takes the day’s round', async () => {
  const second = await startServer(server.env);
  const rounds = [await beginRound(database, now()), await beginRound(second.app.get(Database), now())];
  await second.stop();
  expect(rounds.filter(Boolean)).toHaveLength(1);
});
