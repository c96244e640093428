import { ok, photo, signature, startServer } from '../../test/support';
import { readPdf } from '../../test/support/pdf';
import { Clock } from '../shared/clock';
import { FileStore } from '../shared/files/file-store';

const BAKERY = 'Łódź Пекарня 北京烤坊';

let server;
let now;
beforeAll(async () => {
  server = await startServer();
  await ok(server.admin.patch('/settings', { companyName: 'Test Ovens', timeZone: 'Europe/Warsaw' }));
  // Each write is a minute after the last.
  server.app.get(Clock).now = () => new Date((now += 60_000)).toISOString();
});
beforeEach(() => void (now = Date.parse('2027-03-01T08:00:00Z')));
afterAll(() => server.stop());

const get = async (who, path) => (await server.as(who)).get(path);
const open = async (who, path) => readPdf(await ok(get(who, path)));
const sendBack = (oven) => ok(server.admin.post(`/units/${oven.id}/send-back`, { note: 'Internal send-back note' }));

function expectInOrder(text, ...phrases) {
  let rest = text;
  for (const phrase of phrases) {
    expect(rest).toContain(phrase);
    rest = rest.slice(rest.indexOf(phrase) + phrase.length);
  }
}

/** A dispatched oven with a past that stays inside the factory. */
async function ovenWithSecrets() {
  const oven = await server.oven();
  await ok(oven.act('production', 'fail', 'Internal failure'));
  await ok(oven.act('production', 'retest', 'Internal rework'));
  await oven.upTo('pass');
  await oven.photo('crating');
  const [item] = (await oven.task('crating')).items;
  await ok(
    oven.edit('crating', {
      notes: 'Internal note',
      answers: [{ itemId: item.id, value: 'true', comment: 'Internal comment' }]
    })
  );
  await oven.upTo('verify');
  await ok(oven.edit('shipping', { notes: 'Internal shipping note' }));
  return oven.upTo('dispatch');
}
const SECRETS = /Internal|8450|INV-1|Attempt|Fail/;

async function reportDamage(oven, body = {}, who = 'dealer') {
  const { id } = await oven.photo('shipping', { purpose: 'closeup' }, who);
  const findings = [{ kind: 'damaged', place: 'Left door', severity: 'major', attachmentIds: [id] }];
  return ok(oven.inspect({ condition: 'damaged', findings, ...body }, who));
}

describe('the test record', () => {
  it('shows every attempt with its readings, limits, people, times and photos', async () => {
    const oven = await server.oven({ fuel: 'natural', customer: BAKERY });
    await ok(oven.answer('production', 'Earth bond', '0.3'));
    await ok(oven.answer('production', 'Earth bond', '0,04'));
    const item = (await oven.task('production')).items.find(({ label }) => label.includes('Manifold'));
    const answers = [{ itemId: item.id, value: '4.4', comment: 'Creeps at ≤ 250 °C', doneAt: '2027-02-28T23:30:00Z' }];
    await ok(oven.edit('production', { answers }, 'tester2'));
    await oven.photo('production', { itemId: item.id }, 'production', await photo('#445566', 3000, 2000));
    await ok(oven.edit('production', { action: { type: 'fail', reason: 'Pressure high', category: 'gas' } }));
    await ok(oven.act('production', 'retest', 'New regulator'));
    await oven.upTo('pass');
    await sendBack(oven);
    await oven.hold('Smells of gas');

    const { text, pages, imageWidths } = await open('production', `/units/${oven.id}/test-record.pdf`);
    expectInOrder(
      text,
      ...[BAKERY, 'On hold Smells of gas', 'Attempt 1 Fail', 'Final test, natural gas, revision 1', 'Pressure high'],
      ...['Defect category: Gas', 'Replaced failing value: 0.3 Ω', '0.04 Ω Corrected 0 – 0.1 Ω', '1000 – 3000 V AC'],
      'Comment by tester2: Creeps at ≤ 250 °C 4.4 in WC FAIL: out of range 3.2 – 3.8 in WC tester2 2027-03-01 00:30',
      ...[
        'Attempt 2 Pass',
        'Rework before this attempt New regulator',
        'Attempt 3 No verdict yet',
        'Why it was sent back'
      ]
    );
    expect(imageWidths).toHaveLength(2);
    expect(Math.max(...imageWidths)).toBeLessThan(800);
    pages.forEach((page, index) =>
      expectInOrder(page, 'Test Ovens', 'Europe/Warsaw', `Page ${index + 1} of ${pages.length}`)
    );
  });

  it('keeps the longest text whole and inside the margins, and marks what no font has', async () => {
    const oven = await server.oven({ serial: 'W'.repeat(64), site: '坊'.repeat(2000), customer: 'A\u0000B 𓀀' });
    const words = Array.from({ length: 1500 }, (_, index) => `w${index}`);
    const [item] = (await oven.task('production')).items;
    await ok(
      oven.edit('production', {
        notes: words.join(' '),
        answers: [{ itemId: item.id, comment: 'Q\n'.repeat(200) + 'Z'.repeat(1500) }]
      })
    );

    const { text, pieces } = await open('admin', `/units/${oven.id}/test-record.pdf`);
    expect(text.match(/w\d+/g)).toEqual(words);
    expect(['坊', 'Q', 'Z'].map((character) => text.split(character).length - 1)).toEqual([2000, 200, 1500]);
    expect(text).toContain('A B \ufffd');
    expect(pieces.filter(({ x, y, width }) => x + width > 550 || y < 30)).toEqual([]);
    expect(pieces.filter(({ y, str }) => y < 60 && !/^(Printed|Page)/.test(str))).toEqual([]);
  });

  it('says so where a photo cannot be read', async () => {
    const oven = await server.oven();
    await oven.photo('production');
    jest
      .spyOn(server.app.get(FileStore), 'get')
      .mockRejectedValueOnce(Object.assign(new Error('gone'), { code: 'ENOENT' }));
    expect((await open('admin', `/units/${oven.id}/test-record.pdf`)).text).toContain('The image could not be read');
  });

  it('has a safe file name for any serial, and is for production and admins', async () => {
    const oven = await server.oven({ serial: '../"é\r\n北;1' });
    const path = `/units/${oven.id}/test-record.pdf`;
    const { headers } = await get('production', path);
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-disposition')).toBe(
      `attachment; filename="test-record-_-_-1.pdf"; filename*=UTF-8''test-record-%C3%A9-%E5%8C%97-1.pdf`
    );
    for (const who of ['dealer', 'crating', 'technician']) expect((await get(who, path)).status).toBe(403);
    expect((await get('admin', '/units/none/test-record.pdf')).status).toBe(404);
  });
});

describe('the inspection report', () => {
  it('tells the dealer of damage, claim and decision after a send-back, and nothing internal', async () => {
    const oven = await ovenWithSecrets();
    const first = await ok(oven.inspect({ crateOpened: false }));
    now += 20 * 86_400_000;
    const { id: signatureId } = await oven.photo('shipping', { purpose: 'signature' }, 'dealer', await signature());
    const { id } = await reportDamage(oven, { refused: true, signatureId, notes: 'Behind the foam' });
    await ok(server.admin.patch(`/inspections/${id}/claim`, { carrierToldOn: '2027-03-02', claimReference: 'CL-77' }));
    await ok(server.admin.post(`/inspections/${id}/decision`, { decision: 'return', note: 'We will collect it' }));

    const { text, imageWidths } = await open('dealer', `/inspections/${id}/report.pdf`);
    expectInOrder(
      text,
      ...[
        'Damaged',
        'Freight Co',
        'TRK1234',
        'Tell the carrier by 2027-03-08',
        '2027-03-02',
        'CL-77',
        'Return to factory'
      ],
      ...[
        'We will collect it',
        'Delivery refused',
        'Hidden damage',
        'Late report',
        'Behind the foam',
        'Left door Major'
      ],
      'Close-up Finding 1'
    );
    expect(text).not.toMatch(SECRETS);
    expect(imageWidths).toHaveLength(2);
    const clean = (await open('dealer', `/inspections/${first.id}/report.pdf`)).text;
    expect(clean).toContain('Crate not opened');
    expect(clean).not.toMatch(/Claim|Left door/);
  });

  it('marks a report filed on behalf, and shows the dealer its photos', async () => {
    const { id } = await reportDamage(await server.oven({}, 'dispatch'), {}, 'shipping');
    const dealers = await open('dealer', `/inspections/${id}/report.pdf`);
    expectInOrder(dealers.text, 'Filed on the receiver’s behalf', 'Close-up Finding 1: Left door');
    expect(dealers.imageWidths).toHaveLength(1);
    expect((await open('shipping', `/inspections/${id}/report.pdf`)).imageWidths).toHaveLength(1);
  });

  it('is out of reach of a second dealer, and of both once the unit has moved', async () => {
    const oven = await server.oven({}, 'dispatch');
    const { id, attachmentIds } = await reportDamage(oven);
    const statuses = (of = id) =>
      Promise.all(
        ['dealer', 'dealer2', 'admin'].map(async (who) => (await get(who, `/inspections/${of}/report.pdf`)).status)
      );
    expect(await statuses()).toEqual([200, 404, 200]);
    expect(await statuses(attachmentIds[0])).toEqual([404, 404, 404]);
    await ok(server.admin.patch(`/units/${oven.id}`, { dealerId: 'D-2' }));
    expect(await statuses()).toEqual([404, 404, 200]);
  });
});

describe('the evidence pack', () => {
  it('puts each shipment’s release, crating, dispatch and arrival in order, with nothing internal', async () => {
    const oven = await ovenWithSecrets();
    const { id } = await reportDamage(oven);
    await ok(server.admin.post(`/inspections/${id}/decision`, { decision: 'return', note: 'Internal decision' }));
    now = Date.parse('2027-04-01T08:00:00Z');
    await oven.fill('production');
    for (const step of ['production pass', 'crating start', 'crating confirm']) await ok(oven.act(...step.split(' ')));
    await ok(
      oven.edit('shipping', { shipment: { carrier: 'Second Haul', trackingNo: 'SH99' }, action: { type: 'dispatch' } })
    );
    await ok(oven.inspect());

    const { text, imageWidths } = await open('admin', `/units/${oven.id}/evidence.pdf`);
    expectInOrder(
      text,
      ...[
        'Shipment 1: Released from final test',
        'Time 2027-03-01',
        'Shipment 1: Crated Confirmed by crating Time 2027-03-01'
      ],
      ...[
        'Dispatched by shipping Time 2027-03-01',
        'Freight Co',
        'Shipment 1: Inspected on arrival Damaged',
        'Left door'
      ],
      ...[
        'Shipment 2: Released from final test',
        'Time 2027-04-01',
        'Second Haul',
        'Shipment 2: Inspected on arrival OK'
      ]
    );
    expect(text).not.toMatch(SECRETS);
    expect(imageWidths).toHaveLength(2);
  });

  it('waits for dispatch, and is not for dealers', async () => {
    const path = `/units/${(await server.oven({}, 'confirm')).id}/evidence.pdf`;
    expect(await get('admin', path)).toMatchObject({ status: 422, body: { code: 'not_dispatched' } });
    expect((await get('dealer', path)).status).toBe(403);
  });
});

describe('the certificate', () => {
  it.each([1, 2])('prints an optional No as a No under the signed digest, in format %i', async (statementFormat) => {
    const oven = await server.oven({}, 'complete');
    await oven.fill('commissioning');
    await ok(oven.answer('commissioning', 'Test bake', 'false'));
    const { digest } = await ok(oven.sign('commissioning', { statementFormat }));
    const { text } = await open('technician', `/units/${oven.id}/certificate.pdf`);
    expectInOrder(text, 'Open items at signing', 'Test bake came out evenly: No', digest);
  });

  it('holds no comment of a stopped visit, and no photo that the customer was not shown', async () => {
    const oven = await server.oven({}, 'deliver');
    const route = (await oven.task('installation')).items.find(({ label }) => label.startsWith('Route in'));
    await ok(
      oven.edit('installation', { answers: [{ itemId: route.id, value: 'false', comment: 'floor still wet' }] })
    );
    await ok(oven.act('installation', 'stop', 'Site not ready'));
    await ok(oven.act('installation', 'resume'));
    const attachmentIds = [(await oven.photo('installation')).id];
    const hold = await ok(server.admin.post(`/units/${oven.id}/holds`, { reason: 'Dent', attachmentIds }));
    await ok(server.admin.post(`/holds/${hold.id}/release`, { note: 'Cosmetic' }));
    await oven.fill('installation');
    await ok(oven.act('installation', 'complete'));
    await ok(oven.sign('installation'));
    await oven.photo('installation');
    const { text } = await open('technician', `/units/${oven.id}/certificate.pdf`);
    expect(text).toContain('Route in is clear');
    expect(text).not.toMatch(/floor still wet|Installation photos/);
  });

  it('is not ready until signed, then prints what was signed whatever changes later', async () => {
    const oven = await server.oven({ customer: BAKERY }, 'complete');
    const path = `/units/${oven.id}/certificate.pdf`;
    expect(await get('technician', path)).toMatchObject({ status: 422, body: { code: 'not_ready' } });

    await oven.fill('commissioning');
    await ok(oven.answer('commissioning', 'people trained', 'Two bakers'));
    const { id: photoId } = await oven.photo('commissioning');
    await ok(server.admin.post(`/units/${oven.id}/open-items`, { text: 'Filter missing', attachmentIds: [photoId] }));
    const signed = await ok(oven.sign('commissioning', { customerName: '王 Иван Żak', language: 'es' }));
    await ok(server.admin.patch(`/units/${oven.id}`, { customer: 'New owner', site: 'Elsewhere' }));

    const { text } = await open('technician', path);
    expectInOrder(
      text,
      ...[oven.serial, BAKERY, 'Dock St', 'Shipped 2027-03-01 Installed 2027-03-01', 'Installation checklist'],
      ...['Commissioning checklist', '250 °C', 'People trained Two bakers', 'Filter missing Open'],
      ...[signed.statement.declaration, '王 Иван Żak', signed.digest, 'Open item: Filter missing']
    );
    expect(text.split(signed.digest)).toHaveLength(2);
    expect(text).not.toMatch(/New owner|Elsewhere|Superseded/);

    await sendBack(oven);
    expectInOrder((await open('admin', path)).text, 'Superseded', 'Installed 2027-03-01', signed.digest);
  });

  it('shows two signatures when the stages were signed apart', async () => {
    const oven = await server.oven({}, 'complete');
    const path = `/units/${oven.id}/certificate.pdf`;
    const first = await ok(oven.sign('installation', { customerName: 'Owner', onPaper: true }));
    expect((await open('technician', path)).text).toContain('Not yet signed off');
    await oven.fill('commissioning');
    const second = await ok(oven.sign('commissioning'));
    const { text } = await open('technician', path);
    expectInOrder(
      text,
      'Acceptance of installation',
      'signed paper form',
      first.digest,
      'Acceptance of commissioning',
      second.digest
    );
  });
});
