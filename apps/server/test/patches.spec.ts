import { applyPatch, unpackTask } from '@ovens/domain';
import { Receipts } from '../src/commands/receipts';
import { EventStream, POKE } from '../src/events/event-stream';
import { Database } from '../src/shared/database/database';
import { AS_APP, ok, patchesIn, queued, startServer, TaskOnPhone, until } from './support';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const kindsIn = ({ changes }) => changes.map(({ kind }) => kind);

/** The first answer starts the task, which changes its unit too. */
async function begun(stage = 'production', step?) {
  const phone = await TaskOnPhone.open(server, await server.oven({}, step), stage);
  await ok(phone.send([phone.answerTo(phone.task.items[0], 'true')]));
  return phone.look();
}

/** Signing out ends each stream after all that was sent before, so silence is certain. */
async function heardDuring(people, change, headers = AS_APP) {
  const sessions = await Promise.all(people.map(async (who) => server.signIn((await server.as(who)).profile.email)));
  const streams = await Promise.all(sessions.map((session) => session.listen(headers)));
  await change();
  await Promise.all(sessions.map((session) => ok(session.post('/auth/logout'))));
  await until(() => streams.every(({ ended }) => ended));
  const heard = (stream) => [...patchesIn(stream).map(() => 'patch'), ...Array(stream.pokes).fill('poke')].join();
  return Object.fromEntries(people.map((who, at) => [who, heard(streams[at])]));
}

test('an app gets packed tasks, which with their checklists are the tasks that a plain caller gets', async () => {
  const oven = await server.oven({ fuel: 'natural' }, 'signOff');
  for (const client of [server.admin, await server.as('dealer')]) {
    for (const path of ['/sync', `/units/${oven.id}/changes`]) {
      const [packed, plain] = [await ok(client.get(path, AS_APP)), await ok(client.get(path))];
      const records = ({ changes }, wanted) =>
        changes.filter(({ kind }) => kind === wanted).map(({ record }) => record);
      const find = (id) => records(packed, 'checklist').find((checklist) => checklist.id === id);
      expect(records(packed, 'task').map((task) => unpackTask(task, find))).toEqual(records(plain, 'task'));
      expect(records(plain, 'checklist')).toEqual([]);
    }
  }
});

test('a dealer gets no checklist but the delivery inspection’s, in a pull or in a refusal', async () => {
  const oven = await server.oven({}, 'verify');
  await ok(oven.edit('shipping', { notes: 'internal' }));
  await oven.upTo('dispatch');
  const dealer = await server.as('dealer');
  const { items, inspectionItems } = await oven.task('shipping');
  const report = { taskId: oven.taskId('shipping'), condition: 'damaged', receiverName: 'R' };
  const refused = await dealer.post('/inspections', report, queued());
  expect(refused.status).toBe(422);
  for (const { changes } of [refused.body, await ok(dealer.get(`/units/${oven.id}/changes`, AS_APP))]) {
    const text = JSON.stringify(changes);
    expect(text).toContain(inspectionItems[0].label);
    for (const secret of [items[0].label, 'internal', '8450']) expect(text).not.toContain(secret);
  }
});

test('the reply is a patch for a phone that holds the task as it was, and otherwise the task', async () => {
  const phone = await TaskOnPhone.open(server, await server.oven(), 'production');
  const first = await ok(phone.answer('Data plate', 'true'));
  expect([kindsIn(first), first.patch.after]).toEqual([['unit', 'dashboard'], phone.seq]);
  const before = (await phone.look()).task;
  const second = await ok(phone.answer('Insulation', 'true', { comment: 'Dry' }));
  expect(second.changes).toEqual([]);
  expect(applyPatch(before, second.patch)).toEqual(await ok(phone.client.get(`/tasks/${before.id}`)));

  const behind = await ok(phone.answer('Oven temperature', '250'));
  expect([kindsIn(behind), behind.patch]).toEqual([['checklist', 'unit', 'task'], undefined]);
});

test('a patch goes only to apps of staff who work that stage, and its dealer is poked', async () => {
  const people = ['admin', 'production', 'shipping', 'accounting', 'dealer', 'dealer2', 'nobody'];
  for (const who of people) await server.as(who);
  const [test, shipping] = [await begun(), await begun('shipping', 'confirm')];
  const silence = Object.fromEntries(people.map((who) => [who, '']));
  expect(await heardDuring(people, () => ok(test.answer('Insulation', 'true')))).toEqual({
    ...silence,
    admin: 'patch',
    production: 'patch'
  });
  expect(await heardDuring(people, () => ok(shipping.edit({ notes: 'Slow payer', was: {} })))).toEqual({
    ...silence,
    admin: 'patch',
    shipping: 'patch',
    dealer: 'poke'
  });
  const answer = () => ok(test.answer('Oven temperature', '250'));
  expect(await heardDuring(['production'], answer, {})).toEqual({ production: 'poke' });
});

test('an answer that changes the unit too is a poke', async () => {
  const phone = await begun();
  const heard = await heardDuring(['production', 'crating'], () => ok(phone.answer('Insulation', 'false')));
  expect(heard).toEqual({ production: 'poke', crating: 'poke' });
});

test('patches of answers given together arrive in order, and add up to the task', async () => {
  const phone = await begun();
  const stream = await server.admin.listen(AS_APP);
  const comment = (_, at) => ok(phone.send([{ itemId: phone.task.items[at % 9].id, comment: `Remark ${at}` }]));
  await Promise.all(Array.from({ length: 30 }, comment));
  await until(() => patchesIn(stream).length === 30);
  stream.close();
  const patches = patchesIn(stream);
  expect(patches.map(({ after }) => after)).toEqual([phone.seq, ...patches.slice(0, -1).map(({ seq }) => seq)]);
  expect(patches.reduce(applyPatch, phone.task)).toEqual((await phone.look()).task);
});

test.each([
  ['another role', { role: 'crating' }],
  ['no account', { active: 0 }]
])('someone with %s gets no patch, even if this server has not been told of the change', async (name, change) => {
  const phone = await begun();
  const leaver = await server.as(name.replace(' ', '-'), { role: 'production' });
  const [stream, witness] = [await leaver.listen(AS_APP), await server.admin.listen(AS_APP)];
  await server.app
    .get(Database)
    .write(({ db }) => db.updateTable('users').set(change).where('id', '=', leaver.profile.id).execute());
  await ok(phone.answer('Insulation', 'true'));
  await until(() => patchesIn(witness).length === 1);
  await ok(server.admin.patch(`/users/${leaver.profile.id}`, { active: false }));
  await until(() => stream.ended);
  witness.close();
  expect(patchesIn(stream)).toEqual([]);
});

test('a reader that falls behind is poked for what it missed, and a long stream ends with a poke', async () => {
  const large = 'x'.repeat(100_000);
  const stream = new EventStream();
  for (const message of [large, 'missed']) stream.send(message);
  let text = '';
  stream.on('data', (chunk) => (text += chunk));
  await until(() => text.endsWith(POKE));
  expect(text).toBe(large + POKE);

  await until(() => (stream.send(large), stream.readableEnded));
  expect([text.endsWith(POKE), text.length < 2.2e6]).toEqual([true, true]);
});

test('an answer whose write was undone is not in the task that the next answer gets', async () => {
  const phone = await begun();
  const [, lost, next] = phone.task.items.filter(({ kind }) => kind === phone.task.items[0].kind);
  jest.spyOn(Receipts.prototype, 'save').mockRejectedValueOnce(new Error('The receipt could not be saved'));
  expect((await phone.send([phone.answerTo(lost, 'true')])).status).toBe(500);
  await ok(phone.send([phone.answerTo(next, 'true')]));
  const { items } = await ok(server.admin.get(`/tasks/${phone.task.id}`));
  expect([lost, next].map(({ id }) => items.find((item) => item.id === id).value)).toEqual([null, 'true']);
});
