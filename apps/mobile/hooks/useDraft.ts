import { useCallback, useState } from 'react';
import { useEngine } from './useRecords';
import { useToastOnFailure } from './useToastOnFailure';

/** Unsaved work that survives a restart. The key must not change while the component is mounted. */
export function useDraft<T>(key: string, blank: () => T) {
  const { drafts } = useEngine();
  const toastOnFailure = useToastOnFailure();
  const [resumed, setResumed] = useState(() => drafts.get<T>(key) !== undefined);
  const [first, setFirst] = useState(() => drafts.get<T>(key) ?? blank());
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
  /** Removes the stored draft and leaves the screen as it is, for work that has just been submitted. */
  const discard = useCallback(() => drafts.set(key, undefined), [drafts, key]);
  /** Removes the stored draft and starts again from `blank`. */
  const startOver = () => {
    const fresh = blank();
    setFirst(fresh);
    setValue(fresh);
    setResumed(false);
    return discard();
  };
  return { value, resumed, latest, update, discard, startOver };
}
