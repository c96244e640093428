import { fakeWorld } from './fake-world';
import { simulate } from './simulate';

/**
 * Runs these seeds against the fake.
 * @returns the first fault of each `broken` seed, the `total` of each situation met, and the last seed's `story`.
 */
export async function runSeeds(first, last) {
  const result = { broken: [], total: {}, story: () => '' };
  for (let seed = first; seed <= last; seed++) {
    const { faults, tally, story } = await simulate(seed, fakeWorld());
    if (faults.length) result.broken.push(`seed ${seed}, ${faults[0].check}: ${faults[0].message}`);
    for (const [situation, count] of Object.entries(tally))
      result.total[situation] = (result.total[situation] ?? 0) + count;
    result.story = story;
  }
  return result;
}
