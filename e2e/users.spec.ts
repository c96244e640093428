import { ok, PASSWORD, until, withFactory } from './support';

const factory = withFactory();

const userAt = async (email) => (await ok(factory.server.admin.get('/users'))).items.find((u) => u.email === email);
const codeOn = (phone) => phone.page.getByTestId('invite-code').innerText();
const accept = (email, code) =>
  factory.server.anonymous.post('/auth/accept-invite', { email, code, password: PASSWORD });

async function usersScreen(who = 'admin') {
  const admin = await factory.phoneOf(who);
  await admin.tab('Admin');
  await admin.tap(/^Users/);
  return admin;
}

it('keeps a colleague’s Factory settings, marks a draft, and shows both values of a clash', async () => {
  const admin = await factory.phoneOf('admin');
  await admin.tab('Admin');
  await admin.tap(/^Factory settings/);
  await admin.type('Company name', 'Mine');
  await admin.tap('Close');
  await ok(factory.server.admin.patch('/settings', { companyName: 'Theirs', timeZone: 'Europe/Madrid' }));
  await admin.tap(/^Factory settings/);
  await admin.sees('Your draft, not saved yet');
  await admin.type('Business days to tell the carrier', '3');
  await admin.tap('Save');
  await admin.sees('Mine: Mine');
  await admin.choose('Theirs: Theirs');
  await admin.tap('Reapply');
  await admin.sees('Factory settings saved');
  expect(await ok(factory.server.admin.get('/settings'))).toMatchObject({
    companyName: 'Theirs',
    timeZone: 'Europe/Madrid',
    claimBusinessDays: 3
  });
});

it('warns of unsent work before a reset, which saves the sheet’s changes beside a colleague’s', async () => {
  const { profile } = await factory.server.as('crating');
  const admin = await usersScreen();
  await admin.tap(/crating@test.example/);
  await admin.choose('Shipping');
  await ok(factory.server.admin.patch(`/users/${profile.id}`, { name: 'Renamed' }));
  await admin.tap('Reset password');
  await admin.sees('may have unsent work');
  await admin.tap('Reset password');
  const { profile: after } = await ok(accept(profile.email, await codeOn(admin)));
  expect(after).toMatchObject({ role: 'shipping', name: 'Renamed' });
});

it('warns before a deactivation, and makes no code that would not work', async () => {
  const { profile } = await factory.server.as('crating');
  const admin = await usersScreen();
  await admin.tap(/crating@test.example/);
  await admin.press('switch', 'Active');
  await admin.tap('Save');
  await admin.sees('crating may have unsent work');
  expect((await userAt(profile.email)).active).toBe(true);
  await admin.tap('Deactivate');
  await admin.tap(/crating@test.example.*Deactivated|Deactivated.*crating@test.example/);
  await admin.tap('Reset password');
  await admin.sees('crating is deactivated, so a code would not work');
  await admin.press('switch', 'Active');
  await admin.tap('Reset password');
  await admin.tap('Reset password');
  await ok(accept(profile.email, await codeOn(admin)));
});

it('shows admins their own code, unless they are the last', async () => {
  const admin = await usersScreen();
  await admin.tap(/admin@test.example/);
  await admin.tap('Reset password');
  await admin.sees('The last admin cannot be removed or reset');
  await admin.tap('Close');
  await factory.server.as('second', { role: 'admin' });
  await until(async () => !(await admin.find('button', /second@test.example/).innerText()).includes('Invited'));
  await admin.tap(/admin@test.example/);
  await admin.tap('Reset password');
  await admin.tap('Reset password');
  expect(await codeOn(admin)).toMatch(/^\w{4}-\w{4}-\w{4}$/);
  await admin.type('New password', 'a-new-password');
  await admin.tap('Set password');
  await admin.sees('Your new password is set');
  await admin.seesButton(/second@test.example/);
  await ok(factory.server.anonymous.post('/auth/login', { email: 'admin@test.example', password: 'a-new-password' }));
});

describe('an invite whose reply is lost', () => {
  async function inviteUnanswered() {
    const admin = await usersScreen();
    const loseReply = async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    };
    await admin.tap('Invite a user');
    await admin.type('Email', 'new@test.example');
    await admin.page.context().route(`${factory.server.url}/users`, loseReply, { times: 1 });
    await admin.tap('Create invite');
    await admin.find('alert', /.*/).waitFor();
    return admin;
  }

  it('gives its code at the next try', async () => {
    const admin = await inviteUnanswered();
    await admin.tap('Create invite');
    await ok(accept('new@test.example', await codeOn(admin)));
  });

  it('gives a new code after a restart', async () => {
    const admin = await inviteUnanswered();
    await admin.reload();
    await admin.seesButton(/^new@test.example/);
    await admin.tap('Invite a user');
    await admin.tap('Make a new code');
    await ok(accept('new@test.example', await codeOn(admin)));
  });
});

it('corrects a mistyped address, and follows the invite until it is taken', async () => {
  const admin = await usersScreen();
  await ok(factory.server.admin.post('/users', { email: 'tpyo@test.example', role: 'dealer', dealerId: 'D-1' }));
  await admin.tap(/^tpyo@test.example/);
  await admin.type('Email', 'typo@test.example');
  await admin.tap('Save');
  const code = await codeOn(admin);
  await admin.tap('Done');
  await admin.seesButton(/^typo@test.example.*Invited/);
  await ok(accept('typo@test.example', code));
  await admin.seesNo('Invited');
});

it('fits the search box and its words on a small phone, in Spanish', async () => {
  const admin = await factory.phoneOf('admin', { viewport: { width: 360, height: 640 } });
  await admin.tab('Settings');
  await admin.choose('Español');
  await admin.go('/users');
  const search = admin.page.getByPlaceholder('Nombre o correo');
  await search.fill('Nombre o correo');
  expect(await search.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  const { x, width } = await search.boundingBox();
  expect(x + width).toBeLessThan(360);
});

it('words bad news in the inbox in its reader’s language', async () => {
  const oven = await factory.server.oven({}, 'dispatch');
  const admin = await factory.phoneOf('admin');
  await admin.tab('Settings');
  await admin.choose('Español');
  const news = { kind: 'stop', stage: 'installation', attempt: 1, reason: 'No gas line' };
  await ok((await factory.server.as('technician')).post('/bad-news', { reports: [{ unitId: oven.id, ...news }] }));
  await admin.go('/inbox');
  await admin.sees(/Instalación.*No gas line/);
});
