// What the chart of one check's readings shows.
import type { ChartPoint, Reading, ReadingSeries } from './api';

/** The most points of a series that are drawn, of those in range and again of those out of range. */
export const MOST_CHART_POINTS = 300;

export type Plotted = ChartPoint & Pick<Reading, 'min' | 'max' | 'unit' | 'model'>;

function thinned<T>(points: readonly T[]): readonly T[] {
  const step = points.length / MOST_CHART_POINTS;
  return points.filter((_point, index) => step <= 1 || Math.floor(index / step) !== Math.floor((index + 1) / step));
}

/** The readings that had one set of limits. */
interface Group extends Pick<Plotted, 'min' | 'max' | 'unit'> {
  models: Set<string>;
  /** `place` counts the chart's readings. */
  points: Record<'inside' | 'outside', (ChartPoint & { place: number })[]>;
  lastPlace: number;
}

/** Takes the readings one at a time, oldest first, so that a server can do other work among ten years of them. */
export class Plot {
  private readonly groups = new Map<string, Group>();
  private added = 0;

  add({ min, max, unit, model, at, value, outOfRange }: Plotted): void {
    const [limits, place] = [JSON.stringify([min, max, unit]), this.added++];
    const group = this.groups.get(limits) ?? {
      min,
      max,
      unit,
      models: new Set(),
      points: { inside: [], outside: [] },
      lastPlace: place
    };
    group.models.add(model);
    group.points[outOfRange ? 'outside' : 'inside'].push({ at, value, outOfRange, place });
    group.lastPlace = place;
    this.groups.set(limits, group);
  }

  /** One for each set of limits, the one most lately used first. */
  series(): ReadingSeries[] {
    const groups = [...this.groups.values()].sort((a, b) => b.lastPlace - a.lastPlace);
    return groups.map(({ min, max, unit, models, points: { inside, outside } }) => ({
      min,
      max,
      unit,
      models: [...models].sort(),
      total: inside.length + outside.length,
      outOfRange: outside.length,
      points: [...thinned(outside), ...thinned(inside)]
        .sort((a, b) => a.place - b.place)
        .map(({ at, value, outOfRange }) => ({ at, value, outOfRange }))
    }));
  }
}

/** How far beyond the limits and the usual readings the scale may stretch, in multiples of their span. */
const STRETCH = 3;

/**
 * The ends of the vertical scale. It takes in the limits and every reading but the wild ones, which would flatten all
 * the others into a line. Those are drawn at its edge.
 */
export function scaleOf({ min, max, points }: ReadingSeries): { low: number; high: number } {
  const values = points.map(({ value }) => value).sort((a, b) => a - b);
  const limits = [min, max].filter((limit) => limit !== null);
  const good = points.flatMap(({ value, outOfRange }) => (outOfRange ? [] : value)).sort((a, b) => a - b);
  // A check with one limit, or none, takes a wild value as good, so only the middle half of the good ones counts.
  const quartiles = [Math.ceil((good.length - 1) / 4), Math.floor((3 * (good.length - 1)) / 4)];
  const usual = [
    ...limits,
    ...(good.length === 2 ? good.slice(0, 1) : quartiles.flatMap((index) => good[index] ?? []))
  ];
  const [from, to] = usual.length ? [Math.min(...usual), Math.max(...usual)] : [0, 0];
  const reach = STRETCH * (to - from || Math.abs(to) || 1);
  const shown = [from, to, ...values.filter((value) => value >= from - reach && value <= to + reach)];
  const [low, high] = [Math.min(...shown), Math.max(...shown)];
  return low === high ? { low: low - 1, high: high + 1 } : { low, high };
}
