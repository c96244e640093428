import { factory } from './phone';

describe('a conflict', () => {
  it('is shown once, with both values, and Reapply loses nobody an answer', async () => {
    const { phone, stored } = await factory();
    const [first, second] = [await phone('production', { name: 'First' }), await phone('production')];
    await first.answer('production', 'Data plate', 'true');
    await first.answer('production', 'Oven temperature', '255');
    await second.answer('production', 'Oven temperature', '262');
    await second.edit('production', { notes: 'Mine' });
    await first.sync();
    await second.sync();

    const [shown, ...others] = second.status.notApplied;
    expect([shown.error.message, shown.edits.length, others]).toEqual([
      'Changed by First; your edit not applied',
      2,
      []
    ]);
    expect(shown.differences).toMatchObject([{ mine: '262', theirs: '255', clash: true }]);
    await second.engine.retry(shown);
    await second.sync();
    expect(stored('production')).toMatchObject({ notes: 'Mine', progress: 33 });
  });

  it('is not hidden by a pull, and a reapplied verdict covers only the version that was shown', async () => {
    const { server, phone, stored } = await factory();
    const [judge, other] = [await phone('production'), await phone('production')];
    await judge.fill('production');
    await judge.sync();
    await other.sync();
    await other.answer('production', 'Oven temperature', '269');
    await other.sync();
    await judge.act('production', 'pass');
    server.force('server_error');
    await judge.sync();
    await judge.sync();

    const [shown] = judge.status.notApplied;
    expect(shown).toMatchObject({ hasVerdict: true, differences: [{ mine: '250', theirs: '269', clash: false }] });
    await other.answer('production', 'Earth bond', '0.09');
    await other.sync();
    await judge.sync();
    await judge.engine.retry(shown);
    await judge.sync();
    expect([stored('production').status, judge.status.notApplied[0].conflict]).toEqual(['in_progress', true]);
  });
});

describe('Reapply', () => {
  const reapply = async (phone) => {
    await phone.engine.retry(phone.status.notApplied[0]);
    await phone.sync();
  };

  it('never passes a reworked oven on readings from before its Fail', async () => {
    const { phone, stored } = await factory();
    const [early, other] = [await phone('production'), await phone('production')];
    await early.fill('production');
    await early.act('production', 'pass');
    await other.act('production', 'fail', 'Gas leak');
    await other.act('production', 'retest');
    await other.sync();
    await early.sync();
    expect(early.status.notApplied[0].differences).toMatchObject([{ about: 'attempt', mine: '1', theirs: '2' }]);
    await reapply(early);
    expect(early.status.notApplied).toMatchObject([{ error: { code: 'other_attempt' }, stillApplying: [] }]);
    expect(stored('production')).toMatchObject({ status: 'in_progress', progress: 0 });
  });

  it('shows accounting that the payer has changed', async () => {
    const { admin, phone } = await factory();
    await admin.fill('production');
    await admin.act('production', 'pass');
    for (const type of ['start', 'confirm']) await admin.act('crating', type);
    await admin.sync();
    const accountant = await phone('accounting');
    await accountant.edit('accounting', {
      payment: { invoiceNo: 'I', amount: '1', currency: 'USD' },
      action: { type: 'verify' }
    });
    await admin.engine.submit({ type: 'editUnit', id: 'u1', unitId: 'u1', body: { customer: 'Other' } });
    await admin.sync();
    await accountant.sync();
    expect(accountant.status.notApplied[0].differences).toMatchObject([{ about: 'customer', theirs: 'Other' }]);
  });

  it('can send the rest when a step has been taken by someone else', async () => {
    const { admin, phone, stored } = await factory();
    await admin.act('production', 'fail', 'Dent');
    await admin.sync();
    const tester = await phone('production');
    for (const one of [tester, admin]) await one.act('production', 'retest');
    await tester.fill('production');
    await admin.sync();
    await tester.sync();
    await reapply(tester);
    await tester.engine.sendTheRest(tester.status.notApplied[0]);
    await tester.sync();
    expect([stored('production').progress, tester.status.notApplied[0].edits.length]).toEqual([100, 1]);
  });
});

describe('bad news', () => {
  it('holds the unit although it was stuck behind a conflict', async () => {
    const { server, phone } = await factory();
    const [late, quick] = [await phone('production'), await phone('production')];
    await late.answer('production', 'Data plate', 'true');
    await late.act('production', 'fail', 'Gas leak');
    await quick.fill('production');
    await quick.sync();
    await late.sync();
    expect(server.store.get('unit', 'u1').holds).toMatchObject([{ reason: expect.stringContaining('Gas leak') }]);
    await late.engine.retry(late.status.notApplied[0]);
    await late.sync();
    expect(server.store.get('unit', 'u1')).toMatchObject({ holds: [], stages: { production: { status: 'rejected' } } });
  });

  it('holds the unit when it is passed over a failing answer that was never reapplied', async () => {
    const { server, phone } = await factory();
    const [late, quick] = [await phone('production'), await phone('production')];
    await late.answer('production', 'Insulation', 'false');
    await quick.fill('production');
    await quick.sync();
    await late.sync();
    await quick.act('production', 'pass');
    await quick.sync();
    await late.sync();
    expect(server.store.get('unit', 'u1').holds).toMatchObject([{ reason: expect.stringContaining('Insulation') }]);
  });

  it('is sent even when the phone already knows of the Pass', async () => {
    const { server, admin, phone } = await factory();
    await admin.fill('production');
    await admin.act('production', 'pass');
    await admin.sync();
    const late = await phone('production');
    await late.answer('production', 'Insulation', 'false');
    await late.sync();
    expect([server.store.get('unit', 'u1').holds.length, late.status.notApplied.length]).toEqual([1, 1]);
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
    expect(technician.status.notApplied).toMatchObject([{ error: { code: 'already_taken' }, edits: [{}] }]);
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
    expect(technician.status).toMatchObject({ queued: 0, notApplied: [{ error: { message: 'On hold: Recall' } }] });

    await admin.engine.submit({ type: 'releaseHold', id: 'h1', unitId: 'u1', body: { note: 'Fine' } });
    await admin.sync();
    await technician.engine.retry(technician.status.notApplied[0]);
    await technician.sync();
    expect(statuses()).toEqual(['approved', 'approved']);
  });
});

describe('a refusal', () => {
  it("shows the server's message, rolls the screen back, and keeps the photo until dismissed", async () => {
    const { server, phone } = await factory();
    const tester = await phone('production');
    await tester.answer('production', 'Data plate', 'true');
    await tester.photo('production');
    server.force('forbidden');
    await tester.sync();
    expect(tester.status).toMatchObject({
      queued: 0,
      notApplied: [{ error: { message: 'Your role may not do this' } }]
    });
    expect([tester.task('production').progress, tester.files.size]).toEqual([0, 1]);
    await tester.engine.dismiss(tester.status.notApplied[0].id);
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
    expect([shown.error.code, shown.edits.length, tester.task('production').progress]).toEqual(['restored', 3, 17]);
    await tester.engine.retry(shown);
    await tester.sync();
    expect([stored('production').progress, stored('production').attachments.length]).toEqual([50, 1]);
  });
});
