import { createContext, useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Fill, Icon, Row } from '@/components/common';
import { RADIUS, SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';

interface FormDraft {
  /** The fields that hold typing from an earlier visit. */
  fields: readonly string[];
  /** The label of each field on the form, by name. */
  labels: Record<string, string>;
  setLabel(name: string, label: string): void;
  discard(): void;
}

export const FormDraftContext = createContext<FormDraft | null>(null);

/** Gives the form a field's label for its draft notice, and says whether the field holds a draft. */
export function useIsDraft(name: string, label: string): boolean {
  const draft = useContext(FormDraftContext);
  const isDraft = draft?.fields.includes(name) ?? false;
  const setLabel = draft?.setLabel;
  useEffect(() => {
    if (isDraft) setLabel?.(name, label);
  }, [isDraft, label, name, setLabel]);
  return isDraft;
}

/** Says that what is on screen was typed earlier and never saved. It belongs next to the button that would save it. */
export function DraftNotice({ detail, onDiscard }: { detail?: string; onDiscard(): unknown }) {
  const { t } = useWords();
  const { soft, onSoft } = useAppTheme().tones.warn;
  return (
    <Row role="status" style={[styles.notice, { backgroundColor: soft }]}>
      <Icon name="pencil-outline" color={onSoft} />
      <Fill>
        <Text variant="titleSmall" style={{ color: onSoft }}>
          {t('common.draftKept')}
        </Text>
        {detail ? (
          <Text variant="bodyMedium" style={{ color: onSoft }}>
            {detail}
          </Text>
        ) : null}
      </Fill>
      <Button mode="text" tone="neutral" label={t('common.discardDraft')} onPress={onDiscard} />
    </Row>
  );
}

export function FormDraftNotice() {
  const draft = useContext(FormDraftContext);
  if (!draft?.fields.length) return null;
  const labels = draft.fields.flatMap((field) => draft.labels[field] ?? []);
  return <DraftNotice detail={labels.join(', ')} onDiscard={draft.discard} />;
}

const styles = StyleSheet.create({
  notice: {
    width: '100%',
    borderRadius: RADIUS,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs
  }
});
