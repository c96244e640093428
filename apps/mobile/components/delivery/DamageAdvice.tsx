import type { Day } from '@ovens/domain';
import type { Report } from '@ovens/sync';
import { Text } from 'react-native-paper';
import { Callout, Card, Muted, Stack } from '@/components/common';
import { useWords } from '@/hooks/useWords';

/** Where the person has yet to say what is wrong. */
const GAP = '________';

/** Words to write on the carrier's paper by hand. A general remark there proves nothing, so these name the oven and the fault. */
export function ReceiptSentence({ children }: { children: string }) {
  const { t } = useWords();
  return (
    <Card role="group" aria-label={t('inspection.copy')}>
      <Stack gap="xs">
        <Muted>{t('inspection.copy')}</Muted>
        <Text variant="titleMedium" selectable>
          {children}
        </Text>
      </Stack>
    </Card>
  );
}

interface AdviceProps {
  serial: string;
  report: Report;
  /** The day by which the carrier must be told. */
  deadline: Day | undefined;
}

/** What cannot be made up for later. */
export function DamageAdvice({ serial, report, deadline }: AdviceProps) {
  const { t, day } = useWords();
  const { kind, refused, short, notes, findings } = report;
  const tellBy = deadline ? `\n${t('inspection.tellBy', { day: day(deadline) })}` : '';
  if (kind !== 'arrival') {
    return <Callout tone="warn" title={t('inspection.hiddenTitle')} body={t('inspection.hiddenBody') + tellBy} />;
  }
  const faults = [notes, ...findings.map(({ place }) => place)].map((text) => text.trim().replace(/\.$/, ''));
  const what = faults.filter(Boolean).join('; ') || GAP;
  const sentence = refused ? 'refused' : short ? 'short' : 'damaged';
  return (
    <Callout
      tone="warn"
      icon="truck-alert-outline"
      title={t('inspection.driverTitle')}
      body={t('inspection.driverBody') + tellBy}
    >
      <ReceiptSentence>{t(`inspection.sentence.${sentence}`, { serial, what })}</ReceiptSentence>
    </Callout>
  );
}
