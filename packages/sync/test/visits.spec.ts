import { setImmediate } from 'node:timers/promises';
import { factory } from './phone';

const LONG_AGO = '2020-01-01T00:00:00.000Z';

it('keeps a long-finished oven that its person opened, also through a reload of the cache', async () => {
  const { server, phone } = await factory();
  server.store.put('unit', 'u1', { ...server.store.get('unit', 'u1'), finishedAt: LONG_AGO });
  const [visitor, other] = [await phone('technician'), await phone('technician')];
  const carries = ({ engine }) => engine.view.unit('u1') !== undefined;
  await visitor.engine.visit('deleted');
  await visitor.engine.visit('u1');
  for (const { engine } of [visitor, other]) await engine.fetchUnit('u1').then(engine.tidy);
  expect([carries(visitor), carries(other)]).toEqual([true, false]);

  visitor.appVersion = 'next';
  await visitor.start();
  visitor.requests = [];
  await visitor.sync();
  const fetched = () => visitor.requests.map(({ path }) => path).filter((path) => path.endsWith('/changes'));
  while (fetched().length < 2) await setImmediate();
  expect([carries(visitor), fetched()]).toEqual([true, ['/units/u1/changes', '/units/deleted/changes']]);

  await visitor.engine.keepOnlyUnsent();
  expect([...visitor.storage.data.values()].join()).not.toContain('u1');
});
