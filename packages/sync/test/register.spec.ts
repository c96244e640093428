import { groupIdOf } from '@ovens/domain';
import { factory, newId, unitBody } from './phone';

const DAY = 86_400_000;
const dayIn = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
const clockOff = (days) => () => new Date(Date.now() + days * DAY).toISOString();

/** A tester with a finished checklist that names T-1, which is due in this many days. */
async function bench(dueIn, clock = clockOff(0)) {
  const { server, admin, phone, stored } = await factory({ fuel: 'natural' });
  const body = { id: 'i1', tag: 'T-1', name: 'Hipot', dueOn: dayIn(dueIn) };
  await server.send({ method: 'POST', path: '/instruments', body }, admin.session.token);
  const tester = await phone('production');
  tester.now = clock;
  await tester.fill('production');
  await tester.thenSync(tester.answer('production', 'instrument', 'T-1'));
  tester.online = false;
  await tester.start();
  await tester.engine.openUnit('u1');
  return { server, tester, stored };
}
const pass = (tester) => tester.act('production', 'pass');

it('passes an oven that was tested in date, although the phone syncs after the due date', async () => {
  const { server, tester, stored } = await bench(1);
  await pass(tester);
  server.store.now = tester.now = clockOff(9);
  tester.online = true;
  await tester.sync();
  expect(stored('production')).toMatchObject({ result: 'pass', calibration: { instruments: [{ state: 'in_date' }] } });
});

it('stops an overdue instrument with no signal, on a clock that is slow or has been set back', async () => {
  const slow = await bench(-2, clockOff(-30));
  await expect(pass(slow.tester)).rejects.toThrow('Calibration overdue: T-1');
  const setBack = await bench(-2);
  setBack.tester.now = clockOff(-30);
  await expect(pass(setBack.tester)).rejects.toThrow('Calibration overdue: T-1');
});

it('does not stop an instrument that is in date because the phone’s clock is fast', async () => {
  const { tester, stored } = await bench(2, clockOff(400));
  await pass(tester);
  tester.online = true;
  await tester.sync();
  expect(stored('production').result).toBe('pass');
});

it('holds each oven of a recall once, also one that the phone lacks, through a lost reply and a restart', async () => {
  const { server, admin } = await factory();
  await server.send({ method: 'POST', path: '/units', body: { id: 'u2', ...unitBody('SN-2') } }, admin.session.token);
  const body = { reason: 'Bad valves', groupId: groupIdOf({ part: 'L-1' }) };
  const holdAll = () =>
    admin.engine.submitEach(['u1', 'u2'].map((unitId) => ({ type: 'hold', id: newId(), unitId, title: unitId, body })));
  await holdAll();
  server.force('lost_reply');
  await admin.engine.send();
  await admin.start();
  await admin.thenSync(holdAll());
  expect(server.store.list('unit').map(({ holds }) => holds.length)).toEqual([1, 1]);
  expect(admin.status).toMatchObject({ queued: 0, notApplied: [] });
});
