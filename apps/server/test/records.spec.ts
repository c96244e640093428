import { ok, startServer } from './support';

let server;
beforeEach(async () => (server = await startServer()));
afterEach(() => server.stop());

const refusal = async (reply) => (({ status, body }) => [status, body.code])(await reply);

it('shows a hold’s photo to all staff, through a send-back, and opens no other photo by it', async () => {
  const oven = await server.oven({}, 'pass');
  const [crating, tester] = [await server.as('crating'), await server.as('production')];
  const [own, others] = [await oven.photo('crating'), await oven.photo('crating', {}, 'admin')];
  expect((await tester.get(own.url)).status).toBe(404);
  await ok(crating.post(`/units/${oven.id}/holds`, { reason: 'Dent', attachmentIds: [own.id, others.id] }));
  await ok(server.admin.post(`/units/${oven.id}/send-back`, { note: 'Fix the dent' }));
  const replies = [tester.get(own.url), tester.get(others.url), (await server.as('dealer')).get(own.url)];
  expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 404, 404]);
});

it('gives a unit’s recipe its oven’s model, and refuses another', async () => {
  const [deck, dome] = [await server.oven({ model: 'Deck 2' }), await server.oven({ model: 'Dome' })];
  const recipe = { title: 'Bake', tempC: 200, minutes: 5, unitId: deck.id };
  expect(await refusal(server.admin.post('/recipes', { ...recipe, model: 'Dome' }))).toEqual([422, 'other_model']);
  const { id, model } = await ok(server.admin.post('/recipes', recipe));
  expect(model).toBe('Deck 2');
  expect(await refusal(server.admin.patch(`/recipes/${id}`, { model: 'Dome' }))).toEqual([422, 'other_model']);
  expect((await ok(server.admin.patch(`/recipes/${id}`, { unitId: dome.id }))).model).toBe('Dome');
});

it('corrects the model of an oven’s own recipe with the oven’s, and no other recipe’s', async () => {
  const { id: unitId } = await server.oven({ model: 'Dekc 2' });
  const recipe = { title: 'Bake', tempC: 200, minutes: 5 };
  const own = await ok(server.admin.post('/recipes', { ...recipe, unitId }));
  const general = await ok(server.admin.post('/recipes', { ...recipe, model: 'Dekc 2' }));
  await ok(server.admin.patch(`/units/${unitId}`, { model: 'Deck 2' }));
  expect(await server.admin.all('/recipes?q=deck')).toMatchObject([{ id: own.id, model: 'Deck 2', version: 2 }]);
  expect(await server.admin.all('/recipes?q=dekc')).toMatchObject([{ id: general.id }]);
});

it('keeps a day’s maintenance in the order of writing, also after an edit', async () => {
  const { id: unitId } = await server.oven();
  for (const [minute, id] of ['c', 'a', 'b'].entries()) {
    const doneAt = `2026-03-02T10:0${minute}:00Z`;
    await ok(server.admin.post('/maintenance', { id, unitId, date: '2026-03-02', work: id, doneAt }));
  }
  await ok(server.admin.patch('/maintenance/c', { parts: 'Fan' }));
  expect((await server.admin.all('/maintenance')).map(({ id }) => id)).toEqual(['b', 'a', 'c']);
});
