import { router } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { Appbar, Text } from 'react-native-paper';
import { dotted, Fill, Icon, IconButton, Row, Touch } from '@/components/common';
import type { IconName } from '@/constants/states';
import { BAR_FONT_SCALE, MONO, SPACE, useAppTheme, type Tone } from '@/constants/theme';
import { useRecords } from '@/hooks/useRecords';
import { useSettled } from '@/hooks/useSettled';
import { useWords } from '@/hooks/useWords';
import { isOffline, useQueue } from '@/store/queue';
import { DetailPaneContext, useLeave } from './panes';
import { isStale, useOthersWait } from './stale';

/** A request that takes this long shows a spinner. */
const SLOW_MS = 700;
/** The banner takes its height from the app bar's. Signal comes and goes, and the page must not move under a finger. */
const HEIGHT = { bar: 66, banner: 18 };

interface CountedProps {
  icon: IconName;
  label: string;
  count: number | string;
  tone: Tone;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function Counted({ icon, label, count, tone, busy, disabled, onPress }: CountedProps) {
  const { strong, onStrong } = useAppTheme().tones[tone];
  return (
    <Touch aria-label={label} disabled={disabled} onPress={onPress} style={styles.counted}>
      {busy ? <ActivityIndicator aria-hidden color={strong} /> : <Icon name={icon} />}
      {count !== 0 && (
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={1.2}
          style={[styles.badge, { backgroundColor: strong, color: onStrong }]}
        >
          {count}
        </Text>
      )}
    </Touch>
  );
}

function useLastSynced(): string {
  const { t, clock, time } = useWords();
  // While syncing works the time is not shown, and following it would redraw the app bar at every round.
  const syncedAt = useQueue((queue) => (isStale(queue) ? queue.syncedAt : null));
  if (!syncedAt) return t('sync.never');
  const today = new Date(syncedAt).toDateString() === new Date().toDateString();
  return t('sync.lastSynced', { time: today ? clock(syncedAt) : time(syncedAt) });
}

function SyncBadge({ disabled }: { disabled?: boolean }) {
  const { t } = useWords();
  const count = useQueue((queue) => queue.queued);
  const refused = useQueue((queue) => queue.notApplied.length > 0);
  const offline = useQueue(isOffline);
  const stale = useQueue(isStale);
  const othersWait = useOthersWait();
  const lastSynced = useLastSynced();
  const sending = useQueue((queue) => queue.syncing && queue.queued > 0);
  const slow = useSettled(sending, SLOW_MS) && sending;
  const idle = stale ? dotted(t('sync.title'), lastSynced) : t(othersWait ? 'others.title' : 'sync.clear');
  const calm = count || othersWait ? 'cloud-upload-outline' : stale ? 'cloud-question-outline' : 'cloud-check-outline';
  return (
    <Counted
      icon={refused ? 'cloud-alert' : offline ? 'cloud-off-outline' : calm}
      label={count ? t('sync.badge', { count }) : refused ? t('sync.badgeRefused') : idle}
      count={count || (refused ? '!' : 0)}
      tone={refused ? 'bad' : 'warn'}
      busy={slow}
      disabled={disabled}
      onPress={() => router.navigate('/sync')}
    />
  );
}

function InboxBell() {
  const { t } = useWords();
  const count = useRecords((view) => view.list('notification').filter(({ readAt }) => !readAt).length);
  const label = count ? t('inbox.unread', { count }) : t('inbox.title');
  return (
    <Counted icon="bell-outline" label={label} count={count} tone="info" onPress={() => router.navigate('/inbox')} />
  );
}

function StaleBanner({ height }: { height: number }) {
  const { t } = useWords();
  const { soft, onSoft } = useAppTheme().tones.warn;
  const offline = useQueue(isOffline);
  const lastSynced = useLastSynced();
  const words = { variant: 'labelMedium', maxFontSizeMultiplier: BAR_FONT_SCALE } as const;
  return (
    <Row role="status" wrap="close" style={[styles.banner, { backgroundColor: soft, minHeight: height }]}>
      <Icon name={offline ? 'wifi-off' : 'cloud-question-outline'} size={14} color={onSoft} />
      <Text {...words} style={[styles.strong, { color: onSoft }]}>
        {t(offline ? 'sync.offline' : 'sync.notSyncing')}
      </Text>
      <Text {...words} style={{ color: onSoft }}>
        {lastSynced}
      </Text>
    </Row>
  );
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The title is a serial number. */
  mono?: boolean;
  /** The screen is a tab, so it shows the inbox and no Back button. */
  root?: boolean;
  /** A search field or a meter, for a screen that is wide enough to have it beside the title. */
  middle?: ReactNode;
  actions?: ReactNode;
  /** A customer holds the device. The badge then does not open the queue, which has other customers' names. */
  forCustomer?: boolean;
}

export function Header({ title, subtitle, mono, root, middle, actions, forCustomer }: HeaderProps) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const leave = useLeave();
  // The list's own header already shows the state of syncing.
  const besideList = useContext(DetailPaneContext)?.besideList;
  const warned = useQueue((queue) => isOffline(queue) || queue.trouble !== null) && !besideList;
  const scale = Math.min(BAR_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const height = scale * (warned ? HEIGHT.bar - HEIGHT.banner : HEIGHT.bar);
  // Serials differ in their last characters, so one is never cut short.
  const longSerial = mono && title.length > 9;
  return (
    <>
      <Appbar.Header style={{ backgroundColor: colors.background, height }}>
        {!root && <IconButton icon={besideList ? 'close' : 'arrow-left'} label={t('common.back')} onPress={leave} />}
        <Fill style={[root && styles.indent, Boolean(middle) && styles.whole]}>
          <Text
            role="heading"
            aria-level={1}
            variant="titleLarge"
            numberOfLines={longSerial ? 2 : 1}
            maxFontSizeMultiplier={longSerial ? 1 : BAR_FONT_SCALE}
            style={[mono ? styles.mono : styles.title, longSerial && styles.small]}
          >
            {title}
          </Text>
          {subtitle && (
            <Text
              variant="bodyMedium"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE}
              style={{ color: colors.onSurfaceVariant }}
            >
              {subtitle}
            </Text>
          )}
        </Fill>
        {middle && <Fill style={styles.middle}>{middle}</Fill>}
        {actions}
        {root && <InboxBell />}
        {!besideList && <SyncBadge disabled={forCustomer} />}
      </Appbar.Header>
      {warned && <StaleBanner height={scale * HEIGHT.banner} />}
    </>
  );
}

const styles = StyleSheet.create({
  indent: { paddingLeft: SPACE.m },
  whole: { flexBasis: 'auto', flexShrink: 0 },
  middle: { flex: 100, maxWidth: 520, marginHorizontal: SPACE.s },
  title: { fontWeight: '600' },
  mono: { fontFamily: MONO, fontSize: 19 },
  small: { fontSize: 14, lineHeight: 17 },
  counted: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: 10,
    textAlign: 'center',
    overflow: 'hidden'
  },
  strong: { fontWeight: '700' },
  banner: { paddingHorizontal: SPACE.l, alignContent: 'center' }
});
