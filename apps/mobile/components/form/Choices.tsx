import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Fill, Icon, Muted, Row, Stack, Touch } from '@/components/common';
import { BAR_FONT_SCALE, SPACE, TARGET, useAppTheme, type Tone } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { FieldNote } from './Input';

export interface Option<T> {
  value: T;
  label: string;
  tone?: Tone;
}

export interface ChoicesProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
  error?: string | null;
  hint?: string;
  /** `filter`: with no label on screen, for narrowing a list. `bare`: large, with no label on screen. */
  look?: 'field' | 'filter' | 'bare';
  /** Tick-box chips that narrow the list further, on the same lines. */
  children?: ReactNode;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  role: 'radio' | 'checkbox';
  chosen: boolean;
  look?: ChoicesProps<unknown>['look'];
  onPress(): void;
}

/** Paper's chip cannot tell a browser's screen reader that it is the chosen one, and cuts a long label short. */
export function Chip({ role, label, tone = 'info', chosen, look = 'field', onPress }: ChipProps) {
  const { tones, colors, card } = useAppTheme();
  const { wide } = useWindowSize();
  const { strong, onStrong } = tones[tone];
  const ground = { backgroundColor: chosen ? strong : card, borderColor: chosen ? strong : colors.outline };
  const color = chosen ? onStrong : colors.onSurface;
  const box = chosen ? 'checkbox-marked' : 'checkbox-blank-outline';
  // A tick would widen the chosen filter, and move the others to other lines.
  const icon = role === 'checkbox' ? box : chosen && look !== 'filter' && 'check';
  const tight = look === 'filter' && !wide;
  return (
    <Touch
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, ground, tight ? styles.tight : styles[look]]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={tight ? BAR_FONT_SCALE : undefined}
        style={[styles.label, tight && styles.tightLabel, { color }]}
      >
        {label}
      </Text>
    </Touch>
  );
}

/** One of a few. All are on show, so a choice is one tap. */
export function Choices<T extends string | null>({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  look = 'field',
  children
}: ChoicesProps<T>) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap gap={look === 'filter' ? 'xs' : 's'}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          tone={option.tone}
          chosen={option.value === value}
          look={look}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </Row>
  );
  return (
    <Stack gap="xs">
      {look === 'field' && <Muted>{label}</Muted>}
      {chips}
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  const { colors } = useAppTheme();
  return (
    <Touch role="switch" aria-label={label} aria-checked={value} onPress={() => onChange(!value)} style={styles.toggle}>
      <Fill>
        <Text variant="bodyLarge">{label}</Text>
        {hint && <Muted>{hint}</Muted>}
      </Fill>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={52}
        color={value ? colors.primary : colors.outline}
      />
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderRadius: SPACE.s,
    maxWidth: '100%'
  },
  field: {},
  filter: { paddingHorizontal: SPACE.s },
  // A queue's five filters fill one line of a 360 dp phone, and the eight of Units two.
  tight: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  tightLabel: { fontSize: 13, letterSpacing: 0 },
  bare: { flexGrow: 1, minWidth: '47%', minHeight: TARGET.main },
  label: { flexShrink: 1, fontSize: 15 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m }
});
