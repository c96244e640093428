// Bad news among three people, with restarts, corrections and dismissals on the way.
import { factory } from './phone';

async function bench() {
  const made = await factory({ fuel: 'natural' });
  const [a, b, c] = [await made.phone('production'), await made.phone('production'), await made.phone('production')];
  await c.thenSync(c.fill('production'));
  for (const phone of [a, b]) await phone.thenSync(phone.engine.openUnit('u1'));
  const unit = () => made.server.store.get('unit', 'u1');
  const api = (method, path, body) => made.server.send({ method, path, body }, made.admin.session.token);
  return { ...made, a, b, c, unit, api };
}

const LEAK = 'no leak';

it('cannot be dismissed before the server has heard it', async () => {
  const { a, b, unit } = await bench();
  const spot = { taskId: 'u1~production', attempt: 1, itemId: a.item('production', 'Carbon monoxide').id };
  await b.thenSync(b.act('production', 'pass'));
  await a.sync();
  a.online = false;
  await a.engine.typing.set(spot, '900');
  await a.engine.typing.save(spot);
  await a.sync();
  await expect(a.engine.dismiss(...a.unapplied)).rejects.toMatchObject({ body: { code: 'news_untold' } });

  a.online = true;
  await a.sync();
  await a.engine.dismiss(...a.unapplied);
  expect([a.unapplied, unit().holds.length]).toEqual([[], 1]);
});

it('holds through a restart, when two colleagues have passed and confirmed the oven', async () => {
  const { a, b, phone, unit } = await bench();
  await a.answer('production', LEAK, 'false');
  await a.act('production', 'fail', 'Leak');
  await b.thenSync(b.act('production', 'pass'));
  const crater = await phone('crating');
  await crater.act('crating', 'start');
  await crater.act('crating', 'confirm');
  await (await a.start()).sync();
  await crater.sync();
  expect([unit().holds.length, crater.unapplied[0].error.code]).toEqual([2, 'on_hold']);
});

it("stops a third person's Pass, although the answer that it clashed with has gone back to Yes", async () => {
  const { a, b, c, unit, stored } = await bench();
  await a.answer('production', LEAK, 'false');
  await b.thenSync(b.answer('production', LEAK, null));
  await c.answer('production', 'Manifold', '3.5');
  await c.act('production', 'pass');
  await a.sync();
  await b.thenSync(b.answer('production', LEAK, 'true'));
  await c.sync();
  expect([unit().holds.length, stored('production').status]).toEqual([1, 'in_progress']);
});

it('still lands after an admin has released its hold early', async () => {
  const { a, b, unit, api } = await bench();
  await a.answer('production', LEAK, 'false');
  await a.engine.tellBadNews();
  await api('POST', `/holds/${unit().holds[0].id}/release`, { note: 'Too soon' });
  await (await a.start()).sync();
  await b.sync();
  await expect(b.act('production', 'pass')).rejects.toThrow(/Answered No/);
});

it('lifts its hold when it is corrected between being told and being sent', async () => {
  const { a, unit, stored } = await bench();
  await a.answer('production', LEAK, 'false');
  await a.engine.tellBadNews();
  await a.answer('production', LEAK, 'true');
  await a.act('production', 'pass');
  await a.sync();
  expect([unit().holds, a.unapplied, stored('production').status]).toEqual([[], [], 'approved']);
});

it('holds a retest that a colleague began before it arrived', async () => {
  const { a, b, unit } = await bench();
  await a.answer('production', LEAK, 'false');
  await b.act('production', 'fail', 'Dent');
  await b.act('production', 'retest');
  await b.fill('production');
  await b.sync();
  await a.sync();
  await b.thenSync(b.act('production', 'pass'));
  expect([unit().holds.length, b.unapplied[0].error.code]).toEqual([1, 'on_hold']);
});

it('holds the oven when a corrected fuel has taken its check off the list', async () => {
  const { a, unit, api } = await bench();
  await a.answer('production', LEAK, 'false');
  await api('PATCH', '/units/u1', { fuel: 'electric' });
  await (await a.start()).sync();
  expect(unit().holds).toMatchObject([{ reason: expect.stringMatching(/leak.*: No/) }]);
  expect(unit().holds[0].quiet).toBeUndefined();
});

it("is told to the admins when it clashes, and so does its author's correction", async () => {
  const { a, b, unit } = await bench();
  await a.answer('production', LEAK, 'false');
  await a.engine.tellBadNews();
  await b.thenSync(b.answer('production', LEAK, null));
  await a.answer('production', LEAK, 'true');
  await a.sync();
  expect(unit().holds.map(({ quiet }) => quiet)).toEqual([undefined]);
});
