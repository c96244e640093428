import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { WIDTH, useAppTheme } from '@/constants/theme';
import { PaneWidthContext, useWindowSize } from '@/hooks/useWindowSize';
import { DetailPaneContext, ListPaneContext } from './panes';

const LIST_SHARE = 0.36;

// Choosing a record replaces the address rather than adding to the history, so Back never replays each choice.
const select = (id: string) => router.setParams({ open: id });
const close = () => router.setParams({ open: undefined });

interface ListDetailProps {
  /** The record's screen, which reads its id with `useRecordId`. */
  detail: ReactNode;
  /** The list's screen, whose rows open their records with `useOpenRecord`. */
  children: ReactNode;
  /** The record's screen is laid out in columns. It takes the whole window unless they fit beside the list. */
  wideDetail?: boolean;
}

/**
 * A list with one of its records beside it, which the address names as `?open=`. On a phone, rows open their own
 * screens instead. If the window narrows while a record is open, that record takes the list's place until it is closed.
 */
export function ListDetail({ detail, children, wideDetail }: ListDetailProps) {
  const { colors } = useAppTheme();
  const { fitsTwoPanes: fitsAnyDetail, contentWidth } = useWindowSize();
  const narrowedList = wideDetail ? WIDTH.listPane : Math.max(WIDTH.listPane, Math.round(contentWidth * LIST_SHARE));
  const fitsTwoPanes = fitsAnyDetail && (!wideDetail || contentWidth - narrowedList >= WIDTH.columnsFrom);
  const selectedId = useLocalSearchParams<{ open?: string }>().open || undefined;
  const covered = selectedId !== undefined && !fitsTwoPanes;
  const besideList = selectedId !== undefined && fitsTwoPanes;
  const listWidth = besideList ? narrowedList : contentWidth;

  const listPane = useMemo(
    () => ({ selectedId, covered, select: fitsTwoPanes ? select : undefined }),
    [covered, fitsTwoPanes, selectedId]
  );
  const detailPane = useMemo(() => selectedId && { id: selectedId, besideList, close }, [besideList, selectedId]);

  useFocusEffect(
    useCallback(() => {
      if (!selectedId || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => back.remove();
    }, [selectedId])
  );

  return (
    <View style={styles.panes}>
      <View style={covered ? styles.hidden : besideList ? { width: listWidth } : styles.fill}>
        <PaneWidthContext value={listWidth}>
          <ListPaneContext value={listPane}>{children}</ListPaneContext>
        </PaneWidthContext>
      </View>
      {detailPane && (
        <View
          key={selectedId}
          style={[styles.fill, besideList && styles.beside, { borderColor: colors.outlineVariant }]}
        >
          <PaneWidthContext value={besideList ? contentWidth - listWidth : contentWidth}>
            <DetailPaneContext value={detailPane}>{detail}</DetailPaneContext>
          </PaneWidthContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  hidden: { display: 'none' },
  beside: { borderLeftWidth: 1 }
});
