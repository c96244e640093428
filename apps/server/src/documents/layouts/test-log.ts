import {
  byTag,
  isFailing,
  isOpenPoint,
  totalYield,
  wasCorrected,
  yieldPercent,
  type Day,
  type InstrumentUsed,
  type Period,
  type QualitySummary,
  type Yield
} from '@ovens/domain';
import { partsAmong, readingsAmong, testLinesFor, untimedAmong } from '../../common/test-lines';
import type { LoggedTest } from '../../store/test-log.repository';
import type { Cell, Report, Table } from '../content';
import { CHECKLIST } from '../words/checklist';
import { TEST_LOG } from '../words/test-log';
import { COMMON } from '../words/common';
import { fact, facts, heading, muted, note, type Part, own, type Printing } from './printing';

type Row = Table['sections'][number]['rows'][number];

function titledTable(title: string, columns: [title: string, share: number][], rows: Row[]): Part[] {
  const table: Table = {
    kind: 'table',
    columns: columns.map(([name, share]) => ({ title: name, share })),
    sections: [{ title: null, rows }]
  };
  return rows.length ? [heading(title), table] : [];
}

const rowOf = (...values: (string | number | null | undefined)[]): Row => ({
  cells: values.map((value) => [String(value ?? '')])
});
const percent = (counts: Yield, { decimal }: Printing) => `${decimal(yieldPercent(counts))}%`;
const listed = (title: string, lines: string[]) => lines.length > 0 && `${title}: ${lines.join('; ')}`;

function periodText(period: Period, printing: Printing): string {
  const words = printing.words(TEST_LOG);
  const [from, to] = [period.from, period.to].map(printing.dateIfAny);
  if (from && to) return words.between(from, to);
  if (from) return words.from(from);
  return to ? words.upTo(to) : words.all;
}

/** One row for each instrument and due date, so a calibration within the period shows as two. */
function instrumentRows(tests: LoggedTest[], printing: Printing): Row[] {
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
    ...rowOf(
      tag,
      name,
      printing.dateIfAny(dueOn),
      days.length,
      printing.dateIfAny(days.sort().at(-1)),
      printing.term('instrumentState', state)
    ),
    tone: state === 'in_date' ? undefined : 'bad'
  }));
}

function recordCell({ attempt }: LoggedTest, printing: Printing): Cell {
  const words = printing.words(TEST_LOG);
  const { answerLine, readingLine, instrumentLines } = testLinesFor(printing);
  const { items, reason, rework, template, result } = attempt;
  const [failing, readings] = [items.filter(isFailing), readingsAmong(items)];
  const failures = listed(words.failing, failing.map(readingLine));
  const goodReadings = readings.filter((item) => !isFailing(item)).map(readingLine);
  return [
    template && { text: printing.words(CHECKLIST).revision(own(template.name), template.revision), bold: true },
    template?.starter && { text: words.starter, tone: 'warn' },
    failures && { text: failures, tone: 'bad', bold: true },
    reason && `${result === 'fail' ? words.whyFailed : words.remark}: ${reason}`,
    rework && `${words.before}: ${rework}`,
    listed(
      words.corrected,
      items.filter(wasCorrected).map(({ label }) => label)
    ),
    listed(words.untimed, untimedAmong(items)),
    listed(words.openItems, items.filter(isOpenPoint).map(answerLine)),
    listed(words.instruments, instrumentLines(attempt)),
    listed(words.parts, partsAmong(items).map(answerLine)),
    ...goodReadings.map(muted)
  ];
}

function testRow(test: LoggedTest, printing: Printing): Row {
  const words = printing.words(TEST_LOG);
  const { unit, attempt } = test;
  const passed = attempt.result === 'pass';
  return {
    cells: [
      [{ text: unit.serial, bold: true }, unit.model, unit.fuel && muted(printing.term('fuel', unit.fuel))],
      [
        {
          text: words.verdictOf(printing.term('outcome', attempt.outcome), attempt.number),
          bold: true,
          tone: passed ? 'good' : 'bad'
        },
        attempt.by.name,
        muted(printing.when(attempt))
      ],
      recordCell(test, printing)
    ],
    tone: passed ? undefined : 'bad'
  };
}

/** A period's figures, the instruments used in it, and then every test, oldest first. */
export function testLog(period: Period, summary: QualitySummary, tests: LoggedTest[], printing: Printing): Report {
  const words = printing.words(TEST_LOG);
  const common = printing.words(COMMON);
  const total = totalYield(summary.byModel);
  const failed = tests.filter(({ attempt }) => attempt.result === 'fail').length;
  const unchecked = tests.filter(({ attempt }) => !attempt.calibration).length;
  const headline = total.tested ? { text: words.headline(percent(total, printing)) } : undefined;
  return printing.report(words.title, periodText(period, printing), headline, [
    facts(
      fact(words.firstTests, String(total.tested)),
      fact(words.ofThosePassed, String(total.passedFirstTime)),
      fact(words.withRetests, words.ofWhichFailed(tests.length, failed))
    ),
    !tests.length && note('plain', words.none),
    unchecked > 0 && note('warn', words.unchecked(unchecked, tests.length), words.uncheckedWhy),
    ...titledTable(
      words.byModel,
      [
        [common.model, 0.46],
        [words.tested, 0.18],
        [words.passed, 0.18],
        [words.yield, 0.18]
      ],
      summary.byModel.map((counts) =>
        rowOf(counts.model, counts.tested, counts.passedFirstTime, percent(counts, printing))
      )
    ),
    ...titledTable(
      words.mostFailed,
      [
        [words.check, 0.82],
        [words.failures, 0.18]
      ],
      summary.mostFailed.map(({ label, failures }) => rowOf(label, failures))
    ),
    ...titledTable(
      words.instrumentsUsed,
      [
        [words.tag, 0.14],
        [words.instrument, 0.27],
        [words.due, 0.17],
        [words.tests, 0.11],
        [words.lastUsed, 0.15],
        [words.whenUsed, 0.16]
      ],
      instrumentRows(tests, printing)
    ),
    ...titledTable(
      words.tests,
      [
        [common.oven, 0.16],
        [words.verdict, 0.23],
        [words.record, 0.61]
      ],
      tests.map((test) => testRow(test, printing))
    )
  ]);
}
