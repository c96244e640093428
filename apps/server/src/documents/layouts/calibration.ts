import type { Calibration, InstrumentState } from '@ovens/domain';
import type { Table, Tone } from '../content';
import { CHECKLIST } from '../words/checklist';
import { subheading, type Part, type Printing } from './printing';

const TONES: Record<InstrumentState, Tone | undefined> = {
  in_date: undefined,
  overdue: 'bad',
  retired: 'bad',
  unknown: 'warn'
};

/** Each instrument's due date, as the register had it on the day of the verdict. */
export function calibrationParts(calibration: Calibration | undefined, printing: Printing, title?: string): Part[] {
  if (!calibration) return [];
  const words = printing.words(CHECKLIST);
  const columns = [
    { title: words.tag, share: 0.2 },
    { title: words.instrument, share: 0.38 },
    { title: words.calibrationDue, share: 0.22 },
    { title: words.onDay(printing.date(calibration.day)), share: 0.2 }
  ];
  const rows = calibration.instruments.map(({ tag, name, dueOn, state }) => ({
    cells: [
      [{ text: tag, bold: true }],
      [name],
      [printing.dateIfAny(dueOn)],
      [{ text: printing.term('instrumentState', state), tone: TONES[state] }]
    ],
    tone: TONES[state]
  }));
  const table: Table = { kind: 'table', columns, sections: [{ title: null, rows }] };
  return [subheading(title ?? words.instruments), table];
}
