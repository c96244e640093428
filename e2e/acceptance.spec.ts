import { ok, starting, until, withFactory } from './support';

const factory = withFactory();
const oven = (step?, fields = {}) => factory.server.oven({ serial: 'SN-1001', ...fields }, step);
const becomes = (unit, stage, status) =>
  until(async () => (await unit.task(stage)).status === status, `${stage} ${status}`);

it('check 1: a new unit has one pending Production task, in the queue and on the Dashboard', async () => {
  const [admin, tester] = [await factory.phoneOf('admin'), await factory.phoneOf('production')];
  await tester.sees('No tasks in this queue');
  await admin.tab('Units');
  await admin.tap('New unit');
  const fields = {
    'Serial number': 'SN-1001',
    Model: 'Deck 2',
    'Customer name': 'Café',
    Site: 'Dock St',
    'Dealer ID': 'D-1'
  };
  for (const [label, text] of Object.entries(fields)) await admin.type(label, text);
  await admin.tap('Save');

  await tester.seesButton('Production: Pending 1, In progress 0, Approved 0, Rejected 0');
  await tester.openQueue('Production');
  await tester.seesButton(/^SN-1001 Pending/);
  expect(await factory.server.admin.all('/tasks')).toMatchObject([{ stage: 'production', status: 'pending' }]);
});

it('check 2: 3 of 6 required items shows 50% and in progress', async () => {
  const unit = await oven();
  const tester = await factory.phoneOf('production');
  await tester.openTask('Production', 'SN-1001');
  await tester.answer('Data plate', 'Yes');
  await tester.reading('Earth bond', '0,05');
  await tester.answer('Insulation', 'Yes');
  await tester.sees('50%');
  await tester.sees('In progress');
  await tester.synced();
  expect(await tester.page.getByRole('progressbar').getAttribute('aria-valuenow')).toBe('50');
  expect(await unit.task('production')).toMatchObject({ progress: 50, status: 'in_progress' });
});

it('check 3: Pass below 100% is blocked with a message', async () => {
  const unit = await oven();
  const tester = await factory.phoneOf('production');
  await tester.openTask('Production', 'SN-1001');
  await tester.answer('Data plate', 'Yes');
  await tester.tap(/^Pass/);
  await tester.sees('Pass is blocked');
  await tester.sees(/^Not answered \(\d+\)$/);
  await tester.tap(/^Oven temperature/);
  await until(async () => (await tester.item('Oven temperature').boundingBox()).y < 200, 'the jump to the item');
  expect((await unit.task('production')).status).toBe('in_progress');
});

it('check 4: Fail needs a reason, then rejects the task and keeps the unit out of Crating', async () => {
  const unit = await oven();
  const tester = await factory.phoneOf('production');
  await tester.openTask('Production', 'SN-1001');
  await tester.fill((await unit.task('production')).items);
  await tester.tap('Fail');
  await tester.tap(/^Submit Fail/);
  await tester.sees('Reason is required');
  await tester.type('Reason', 'Door does not seal');
  await tester.tap(/^Submit Fail/);
  await tester.seesButton(/^SN-1001 Rejected/);
  await becomes(unit, 'production', 'rejected');
  expect(await factory.server.admin.all('/tasks?stage=crating')).toEqual([]);
});

it('check 5: Start then Confirm shows confirmed and creates a Shipping task', async () => {
  const unit = await oven('pass');
  const crater = await factory.phoneOf('crating');
  await crater.openTask('Crating', 'SN-1001');
  await crater.tap('Start');
  await crater.confirm('Confirm');
  await crater.seesButton(/^SN-1001 Confirmed/);
  await becomes(unit, 'crating', 'approved');
  expect(await factory.server.admin.all('/tasks?stage=shipping')).toMatchObject([{ status: 'pending' }]);
});

it('check 6: dispatch is blocked with "Payment not verified"', async () => {
  const unit = await oven('confirm');
  const shipper = await factory.phoneOf('shipping');
  await shipper.openTask('Shipping', 'SN-1001');
  await shipper.type('Carrier', 'Freight Co');
  await shipper.type('Tracking number', 'trk-1234');
  await shipper.tap('Confirm dispatch');
  await shipper.sees('Payment not verified');
  await until(async () => (await unit.task('shipping')).shipment.trackingNo === 'TRK1234');
  expect((await unit.task('shipping')).shipment.deliveryStatus).toBe('queued');
});

it('check 7: Reject needs a note, then rejects the payment and notifies the submitter', async () => {
  const unit = await oven('confirm');
  const [accountant, submitter] = [await factory.phoneOf('accounting'), await factory.phoneOf('crating')];
  await accountant.openTask('Accounting', 'SN-1001');
  await accountant.tap('Reject');
  await accountant.tap('Reject payment');
  await accountant.sees('Note is required');
  await accountant.type('Note', 'Short by 200');
  await accountant.tap('Reject payment');

  await submitter.sees('SN-1001: payment rejected');
  await submitter.tap(/^Inbox/);
  await submitter.seesButton(/^SN-1001: payment rejected/);
  expect((await unit.task('accounting')).payment).toMatchObject({ status: 'rejected', note: 'Short by 200' });
});

it("check 8: a dealer's Shipping lists only that dealer's units", async () => {
  await oven('dispatch');
  await oven('dispatch', { serial: 'SN-2002', dealerId: 'D-2' });
  const dealer = await factory.phoneOf('dealer');
  await dealer.openQueue('Shipping');
  await dealer.seesButton(/^SN-1001/);
  expect(await dealer.page.getByText('SN-2002').count()).toBe(0);
});

it('check 9: an offline commissioning item shows 1 on the badge, which clears on reconnect', async () => {
  const unit = await oven('complete');
  const technician = await factory.phoneOf('technician');
  await technician.openTask('Commissioning', 'SN-1001');
  await technician.goOffline();
  await technician.answer('Oven powers up', 'Yes');
  await technician.sees(/^Last synced \d\d:\d\d$/);
  expect(await technician.find('button', '1 edit waiting to sync').innerText()).toContain('1');
  expect((await unit.task('commissioning')).progress).toBe(0);
  await technician.goOnline();
  await technician.synced();
  expect((await unit.task('commissioning')).progress).toBeGreaterThan(0);
});

it('check 10: sign-off with a signature approves the task and raises the approved count', async () => {
  const unit = await oven('complete');
  const technician = await factory.phoneOf('technician');
  await technician.seesButton(/^Commissioning: .*Approved 0/);
  await technician.openTask('Commissioning', 'SN-1001');
  await technician.fill((await unit.task('commissioning')).items);
  await technician.sees('100%');
  await technician.confirm('Sign-off');
  await technician.type('Customer’s name', 'Chef');
  await technician.draw();
  await technician.tap('Submit sign-off');
  await technician.tap('Done');
  await technician.seesButton(/^SN-1001 Approved/);
  await becomes(unit, 'commissioning', 'approved');
  await technician.tap('Back');
  await technician.seesButton(/^Commissioning: .*Approved 1/);
  expect((await unit.task('commissioning')).handover.customerName).toBe('Chef');
});

it('check 11: "neapol" finds the recipe "Neapolitan bake"', async () => {
  await oven();
  await ok(factory.server.admin.post('/recipes', { title: 'Sourdough', model: 'Deck 2', tempC: 240, minutes: 40 }));
  const admin = await factory.phoneOf('admin');
  await admin.tab('Recipes');
  await admin.tap('New recipe');
  const fields = {
    Title: 'Neapolitan bake',
    Model: 'deck 2',
    'Temperature (°C)': '450',
    'Time (minutes)': '1,5',
    Steps: 'Soak\n\nLaunch'
  };
  for (const [label, text] of Object.entries(fields)) await admin.type(label, text);
  await admin.tap('Save');

  const technician = await factory.phoneOf('technician');
  await technician.tab('Recipes');
  await technician.sees('Sourdough');
  await technician.type('Search title, model or unit', 'neapol');
  await technician.seesNo('Sourdough');
  for (const words of ['Neapolitan bake', '1.5 min', /^2\.\s*Launch$/]) await technician.sees(words);
  expect(await factory.server.admin.all('/recipes?q=neapol')).toHaveLength(1);
});

it('check 12: deleting their own maintenance entry takes it off the unit log', async () => {
  await oven();
  const technician = await factory.phoneOf('technician');
  const entries = () => factory.server.admin.all('/maintenance');
  await technician.tab('Units');
  await technician.tap(starting('SN-1001'));
  await technician.sees('No recipes for this model');
  await technician.tap('Add entry');
  await technician.type('Work done', 'Changed the gasket');
  await technician.tap('Save');
  await until(async () => (await entries()).length === 1);

  await technician.tap(/^Changed the gasket/);
  await technician.tap('Delete entry');
  await technician.tap('Delete entry');
  await technician.sees('No maintenance yet – add the first entry');
  await technician.synced();
  expect(await entries()).toEqual([]);
});
