/** Written beside each verdict and inspection, so that no figure has to read the units. */
export interface QualityTables {
  /**
   * One row a production verdict; `doc` is its `TestedUnit`. Only a unit's first has a week and a model key. In these
   * tables, `seq` numbers the tests in time order, and is not the change counter.
   */
  tests: { seq: number; firstWeek: string | null; firstModelKey: string | null; doc: string };
  /** The checks that a test failed, by key, and the instruments that it used. */
  testMarks: { kind: 'failed' | 'instrument'; mark: string; seq: number };
  readings: {
    checkKey: string;
    seq: number;
    modelKey: string;
    value: string;
    min: number | null;
    max: number | null;
    unit: string | null;
    outOfRange: number;
  };
  /**
   * Running counts. A week or model: first tests, and the passes among them. A failed check: its failures. A carrier:
   * inspected shipments, and the damaged among them. A reading: how often it was taken.
   */
  tallies: {
    kind: 'week' | 'model' | 'failed' | 'reading' | 'carrier' | 'fuelled';
    key: string;
    total: number;
    hits: number;
    unit: string | null;
    label: string;
  };
}

export type Tally = QualityTables['tallies'];

/** A test's `seq` is the time of its verdict in milliseconds times this, plus its place among those of that moment. */
export const TESTS_A_MILLISECOND = 1_000;
