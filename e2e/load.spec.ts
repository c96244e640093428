import { readPdf } from '../apps/server/test/support/pdf';
import { ok, until, withFactory } from './support';

const factory = withFactory();

/** Ovens on one bill of lading, TRK1234, each of two pieces. */
async function truck(count) {
  const ovens = [];
  for (let number = 1; number <= count; number++) {
    const oven = await factory.server.oven({ serial: `SN-${number}` }, 'pass');
    const pieces = (await oven.task('crating')).items.find(({ use }) => use === 'pieces');
    await ok(oven.act('crating', 'start'));
    await ok(oven.edit('crating', { answers: [{ itemId: pieces.id, value: '2' }], action: { type: 'confirm' } }));
    const payment = { invoiceNo: 'INV-1', amount: '8450.75', currency: 'USD' };
    await ok(oven.edit('accounting', { payment, action: { type: 'verify' } }));
    const shipment = { carrier: 'Freight Co', trackingNo: 'TRK1234' };
    await ok(oven.edit('shipping', { shipment, action: { type: 'dispatch' } }));
    ovens.push(oven);
  }
  const reports = () => Promise.all(ovens.map(async (oven) => (await oven.task('shipping')).inspections));
  return { ovens, reports };
}

const tick = (phone, serial) => phone.press('checkbox', new RegExp(`^${serial}`));

async function flag(phone, serial, problem) {
  await phone.tap('Problem', phone.item(serial));
  await phone.choose(problem, phone.item(serial));
}

async function scan(phone, button, text) {
  await phone.tap(button);
  await phone.type('Serial number', text);
  await phone.page.keyboard.press('Enter');
}

it('receives five ovens offline, one dented with two photos, in at most 22 taps and one typed name', async () => {
  const { ovens, reports } = await truck(5);
  const dealer = await factory.phoneOf('dealer');
  await dealer.seesButton(/^TRK1234/);
  await dealer.goOffline();
  const typed = jest.spyOn(dealer, 'type');
  dealer.taps = 0;

  await dealer.tap(/^TRK1234/);
  await dealer.sees('5 ovens · 10 pieces');
  for (const serial of ['SN-1', 'SN-2', 'SN-4', 'SN-5']) await tick(dealer, serial);
  await flag(dealer, 'SN-3', 'Damaged');
  await dealer.sees(/^Oven SN-3 received damaged/);
  await dealer.addPhotos(dealer.item('Photos for the claim'));
  await dealer.addPhotos(dealer.item('Photos for the claim'));
  await dealer.type('Receiver’s name', 'Receiver');
  await dealer.tap('Add a signature (optional)');
  await dealer.draw();
  await dealer.reload();
  await dealer.sees('5 of 5 checked');
  expect(await dealer.valueOf('Receiver’s name')).toBe('Receiver');
  await dealer.confirm('Submit reports');
  await dealer.seesButton(/^SN-1.*Waiting to sync/);
  await dealer.seesButton('12 edits waiting to sync');
  expect(dealer.taps).toBeLessThanOrEqual(22);
  expect(typed).toHaveBeenCalledTimes(1);

  await dealer.reload();
  await dealer.goOnline();
  await dealer.synced();
  const filed = await reports();
  expect(filed.map((list) => list.map(({ condition }) => condition))).toEqual([
    ['ok'],
    ['ok'],
    ['damaged'],
    ['ok'],
    ['ok']
  ]);
  const { groupId } = filed[0][0];
  expect(groupId).toEqual(expect.any(String));
  for (const report of filed.flat()) {
    expect(report).toMatchObject({
      groupId,
      kind: 'arrival',
      receiverName: 'Receiver',
      signatureUrl: expect.any(String)
    });
    expect(report.items.filter(({ value }) => value !== null)).toEqual([]);
  }
  expect(filed[2][0].photoUrls).toHaveLength(2);
  expect(await Promise.all(ovens.map(async (oven) => (await oven.unit()).holds.length))).toEqual([0, 0, 1, 0, 0]);
  await dealer.tap(/^SN-1/);
  expect((await readPdf(await dealer.download('Load report (PDF)'))).text).toContain('5 of 5');
});

it('finds a load by a label, names each blocker by its oven, and leaves one that did not come awaited', async () => {
  const { ovens, reports } = await truck(3);
  const dealer = await factory.phoneOf('dealer');
  await dealer.seesButton(/^TRK1234/);
  await scan(dealer, /^Scan/, 'sn-2');
  await scan(dealer, 'Scan a label', 'SN-99');
  await dealer.sees('SN-99 is not on this load');
  await scan(dealer, 'Scan a label', 'SN-1');
  await flag(dealer, 'SN-2', 'Short');
  await dealer.type('What is missing', 'Box of legs');
  await dealer.sees('Oven SN-2 received short. Missing: Box of legs.');
  await flag(dealer, 'SN-3', 'Not on the truck');
  await dealer.tap('Submit reports');
  await dealer.tap('Receiver’s name is required');
  await dealer.type('Receiver’s name', 'Receiver');
  await dealer.tap('Submit reports');
  await dealer.tap('SN-2 · A damaged inspection needs at least one photo');
  await dealer.addPhotos(dealer.item('Photos for the claim'));
  await dealer.confirm('Submit reports');
  await dealer.seesButton(/^TRK1234.*1 of 3 to come/);
  await dealer.synced();

  expect(await reports()).toMatchObject([
    [{ condition: 'ok', scannedSerial: 'SN-1' }],
    [{ condition: 'damaged', findings: [{ kind: 'short', place: 'Box of legs' }] }],
    []
  ]);
  expect((await ovens[2].unit()).delivery.status).toBe('dispatched');
  await (await factory.phoneOf('shipping')).seesButton(/SN-3.*Not on the truck|Not on the truck.*SN-3/);
  await scan(dealer, /^Scan/, 'trk-1234');
  await dealer.sees('Was not on the truck');
});

it('drops a tick that a colleague’s report made needless, and never damage', async () => {
  const { ovens, reports } = await truck(3);
  const dealer = await factory.phoneOf('dealer');
  await dealer.tap(/^TRK1234/);
  await tick(dealer, 'SN-1');
  await flag(dealer, 'SN-2', 'Damaged');
  await dealer.addPhotos(dealer.item('Photos for the claim'));
  for (const oven of ovens.slice(0, 2)) await ok(oven.inspect({ receiverName: 'Colleague' }));
  await dealer
    .item('SN-2')
    .getByText(/^Colleague/)
    .waitFor();
  await dealer.type('Receiver’s name', 'Receiver');
  await dealer.tap('Submit reports');
  await dealer.sees('Not checked, so still awaited: SN-3');
  await dealer.tap(/^Yes, /);
  await until(async () => (await ovens[1].unit()).damageCases.length === 1);
  expect((await reports()).map((list) => list.map(({ kind }) => kind))).toEqual([
    ['arrival'],
    ['arrival', 'arrival'],
    []
  ]);
});

it('offers the last carrier and tracking number at dispatch', async () => {
  await truck(1);
  const next = await factory.server.oven({ serial: 'SN-2' }, 'verify');
  const shipper = await factory.phoneOf('shipping');
  await shipper.openTask('Shipping', 'SN-2');
  await shipper.tap(/^Use Freight Co · TRK1234/);
  await until(async () => (await next.task('shipping')).shipment.trackingNo === 'TRK1234');
  expect(await shipper.valueOf('Carrier')).toBe('Freight Co');
});
