import { RecipesService } from '../src/recipes/recipes.service';
import { Database } from '../src/shared/database/database';
import { liveTemplates } from '../src/store/templates.repository';
import { usersNamedBy } from '../src/store/users.repository';
import { ok, startServer } from './support';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

test('a maintenance entry is changed only by its author or an admin, on its version', async () => {
  const [oven, other] = [await server.oven(), await server.oven()];
  const [author, colleague] = [await server.as('technician'), await server.as('crating')];
  const add = (unitId, date, more = {}) => author.post('/maintenance', { unitId, date, work: 'Oiled', ...more });
  const entry = await ok(add(oven.id, '2027-01-02', { technicianId: colleague.profile.id }));
  await ok(add(oven.id, '2027-01-05'));
  await ok(add(other.id, '2027-01-03'));
  expect(entry).toMatchObject({ technicianName: 'crating', createdBy: author.profile.id, version: 1 });
  expect((await add('missing', '2027-01-02')).status).toBe(404);
  expect((await add(oven.id, '2027-01-02', { technicianId: (await server.as('dealer')).profile.id })).body.code).toBe(
    'unknown_person'
  );
  const dates = async () => (await colleague.all(`/maintenance?unitId=${oven.id}&limit=1`)).map(({ date }) => date);
  expect(await dates()).toEqual(['2027-01-05', '2027-01-02']);

  const path = `/maintenance/${entry.id}`;
  expect([(await colleague.patch(path, { work: 'x' })).status, (await colleague.delete(path)).status]).toEqual([
    403, 403
  ]);
  await ok(server.admin.patch(path, { parts: 'Gasket' }));
  expect((await author.delete(`${path}?version=1`)).body).toMatchObject({
    code: 'stale',
    current: { parts: 'Gasket' }
  });
  await ok(author.delete(`${path}?version=2`));
  expect(await dates()).toEqual(['2027-01-05']);
});

test('recipes are found by title, model or serial, and listed for a unit with its model’s', async () => {
  const [dome, twin] = [
    await server.oven({ serial: 'DM-1', model: 'Dome' }),
    await server.oven({ serial: 'DM-2', model: 'DOME' })
  ];
  const recipes = [
    { title: 'Neapolitan bake', model: 'dome' },
    { title: 'Crème brûlée', unitId: twin.id },
    { title: 'Rye', model: 'Deck 2' }
  ];
  for (const recipe of recipes) await ok(server.admin.post('/recipes', { tempC: 450, minutes: 1.5, ...recipe }));
  const reader = await server.as('production');
  const titles = async (query) => (await reader.all(`/recipes?limit=2&${query}`)).map(({ title }) => title);

  expect(await titles('')).toEqual(['Crème brûlée', 'Neapolitan bake', 'Rye']);
  for (const query of ['q=neapol', 'q=dm-1', `unitId=${dome.id}`])
    expect(await titles(query)).toEqual(['Neapolitan bake']);
  for (const query of ['q=dm-', 'q=DOM', `unitId=${twin.id}`])
    expect(await titles(query)).toEqual(['Crème brûlée', 'Neapolitan bake']);
  expect(await titles('q=creme')).toEqual(['Crème brûlée']);
});

test('the list of recipes is read once, and again after each kind of change', async () => {
  const firstListed = async () => (await server.app.get(RecipesService).list({ limit: 1 })).items[0];
  const titles = async () => (await server.admin.all('/recipes?q=loaf&limit=1')).map(({ title }) => title);
  const add = (title) => ok(server.admin.post('/recipes', { title, tempC: 230, minutes: 40 }));
  const [first, second] = [await add('Loaf B'), await add('Loaf C')];
  expect(await titles()).toEqual(['Loaf B', 'Loaf C']);
  expect(await firstListed()).toBe(await firstListed());

  await ok(server.admin.patch(`/recipes/${second.id}`, { title: 'Loaf A' }));
  expect(await titles()).toEqual(['Loaf A', 'Loaf B']);
  await ok(server.admin.delete(`/recipes/${first.id}`));
  expect(await titles()).toEqual(['Loaf A']);
  await ok(server.admin.delete(`/recipes/${second.id}`));
  await add('Loaf D');
  expect(await titles()).toEqual(['Loaf D']);
});

test('a checklist is decoded once, however many commands read it', async () => {
  const { reader } = server.app.get(Database);
  const [before, after] = [await liveTemplates(reader), await liveTemplates(reader)];
  expect(after.length).toBeGreaterThan(0);
  expect(after.filter((template) => !before.includes(template))).toEqual([]);
});

test('a notice reads only the users whom it names, with their dealer in any spelling', async () => {
  const dealer = await server.as('lower', { role: 'dealer', dealerId: 'd-77' });
  await server.as('other', { role: 'dealer', dealerId: 'D-78' });
  const named = async (notice) =>
    (await usersNamedBy(server.app.get(Database).reader, { roles: [], userIds: [], ...notice })).map(({ id }) => id);
  expect([await named({ dealerId: 'D-77' }), await named({ dealerId: null })]).toEqual([[dealer.profile.id], []]);
});

test('a template revision changes no existing task, and a stale one is refused', async () => {
  const before = await server.oven({ fuel: 'electric' });
  const path = '/templates/production?fuel=electric';
  const items = [{ label: 'Only check', kind: 'bool', required: true }];
  expect(await ok(server.admin.put(path, { revision: 1, items }))).toMatchObject({ revision: 2, starter: false });
  expect(await server.admin.put(path, { revision: 1, items })).toMatchObject({
    status: 409,
    body: { changedBy: { id: server.admin.profile.id, name: 'Admin' }, current: { revision: 2 } }
  });
  const after = await server.oven({ fuel: 'electric' });
  expect([(await before.task('production')).items.length, (await after.task('production')).items.length]).toEqual([
    26, 1
  ]);

  await ok(server.admin.delete(path));
  expect(await ok(server.admin.get(path))).toMatchObject({ fuel: null, starter: true });
  expect((await ok(server.admin.put(path, { items }))).revision).toBe(3);
  expect((await server.admin.delete('/templates/production')).body.code).toBe('default_template');
  expect(await server.admin.all('/templates?limit=5')).toHaveLength(16);
  expect((await (await server.as('crating')).get(path)).status).toBe(403);
});

test('history shows each reader their own share, across pages', async () => {
  const oven = await server.oven({}, 'dispatch');
  const codes = async (who) =>
    (await (await server.as(who)).all(`/units/${oven.id}/history?limit=2`)).map(({ code }) => code);
  expect(await codes('dealer')).toEqual(['dispatch']);
  expect(await codes('crating')).toEqual(['dispatch', 'confirm', 'start', 'pass', 'unit_created']);
  expect((await codes('production')).filter((code) => code === 'answered')).toHaveLength(6);
});
