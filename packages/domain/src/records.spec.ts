import { amountText, executeMaintenance, readCommand, unitFromFormat1, viewUnit } from '.';
import { NOW, Oven, people } from '../test/factory';

const LATER = '2027-01-15T09:00:00.000Z';
const finishers = ({ stages }) => Object.values(stages).map(({ finished }) => finished?.by?.name);

describe('who finished a stage', () => {
  it('is who approved it and when, and not its assignee or its arrival', () => {
    const oven = new Oven();
    oven.fill('production', 'production');
    oven.now = LATER;
    oven.act('tester2', 'production', 'pass');
    const finished = { by: { name: 'tester2' }, doneAt: LATER };
    expect(viewUnit(people.crating, oven.unit).stages.production).toMatchObject({ since: NOW, finished });
    oven.must('admin', 'sendBack', { id: 'u1' }, { note: 'Dent' });
    expect(oven.unit.stages.production.finished).toBeUndefined();
  });

  it('outlasts a later report, and names no dealer to another', () => {
    const oven = new Oven().upTo('dispatch');
    oven.inspect('dealer');
    oven.now = LATER;
    oven.inspect('shipping');
    expect(viewUnit(people.dealer, oven.unit).stages.shipping.finished).toMatchObject({
      by: { id: 'dealer' },
      doneAt: NOW
    });
    expect(viewUnit(people.dealer2, oven.unit).stages.shipping.finished).toEqual({ by: null, doneAt: NOW });
  });

  it('is worked out for a unit that 1.0.0 stored, as is its tracking number', () => {
    const { unit, file } = new Oven().upTo('signOff');
    const old = JSON.parse(
      JSON.stringify(unit, (key, value) => (/^(finished|trackingNo)$/.test(key) ? undefined : value))
    );
    expect(finishers(unit)).not.toContain(undefined);
    expect(unitFromFormat1(old, Object.values(file.tasks))).toEqual(unit);
  });
});

describe('money', () => {
  const pay = (oven, payment) => oven.edit('accounting', 'accounting', { payment })?.body.code;

  it('takes a real currency and a sane amount', () => {
    const oven = new Oven().upTo('confirm');
    expect(pay(oven, { currency: 'xyz' })).toBe('unknown_currency');
    expect(pay(oven, { amount: '1'.repeat(20) })).toBe('too_big');
    expect(pay(oven, { currency: 'idr', amount: '135000000' })).toBeUndefined();
  });

  it('lets a payment with an odd value from 1.0.0 be edited', () => {
    const oven = new Oven().upTo('confirm');
    const stored = { currency: 'XYZ', amount: '1'.repeat(20) };
    Object.assign(oven.task('accounting').payment, stored);
    expect(pay(oven, { ...stored, invoiceNo: 'INV-2' })).toBeUndefined();
    expect(pay(oven, { currency: 'EUR' })).toBeUndefined();
  });

  it.each([
    ['8450.7', 'USD', '8450.70'],
    ['8450', null, '8450.00'],
    ['8450.00', 'JPY', '8450'],
    ['8450.5', 'JPY', '8450.5'],
    ['8450.7', 'KWD', '8450.700'],
    ['11111111111111111111.1', 'XYZ', '11111111111111111111.10']
  ])('shows %s %s as %s', (amount, currency, shown) => expect(amountText(amount, currency)).toBe(shown));
});

describe('a maintenance entry’s date', () => {
  const context = { actor: people.technician, now: '2027-01-06T20:00:00.000Z' };
  const run = (entry, type, body) =>
    executeMaintenance(
      entry,
      readCommand(type, { id: 'm' }, body, () => 'm'),
      context
    ).record;
  const add = (date) => run(null, 'createMaintenance', { unitId: 'u1', work: 'Fan', date });

  it('may be in the past, or today anywhere', () => {
    expect([add('2026-12-01').date, add('2027-01-07').date]).toEqual(['2026-12-01', '2027-01-07']);
    expect(() => add('2027-01-08')).toThrow('Date cannot be in the future');
  });

  it('is judged only when it changes', () => {
    const stored = { ...add('2027-01-01'), date: '2999-01-01' };
    expect(run(stored, 'editMaintenance', { work: 'Belt' }).work).toBe('Belt');
    expect(() => run(stored, 'editMaintenance', { date: '2998-01-01' })).toThrow('future');
  });
});
