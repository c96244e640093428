import { isOutOfRange, parseAnswer, type ChecklistItem } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Fill, IconButton, Muted, Row, Stack, Tag } from '@/components/common';
import { FieldNote, Input, useTyped, VERBATIM } from '@/components/form';
import { MONO } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import type { AnswerSink } from './types';

/** A reading, judged as it is typed, or a line of text. */
export function TypedAnswer({ item, sink }: { item: ChecklistItem; sink: AnswerSink }) {
  const { t, decimal, range } = useWords();
  const { id, label, kind, value, unit, min } = item;
  const { error, clash, ...typed } = useTyped({
    id,
    draftKey: `${sink.draftKey}/${item.key}`,
    saved: kind === 'number' ? decimal(value ?? '') : (value ?? ''),
    onSave: (text) => sink.answer({ itemId: id, value: text })
  });
  if (kind === 'text') {
    return (
      <>
        <Input bare label={label} error={error} {...typed} enterKeyHint="done" />
        {clash}
      </>
    );
  }

  const limits = range(item);
  const reading = typed.value === decimal(value ?? '') ? value : parseAnswer(item, typed.value).value;
  const out = reading != null && isOutOfRange({ ...item, value: reading });
  const flipSign = () => {
    typed.onChangeText(typed.value.startsWith('-') ? typed.value.slice(1) : `-${typed.value}`);
    if (reading) typed.onBlur();
  };
  return (
    <Stack gap="s">
      <Row>
        <Fill>
          <Input
            bare
            {...VERBATIM}
            {...typed}
            label={label}
            aria-invalid={Boolean(error)}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            style={styles.field}
            contentStyle={styles.reading}
          />
        </Fill>
        {unit && <Text variant="titleLarge">{unit}</Text>}
        {/* The iPhone's number pad has no minus key. */}
        {(min == null || min < 0) && (
          <IconButton icon="plus-minus-variant" label={t('checklist.sign')} onPress={flipSign} />
        )}
      </Row>
      <FieldNote error={error} />
      {clash}
      {limits && (
        <Row wrap aria-live="polite" style={styles.judgement}>
          <Muted>{t('checklist.limits', { limits })}</Muted>
          {reading != null && (
            <Tag tone={out ? 'bad' : 'good'} icon={out ? 'alert-octagon' : 'check-circle'}>
              {t(out ? 'checklist.outOfRange' : 'checklist.inRange')}
            </Tag>
          )}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { height: 60 },
  reading: { fontFamily: MONO, fontSize: 26 },
  judgement: { minHeight: 28, justifyContent: 'space-between' }
});
