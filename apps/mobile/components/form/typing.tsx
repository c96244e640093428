import { meaningsOf } from '@ovens/domain';
import { createContext, useCallback, useContext, useEffect, useReducer, useState, type ReactNode } from 'react';
import { Stack } from '@/components/common';
import { useRecords } from '@/hooks/useRecords';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import { toast } from '@/store/toast';
import { Input, type InputProps } from './Input';
import { WhichNumber, type NumberParser } from './WhichNumber';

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

/** Holds one field's text on the device, from the first key until it is saved. */
export interface TypingStore {
  get(): string | undefined;
  set(text: string): Promise<unknown>;
  /** Rejects if the text is not valid, and keeps it. */
  save(): Promise<unknown>;
}

interface TypedField {
  /** Where a blocked action jumps to. */
  id: string;
  /** Keep it the same object between draws: the text is saved whenever it changes. */
  store: TypingStore;
  saved: string;
}

/** A field with no save button. It is saved on leaving the field or the screen, and before any action. */
export function useTyped({ id, store, saved }: TypedField) {
  const { t, failure } = useWords();
  const toastOnFailure = useToastOnFailure();
  const savers = useContext(SaversContext);
  // The store has each key at once but announces it only once it is stored, which is too late for a caret.
  const [, redraw] = useReducer((keys: number) => keys + 1, 0);
  const text = useRecords(() => store.get());
  const [resumed, setResumed] = useState(text !== undefined);
  if (resumed && text === undefined) setResumed(false);
  const [error, setError] = useState<string | null>(null);

  const save = useCallback(async () => {
    try {
      if (store.get() !== undefined) await store.save();
      return null;
    } catch (refusal) {
      setError(failure(refusal));
      return failure(refusal);
    }
  }, [failure, store]);

  useEffect(() => {
    savers.set(id, save);
    return () => {
      savers.delete(id);
      void save().then((message) => message && toast(message));
    };
  }, [id, save, savers]);

  const onChangeText = (typed: string) => {
    setError(null);
    void toastOnFailure(() => store.set(typed));
    redraw();
  };
  const hint = resumed ? t('common.draftField') : null;
  return { value: text ?? saved, error, hint, onChangeText, onBlur: () => void save() };
}

export function TypedInput({ id, store, saved, ...input }: TypedField & InputProps) {
  return <Input {...input} {...useTyped({ id, store, saved })} />;
}

export function TypedNumber({ id, store, saved, parse, ...input }: TypedField & InputProps & { parse: NumberParser }) {
  const { error, ...field } = useTyped({ id, store, saved });
  const choose = (text: string) => {
    field.onChangeText(text);
    field.onBlur();
  };
  return (
    <Stack gap="s">
      <Input inputMode="decimal" {...input} {...field} error={meaningsOf(field.value) ? null : error} />
      <WhichNumber typed={field.value} parse={parse} onChoose={choose} />
    </Stack>
  );
}
