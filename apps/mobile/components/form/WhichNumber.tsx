import { meaningsOf, type Parsed } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Button, Row, Stack } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { FieldNote } from './Input';

export type NumberParser = (typed: string) => Parsed<string>;

interface WhichNumberProps {
  typed: string;
  /** Which of several readings the question is about. */
  about?: string;
  unit?: string | null;
  /** The field's own rule, so that no number is offered that it would then refuse. */
  parse?: NumberParser;
  /** Gets text that has only the chosen meaning. */
  onChoose(text: string): unknown;
}

/** Asks what text such as 1.250 means, with one tap for each meaning. It draws nothing for any other text. */
export function WhichNumber({ typed, about, unit, parse, onChoose }: WhichNumberProps) {
  const { t, decimal, reason } = useWords();
  const meanings = meaningsOf(typed);
  if (!meanings) return null;
  const offered = (['whole', 'decimal'] as const).filter((meaning) => !parse?.(meanings[meaning]).problem);
  const problem = parse?.(meanings.whole).problem;
  // Neither meaning will do, as with an amount below zero.
  if (!offered.length) return <FieldNote error={problem && reason(problem)} />;
  return (
    <Stack gap="s">
      <Text role="alert" variant="titleSmall">
        {[about, t('number.which', { typed: typed.trim() })].filter(Boolean).join(': ')}
      </Text>
      <Row wrap>
        {offered.map((meaning) => {
          const text = decimal(meanings[meaning]);
          return (
            <Button
              key={meaning}
              grow
              tone="warn"
              label={[text, unit].filter(Boolean).join(' ')}
              caption={t(`number.${meaning}`)}
              onPress={() => onChoose(text)}
            />
          );
        })}
      </Row>
    </Stack>
  );
}
