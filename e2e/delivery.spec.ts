import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { readPdf } from '../apps/server/test/support/pdf';
import { ok, until, withFactory } from './support';

const factory = withFactory();
const DOCK_CHECKS = ['Serial number matches', 'Every piece', 'Crate is upright'];

async function dock() {
  const oven = await factory.server.oven({ serial: 'SN-1' }, 'dispatch');
  const reports = async () => (await oven.task('shipping')).inspections;
  return { oven, reports, dealer: await factory.phoneOf('dealer') };
}

async function cleanReport(dealer) {
  await dealer.tap(/^SN-1/);
  for (const label of DOCK_CHECKS) await dealer.answer(label, 'Yes');
  await dealer.choose('OK');
  await dealer.type('Receiver’s name', 'Receiver');
  await dealer.confirm('Submit report');
}

it("takes at most 8 taps from the dealer's home to a clean report", async () => {
  const { reports, dealer } = await dock();
  dealer.taps = 0;
  await cleanReport(dealer);
  expect(dealer.taps).toBeLessThanOrEqual(8);
  await dealer.find('heading', 'Inspected').waitFor();
  await dealer.synced();
  expect(await reports()).toMatchObject([{ condition: 'ok', receiverName: 'Receiver', crateOpened: false }]);
});

it('wants a checklist finished once it is begun, and files a report without one that says so', async () => {
  const { reports, dealer } = await dock();
  await dealer.tap(/^SN-1/);
  await dealer.answer('Every piece', 'Yes');
  await dealer.choose('OK');
  await dealer.tap('Submit report');
  await dealer.tap(/^Serial number matches/);

  await dealer.tap('Back');
  await dealer.tap(/^SN-1/);
  await dealer.sees('Your draft, not saved yet');
  await dealer.tap('Discard');
  await dealer.sees('Discard this draft?');
  await dealer.tap('Discard');
  await dealer.seesNo('Your draft, not saved yet');
  await dealer.choose('OK');
  await dealer.type('Receiver’s name', 'Receiver');
  await dealer.tap('Submit report');
  await dealer.sees('No check was answered. The report will say so.');
  await dealer.tap(/^Yes, /);
  await dealer.find('heading', 'Inspected').waitFor();
  await dealer.tap(/^SN-1/);
  await dealer.sees('No checklist filled in');
  await dealer.seesButton('File a further report');
  expect(await reports()).toMatchObject([{ condition: 'ok' }]);
});

it('shows the carrier figures changing as reports come in', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' }, 'dispatch');
  await ok(oven.inspect());
  const shipper = await factory.phoneOf('shipping');
  await shipper.tab('Deliveries');
  await shipper.tap('Damage by carrier');
  await shipper.sees('0 of 1');
  const { id } = await oven.photo('shipping', {}, 'dealer');
  await ok(oven.inspect({ condition: 'damaged', attachmentIds: [id] }));
  await shipper.sees('1 of 1');
});

it('delivers one damaged report with three photos through a reload offline and a failed upload', async () => {
  const { oven, reports, dealer } = await dock();
  await dealer.tap(/^SN-1/);
  await dealer.goOffline();
  for (const label of DOCK_CHECKS) await dealer.answer(label, label.startsWith('Crate') ? 'No' : 'Yes');
  await dealer.type('Receiver’s name', 'Receiver');
  await dealer.choose('OK');
  await dealer.tap('Submit report');
  await dealer.tap(/^The condition cannot be OK/);
  await dealer.choose('Damaged');
  await dealer.sees('While the driver is still there');
  await dealer.tap('Submit report');
  await dealer.tap('A damaged inspection needs at least one photo');
  await dealer.addPhotos(dealer.item('Photos for the claim'), 2);
  await dealer.sees('Whole crate · 2');
  expect(await dealer.find('radio', /^Close-up/).isChecked()).toBe(true);
  await dealer.tap('Add a finding');
  // One is the failed check's, and the other is for all of the claim's shots.
  expect(await dealer.page.getByRole('button', { name: 'Camera' }).count()).toBe(2);
  await dealer.type('Place', 'Left panel');
  await dealer.tap('Add a photo');
  await dealer.addPhotos(dealer.item('Finding 1'));

  await dealer.reload();
  expect(await dealer.valueOf('Place')).toBe('Left panel');
  await dealer.tap('Add a signature (optional)');
  await dealer.draw(undefined, { withThumb: true });
  await dealer.confirm('Submit report');
  await dealer.seesButton(/^SN-1.*Waiting to sync/);
  await dealer.seesButton('5 edits waiting to sync');
  await dealer.reload();
  let failed = 0;
  let online = false;
  await dealer.page
    .context()
    .route('**/attachments', (route) => (online && failed++ ? route.fallback() : route.abort()));
  await dealer.goOnline();
  online = true;
  await dealer.synced();

  const [report, ...others] = await reports();
  expect([others, failed]).toEqual([[], 5]);
  expect(report).toMatchObject({
    condition: 'damaged',
    findings: [{ place: 'Left panel' }],
    signatureUrl: expect.any(String)
  });
  for (const url of report.photoUrls) expect((await factory.server.admin.get(url)).status).toBe(200);
  expect([report.photoUrls.length, (await oven.unit()).holds.length]).toEqual([3, 1]);
  await dealer.tap(/^SN-1.*Awaiting the factory/);
  expect((await readPdf(await dealer.download('Report (PDF)'))).text).toContain('Left panel');
});

it('refuses a file that is no image by name, shrinks a large one, and keeps the rest of the report', async () => {
  const { reports, dealer } = await dock();
  await dealer.tap(/^SN-1/);
  await dealer.choose('Damaged');
  await dealer.type('Receiver’s name', 'Receiver');
  const grain = sharp(randomBytes(400 * 300 * 3), { raw: { width: 400, height: 300, channels: 3 } });
  const large = await grain.resize(4000).jpeg({ quality: 95 }).toBuffer();
  const files = [
    { name: 'dent.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic') },
    { name: 'crate.jpg', mimeType: 'image/jpeg', buffer: large }
  ];
  await dealer.pickFiles('Library', files, dealer.item('Photos for the claim'));
  await dealer.sees('“dent.jpg” is not a JPEG, PNG or WebP image');
  await dealer.seesButton('Photo 1 of 1');
  for (const label of DOCK_CHECKS) await dealer.answer(label, 'Yes');
  await dealer.confirm('Submit report');
  await until(async () => (await reports()).length === 1);
  const { photoUrls } = (await reports())[0];
  const { width } = await sharp((await factory.server.admin.get(photoUrls[0])).body).metadata();
  expect([photoUrls.length, width <= 1600]).toEqual([1, true]);
});

describe("the factory's decision", () => {
  async function decide(decision) {
    const { oven, dealer } = await dock();
    const { id } = await oven.photo('shipping', {}, 'dealer');
    await ok(oven.inspect({ condition: 'damaged', notes: 'Dented door', attachmentIds: [id] }));
    const admin = await factory.phoneOf('admin');
    await admin.openTask('Shipping', 'SN-1');
    await admin.tap('Decide');
    await admin.choose(decision);
    await admin.type('Note', 'From the factory');
    await admin.tap('Save decision');
    await dealer.tap(new RegExp(`^SN-1.*${decision}`));
    await dealer.sees('From the factory');
    return { oven, dealer, admin };
  }

  it('to accept as is lets the installer on, and shows them the damage', async () => {
    const { oven } = await decide('Accept as is');
    const technician = await factory.phoneOf('technician');
    await technician.openTask('Installation', 'SN-1');
    await technician.sees('Dented door');
    await technician.page.locator('img[alt=Photo]').waitFor({ state: 'attached' });
    await oven.fill('installation');
    expect((await oven.act('installation', 'complete')).status).toBe(200);
  });

  it('to repair on site holds the oven until a fresh inspection and a release', async () => {
    const { oven, dealer, admin } = await decide('Repair on site');
    await admin.tap('Release hold');
    await admin.type('Note', 'Repaired');
    await admin.tap('Release hold');
    await admin.sees(/needs a fresh inspection/);
    await dealer.tap('File inspection');
    await dealer.choose('OK');
    await dealer.type('Receiver’s name', 'Receiver');
    await dealer.confirm('Submit report');
    await admin.seesNo(/^File a fresh inspection/);
    expect((await oven.unit()).holds).toHaveLength(1);
    await admin.tap('Release hold');
    await until(async () => (await oven.unit()).holds.length === 0);
  });

  it('to return it puts the oven back in test, with its evidence kept', async () => {
    const { admin } = await decide('Return to factory');
    await (await factory.phoneOf('production')).seesButton(/^SN-1 In progress/);
    await admin.sees('Earlier shipment');
    for (const document of ['Report (PDF)', 'Evidence pack (PDF)']) {
      expect((await readPdf(await admin.download(document))).text).toContain('Dented door');
    }
  });
});

it("keeps one dealer's unsent report from the next dealer on that phone, and sends it when they return", async () => {
  const { reports, dealer: phone } = await dock();
  await factory.server.as('dealer2');
  await phone.seesButton(/^SN-1/);
  await phone.goOffline();
  await cleanReport(phone);
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await phone.sees('1 edit has not been sent');
  await phone.tap('Sign out anyway');
  await phone.signIn('dealer2@test.example');
  await phone.sees(/^Cannot reach the server/);

  await phone.goOnline();
  await phone.tap('Sign in');
  await phone.seesButton(/^Shipping: Pending 0, In progress 0, Approved 0/);
  await phone.seesButton('Other people’s work on this device');
  expect([await phone.page.getByText('SN-1').count(), await reports()]).toEqual([0, []]);
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await phone.signIn('dealer@test.example');
  await until(async () => (await reports()).length === 1);
});

it('puts the advice, the sentence and the camera on screen as Damaged is chosen, and leads each blocker to its field', async () => {
  await factory.server.oven({ serial: 'SN-1' }, 'dispatch');
  const dealer = await factory.phoneOf('dealer', { viewport: { width: 360, height: 740 } });
  const isInView = async (control) => {
    const [box, submit] = [await control.boundingBox(), await dealer.find('button', 'Submit report').boundingBox()];
    return box.y > 0 && box.y + box.height <= submit.y;
  };
  await dealer.tap(/^SN-1/);
  await dealer.choose('Damaged');
  const urgent = [dealer.text('While the driver'), dealer.text(/^Oven SN-1 received/), dealer.find('button', 'Camera')];
  for (const control of urgent) await until(() => isInView(control));
  await dealer.type('What is wrong, and where', 'Dent in the door.');
  await dealer.sees('Oven SN-1 received damaged: Dent in the door.');

  await dealer.tap('Submit report');
  await dealer.tap('Receiver’s name is required');
  await until(() => isInView(dealer.find('textbox', 'Receiver’s name')));
  await dealer.type('Receiver’s name', 'Receiver');
  await dealer.tap('Submit report');
  await dealer.tap('A damaged inspection needs at least one photo');
  await until(() => isInView(dealer.find('button', 'Camera')));
});

it('keeps a report readable when its oven goes to another dealer before it is submitted, and holds the oven', async () => {
  const { oven, dealer } = await dock();
  await dealer.tap(/^SN-1/);
  await dealer.answer('Every piece', 'Yes');
  await dealer.choose('Damaged');
  await dealer.addPhotos(dealer.item('Photos for the claim'));
  await dealer.type('What is wrong, and where', 'Dented door');
  await ok(factory.server.admin.patch(`/units/${oven.id}`, { dealerId: 'D-2' }));
  await dealer.sees(/before this report was submitted/);
  await until(async () => (await oven.unit()).holds.length === 1);
  await dealer.go('/');
  await dealer.sees(/Damaged · Every piece on the delivery receipt is here: Yes · Dented door/);
  await dealer.page.locator('img[alt=Photo]').waitFor({ state: 'attached' });
});
