import { readPdf } from '../apps/server/test/support/pdf';
import { ok, withFactory } from './support';

const factory = withFactory();
const today = () => new Date().toISOString().slice(0, 10);
const pickToday = (phone, label) => phone.page.getByLabel(label, { exact: true }).fill(today());

it('takes damage found after handover from the admin’s queue to a paid claim, and shows the dealer no sum', async () => {
  const { server } = factory;
  await ok(server.admin.patch('/settings', { companyName: 'Test Ovens', companyAddress: '1 Works Road' }));
  const oven = await server.oven({ serial: 'SN-1' }, 'signOff');
  const { id } = await oven.photo('shipping', { purpose: 'closeup' }, 'dealer');
  const findings = [{ kind: 'damaged', place: 'Rear panel', severity: 'major', attachmentIds: [id] }];
  await ok(oven.inspect({ kind: 'hidden', condition: 'damaged', findings }));

  const admin = await factory.phoneOf('admin');
  await admin.tap(/^SN-1/);
  await admin.seesButton('Decide');
  await admin.tap(/^Photo 1 of 1/);
  const viewer = await admin.page.getByRole('dialog').innerText();
  expect(viewer).toMatch(/Close-up\s+Damaged · Rear panel · Major\s+dealer · .*\d:\d\d/);
  await admin.tap('Close');

  await admin.tap('Record the claim');
  await admin.type('Amount', '1250.75');
  await pickToday(admin, 'Date filed');
  await admin.tap('Save');
  await admin.sees(/^Currency is required/);
  await admin.type('Currency', 'usd');
  await admin.tap('Save');
  await admin.sees('Acknowledgement due');
  await admin.addPhotos(admin.item('Invoice or repair quote'));
  await admin.tap('Correct carrier or tracking', admin.item('Freight claim'));
  await admin.type('Tracking number', 'trk-4321');
  await admin.type('Note', 'Misread the bill of lading');
  await admin.tap('Save');
  await admin.page.getByRole('dialog').waitFor({ state: 'detached' });
  await admin.synced();
  const letter = await readPdf(await admin.download('Claim letter (PDF)'));
  expect(letter.text).toMatch(/demand payment of 1,250\.75 USD.*In support of the amount/);
  expect(letter.text).toContain('TRK4321');
  expect(letter.text).not.toContain('TRK1234');

  await admin.tap('Record the outcome');
  await pickToday(admin, 'Date paid');
  await admin.type('Sum recovered', '999.5');
  await admin.tap('Save');
  await admin.sees('999.50 USD');
  await admin.synced();
  await admin.go('/deliveries');
  await admin.tap('Damage by carrier');
  await admin.sees('1250.75 USD claimed · 999.50 USD recovered');

  const dealer = await factory.phoneOf('dealer');
  expect(String(await dealer.download('Export deliveries (CSV)'))).toContain('Hidden damage: Damaged');
  await dealer.tap(/^SN-1.*On hold/);
  await dealer.sees('The factory has this oven on hold');
  await dealer.sees('Claim paid');
  expect(await dealer.page.locator('body').innerText()).not.toMatch(/1250|999/);
});
