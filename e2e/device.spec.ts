import { ok, Phone, until, withFactory } from './support';

const factory = withFactory();

it('shares one queue between two tabs, and sends each edit once', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' });
  const left = await factory.phoneOf('production');
  await left.openTask('Production', 'SN-1');
  await left.goOffline();
  const right = new Phone(await left.page.context().newPage(), factory.server);
  await right.page.goto(left.page.url());
  await right.answer('Data plate', 'Yes');
  await left.answer('Insulation', 'Yes');
  for (const tab of [left, right]) await tab.sees('2 of 6 required');

  await left.goOnline();
  for (const tab of [left, right]) await tab.synced();
  const history = await factory.server.admin.all(`/units/${oven.id}/history`);
  expect(history.filter(({ code }) => code === 'answered')).toHaveLength(2);
});

it('returns to Sign-in on a 401, and sends the queue after the next sign-in', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' });
  const tester = await factory.phoneOf('production');
  const { id, email } = (await factory.server.as('production')).profile;
  await tester.openTask('Production', 'SN-1');
  await tester.goOffline();
  await tester.answer('Data plate', 'Yes');
  for (const active of [false, true]) await ok(factory.server.admin.patch(`/users/${id}`, { active }));
  await tester.goOnline();
  await tester.signIn(email);
  await until(async () => (await oven.task('production')).progress > 0);
  expect((await oven.task('production')).version).toBe(2);
});

it('files one inspection when the server saves it but answers only after the timeout', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' }, 'dispatch');
  const shipper = await factory.phoneOf('shipping');
  let tries = 0;
  await shipper.page.context().route('**/inspections', (route) => (tries++ ? route.continue() : route.fetch()));
  await shipper.openTask('Shipping', 'SN-1');
  await shipper.tap('File inspection');
  for (const label of ['Serial number matches', 'Every piece', 'Crate is upright, dry'])
    await shipper.answer(label, 'Yes');
  await shipper.choose('OK');
  await shipper.type('Receiver’s name', 'Receiver');
  await shipper.confirm('Submit report');
  await until(() => tries === 1);
  await shipper.synced();
  expect(tries).toBe(2);
  expect((await oven.task('shipping')).inspections).toMatchObject([{ onBehalf: true }]);
});

it('says that a dispatch queued offline is not cleared to leave, and why it waits', async () => {
  await factory.server.oven({ serial: 'SN-1' }, 'verify');
  const shipper = await factory.phoneOf('shipping');
  await shipper.openTask('Shipping', 'SN-1');
  await shipper.goOffline();
  await shipper.type('Carrier', 'Freight Co');
  await shipper.type('Tracking number', 'TRK1234');
  await shipper.confirm('Confirm dispatch');
  await shipper.page
    .getByRole('dialog')
    .getByText(/^The server has not confirmed this dispatch/)
    .waitFor();
  await shipper.tap('Understood');
  await shipper.seesButton(/^SN-1.*Not cleared to leave until synced/);
  await shipper.tap('3 edits waiting to sync');
  expect(await shipper.text(/^No connection to the server/).isVisible()).toBe(true);
});

it.each([500, 502])('shows when it last synced, and no ticked cloud, while the server answers %i', async (status) => {
  const tester = await factory.phoneOf('production');
  await tester.tap('Everything is synced');
  const isPull = ({ pathname }) => pathname === '/sync';
  await tester.page.context().route(isPull, (route) => route.fulfill({ status, body: 'Bad gateway' }));
  await tester.tap('Sync now');
  await tester.seesButton(/^Sync · Last synced \d\d:\d\d$/);
  await tester.sees(/^Last synced \d\d:\d\d$/);
  await tester.seesNo('Everything is synced');
  await tester.page.context().unroute(isPull);
  await tester.synced();
});

it('opens by itself for an account that gets its role, and clears the push token with the toggle', async () => {
  const phone = await factory.phoneOf('nobody');
  const client = await factory.server.as('nobody');
  const pushToken = async () => (await ok(client.get('/me'))).pushToken;
  await ok(factory.server.admin.patch(`/users/${client.profile.id}`, { role: 'crating' }));
  await phone.seesButton(/^Crating: Pending 0/);
  await until(pushToken);
  await phone.tab('Settings');
  await phone.press('switch', 'Notifications');
  await until(async () => (await pushToken()) === null);
  expect(await phone.find('switch', 'Notifications').isChecked()).toBe(false);
});

it("speaks Spanish, the server's refusals and numbers included", async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' });
  await ok(oven.answer('production', 'Earth bond', '0.05'));
  await factory.server.as('production');
  const phone = await factory.blankPhone({ locale: 'es-ES' });
  await phone.type('Correo', 'production@test.example');
  await phone.type('Contraseña', 'wrong-password');
  await phone.tap('Iniciar sesión');
  await phone.sees('El correo o la contraseña no son correctos');
  await phone.type('Contraseña', 'test-password');
  await phone.tap('Iniciar sesión');
  await phone.tap(/^SN-1 En curso/);
  expect(await phone.valueOf(/^Earth bond/)).toBe('0,05');
});
