// What goes wrong when two people share an oven, or a phone is late. Ana and Ben each have a phone of their own.
import { ok, until, withFactory } from './support';

const factory = withFactory();
const CONFLICT = /^Changed by .*; your edit not applied$/;

async function twoAt(stage, role, step?, fields = {}) {
  const oven = await factory.server.oven({ serial: 'SN-1', ...fields }, step);
  const phones = [];
  for (const name of ['Ana', 'Ben']) {
    await factory.server.as(name, { role });
    const phone = await factory.phoneOf(name);
    await phone.openTask(stage, 'SN-1');
    phones.push(phone);
  }
  const task = () => oven.task(stage.toLowerCase());
  const valueOf = async (label) => (await task()).items.find((item) => item.label.startsWith(label)).value;
  const becomes = (status) => until(async () => (await task()).status === status, status);
  return { oven, ana: phones[0], ben: phones[1], task, valueOf, becomes };
}

const bench = (fields?) => twoAt('Production', 'production', undefined, fields);

/** A gas oven whose test a third person has filled in. */
async function filledBench() {
  const people = await bench({ fuel: 'natural' });
  await people.oven.fill('production');
  for (const phone of [people.ana, people.ben]) await phone.sees('100%');
  return people;
}

const isHeld = (oven) => until(async () => (await oven.unit()).holds.some(({ quiet }) => !quiet), 'a hold');
const inSheet = (phone, words) => phone.page.getByRole('dialog').getByText(words).first().waitFor();

async function fail(phone, reason) {
  await phone.tap('Fail');
  await phone.type('Reason', reason);
  await phone.tap(/^Submit Fail/);
}

describe('answers', () => {
  it('from two halves of one list are all saved, with no notice', async () => {
    const { ana, ben, task } = await bench({ fuel: 'natural' });
    const required = (await task()).items.filter((item) => item.required);
    await Promise.all([ana.fill(required.slice(0, 10)), ben.fill(required.slice(10))]);
    for (const phone of [ana, ben]) {
      await phone.sees('100%');
      await phone.synced();
      expect(await phone.page.getByText(CONFLICT).count()).toBe(0);
    }
    expect((await task()).progress).toBe(100);
  });

  it('that clashed are named by Pass, which leads to their rows', async () => {
    const { ana, ben, task, valueOf, becomes } = await filledBench();
    await ana.goOffline();
    await ana.reading('Inlet pressure', '8');
    await ana.reading('Manifold pressure', '3.5');
    await ben.reading('Inlet pressure', '9');
    await ben.reading('Manifold pressure', '3.6');
    await until(async () => (await valueOf('Manifold')) === '3.6');
    await ana.goOnline();

    await ana.tap('2 not applied');
    await until(async () => Math.abs((await ana.item('Inlet pressure').boundingBox()).y - 150) < 100, 'the jump');
    await ana.tap(/^Pass/);
    await ana.seesButton(/^Your entry was not applied: Inlet pressure/);
    await ana.tap(/^Your entry was not applied: Manifold pressure/);
    expect((await task()).status).toBe('in_progress');
    await ana.item('Manifold pressure').getByText('Changed by Ben; your edit not applied').waitFor();
    await ana.sees(/^Theirs: 3.6 .* · Yours: 3.5/);
    await ana.tap('Reapply', ana.item('Manifold pressure'));
    await ana.tap('Keep theirs', ana.item('Inlet pressure'));
    await ana.confirm(/^Pass/);
    await becomes('approved');
    expect([await valueOf('Inlet'), await valueOf('Manifold')]).toEqual(['9', '3.5']);
  });

  it('measured again after a clash stand, and the older one is not offered', async () => {
    const { ana, ben, valueOf } = await bench({ fuel: 'natural' });
    await ana.goOffline();
    await ana.reading('Manifold pressure', '3.5');
    await ben.reading('Manifold pressure', '3.6');
    await until(async () => (await valueOf('Manifold')) === '3.6');
    await ana.goOnline();
    await ana.sees(CONFLICT);
    await ana.reading('Manifold pressure', '4.2');
    await ana.seesNo(CONFLICT);
    await ana.synced();
    expect(await valueOf('Manifold')).toBe('4.2');
  });

  it("from a colleague show on their row with a name, and move nothing under the reader's finger", async () => {
    const { ana, ben, task } = await bench();
    const below = () => ana.item('Insulation').boundingBox();
    await ana.sees('0%');
    const before = await below();
    await ben.answer('Data plate', 'No');
    await ben.type('Comment', 'Wrong serial', ben.item('Data plate'));
    await ben.addPhotos(ben.item('Data plate'));
    await ana.sees('Ben: “Wrong serial” · Ben added a photo · Ben: No');
    expect(await below()).toEqual(before);

    await ana.tap('Show what a colleague added', ana.item('Data plate'));
    expect(await ana.valueOf('Comment')).toBe('');
    await ana.type('Comment', 'Plate reordered', ana.item('Data plate'));
    await ana.answer('Insulation', 'Yes');
    await ben.sees('Ana: “Plate reordered”');
    expect((await task()).items[0].comments.map(({ by, text }) => [by.name, text])).toEqual([
      ['Ben', 'Wrong serial'],
      ['Ana', 'Plate reordered']
    ]);
  });

  it('in a field clash under that field', async () => {
    const { ana, ben, task } = await twoAt('Accounting', 'accounting', 'confirm');
    await ana.type('Invoice number', 'INV-7');
    await ben.type('Invoice number', 'INV-8');
    await ben.type('Amount', '10');
    await until(async () => (await task()).payment.invoiceNo === 'INV-8');
    await ana.type('Currency', 'USD');
    await ana.sees('Theirs: INV-8 · Yours: INV-7');
    await ana.tap('Reapply');
    await until(async () => (await task()).payment.invoiceNo === 'INV-7');
  });
});

describe('a verdict', () => {
  it("first shows a colleague's reading and comment, and does not count a tap made before another change", async () => {
    const { ana, ben, task, becomes } = await filledBench();
    await ben.reading('Manifold pressure', '3.7');
    await ben.tap('Add a comment or photo', ben.item('Gas train'));
    await ben.reading('Inlet pressure', '9');
    await ben.type('Comment', 'smell of gas', ben.item('Gas train'));
    await ben.page.keyboard.press('Enter');
    await ana.sees(/Ben: “smell of gas”/);

    await ana.tap(/^Pass/);
    const entries = await ana.page.getByRole('group', { name: 'From your colleagues' }).innerText();
    expect(entries).toMatch(/Ben · Gas train.*\n+“smell of gas”[^]*Ben · Manifold.*\n+3\.7[^]*production · .*: Yes/);
    await ana.find('button', /^Yes, pass it/).hover();
    await ana.page.mouse.down();
    await ben.reading('Carbon monoxide', '390');
    await ana.sees('This changed while you were looking');
    await ana.page.mouse.up();

    await ana.tap('See what changed');
    await inSheet(ana, 'Just changed');
    await inSheet(ana, /^390/);
    expect((await task()).status).toBe('in_progress');
    await ana.tap(/^Yes, pass it/);
    await becomes('approved');
  });

  it("made offline leaves a colleague's No standing", async () => {
    const { ana, ben, task, valueOf } = await bench();
    await ana.fill((await task()).items);
    await ben.sees('100%');
    await ana.goOffline();
    await ana.confirm(/^Pass/);
    await ben.answer('Heat system', 'No');
    await until(async () => (await valueOf('Heat system')) === 'false');
    await ana.goOnline();
    await ana.sees('Answered No: Heat system is sound');
    await ana.sees('Now No (you saw Yes)');
    await ana.tap('Try again');
    await ana.seesButton('Some edits were not applied');
    expect([(await task()).status, await valueOf('Heat system')]).toEqual(['in_progress', 'false']);
  });

  it('made offline goes through after a review of what changed', async () => {
    const { ana, ben, valueOf, becomes } = await filledBench();
    await ana.goOffline();
    await ana.confirm(/^Pass/);
    await ben.reading('Manifold pressure', '3.7');
    await until(async () => (await valueOf('Manifold')) === '3.7');
    await ana.goOnline();
    await ana.sees('Changed by Ben; your edit not applied');
    await ana.tap('Reapply');
    await inSheet(ana, /^Now 3.7 .*\(you saw 3.2/);
    await ana.tap('Yes, reapply');
    await becomes('approved');
    expect(await valueOf('Manifold')).toBe('3.7');
  });

  it("made offline shows a colleague's rejection", async () => {
    const { ana, ben, oven, task, becomes } = await twoAt('Accounting', 'accounting', 'confirm');
    await ok(oven.edit('accounting', { payment: { invoiceNo: 'INV-1', amount: '10', currency: 'USD' } }));
    await until(async () => (await ana.valueOf('Currency')) === 'USD');
    await ana.goOffline();
    await ana.confirm('Verify');
    await ben.tap('Reject');
    await ben.type('Note', 'Cheque bounced');
    await ben.tap('Reject payment');
    await becomes('rejected');
    await ana.goOnline();
    await ana.sees('Rejected · Cheque bounced');
    await ana.sees(/^Last decision · Ben/);
    expect(await ana.page.getByText(/^SN-1: saved/).count()).toBe(0);
    expect((await task()).status).toBe('rejected');
  });

  it("keeps a colleague's half-typed reading, which holds the oven", async () => {
    const { ana, ben, oven } = await filledBench();
    await ana.type(/^Carbon monoxide/, '900');
    await ben.confirm(/^Pass/);
    await ana.sees(/^Carbon monoxide.*: 900 ppm$/);
    await ana.seesButton('Some edits were not applied');
    await isHeld(oven);
    await ben.seesButton(/^SN-1 On hold Approved/);
  });

  it("keeps a colleague's half-typed note, until they dismiss it", async () => {
    const { ana, ben } = await bench();
    await ana.type('Notes', 'Door hinge is sti');
    await fail(ben, 'Dented');
    await ana.sees('Notes: Door hinge is sti');
    await ana.tap('Dismiss');
    await ana.sees('Dismiss this work?');
    await ana.tap('Dismiss');
    await ana.synced();
  });

  it('of Fail waits for a reading that was refused', async () => {
    const { ana, ben, task, becomes } = await bench({ fuel: 'natural' });
    await ana.reading('Carbon monoxide', '120');
    await ben.sees('Ana: 120 ppm');
    await ana.reading('Carbon monoxide', '1,250');
    await ana.tap('Fail');
    await ana.sees('Fail is blocked');
    await ana.tap(/^Carbon monoxide.*could be 1250 or 1.25/);
    await ana.tap(/^1250 ppm/);
    await fail(ana, 'CO too high');
    await becomes('rejected');
    expect((await task()).attempts[0].items.find(({ outOfRange }) => outOfRange).value).toBe('1250');
  });

  it('that is refused is not called saved', async () => {
    const { ana, ben, oven, becomes } = await filledBench();
    await ana.tap('Fail');
    await ana.type('Reason', 'Gas leak');
    await ben.confirm(/^Pass/);
    await becomes('approved');
    await ana.tap(/^Submit Fail/);
    await ana.sees(/^SN-1: not applied\./);
    await ana.sees('Fail · Gas leak');
    await isHeld(oven);
  });
});

describe('a late phone', () => {
  it('sends the rest of a test when one check has left the list, and keeps that answer readable', async () => {
    const { ana, ben, oven, task, becomes } = await bench();
    await ana.goOffline();
    await ana.fill((await task()).items);
    await ana.confirm(/^Pass/);
    const { admin } = factory.server;
    const { items } = await ok(admin.get('/templates/production'));
    const kept = items.filter(({ label }) => !label.startsWith('Insulation'));
    await ok(admin.put('/templates/production?model=Deck%203', { name: 'Deck 3 test', items: kept }));
    await ok(admin.patch(`/units/${oven.id}`, { version: (await oven.unit()).version, model: 'Deck 3' }));
    await ben.sees('0 of 5 required');
    await ana.goOnline();
    await ben.sees('5 of 5 required');

    await ana.sees(/Insulation holds in the hipot test: Yes$/);
    await ana.tap('Dismiss');
    await ana.tap('Dismiss');
    await ana.tap('Reapply');
    await inSheet(ana, 'No longer on the checklist (you saw Yes)');
    await inSheet(ana, 'Now Deck 3 (you saw Deck 2)');
    await ana.tap('Yes, reapply');
    await becomes('approved');
  });

  it('holds the oven with a Fail made before its owner changed role', async () => {
    const { ana, ben, oven } = await bench();
    await ana.goOffline();
    await fail(ana, 'Gas leak');
    await ana.seesButton(/^SN-1 Waiting to sync Rejected/);
    const { profile } = await factory.server.as('Ana');
    await ok(factory.server.admin.patch(`/users/${profile.id}`, { role: 'crating' }));
    await ana.goOnline();
    await isHeld(oven);
    await ben.sees(/^On hold: Ana rejected the oven in Production.*Gas leak/);
  });

  it('that was held goes through with one tap after the release, on the same signature', async () => {
    const { ana, oven, becomes } = await twoAt('Installation', 'technician', 'complete');
    await ana.goOffline();
    const hold = await oven.hold('Recall');
    await ana.tap('Add an open item');
    await ana.type('Description', 'Filter missing');
    await ana.tap(/^(Save|Add an open item)$/);
    await ana.tap('Close this item');
    await ana.type('Note', 'Fitted');
    await ana.tap('Close this item');
    await ana.confirm('Handover');
    await ana.type('Customer’s name', 'Chef');
    await ana.draw();
    await ana.tap('Submit handover');
    await ana.tap('Done');
    await ana.seesButton(/^SN-1 Waiting to sync Approved/);
    await ana.goOnline();
    await ana.sees('On hold: Recall');
    await ok(factory.server.admin.post(`/holds/${hold.id}/release`, { note: 'Not affected' }));
    await ana.sees('Nothing is in the way now');
    await ana.seesNo('On hold: Recall');
    await ana.tap('Try again');
    await becomes('approved');
  });

  async function lateReport(condition) {
    const oven = await factory.server.oven({ serial: 'SN-1' }, 'dispatch');
    const dealer = await factory.phoneOf('dealer');
    await dealer.tap(/^SN-1/);
    await dealer.choose(condition);
    await dealer.goOffline();
    if (condition === 'Damaged') await dealer.addPhotos(dealer.item('Photos for the claim'));
    await dealer.type('Receiver’s name', 'Receiver');
    await dealer.confirm('Submit report');
    await dealer.seesButton(/^SN-1.*Waiting to sync/);
    return { oven, dealer };
  }

  it("holds the oven with a former dealer's damage report, and keeps its photo", async () => {
    const { oven, dealer } = await lateReport('Damaged');
    const admin = await factory.phoneOf('admin');
    await ok(
      factory.server.admin.patch(`/units/${oven.id}`, { version: (await oven.unit()).version, dealerId: 'D-2' })
    );
    await dealer.goOnline();
    await admin.seesButton(/^SN-1.*On hold/);
    await dealer.tap('Some edits were not applied');
    await dealer.sees(/Delivery report · Damaged/);
    await dealer.seesButton('Photo 1 of 1');
    await dealer.seesNo('Send without that photo');
  });

  it('files a report on the shipment that it was made for', async () => {
    const { oven, dealer } = await lateReport('OK');
    await ok(factory.server.admin.post(`/units/${oven.id}/send-back`, { note: 'Recall' }));
    await oven.fill('production');
    await ok(oven.act('production', 'pass'));
    for (const action of ['start', 'confirm']) await ok(oven.act('crating', action));
    const shipment = { carrier: 'Freight Co', trackingNo: 'TRK5678' };
    await ok(oven.edit('shipping', { shipment, action: { type: 'dispatch' } }));
    await dealer.goOnline();
    await dealer.synced();
    const { inspections, attempts } = await oven.task('shipping');
    expect([inspections.length, attempts[0].inspections.length]).toEqual([0, 1]);
  });
});

describe('at the site', () => {
  it('a leak or a stop in commissioning blocks the handover of the installation', async () => {
    const { ana, ben } = await twoAt('Installation', 'technician', 'complete');
    await ben.tap('Go to commissioning');
    await ben.answer('All gas joints', 'No');
    await ben.tap('Cannot proceed');
    await ben.choose('Unsafe and isolated');
    await ben.tap('Stop the job');
    await ben.seesButton(/^SN-1 Stopped/);
    await ana.tap('Everything is synced');
    await ana.tap('Sync now');
    await ana.tap('Back');
    await ana.tap('Handover');
    await ana.sees('Commissioning has a failing check');
    await ana.sees('Commissioning was stopped');
  });

  it('admins hear of a leak that was found behind a hold', async () => {
    const oven = await factory.server.oven({ serial: 'SN-1' }, 'deliver');
    await oven.fill('installation');
    const [technician, admin] = [await factory.phoneOf('technician'), await factory.phoneOf('admin')];
    await technician.openTask('Installation', 'SN-1');
    await technician.goOffline();
    await oven.hold('Recall');
    await technician.confirm('Mark complete');
    await technician.tap('Go to commissioning');
    await technician.answer('All gas joints', 'No');
    await technician.goOnline();
    await admin.tap(/^Inbox/);
    await admin.sees(/technician found a failure in Commissioning. All gas joints.*: No/);
  });

  it('admins hear at once of a stop on an oven that is still on its way', async () => {
    await factory.server.oven({ serial: 'SN-1' }, 'dispatch');
    const [technician, admin] = [await factory.phoneOf('technician'), await factory.phoneOf('admin')];
    await technician.tab('Jobs');
    await technician.tap(/^SN-1/);
    await technician.tap('Cannot proceed');
    await technician.choose('Wrong fuel');
    await technician.tap('Stop the job');
    await admin.tap(/^Inbox/);
    await admin.sees(/technician stopped Installation. Could not proceed: Wrong fuel/);
  });
});
