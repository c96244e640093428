import { SMTPServer } from 'smtp-server';
import { AuthService } from '../src/auth/auth.service';
import { Database } from '../src/shared/database/database';
import { RATES } from '../src/shared/limits/rate-limits';
import { ADMIN, Client, ok, PASSWORD, startServer, until } from './support';

let server;
afterEach(() => server.stop());

const logIn = (email, password, headers?) => server.anonymous.post('/auth/login', { email, password }, headers);
const accept = (email, code, password = PASSWORD) =>
  server.anonymous.post('/auth/accept-invite', { email, code, password });
const statusOf = async (client) => (await client.get('/me')).status;

test('with no admin named, a one-time code makes the first', async () => {
  server = await startServer({ ADMIN_EMAIL: '', ADMIN_PASSWORD: '' });
  const code = await server.app.get(AuthService).pendingSetupCode();
  const setUp = (email, given) =>
    server.anonymous.post('/auth/setup', { email, name: 'First', password: PASSWORD, code: given });
  expect((await setUp('a@test.example', 'AAAA-AAAA-AAAA')).body.code).toBe('bad_code');
  const rivals = await Promise.all([setUp('a@test.example', code), setUp('b@test.example', code)]);
  expect(rivals.map(({ body }) => body.profile?.role ?? body.code).sort()).toEqual(['admin', 'bad_code']);
  expect(await server.app.get(AuthService).pendingSetupCode()).toBeUndefined();
});

describe('accounts', () => {
  beforeEach(async () => (server = await startServer()));

  test('an invite code works once, however it is typed, and for seven days', async () => {
    const invited = await ok(
      server.admin.post('/users', { email: ' New@Test.Example ', role: 'crating', dealerId: 'D-1' })
    );
    expect(invited).toMatchObject({ email: 'new@test.example', invited: true, dealerId: null, mail: 'off' });
    expect((await server.admin.post('/users', { email: 'NEW@test.example' })).body.code).toBe('email_taken');
    expect((await logIn(invited.email, PASSWORD)).status).toBe(401);
    expect((await accept(ADMIN.email, invited.inviteCode)).body.code).toBe('bad_code');
    expect((await accept(invited.email, invited.inviteCode, 'short')).body.code).toBe('password_short');
    const typed = invited.inviteCode.toLowerCase().replaceAll('-', ' ');
    expect((await ok(accept('NEW@test.example', typed))).profile).toMatchObject({ role: 'crating', active: true });
    expect((await accept(invited.email, typed)).body.code).toBe('bad_code');

    const slow = await ok(server.admin.post('/users', { email: 'slow@test.example' }));
    const database = server.app.get(Database);
    const { codeExpiresAt } = await database.reader
      .selectFrom('users')
      .selectAll()
      .where('id', '=', slow.id)
      .executeTakeFirst();
    expect((Date.parse(codeExpiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
    await database.write(({ db }) =>
      db
        .updateTable('users')
        .set({ codeExpiresAt: new Date(Date.now() - 1).toISOString() })
        .execute()
    );
    expect((await accept(slow.email, slow.inviteCode)).body.code).toBe('bad_code');
  });

  test('sign-in answers alike for a stranger, a wrong password and a deactivated account', async () => {
    const { profile } = await server.as('crating');
    await ok(server.admin.patch(`/users/${profile.id}`, { active: false }));
    const replies = [
      await logIn('stranger@test.example', PASSWORD),
      await logIn(ADMIN.email, 'wrong'),
      await logIn(profile.email, PASSWORD)
    ];
    for (const { status, body } of replies)
      expect([status, body]).toEqual([401, { code: 'bad_credentials', message: 'The email or password is wrong' }]);
  });

  test('a token outlives a restart, and no altered one is taken', async () => {
    await server.restart();
    expect(await statusOf(server.admin)).toBe(200);
    const [, payload, signature] = server.admin.token.split('.');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`;
    for (const token of ['x', unsigned, server.admin.token.replace(signature, 'A'.repeat(43))])
      expect(await statusOf(new Client(server, token))).toBe(401);
    expect((await server.anonymous.get(`/events?token=${server.admin.token}`)).status).toBe(401);
  });

  test('signing out ends that session and its stream, and clears the push token', async () => {
    const [phone, tablet] = [await server.as('crating'), await server.signIn('crating@test.example')];
    expect(await ok(phone.patch('/me', { pushToken: 'push-1', role: 'admin' }))).toMatchObject({
      pushToken: 'push-1',
      role: 'crating'
    });
    const [ending, staying] = [await phone.listen(), await tablet.listen()];
    await ok(phone.post('/auth/logout'));
    await until(() => ending.ended && staying.pokes > 0);
    expect([await statusOf(phone), staying.ended, (await ok(tablet.get('/me'))).pushToken]).toEqual([401, false, null]);
  });

  test('changing the password ends the other sessions', async () => {
    const [phone, tablet] = [await server.as('crating'), await server.signIn('crating@test.example')];
    const password = 'é'.repeat(36);
    expect((await phone.post('/me/password', { currentPassword: 'wrong', password })).body.code).toBe('wrong_password');
    await ok(phone.post('/me/password', { currentPassword: PASSWORD, password }));
    expect([await statusOf(phone), await statusOf(tablet)]).toEqual([200, 401]);
    const tries = [PASSWORD, `${password}x`, password].map((typed) => logIn('crating@test.example', typed));
    expect((await Promise.all(tries)).map(({ status }) => status)).toEqual([401, 401, 200]);
  });

  test('a reset ends the sessions, the streams and the old password', async () => {
    const phone = await server.as('crating');
    const stream = await phone.listen();
    const { email, inviteCode } = await ok(server.admin.post(`/users/${phone.profile.id}/reset`));
    await until(() => stream.ended);
    expect([await statusOf(phone), (await logIn(email, PASSWORD)).status]).toEqual([401, 401]);
    await ok(accept(email, inviteCode, 'a-new-password'));
    expect((await logIn(email, 'a-new-password')).status).toBe(200);
  });

  test('deactivation ends sessions for good, and a change of role holds from the next request', async () => {
    const phone = await server.as('crating');
    const edit = (changes) => ok(server.admin.patch(`/users/${phone.profile.id}`, changes));
    await edit({ role: 'dealer', dealerId: 'D-1' });
    expect((await phone.get('/recipes')).status).toBe(403);
    const stream = await phone.listen();
    await edit({ active: false });
    await until(() => stream.ended);
    await edit({ active: true });
    expect(await statusOf(phone)).toBe(401);
  });

  test('the last admin cannot be removed, not even by two admins at once', async () => {
    const path = `/users/${server.admin.profile.id}`;
    await ok(server.admin.post('/users', { email: 'invited@test.example', role: 'admin' }));
    for (const reply of [
      server.admin.patch(path, { active: false }),
      server.admin.patch(path, { role: null }),
      server.admin.post(`${path}/reset`)
    ]) {
      expect((await reply).body.code).toBe('last_admin');
    }
    const second = await server.as('second', { role: 'admin' });
    const replies = await Promise.all([
      second.patch(path, { role: 'crating' }),
      server.admin.patch(`/users/${second.profile.id}`, { role: 'crating' })
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

test('an invite is mailed once, and a mail failure is shown with the code', async () => {
  const letters = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown') ? new Error('No such mailbox') : undefined),
    onData: (stream, _session, done) =>
      stream.toArray().then((chunks) => done(void letters.push(Buffer.concat(chunks).toString())))
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  server = await startServer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    PUBLIC_URL: 'https://ovens.example/'
  });
  const invite = (name) =>
    ok(server.admin.post('/users', { email: `${name}@test.example` }, { 'idempotency-key': name }));

  const sent = await invite('new');
  expect([sent.mail, await invite('new'), letters.length]).toEqual(['sent', sent, 1]);
  for (const text of ['To: new@test.example', sent.inviteCode, 'https://ovens.example/app/'])
    expect(letters[0]).toContain(text);
  expect(await invite('unknown')).toMatchObject({
    mail: 'failed',
    mailError: expect.stringContaining('No such mailbox')
  });

  await new Promise((resolve) => smtp.close(resolve));
  const unsent = await invite('later');
  expect([unsent.mail, (await accept(unsent.email, unsent.inviteCode)).status]).toEqual(['failed', 200]);
});

describe('rate limits', () => {
  const from = (address) => ({ 'x-forwarded-for': address });
  const guess = (email, count, headers?) =>
    Promise.all(Array.from({ length: count }, () => logIn(email, 'wrong', headers)));

  test('guessing at one account does not lock out the factory behind the same address', async () => {
    server = await startServer({ RATE_LIMIT: 'on' });
    const { profile } = await server.as('crating');
    for (const email of [profile.email, 'stranger@test.example']) {
      expect((await guess(email, 30)).filter(({ status }) => status === 429).length).toBeGreaterThan(10);
    }
    const refused = await logIn(profile.email, PASSWORD, from('192.0.2.1'));
    expect([refused.status, refused.body.code, Number(refused.headers.get('retry-after')) > 0]).toEqual([
      429,
      'rate_limited',
      true
    ]);
    const shift = await Promise.all(Array.from({ length: 15 }, () => logIn(ADMIN.email, PASSWORD)));
    expect(shift.map(({ status }) => status)).toEqual(Array(15).fill(200));
  });

  test('behind a trusted proxy, a guesser elsewhere does not lock the owner out', async () => {
    server = await startServer({ RATE_LIMIT: 'on', TRUST_PROXY: '1' });
    await guess(ADMIN.email, 12, from('192.0.2.1'));
    expect((await logIn(ADMIN.email, PASSWORD, from('192.0.2.7, 192.0.2.1'))).status).toBe(429);
    expect((await logIn(ADMIN.email, PASSWORD, from('192.0.2.2'))).status).toBe(200);
  });

  test('one user’s flood is refused, and others carry on', async () => {
    const limit = jest.replaceProperty(RATES.requests, 'points', 20);
    server = await startServer({ RATE_LIMIT: 'on' }).finally(() => limit.restore());
    const flooder = await server.as('crating');
    const statuses = await Promise.all(Array.from({ length: 25 }, () => statusOf(flooder)));
    expect([statuses.filter((status) => status === 429).length, await statusOf(server.admin)]).toEqual([5, 200]);
  });
});
