import { term, type Calibration, type InstrumentState } from '@ovens/domain';
import type { Table, Tone } from '../content';
import { subheading, type Part } from './printing';

const TONES: Record<InstrumentState, Tone | undefined> = {
  in_date: undefined,
  overdue: 'bad',
  retired: 'bad',
  unknown: 'warn'
};

/** Each instrument's due date, as the register had it on the day of the verdict. */
export function calibrationParts(calibration: Calibration | undefined, title = 'Instruments'): Part[] {
  if (!calibration) return [];
  const columns = [
    { title: 'Tag', share: 0.2 },
    { title: 'Instrument', share: 0.43 },
    { title: 'Calibration due', share: 0.17 },
    { title: `On ${calibration.day}`, share: 0.2 }
  ];
  const rows = calibration.instruments.map(({ tag, name, dueOn, state }) => ({
    cells: [
      [{ text: tag, bold: true }],
      [name],
      [dueOn],
      [{ text: term('instrumentState', state), tone: TONES[state] }]
    ],
    tone: TONES[state]
  }));
  const table: Table = { kind: 'table', columns, sections: [{ title: null, rows }] };
  return [subheading(title), table];
}
