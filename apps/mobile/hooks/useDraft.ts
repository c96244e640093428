import { useCallback, useState } from 'react';
import { useToastOnFailure } from './useToastOnFailure';
import { useEngine } from './useRecords';

/** State that survives a restart. The key must not change while the component is mounted. */
export function useDraft<T>(key: string, blank: () => T) {
  const { drafts } = useEngine();
  const toastOnFailure = useToastOnFailure();
  const [first] = useState(() => drafts.get<T>(key) ?? blank());
  const [value, setValue] = useState(first);

  /** The value with every update so far, even those not drawn yet. */
  const latest = useCallback(() => drafts.get<T>(key) ?? first, [drafts, key, first]);
  const update = useCallback(
    (change: (current: T) => T) => {
      const next = change(latest());
      setValue(next);
      return toastOnFailure(() => drafts.set(key, next));
    },
    [toastOnFailure, drafts, key, latest]
  );
  const discard = useCallback(() => drafts.set(key, undefined), [drafts, key]);
  return { value, latest, update, discard };
}
