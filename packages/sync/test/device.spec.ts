import { refuse } from '@ovens/domain';
import { NewerFormat } from '../src';
import { factory, MemoryStorage, Phone, unitBody } from './phone';

const everything = (storage) => [...storage.data.values()].join();

describe('a shared phone', () => {
  it("neither shows nor sends the last dealer's report, and sends it when they return", async () => {
    const { phone, stored } = await factory({ dispatched: true });
    const first = await phone('dealer', { dealerId: 'D-1' });
    await first.inspect();
    await first.engine.drafts.set('report', { notes: 'Mine' });
    const second = await phone('dealer', { dealerId: 'D-2' }, first.storage);
    expect([second.status.queued, second.engine.view.list('unit'), second.engine.drafts.get('report')]).toEqual([
      0,
      [],
      undefined
    ]);
    expect(stored('shipping').inspections).toEqual([]);

    await (await first.start()).sync();
    expect([stored('shipping').inspections.length, first.engine.drafts.get('report')]).toEqual([1, { notes: 'Mine' }]);
  });
});

it('leaves the queue to the next engine when it is closed in the middle of sending', async () => {
  const { phone, stored } = await factory();
  const tester = await phone('production');
  for (const notes of ['One', 'Two']) await tester.edit('production', { notes });
  const sending = tester.sync();
  tester.engine.close();
  await sending;
  expect(stored('production').version).toBe(1);
  await (await tester.start()).sync();
  expect(stored('production')).toMatchObject({ version: 3, notes: 'Two' });
});

describe('scope', () => {
  it('drops a unit that moves to another dealer, and gets it whole when it returns', async () => {
    const { admin, phone } = await factory({ dispatched: true });
    const dealer = await phone('dealer', { dealerId: 'd-1' });
    const move = async (dealerId) => {
      await admin.engine.submit({ type: 'editUnit', id: 'u1', unitId: 'u1', body: { dealerId } });
      await admin.sync();
      await dealer.sync();
    };
    await move('D-2');
    expect(everything(dealer.storage)).not.toContain('SN-1');
    await move('D-1');
    expect(dealer.task('shipping').shipment.trackingNo).toBe('TRK1');
  });

  it('replaces the cache on a change of role, and keeps the work', async () => {
    const { server, admin, phone } = await factory();
    const tester = await phone('production');
    await tester.edit('production', { notes: 'Unsent' });
    const change = { method: 'PATCH', path: `/users/${tester.session.profile.id}`, body: { role: 'crating' } };
    await server.send(change, admin.session.token);
    await tester.sync();
    expect([tester.status.profile.role, tester.task('production'), tester.status.notApplied.length]).toEqual([
      'crating',
      undefined,
      1
    ]);
    expect(everything(tester.storage)).not.toContain('Earth bond');
  });
});

describe('storage', () => {
  it('keeps 300 edits over a restart with 2,000 units, in storage that they fill', async () => {
    const { server, admin, phone } = await factory();
    const file = server.store.file('u1');
    for (let n = 2; n <= 2000; n++) {
      const copy = JSON.parse(JSON.stringify(file).replaceAll('"u1', `"u${n}`).replaceAll('SN-1', `SN-${n}`));
      server.store.put('unit', copy.unit.id, copy.unit);
      server.store.put('task', copy.tasks.production.id, copy.tasks.production);
    }
    const storage = Object.assign(new MemoryStorage(), { maxBytes: 2e6 });
    const tester = await phone('production', {}, storage);
    expect(storage.size).toBeGreaterThan(1.9e6);
    for (let n = 1; n <= 300; n++) await tester.edit('production', { notes: `Note ${n}` }, `u${n}`);

    await tester.start();
    expect(tester.status.queued).toBe(300);
    await tester.sync();
    expect(server.store.list('task').filter(({ notes }) => notes)).toHaveLength(300);
    expect([tester.engine.view.list('unit').length, admin.status.queued]).toEqual([2000, 0]);
  });

  it('never shows a failed write as saved', async () => {
    const tester = await (await factory()).phone('production');
    tester.storage.maxBytes = 0;
    await expect(tester.answer('production', 'Data plate', 'true')).rejects.toMatchObject({
      body: { code: 'storage_full' }
    });
    expect([tester.status.queued, tester.item('production', 'Data plate').value]).toEqual([0, null]);
  });

  it('gives up none of the cache for storage that is out of reach rather than full', async () => {
    const tester = await (await factory()).phone('production');
    const keys = await tester.storage.keys('');
    jest.spyOn(tester.storage, 'setMany').mockRejectedValueOnce(refuse('storage_unavailable', undefined, 507));
    await expect(tester.answer('production', 'Data plate', 'true')).rejects.toMatchObject({
      body: { code: 'storage_unavailable' }
    });
    expect(await tester.storage.keys('')).toEqual(keys);
  });

  it('lets go of sent photos after a week, and of nothing that is unsent', async () => {
    const { server, phone } = await factory();
    const tester = await phone('production');
    await tester.photo('production');
    await tester.sync();
    const unsent = await tester.photo('production');
    tester.now = () => new Date(Date.now() + 8 * 86_400_000).toISOString();
    server.force('upload');
    await tester.sync();
    await tester.engine.tidy();
    expect([[...tester.files], tester.status.queued]).toEqual([[unsent], 1]);
  });

  it('is pulled afresh by an updated app, and read as it is until then', async () => {
    const tester = await (await factory()).phone('production');
    tester.appVersion = 'next';
    await tester.start();
    expect(tester.engine.view.list('unit')).toHaveLength(1);
    await tester.sync();
    expect(tester.requests.at(-1).query).toEqual({ cursor: undefined });
    await (await tester.start()).sync();
    expect(tester.requests.at(-1).query.cursor).toEqual(expect.any(String));
  });

  it("keeps recent news although the phone's clock is months ahead", async () => {
    const { admin, phone } = await factory();
    const tester = await phone('production');
    await admin.thenSync(admin.engine.submit({ type: 'createUnit', id: 'u2', unitId: 'u2', body: unitBody('SN-2') }));
    tester.now = () => new Date(Date.now() + 90 * 86_400_000).toISOString();
    await tester.sync();
    await tester.engine.tidy();
    expect(tester.engine.view.list('notification')).toHaveLength(1);
  });

  it("refuses a later release's data rather than misread it", async () => {
    const tester = await (await factory()).phone('production');
    const [key] = [...tester.storage.data.keys()].filter((name) => name.endsWith('/format'));
    tester.storage.data.set(key, '3');
    await expect(tester.start()).rejects.toBeInstanceOf(NewerFormat);
  });
});

describe('two browser tabs', () => {
  it('share one queue and send each edit once, even when neither has heard from the other', async () => {
    const { server, admin } = await factory();
    let turn = Promise.resolve();
    const siblings = { exclusive: (work) => (turn = turn.then(work)), announce() {}, listen: () => () => {} };
    const open = () => new Phone(server, admin.session, admin.storage, siblings).start();
    const [left, right] = [await open(), await open()];
    await Promise.all([left, right].map((tab) => tab.engine.openUnit('u1')));
    await left.answer('production', 'Data plate', 'true');
    await right.answer('production', 'Insulation', 'true');
    await right.engine.submit({ type: 'createUnit', id: 'u2', unitId: 'u2', body: unitBody('SN-2') });
    await Promise.all([left.sync(), right.sync()]);

    expect(server.store.history.filter(({ code }) => code === 'answered')).toHaveLength(2);
    expect([left.status, right.status]).toMatchObject(Array(2).fill({ queued: 0, notApplied: [] }));
  });

  it('leave typing alone while the other tab is reloading the cache', async () => {
    const { admin } = await factory();
    await admin.thenSync(admin.engine.submit({ type: 'createUnit', id: 'u2', unitId: 'u2', body: unitBody('SN-2') }));
    const spot = { taskId: 'u1~production', attempt: 1, itemId: admin.item('production', 'Oven temperature').id };
    await admin.engine.typing.set(spot, '26');
    await admin.storage.removeMany([...admin.storage.data.keys()].filter((key) => key.includes('/lazy/')));

    await admin.start();
    await admin.engine.fetchUnit('u2');
    await admin.engine.typing.save(spot);
    expect(admin.engine.typing.get(spot).text).toBe('26');
    expect(admin.status).toMatchObject({ untold: 0, notApplied: [] });
  });
});
