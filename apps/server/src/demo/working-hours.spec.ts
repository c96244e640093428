import { workingDaysBefore } from './working-hours';

it.each([
  ['in the night', '2027-01-06T02:00:00.000Z', 0.5, '2027-01-05T11:30:00.000Z'],
  ['in the morning', '2027-01-06T10:00:00.000Z', 0.5, '2027-01-05T14:30:00.000Z'],
  ['in the evening', '2027-01-06T21:00:00.000Z', 0.5, '2027-01-06T11:30:00.000Z'],
  ['in winter, for a day in summer', '2027-01-06T21:00:00.000Z', 90.5, '2026-10-08T10:30:00.000Z']
])('puts an event in Madrid’s working hours when the demo is made %s', (_when, now, days, expected) => {
  expect(workingDaysBefore(now, days, 'Europe/Madrid')).toBe(expected);
});
