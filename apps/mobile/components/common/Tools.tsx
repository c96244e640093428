import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '@/constants/states';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { Touch } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

interface ToolProps {
  icon: IconName;
  /** The one word under the icon. */
  word: string;
  /** What a screen reader says. It must contain the word, or someone using voice control could not call for it. */
  label: string;
  tone?: Tone;
  onPress(): unknown;
}

export function Tool({ icon, word, label, tone = 'info', onPress }: ToolProps) {
  const color = useAppTheme().tones[tone].strong;
  const toastOnFailure = useToastOnFailure();
  return (
    <Touch aria-label={label} onPress={() => toastOnFailure(async () => onPress())} style={styles.tool}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="labelLarge" style={{ color }}>
        {word}
      </Text>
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
  strip: { gap: 0 },
  tool: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xs }
});
