import { factory } from './phone';

const DAY = 86_400_000;
const clockOff = (days) => () => new Date(Date.now() + days * DAY).toISOString();
const dayIn = (days) => clockOff(days)().slice(0, 10);

it.each([0, -17_000, 1_500])(
  'dates a report and its photo by when they were made, on a phone whose clock is %d days out',
  async (out) => {
    const { server, phone, stored } = await factory({ dispatched: true });
    const dealer = await phone('dealer', { dealerId: 'D-1' });
    dealer.now = clockOff(out);
    await dealer.sync();
    dealer.online = false;
    dealer.now = clockOff(out + 2);
    await dealer.inspect({ condition: 'damaged', attachmentIds: [await dealer.photo('shipping')] });

    server.store.now = clockOff(30);
    dealer.online = true;
    await dealer.sync();
    const { inspections, attachments, shipment } = stored('shipping');
    const times = [inspections[0].doneAt, attachments.at(-1).doneAt, shipment.deliveredAt];
    expect(times.map((time) => time.slice(0, 10))).toEqual([dayIn(2), dayIn(2), dayIn(2)]);
    expect(inspections[0].late).toBe(false);
    expect(server.store.list('unit')[0].holds).toMatchObject([{ source: 'damage' }]);
  }
);
