import { ADMIN, Client, ok } from '../support';
import { command, ownStorage, refusal, startProcess, succeed } from '../support/process';

let server;
beforeAll(async () => (server = await startProcess({ ...(await ownStorage()), RATE_LIMIT: 'on' })));

const logIn = async (password) => (await server.anonymous.post('/auth/login', { ...ADMIN, password })).status;

test('an unknown or deactivated account gets no code', async () => {
  const { id, email } = (await server.as('crating')).profile;
  await ok(server.admin.patch(`/users/${id}`, { active: false }));
  expect(await command(server.env, 'reset-password', email)).toEqual(refusal('is deactivated'));
  expect(await command(server.env, 'reset-password', 'who@test.example')).toEqual(refusal('No account has the email'));
});

test('the only admin, locked out by wrong guesses, gets in with a code that works once', async () => {
  for (let guess = 0; guess < 10; guess++) await logIn('forgotten');
  expect(await logIn(ADMIN.password)).toBe(429);

  const [code] = /\w{4}-\w{4}-\w{4}$/m.exec(await succeed(server.env, 'reset-password', ADMIN.email.toUpperCase()));
  expect((await server.admin.get('/me')).status).toBe(401);
  const accept = () => server.anonymous.post('/auth/accept-invite', { ...ADMIN, code, password: 'a new password' });
  const { token } = await ok(accept());
  expect((await ok(new Client(server, token).get('/me'))).role).toBe('admin');
  expect((await accept()).body.code).toBe('bad_code');
});
