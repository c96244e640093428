import {
  byTag,
  isFailing,
  isOpenPoint,
  term,
  totalYield,
  wasCorrected,
  yieldPercent,
  type Day,
  type InstrumentUsed,
  type Period,
  type QualitySummary,
  type Yield
} from '@ovens/domain';
import {
  answerLine,
  instrumentLines,
  partsAmong,
  readingLine,
  readingsAmong,
  untimedAmong
} from '../../common/test-lines';
import type { LoggedTest } from '../../store/test-log.repository';
import type { Cell, Report, Table } from '../content';
import { fact, facts, heading, muted, note, type Part, type Printing } from './printing';

type Row = Table['sections'][number]['rows'][number];

function titledTable(title: string, columns: Record<string, number>, rows: Row[]): Part[] {
  const table: Table = {
    kind: 'table',
    columns: Object.entries(columns).map(([name, share]) => ({ title: name, share })),
    sections: [{ title: null, rows }]
  };
  return rows.length ? [heading(title), table] : [];
}

const rowOf = (...values: (string | number | null)[]): Row => ({ cells: values.map((value) => [String(value ?? '')]) });
const percent = (counts: Yield) => `${yieldPercent(counts)}%`;
const listed = (title: string, lines: string[]) => lines.length > 0 && `${title}: ${lines.join('; ')}`;

function periodText({ from, to }: Period): string {
  if (from && to) return `${from} to ${to}`;
  if (from) return `From ${from}`;
  return to ? `Up to ${to}` : 'All tests';
}

/** One row for each instrument and due date, so a calibration within the period shows as two. */
function instrumentRows(tests: LoggedTest[]): Row[] {
  const uses = new Map<string, InstrumentUsed & { days: Day[] }>();
  for (const { calibration } of tests.map(({ attempt }) => attempt)) {
    if (!calibration) continue;
    for (const instrument of calibration.instruments) {
      const key = JSON.stringify(instrument);
      const use = uses.get(key) ?? { ...instrument, days: [] };
      use.days.push(calibration.day);
      uses.set(key, use);
    }
  }
  return [...uses.values()].sort(byTag).map(({ tag, name, dueOn, state, days }) => ({
    ...rowOf(tag, name, dueOn, days.length, days.sort().at(-1) ?? null, term('instrumentState', state)),
    tone: state === 'in_date' ? undefined : 'bad'
  }));
}

function recordCell({ attempt }: LoggedTest): Cell {
  const { items, reason, rework, template, result } = attempt;
  const [failing, readings] = [items.filter(isFailing), readingsAmong(items)];
  const failures = listed('Failing', failing.map(readingLine));
  const goodReadings = readings.filter((item) => !isFailing(item)).map(readingLine);
  return [
    template && { text: `${template.name}, revision ${template.revision}`, bold: true },
    template?.starter && { text: 'On starter limits, which the maker had not confirmed', tone: 'warn' },
    failures && { text: failures, tone: 'bad', bold: true },
    reason && `${result === 'fail' ? 'Why it failed' : 'Remark'}: ${reason}`,
    rework && `Before this attempt: ${rework}`,
    listed(
      'Corrected during the test',
      items.filter(wasCorrected).map(({ label }) => label)
    ),
    listed('Not timed', untimedAmong(items)),
    listed('Open items', items.filter(isOpenPoint).map(answerLine)),
    listed('Instruments', instrumentLines(attempt)),
    listed('Parts', partsAmong(items).map(answerLine)),
    ...goodReadings.map(muted)
  ];
}

function testRow(test: LoggedTest, printing: Printing): Row {
  const { unit, attempt } = test;
  const passed = attempt.result === 'pass';
  return {
    cells: [
      [{ text: unit.serial, bold: true }, unit.model, unit.fuel && muted(term('fuel', unit.fuel))],
      [
        {
          text: `${term('outcome', attempt.outcome)}, attempt ${attempt.number}`,
          bold: true,
          tone: passed ? 'good' : 'bad'
        },
        attempt.by.name,
        muted(printing.when(attempt))
      ],
      recordCell(test)
    ],
    tone: passed ? undefined : 'bad'
  };
}

/** A period's figures, the instruments used in it, and then every test, oldest first. */
export function testLog(period: Period, summary: QualitySummary, tests: LoggedTest[], printing: Printing): Report {
  const total = totalYield(summary.byModel);
  const failed = tests.filter(({ attempt }) => attempt.result === 'fail').length;
  const unchecked = tests.filter(({ attempt }) => !attempt.calibration).length;
  const headline = total.tested ? { text: `First-pass yield ${percent(total)}` } : undefined;
  return printing.report('Test log', periodText(period), headline, [
    facts(
      fact('Ovens tested for the first time', String(total.tested)),
      fact('Of those, passed', String(total.passedFirstTime)),
      fact('Tests, with retests', `${tests.length}, of which ${failed} failed`)
    ),
    !tests.length && note('plain', 'No test had its verdict in this period'),
    unchecked > 0 &&
      note(
        'warn',
        `Not checked against the instrument register: ${unchecked} of ${tests.length} tests`,
        'They name no instrument, or were made while the register was empty.'
      ),
    ...titledTable(
      'First-pass yield by model',
      { Model: 0.46, Tested: 0.18, Passed: 0.18, Yield: 0.18 },
      summary.byModel.map((counts) => rowOf(counts.model, counts.tested, counts.passedFirstTime, percent(counts)))
    ),
    ...titledTable(
      'Most-failed checks',
      { Check: 0.82, Failures: 0.18 },
      summary.mostFailed.map(({ label, failures }) => rowOf(label, failures))
    ),
    ...titledTable(
      'Instruments used',
      { Tag: 0.14, Instrument: 0.3, 'Calibration due': 0.17, Tests: 0.09, 'Last used': 0.14, 'When used': 0.16 },
      instrumentRows(tests)
    ),
    ...titledTable(
      'Tests',
      { Oven: 0.16, Verdict: 0.2, Record: 0.64 },
      tests.map((test) => testRow(test, printing))
    )
  ]);
}
