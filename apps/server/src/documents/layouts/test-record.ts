import { isFailing, sayHold, type Attempt, type Hold, type Task, type Unit } from '@ovens/domain';
import type { Block, Report, Styled } from '../content';
import { CHECKLIST } from '../words/checklist';
import { TEST_RECORD } from '../words/test-record';
import { COMMON } from '../words/common';
import { calibrationParts } from './calibration';
import { starterNote, testTable } from './checklist';
import { gallery } from './photos';
import { fact, facts, heading, muted, note, ovenFacts, subheading, type Part, own, type Printing } from './printing';

/** An attempt, or the one in hand, which has no verdict yet. */
type Test = Pick<Attempt, 'number' | 'template' | 'rework' | 'items' | 'attachments' | 'notes'> & { verdict?: Attempt };

function resultOf({ verdict }: Test, printing: Printing): Styled {
  const words = printing.words(TEST_RECORD);
  if (!verdict) return { text: words.noVerdict, tone: 'warn', bold: true };
  return {
    text: printing.term('outcome', verdict.outcome),
    tone: verdict.result === 'pass' ? 'good' : 'bad',
    bold: true
  };
}

const revisionOf = ({ template }: Test, printing: Printing) =>
  template && printing.words(CHECKLIST).revision(own(template.name), template.revision);

function summary(tests: Test[], printing: Printing): Block {
  const words = printing.words(TEST_RECORD);
  const common = printing.words(COMMON);
  const columns = [
    { title: words.attempt, share: 0.11 },
    { title: common.result, share: 0.17 },
    { title: words.failing, share: 0.32 },
    { title: words.tester, share: 0.17 },
    { title: common.time, share: 0.23 }
  ];
  const rows = tests.map((test) => ({
    cells: [
      [String(test.number)],
      [resultOf(test, printing)],
      test.items.filter(isFailing).map(({ label }) => label),
      [test.verdict?.by.name],
      [test.verdict && printing.time(test.verdict.doneAt)]
    ]
  }));
  return { kind: 'table', columns, sections: [{ title: null, rows }] };
}

function holdNote(hold: Hold, printing: Printing): Block {
  const words = printing.words(TEST_RECORD);
  const { released } = hold;
  const placed = muted(words.heldBy(printing.byAndWhen(hold)));
  if (!released) return note('bad', words.onHold, sayHold(hold, printing.language), placed);
  const how = released.landed ? words.lifted : words.releasedBy(own(released.by.name));
  return note(
    'plain',
    words.released,
    sayHold(hold, printing.language),
    placed,
    released.note,
    muted(`${how}, ${printing.time(released.doneAt)}`)
  );
}

function attemptParts(test: Test, previous: Test | undefined, printing: Printing): Part[] {
  const words = printing.words(TEST_RECORD);
  const common = printing.words(COMMON);
  const { verdict, items, attachments } = test;
  const failed = verdict?.result === 'fail';
  const sentBack = previous?.verdict?.result === 'pass';
  return [
    heading(`${words.attempt} ${test.number}`, resultOf(test, printing)),
    facts(
      fact(words.checklist, revisionOf(test, printing)),
      fact(words.verdictBy, verdict?.by.name),
      fact(words.verdictAt, verdict && printing.when(verdict))
    ),
    starterNote(test.template, printing),
    test.rework && note('plain', sentBack ? words.whySentBack : words.rework, test.rework),
    verdict?.reason &&
      note(
        failed ? 'bad' : 'plain',
        failed ? words.whyFailed : words.remark,
        verdict.reason,
        verdict.category && words.category(printing.term('category', verdict.category))
      ),
    test.notes && note('plain', common.notes, test.notes),
    testTable(items, printing),
    ...calibrationParts(verdict?.calibration, printing),
    attachments.length > 0 && subheading(common.photos),
    gallery(attachments, printing, { items, remarks: ({ later }) => [later && words.addedLater] })
  ];
}

export function testRecord(unit: Unit, task: Task, printing: Printing): Report {
  const words = printing.words(TEST_RECORD);
  const tests: Test[] = task.attempts.map((verdict) => ({ ...verdict, verdict }));
  if (!task.sealed) tests.push({ ...task, number: task.attempt });
  const last = tests.at(-1);
  const badge: Styled | undefined = unit.holds.length
    ? { text: words.onHold, tone: 'bad' }
    : last && resultOf(last, printing);
  return printing.report(words.title, unit.serial, badge, [
    facts(...ovenFacts(unit, printing)),
    ...unit.holds.map((hold) => holdNote(hold, printing)),
    summary(tests, printing),
    ...tests.flatMap((test, index) => attemptParts(test, tests[index - 1], printing)),
    unit.releasedHolds.length > 0 && heading(words.earlierHolds),
    ...unit.releasedHolds.map((hold) => holdNote(hold, printing))
  ]);
}
