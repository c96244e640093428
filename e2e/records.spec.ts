import { daysBefore } from '@ovens/domain';
import { Clock } from '../apps/server/src/shared/clock';
import { readPdf } from '../apps/server/test/support/pdf';
import { ok, until, withFactory } from './support';

const factory = withFactory();
const SEARCH = 'Serial, customer, site…';
const LAPTOP = { viewport: { width: 1280, height: 800 } };
const serverHas = (path, check) => until(async () => check(await ok(factory.server.admin.get(path))), path);
const pickDay = ({ page }, label, day) => page.getByLabel(label, { exact: true }).fill(day);

it('edits only what was changed on a unit, marks a draft, and shows both values of a clash', async () => {
  const { id } = await factory.server.oven({ serial: 'SN-1' });
  const admin = await factory.phoneOf('admin');
  await admin.tab('Units');
  await admin.tap(/^SN-1/);
  await admin.tap('Edit unit');
  await admin.type('Dealer ID', 'D-9');
  await admin.tap('Back');
  await admin.tap('Edit unit');
  await admin.sees('Your draft, not saved yet');
  await admin.tap('Discard');

  await admin.type('Contact phone', '555 0100');
  await admin.type('Site', 'My Street');
  await ok(factory.server.admin.patch(`/units/${id}`, { site: 'Their Street', contactName: 'Chef' }));
  await admin.tap('Save');
  await admin.sees('Theirs: Their Street · Yours: My Street');
  await admin.sees('SN-1: not applied');
  const saved = { dealerId: 'D-1', site: 'Their Street', contactName: 'Chef', contactPhone: '555 0100' };
  expect(await ok(factory.server.admin.get(`/units/${id}`))).toMatchObject(saved);
});

it('says what a deletion takes, and why a held or tested unit stays', async () => {
  const [oven, tested] = [await factory.server.oven(), await factory.server.oven({}, 'pass')];
  await ok(oven.answer('production', '', 'true'));
  await ok(factory.server.admin.post('/maintenance', { unitId: oven.id, date: '2026-01-05', work: 'Oiled' }));
  const hold = await oven.hold();
  const admin = await factory.phoneOf('admin');
  await admin.go(`/unit/${tested.id}/edit`);
  await admin.sees('its test record must be kept');
  await admin.go(`/unit/${oven.id}/edit`);
  await admin.sees('Release the hold first');
  await ok(factory.server.admin.post(`/holds/${hold.id}/release`, { note: 'Fine' }));
  await admin.tap('Delete unit');
  for (const words of ['1 answer', '1 released hold', '1 maintenance entry']) await admin.sees(words);
});

it('merges a recipe, a maintenance entry and a claim with a colleague’s edits, and names what is wrong', async () => {
  const { server } = factory;
  const oven = await server.oven({ serial: 'SN-1' }, 'dispatch');
  const attachmentIds = [(await oven.photo('shipping', {}, 'dealer')).id];
  const damage = await ok(oven.inspect({ condition: 'damaged', attachmentIds }));
  const recipe = await ok(server.admin.post('/recipes', { title: 'Rye', model: 'Dome', tempC: 200, minutes: 40 }));
  const entry = await ok(server.admin.post('/maintenance', { unitId: oven.id, date: '2026-01-05', work: 'Oiled' }));
  const admin = await factory.phoneOf('admin');

  await admin.tab('Recipes');
  await admin.type('Search title, model or unit', 'zzz');
  await admin.sees('No recipe’s title, model or unit matches “zzz”');
  await admin.tap('Clear');
  await admin.tap(/^Rye/);
  await admin.tap('Edit recipe');
  await admin.type('Temperature (°C)', '230');
  await admin.type('Serial number', 'SN-404');
  await admin.tap('Save');
  await admin.sees('No unit has serial number SN-404');
  await admin.type('Serial number', 'sn-1');
  await ok(server.admin.patch(`/recipes/${recipe.id}`, { tempC: 210, minutes: 45 }));
  await admin.tap('Save');
  for (const words of ['Theirs: 210 · Yours: 230', '45 min', 'SN-1 · Deck 2']) await admin.sees(words);

  await admin.go(`/unit/${oven.id}`);
  await admin.tap(/^Oiled/);
  await pickDay(admin, 'Date', '2999-01-01');
  await admin.tap('Save');
  await admin.sees('Date cannot be in the future');
  await pickDay(admin, 'Date', '2026-01-04');
  await ok(server.admin.patch(`/maintenance/${entry.id}`, { parts: 'Belt' }));
  await admin.tap('Save');
  await serverHas('/maintenance', ({ items: [{ date, parts }] }) => date === '2026-01-04' && parts === 'Belt');

  await admin.tap('Record the claim');
  await admin.type('Claim reference', 'CL-7');
  await ok(server.admin.patch(`/inspections/${damage.id}/claim`, { carrierToldOn: damage.doneAt.slice(0, 10) }));
  await admin.tap('Save');
  await serverHas(`/units/${oven.id}`, ({ damageCases: [claim] }) => claim.carrierToldOn && claim.claimReference);
});

it('shows a tester who finished a stage and a hold’s photo, and keeps history and Quality up to date', async () => {
  const { server } = factory;
  const oven = await server.oven({}, 'confirm');
  const attachmentIds = [(await oven.photo('shipping')).id];
  await ok((await server.as('shipping')).post(`/units/${oven.id}/holds`, { reason: 'Dent', attachmentIds }));
  const tester = await factory.phoneOf('production');
  await tester.go(`/unit/${oven.id}`);
  await tester.sees('Finished by crating');
  await ok(server.admin.post(`/units/${oven.id}/send-back`, { note: 'Fix it' }));
  await tester.sees('Sent the unit back to test');
  await tester.tap(/^Photo 1 of 1/);
  await tester.page.getByRole('dialog').locator('img').waitFor({ state: 'attached' });

  await tester.go('/');
  await tester.goOffline();
  await tester.tab('Quality');
  await tester.sees('Cannot reach the server');
  await tester.goOnline();
  await tester.sees('100% (1/1)');
  await ok((await server.oven()).act('production', 'fail', 'Too hot'));
  await tester.sees('50% (1/2)');
});

it('keeps the report and the superseded certificate on a unit that was sent back', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' }, 'signOff');
  await ok(oven.inspect());
  await ok(factory.server.admin.post(`/units/${oven.id}/send-back`, { note: 'Recall' }));
  const admin = await factory.phoneOf('admin');
  await admin.go(`/unit/${oven.id}`);
  const textOf = async (button) => (await readPdf(await admin.download(button))).text;
  expect(await textOf(/^Customer certificate \(PDF\) Superseded/)).toContain('Superseded');
  expect(await textOf(/^Report \(PDF\)/)).toContain('SN-1');
});

it('finds old ovens with a signal, keeps those that were opened, and says when one is not on the phone', async () => {
  const clock = factory.server.app.get(Clock);
  const { now } = clock;
  clock.now = () => daysBefore(now(), 45);
  await factory.server.oven({ serial: 'OLD-1', site: 'Mill Lane' }, 'signOff');
  await factory.server.oven({ serial: 'OLD-2' }, 'signOff');
  clock.now = now;
  const technician = await factory.phoneOf('technician');
  await technician.tab('Units');
  await technician.type(SEARCH, 'mill');
  await technician.tap(/^OLD-1/);
  await technician.sees('Finished by technician');

  await technician.go('/units');
  await technician.synced();
  await technician.goOffline();
  await technician.reload();
  await technician.type(SEARCH, 'mill');
  await technician.seesButton(/^OLD-1/);
  await technician.type(SEARCH, 'OLD-2');
  await technician.sees('Nothing on this phone matches “OLD-2”');
});

it('gives a queue its facts and its rows’ own filters, with the task beside it', async () => {
  await (await factory.server.oven({ serial: 'SN-2' }, 'dispatch')).hold();
  await factory.server.oven({ serial: 'SN-1' }, 'confirm');
  const shipping = await factory.phoneOf('shipping', LAPTOP);
  await shipping.openQueue('Shipping');
  const topOf = async (row) => (await shipping.find('button', row).boundingBox()).y;
  await until(async () => (await topOf(/^SN-1/)) < (await topOf(/^SN-2/)), 'the oven still at the dock to lead');
  await shipping.tap(/^SN-1.*Payment pending/);
  await shipping.seesButton(/^Confirm dispatch/);
  await shipping.choose('Dispatched');
  await shipping.seesButton(/^SN-2.*TRK1234/);
  await shipping.type(SEARCH, 'SN-1');
  await shipping.tap('Show all');
  await shipping.type(SEARCH, 'SN-404');
  await shipping.sees('No oven in this queue matches “SN-404”');

  await shipping.go('/units');
  await shipping.press('checkbox', 'On hold');
  await shipping.seesNo('SN-1');
  await shipping.choose('Crating');
  await shipping.seesNo('SN-2');
  await shipping.choose('Shipping');
  await shipping.seesButton(/^SN-2/);
  await shipping.seesNo('SN-1');
  await shipping.type(SEARCH, 'trk 1234');
  await shipping.seesButton(/^SN-2/);
});

it('closes the task beside a queue after its verdict', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' }, 'dispatch');
  const shipping = await factory.phoneOf('shipping', LAPTOP);
  await shipping.openTask('Shipping', oven.serial);
  await shipping.confirm(/^Mark delivered/);
  await shipping.seesButton(/^SN-1.*Awaiting inspection/);
  await until(() => !shipping.page.url().includes('open='), 'the task to close');
});

it('counts an import’s errors truly, and prints labels for the ovens just imported or those chosen', async () => {
  await factory.server.oven({ serial: 'SN-OLD' });
  const admin = await factory.phoneOf('admin');
  const choose = (count, model) => {
    const rows = Array.from({ length: count }, (_, n) => `NEW-${n},${model},Café,Dock St`);
    const buffer = Buffer.from(['serial,model,customer,site', ...rows].join('\n'));
    return admin.pickFiles('Choose a file', { name: 'ovens.csv', mimeType: 'text/csv', buffer });
  };
  const printed = async (button) => (await readPdf(await admin.download(button))).text.match(/(NEW|SN)-\w+/g);
  await admin.go('/unit/import');
  await choose(700, '');
  await admin.sees('Fix 700 errors');
  await choose(2, 'Dome');
  await admin.tap('Import 2 units');
  expect(await printed('Print 2 labels (PDF)')).toEqual(['NEW-0', 'NEW-1']);

  await admin.go('/units');
  await admin.tap('More');
  await admin.tap('Choose ovens for QR labels');
  for (const serial of [/^SN-OLD/, /^NEW-1/]) await admin.press('checkbox', serial);
  expect(await printed('Print 2 labels (PDF)')).toEqual(['SN-OLD', 'NEW-1']);
});
