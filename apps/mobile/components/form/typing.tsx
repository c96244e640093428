import { createContext, useCallback, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { Place } from '@/components/navigation/anchors';
import { useAttempt } from '@/hooks/useAttempt';
import { useEngine } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { toast } from '@/store/toast';
import { Input, type InputProps } from './Input';

/** A field whose text was refused, and why. */
export interface Refused {
  id: string;
  message: string;
}

/** Each typed field's way to save itself, by id. It resolves with the reason if its text is refused. */
type Savers = Map<string, () => Promise<string | null>>;
const SaversContext = createContext<Savers>(new Map());

/** Wraps a screen that has no save button. */
export function TypingScope({ children }: { children: ReactNode }) {
  const [savers] = useState<Savers>(() => new Map());
  return <SaversContext value={savers}>{children}</SaversContext>;
}

/** Saves whatever is typed but not saved. Nothing may be submitted while any field shows text that was refused. */
export function useSaveTyping(): () => Promise<Refused[]> {
  const savers = useContext(SaversContext);
  return async () => {
    const refused: Refused[] = [];
    for (const [id, save] of [...savers]) {
      const message = await save();
      if (message) refused.push({ id, message });
    }
    return refused;
  };
}

export interface Typed {
  /** Where a blocked action jumps to. */
  id: string;
  /** Must not change while the field is mounted. */
  draftKey: string;
  saved: string;
  onSave(text: string): Promise<unknown>;
}

/** Typing is a draft, kept on the device. It is saved on leaving the field or the screen, and before any action. */
export function useTyped({ id, draftKey, saved, onSave }: Typed) {
  const { drafts } = useEngine();
  const { failure } = useWords();
  const attempt = useAttempt();
  const savers = useContext(SaversContext);
  const [draft, setDraft] = useState(() => drafts.get<string>(draftKey));
  const [error, setError] = useState<string | null>(null);
  const current = useRef({ saved, onSave });
  const turn = useRef<Promise<string | null>>(Promise.resolve(null));
  useEffect(() => void (current.current = { saved, onSave }));

  const save = useCallback(() => {
    const commit = async () => {
      const text = drafts.get<string>(draftKey);
      if (text === undefined) return null;
      try {
        if (text !== current.current.saved) await current.current.onSave(text);
        if (drafts.get(draftKey) !== text) return null;
        setDraft(undefined);
        await drafts.set(draftKey, undefined);
        return null;
      } catch (refusal) {
        setError(failure(refusal));
        return failure(refusal);
      }
    };
    return (turn.current = turn.current.then(commit));
  }, [drafts, draftKey, failure]);

  useEffect(() => {
    savers.set(id, save);
    return () => {
      savers.delete(id);
      void save().then((message) => message && toast(message));
    };
  }, [id, save, savers]);

  const onChangeText = (text: string) => {
    setDraft(text);
    setError(null);
    void attempt(() => drafts.set(draftKey, text));
  };
  return { value: draft ?? saved, error, onChangeText, onBlur: () => void save() };
}

export function TypedInput({ id, draftKey, saved, onSave, ...input }: Typed & InputProps) {
  const typed = useTyped({ id, draftKey, saved, onSave });
  return (
    <Place id={id}>
      <Input {...input} {...typed} />
    </Place>
  );
}
