import { Oven } from '../test/factory';
import { inspectedShipments, instrumentsIn, splitInstruments, yieldOf } from './quality';

describe('instrument IDs', () => {
  it.each(['T-17, G-4', 't-17;g-4', 'T-17 / G-4', ' T-17   G-4.', 'T–17 & #G-4', 'T-17\nG-4, t-17', '(T-17)、G-4'])(
    'reads %j as two',
    (typed) => expect(splitInstruments(typed)).toEqual(['t-17', 'g-4'])
  );

  it('takes them only from items meant for instruments', () => {
    const items = [{ use: 'instruments', value: 'A.1' }, { value: 'B2' }, { use: 'instruments', value: null }];
    expect(instrumentsIn(items)).toEqual(['a.1']);
  });
});

it('counts a unit towards yield by its first verdict alone', () => {
  expect(yieldOf({ number: 1, result: 'pass' })).toEqual({ tested: 1, passedFirstTime: 1 });
  expect(yieldOf({ number: 1, result: 'fail' })).toEqual({ tested: 1, passedFirstTime: 0 });
  expect(yieldOf({ number: 2, result: 'pass' })).toEqual({ tested: 0, passedFirstTime: 0 });
});

it('counts a shipment once however many reports it has, and keeps it, with its dispatch, after a send-back', () => {
  const oven = new Oven().upTo('dispatch');
  expect(inspectedShipments(oven.task('shipping'))).toEqual([]);
  oven.inspect('dealer');
  oven.inspect('dealer', { condition: 'damaged', attachmentIds: [oven.photo('dealer', 'shipping')] });
  oven.must('admin', 'sendBack', { id: 'u1' }, { note: 'Dented' });
  expect(inspectedShipments(oven.task('shipping'))).toEqual([{ carrier: 'Freight Co', damaged: true }]);
  expect(oven.task('shipping').attempts[0].sealed.by.name).toBe('shipping');
});
