import { factory, newId, unitBody } from './phone';

describe('the queue', () => {
  it('shows an answer at once, counts it, keeps it over a restart and clears it on reconnect', async () => {
    const { phone, stored } = await factory();
    const tester = await phone('production');
    tester.online = false;
    await tester.answer('production', 'Earth bond', '0,05');
    await tester.sync();
    await tester.start();
    expect(tester.status.queued).toBe(1);
    expect(tester.item('production', 'Earth bond').value).toBe('0.05');
    expect(tester.engine.view.counts()).toMatchObject([{ pending: 0, in_progress: 1 }]);

    tester.online = true;
    await tester.sync();
    expect([tester.status.queued, stored('production').progress]).toEqual([0, 17]);
  });

  it('refuses on the phone what the server would, and queues nothing', async () => {
    const tester = await (await factory()).phone('production');
    await expect(tester.act('production', 'pass')).rejects.toMatchObject({ body: { code: 'item_unanswered' } });
    await expect(tester.answer('production', 'Earth bond', '1,250')).rejects.toThrow('could be 1250 or 1.25.');
    expect(tester.status.queued).toBe(0);
  });

  it("refuses a dealer's damage report that has no photo, as the server would", async () => {
    const dealer = await (await factory({ dispatched: true })).phone('dealer', { dealerId: 'D-1' });
    await expect(dealer.inspect({ condition: 'damaged' })).rejects.toThrow('needs at least one photo');
    expect(dealer.status.queued).toBe(0);
  });

  it('sends neighbouring answers together, and leaves the rows that did not change as they were', async () => {
    const tester = await (await factory()).phone('production');
    await tester.fill('production');
    const shown = tester.task('production').items;
    await tester.sync();
    expect(tester.requests.filter(({ method }) => method === 'PATCH')).toHaveLength(1);
    expect(tester.task('production').items).toBe(shown);
  });

  it('costs one request for an answer, and a colleague needs none to see it', async () => {
    const { server, phone } = await factory();
    const tester = await phone('production');
    await tester.thenSync(tester.answer('production', 'Data plate', 'true'));
    const colleague = await phone('production');
    const send = server.send.bind(server);
    const replies = [];
    server.send = async (...request) => replies[replies.push(await send(...request)) - 1];
    await tester.answer('production', 'Insulation', 'true');
    await tester.engine.send();
    expect(replies).toMatchObject([{ body: { changes: [], patch: {} } }]);

    const { patch } = replies[0].body;
    expect(await colleague.engine.receive({ ...patch, seq: patch.seq + 9, after: patch.seq })).toBe(false);
    expect(await colleague.engine.receive(patch)).toBe(true);
    await colleague.start();
    await colleague.engine.openUnit('u1');
    expect(colleague.task('production')).toEqual(tester.task('production'));
    expect(colleague.item('production', 'Insulation').value).toBe('true');
  });

  it('ends at 251 when the reply to 248 is lost and the person corrects it', async () => {
    const { server, phone, stored } = await factory();
    const tester = await phone('production');
    await tester.answer('production', 'Oven temperature', '248');
    await tester.engine.tellBadNews();
    server.force('lost_reply');
    await tester.sync();
    await tester.answer('production', 'Oven temperature', '251');
    await tester.sync();
    expect(tester.status).toMatchObject({ queued: 0, notApplied: [] });
    expect(stored('production')).toMatchObject({
      version: 3,
      items: expect.arrayContaining([expect.objectContaining({ value: '251' })])
    });
  });

  it.each([[['lost_reply']], [['timeout']], [['server_error', 'hotel_wifi']]])(
    'files one inspection through %j',
    async (faults) => {
      const { server, phone, stored } = await factory({ dispatched: true });
      const dealer = await phone('dealer', { dealerId: 'D-1' });
      await dealer.inspect();
      for (const fault of faults) {
        server.force(fault);
        await dealer.sync();
        expect(dealer.status.queued).toBe(1);
      }
      await dealer.sync();
      expect(dealer.status).toMatchObject({ queued: 0, notApplied: [], trouble: null });
      expect([stored('shipping').inspections.length, stored('installation').reach]).toEqual([1, 'reached']);
    }
  );

  it('keeps the session through a network error, and the queue through a 401', async () => {
    const { server, phone, stored } = await factory();
    const tester = await phone('production');
    for (const label of ['Data plate', 'Insulation', 'Heat system', 'Safety'])
      await tester.answer('production', label, 'true');
    await tester.photo('production');
    server.force('timeout');
    await tester.sync();
    expect(tester.status).toMatchObject({ signedOut: null, queued: 5 });
    server.store.sessions.delete(tester.session.token);
    await tester.sync();
    expect(tester.status).toMatchObject({ signedOut: { code: 'unauthorized' }, queued: 5 });

    const body = { email: tester.session.profile.email, password: 'fake-password' };
    tester.session = (await server.send({ method: 'POST', path: '/auth/login', body })).body;
    await (await tester.start()).sync();
    expect([stored('production').progress, stored('production').attachments.length]).toEqual([67, 1]);
  });

  it('lets other units, and a hold, past an edit that is stuck', async () => {
    const { server, admin } = await factory();
    await admin.edit('production', { notes: 'first' });
    await admin.edit('production', { notes: 'second' });
    await admin.engine.submit({ type: 'hold', id: newId(), unitId: 'u1', body: { reason: 'Gas' } });
    await admin.engine.submit({ type: 'createUnit', id: 'u2', unitId: 'u2', body: unitBody('SN-2') });
    server.force('server_error');
    await admin.sync();
    expect(admin.engine.waiting().map(([, wait]) => wait.for)).toEqual(['retry', 'earlier']);
    expect([server.store.get('unit', 'u1').holds.length, server.store.get('unit', 'u2').serial]).toEqual([1, 'SN-2']);

    await admin.engine.setAside(admin.engine.waiting()[0][0]);
    expect(admin.status).toMatchObject({ queued: 0, notApplied: [{ entries: [{ error: { code: 'set_aside' } }] }] });
    await admin.engine.retry(admin.status.notApplied[0]);
    await admin.sync();
    expect(server.store.get('task', 'u1~production')).toMatchObject({ notes: 'second', version: 3 });
  });

  it('finds a duplicate serial before it is queued', async () => {
    const { admin } = await factory();
    const twin = { type: 'createUnit', id: 'u2', unitId: 'u2', body: unitBody(' sn-1 ') };
    await expect(admin.engine.submit(twin)).rejects.toMatchObject({ body: { code: 'serial_taken' } });
  });
});

describe('photos', () => {
  it('hold back nothing that does not need them', async () => {
    const { server, phone, stored } = await factory();
    const tester = await phone('production');
    await tester.photo('production');
    await tester.act('production', 'fail', 'Dent');
    expect(tester.task('production').attachments).toMatchObject([{ pending: true }]);
    server.force('upload');
    await tester.sync();
    expect([stored('production').status, tester.status.queued]).toEqual(['rejected', 1]);
    await tester.sync();
    expect(stored('production').attempts[0].attachments).toMatchObject([{ pending: false }]);
  });

  it('hold back the handover whose signature has not arrived', async () => {
    const { server, admin, stored } = await factory({ dispatched: true });
    await admin.act('shipping', 'deliver');
    await admin.fill('installation');
    await admin.act('installation', 'complete');
    await admin.sync();
    await admin.sign('installation');
    server.force('upload');
    await admin.sync();
    expect(admin.engine.waiting().map(([, wait]) => wait.for)).toEqual(['retry', 'photo']);
    await admin.sync();
    expect(stored('installation').status).toBe('approved');
  });

  it('that are refused leave the report, which can go without them', async () => {
    const { phone, stored } = await factory({ dispatched: true });
    const dealer = await phone('dealer', { dealerId: 'D-1' });
    const attachmentIds = [await dealer.photo('shipping', {}, 'dent.jpg'), await dealer.photo('shipping')];
    await dealer.inspect({ condition: 'damaged', attachmentIds });
    dealer.files.delete(attachmentIds[0]);
    await dealer.sync();
    expect(dealer.unapplied[0].error.message).toContain('dent.jpg');
    await dealer.engine.retryWithoutPhotos(dealer.status.notApplied[0]);
    await dealer.sync();
    expect(stored('shipping').inspections).toMatchObject([{ attachmentIds: [attachmentIds[1]] }]);
  });
});
