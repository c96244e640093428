import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '@/constants/states';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Callout } from './Status';

export function Empty({ icon, message, children }: { icon: IconName; message: string; children?: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <Stack style={styles.centre}>
      <Icon name={icon} size={40} color={colors.outline} />
      <Text variant="bodyLarge" style={[styles.message, { color: colors.onSurfaceVariant }]}>
        {message}
      </Text>
      {children}
    </Stack>
  );
}

export function Loading() {
  const { t } = useWords();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.centre} />
  );
}

interface Asking {
  isFetching: boolean;
  isRefetching: boolean;
  error: unknown;
  refetch(): unknown;
}

/** What a request to the server is doing, when it has not simply succeeded. */
export function RemoteState({ query }: { query: Asking }) {
  const { t, failure } = useWords();
  // What is on screen is often read again by itself, and a spinner each time would make the screen jump.
  if (query.isFetching && (query.error || !query.isRefetching)) return <Loading />;
  if (!query.error) return null;
  return (
    <Callout tone="warn" icon="cloud-off-outline" title={failure(query.error)}>
      <Button label={t('common.retry')} tone="neutral" onPress={() => query.refetch()} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', padding: SPACE.xl },
  message: { textAlign: 'center' }
});
