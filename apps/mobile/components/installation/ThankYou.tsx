import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Callout, dotted, Entry, Icon, Stack } from '@/components/common';
import { CustomerCopy } from '@/components/copy';
import { Footer, Screen } from '@/components/navigation';
import { WaitingTag } from '@/components/sync';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { useQueue } from '@/store/queue';
import type { Oven } from './signing';

/** The phone is still in the customer's hands, so this shows their own ovens and nobody else's. */
export function ThankYou({ title, ovens, onDone }: { title: string; ovens: readonly Oven[]; onDone(): void }) {
  const { t } = useWords();
  const { tones } = useAppTheme();
  const signed = ovens.filter(({ task }) => task.handover);
  // The card that says why would show the factory's own notes, so it waits under Sync, where Done then leads.
  const isRefused = useQueue(({ notApplied }) =>
    notApplied.some(({ lane }) => ovens.some(({ task }) => task.unitId === lane && !task.handover))
  );
  const name = signed[0]?.task.handover?.customerName;
  return (
    <Screen
      narrow
      forCustomer
      title={title}
      footer={
        <Footer>
          <Button
            grow
            mode="filled"
            label={t('common.done')}
            onPress={isRefused ? () => router.replace('/sync') : onDone}
          />
        </Footer>
      }
    >
      {name && (
        <Stack gap="s" style={styles.thanks}>
          <Icon name="check-circle" size={72} color={tones.good.strong} />
          <Text role="heading" aria-level={2} variant="headlineMedium" style={[styles.centred, styles.strong]}>
            {t('signing.thanks', { name })}
          </Text>
          <Text variant="bodyLarge" style={styles.centred}>
            {t('signing.handBack')}
          </Text>
        </Stack>
      )}
      <Stack gap="s">
        {ovens.map(({ file: { unit }, task }) => (
          <Entry
            key={task.id}
            icon={task.handover ? 'check' : 'pen-off'}
            title={dotted(unit.model, unit.serial)}
            detail={t(task.handover ? 'signing.signedFor' : 'signing.notSignedFor')}
            trailing={<WaitingTag lane={unit.id} />}
          />
        ))}
      </Stack>
      {isRefused && (
        <Callout
          tone="bad"
          icon="cloud-alert"
          title={t('sync.notApplied')}
          body={`${t('signing.refused')} ${t('signing.handBack')}`}
        />
      )}
      <CustomerCopy unitIds={signed.map(({ task }) => task.unitId)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thanks: { alignItems: 'center', paddingVertical: SPACE.xl },
  centred: { textAlign: 'center' },
  strong: { fontWeight: '700' }
});
