import { factory } from './phone';

describe('an edit that is not applied', () => {
  it('strands no other: a whole test made offline is sent although one check was removed', async () => {
    const { server, admin, phone, stored } = await factory();
    await admin.thenSync(admin.act('production', 'fail', 'Dent'));
    const tester = await phone('production');
    await tester.act('production', 'retest');
    await tester.fill('production');
    await tester.act('production', 'pass');
    const items = server.store.get('template', 'production-any').items.filter(({ label }) => !/Earth bond/.test(label));
    await server.send({ method: 'PUT', path: '/templates/production', body: { items } }, admin.session.token);
    await tester.sync();

    const [removed, pass] = tester.unapplied;
    expect(stored('production')).toMatchObject({ progress: 100, status: 'in_progress' });
    expect(removed).toMatchObject({ error: { code: 'unknown_item' }, edit: { questions: [{ unit: 'Ω' }] } });
    expect(pass.error.message).toMatch(/Your entry was not applied: Earth bond/);
    await tester.engine.dismiss(removed);
    expect(tester.unapplied).toMatchObject([{ state: 'review', differences: [{ is: 'answer', removed: true }] }]);
    await tester.thenSync(tester.engine.reapply(tester.unapplied[0]));
    expect([stored('production').status, tester.unapplied]).toEqual(['approved', []]);
  });

  it('strands no other when the fuel is corrected', async () => {
    const { admin, phone, stored } = await factory({ fuel: 'natural' });
    const tester = await phone('production');
    await tester.fill('production');
    const given = tester.task('production').items.filter(({ value }) => value !== null);
    await admin.thenSync(admin.engine.submit({ type: 'editUnit', id: 'u1', unitId: 'u1', body: { fuel: 'electric' } }));
    await tester.sync();
    const kept = stored('production').items.filter(({ value }) => value !== null);
    const left = tester.unapplied.filter(({ edit }) => edit.command.type === 'answer');
    expect(kept.length).toBeGreaterThan(5);
    expect(kept.length + left.length).toBe(given.length);
    expect(left.map(({ edit }) => edit.questions[0].label)).toContainEqual(expect.stringMatching(/Manifold/));
  });

  it('never passes a reworked oven on readings from before its Fail', async () => {
    const { phone, stored } = await factory();
    const [early, other] = [await phone('production'), await phone('production')];
    await early.fill('production');
    await early.act('production', 'pass');
    await other.act('production', 'fail', 'Gas leak');
    await other.thenSync(other.act('production', 'retest'));
    await early.sync();
    await early.thenSync(early.engine.retry(early.status.notApplied[0]));
    expect(early.unapplied[0]).toMatchObject({ state: 'stopped', error: { code: 'other_attempt' } });
    expect(stored('production')).toMatchObject({ status: 'in_progress', progress: 0 });
  });

  it('leaves the rest to go when someone else has taken the same step', async () => {
    const { admin, phone, stored } = await factory();
    await admin.thenSync(admin.act('production', 'fail', 'Dent'));
    const tester = await phone('production');
    for (const one of [tester, admin]) await one.act('production', 'retest');
    await tester.fill('production');
    await admin.sync();
    await tester.sync();
    expect([stored('production').progress, tester.unapplied.length]).toEqual([100, 1]);
  });

  it('can be a field of a form, whose other fields stand', async () => {
    const { server, admin, phone } = await factory();
    const other = await phone('admin', { name: 'Other' });
    const edit = (who, body) => who.engine.submit({ type: 'editUnit', id: 'u1', unitId: 'u1', body });
    await edit(admin, { site: 'Mine', contactPhone: '555' });
    await other.thenSync(edit(other, { site: 'Theirs', customer: 'Bistro' }));
    await admin.sync();
    expect(server.store.get('unit', 'u1')).toMatchObject({ site: 'Theirs', customer: 'Bistro', contactPhone: '555' });
    expect(admin.unapplied).toMatchObject([
      { state: 'clash', differences: [{ field: 'site', mine: 'Mine', theirs: 'Theirs' }] }
    ]);
    await admin.thenSync(admin.engine.reapply(admin.unapplied[0]));
    expect(server.store.get('unit', 'u1')).toMatchObject({ site: 'Mine', customer: 'Bistro' });
  });
});

describe('a day with no signal', () => {
  async function day(before?) {
    const made = await factory({ dispatched: true, fuel: 'natural' });
    const technician = await made.phone('technician');
    await technician.engine.submit({
      type: 'assign',
      id: 'u1~installation',
      unitId: 'u1',
      body: { assigneeId: technician.session.profile.id }
    });
    await before?.(made);
    await technician.fill('installation');
    await technician.act('installation', 'complete');
    await technician.start();
    await technician.fill('commissioning');
    await technician.answer('commissioning', 'Test bake', 'false');
    await technician.engine.submit({ type: 'addOpenItem', id: 'filter', unitId: 'u1', body: { text: 'Hood filter' } });
    const { id } = technician.engine.view.unit('u1').openItems.find(({ itemId }) => itemId);
    await technician.engine.submit({ type: 'closeOpenItem', id, unitId: 'u1', body: { note: 'Baked again' } });
    await technician.sign('commissioning');
    await technician.sync();
    expect(technician.engine.waiting()[0][1]).toEqual({ for: 'delivery' });
    await made.admin.act('shipping', 'deliver');
    return {
      ...made,
      technician,
      statuses: () => ['installation', 'commissioning'].map((stage) => made.stored(stage).status)
    };
  }

  it('waits for the delivery, then arrives', async () => {
    const { admin, technician, statuses } = await day();
    await admin.sync();
    await technician.sync();
    expect(statuses()).toEqual(['approved', 'approved']);
    expect(technician.status).toMatchObject({ queued: 0, notApplied: [] });
  });

  it('arrives although someone else had taken the job', async () => {
    const { admin, technician, statuses } = await day(async (made) => {
      const body = { assigneeId: made.admin.session.profile.id };
      await made.admin.engine.submit({ type: 'assign', id: 'u1~installation', unitId: 'u1', body });
      await made.admin.sync();
    });
    await admin.sync();
    await technician.sync();
    expect(statuses()).toEqual(['approved', 'approved']);
    expect(technician.unapplied).toMatchObject([{ edit: { setback: { error: { code: 'already_taken' } } } }]);
  });

  it('does not hold back the delivery that it waits for', async () => {
    const { admin, stored } = await factory({ dispatched: true });
    await admin.edit('installation', { notes: 'Ring first' });
    await admin.act('shipping', 'deliver');
    await admin.sync();
    expect([admin.status.queued, stored('installation').notes]).toEqual([0, 'Ring first']);
  });

  it('stays on the phone while the unit is held, and goes with one retry after', async () => {
    const { admin, technician, statuses } = await day();
    await admin.engine.submit({ type: 'hold', id: 'h1', unitId: 'u1', body: { reason: 'Recall' } });
    await admin.sync();
    await technician.sync();
    expect(statuses()).toEqual(['in_progress', 'pending']);
    expect([technician.status.queued, technician.unapplied[0].error.message]).toEqual([0, 'On hold: Recall']);

    await admin.engine.submit({ type: 'releaseHold', id: 'h1', unitId: 'u1', body: { note: 'Fine' } });
    await admin.sync();
    await technician.sync();
    expect(new Set(technician.unapplied.map(({ state }) => state))).toEqual(new Set(['ready']));
    await technician.thenSync(technician.engine.retry(technician.status.notApplied[0]));
    expect([statuses(), technician.unapplied]).toEqual([['approved', 'approved'], []]);
  });
});

describe('a refusal', () => {
  it("shows the server's message, rolls the screen back, and keeps the photo until dismissed", async () => {
    const { server, phone } = await factory();
    const tester = await phone('production');
    await tester.answer('production', 'Data plate', 'true');
    await tester.photo('production');
    server.force('forbidden', 'forbidden');
    await tester.sync();
    expect([tester.status.queued, tester.unapplied[0].error.message]).toEqual([0, 'Your role may not do this']);
    expect([tester.task('production').progress, tester.files.size]).toEqual([0, 1]);
    await tester.engine.dismiss(...tester.unapplied);
    expect([tester.status.notApplied, tester.files.size]).toEqual([[], 0]);
  });
});

describe('a restore', () => {
  it('offers what the server no longer has, and only that', async () => {
    const { server, phone, stored } = await factory();
    const tester = await phone('production');
    await tester.answer('production', 'Data plate', 'true');
    await tester.sync();
    const backup = server.store.backup();
    await tester.answer('production', 'Insulation', 'true');
    await tester.photo('production');
    await tester.sync();
    await tester.answer('production', 'Heat system', 'true');
    backup.restore();

    await tester.sync();
    const [shown] = tester.status.notApplied;
    expect([shown.entries[0].error.code, shown.entries.length, tester.task('production').progress]).toEqual([
      'restored',
      3,
      17
    ]);
    await tester.engine.retry(shown);
    await tester.sync();
    expect([stored('production').progress, stored('production').attachments.length]).toEqual([50, 1]);
  });

  it('is still noticed by a phone that opens with no signal on the eighth day', async () => {
    const { server, phone } = await factory();
    const tester = await phone('production');
    const backup = server.store.backup();
    for (const label of ['Data plate', 'Insulation', 'Heat system', 'Safety'])
      await tester.answer('production', label, 'true');
    await tester.sync();
    backup.restore();
    tester.now = () => new Date(Date.now() + 8 * 86_400_000).toISOString();
    tester.online = false;
    await (await tester.start()).sync();
    await tester.engine.tidy();
    tester.online = true;
    await tester.sync();
    expect(tester.unapplied).toHaveLength(4);
  });

  it('holds the unit at once for bad news that it lost', async () => {
    const { server, phone } = await factory();
    const tester = await phone('production');
    const backup = server.store.backup();
    await tester.thenSync(tester.answer('production', 'Insulation', 'false'));
    backup.restore();
    await tester.sync();
    expect(server.store.get('unit', 'u1').holds).toMatchObject([{ reason: expect.stringContaining('Insulation') }]);
  });
});
