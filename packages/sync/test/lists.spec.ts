import { Cache } from '../src/cache';
import { factory } from './phone';

afterEach(() => jest.restoreAllMocks());

it('makes no list again for an answer or an opened oven, but does for a change to a unit', async () => {
  const { admin, phone } = await factory();
  const tester = await phone('production');
  await tester.thenSync(tester.answer('production', 'Data plate', 'true'));
  await tester.start();
  const lists = () => ['unit', 'recipe', 'maintenance'].map((kind) => tester.engine.view.list(kind));
  const [units] = lists();
  const passes = jest.spyOn(Cache.prototype, 'list');

  await tester.engine.openUnit('u1');
  expect(lists()[0]).toBe(units);
  await tester.comment('production', 'Data plate', 'Legible');
  lists();
  expect(passes.mock.calls.flat().filter((kind) => ['unit', 'recipe', 'maintenance'].includes(kind))).toEqual([]);

  await admin.engine.submit({ type: 'editUnit', id: 'u1', unitId: 'u1', body: { customer: 'Bakery' } });
  expect(admin.engine.view.list('unit')).toMatchObject([{ customer: 'Bakery' }]);
  await admin.sync();
  await tester.sync();
  expect(lists()[0]).toMatchObject([{ customer: 'Bakery' }]);
});
