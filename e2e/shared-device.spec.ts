import { setTimeout as sleep } from 'node:timers/promises';
import { Client, ok, PASSWORD, until, withFactory } from './support';

const factory = withFactory();

const isData = ({ pathname }) => !pathname.startsWith('/app/');
const itemIn = (task, label) => task.items.find((item) => item.label.includes(label));
const tokenOn = ({ page }) => page.evaluate(() => JSON.parse(localStorage.session).token);
const isTaken = async (token) => (await new Client(factory.server, token).get('/me')).status === 200;

/** All that the app has put in the browser: its records as text, and how many photos. */
const storedOn = ({ page }) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('oven-production'));
    const all = (name) => result(database.transaction(name).objectStore(name).getAll());
    return { text: JSON.stringify([await all('records'), localStorage]), photos: (await all('photos')).length };
  });

/** Stops the requests of whoever is signed in now, so that their work stays queued while others get through. */
async function cutOff(phone) {
  const token = await tokenOn(phone);
  const line = { token, open: false, delayMs: 0 };
  await phone.page.context().route(isData, async (route) => {
    if (route.request().headers().authorization !== `Bearer ${token}`) return route.fallback();
    if (!line.open) return route.abort('internetdisconnected');
    await sleep(line.delayMs);
    return route.fallback();
  });
  return line;
}

async function switchTo(phone, who) {
  const { profile } = await factory.server.as(who);
  await phone.go('/switch-user');
  await phone.signIn(profile.email);
  await phone.page.waitForFunction((email) => localStorage.session.includes(email), profile.email);
}

async function atBench(fields = {}) {
  const oven = await factory.server.oven({ serial: 'SN-1', ...fields });
  const tablet = await factory.phoneOf('production');
  const openTask = () => tablet.go(`/task/${oven.taskId('production')}`);
  await openTask();
  await tablet.synced();
  return { oven, tablet, openTask, tester: (await factory.server.as('production')).profile };
}

describe('after Switch user', () => {
  it('lands the earlier tester’s No ahead of the next tester’s Pass', async () => {
    const { oven, tablet, openTask } = await atBench();
    await oven.fill('production');
    await tablet.sees(/^(\d+) of \1 required/);
    const line = await cutOff(tablet);
    await tablet.answer('Heat system', 'No');
    await tablet.seesButton('1 edit waiting to sync');
    await ok(oven.answer('production', 'Panels', 'true', 'tester2'));

    await switchTo(tablet, 'tester2');
    await openTask();
    await tablet.confirm(/^Pass/);
    await tablet.seesButton('1 edit waiting to sync');
    expect((await oven.task('production')).status).toBe('in_progress');

    // The earlier tester's requests are the slower ones, so only waiting for them keeps the order.
    Object.assign(line, { open: true, delayMs: 500 });
    await tablet.go('/sync');
    await tablet.sees('Not applied');
    await until(async () => itemIn(await oven.task('production'), 'Heat system').value === 'false');
    const task = await oven.task('production');
    expect(task.status).toBe('in_progress');
    expect(itemIn(task, 'Heat system').doneBy.name).toBe('production');
  });

  it('says only how many edits of whose are waiting, sends them after a restart, and then drops the token', async () => {
    const { oven, tablet } = await atBench();
    const line = await cutOff(tablet);
    await tablet.answer('Data plate', 'Yes');
    await tablet.reading('Earth bond', '0.05');
    await tablet.seesButton('2 edits waiting to sync');

    await switchTo(tablet, 'dealer2');
    await tablet.go('/sync');
    await tablet.sees('production: 2 edits waiting');
    expect(await tablet.page.locator('body').innerText()).not.toMatch(/SN-1|Earth bond|Everything is synced/);
    expect(await isTaken(line.token)).toBe(true);

    line.open = true;
    await tablet.go('/sync');
    await until(async () => !(await isTaken(line.token)), 'the token to be revoked');
    await tablet.seesNo(/edits? waiting/);
    expect(itemIn(await oven.task('production'), 'Earth bond')).toMatchObject({
      value: '0.05',
      doneBy: { name: 'production' }
    });
    expect((await storedOn(tablet)).text).not.toContain(line.token);
  });

  it('gives the queue back to its author when they return before it has gone', async () => {
    const { oven, tablet } = await atBench();
    const line = await cutOff(tablet);
    await tablet.answer('Data plate', 'Yes');
    await tablet.seesButton('1 edit waiting to sync');
    await switchTo(tablet, 'tester2');
    await switchTo(tablet, 'production');
    await until(async () => (await oven.task('production')).progress > 0);
    await tablet.synced();
    const history = await factory.server.admin.all(`/units/${oven.id}/history`);
    expect(history.filter(({ code }) => code === 'answered')).toHaveLength(1);
    expect((await storedOn(tablet)).text).not.toContain(line.token);
  });

  it('takes an invite code, and gives each person their own language', async () => {
    const email = 'new@test.example';
    const { inviteCode } = await ok(factory.server.admin.post('/users', { email, role: 'crating' }));
    const tablet = await factory.phoneOf('production');
    await tablet.tab('Settings');
    await tablet.choose('Español');
    await tablet.tap('Cambiar de usuario');
    await tablet.tap(/código/);
    await tablet.type('Correo', email);
    await tablet.type(/^Código/, inviteCode);
    await tablet.type(/^Nombre/, 'Packer');
    await tablet.type(/^(Nueva contraseña|Contraseña nueva)/, PASSWORD);
    await tablet.tap('Guardar contraseña');
    await tablet.tab('Settings');
    await tablet.sees('Packer');

    await switchTo(tablet, 'production');
    await tablet.tab('Ajustes');
    await tablet.sees('Idioma');
  });
});

describe('when a session ends', () => {
  const CUSTOMER = { customer: 'Trattoria Privata', contactPhone: '555 0199' };
  const hasCustomer = async (phone) => /Trattoria Privata|555 0199/.test((await storedOn(phone)).text);
  const isCleared = (phone) => until(async () => !(await hasCustomer(phone)), 'the records to go');

  it('Sign out leaves only unsent work, which the next person sees counted and its author can send', async () => {
    const { oven, tablet, tester } = await atBench(CUSTOMER);
    const page = tablet.page.locator('body');
    await tablet.addPhotos(page);
    await until(async () => (await oven.task('production')).attachments.length === 1);
    await tablet.synced();
    const line = await cutOff(tablet);
    await tablet.addPhotos(page);
    await tablet.answer('Data plate', 'Yes');
    await tablet.seesButton('2 edits waiting to sync');
    expect([await hasCustomer(tablet), (await storedOn(tablet)).photos]).toEqual([true, 2]);

    await tablet.go('/settings');
    await tablet.tap('Sign out');
    await tablet.tap('Sign out anyway');
    await tablet.sees('production: 2 edits waiting');
    await isCleared(tablet);
    await until(async () => (await storedOn(tablet)).photos === 1, 'the sent photo to go');
    expect((await storedOn(tablet)).text).not.toContain(line.token);

    await tablet.signIn((await factory.server.as('dealer2')).profile.email);
    await tablet.seesNo('Forgot your password?');
    await tablet.go('/sync');
    await tablet.sees('They need to sign in here again.');
    await switchTo(tablet, 'production');
    await until(async () => (await oven.task('production')).progress > 0);
    expect((await oven.task('production')).attachments).toMatchObject([
      { by: { id: tester.id } },
      { by: { id: tester.id } }
    ]);
  });

  it('Sign out with no signal still gets a failure to the server', async () => {
    const { oven, tablet } = await atBench(CUSTOMER);
    const line = await cutOff(tablet);
    await tablet.answer('Heat system', 'No');
    await tablet.seesButton('1 edit waiting to sync');
    await tablet.go('/settings');
    await tablet.tap('Sign out');
    await tablet.tap('Sign out anyway');
    await tablet.sees('This device keeps sending under their name.');

    line.open = true;
    await tablet.go('/');
    await until(async () => !(await isTaken(line.token)), 'the token to be revoked');
    expect(itemIn(await oven.task('production'), 'Heat system').value).toBe('false');
    await isCleared(tablet);
  });

  it.each([
    ['deactivated the account', (admin, id) => admin.patch(`/users/${id}`, { active: false })],
    ['reset the password', (admin, id) => admin.post(`/users/${id}/reset`, {})]
  ])('says that an admin %s, and that the unsent work is kept', async (what, end) => {
    const { tablet, tester } = await atBench(CUSTOMER);
    const line = await cutOff(tablet);
    await tablet.answer('Data plate', 'Yes');
    await tablet.seesButton('1 edit waiting to sync');
    await ok(end(factory.server.admin, tester.id));
    line.open = true;
    await tablet.go('/');
    await tablet.sees(`An admin ${what} of production`);
    await tablet.sees(/Your unsent edit is kept on this device/);
    await isCleared(tablet);
  });

  it('keeps the offline records of a session that has only lapsed', async () => {
    const { tablet } = await atBench(CUSTOMER);
    await ok(new Client(factory.server, await tokenOn(tablet)).post('/auth/logout', {}));
    await tablet.sees('The session of production has ended');
    await tablet.go('/');
    await tablet.seesButton('Sign in');
    expect(await hasCustomer(tablet)).toBe(true);
  });
});

it('gives a lockout in minutes', async () => {
  factory.server.env.RATE_LIMIT = 'on';
  await factory.server.restart();
  const { email } = (await factory.server.as('production')).profile;
  for (let tries = 0; tries < 10; tries++)
    await factory.server.anonymous.post('/auth/login', { email, password: 'mistyped' });
  const phone = await factory.blankPhone();
  await phone.signIn(email);
  await phone.sees('Too many tries. Wait 15 min');
});
