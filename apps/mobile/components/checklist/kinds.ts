import type { ItemKind } from '@ovens/domain';
import type { ReactNode } from 'react';
import { Reading, TextAnswer } from './TypedAnswer';
import type { AnswerProps } from './types';
import { YesNo } from './YesNo';

interface ItemView {
  Control(props: AnswerProps): ReactNode;
  /** It is answered with a tap. So it needs a button to clear it, and a good answer has nothing in it to read. */
  tapped: boolean;
  /** Where its value goes on a record: at the end of the label's line, or under the label. */
  recorded: 'beside' | 'under';
}

/** How each kind of checklist item is drawn. */
export const ITEM_VIEWS: Record<ItemKind, ItemView> = {
  bool: { Control: YesNo, tapped: true, recorded: 'beside' },
  number: { Control: Reading, tapped: false, recorded: 'beside' },
  text: { Control: TextAnswer, tapped: false, recorded: 'under' },
  choice: { Control: TextAnswer, tapped: false, recorded: 'under' },
  readings: { Control: TextAnswer, tapped: false, recorded: 'under' },
  timer: { Control: TextAnswer, tapped: false, recorded: 'under' }
};
