import { isFailing, sayHold, term, type Attempt, type Hold, type Task, type Unit } from '@ovens/domain';
import type { Block, Report, Styled } from '../content';
import { calibrationParts } from './calibration';
import { starterNote, testTable } from './checklist';
import { gallery } from './photos';
import { fact, facts, heading, muted, note, ovenFacts, subheading, type Part, type Printing } from './printing';

/** An attempt, or the one in hand, which has no verdict yet. */
type Test = Pick<Attempt, 'number' | 'template' | 'rework' | 'items' | 'attachments' | 'notes'> & { verdict?: Attempt };

function resultOf({ verdict }: Test): Styled {
  if (!verdict) return { text: 'No verdict yet', tone: 'warn', bold: true };
  return { text: term('outcome', verdict.outcome), tone: verdict.result === 'pass' ? 'good' : 'bad', bold: true };
}

const revisionOf = ({ template }: Test) => template && `${template.name}, revision ${template.revision}`;

function summary(tests: Test[], printing: Printing): Block {
  const columns = [
    { title: 'Attempt', share: 0.11 },
    { title: 'Result', share: 0.17 },
    { title: 'Failing checks', share: 0.35 },
    { title: 'Tester', share: 0.17 },
    { title: 'Time', share: 0.2 }
  ];
  const rows = tests.map((test) => ({
    cells: [
      [String(test.number)],
      [resultOf(test)],
      test.items.filter(isFailing).map(({ label }) => label),
      [test.verdict?.by.name],
      [test.verdict && printing.time(test.verdict.doneAt)]
    ]
  }));
  return { kind: 'table', columns, sections: [{ title: null, rows }] };
}

function holdNote(hold: Hold, { time }: Printing): Block {
  const { by, doneAt, released } = hold;
  const placed = muted(`Held by ${by.name}, ${time(doneAt)}`);
  if (!released) return note('bad', 'On hold', sayHold(hold), placed);
  const how = released.landed ? 'Lifted once this was on the record' : `Released by ${released.by.name}`;
  return note(
    'plain',
    'Hold, since released',
    sayHold(hold),
    placed,
    released.note,
    muted(`${how}, ${time(released.doneAt)}`)
  );
}

function attemptParts(test: Test, previous: Test | undefined, printing: Printing): Part[] {
  const { verdict, items, attachments } = test;
  const failed = verdict?.result === 'fail';
  const sentBack = previous?.verdict?.result === 'pass';
  return [
    heading(`Attempt ${test.number}`, resultOf(test)),
    facts(
      fact('Checklist', revisionOf(test)),
      fact('Verdict by', verdict?.by.name),
      fact('Verdict at', verdict && printing.when(verdict))
    ),
    starterNote(test.template, printing),
    test.rework && note('plain', sentBack ? 'Why it was sent back to test' : 'Rework before this attempt', test.rework),
    verdict?.reason &&
      note(
        failed ? 'bad' : 'plain',
        failed ? 'Why it failed' : 'Remark',
        verdict.reason,
        verdict.category && `Defect category: ${term('category', verdict.category)}`
      ),
    test.notes && note('plain', 'Notes', test.notes),
    testTable(items, printing),
    ...calibrationParts(verdict?.calibration, printing),
    attachments.length > 0 && subheading('Photos'),
    gallery(attachments, printing, { items, remarks: ({ later }) => [later && 'Added after the verdict'] })
  ];
}

export function testRecord(unit: Unit, task: Task, printing: Printing): Report {
  const tests: Test[] = task.attempts.map((verdict) => ({ ...verdict, verdict }));
  if (!task.sealed) tests.push({ ...task, number: task.attempt });
  const last = tests.at(-1);
  const badge: Styled | undefined = unit.holds.length ? { text: 'On hold', tone: 'bad' } : last && resultOf(last);
  return printing.report('Test record', unit.serial, badge, [
    facts(...ovenFacts(unit, printing)),
    ...unit.holds.map((hold) => holdNote(hold, printing)),
    summary(tests, printing),
    ...tests.flatMap((test, index) => attemptParts(test, tests[index - 1], printing)),
    unit.releasedHolds.length > 0 && heading('Earlier holds'),
    ...unit.releasedHolds.map((hold) => holdNote(hold, printing))
  ]);
}
