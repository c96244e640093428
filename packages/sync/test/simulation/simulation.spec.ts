import { runSeeds } from './seeds';

/** How often each situation must come up at least. A check that never met its own would prove nothing. */
const EXPECTED = {
  'edits applied': 1500,
  'edits not applied': 400,
  'production cleared': 10,
  'crating cleared': 5,
  'payment verified': 10,
  'shipping cleared': 2,
  'installation cleared': 20,
  'commissioning cleared': 3,
  'answers replaced by a colleague': 15,
  'clash reapplied': 8,
  'clash dismissed': 4,
  'review reapplied': 2,
  'typing overtaken': 10,
  'late news holding': 15,
  'late news released': 15,
  'role changes': 10,
  restores: 1
};

const MINUTES = 60_000;

it(
  'keeps every promise in 60 seeds, which put each one to the test',
  async () => {
    const { broken, total } = await runSeeds(1, 60);
    expect(broken).toEqual([]);
    expect(Object.keys(EXPECTED).filter((situation) => (total[situation] ?? 0) < EXPECTED[situation])).toEqual([]);
  },
  10 * MINUTES
);
