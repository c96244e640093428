import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { List, Text } from 'react-native-paper';
import { Icon, ignoringSecondTap, Mono, Row } from '@/components/common';
import { SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useIsSelected, useOpenRecord } from './panes';

export type RowFact = string | false | null | undefined;

interface RecordRowProps {
  /** The id that the screen beside the list reads. Without one, the row always opens `href`. */
  id?: string;
  href?: Href;
  /** In place of `href`, for a record that opens in a sheet. */
  onPress?(): void;
  title: string;
  /** The title is a serial number. */
  mono?: boolean;
  /**
   * What the reader decides by, most telling first. An empty fact keeps its place, so that columns line up.
   * On a phone the third ends the title's line, so it should be short.
   */
  facts: readonly [RowFact, RowFact, RowFact?];
  /** The record's state, at the end of the row. */
  status?: ReactNode;
  /** While several records are being chosen, the row is a tick box, which `onPress` toggles. */
  chosen?: boolean;
  /** Tags for exceptions, such as a hold. */
  children?: ReactNode;
}

/** A row of a `dense` list: one line of columns where the screen is wide, and two lines where it is not. */
export function RecordRow({ id, href, onPress, title, mono, facts, status, chosen, children }: RecordRowProps) {
  const { card, colors } = useAppTheme();
  const { wide } = useWindowSize();
  const isOpen = useIsSelected(id);
  const selected = chosen ?? isOpen;
  const open = useOpenRecord();

  const name = mono ? <Mono size={16}>{title}</Mono> : <Text variant="titleMedium">{title}</Text>;
  const [first, second, third] = facts;
  const quiet = { color: colors.onSurfaceVariant };
  const cell = (fact: RowFact, style: StyleProp<TextStyle>) => (
    <Text variant="bodyMedium" numberOfLines={2} style={style}>
      {fact || ''}
    </Text>
  );
  const tags = (
    <Row wrap gap="xs" style={wide ? [styles.tagColumn, facts.length < 3 && styles.longColumn] : styles.name}>
      {children}
      {status}
      {!wide && Boolean(third) && cell(third, [quiet, styles.third])}
    </Row>
  );
  const tickBox = () => (
    <View style={styles.tickBox}>
      <Icon name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'} color={colors.primary} />
    </View>
  );
  const content = wide ? (
    <Row>
      <View style={mono ? styles.shortColumn : styles.longColumn}>{name}</View>
      {cell(first, styles.longColumn)}
      {cell(second, [quiet, styles.middleColumn])}
      {facts.length > 2 && cell(third, [quiet, styles.shortColumn])}
      {tags}
    </Row>
  ) : (
    <View style={styles.lines}>
      <Row wrap="close" style={styles.facts}>
        <View style={styles.name}>{name}</View>
        {tags}
      </Row>
      <Row wrap="close" style={styles.facts}>
        {cell(first, styles.name)}
        {Boolean(second) && cell(second, [quiet, styles.name])}
      </Row>
    </View>
  );
  return (
    <List.Item
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      aria-current={isOpen || undefined}
      accessibilityState={{ selected: isOpen }}
      left={chosen === undefined ? undefined : tickBox}
      title={() => content}
      onPress={ignoringSecondTap(() => (href ? open(id, href) : onPress?.()))}
      style={[
        styles.row,
        {
          backgroundColor: selected ? colors.secondaryContainer : card,
          borderBottomColor: colors.outlineVariant,
          borderLeftColor: selected ? colors.primary : card
        }
      ]}
      containerStyle={styles.parts}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET.least,
    justifyContent: 'center',
    paddingVertical: 0,
    paddingRight: SPACE.m,
    borderBottomWidth: 1,
    borderLeftWidth: SPACE.xs
  },
  tickBox: { justifyContent: 'center', paddingLeft: SPACE.s },
  parts: { marginVertical: 2 },
  content: { flexBasis: 0, paddingLeft: SPACE.m },
  lines: { paddingVertical: SPACE.xs, gap: 2 },
  name: { maxWidth: '100%' },
  // Facts that do not fit side by side go one under the other, rather than have their words broken.
  facts: { justifyContent: 'space-between' },
  // Wide enough for any age, so that the tags before it line up from row to row.
  third: { minWidth: 60, paddingLeft: SPACE.xs, textAlign: 'right' },
  // “Commissioning” fits, and is not broken in two.
  shortColumn: { flex: 1, minWidth: 104 },
  middleColumn: { flex: 1.45, minWidth: 0 },
  longColumn: { flex: 1.95, minWidth: 0 },
  tagColumn: { flex: 1.6, minWidth: 0, justifyContent: 'flex-end' }
});
