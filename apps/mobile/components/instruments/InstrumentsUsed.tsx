import { stopsGate, type InstrumentUsed, type Stage } from '@ovens/domain';
import { dotted, Row, Tag } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { INSTRUMENT_LOOK } from './InstrumentTag';

/** What the register says, or said at the verdict, of each instrument on a checklist. */
export function InstrumentsUsed({ instruments, stage }: { instruments: readonly InstrumentUsed[]; stage: Stage }) {
  const { t, term, day } = useWords();
  return (
    <Row wrap gap="xs" aria-live="polite">
      {instruments.map(({ tag, dueOn, state }) => {
        const isOwn = state === 'unknown' && !stopsGate(state, stage);
        const { tone, icon } = INSTRUMENT_LOOK[state];
        const remark = isOwn ? t('instruments.own') : state !== 'in_date' && term('instrumentState', state);
        return (
          <Tag key={tag} tone={isOwn ? 'neutral' : tone} icon={icon}>
            {dotted(tag, remark, dueOn && state !== 'retired' && t('instruments.due', { day: day(dueOn) }))}
          </Tag>
        );
      })}
    </Row>
  );
}
