import { instant } from './fields';
import { check } from './validate';

test.each([
  ['2027-01-06T18:30:00.250Z', '2027-01-06T18:30:00.250Z'],
  [' 2027-01-06T18:30Z ', '2027-01-06T18:30:00.000Z'],
  ['2027-01-06T18:30:00-0600', '2027-01-07T00:30:00.000Z'],
  ['2027-02-30T18:30:00.000Z', undefined],
  ['2027-01-06T25:30:00.000Z', undefined],
  ['2027-01-06T18:30:00.000', undefined],
  ['0027-01-06T18:30:00.000Z', undefined]
])('the time %j is read as %s', (sent, stored) => {
  expect(check(instant(), sent).value).toBe(stored);
});
