import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon, Row, Touch } from '@/components/common';
import { RADIUS, SPACE, useAppTheme } from '@/constants/theme';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import type { AnswerProps } from './types';

/** One tap answers. A second tap on the same button does nothing, because gloves tap twice. */
export function YesNo({ item, sink }: AnswerProps) {
  const { term } = useWords();
  const { tones, colors } = useAppTheme();
  const toastOnFailure = useToastOnFailure();
  return (
    <Row role="radiogroup" aria-label={item.label}>
      {(['true', 'false'] as const).map((value) => {
        const chosen = item.value === value;
        const { strong, onStrong } = tones[value === 'true' ? 'good' : item.required ? 'bad' : 'warn'];
        const color = chosen ? onStrong : colors.onSurface;
        return (
          <Touch
            key={value}
            role="radio"
            aria-checked={chosen}
            onPress={() => void (chosen || toastOnFailure(() => sink.answer({ itemId: item.id, value })))}
            style={[
              styles.button,
              { borderColor: chosen ? strong : colors.outline },
              chosen && { backgroundColor: strong }
            ]}
          >
            <Icon name={value === 'true' ? 'check-bold' : 'close-thick'} color={chosen ? color : colors.outline} />
            <Text style={[styles.word, { color }]}>{term('answer', value)}</Text>
          </Touch>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: 60,
    borderWidth: 1.5,
    borderRadius: RADIUS
  },
  word: { fontSize: 20, fontWeight: '700' }
});
