import { FakeServer } from '@ovens/fake';
import { SMTPServer } from 'smtp-server';
import { Mailer } from '../src/shared/mail/mailer';
import { ok, PASSWORD, startServer, until } from './support';
import { sendTo } from './support/transport';

const BACKENDS = {
  async fake() {
    const server = new FakeServer();
    const { token } = server.addUser({ email: 'admin@test.example', name: 'Admin', role: 'admin' });
    return { send: (request, as) => server.send(request, as), token, stop() {} };
  },
  async server() {
    const server = await startServer();
    return { send: sendTo(server), token: server.admin.token, stop: () => server.stop() };
  }
};

describe.each(Object.keys(BACKENDS))('admins on the %s', (name) => {
  let backend, admin;
  const clientOf = (token?) => (line, body?) => {
    const [method, path, search] = line.split(/[ ?]/);
    return backend.send({ method, path, query: Object.fromEntries(new URLSearchParams(search)), body }, token);
  };
  const accept = (email, code) => clientOf()('POST /auth/accept-invite', { email, code, password: PASSWORD });
  const invite = (email, role = 'crating') => ok(admin('POST /users', { email, role }));
  const changed = (items, index, fields) => items.with(index, { ...items[index], ...fields });

  beforeAll(async () => {
    backend = await BACKENDS[name]();
    admin = clientOf(backend.token);
  });
  afterAll(() => backend.stop());

  test('two saves of a template both stand, and only a real clash is refused', async () => {
    const was = await ok(admin('GET /templates/production'));
    const save = (items, more = { was }) =>
      admin('PUT /templates/production', { items, revision: was.revision, ...more });
    const at = was.items.findIndex(({ min, max }) => min != null && max != null);
    const { min, max } = was.items[at];
    await ok(save(changed(was.items, at, { max: max + 1 })));
    const both = await ok(save([...was.items, { label: 'Door gap', kind: 'bool', required: false }]));
    expect([both.revision, both.items[at].max, both.items.at(-1).label]).toEqual([3, max + 1, 'Door gap']);

    expect(await save(changed(was.items, at, { max: max + 2, help: 'Lost?' }))).toMatchObject({
      status: 409,
      body: {
        changedBy: { name: 'Admin' },
        clashes: [{ field: 'max', mine: { max: max + 2 }, theirs: { max: max + 1 } }]
      }
    });
    expect((await save(was.items, {})).body).toMatchObject({ code: 'stale', current: { revision: 3 } });
    await ok(admin('PUT /templates/production', { items: changed(both.items, at, { max: min }) }));
    expect((await save(changed(was.items, at, { min: max }))).body.code).toBe('min_above_max');
    expect((await ok(admin('GET /templates/production'))).revision).toBe(4);
  });

  test('a new variant joins the one that a colleague made meanwhile', async () => {
    const was = await ok(admin('GET /templates/crating'));
    const add = (label) =>
      ok(
        admin('PUT /templates/crating?model=Deck', {
          was,
          items: [{ label, kind: 'bool', required: true }, ...was.items]
        })
      );
    await add('Theirs');
    const labels = (await add('Mine')).items.map(({ label }) => label);
    expect(labels).toEqual(['Theirs', 'Mine', ...was.items.map(({ label }) => label)]);
  });

  test('settings and users merge by field', async () => {
    const { id } = await invite('merge@test.example');
    await ok(admin('PATCH /settings', { companyName: 'Theirs', was: { companyName: '' } }));
    expect(await ok(admin('PATCH /settings', { claimBusinessDays: 3, was: { claimBusinessDays: 5 } }))).toMatchObject({
      companyName: 'Theirs',
      claimBusinessDays: 3,
      timeZone: expect.any(String)
    });
    expect(await admin('PATCH /settings', { companyName: 'Mine', was: { companyName: '' } })).toMatchObject({
      status: 409,
      body: { fields: ['companyName'], current: { companyName: 'Theirs' } }
    });

    await ok(admin(`PATCH /users/${id}`, { role: 'shipping', was: { role: 'crating' } }));
    const renamed = await ok(admin(`PATCH /users/${id}`, { name: 'Named', was: { name: 'merge@test.example' } }));
    expect(renamed).toMatchObject({ role: 'shipping', name: 'Named' });
    const { status, body } = await admin(`PATCH /users/${id}`, { role: 'dealer', was: { role: 'crating' } });
    expect([status, body.fields, body.current]).toEqual([409, ['role'], renamed]);
  });

  test('a mistyped address is corrected until the invite is taken, and its code ends', async () => {
    const { id, inviteCode } = await invite('tpyo@test.example');
    const correct = (email) => admin(`PATCH /users/${id}`, { email });
    expect((await correct('admin@test.example')).body.code).toBe('email_taken');
    expect(await ok(correct(' Typo@test.example'))).toMatchObject({
      email: 'typo@test.example',
      name: 'typo@test.example'
    });
    for (const email of ['tpyo@test.example', 'typo@test.example'])
      expect((await accept(email, inviteCode)).body.code).toBe('bad_code');
    await ok(accept('typo@test.example', (await ok(admin(`POST /users/${id}/reset`))).inviteCode));
    expect((await correct('other@test.example')).body.code).toBe('email_in_use');
    await ok(correct('typo@test.example'));
  });

  test('a deactivated person gets no code, and is told why an earlier one does not work', async () => {
    const { id, email, inviteCode } = await invite('gone@test.example');
    await ok(admin(`PATCH /users/${id}`, { active: false }));
    expect((await admin(`POST /users/${id}/reset`)).body.code).toBe('activate_first');
    expect((await accept(email, 'WRONG')).body.code).toBe('bad_code');
    expect((await accept(email, inviteCode)).body.code).toBe('deactivated');
    await ok(admin(`PATCH /users/${id}`, { active: true }));
    await ok(accept(email, inviteCode));
  });

  test('an admin’s own reset keeps only the session that asks to be kept', async () => {
    const { id, email, inviteCode } = await invite('second@test.example', 'admin');
    const here = clientOf((await ok(accept(email, inviteCode))).token);
    const there = clientOf((await ok(clientOf()('POST /auth/login', { email, password: PASSWORD }))).token);
    await ok(here(`POST /users/${id}/reset`, { keepSession: true }));
    expect([(await here('GET /me')).status, (await there('GET /me')).status]).toEqual([200, 401]);
    await ok(here(`POST /users/${id}/reset`));
    expect((await here('GET /me')).status).toBe(401);
  });
});

test('admins are poked when a dealer’s account changes', async () => {
  const server = await startServer();
  const stream = await server.admin.listen();
  const before = stream.pokes;
  await ok(server.admin.post('/users', { email: 'dealer@test.example', role: 'dealer', dealerId: 'D-1' }));
  await until(() => stream.pokes > before);
  await server.stop();
});

test('the code does not wait for a slow mail server, and the letter still goes', async () => {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  const letters = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => answered.then(() => done()),
    onData: (stream, _session, done) =>
      stream.toArray().then((chunks) => done(void letters.push(Buffer.concat(chunks).toString())))
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const server = await startServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  server.app.get(Mailer).patienceMs = 1;
  const { mail, mailError, inviteCode } = await ok(server.admin.post('/users', { email: 'new@test.example' }));
  expect([mail, mailError]).toEqual(['pending', undefined]);
  answer();
  await until(() => letters[0]?.includes(inviteCode));
  await Promise.all([server.stop(), new Promise((resolve) => smtp.close(resolve))]);
}, 30_000);
