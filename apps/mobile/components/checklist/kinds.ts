import type { ItemKind } from '@ovens/domain';
import type { ReactNode } from 'react';
import { Choice, YesNo } from './Options';
import { Readings } from './Readings';
import { Timer } from './Timer';
import { Reading, TextAnswer } from './TypedAnswer';
import type { AnswerProps } from './types';

interface ItemView {
  Control(props: AnswerProps): ReactNode;
  /** It is answered with a tap. So it needs a button to clear it, and a good answer has nothing in it to read. */
  tapped: boolean;
  /** How much of a dense row its control takes. A broad one goes under the label if both do not fit. */
  control: 'slim' | 'broad';
  /** Where its value goes on a record: at the end of the label's line, or under the label. */
  recorded: 'beside' | 'under';
}

/** How each kind of checklist item is drawn. */
export const ITEM_VIEWS: Record<ItemKind, ItemView> = {
  bool: { Control: YesNo, tapped: true, control: 'slim', recorded: 'beside' },
  number: { Control: Reading, tapped: false, control: 'slim', recorded: 'beside' },
  text: { Control: TextAnswer, tapped: false, control: 'slim', recorded: 'under' },
  choice: { Control: Choice, tapped: true, control: 'broad', recorded: 'under' },
  readings: { Control: Readings, tapped: false, control: 'broad', recorded: 'under' },
  timer: { Control: Timer, tapped: false, control: 'slim', recorded: 'beside' }
};
