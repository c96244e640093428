import { isDueSoon, stateOn, type InstrumentEntry, type InstrumentState } from '@ovens/domain';
import { Tag } from '@/components/common';
import type { IconName } from '@/constants/states';
import type { Tone } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/hooks/useWords';

export const INSTRUMENT_LOOK: Record<InstrumentState, { tone: Tone; icon: IconName }> = {
  in_date: { tone: 'good', icon: 'check-circle' },
  overdue: { tone: 'bad', icon: 'alert-octagon' },
  retired: { tone: 'bad', icon: 'cancel' },
  unknown: { tone: 'bad', icon: 'help-circle-outline' }
};

/** Marks an instrument that cannot be used today, or soon will not. */
export function InstrumentTag({ instrument }: { instrument: InstrumentEntry }) {
  const { t, term } = useWords();
  const today = useToday();
  const state = stateOn(instrument, today);
  if (state === 'in_date' && isDueSoon(instrument, today)) {
    return (
      <Tag tone="warn" icon="clock-alert-outline">
        {t('instruments.dueSoon')}
      </Tag>
    );
  }
  return state !== 'in_date' && <Tag {...INSTRUMENT_LOOK[state]}>{term('instrumentState', state)}</Tag>;
}
