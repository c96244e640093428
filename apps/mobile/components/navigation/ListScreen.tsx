import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Loading, Stack, type MenuAction } from '@/components/common';
import { SPACE } from '@/constants/theme';
import { useLink } from '@/hooks/useRecords';
import { useWindowSize } from '@/hooks/useWindowSize';
import { isOffline, useQueue } from '@/store/queue';
import { Footer, Frame, page, type FrameProps } from './Frame';
import { useIsInFront } from './panes';

interface RowsProps<T> {
  items: readonly T[];
  keyOf(item: T): string;
  renderItem: ListRenderItem<T>;
  /** The rows are `RecordRow`s, which touch each other. */
  dense?: boolean;
  /** Keeps the list to one readable column. */
  narrow?: boolean;
  empty?: ReactNode;
  /** Goes after the last row. `children` go before the first. */
  end?: ReactNode;
  onEndReached?(): void;
  children?: ReactNode;
}

function Rows<T>({ items, keyOf, renderItem, dense, narrow, empty, end, onEndReached, children }: RowsProps<T>) {
  const { sync } = useLink();
  const { bottom } = useSafeAreaInsets();
  const inFront = useIsInFront();
  const list = useRef<FlashListRef<T>>(null);
  const scrolledTo = useRef(0);
  const [refreshing, setRefreshing] = useState(false);
  const waiting = useQueue((queue) => !queue.loaded && !isOffline(queue));
  const column = narrow ? page.narrow : page.full;
  const refresh = () => {
    setRefreshing(true);
    void sync().finally(() => setRefreshing(false));
  };
  // In a browser, the rows of a hidden screen measure 0 px, so FlashList would draw every one to fill the window.
  // The list is therefore taken down while it is hidden, and comes back at the place where it was left.
  if (Platform.OS === 'web' && !inFront) return <View style={styles.fill} />;
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      contentContainerStyle={dense ? undefined : styles.list}
      renderItem={(row) => <View style={[column, dense ? styles.denseRow : styles.row]}>{renderItem(row)}</View>}
      ListHeaderComponent={children ? <Stack style={[column, styles.row]}>{children}</Stack> : null}
      ListEmptyComponent={<View style={column}>{waiting ? <Loading /> : empty}</View>}
      ListFooterComponent={<Stack style={[column, { paddingBottom: bottom + SPACE.xl }]}>{end}</Stack>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={onEndReached}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.layoutMeasurement.height > 0) scrolledTo.current = nativeEvent.contentOffset.y;
      }}
      onLoad={() => {
        if (scrolledTo.current > 0) list.current?.scrollToOffset({ offset: scrolledTo.current, animated: false });
      }}
    />
  );
}

interface ListScreenProps<T> extends FrameProps, RowsProps<T> {
  /** A search field: in the app bar where the screen is wide, and otherwise pinned under it. */
  search?: ReactNode;
  /** Pinned where they fit on a line. On a phone they scroll away with the rows, to leave room for them. */
  filters?: ReactNode;
  /** The main action: in the app bar where the screen is wide, and otherwise at the thumb. */
  action?: MenuAction | false;
}

/** A page that is one long list. Pulling it down syncs. */
export function ListScreen<T>(props: ListScreenProps<T>) {
  const { title, subtitle, mono, root, actions, pinned, footer, search, filters, action, children, ...rows } = props;
  const { wide } = useWindowSize();
  const searchBelow = !wide && search;
  const [pinnedFilters, filtersInList] = wide ? [filters, null] : [null, filters];
  return (
    <Frame
      title={title}
      subtitle={subtitle}
      mono={mono}
      root={root}
      narrow={props.narrow}
      middle={wide && search}
      actions={
        <>
          {wide && action && <Button mode="filled" compact {...action} />}
          {actions}
        </>
      }
      pinned={
        (searchBelow || pinnedFilters || pinned) && (
          <>
            {searchBelow}
            {pinnedFilters}
            {pinned}
          </>
        )
      }
      footer={
        <>
          {!wide && action && (
            <Footer inTab={root}>
              <Button grow mode="filled" {...action} />
            </Footer>
          )}
          {footer}
        </>
      }
    >
      <Rows {...rows}>
        {(filtersInList || children) && (
          <>
            {filtersInList}
            {children}
          </>
        )}
      </Rows>
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingTop: SPACE.xs },
  row: { paddingBottom: SPACE.s },
  denseRow: { paddingHorizontal: 0 }
});
