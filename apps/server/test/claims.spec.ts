import { loadIdOf } from '@ovens/domain';
import { parse } from 'csv-parse/sync';
import { ok, photo, startServer } from './support';
import { readPdf } from './support/pdf';

const today = () => new Date().toISOString().slice(0, 10);
const SUMS = /7654|3210|Panel and labour/;

let server, oven, damage, invoice, shipping;

async function claimed(fields, claim) {
  const shipped = await server.oven(fields, 'dispatch');
  const { id: photoId } = await shipped.photo('shipping', { purpose: 'closeup' }, 'shipping');
  const findings = [{ kind: 'damaged', place: 'Left door', severity: 'major', attachmentIds: [photoId] }];
  const report = await ok(shipped.inspect({ condition: 'damaged', findings }, 'shipping'));
  await ok(shipping.patch(`/inspections/${report.id}/claim`, claim));
  return [shipped, report];
}

beforeAll(async () => {
  server = await startServer();
  for (const who of ['dealer', 'dealer2', 'production', 'crating', 'accounting', 'technician']) await server.as(who);
  shipping = await server.as('shipping');
  const factory = { companyName: 'Test Ovens', companyAddress: '1 Works Road\nTestville', timeZone: 'UTC' };
  await ok(server.admin.patch('/settings', factory));
  [oven, damage] = await claimed(
    { serial: 'SN-CLAIM', customer: '=Café' },
    { amount: '7654.3', currency: 'usd', amountBasis: 'Panel and labour', carrierToldOn: today(), filedOn: today() }
  );
  invoice = await oven.photo('shipping', { purpose: 'claim', inspectionId: damage.id });
  await ok(shipping.patch(`/inspections/${damage.id}/claim`, { paidOn: today(), recovered: '3210.15' }));
});
afterAll(() => server.stop());

test('the letter identifies the shipment, holds the carrier liable and demands a sum, and the evidence follows', async () => {
  const { pages, text, imageWidths } = await readPdf(await ok(shipping.get(`/inspections/${damage.id}/claim.pdf`)));
  for (const phrase of [
    'Test Ovens 1 Works Road Testville',
    'TRK1234',
    'serial SN-CLAIM',
    'Damaged: Left door (major)',
    'We hold Freight Co liable for this loss or damage, and demand payment of 7654.30 USD.',
    'within 30 days',
    'within 120 days'
  ]) {
    expect(pages[0]).toContain(phrase);
  }
  expect(pages.slice(1).join(' ')).toMatch(/In support of the amount.*Crated.*Inspected on arrival/);
  expect(text).not.toMatch(/8450|INV-1|3210/);
  expect(imageWidths).toHaveLength(2);
});

test('there is no letter without an amount', async () => {
  const [, report] = await claimed({ dealerId: 'D-9' }, { claimReference: 'CL-1' });
  const { status, body } = await shipping.get(`/inspections/${report.id}/claim.pdf`);
  expect([status, body.message]).toEqual([422, 'The claim letter needs this first: Amount']);
  expect((await shipping.get('/inspections/none/claim.pdf')).status).toBe(404);
});

test.each(['dealer', 'production', 'crating', 'accounting', 'technician'])(
  '%s sees the progress, and no sum or invoice',
  async (who) => {
    const client = await server.as(who);
    const paths = [
      ...['/sync', '/units', '/notifications', `/tasks/${oven.taskId('shipping')}`],
      ...['', '/history', '/changes'].map((part) => `/units/${oven.id}${part}`)
    ];
    const replies = await Promise.all(paths.map((path) => client.get(path)));
    const clash = { claimReference: 'Mine', was: { claimReference: 'Stale' } };
    replies.push(await client.patch(`/inspections/${damage.id}/claim`, clash));
    replies.push(await client.patch(`/inspections/${damage.id}/claim`, { carrierToldOn: today() }));
    const seen = JSON.stringify(replies.map(({ body }) => body));
    expect(seen).toContain(`"paidOn":"${today()}"`);
    expect(seen).not.toMatch(/7654\.3|3210\.15|Panel and labour/);
    expect(seen).not.toContain(invoice.id);
    expect((await client.get(invoice.url)).status).toBe(404);
    const fields = { taskId: oven.taskId('shipping'), purpose: 'claim', inspectionId: damage.id };
    expect((await client.upload(fields, await photo())).status).toBe(403);
  }
);

test('neither the dealer’s report nor the evidence pack has a sum or the invoice', async () => {
  const dealer = await server.as('dealer');
  const report = await readPdf(await ok(dealer.get(`/inspections/${damage.id}/report.pdf`)));
  const pack = await readPdf(await ok(shipping.get(`/units/${oven.id}/evidence.pdf`)));
  for (const { text, imageWidths } of [report, pack]) {
    expect(text).toContain(`Claim paid ${today()}`);
    expect(text).not.toMatch(SUMS);
    expect(imageWidths).toHaveLength(1);
  }
});

test('a dealer exports their own deliveries, with the claim’s progress and no sum', async () => {
  await server.oven({ serial: 'SN-IN-TEST' });
  const exported = async (client) => String(await ok(client.get('/deliveries/export.csv')));
  const rowsOf = async (client) => parse(await exported(client), { bom: true, columns: true });
  const dealer = await server.as('dealer');
  expect(await rowsOf(dealer)).toMatchObject([
    {
      'Serial number': 'SN-CLAIM',
      Customer: "'=Café",
      Carrier: 'Freight Co',
      'On hold': 'Yes',
      Delivered: today(),
      Reports: 'On arrival: Damaged',
      'Claim paid': today()
    }
  ]);
  expect(await exported(dealer)).not.toMatch(SUMS);
  expect(await rowsOf(await server.as('dealer2'))).toEqual([]);
  expect(await rowsOf(await server.as('blank', { role: 'dealer' }))).toEqual([]);
});

test('damage by carrier adds the filed claims of each currency apart', async () => {
  await claimed({ dealerId: 'D-9' }, { amount: '0.8', currency: 'USD', filedOn: today() });
  await claimed({ dealerId: 'D-9' }, { amount: '900', currency: 'JPY', filedOn: today() });
  await claimed({ dealerId: 'D-9' }, { amount: '5', currency: 'USD' });
  expect((await ok(shipping.get('/deliveries/carriers'))).items).toMatchObject([
    {
      carrier: 'Freight Co',
      claims: [
        { currency: 'JPY', claimed: '900', recovered: '0' },
        { currency: 'USD', claimed: '7655.10', recovered: '3210.15' }
      ]
    }
  ]);
});

test('the evidence pack names the check after a repair as that', async () => {
  await ok(server.admin.post(`/inspections/${damage.id}/decision`, { decision: 'repair', note: 'New door' }));
  await ok(oven.inspect());
  const { text } = await readPdf(await ok(shipping.get(`/units/${oven.id}/evidence.pdf`)));
  expect(text).toContain('Inspected after repair OK');
  expect(text).not.toContain('Inspected on arrival OK');
});

async function photographed(fields, body = {}) {
  const shipped = await server.oven(fields, 'dispatch');
  const attachmentIds = [(await shipped.photo('shipping', {}, 'dealer')).id];
  const { id } = await ok(shipped.inspect({ condition: 'damaged', attachmentIds, ...body }));
  await ok(shipping.patch(`/inspections/${id}/claim`, { amount: '10', currency: 'USD' }));
  const letter = async () => readPdf(await ok(shipping.get(`/inspections/${id}/claim.pdf`)));
  return { shipped, id, letter };
}

test('the letter names a loss although the report has only a photo', async () => {
  const { letter } = await photographed({});
  expect((await letter()).pages[0]).toContain('The oven was damaged, as the enclosed report and its photos show.');
});

test('a refusal stays with its own carrier and load when the oven goes out on another truck', async () => {
  const { shipped, id, letter } = await photographed({ serial: 'SN-REFUSED' }, { refused: true });
  await ok(server.admin.post(`/inspections/${id}/decision`, { decision: 'accept', note: 'Send it again' }));
  const second = { carrier: 'Second Co', trackingNo: 'NEXT1' };
  await ok(shipped.edit('shipping', { shipment: second, action: { type: 'deliver' } }));
  expect((await letter()).text).not.toMatch(/Second Co|NEXT1|Delivered/);
  const loadText = async (freight) =>
    (await readPdf(await ok(shipping.get(`/loads/${loadIdOf('D-1', freight)}/report.pdf`)))).text;
  expect(await loadText({ carrier: 'Freight Co', trackingNo: 'TRK1234' })).toContain('SN-REFUSED');
  expect(await loadText(second)).not.toContain('Refused');
  const { text } = await readPdf(await ok(shipping.get(`/units/${shipped.id}/evidence.pdf`)));
  expect(text).toMatch(
    /Carrier Freight Co Tracking number TRK1234 .*Delivery refused.*Sent again after the refusal Carrier Second Co Tracking number NEXT1 Delivered/
  );
});

test('the export keeps a returned oven’s days, and says that its label was wrong', async () => {
  const { id } = await photographed({ serial: 'SN-BACK' }, { scannedSerial: 'SN-OTHER' });
  await ok(server.admin.post(`/inspections/${id}/decision`, { decision: 'return', note: 'We will collect it' }));
  const csv = String(await ok((await server.as('dealer')).get('/deliveries/export.csv')));
  expect(parse(csv, { bom: true, columns: true })[0]).toMatchObject({
    'Serial number': 'SN-BACK',
    Dispatched: today(),
    Delivered: today(),
    'What is wrong': 'The label scanned says SN-OTHER'
  });
});
