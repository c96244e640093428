import { MOST_CHART_POINTS, Plot, scaleOf } from './chart';

function seriesOf(readings) {
  const plot = new Plot();
  for (const each of readings) plot.add(each);
  return plot.series();
}

const reading = (value, min = 3.2, max = 3.8, model = 'Deck') => ({
  at: '2027-01-06T09:00:00.000Z',
  value,
  min,
  max,
  unit: 'inWC',
  model,
  outOfRange: (min !== null && value < min) || (max !== null && value > max)
});

it('gives each set of limits a series of its own, the latest first', () => {
  const series = seriesOf([reading(10, 9.5, 10.5, 'LP'), reading(3.5), reading(11, 9.5, 10.5, 'LP')]);
  expect(series).toMatchObject([
    { min: 9.5, models: ['LP'], total: 2, outOfRange: 1 },
    { min: 3.2, models: ['Deck'], total: 1, outOfRange: 0 }
  ]);
});

it('thins the good readings without losing one that is out of range, and counts them all', () => {
  const [series] = seriesOf(Array.from({ length: 5000 }, (_, n) => reading(n < 68 ? 9 : 3.5)));
  expect(series).toMatchObject({ total: 5000, outOfRange: 68 });
  expect(series.points.filter(({ outOfRange }) => outOfRange)).toHaveLength(68);
  expect(series.points).toHaveLength(68 + MOST_CHART_POINTS);
});

it.each([
  [[3.4, 3.5, 3.9, 350], 3.2, 3.8, { low: 3.2, high: 3.9 }],
  [[350], 3.2, 3.8, { low: 3.2, high: 3.8 }],
  [[1240, 1250, 1260, 1300, 12400], 1200, null, { low: 1200, high: 1300 }],
  [[230, 231, 229, 230, 2300], null, null, { low: 229, high: 231 }],
  [[5], null, null, { low: 4, high: 6 }]
])('scales %j, with limits %s and %s, to leave out only what is wild', (values, min, max, scale) => {
  expect(scaleOf(seriesOf(values.map((value) => reading(value, min, max)))[0])).toEqual(scale);
});
