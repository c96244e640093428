import { addDays, dayOf } from '@ovens/domain';
import { pdfsIn, startPostOffice } from '../apps/server/test/support/post-office';
import { ok, until, withFactory } from './support';

const env = {};
let office;
beforeAll(async () => {
  office = await startPostOffice();
  env.SMTP_URL = `smtp://${office.address}`;
});
afterAll(() => office.stop());
const factory = withFactory({ env });

test('an admin plans a site, and a colleague makes its return visit with no signal', async () => {
  const { server } = factory;
  const { timeZone } = await ok(server.admin.patch('/settings', { warrantyMonths: 12, servicePhone: '555 0100' }));
  const ovens = [await server.oven({}, 'deliver'), await server.oven({}, 'deliver')];
  const [oven] = ovens;
  const [{ profile }] = [await server.as('technician'), await server.as('technician2')];
  const visitOn = addDays(dayOf(new Date().toISOString(), timeZone), 5);

  const admin = await factory.phoneOf('admin');
  await admin.go('/jobs');
  await admin.tap('Plan for Café');
  await admin.page.getByLabel('Visit day').fill(visitOn);
  await admin.choose('technician');
  await admin.tap('Save');
  await admin.find('heading', 'technician').waitFor();
  await admin.synced();
  for (const planned of ovens) {
    expect(await planned.unit()).toMatchObject({ visitOn, stages: { installation: { assigneeId: profile.id } } });
  }

  await oven.upTo('complete');
  await oven.fill('commissioning');
  const { id: photoId } = await oven.photo('commissioning');
  await ok(server.admin.post(`/units/${oven.id}/open-items`, { text: 'Crumb trya missing', attachmentIds: [photoId] }));
  await admin.go(`/unit/${oven.id}`);
  await admin.tap('Correct this item');
  await admin.type('Description', 'Crumb tray missing');
  await admin.tap('Save');
  await until(async () => (await oven.unit()).openItems[0].text === 'Crumb tray missing', 'the correction');

  office.mood = 'refuses';
  await ok(oven.sign('commissioning', { customerEmail: 'chfe@kitchen.example' }));
  await admin.sees('The certificate could not be emailed to chfe@kitchen.example');
  office.mood = 'accepts';
  await admin.tap('Email it again');
  await admin.type('Customer’s email', 'chef@kitchen.example');
  await admin.tap('Send');
  await admin.sees('The certificate was emailed to chef@kitchen.example');
  expect(office.letters.filter((letter) => pdfsIn(letter).length).map(({ to }) => to)).toEqual([
    ['chef@kitchen.example']
  ]);

  await admin.tap(/^Return visit/);
  await admin.tap('Plan the return visit');
  await admin.choose('technician2');
  await admin.tap('Save');
  await until(async () => (await oven.unit()).returnVisit.assigneeName === 'technician2', 'the new owner');

  const colleague = await factory.phoneOf('technician2');
  await until(() => carriedBy(colleague), 'the photo');
  await colleague.goOffline();
  await colleague.go('/');
  await colleague.tap(/^Return visit.*Crumb tray missing/);
  await colleague
    .find('button', /^Photo 1 of 1/)
    .locator('img')
    .waitFor({ state: 'attached' });
  await colleague.tap('Close this item');
  await colleague.type('Note', 'Tray fitted');
  await colleague.tap('Close this item');
  await colleague.sees(`Nothing is left open on ${oven.serial}`);

  await colleague.tap('Unit details');
  await colleague.sees(/555 0100/);
  await colleague.tap('Share the receipt');
  await colleague.sees(/^Warranty until/);
  await colleague.sees('The signature is on the certificate.');

  await colleague.goOnline();
  await until(async () => (await oven.unit()).finishedAt, 'the closed item');
});

/** Whether the browser's own storage has a photo that is carried for a return visit. */
const carriedBy = ({ page }) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('oven-production'));
    const paths = await result(database.transaction('photos').objectStore('photos').getAllKeys());
    database.close();
    return paths.some((path) => path.includes('-carried/'));
  });
