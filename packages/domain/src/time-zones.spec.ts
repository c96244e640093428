import { dayOf, latestDayAt } from './calendar';
import { localNameOf } from './time-zones';

const { DateTimeFormat } = Intl;
const LISTED = ['Europe/Kiev', 'Asia/Calcutta', 'America/New_York'];

// Hermes refuses any name that the phone's system does not list. This phone is in New York.
beforeEach(() =>
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, { timeZone = 'America/New_York', ...options }) => {
    if (!LISTED.includes(timeZone)) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, { ...options, timeZone });
  })
);
afterEach(() => jest.restoreAllMocks());

it.each([
  ['Europe/Kyiv', '2027-01-05'],
  ['Asia/Kolkata', '2027-01-05'],
  ['US/Eastern', '2027-01-04']
])('finds the day in %s under its other name', (timeZone, day) => {
  expect(localNameOf(timeZone)).toBeDefined();
  expect(dayOf('2027-01-04T22:30:00.000Z', timeZone)).toBe(day);
});

it("reckons in the phone's own zone if it lacks the factory's altogether", () => {
  expect(localNameOf('America/Coyhaique')).toBeUndefined();
  expect(dayOf('2027-01-05T02:00:00.000Z', 'America/Coyhaique')).toBe('2027-01-04');
});

it('needs no zone for the latest day on earth', () => {
  const days = ['2027-01-04T09:59:59.000Z', '2027-01-04T10:00:00.000Z'].map(latestDayAt);
  expect(days).toEqual(['2027-01-04', '2027-01-05']);
});
