// Bad news from an integration, which sends no `/bad-news` ahead of its edits and need not date them.
import { ok, startServer } from './support';

let server;
let tester;
beforeAll(async () => {
  server = await startServer();
  tester = await server.as('production');
});
afterAll(() => server.stop());

async function readyToPass() {
  const oven = await server.oven({ fuel: 'natural' });
  const { items, version, id } = await oven.fill('production');
  const idOf = (label) => items.find((item) => item.label.includes(label)).id;
  const no = { itemId: idOf('no leak'), value: 'false', was: 'true' };
  return { oven, version, no, manifold: idOf('Manifold'), path: `/tasks/${id}` };
}

const holdsOn = async (oven) => (await oven.unit()).holds;
const passCode = async (oven) => (await oven.act('production', 'pass', undefined, 'tester2')).body.code;
const fail = { type: 'fail', reason: 'Gas leak' };

describe('a refused request holds the unit', () => {
  const refused = {
    'another answer has the wrong type': ({ path, no, manifold }) =>
      tester.patch(`${path}/items`, { answers: [{ itemId: manifold, value: {} }, no] }),
    'another answer has no item': ({ path, no }) => tester.patch(`${path}/items`, { answers: [no, { value: '1' }] }),
    'another answer is no number': ({ path, no, manifold, version }) =>
      tester.patch(path, { version, answers: [{ itemId: manifold, value: 'abc' }, no] }),
    'its own comment is too long': ({ path, no }) =>
      tester.patch(`${path}/items`, { answers: [{ ...no, comment: 'x'.repeat(2001) }] }),
    'its time is unreadable': ({ path, no }) => tester.patch(`${path}/items`, { doneAt: 'today', answers: [no] }),
    'a reading is sent as a number': ({ path, manifold }) =>
      tester.patch(`${path}/items`, { answers: [{ itemId: manifold, value: 9 }] }),
    'a Fail has no version': ({ path }) => tester.patch(path, { action: fail }),
    'a Fail has an unknown category': ({ path, version }) =>
      tester.patch(path, { version, action: { ...fail, category: 'smell' } }),
    'a No comes with a Pass': ({ path, no, version }) =>
      tester.patch(path, { version, answers: [no], action: { type: 'pass' } }),
    'its epoch is from before a restore': ({ path, no }) =>
      tester.patch(`${path}/items`, { answers: [no] }, { 'x-epoch': 'old' }),
    'its key is too long': ({ path, no }) =>
      tester.patch(`${path}/items`, { answers: [no] }, { 'idempotency-key': 'k'.repeat(200) }),
    'its key was used before': async ({ path, no, oven }) => {
      const key = { 'idempotency-key': oven.id };
      await ok(tester.patch(`${path}/items`, { answers: [{ itemId: no.itemId, comment: 'Soap test' }] }, key));
      return tester.patch(`${path}/items`, { answers: [no] }, key);
    },
    'another report beside it is not valid': ({ oven }) => {
      const report = { unitId: oven.id, stage: 'production', attempt: 1, kind: 'fail', reason: 'Gas leak' };
      return tester.post('/bad-news', { reports: [{ kind: 'fail' }, report] });
    }
  };

  test.each(Object.keys(refused))('when %s', async (name) => {
    const bench = await readyToPass();
    expect([409, 412, 422]).toContain((await refused[name](bench)).status);
    expect(await passCode(bench.oven)).toBe('on_hold');
  });

  test('when the oven has no such task yet', async () => {
    const { oven } = await readyToPass();
    const stop = { version: 1, action: { type: 'stop', reason: 'No gas line' } };
    expect((await (await server.as('technician')).patch(`/tasks/${oven.taskId('installation')}`, stop)).status).toBe(
      404
    );
    expect(await passCode(oven)).toBe('on_hold');
  });

  test('when a damage report has no receiver', async () => {
    const oven = await server.oven({}, 'dispatch');
    const attachmentIds = [(await oven.photo('shipping', {}, 'dealer')).id];
    const reply = await oven.inspect({ condition: 'damaged', notes: 'Dent', attachmentIds, receiverName: ' ' });
    expect([reply.status, await holdsOn(oven)]).toMatchObject([422, [{ reason: 'Damaged on delivery. Dent' }]]);
  });

  test('once, however often a damage report with no id is sent', async () => {
    const oven = await server.oven({}, 'dispatch');
    const report = {
      condition: 'damaged',
      notes: 'Dent',
      attachmentIds: [(await oven.photo('shipping', {}, 'dealer')).id]
    };
    await ok(server.admin.patch(`/units/${oven.id}`, { dealerId: 'D-2' }));
    for (let sent = 0; sent < 3; sent++) expect((await oven.inspect(report)).status).toBe(404);
    expect(await holdsOn(oven)).toHaveLength(1);
  });

  test('until the mended request puts the news on the task', async () => {
    const { oven, path, no } = await readyToPass();
    await tester.patch(`${path}/items`, { answers: [{ ...no, value: false }] });
    expect(await holdsOn(oven)).toHaveLength(1);
    await ok(tester.patch(`${path}/items`, { answers: [no] }));
    expect([await holdsOn(oven), await passCode(oven)]).toEqual([[], 'item_failed']);
  });

  test.each(['landed', 'released'])('again, for a leak that is back after its first hold %s', async (ending) => {
    const { oven, path, no } = await readyToPass();
    const staleNo = () => tester.patch(path, { version: 1, answers: [no] });
    expect((await staleNo()).status).toBe(409);
    if (ending === 'landed') await ok(oven.answer('production', 'no leak', 'false'));
    else await ok(server.admin.post(`/holds/${(await holdsOn(oven))[0].id}/release`, { note: 'Tightened' }));
    await ok(oven.answer('production', 'no leak', 'true', 'tester2'));
    expect(await holdsOn(oven)).toEqual([]);
    for (let sent = 0; sent < 2; sent++) expect((await staleNo()).status).toBe(409);
    expect([(await holdsOn(oven)).length, await passCode(oven)]).toEqual([1, 'on_hold']);
  });
});

test('a request that is not valid holds nothing without bad news, or from someone who never had the task', async () => {
  const { oven, path, no } = await readyToPass();
  expect((await tester.patch(`${path}/items`, { answers: [{ ...no, value: true }] })).status).toBe(422);
  expect((await (await server.as('crating')).patch(path, { action: fail })).status).toBe(422);
  expect((await (await server.as('dealer')).patch(path, { action: fail })).status).toBe(403);
  expect(await holdsOn(oven)).toEqual([]);
});

test("an answer with no `was` does not replace a colleague's failing one", async () => {
  const { oven, path, no } = await readyToPass();
  const colleague = await server.as('tester2');
  const yes = { itemId: no.itemId, value: 'true' };
  await ok(tester.patch(`${path}/items`, { answers: [no] }));
  expect(await colleague.patch(`${path}/items`, { answers: [yes] })).toMatchObject({
    status: 409,
    body: { changedBy: { name: 'production' }, items: [{ value: 'false' }] }
  });
  expect(await passCode(oven)).toBe('item_failed');
  await ok(tester.patch(`${path}/items`, { answers: [yes] }));
});

test('a report is taken whatever its answer holds', async () => {
  const { oven } = await readyToPass();
  const reports = ['bool', 'number', 'text', 'choice', 'readings', 'timer'].map((kind) => ({
    unitId: oven.id,
    stage: 'commissioning',
    attempt: 7,
    kind: 'answer',
    answer: { itemId: kind, label: 'Check', kind, value: 'junk/;' }
  }));
  await ok(tester.post('/bad-news', { reports }));
  expect(await holdsOn(oven)).toHaveLength(6);
});

test('a signed statement cannot take in a checklist that the signature does not close', async () => {
  const oven = await server.oven({}, 'complete');
  const { customer, site } = await oven.unit();
  const shown = (...stages) => ({ shown: { customer, site, stages, openItems: [], comments: [] } });
  for (const other of ['production', 'commissioning']) {
    const { status, body } = await oven.sign('installation', shown('installation', other));
    expect([status, body.issues?.[0].field]).toEqual([422, 'shown.stages']);
  }
  await ok(oven.sign('installation', shown('installation')));
});

test('history says what was found when an admin releases a hold that nobody was told of', async () => {
  const { oven } = await readyToPass();
  const report = {
    unitId: oven.id,
    stage: 'production',
    attempt: 1,
    kind: 'fail',
    reason: 'Gas leak',
    following: true
  };
  await ok(tester.post('/bad-news', { reports: [report] }));
  await ok(server.admin.post(`/holds/${(await holdsOn(oven))[0].id}/release`, { note: 'Checked' }));
  expect((await server.admin.all(`/units/${oven.id}/history`)).slice(0, 2)).toMatchObject([
    { code: 'released' },
    { code: 'held', by: { name: 'production' }, detail: expect.stringContaining('Gas leak') }
  ]);
});

it('holds the unit for a No to a check that has left every list, in a request refused before it is judged', async () => {
  const list = (...labels) => ({ items: labels.map((label) => ({ label, kind: 'bool', required: true })) });
  await ok(server.admin.put('/templates/production?model=Revised', list('Door shuts', 'Seal holds')));
  const oven = await server.oven({ model: 'Revised' });
  const { id, items } = await oven.task('production');
  await ok(server.admin.put('/templates/production?model=Revised', list('Door shuts')));
  await ok(server.admin.patch(`/units/${oven.id}`, { model: 'Another' }));
  const answers = [{ itemId: items[1].id, value: 'false' }];
  expect((await tester.patch(`/tasks/${id}/items`, { answers }, { 'x-epoch': 'old' })).status).toBe(412);
  expect(await holdsOn(oven)).toMatchObject([{ reason: expect.stringContaining('Seal holds: No') }]);
});
