import { useRef, useState } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '@/constants/states';
import { RADIUS, SPACE, TARGET, useAppTheme, type Tone } from '@/constants/theme';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { Icon } from './Icon';
import { ignoringSecondTap } from './secondTap';

interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** Whatever can be tapped: large enough for a glove, dimmed while pressed, and deaf to a glove's second tap. */
export const Touch = ({ style, onPress, ...props }: TouchProps) => (
  <Pressable
    role="button"
    {...props}
    onPress={ignoringSecondTap(onPress)}
    style={({ pressed }) => [styles.touch, style, pressed && styles.pressed]}
  />
);

/** Runs a tap's work once at a time, and shows its failure. */
export function useTap(onPress: () => unknown) {
  const toastOnFailure = useToastOnFailure();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const press = async () => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await toastOnFailure(async () => onPress());
    running.current = false;
    setBusy(false);
  };
  return { busy, press: () => void press() };
}

interface ButtonProps {
  label: string;
  onPress(): unknown;
  /** A second line, such as who is about to give a verdict. */
  caption?: string;
  icon?: IconName;
  mode?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  /** Shares its row with the other buttons. */
  grow?: boolean;
  /** A filled button is 48 dp rather than 56, to fit in the app bar. */
  compact?: boolean;
}

/** Paper's button keeps its label to one line, which large text and Spanish both outgrow. */
export function Button({
  label,
  onPress,
  caption,
  icon,
  mode = 'outlined',
  tone = 'info',
  grow,
  compact
}: ButtonProps) {
  const { tones, colors } = useAppTheme();
  const { busy, press } = useTap(onPress);
  const color = mode === 'filled' ? tones[tone].onStrong : tones[tone].strong;
  const look = {
    filled: { backgroundColor: tones[tone].strong, minHeight: compact ? TARGET.least : TARGET.main },
    outlined: { borderWidth: 1, borderColor: tone === 'info' ? colors.outline : color },
    text: { paddingHorizontal: SPACE.s }
  }[mode];
  return (
    <Touch aria-busy={busy} onPress={press} style={[styles.button, look, grow && styles.grow]}>
      {icon && !busy && <Icon name={icon} size={22} color={color} />}
      {busy && <ActivityIndicator aria-hidden size={22} color={color} />}
      <View style={styles.words}>
        <Text style={[styles.label, { color }]}>{label}</Text>
        {caption && (
          <Text variant="labelMedium" numberOfLines={1} style={[styles.caption, { color }]}>
            {caption}
          </Text>
        )}
      </View>
    </Touch>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress(): unknown;
}

export function IconButton({ icon, label, color, onPress }: IconButtonProps) {
  const { press } = useTap(onPress);
  return (
    <Touch aria-label={label} onPress={press} style={styles.icon}>
      <Icon name={icon} color={color} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  touch: { minHeight: TARGET.least, minWidth: TARGET.least },
  pressed: { opacity: 0.6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    maxWidth: '100%'
  },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.s },
  words: { flexShrink: 1 },
  label: { fontSize: 16, fontWeight: '600', textAlign: 'center' },
  caption: { textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center' }
});
