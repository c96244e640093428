import { matches } from '@ovens/domain';
import { ok, startServer } from './support';

const ODD = ['AAAA', 'ABAB-AB', 'Ñandú-7', 'nandu-7', '50%_OFF', 'A B', '🔥-1', '北京-1'];
const SERIALS = [...ODD, ...Array.from({ length: 520 }, (_, index) => `SN-${1000 + index}`)];
const SEARCHES = [
  'a',
  'AA',
  'ab',
  'b-a',
  'ÑANDU',
  '%',
  '_',
  'a b',
  '🔥',
  '京',
  '-1',
  '1',
  '11',
  '151',
  'sn-',
  'SN-1519',
  'zz'
];

let server;
const createAll = (serials) =>
  server.createUnits(serials.map((serial) => ({ serial, model: 'Deck 2', customer: 'C', site: 'S' })));
const serialsAt = async (path) => (await server.admin.all(path)).map(({ serial }) => serial);

beforeAll(async () => {
  server = await startServer();
  await createAll(SERIALS);
});
afterAll(() => server.stop());

test.each(SEARCHES)('searching for "%s" finds each matching unit and task once, across pages', async (text) => {
  const expected = SERIALS.filter((serial) => matches(serial, text)).sort();
  const query = `${encodeURIComponent(text)}&limit=${expected.length > 20 ? 97 : 2}`;
  expect((await serialsAt(`/units?serial=${query}`)).sort()).toEqual(expected);
  expect((await serialsAt(`/tasks?q=${query}`)).sort()).toEqual(expected);
});

test('a page has 50 unless told otherwise, and the last one has no cursor', async () => {
  expect((await ok(server.admin.get('/units'))).items).toHaveLength(50);
  expect(await ok(server.admin.get('/units?serial=andu&limit=2'))).toMatchObject({ items: [{}, {}], nextCursor: null });
  expect((await serialsAt('/units?limit=200')).sort()).toEqual([...SERIALS].sort());
});

test('many units are made all or not at all', async () => {
  await expect(createAll(['BULK-1', 'BULK-2', 'aaaa'])).rejects.toMatchObject({
    code: expect.stringMatching(/UNIQUE|DUP_ENTRY/)
  });
  expect(await serialsAt('/units?serial=BULK')).toEqual([]);
  expect((await ok(server.admin.get('/dashboard'))).stages[0].pending).toBe(SERIALS.length);
});

test('a queue runs oldest first across statuses, and search follows a renamed or deleted unit', async () => {
  const ovens = [
    await server.oven({ serial: 'Q-3' }),
    await server.oven({ serial: 'Q-1' }),
    await server.oven({ serial: 'Q-2' })
  ];
  await ok(ovens[1].answer('production', 'Data plate', 'true'));
  expect((await serialsAt('/tasks?stage=production&limit=177')).slice(-3)).toEqual(['Q-3', 'Q-1', 'Q-2']);
  expect(await serialsAt('/tasks?status=in_progress')).toEqual(['Q-1']);

  await ok(server.admin.patch(`/units/${ovens[0].id}`, { serial: 'R-3' }));
  await ok(server.admin.delete(`/units/${ovens[2].id}`));
  for (const path of ['/units?serial=', '/tasks?q=']) {
    expect([await serialsAt(`${path}q-`), await serialsAt(`${path}r-`)]).toEqual([['Q-1'], ['R-3']]);
  }
});

test('models and dealer IDs are offered once each, as first typed', async () => {
  await server.oven({ serial: 'C-1', model: 'DECK 2', dealerId: 'd-1' });
  await server.oven({ serial: 'C-2', model: 'Dome', dealerId: null });
  await server.as('dealer2');
  expect(await ok(server.admin.get('/units/choices'))).toEqual({
    models: ['Deck 2', 'Dome'],
    modelsWithFuel: [],
    dealerIds: ['D-1', 'D-2']
  });
});
