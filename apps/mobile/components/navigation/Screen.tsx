import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Empty, Loading } from '@/components/common';
import { SPACE, WIDTH } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { KeyboardAwareScrollView } from '@/platform/keyboard';
import { isOffline, useQueue } from '@/store/queue';
import { Anchors, AnchorsContext } from './anchors';
import { Frame, page, type FrameProps } from './Frame';

/** With flex boxes a browser would lay out a whole checklist at every answer. With blocks it lays out one row. */
const scrollStyles = Platform.select<Record<'frame' | 'content', object>>({
  web: { frame: { display: 'block', contain: 'strict' }, content: { display: 'block' } }
});

interface ScreenProps extends FrameProps {
  /** Stays beside the content while that scrolls. */
  aside?: ReactNode;
}

interface MissingProps extends Pick<FrameProps, 'title' | 'forCustomer'> {
  searching?: boolean;
}

/** A page that scrolls, and keeps the field in use above the keyboard. */
export function Screen({ narrow, aside, children, ...frame }: ScreenProps) {
  const [anchors] = useState(() => new Anchors());
  const { bottom } = useSafeAreaInsets();
  return (
    <AnchorsContext value={anchors}>
      <Frame narrow={narrow} {...frame}>
        <View style={styles.panes}>
          {aside && (
            <ScrollView style={styles.aside} contentContainerStyle={styles.asideContent}>
              {aside}
            </ScrollView>
          )}
          <KeyboardAwareScrollView
            ref={(scroll) => void (anchors.scrollTo = (y, animated) => scroll?.scrollTo({ y: y - SPACE.s, animated }))}
            onLayout={({ nativeEvent }) => anchors.noteView({ height: nativeEvent.layout.height })}
            onScroll={({ nativeEvent }) => anchors.noteView({ top: nativeEvent.contentOffset.y })}
            scrollEventThrottle={16}
            bottomOffset={SPACE.xl * 2}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={[styles.fill, scrollStyles?.frame]}
            contentContainerStyle={scrollStyles?.content}
          >
            <View
              ref={(content) => void (anchors.content = content)}
              collapsable={false}
              onLayout={({ nativeEvent }) => anchors.noteLayout(nativeEvent.layout.width)}
              style={[narrow ? page.narrow : page.full, styles.content, { paddingBottom: bottom + SPACE.xl }]}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        </View>
      </Frame>
    </AnchorsContext>
  );
}

/** For a record that is still being looked for, or is not there. */
export function MissingScreen({ searching = false, ...header }: MissingProps) {
  const { t } = useWords();
  const offline = useQueue(isOffline);
  return (
    <Screen {...header}>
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
  panes: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: WIDTH.page, alignSelf: 'center' },
  aside: { flexGrow: 0, flexShrink: 0, width: WIDTH.aside },
  asideContent: { paddingLeft: SPACE.m, paddingVertical: SPACE.s },
  content: { gap: SPACE.m, paddingTop: SPACE.s }
});
