import { ADMIN, ok, PASSWORD, startServer } from '../../test/support';
import { AuthService } from './auth.service';

const CHICAGO = { timeZone: 'America/Chicago', region: 'US' };
const MADRID = { timeZone: 'Europe/Madrid', region: 'ES' };

let server;
afterEach(() => server.stop());

const signIn = (device, email = ADMIN.email) =>
  ok(server.anonymous.post('/auth/login', { email, password: PASSWORD, device }));
const settings = () => ok(server.admin.get('/settings'));

it('takes zone and paper from the device that sets up the first admin, and from no later one', async () => {
  server = await startServer({ ADMIN_EMAIL: '', ADMIN_PASSWORD: '' });
  const code = await server.app.get(AuthService).pendingSetupCode();
  await ok(server.anonymous.post('/auth/setup', { ...ADMIN, name: 'Admin', code, device: CHICAGO }));
  server.admin = await server.signIn(ADMIN.email);
  await signIn(MADRID);
  expect(await settings()).toMatchObject({ timeZone: 'America/Chicago', paper: 'letter' });
});

it('waits for the first sign-in of an admin who came from the environment, and ignores an unknown zone', async () => {
  server = await startServer();
  const { timeZone } = await settings();
  await signIn(MADRID, (await server.as('dealer')).profile.email);
  await signIn({ timeZone: 'Nowhere/Land', region: 'mx' });
  expect(await settings()).toMatchObject({ timeZone, paper: 'letter' });
});

it.each([
  ['an admin has chosen', () => ok(server.admin.patch('/settings', { timeZone: 'Asia/Tokyo' }))],
  ['there are ovens', () => server.oven()]
])('changes nothing once %s', async (_when, prepare) => {
  server = await startServer();
  await prepare();
  const before = await settings();
  await signIn(CHICAGO);
  expect(await settings()).toEqual(before);
});
