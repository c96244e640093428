import { readPdf } from '../apps/server/test/support/pdf';
import { ok, until, withFactory } from './support';

const factory = withFactory();

it('edits a template into a new variant, refusing min above max, and leaves existing tasks alone', async () => {
  const before = await factory.server.oven({ fuel: 'propane', model: 'Deck 2' });
  const { items } = await before.task('production');
  const admin = await factory.phoneOf('admin');
  await admin.tab('Admin');
  await admin.tap(/^Templates/);
  await admin.tap('New variant');
  await admin.choose('Propane');
  await admin.tap('Deck 2');
  await admin.tap('Continue');
  await admin.tap('Add item');
  await admin.type('Label', 'Door gap');
  await admin.choose('Number');
  await admin.type('Minimum', '3,5');
  await admin.type('Maximum', '2');
  await admin.tap('Done');
  await admin.sees('“Door gap”: the minimum is above the maximum');
  await admin.type('Maximum', '4');
  await admin.tap('Done');
  await admin.tap('Move up: Door gap');
  await admin.tap(/^Door gap/);
  await admin.tap('Duplicate');
  await admin.type('Label', 'Second door gap');
  await admin.tap('Done');
  await admin.choose('Preview');
  await admin.reading('Door gap', '5');
  await admin.sees('Out of range');
  await admin.tap('Save');
  await admin.seesButton(new RegExp(`^Deck 2 · Propane.*${items.length + 2} items`));

  const after = await factory.server.oven({ fuel: 'propane', model: 'deck 2' });
  const added = (await after.task('production')).items.slice(-3, -1);
  expect(added).toMatchObject([{ label: 'Door gap', min: 3.5, max: 4 }, { label: 'Second door gap' }]);
  expect((await before.task('production')).items).toEqual(items);
});

it('refuses a duplicate serial with what was typed still there, then edits, labels and deletes a unit', async () => {
  const oven = await factory.server.oven({ serial: 'SN-2006' });
  const admin = await factory.phoneOf('admin');
  await admin.tab('Units');
  await admin.tap('New unit');
  for (const label of ['Model', 'Customer name', 'Site']) await admin.type(label, 'Typed');
  await admin.type('Serial number', ' sn-2006 ');
  await admin.tap('Save');
  await admin.sees('Serial number sn-2006 is already in use');
  await admin.reload();
  expect(await admin.valueOf('Site')).toBe('Typed');

  await admin.go('/units');
  await admin.type('Serial, customer, site…', ' sn-2006 ');
  await admin.tap(/^SN-2006/);
  expect((await readPdf(await admin.download('QR label (PDF)'))).text).toContain('SN-2006');
  await admin.tap('Edit unit');
  await admin.type('Site', 'New Street');
  await admin.tap('Save');
  await admin.sees('Changed Site from “Dock St” to “New Street”');
  await admin.tap('Edit unit');
  await admin.tap('Delete unit');
  await admin.tap('Delete unit');
  await admin.sees('matches “sn-2006”');
  await until(async () => (await factory.server.admin.get(`/units/${oven.id}`)).status === 404);
});

it('imports a spreadsheet after a preview, names the rows that are wrong, and exports it unchanged', async () => {
  const admin = await factory.phoneOf('admin');
  const choose = (row) => {
    const buffer = Buffer.from(`\ufeffOvens\r\n\r\nSERIAL;Model;Customer;Site\r\n${row}\r\n`);
    return admin.pickFiles('Choose a file', { name: 'ovens.csv', mimeType: 'text/csv', buffer });
  };
  await admin.tab('Units');
  await admin.tap('More');
  await admin.tap('Import units');
  await choose('000418;;Café;Dock St');
  await admin.sees('Row 4: Model is required');
  await choose('000418;Deck 2;Café Núñez, Ltd;Dock St');
  await admin.tap('Import 1 unit');
  await admin.tap('Done');
  await admin.seesButton(/^000418/);
  await admin.tap('More');
  expect(String(await admin.download('Export all units (CSV)'))).toMatch(/000418.*Café Núñez, Ltd/);
});

it('assigns a job, holds a unit and sends it back to test', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' }, 'deliver');
  const technician = await factory.phoneOf('technician');
  const admin = await factory.phoneOf('admin');
  await admin.openTask('Installation', 'SN-1');
  await admin.tap('More');
  await admin.choose('technician');
  await technician.sees('SN-1: Installation is assigned to you');
  await admin.tap('Unit details');
  await admin.tap('Put on hold');
  await admin.type('Reason', 'Batch recall');
  await admin.tap('Put on hold');
  await technician.seesButton(/^SN-1.*On hold/);
  await admin.tap('Send back to test');
  await admin.type('Note', 'Check the valve');
  await admin.tap('Send back to test');
  await technician.sees('No tasks in this queue');
  expect(await oven.task('production')).toMatchObject({ attempt: 2, rework: 'Check the valve' });
});

it("keeps the last admin, and saves the factory's settings", async () => {
  const admin = await factory.phoneOf('admin');
  await admin.tab('Admin');
  await admin.tap(/^Factory settings/);
  await admin.type('Business days to tell the carrier', '3');
  await admin.tap('Save');
  await admin.tap(/^Users/);
  await admin.tap(/admin@test.example/);
  await admin.choose('Crating');
  await admin.tap('Save');
  await admin.sees('The last admin cannot be removed or reset');
  expect((await ok(factory.server.admin.get('/settings'))).claimBusinessDays).toBe(3);
});
