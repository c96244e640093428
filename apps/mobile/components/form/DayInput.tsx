import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, Muted, Stack } from '@/components/common';
import { useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { FieldNote } from './Input';
import type { DayInputProps } from './types';

export function DayInput({ label, value, error, hint, onChange }: DayInputProps) {
  const { t, day, language } = useWords();
  const { colors, dark } = useAppTheme();
  const [open, setOpen] = useState(false);
  const pick = (date?: Date) => {
    setOpen(false);
    if (date) onChange(formatISO(date, { representation: 'date' }));
  };
  const toggle = () => {
    // The iPhone's calendar opens on today, and says nothing when today is tapped.
    if (!value && Platform.OS === 'ios') pick(new Date());
    setOpen(!open);
  };
  return (
    <Stack gap="xs">
      <Muted>{label}</Muted>
      <Button icon="calendar" label={value ? day(value) : t('common.pickDay')} onPress={toggle} />
      {open && (
        <DateTimePicker
          value={value ? parseISO(value) : new Date()}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={dark ? 'dark' : 'light'}
          accentColor={colors.primary}
          locale={language}
          onChange={(event, date) => pick(event.type === 'set' ? date : undefined)}
        />
      )}
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}
