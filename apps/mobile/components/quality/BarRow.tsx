import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Bar, Fill, Icon, Pair, Row, Touch } from '@/components/common';
import { SPACE, type Tone } from '@/constants/theme';

interface BarRowProps {
  label: string;
  figure: string;
  share: number;
  tone: Tone;
  /** Opens the units behind the bar. */
  onPress?(): void;
}

export function BarRow({ label, figure, share, tone, onPress }: BarRowProps) {
  const content = (
    <>
      <Row>
        <Fill>
          <Pair label={<Text variant="bodyLarge">{label}</Text>}>
            <Text variant="bodyLarge">{figure}</Text>
          </Pair>
        </Fill>
        {onPress && <Icon name="chevron-right" size={20} />}
      </Row>
      <Bar share={share} tone={tone} />
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={styles.row}>
      {content}
    </Touch>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.xs, justifyContent: 'center' } });
