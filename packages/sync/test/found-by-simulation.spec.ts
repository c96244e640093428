import { factory } from './phone';

async function twoOf(role, options?) {
  const made = await factory(options);
  return { ...made, a: await made.phone(role, { name: 'A' }), b: await made.phone(role, { name: 'B' }) };
}

/** Two technicians with a delivered oven. */
async function site() {
  const made = await twoOf('technician', { dispatched: true });
  await made.admin.thenSync(made.admin.act('shipping', 'deliver'));
  for (const phone of [made.a, made.b]) await phone.sync();
  return made;
}

const requiredCheck = (phone) =>
  phone.task('production').items.find(({ kind, required }) => kind === 'bool' && required);

it("does not take back a colleague's failing reading with one's own, however many came before", async () => {
  const { a, b, stored } = await twoOf('production', { fuel: 'natural' });
  const { id: itemId, max } = a.task('production').items.find((item) => item.max != null);
  for (const value of [max + 1, max + 2, max]) await a.give('production', { itemId, value: String(value) });
  await b.thenSync(b.give('production', { itemId, value: String(max + 2) }));
  await a.sync();
  expect(stored('production').items.find(({ id }) => id === itemId).value).toBe(String(max + 2));
  expect(a.unapplied).toMatchObject([{ state: 'clash' }]);
});

it("sends an answer given over a colleague's, although one's earlier answer to that item clashed", async () => {
  const { a, b, stored } = await twoOf('production');
  const itemId = requiredCheck(a).id;
  await a.give('production', { itemId, value: 'true' });
  await b.thenSync(b.give('production', { itemId, value: 'false' }));
  a.server.force('timeout');
  await a.sync();
  expect(requiredCheck(a).value).toBe('false');
  await a.thenSync(a.give('production', { itemId, value: 'true' }));
  expect(stored('production').items.find(({ id }) => id === itemId).value).toBe('true');
  expect(a.unapplied).toEqual([]);
});

it("resumes after one's own stop, although a colleague stopped and resumed before it", async () => {
  const { a, b, stored } = await site();
  for (const phone of [b, a]) {
    await phone.act('installation', 'stop', 'No gas supply');
    await phone.thenSync(phone.act('installation', 'resume'));
  }
  expect([stored('installation').status, a.unapplied]).toEqual(['in_progress', []]);
});

it("shows a colleague's stop at a review, although one's own came after it", async () => {
  const { a, b } = await site();
  await b.act('installation', 'stop', 'Smell of gas');
  await b.thenSync(b.act('installation', 'resume'));
  await a.act('installation', 'stop', 'No ladder');
  await a.act('installation', 'resume');
  await a.fill('installation');
  await a.thenSync(a.act('installation', 'complete'));
  expect(a.unapplied).toMatchObject([
    { state: 'review', differences: [{ is: 'outcome', attempt: { reason: 'Smell of gas' } }] }
  ]);
});

it('keeps the typing of someone who becomes a dealer, and still opens that shipment', async () => {
  const { server, admin, a } = await twoOf('shipping', { dispatched: true });
  await a.engine.openUnit('u1');
  await a.engine.typing.set({ taskId: 'u1~shipping', attempt: 1, field: 'notes' }, 'Strap is loose');
  const body = { role: 'dealer', dealerId: 'D-1' };
  await server.send({ method: 'PATCH', path: `/users/${a.session.profile.id}`, body }, admin.session.token);
  await a.sync();
  expect(a.unapplied).toMatchObject([{ edit: { command: { body: { notes: 'Strap is loose' } } } }]);
});

it("takes back one's own No without a clash, although a colleague gave and took back theirs before it", async () => {
  const { a, b, stored } = await twoOf('production');
  const itemId = requiredCheck(a).id;
  await a.thenSync(a.give('production', { itemId, value: 'true' }));
  await b.sync();
  for (const phone of [b, a]) {
    await phone.give('production', { itemId, value: 'false' });
    await phone.thenSync(phone.give('production', { itemId, value: 'true' }));
  }
  expect([stored('production').items.find(({ id }) => id === itemId).value, a.unapplied]).toEqual(['true', []]);
});

it('holds the oven for a failing reading, although half-typed text came after it', async () => {
  const { server, a, b } = await twoOf('production', { fuel: 'natural' });
  const { id: itemId, max } = a.task('production').items.find((item) => item.max != null);
  const spot = { taskId: 'u1~production', attempt: 1, itemId };
  await b.fill('production');
  await b.thenSync(b.act('production', 'pass'));
  await a.give('production', { itemId, value: String(max + 1) });
  await a.engine.typing.set(spot, '1,2,');
  await a.sync();
  expect(server.store.get('unit', 'u1').holds).toMatchObject([{ news: { answer: { value: String(max + 1) } } }]);
  expect(a.unapplied.map(({ edit }) => edit.command.body.answers[0].value)).toEqual([String(max + 1), '1,2,']);
});
