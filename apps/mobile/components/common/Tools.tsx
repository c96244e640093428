import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '@/constants/states';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';
import { Touch, useTap } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Three tools that are named in full fit across a small phone. */
const PHRASE_WIDTH = 88;

interface ToolProps {
  icon: IconName;
  /** What stands under the icon: one word if the tool has a `label`, and otherwise its whole name. */
  word: string;
  /** What a screen reader says. It must contain the word, or someone using voice control could not call for it. */
  label?: string;
  caption?: string;
  tone?: Tone;
  onPress(): unknown;
}

export function Tool({ icon, word, label, caption, tone = 'info', onPress }: ToolProps) {
  const { tones, colors } = useAppTheme();
  const color = tones[tone].strong;
  const { busy, press } = useTap(onPress);
  const { fontScale } = useWindowDimensions();
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      onPress={press}
      style={[styles.tool, !label && { flexBasis: PHRASE_WIDTH * fontScale }]}
    >
      {busy ? <ActivityIndicator aria-hidden size={22} color={color} /> : <Icon name={icon} size={22} color={color} />}
      <Text variant="labelLarge" style={[styles.words, { color }]}>
        {word}
      </Text>
      {caption && (
        <Text variant="bodySmall" style={[styles.words, { color: colors.onSurfaceVariant }]}>
          {caption}
        </Text>
      )}
    </Touch>
  );
}

/** A strip of lesser actions, which as buttons would push the screen's own work out of view. */
export const Tools = ({ children }: { children: ReactNode }) => (
  <Row wrap style={styles.strip}>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  strip: { gap: 0, alignItems: 'stretch' },
  words: { textAlign: 'center' },
  tool: { flexGrow: 1, maxWidth: '100%', alignItems: 'center', padding: SPACE.xs }
});
