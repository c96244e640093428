import type { Answer, ChecklistItem } from '@ovens/domain';
import type { Spot, SyncEngine } from '@ovens/sync';
import { useMemo } from 'react';
import type { TypingStore } from '@/components/form';
import { useEngine } from '@/hooks/useRecords';
import type { AnswerSink } from './types';

/** Typing on a task is the engine's, so that it blocks a verdict and outlives a colleague's. */
export const taskTyping = ({ typing }: SyncEngine, spot: Spot): TypingStore => ({
  get: () => typing.get(spot)?.text,
  set: (text) => typing.set(spot, text),
  save: () => typing.save(spot)
});

function draftTyping({ drafts }: SyncEngine, key: string, onSave: (text: string) => Promise<unknown>): TypingStore {
  const get = () => drafts.get<{ text: string }>(key)?.text;
  return {
    get,
    set: (text) => drafts.set(key, { text }),
    async save() {
      const text = get();
      if (text !== undefined) await onSave(text);
      // The person may have typed on meanwhile.
      if (get() === text) await drafts.set(key, undefined);
    }
  };
}

/** Where the typing of an item's value or comment is held. */
export function useItemTyping(sink: AnswerSink, { id: itemId, key }: ChecklistItem, part: 'value' | 'comment') {
  const engine = useEngine();
  return useMemo(() => {
    const comment = part === 'comment';
    if ('taskId' in sink) return taskTyping(engine, { taskId: sink.taskId, attempt: sink.attempt, itemId, comment });
    const answerOf = (text: string): Answer =>
      comment ? { itemId, comment: text.trim() || null } : { itemId, value: text };
    return draftTyping(engine, `${sink.draftKey}/${key}${comment ? '/comment' : ''}`, (text) =>
      sink.answer(answerOf(text))
    );
  }, [engine, itemId, key, part, sink]);
}
