import { writeFileSync } from 'node:fs';
import { awaitedLoads, isLeftBehind, loadIdOf } from '@ovens/domain';
import { Clock } from '../src/shared/clock';
import { ok, signature, startServer } from './support';
import { readPdf } from './support/pdf';

let server;
let loads = 0;
beforeAll(async () => {
  server = await startServer();
  await Promise.all(['dealer', 'dealer2', 'shipping'].map((who) => server.as(who)));
});
afterAll(() => server.stop());

/** Ovens that leave on one truck, each of two pieces. */
async function truck(...ovens) {
  const shipment = { carrier: 'Freight Co', trackingNo: `BOL${1000 + ++loads}` };
  const sent = [];
  for (const fields of ovens) {
    const oven = await server.oven(fields, 'pass');
    await ok(oven.edit('crating', { notes: 'Internal note' }));
    const pieces = (await oven.task('crating')).items.find(({ use }) => use === 'pieces');
    await ok(oven.edit('crating', { answers: [{ itemId: pieces.id, value: '2' }] }));
    await ok(oven.act('crating', 'confirm'));
    const payment = { invoiceNo: 'INV-1', amount: '8450.75', currency: 'USD' };
    await ok(oven.edit('accounting', { payment, action: { type: 'verify' } }));
    await ok(oven.edit('shipping', { shipment, action: { type: 'dispatch' } }));
    sent.push(oven);
  }
  const pdfOf = async (who, dealerId = 'D-1') =>
    (await server.as(who)).get(`/loads/${loadIdOf(dealerId, shipment)}/report.pdf`);
  return { ovens: sent, shipment, pdfOf };
}

const GIVEN = { groupId: 'g1', receiverName: 'Dock Hand' };
const leaveBehind = async (oven, body = {}, who = 'dealer') =>
  (await server.as(who)).post(`/tasks/${oven.taskId('shipping')}/left-behind`, { ...GIVEN, ...body });

async function receive(oven, body = {}) {
  const { id: signatureId } = await oven.photo('shipping', { purpose: 'signature' }, 'dealer', await signature());
  return ok(oven.inspect({ ...GIVEN, kind: 'arrival', signatureId, ...body }));
}

async function receiveDented(oven) {
  const { id } = await oven.photo('shipping', { purpose: 'closeup' }, 'dealer');
  return receive(oven, { condition: 'damaged', notes: 'Dented door', attachmentIds: [id] });
}

async function toldShipping({ id }) {
  const notices = await (await server.as('shipping')).all('/notifications');
  return notices.filter(({ code, unitId }) => code === 'left_behind' && unitId === id).length;
}

it('makes one load of each dealer’s ovens on a truck, and gives the dealer Crating’s count', async () => {
  const { ovens, shipment } = await truck({}, { dealerId: 'd-1' }, { dealerId: 'D-2' });
  const loadsOf = async (who) => awaitedLoads(await (await server.as(who)).all('/units'));
  for (const who of ['dealer', 'shipping']) {
    expect(await loadsOf(who)).toMatchObject([{ ...shipment, units: [{ id: ovens[0].id }, { id: ovens[1].id }] }]);
  }
  expect([await loadsOf('dealer2'), await loadsOf('crating')]).toEqual([[], []]);
  const dealer = await server.as('dealer');
  expect((await ok(dealer.get(`/tasks/${ovens[0].taskId('shipping')}`))).shipment.pieces).toBe(2);
});

describe('an oven that is not on the truck', () => {
  it('stays awaited, tells Shipping once, and can be received later', async () => {
    const [oven] = (await truck({})).ovens;
    await ok(leaveBehind(oven));
    await ok(leaveBehind(oven));
    const unit = await oven.unit();
    expect([isLeftBehind(unit), unit.holds, await toldShipping(oven)]).toEqual([true, [], 1]);
    await receive(oven, { groupId: 'g2' });
    expect(isLeftBehind(await oven.unit())).toBe(false);
  });

  it('takes back a Mark delivered that went by the carrier’s word', async () => {
    const [oven] = (await truck({})).ovens;
    await ok(oven.act('shipping', 'deliver'));
    await ok(leaveBehind(oven));
    expect(await oven.unit()).toMatchObject({
      delivery: { status: 'dispatched', deliveredAt: null },
      stages: { installation: { reach: 'ahead' } }
    });
  });

  it('leaves a colleague’s report standing, and a delivery on a later day', async () => {
    const [reported, delivered] = (await truck({}, {})).ovens;
    await receive(reported);
    const clock = server.app.get(Clock);
    const { now } = clock;
    const doneAt = now();
    clock.now = () => new Date(Date.now() + 2 * 86_400_000).toISOString();
    try {
      await ok(delivered.act('shipping', 'deliver'));
      for (const oven of [reported, delivered]) await ok(leaveBehind(oven, { doneAt }));
    } finally {
      clock.now = now;
    }
    expect([(await reported.unit()).delivery.status, await toldShipping(reported)]).toEqual(['verified', 0]);
    expect([(await delivered.unit()).delivery.status, await toldShipping(delivered)]).toEqual(['delivered', 0]);
  });

  it('is refused before dispatch, without a name, on another stage and for another dealer', async () => {
    const [oven] = (await truck({})).ovens;
    expect((await leaveBehind(await server.oven({}, 'verify'))).body.code).toBe('not_dispatched');
    expect((await leaveBehind(oven, { receiverName: ' ' })).body.issues).toMatchObject([{ field: 'receiverName' }]);
    expect((await server.admin.post(`/tasks/${oven.taskId('crating')}/left-behind`, GIVEN)).body.code).toBe(
      'wrong_stage'
    );
    expect((await leaveBehind(oven, {}, 'dealer2')).status).toBe(404);
  });
});

describe('a load’s PDF', () => {
  it('lists every oven, prints the signature once and the damage in full, and says nothing internal', async () => {
    const serials = ['L-1', 'L-2', 'L-3', 'L-4', 'L-10'];
    const { ovens, pdfOf } = await truck(...serials.map((serial) => ({ serial })));
    await receive(ovens[0], { scannedSerial: 'L-1' });
    await receiveDented(ovens[1]);
    await receive(ovens[2]);
    await ok(leaveBehind(ovens[3]));
    const pdf = await ok(pdfOf('dealer'));
    if (process.env.SCREENSHOTS) writeFileSync(`${process.env.SCREENSHOTS}/load.pdf`, pdf);

    const { text, imageWidths } = await readPdf(pdf);
    expect(text).toMatch(/Ovens received 3 of 5.*Pieces sent 10.*Exceptions: L-2.*Not on the truck: L-4/s);
    expect(text).toMatch(/L-1.*OK.*L-2.*Damaged.*L-3.*OK.*L-4.*Not on the truck.*L-10.*No report/s);
    expect(text).toMatch(/For L-1, L-2, L-3.*Dented door/s);
    expect(imageWidths).toHaveLength(2);
    expect(text).not.toMatch(/Internal|8450|INV-1/);
  });

  it('keeps an oven that missed it, once that has gone on another truck', async () => {
    const { ovens, shipment, pdfOf } = await truck({ serial: 'LATE-1' }, {});
    await ok(ovens[0].edit('shipping', { shipment: { trackingNo: 'NEXT1' } }));
    await ok(leaveBehind(ovens[0], { shipment }));
    await receive(ovens[0], { groupId: 'g2' });
    expect((await readPdf(await ok(pdfOf('dealer')))).text).toContain('Not on the truck: LATE-1');
    const next = await ok(
      server.admin.get(`/loads/${loadIdOf('D-1', { ...shipment, trackingNo: 'NEXT1' })}/report.pdf`)
    );
    expect((await readPdf(next)).text).toMatch(/^(?!.*Not on the truck).*1 of 1/s);
  });

  it('keeps an oven that was returned to the factory', async () => {
    const { ovens, pdfOf } = await truck({}, {});
    const { id } = await receiveDented(ovens[0]);
    await ok(server.admin.post(`/inspections/${id}/decision`, { decision: 'return', note: 'We will collect it' }));
    for (const who of ['dealer', 'shipping'])
      expect((await readPdf(await ok(pdfOf(who)))).text).toContain('Dented door');
  });

  it('gives each dealer on a truck their own ovens, and neither the other’s report once an oven has moved', async () => {
    const { ovens, pdfOf } = await truck(
      { serial: 'KEPT-1' },
      { serial: 'MOVED-1' },
      { serial: 'OTHER-1', dealerId: 'D-2' }
    );
    const textOf = async (who, dealerId?) => (await readPdf(await ok(pdfOf(who, dealerId)))).text;
    await ok(leaveBehind(ovens[1]));
    await receiveDented(ovens[1]);
    expect([(await pdfOf('dealer2')).status, (await pdfOf('dealer', 'D-2')).status]).toEqual([404, 404]);
    expect(await textOf('dealer')).not.toContain('OTHER-1');

    await ok(server.admin.patch(`/units/${ovens[1].id}`, { dealerId: 'D-2' }));
    expect(await textOf('dealer')).not.toMatch(/MOVED-1|Dented door/);
    expect((await pdfOf('dealer2')).status).toBe(404);
    const second = await textOf('dealer2', 'D-2');
    expect(second).toContain('MOVED-1');
    expect(second).not.toMatch(/KEPT-1|Dented door|Dock Hand/);
    expect(JSON.stringify(await (await server.as('dealer2')).pull())).not.toContain('Dock Hand');
    expect(await textOf('shipping')).toContain('Dented door');
  });
});
