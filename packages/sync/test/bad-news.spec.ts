import { sayHold } from '@ovens/domain';
import { factory } from './phone';

async function yard(options?) {
  const made = await factory(options);
  const { server, admin } = made;
  const unit = () => server.store.get('unit', 'u1');
  const api = (method, path, body) => server.send({ method, path, body }, admin.session.token);
  const toldToAdmin = async () => {
    await admin.sync();
    return admin.engine.view.list('notification').flatMap(({ code, detail }) => (code === 'held' ? [detail] : []));
  };
  return { ...made, unit, api, toldToAdmin };
}

/** Lets just one request through, as a signal that comes and goes does. */
async function briefContact(phone) {
  const { server } = phone;
  const send = server.send.bind(server);
  server.send = (...request) => ((phone.online = false), send(...request));
  await phone.sync();
  server.send = send;
  phone.online = true;
}

describe('bad news', () => {
  it('lands although a colleague has answered another item, and leaves no hold or notice', async () => {
    const { phone, unit, toldToAdmin } = await yard();
    const [a, b] = [await phone('production'), await phone('production')];
    await a.thenSync(a.fill('production'));
    await b.sync();
    await a.answer('production', 'Insulation', 'false');
    await b.thenSync(b.answer('production', 'Oven temperature', '261'));
    await a.sync();
    await b.sync();
    await expect(b.act('production', 'pass')).rejects.toThrow(/Answered No: Insulation/);
    expect([unit().holds, unit().releasedHolds, await toldToAdmin()]).toEqual([[], [], []]);
  });

  it('stops the oven from the first request that gets through', async () => {
    const { phone, stored, unit } = await yard();
    const [a, b] = [await phone('production'), await phone('production')];
    await a.photo('production');
    await a.answer('production', 'Insulation', 'false');
    await b.fill('production');
    await b.act('production', 'pass');
    await briefContact(a);
    await b.sync();
    expect([stored('production').status, b.unapplied[0].error.code]).toEqual(['in_progress', 'on_hold']);

    await a.sync();
    await a.thenSync(a.engine.reapply(a.unapplied[0]));
    expect([unit().holds, unit().releasedHolds[0].released.landed]).toEqual([[], true]);
  });

  it('is not told once its author has taken it back', async () => {
    const { admin, phone, unit } = await yard();
    const late = await phone('production');
    for (const value of ['false', 'true']) await late.answer('production', 'Insulation', value);
    await admin.fill('production');
    await admin.thenSync(admin.act('production', 'pass'));
    await late.sync();
    expect([unit().holds, late.unapplied.length]).toEqual([[], 1]);
  });

  it("holds the unit after its author's role has changed, in the words of each reader", async () => {
    const { phone, unit, api } = await yard();
    const late = await phone('production', { name: 'Late' });
    await late.act('production', 'fail', 'Gas leak');
    await api('PATCH', `/users/${late.session.profile.id}`, { role: 'dealer', dealerId: 'D-9' });
    await late.sync();
    expect(unit().holds.map((hold) => sayHold(hold, 'es'))).toEqual([
      'Late rechazó el horno en Producción. Motivo: Gas leak'
    ]);
  });

  it("holds the unit after it has moved to another dealer, and the report's only photo stays", async () => {
    const { phone, unit, api } = await yard({ dispatched: true });
    const dealer = await phone('dealer', { dealerId: 'D-1' });
    await dealer.inspect({ condition: 'damaged', notes: 'Dent', attachmentIds: [await dealer.photo('shipping')] });
    await api('PATCH', '/units/u1', { dealerId: 'D-2' });
    await dealer.sync();
    expect(unit().holds).toMatchObject([{ reason: 'Damaged on delivery. Dent' }]);
    expect([dealer.status.notApplied[0].refusedPhotos, dealer.files.size]).toEqual([[], 1]);
  });

  it('is told at once for an oven that is still on its way', async () => {
    const { admin, phone, unit, toldToAdmin } = await yard({ dispatched: true });
    const technician = await phone('technician');
    await technician.thenSync(technician.act('installation', 'stop', 'No gas line'));
    expect(await toldToAdmin()).toEqual([expect.stringContaining('No gas line')]);
    await admin.thenSync(admin.act('shipping', 'deliver'));
    await technician.sync();
    expect(unit()).toMatchObject({ holds: [], stages: { installation: { status: 'rejected' } } });
  });

  describe('found in commissioning with no signal', () => {
    async function leakFound() {
      const made = await yard({ dispatched: true });
      await made.admin.thenSync(made.admin.act('shipping', 'deliver'));
      const technician = await made.phone('technician');
      await technician.fill('installation');
      await technician.act('installation', 'complete');
      await technician.answer('commissioning', 'gas joints', 'false');
      await technician.act('commissioning', 'stop', 'Unsafe');
      return { ...made, technician };
    }

    it('lands on its task, and then blocks the handover of the installation', async () => {
      const { technician, unit } = await leakFound();
      await technician.sync();
      expect([unit().holds, unit().stages.commissioning.status, technician.unapplied]).toEqual([[], 'rejected', []]);
      await expect(technician.sign('installation')).rejects.toMatchObject({
        body: { blockers: [{ code: 'stage_failing' }, { code: 'stage_stopped' }] }
      });
    });

    it('lands too if the phone had not heard of the delivery, and its hold then lifts itself', async () => {
      const { admin, phone, unit } = await yard({ dispatched: true });
      const technician = await phone('technician');
      await technician.fill('installation');
      await technician.act('installation', 'complete');
      await technician.answer('commissioning', 'gas joints', 'false');
      await admin.thenSync(admin.act('shipping', 'deliver'));
      await technician.sync();
      expect([unit().holds, unit().stages.commissioning.failing, technician.unapplied]).toEqual([[], true, []]);
    });

    it('reaches the admins from behind a hold, and outlasts its release', async () => {
      const { technician, unit, api, toldToAdmin } = await leakFound();
      await api('POST', '/units/u1/holds', { id: 'h1', reason: 'Recall' });
      await technician.sync();
      expect((await toldToAdmin()).join()).toMatch(/gas joints.*: No.*Unsafe/);
      await api('POST', '/holds/h1/release', { note: 'Not this one' });
      expect(unit().holds).toHaveLength(2);
    });
  });

  it('does not keep the queue waiting when the server fails to take it', async () => {
    const { server, phone, stored } = await yard();
    const tester = await phone('production');
    await tester.act('production', 'fail', 'Dent');
    server.force('server_error');
    await tester.sync();
    expect(stored('production').status).toBe('rejected');
  });
});
