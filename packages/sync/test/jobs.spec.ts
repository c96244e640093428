import { jobOf } from '@ovens/domain';
import { factory } from './phone';

const onUnit = (phone, type, body, id = 'u1') => phone.engine.submit({ type, id, unitId: 'u1', body });
const jobOn = (phone) => jobOf(phone.engine.view.unit('u1'));

/** A delivered oven whose technician has done all but the signature, and has sent it. */
async function atTheSite() {
  const world = await factory({ dispatched: true });
  await world.admin.thenSync(world.admin.act('shipping', 'deliver'));
  const technician = await world.phone('technician');
  await technician.fill('installation');
  await technician.act('installation', 'complete');
  await technician.fill('commissioning');
  await technician.thenSync(onUnit(technician, 'addOpenItem', { text: 'Crumb trya' }, 'tray'));
  await world.admin.sync();
  return { ...world, technician };
}

it('plans an oven that is still on its way, and shows a late plan as a clash that can be reapplied', async () => {
  const { admin, phone } = await factory({ dispatched: true });
  const technician = await phone('technician');
  await onUnit(technician, 'planVisit', { visitOn: '2027-03-02' });
  await admin.thenSync(onUnit(admin, 'planVisit', { visitOn: '2027-03-01' }));
  await technician.sync();
  expect(jobOn(technician).day).toBe('2027-03-01');
  expect(technician.unapplied).toMatchObject([{ state: 'clash' }]);

  await technician.thenSync(technician.engine.reapply(technician.unapplied[0]));
  await admin.sync();
  expect([jobOn(admin).day, technician.unapplied]).toEqual(['2027-03-02', []]);
});

it('makes and plans a return visit with no signal, behind the signature that it comes from', async () => {
  const { admin, technician } = await atTheSite();
  await onUnit(technician, 'correctOpenItem', { text: 'Crumb tray' }, 'tray');
  await technician.sign('commissioning');
  expect(jobOn(technician)).toMatchObject({ stage: null, assigneeName: 'technician' });
  await technician.thenSync(onUnit(technician, 'planReturn', { returnBy: '2030-01-07' }));
  await admin.sync();
  expect(technician.status).toMatchObject({ queued: 0, notApplied: [] });
  expect(jobOn(admin)).toMatchObject({ day: '2030-01-07', unit: { openItems: [{ text: 'Crumb tray' }] } });
});

it('keeps a signature that was taken before the office corrected an open item', async () => {
  const { admin, technician, stored } = await atTheSite();
  await technician.sign('commissioning');
  await admin.thenSync(onUnit(admin, 'correctOpenItem', { text: 'Crumb tray' }, 'tray'));
  await technician.sync();
  expect([stored('commissioning').status, technician.unapplied]).toEqual(['approved', []]);
});

it('brings an oven that was finished years ago back to every technician, for as long as an item is open', async () => {
  const { server, admin, phone, technician } = await atTheSite();
  await onUnit(technician, 'closeOpenItem', { note: 'Fitted' }, 'tray');
  await technician.thenSync(technician.sign('commissioning'));
  server.store.put('unit', 'u1', { ...server.store.get('unit', 'u1'), finishedAt: '2020-01-01T00:00:00.000Z' });
  const colleague = await phone('technician');
  await colleague.engine.tidy();
  expect(colleague.engine.view.unit('u1')).toBeUndefined();

  await admin.sync();
  await admin.thenSync(onUnit(admin, 'addOpenItem', { text: 'Door seal' }, 'seal'));
  await colleague.sync();
  for (const { engine } of [colleague, await phone('technician')]) {
    await engine.tidy();
    expect(jobOf(engine.view.unit('u1'))).toMatchObject({ stage: null, assigneeId: null });
    await engine.openUnit('u1');
    expect(engine.isReadyOffline('u1')).toBe(true);
  }
});
