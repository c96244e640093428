import type { Day } from '@ovens/domain';

export interface DayInputProps {
  label: string;
  /** Empty when no day is chosen. */
  value: Day;
  error?: string;
  hint?: string;
  onChange(value: Day): void;
}
