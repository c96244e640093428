import { Oven } from '../test/factory';
import { inspectedShipments, yieldOf, yieldPercent } from './quality';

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

it('never rounds a yield with a failure in it up to 100', () => {
  expect(yieldPercent({ tested: 5000, passedFirstTime: 4999 })).toBe(99.9);
  expect(yieldPercent({ tested: 0, passedFirstTime: 0 })).toBe(0);
});
