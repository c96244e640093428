import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode
} from 'react';
import { Button, Callout, Row } from '@/components/common';
import { SPACE } from '@/constants/theme';
import { Place } from '@/components/navigation/anchors';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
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

/** `over` is the saved text that the person was looking at when they began. */
interface Typing {
  text: string;
  over: string;
}

/** Someone else has saved other text since. Saving now would write over what this person never saw. */
const overtaken = (typing: Typing | undefined, saved: string) =>
  typing !== undefined && saved !== typing.over && saved !== typing.text;

/** Typing is a draft, kept on the device. It is saved on leaving the field or the screen, and before any action. */
export function useTyped({ id, draftKey, saved, onSave }: Typed) {
  const { drafts } = useEngine();
  const { t, failure } = useWords();
  const toastOnFailure = useToastOnFailure();
  const savers = useContext(SaversContext);
  const [draft, setDraft] = useState(() => drafts.get<Typing>(draftKey));
  const [saving, setSaving] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const current = useRef({ saved, onSave });
  const turn = useRef<Promise<string | null>>(Promise.resolve(null));
  useLayoutEffect(() => void (current.current = { saved, onSave }));

  const keep = useCallback(
    (typing: Typing | undefined) => {
      setDraft(typing);
      return toastOnFailure(() => drafts.set(draftKey, typing));
    },
    [toastOnFailure, drafts, draftKey]
  );

  const save = useCallback(() => {
    const commit = async () => {
      const typing = drafts.get<Typing>(draftKey);
      if (!typing) return null;
      if (overtaken(typing, current.current.saved)) return t('common.overtaken', { theirs: current.current.saved });
      setSaving(true);
      try {
        if (typing.text !== current.current.saved) await current.current.onSave(typing.text);
        const { text } = drafts.get<Typing>(draftKey) ?? typing;
        await keep(text === typing.text ? undefined : { text, over: current.current.saved });
        return null;
      } catch (refusal) {
        setError(failure(refusal));
        return failure(refusal);
      } finally {
        setSaving(false);
      }
    };
    return (turn.current = turn.current.then(commit));
  }, [drafts, draftKey, failure, keep, t]);

  useEffect(() => {
    savers.set(id, save);
    return () => {
      savers.delete(id);
      void save().then((message) => message && toast(message));
    };
  }, [id, save, savers]);

  const onChangeText = (text: string) => {
    setError(null);
    void keep({ text, over: drafts.get<Typing>(draftKey)?.over ?? saved });
  };
  const clash = draft && !saving && overtaken(draft, saved) && (
    <Callout tone="bad" title={t('common.overtaken', { theirs: saved })}>
      <Row wrap>
        <Button grow tone="bad" label={t('common.useTheirs')} onPress={() => keep(undefined)} />
        <Button
          grow
          tone="bad"
          label={t('common.keepMine')}
          onPress={() => keep({ ...draft, over: saved }).then(save)}
        />
      </Row>
    </Callout>
  );
  return { clash, value: draft?.text ?? saved, error, onChangeText, onBlur: () => void save() };
}

export function TypedInput({ id, draftKey, saved, onSave, ...input }: Typed & InputProps) {
  const { clash, ...typed } = useTyped({ id, draftKey, saved, onSave });
  return (
    <Place id={id} style={{ gap: SPACE.s }}>
      <Input {...input} {...typed} />
      {clash}
    </Place>
  );
}
