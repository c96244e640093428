// The answers that are given with one tap.
import { isNotApplicable, NOT_APPLICABLE, wouldFail } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon, Row, Touch } from '@/components/common';
import type { IconName } from '@/constants/states';
import { RADIUS, SPACE, TARGET, useAppTheme, type Tone } from '@/constants/theme';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import type { AnswerProps } from './types';

interface OptionProps {
  label: string;
  /** What a screen reader says, where the label is short for it. */
  spoken?: string;
  icon?: IconName;
  tone: Tone;
  chosen: boolean;
  dense?: boolean;
  /** `even` shares the row equally, `fitted` takes what its words need and wraps, and `least` takes no more. */
  width: 'even' | 'fitted' | 'least';
  onChoose(): void;
}

/** A second tap on the chosen one does nothing, because gloves tap twice. */
function Option({ label, spoken, icon, tone, chosen, dense, width, onChoose }: OptionProps) {
  const { tones, colors } = useAppTheme();
  const { strong, onStrong } = tones[tone];
  const color = chosen ? onStrong : colors.onSurface;
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={spoken}
      onPress={() => chosen || onChoose()}
      style={[
        styles.button,
        styles[width],
        { minHeight: dense ? TARGET.least : 60, borderColor: chosen ? strong : colors.outline },
        chosen && { backgroundColor: strong }
      ]}
    >
      {icon && <Icon name={icon} size={dense ? 20 : undefined} color={chosen ? color : colors.outline} />}
      <Text style={[styles.word, { color, fontSize: dense ? 16 : width === 'even' ? 20 : 17 }]}>{label}</Text>
    </Touch>
  );
}

/** Draws nothing unless the item allows it. */
export function NotApplicable({ item, dense, onChoose }: Pick<AnswerProps, 'item' | 'dense'> & { onChoose(): void }) {
  const { t, term } = useWords();
  if (!item.allowNa) return null;
  return (
    <Option
      label={t('checklist.na')}
      spoken={`${t('checklist.na')}: ${term('answer', 'not_applicable')}`}
      tone="neutral"
      width="least"
      chosen={isNotApplicable(item)}
      dense={dense}
      onChoose={onChoose}
    />
  );
}

/** The list moves on with the tap and does not wait for storage, or it would move as the next tap was being aimed. */
export function useGive({ item, sink, moveOn }: AnswerProps) {
  const toastOnFailure = useToastOnFailure();
  return (value: string) => {
    void toastOnFailure(() => sink.answer({ itemId: item.id, value }));
    moveOn(item.id, value);
  };
}

export function YesNo(props: AnswerProps) {
  const { term } = useWords();
  const { item, dense } = props;
  const give = useGive(props);
  return (
    <Row role="radiogroup" aria-label={item.label}>
      {(['true', 'false'] as const).map((value) => (
        <Option
          key={value}
          label={term('answer', value)}
          icon={value === 'true' ? 'check-bold' : 'close-thick'}
          tone={value === 'true' ? 'good' : item.required ? 'bad' : 'warn'}
          width="even"
          chosen={item.value === value}
          dense={dense}
          onChoose={() => give(value)}
        />
      ))}
      <NotApplicable item={item} dense={dense} onChoose={() => give(NOT_APPLICABLE)} />
    </Row>
  );
}

export function Choice(props: AnswerProps) {
  const { item, dense } = props;
  const give = useGive(props);
  return (
    <Row wrap role="radiogroup" aria-label={item.label} gap={dense ? 'xs' : 's'} style={styles.choices}>
      {item.options?.map(({ label }) => {
        const fails = wouldFail(item, label);
        return (
          <Option
            key={label}
            label={label}
            icon={fails ? 'close-thick' : 'check-bold'}
            tone={fails ? 'bad' : 'good'}
            width="fitted"
            chosen={item.value === label}
            dense={dense}
            onChoose={() => give(label)}
          />
        );
      })}
      <NotApplicable item={item} dense={dense} onChoose={() => give(NOT_APPLICABLE)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderWidth: 1.5,
    borderRadius: RADIUS
  },
  even: { flex: 1 },
  fitted: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
  least: { minWidth: TARGET.main, paddingHorizontal: SPACE.s },
  choices: { alignItems: 'stretch' },
  word: { flexShrink: 1, fontWeight: '700' }
});
