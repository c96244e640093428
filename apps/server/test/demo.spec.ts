import { stateOf, STAGES, tripsAmong } from '@ovens/domain';
import { emailOf, PEOPLE } from '../src/demo/cast';
import { seedDemo } from '../src/demo/seed';
import { SIGHTS } from '../src/demo/tour';
import { ok, startServer } from './support';

test('the demo factory has a login for every role, and ovens in every state', async () => {
  const server = await startServer({ ADMIN_EMAIL: '', ADMIN_PASSWORD: '' });
  try {
    await seedDemo(server.app, 'demo-password');
    const clients = await Promise.all(
      Object.keys(PEOPLE).map((login) => server.signIn(emailOf(login), 'demo-password'))
    );
    expect(new Set(clients.map(({ profile }) => profile.role)).size).toBe(8);

    const admin = clients.find(({ profile }) => profile.role === 'admin');
    const units = await admin.all('/units');
    const states = new Set(units.flatMap((unit) => STAGES.map((stage) => `${stage} ${stateOf(unit, stage)}`)));
    expect(units.length).toBeGreaterThan(55);
    expect([...states]).toEqual(
      expect.arrayContaining([
        ...STAGES.map((stage) => `${stage} pending`),
        ...['production rejected', 'crating in_progress', 'accounting rejected', 'shipping dispatched'],
        ...[
          'shipping awaiting_inspection',
          'installation stopped',
          'installation awaiting_handover',
          'commissioning approved'
        ]
      ])
    );
    expect(units.flatMap(({ holds }) => holds.map(({ source }) => source)).sort()).toEqual(['damage', 'staff']);
    expect(units.every(({ updatedAt }) => updatedAt < new Date().toISOString())).toBe(true);
    const trips = tripsAmong(units).filter(({ day }) => day);
    expect(new Set(trips.map(({ day }) => day)).size).toBe(5);
    expect(trips.filter(({ jobs }) => jobs.length === 3)).toHaveLength(1);
    expect(trips.filter(({ isReturn }) => isReturn)).toHaveLength(1);

    const oven = (serial) => units.find((unit) => unit.serial === serial);
    const recalled = await admin.all(`/units?part=${SIGHTS.lot}`);
    expect(new Set(recalled.map(({ delivery }) => delivery?.status ?? 'crating'))).toEqual(
      new Set(['crating', 'queued', 'dispatched'])
    );
    expect(stateOf(oven(SIGHTS.untested), 'production')).toBe('pending');
    const load = units.flatMap(({ delivery }) => (delivery?.trackingNo === SIGHTS.load ? delivery.dispatchedAt : []));
    expect(load).toEqual(Array(4).fill(load[0]));
    expect(oven(SIGHTS.undecidedDamage).damageCases).toMatchObject([{ decision: null }]);
    expect(oven(SIGHTS.filedClaim).damageCases).toMatchObject([{ filedOn: expect.any(String) }]);
    const { items: instruments } = await ok(admin.get('/instruments'));
    const overdue = instruments.filter(({ dueOn }) => dueOn < new Date().toISOString().slice(0, 10));
    expect(overdue).toMatchObject([{ tag: SIGHTS.overdueInstrument }]);
    expect((await ok(admin.get('/recipes?q=neapol'))).items).toMatchObject([{ title: 'Neapolitan bake' }]);
  } finally {
    await server.stop();
  }
}, 180_000);
