import { isOutOfRange, parseAnswer } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Fill, IconButton, Muted, Row, Stack, Tag } from '@/components/common';
import { FieldNote, Input, useTyped, VERBATIM } from '@/components/form';
import { MONO } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import type { AnswerProps } from './types';
import { useItemTyping } from './typing-stores';

export function TextAnswer({ item, sink }: AnswerProps) {
  const typed = useTyped({ id: item.id, store: useItemTyping(sink, item, 'value'), saved: item.value ?? '' });
  return <Input bare label={item.label} {...typed} enterKeyHint="done" />;
}

/** A reading, judged as it is typed. */
export function Reading({ item, sink }: AnswerProps) {
  const { t, decimal, range } = useWords();
  const { id, label, value, unit, min } = item;
  const store = useItemTyping(sink, item, 'value');
  const { error, hint, ...typed } = useTyped({ id, store, saved: decimal(value ?? '') });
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
      <FieldNote error={error} hint={hint} />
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
