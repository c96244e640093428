import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { List, Text } from 'react-native-paper';
import type { IconName } from '@/constants/states';
import { RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { Icon } from './Icon';
import { Fill, Mono, Muted, Row, Stack } from './Layout';
import { ignoringSecondTap } from './secondTap';

interface EntryProps {
  title: string;
  /** The title is a serial number. */
  mono?: boolean;
  detail?: string | null;
  icon?: IconName;
  /** Beside the title, and under it if there is no room. */
  trailing?: ReactNode;
  /** Tags, under the words. */
  children?: ReactNode;
  /** Leaves out the arrow that says the row opens something. */
  inMenu?: boolean;
  onPress?(): void;
}

/** A row of a short list. With `onPress` it leads somewhere. A long list of records uses `RecordRow`. */
export function Entry({ title, mono, detail, icon, trailing, children, inMenu, onPress }: EntryProps) {
  const { card, colors } = useAppTheme();
  const style = [styles.entry, { backgroundColor: card }];
  const leading = icon && <Icon name={icon} color={onPress ? colors.primary : undefined} />;
  const words = (
    <Stack gap="xs">
      <Row wrap={Boolean(trailing)}>
        <Fill style={trailing ? styles.whole : null}>
          {mono ? <Mono>{title}</Mono> : <Text variant="titleMedium">{title}</Text>}
        </Fill>
        {trailing}
      </Row>
      {detail ? <Muted>{detail}</Muted> : null}
      {children ? <Row wrap>{children}</Row> : null}
    </Stack>
  );
  // Paper marks a list item with no `onPress` as disabled, and a screen reader would say so of any button inside it.
  if (!onPress) {
    return (
      <Row gap="m" style={style}>
        {leading}
        <Fill>{words}</Fill>
      </Row>
    );
  }
  return (
    <List.Item
      role="button"
      borderless
      title={() => words}
      left={() => leading}
      right={() => !mono && !inMenu && <Icon name="chevron-right" />}
      onPress={ignoringSecondTap(onPress)}
      style={[style, styles.item]}
      containerStyle={styles.parts}
      contentStyle={styles.words}
    />
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: TARGET.main,
    paddingVertical: SPACE.m,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
    borderRadius: RADIUS
  },
  item: { justifyContent: 'center' },
  parts: { alignItems: 'center', gap: SPACE.m, marginVertical: 0 },
  words: { flexBasis: 0, paddingLeft: 0 },
  whole: { flexGrow: 1, flexShrink: 0, flexBasis: 'auto', maxWidth: '100%' }
});
