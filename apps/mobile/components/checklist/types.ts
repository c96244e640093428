import type { Answer, ChecklistItem } from '@ovens/domain';
import type { Shown } from '@/components/photos';
import type { KeptPhoto } from '@/service/photos';

export type ItemPhoto = Shown & { itemId?: string | null };

/** Where a checklist's answers go: a task, a report's draft or a preview. Keep it the same object between draws. */
export interface AnswerSink {
  /** The prefix of the keys under which unsaved typing in this checklist is kept. */
  draftKey: string;
  answer(answer: Answer): Promise<unknown>;
  /** Left out where a checklist takes no comments or photos. */
  attach?(photo: KeptPhoto, item: ChecklistItem): Promise<unknown>;
  removal?(photo: ItemPhoto): (() => Promise<unknown>) | undefined;
}
