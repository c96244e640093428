import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Empty, Loading, Row, Stack } from '@/components/common';
import { PAGE_WIDTH, SPACE, useAppTheme } from '@/constants/theme';
import { useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { isOffline, useQueue } from '@/store/queue';
import { Anchors, AnchorsContext } from './anchors';
import { Header, type HeaderProps } from './Header';

interface FrameProps extends HeaderProps {
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** The screen's main actions, at the thumb. Wrap them in `Footer`. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Frame({ pinned, footer, children, ...header }: FrameProps) {
  const { colors } = useAppTheme();
  const { left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View
      aria-hidden={!focused}
      style={[styles.fill, { backgroundColor: colors.background, paddingLeft: left, paddingRight: right }]}
    >
      <Header {...header} />
      {pinned && (
        <Stack gap="s" style={[styles.page, styles.pinned]}>
          {pinned}
        </Stack>
      )}
      {children}
      {footer}
    </View>
  );
}

export function Footer({ children, inTab }: { children: ReactNode; inTab?: boolean }) {
  const { card, colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const ground = { backgroundColor: card, borderColor: colors.outlineVariant, paddingBottom: bottom };
  return (
    <View style={inTab ? null : [styles.footer, ground]}>
      <Row wrap style={[styles.page, styles.buttons]}>
        {children}
      </Row>
    </View>
  );
}

/** With flex boxes a browser would lay out a whole checklist at every answer. With blocks it lays out one row. */
const scrollStyles = Platform.select<Record<'frame' | 'content', object>>({
  web: { frame: { display: 'block', contain: 'strict' }, content: { display: 'block' } }
});

/** A page that scrolls, and keeps the field in use above the keyboard. */
export function Screen({ children, ...frame }: FrameProps) {
  const [anchors] = useState(() => new Anchors());
  const { bottom } = useSafeAreaInsets();
  return (
    <AnchorsContext value={anchors}>
      <Frame {...frame}>
        <KeyboardAwareScrollView
          ref={(scroll) => void (anchors.scrollTo = (y) => scroll?.scrollTo({ y: y - SPACE.s }))}
          bottomOffset={SPACE.xl * 2}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={[styles.fill, scrollStyles?.frame]}
          contentContainerStyle={scrollStyles?.content}
        >
          <View
            ref={(content) => void (anchors.content = content)}
            collapsable={false}
            style={[styles.page, styles.content, { paddingBottom: bottom + SPACE.xl }]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      </Frame>
    </AnchorsContext>
  );
}

interface ListProps<T> extends FrameProps {
  items: readonly T[];
  keyOf(item: T): string;
  renderItem: ListRenderItem<T>;
  empty?: ReactNode;
  /** Goes after the last row. `children` go before the first. */
  end?: ReactNode;
  onEndReached?(): void;
}

/** A page that is one long list. Pulling it down syncs. */
export function ListScreen<T>({
  items,
  keyOf,
  renderItem,
  empty,
  end,
  onEndReached,
  children,
  ...frame
}: ListProps<T>) {
  const { sync } = useLink();
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const waiting = useQueue((queue) => !queue.loaded && !isOffline(queue));
  const refresh = () => {
    setRefreshing(true);
    void sync().finally(() => setRefreshing(false));
  };
  return (
    <Frame {...frame}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        contentContainerStyle={styles.list}
        renderItem={(row) => <View style={[styles.page, styles.row]}>{renderItem(row)}</View>}
        ListHeaderComponent={children ? <Stack style={[styles.page, styles.row]}>{children}</Stack> : null}
        ListEmptyComponent={<View style={styles.page}>{waiting ? <Loading /> : empty}</View>}
        ListFooterComponent={<Stack style={[styles.page, { paddingBottom: bottom + SPACE.xl }]}>{end}</Stack>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        refreshing={refreshing}
        onEndReached={onEndReached}
        onRefresh={refresh}
      />
    </Frame>
  );
}

/** For a record that is still being looked for, or is not there. */
export function MissingScreen({ title, searching = false }: { title: string; searching?: boolean }) {
  const { t } = useWords();
  const offline = useQueue(isOffline);
  return (
    <Screen title={title}>
      {searching ? (
        <Loading />
      ) : (
        <Empty icon="file-search-outline" message={t(offline ? 'common.notOnPhone' : 'common.notFound')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    alignSelf: 'center',
    marginHorizontal: 'auto',
    width: '100%',
    maxWidth: PAGE_WIDTH,
    paddingHorizontal: SPACE.m
  },
  pinned: { paddingVertical: SPACE.xs },
  content: { gap: SPACE.m, paddingTop: SPACE.s },
  list: { paddingTop: SPACE.xs },
  row: { paddingBottom: SPACE.s },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  buttons: { paddingVertical: SPACE.s, alignItems: 'stretch' }
});
