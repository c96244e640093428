import type { Statement } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { RecordedItems } from '@/components/checklist';
import { Card, Fact, Muted, Section } from '@/components/common';
import { useWords } from '@/hooks/useWords';

/** Draws the statement and nothing else, so that its digest is of exactly what was shown. */
export function StatementView({ statement }: { statement: Statement }) {
  const { t, term } = useWords();
  const { checklists, openItems, trained, declaration } = statement;
  return (
    <>
      <Card>
        {(['customer', 'site', 'model', 'serial'] as const).map((field) => (
          <Fact key={field} label={term('field', field)}>
            {statement[field]}
          </Fact>
        ))}
      </Card>
      {checklists.map(({ stage, items }) => (
        <Section key={stage} title={t('handover.checked', { stage: term('stage', stage) })}>
          <RecordedItems items={items} />
        </Section>
      ))}
      <Section title={t('openItems.title')}>
        <Card>
          {openItems.map((text, index) => (
            <Text key={index} variant="bodyLarge">{`${index + 1}. ${text}`}</Text>
          ))}
          {!openItems.length && <Muted>{t('openItems.none')}</Muted>}
        </Card>
      </Section>
      <Section title={t('handover.agreement')}>
        <Card>
          <Fact label={t('handover.trained')}>{trained}</Fact>
          <Text variant="titleMedium">{declaration}</Text>
        </Card>
      </Section>
    </>
  );
}
