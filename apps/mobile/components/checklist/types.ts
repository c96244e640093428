import type { Answer, ChecklistItem } from '@ovens/domain';
import type { Shown } from '@/components/photos';
import type { KeptPhoto } from '@/service/photos';

export type ItemPhoto = Shown & { itemId?: string | null };

interface Sink {
  answer(answer: Answer): Promise<unknown>;
  /** Left out where a checklist takes no comments or photos. */
  attach?(photo: KeptPhoto, item: ChecklistItem): Promise<unknown>;
  removal?(photo: ItemPhoto): (() => Promise<unknown>) | undefined;
}

/** A task's checklist, which colleagues may be answering too. */
export interface TaskSink extends Sink {
  taskId: string;
  attempt: number;
}

/** A checklist that only this phone has: a report's draft or a preview. */
export interface DraftSink extends Sink {
  /** The prefix of the keys under which its unsaved typing is kept. */
  draftKey: string;
}

/** Where a checklist's answers go. Keep it the same object between draws. */
export type AnswerSink = TaskSink | DraftSink;

export interface AnswerProps {
  item: ChecklistItem;
  sink: AnswerSink;
  /** The row is drawn for a wide screen, where more checks must fit. */
  dense?: boolean;
  /** Goes to the next open item, unless this one still needs the person once it has this value. */
  moveOn(itemId: string, value: string | null): void;
}
