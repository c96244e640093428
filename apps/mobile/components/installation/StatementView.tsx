import { statedOpenItems, type Statement } from '@ovens/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RecordedItems } from '@/components/checklist';
import { Callout, Card, dotted, Entry, Fact, Muted, Section, Sheet, Stack, useSheet } from '@/components/common';
import { PhotoStrip, photosOf } from '@/components/photos';
import { SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import type { ShownOven } from './signing';
import { WarrantyLine } from './WarrantyLine';

function ChecksSheet({ statement, onClose }: { statement: Statement; onClose(): void }) {
  const { t, term } = useWords();
  const { model, serial, checklists, photoIds = [] } = statement;
  return (
    <Sheet title={dotted(model, serial)} onClose={onClose}>
      {checklists.map(({ stage, items }) => (
        <Section key={stage} title={t('handover.checked', { stage: term('stage', stage) })}>
          <RecordedItems items={items} />
        </Section>
      ))}
      {photoIds.length > 0 && (
        <Section title={term('field', 'attachments')}>
          <PhotoStrip photos={photosOf(photoIds)} />
        </Section>
      )}
    </Sheet>
  );
}

/** Each different value once. Unless every oven has it, it comes with the serials of those that do. */
function distinct<T>(ovens: readonly ShownOven[], valuesOf: (oven: ShownOven) => T[]) {
  return [...new Set(ovens.flatMap(valuesOf))].map((value) => {
    const having = ovens.filter((oven) => valuesOf(oven).includes(value));
    return { value, serials: having.length < ovens.length && having.map(({ task }) => task.serial).join(', ') };
  });
}

/** All that a customer signs for, on one screen. It draws the statements and nothing else, so their digests are of what was shown. */
export function StatementView({ ovens }: { ovens: readonly ShownOven[] }) {
  const { t } = useWords();
  const checks = useSheet<Statement>();
  const each = <T,>(valueOf: (statement: Statement) => T | null | undefined) =>
    distinct(ovens, ({ statement }) => [valueOf(statement)].filter((value) => value !== null && value !== undefined));
  const openItems = distinct(ovens, ({ statement, file }) =>
    statedOpenItems(statement, file.unit.openItems).map(({ text }) => text)
  );
  const [trained, warranties] = [each(({ trained }) => trained), each(({ warrantyEndsOn }) => warrantyEndsOn)];
  return (
    <>
      <Stack gap="xs" style={styles.address}>
        {each(({ customer }) => customer).map(({ value }) => (
          <Text key={value} variant="headlineSmall" style={styles.strong}>
            {value}
          </Text>
        ))}
        {each(({ site }) => site).map(({ value }) => (
          <Muted key={value}>{value}</Muted>
        ))}
      </Stack>
      <Stack gap="s">
        {ovens.map(({ task, statement }) => (
          <Entry
            key={task.id}
            icon="toaster-oven"
            title={dotted(statement.model, statement.serial)}
            detail={t('signing.seeChecks', { count: statement.checklists.flatMap(({ items }) => items).length })}
            onPress={() => checks.show(statement)}
          />
        ))}
      </Stack>
      {openItems.length ? (
        <Callout tone="warn" icon="flag-outline" title={t('signing.leftOpen')}>
          {openItems.map(({ value, serials }, index) => (
            <View key={value}>
              <Text variant="bodyLarge">{`${index + 1}. ${value}`}</Text>
              {serials && <Text variant="labelLarge">{serials}</Text>}
            </View>
          ))}
        </Callout>
      ) : (
        <Callout tone="good" title={t('signing.nothingOpen')} />
      )}
      <Card>
        {trained.map(({ value, serials }) => (
          <Fact key={value} label={dotted(t('handover.trained'), serials)}>
            {value}
          </Fact>
        ))}
        {warranties.map(({ value, serials }) => (
          <Stack key={value} gap="xs">
            {serials && <Text variant="titleSmall">{serials}</Text>}
            <WarrantyLine endsOn={value} />
          </Stack>
        ))}
        <Stack gap="xs">
          <Muted>{t('handover.agreement')}</Muted>
          {each(({ declaration }) => declaration).map(({ value }) => (
            <Text key={value} variant="titleMedium">
              {value}
            </Text>
          ))}
        </Stack>
      </Card>
      {checks.shown && <ChecksSheet statement={checks.shown} onClose={checks.close} />}
    </>
  );
}

const styles = StyleSheet.create({ address: { paddingHorizontal: SPACE.xs }, strong: { fontWeight: '700' } });
