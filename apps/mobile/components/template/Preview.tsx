import { applyAnswers, blankItems } from '@ovens/domain';
import { useMemo, useRef, useState } from 'react';
import { Checklist, Meter, type AnswerSink } from '@/components/checklist';
import { useProfile } from '@/hooks/useRecords';
import type { EditedItem } from './ItemSheet';

/** The checklist as its user will meet it. Answers are judged but never saved. */
export function Preview({ edited }: { edited: readonly EditedItem[] }) {
  const by = useProfile();
  const [items, setItems] = useState(() =>
    blankItems(
      'preview',
      'preview',
      edited.map((item, index) => ({ ...item, key: String(index) }))
    )
  );
  const latest = useRef(items);
  const sink = useMemo<AnswerSink>(
    () => ({
      draftKey: 'preview',
      async answer(answer) {
        const at = new Date().toISOString();
        setItems((latest.current = applyAnswers(latest.current, [answer], { by, at, doneAt: at })));
      }
    }),
    [by]
  );
  return (
    <>
      <Meter items={items} photos={[]} />
      <Checklist items={items} sink={sink} />
    </>
  );
}
