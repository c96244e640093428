import { readPdf } from '../apps/server/test/support/pdf';
import { ok, photo, signature, until, withFactory } from './support';

const factory = withFactory();
const STAGES = ['installation', 'commissioning'];
const statuses = (oven) => Promise.all(STAGES.map(async (stage) => (await oven.task(stage)).status));

/** Both checklists, ten photos and one signature, with no signal, on an oven that is still only dispatched. */
async function dayInTheBasement() {
  const oven = await factory.server.oven({ serial: 'SN-1', customer: 'Łódź Пекарня 北京烤坊' }, 'dispatch');
  const technician = await factory.phoneOf('technician');
  await technician.tab('Jobs');
  await technician.seesButton(/^SN-1/);
  await technician.synced();
  await technician.seesNo('Not ready offline');
  await technician.goOffline();
  await technician.tap(/^SN-1/);
  await technician.tap('Take this job');

  for (const stage of STAGES) {
    const { items } = await oven.task(stage);
    await technician.fill(items.slice(0, 5));
    await technician.tap('Add a comment or photo', technician.item(items[0].label));
    await technician.addPhotos(technician.item(items[0].label), 5);
    await technician.reload();
    await technician.fill(items.slice(5));
    if (stage === 'commissioning') break;
    await technician.answer('Protective film', 'No');
    await technician.confirm('Mark complete');
    await technician.tap('Go to commissioning');
  }
  await technician.confirm('Sign-off');
  await technician.sees(/^1\. Protective film.*: No$/);
  await technician.type('Customer’s name', '王 Иванова');
  await technician.draw();
  await technician.tap('Submit sign-off');
  await technician.tap('Done');
  await technician.seesButton(/^SN-1 Waiting to sync Approved/);
  return { oven, technician };
}

it('brings a whole day with no signal in, once, when the delivery has been recorded', async () => {
  const { oven, technician } = await dayInTheBasement();
  await ok(oven.inspect());
  await technician.goOnline();
  await technician.synced();

  for (const stage of STAGES) {
    const { status, progress, attachments } = await oven.task(stage);
    expect([status, progress, attachments.filter(({ purpose }) => purpose === 'photo').length]).toEqual([
      'approved',
      100,
      5
    ]);
  }
  const history = await factory.server.admin.all(`/units/${oven.id}/history`);
  expect(history.filter(({ code }) => code === 'signed')).toHaveLength(2);
  await technician.tap(/^SN-1 Approved/);
  const { text } = await readPdf(await technician.download('Customer certificate (PDF)'));
  for (const words of ['Łódź', 'Пекарня', '北京烤坊', 'Иванова', '250']) expect(text).toContain(words);
});

it('approves nothing if the unit was held meanwhile, keeps the work, and sends it with one tap after release', async () => {
  const { oven, technician } = await dayInTheBasement();
  await ok(oven.inspect());
  const hold = await oven.hold('Recall');
  await technician.goOnline();
  await technician.sees('On hold: Recall');
  await technician.seesButton('Some edits were not applied');
  expect(await statuses(oven)).toEqual(['in_progress', 'pending']);
  expect((await factory.server.admin.all('/notifications')).map(({ code }) => code)).toContain('gate_refused');

  await technician.reload();
  await ok(factory.server.admin.post(`/holds/${hold.id}/release`, { note: 'Not affected' }));
  await technician.tap('Try again');
  await technician.synced();
  expect(await statuses(oven)).toEqual(['approved', 'approved']);
});

it('gives the second of two technicians the conflict notice only on the row that both answered', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' }, 'deliver');
  const [first, second] = [await factory.phoneOf('technician'), await factory.phoneOf('technician2')];
  for (const phone of [first, second]) await phone.openTask('Installation', 'SN-1');
  await second.goOffline();
  await second.answer('Oven is level', 'Yes');
  await second.answer('Serial number matches', 'Yes');
  await first.answer('Serial number matches', 'No');
  await until(async () => (await oven.task('installation')).progress > 0);
  await second.goOnline();
  const notices = second.page.getByText('Changed by technician; your edit not applied');
  await second.sees('Theirs: No · Yours: Yes');
  expect(await notices.count()).toBe(1);
  await second.tap('Reapply', second.item('Serial number matches'));
  await first.sees('technician2: Yes');
  await second.synced();
  expect((await oven.task('installation')).items.flatMap(({ value }) => value ?? [])).toEqual(['true', 'true']);
});

describe('the signature', () => {
  async function handover() {
    const oven = await factory.server.oven({ serial: 'SN-1' }, 'complete');
    const technician = await factory.phoneOf('technician');
    await technician.openTask('Installation', 'SN-1');
    await technician.confirm('Handover');
    await technician.type('Customer’s name', 'Chef');
    const refused = async () => {
      await technician.tap('Submit handover');
      await technician.tap(/^The signature is empty/);
    };
    return { oven, technician, refused };
  }

  it('is refused when cleared, twice, as a single tap, and once the record has changed', async () => {
    const { oven, technician, refused } = await handover();
    await technician.draw();
    await technician.tap('Clear');
    await refused();
    await refused();
    await technician.draw([[0.5, 0.5]]);
    await refused();

    await technician.draw();
    await ok(factory.server.admin.post(`/units/${oven.id}/open-items`, { text: 'Hood filter missing' }));
    await technician.sees(/^The record changed/);
    await technician.sees('An open item was added that the customer did not see: Hood filter missing');
    await refused();
    expect((await oven.task('installation')).handover).toBeNull();
  });

  it('stands through a corrected address and a visit to another screen, as a draft that says so', async () => {
    const { oven, technician } = await handover();
    await technician.draw();
    await technician.tap('Back');
    const { version } = await oven.unit();
    await ok(factory.server.admin.patch(`/units/${oven.id}`, { version, site: '2 Dock St' }));
    await technician.sees('2 Dock St');
    await technician.confirm('Handover');
    await technician.sees('Your draft, not saved yet');
    await technician.tap('Submit handover');
    await until(async () => (await oven.task('installation')).status === 'approved');
    expect((await oven.task('installation')).handover.statement.site).not.toBe('2 Dock St');
  });

  it('goes only after the technician has seen a note that a colleague added meanwhile', async () => {
    const { oven, technician } = await handover();
    await technician.draw();
    await ok(oven.edit('installation', { notes: 'Flue clamp is loose' }, 'technician2'));
    await technician.page.getByText('Flue clamp is loose').first().waitFor({ state: 'attached' });
    await technician.tap('Submit handover');
    await technician.sees('Flue clamp is loose');
    await technician.tap('Yes, submit the signature technician');
    await until(async () => (await oven.task('installation')).status === 'approved');
  });

  it('that a new hold refuses keeps the hold’s reason from the customer', async () => {
    const { oven, technician } = await handover();
    await technician.draw();
    await technician.page.route('**/handovers', (route) => oven.hold('As at the bakery').then(() => route.fallback()));
    await technician.tap('Submit handover');
    await technician.sees('Your signature is kept.');
    await technician.seesNo('As at the bakery');
    await technician.tap('Done');
    await technician.sees('On hold: As at the bakery');
    await technician.seesButton('Try again');
  });

  it('can be a photo of a signed paper form, and a blank one is refused at once with no signal', async () => {
    const { oven, technician, refused } = await handover();
    const pick = (buffer) => technician.pickFiles('Library', { name: 'form.png', mimeType: 'image/png', buffer });
    await technician.goOffline();
    await technician.choose('Signed on paper');
    await pick(await photo('#ffffff', 600, 400));
    await technician.sees(/^The signature is empty/);
    await refused();
    await pick(await signature());
    await technician.seesButton('Photo 1 of 1');
    await technician.tap('Submit handover');
    await technician.sees('Thank you, Chef');
    await technician.goOnline();
    await until(async () => (await oven.task('installation')).status === 'approved');
    expect((await oven.task('installation')).handover.onPaper).toBe(true);
  });

  it('that nobody gives is recorded, and the job stays open', async () => {
    const { oven, technician } = await handover();
    await technician.tap('No signature today');
    await technician.choose('Nobody to sign');
    await technician.tap('Record it');
    await technician.tap(/^SN-1 Awaiting signature/);
    await technician.sees('No signature today');
    await technician.synced();
    expect((await oven.task('installation')).unsigned).toMatchObject([{ category: 'nobody_to_sign' }]);
  });
});

it('keeps the button of a certificate that a send-back superseded', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' }, 'signOff');
  const technician = await factory.phoneOf('technician');
  await technician.openTask('Commissioning', 'SN-1');
  await technician.sees(/^Signature taken by technician/);
  expect(await technician.page.locator('body').innerText()).toMatch(/Signed by.*Maps.*Gas leak/s);
  await ok(factory.server.admin.post(`/units/${oven.id}/send-back`, { note: 'Recall' }));
  await technician.sees('Superseded: the oven was sent back to test');
  expect((await readPdf(await technician.download('Customer certificate (PDF)'))).text).toContain('Superseded');
});

it('stops and resumes a job, blocks it on a scan of the wrong plate, and holds the oven for damage on uncrating', async () => {
  const oven = await factory.server.oven({ serial: 'SN-1' }, 'deliver');
  const technician = await factory.phoneOf('technician');
  await technician.openTask('Installation', 'SN-1');
  await technician.answer('Serial number matches', 'Yes');
  await technician.tap('Cannot proceed');
  await technician.choose('Site not ready');
  await technician.tap('Stop the job');
  await technician.tap(/^SN-1 Stopped/);
  await technician.tap('Resume');
  await technician.sees('1 of 12 required');
  await technician.sees('Visit 1');

  const scan = async (serial) => {
    await technician.tap('Scan the data plate');
    await technician.type('Serial number', serial);
    await technician.page.keyboard.press('Enter');
  };
  await scan('SN-77');
  await technician.sees('Wrong oven: the label says SN-77, not SN-1');
  await technician.reload();
  await technician.tap('Mark complete');
  await technician.tap(/^Wrong oven/);
  await scan('SN-1');
  await technician.seesNo(/^Wrong oven/);

  await technician.tap('Damage found on uncrating');
  await technician.type('Reason', 'Cracked stone');
  await technician.addPhotos(technician.page.getByRole('dialog'));
  await technician.tap('Put on hold');
  await technician.sees('On hold: Cracked stone');
  await technician.synced();
  const [{ attachmentIds }] = (await oven.unit()).holds;
  expect((await oven.task('installation')).attachments.map(({ id }) => id)).toEqual(attachmentIds);
});

it('opens an installation on its first question on a small phone, and fits the signature pad in landscape and on a tablet', async () => {
  const oven = await factory.server.oven(
    { serial: 'SN-1', contactName: 'Kitchen', contactPhone: '555 0100' },
    'deliver'
  );
  const technician = await factory.phoneOf('technician', { viewport: { width: 360, height: 640 } });
  await technician.tab('Jobs');
  await technician.tap(/^SN-1/);
  const answer = await technician.find('radio', 'Yes').boundingBox();
  expect(answer.y + answer.height).toBeLessThan((await technician.find('button', 'Mark complete').boundingBox()).y);

  await oven.fill('installation');
  await ok(oven.act('installation', 'complete'));
  await technician.page.setViewportSize({ width: 740, height: 360 });
  await technician.confirm('Handover');
  await technician.draw();
  const expectPadInView = async () => {
    const pad = await technician.find('img', 'Signature pad').boundingBox();
    expect(pad.y).toBeGreaterThan(64);
    expect(pad.y + pad.height).toBeLessThan((await technician.find('button', 'Submit handover').boundingBox()).y);
  };
  await expectPadInView();

  await technician.page.setViewportSize({ width: 1280, height: 800 });
  await technician.reload();
  await technician.synced();
  await expectPadInView();
  expect(await technician.page.getByRole('tab').count()).toBe(0);
  expect(await technician.find('button', 'Everything is synced').isDisabled()).toBe(true);
});
