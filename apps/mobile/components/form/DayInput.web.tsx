import { Muted, Stack } from '@/components/common';
import { SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { FieldNote } from './Input';
import type { DayInputProps } from './types';

/** A browser takes a year that is typed as 28 for the year 0028. */
const SHORT_YEAR = /^00(?=\d\d-)/;

export function DayInput({ label, value, error, hint, onChange }: DayInputProps) {
  const { card, colors, dark } = useAppTheme();
  const style = {
    font: '16px system-ui',
    height: TARGET.main,
    padding: `0 ${SPACE.l}px`,
    border: `1px solid ${error ? colors.error : colors.outline}`,
    borderRadius: SPACE.s,
    background: card,
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light'
  };
  return (
    <Stack gap="xs">
      <Muted>{label}</Muted>
      <input
        type="date"
        aria-label={label}
        value={value}
        style={style}
        onChange={(event) => onChange(event.target.value)}
        onBlur={() => SHORT_YEAR.test(value) && onChange(value.replace(SHORT_YEAR, '20'))}
      />
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}
