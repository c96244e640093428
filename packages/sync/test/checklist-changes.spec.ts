import { factory } from './phone';

it('sends a fuel that was set with no signal, and the whole gas test behind it', async () => {
  const { phone, stored } = await factory();
  const tester = await phone('production');
  await tester.engine.submit({ type: 'setFuel', id: 'u1', unitId: 'u1', body: { fuel: 'propane' } });
  expect(tester.task('production').template.id).toBe('production-propane');
  await tester.fill('production');
  await tester.act('production', 'pass');
  await tester.sync();
  expect(tester.unapplied).toEqual([]);
  expect(stored('production')).toMatchObject({ status: 'approved', template: { id: 'production-propane' } });
});

it('lands the answers of a test that was moved meanwhile, but never on a reworded check', async () => {
  const { server, admin, phone, stored } = await factory();
  const tester = await phone('production');
  await tester.fill('production');
  await tester.act('production', 'pass');
  const [first, ...rest] = server.store.get('template', 'production-any').items;
  const items = [{ ...first, label: 'Burner guard is fitted' }, ...rest];
  await server.send({ method: 'PUT', path: '/templates/production', body: { items } }, admin.session.token);
  await server.send({ method: 'POST', path: '/templates/outdated-tests/move' }, admin.session.token);
  await tester.sync();

  const required = stored('production').items.filter((item) => item.required);
  expect(required.filter(({ value }) => value === null)).toMatchObject([{ label: 'Burner guard is fitted' }]);
  expect(stored('production').status).toBe('in_progress');
  expect(tester.unapplied[0]).toMatchObject({
    error: { code: 'unknown_item' },
    edit: { questions: [{ label: first.label }] }
  });
});
