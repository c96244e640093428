import { sayOpenItem, taskIdOf, type Attention, type AttentionReason, type Place } from '@ovens/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { dotted, Fill, Icon, Mono, Row, Touch } from '@/components/common';
import type { IconName } from '@/constants/states';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';
import { useWords, type Words } from '@/hooks/useWords';

const REASON_LOOK: Record<AttentionReason, { tone: Tone; icon: IconName }> = {
  stopped: { tone: 'bad', icon: 'close-octagon' },
  damage: { tone: 'bad', icon: 'package-variant-remove' },
  recall: { tone: 'bad', icon: 'hand-back-right' },
  held: { tone: 'bad', icon: 'hand-back-right' },
  failed: { tone: 'bad', icon: 'gauge' },
  payment: { tone: 'bad', icon: 'cash-remove' },
  unsigned: { tone: 'warn', icon: 'draw-pen' },
  carrier: { tone: 'warn', icon: 'clock-alert-outline' },
  claimToFile: { tone: 'warn', icon: 'file-clock-outline' },
  claimUnanswered: { tone: 'warn', icon: 'email-alert-outline' },
  claimUnacknowledged: { tone: 'warn', icon: 'email-alert-outline' },
  calibration: { tone: 'warn', icon: 'ruler-square-compass' },
  leftBehind: { tone: 'warn', icon: 'truck-remove-outline' },
  returnVisit: { tone: 'warn', icon: 'calendar-clock' },
  unsentCopy: { tone: 'warn', icon: 'email-alert-outline' },
  openItem: { tone: 'warn', icon: 'flag-outline' }
};

function open(place: Place) {
  if ('instrumentId' in place) return router.push(`/instruments?id=${place.instrumentId}`);
  if ('returnTo' in place) return router.push(`/return/${place.returnTo}`);
  if ('recallId' in place) return router.push(`/recalled/${place.recallId}`);
  const { unitId, stage } = place;
  router.push(stage ? `/task/${taskIdOf(unitId, stage)}` : `/unit/${unitId}`);
}

/** How long it has waited or, for a deadline, how long is left. */
function sayWait({ since, daysLeft }: Attention, { t, age }: Words): string {
  if (daysLeft === undefined) return age(since);
  if (daysLeft === 0) return t('attention.dueToday');
  return t(daysLeft > 0 ? 'attention.daysLeft' : 'attention.daysLate', { count: Math.abs(daysLeft) });
}

export function AttentionRow({ attention, lines = 1 }: { attention: Attention; lines?: number }) {
  const words = useWords();
  const { t, detail, language } = words;
  const { tones, colors, card } = useAppTheme();
  const { reason, subject, others, ovens, openItem, place } = attention;
  const { tone: usualTone, icon } = REASON_LOOK[reason];
  const tone = (attention.daysLeft ?? 0) < 0 ? 'bad' : usualTone;
  const quiet = { color: colors.onSurfaceVariant };
  return (
    <Touch
      onPress={() => open(place)}
      style={[styles.row, { backgroundColor: card, borderColor: colors.outlineVariant }]}
    >
      <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
        <Icon name={icon} size={20} color={tones[tone].onSoft} />
      </View>
      <Fill>
        <Row wrap="close">
          <Text variant="titleSmall" style={styles.reason}>
            {dotted(
              t(`attention.reasons.${reason}`),
              Boolean(ovens) && t('visit.ovens', { count: ovens }),
              Boolean(others) && t('attention.others', { count: others })
            )}
          </Text>
          <Text variant="labelLarge" style={{ color: tones[tone].strong }}>
            {sayWait(attention, words)}
          </Text>
        </Row>
        <Text variant="bodyMedium" numberOfLines={lines} style={quiet}>
          {subject !== '' && (
            <>
              <Mono size={14}>{subject}</Mono>{' '}
            </>
          )}
          {openItem ? sayOpenItem(openItem, language) : detail(attention)}
        </Text>
      </Fill>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: 6,
    borderBottomWidth: 1
  },
  badge: { padding: 6, borderRadius: SPACE.s },
  reason: { flexGrow: 1, maxWidth: '100%', fontWeight: '700' }
});
