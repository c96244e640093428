import { isNotApplicable, meaningsOf } from '@ovens/domain';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Fill, IconButton, Row, Stack } from '@/components/common';
import { FieldNote, Input, VERBATIM, WhichNumber } from '@/components/form';
import { useFieldAt } from '@/components/navigation';
import { MONO, SPACE, TARGET } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { Judgement } from './Judgement';
import { NotApplicable } from './Options';
import type { AnswerProps } from './types';
import { useTypedAnswer } from './useTypedAnswer';

export function TextAnswer(props: AnswerProps) {
  const { item, dense } = props;
  const { field, error, hint, setNotApplicable } = useTypedAnswer(props, item.value ?? '');
  const ref = useFieldAt(item.id);
  return (
    <Row style={styles.top}>
      <Fill>
        <Input bare ref={ref} label={item.label} {...field} error={error} hint={hint} style={dense && styles.dense} />
      </Fill>
      <NotApplicable item={item} dense={dense} onChoose={setNotApplicable} />
    </Row>
  );
}

/** @param replaces the field has a saved reading. A browser selects late, which in a blank field would eat the first digit. */
export function NumberInput({ dense, replaces, ...input }: ComponentProps<typeof Input> & { replaces: boolean }) {
  return (
    <Input
      bare
      {...VERBATIM}
      {...input}
      inputMode="decimal"
      selectTextOnFocus={replaces}
      style={dense ? styles.dense : styles.field}
      contentStyle={input.placeholder ? undefined : [styles.reading, dense && styles.denseReading]}
    />
  );
}

export const withOtherSign = (text: string) => (text.startsWith('-') ? text.slice(1) : `-${text}`);

/** The iPhone's number pad has no minus key. */
export function SignButton({ min, onPress }: { min?: number | null; onPress(): void }) {
  const { t } = useWords();
  if (min != null && min >= 0) return null;
  return <IconButton icon="plus-minus-variant" label={t('checklist.sign')} onPress={onPress} />;
}

/** A reading, judged as it is typed. */
export function Reading(props: AnswerProps) {
  const { decimal } = useWords();
  const { item, dense } = props;
  const { field, parsed, error, hint, scanOpener, answerWith, setNotApplicable } = useTypedAnswer(
    props,
    decimal(item.value ?? '')
  );
  const ref = useFieldAt(item.id);
  // This is also true of a saved reading, if 1.0.0 took it without asking.
  const isInDoubt = meaningsOf(field.value) !== null;
  const flipSign = () => {
    field.onChangeText(withOtherSign(field.value));
    if (parsed) field.onBlur();
  };
  return (
    <Stack gap="xs">
      <Row>
        <Fill>
          <NumberInput
            ref={ref}
            {...field}
            label={item.label}
            aria-invalid={Boolean(error)}
            replaces={item.value !== null && !isNotApplicable(item)}
            dense={dense}
          />
        </Fill>
        {item.unit && <Text variant={dense ? 'titleMedium' : 'titleLarge'}>{item.unit}</Text>}
        <SignButton min={item.min} onPress={flipSign} />
        <NotApplicable item={item} dense={dense} onChoose={setNotApplicable} />
      </Row>
      <FieldNote error={isInDoubt ? null : error} hint={hint} />
      <WhichNumber typed={field.value} unit={item.unit} onChoose={answerWith} />
      {scanOpener}
      <Judgement item={{ ...item, value: isInDoubt ? null : (parsed ?? null) }} dense={dense} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  field: { height: 60 },
  dense: { height: TARGET.least },
  reading: { fontFamily: MONO, fontSize: 26 },
  // Five characters fit the narrowest of several readings.
  denseReading: { fontSize: 21, paddingHorizontal: SPACE.s }
});
