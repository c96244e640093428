import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '@/constants/states';
import { RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { Touch } from './Button';
import { Icon } from './Icon';
import { Fill, Mono, Muted, Row } from './Layout';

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
  onPress?(): void;
}

/** A row of a list. With `onPress` it leads somewhere. */
export function Entry({ title, mono, detail, icon, trailing, children, onPress }: EntryProps) {
  const { card, colors } = useAppTheme();
  const style = [styles.entry, { backgroundColor: card }];
  const content = (
    <>
      {icon && <Icon name={icon} color={onPress ? colors.primary : undefined} />}
      <Fill style={styles.words}>
        <Row wrap={Boolean(trailing)}>
          <Fill style={trailing ? styles.whole : null}>
            {mono ? <Mono>{title}</Mono> : <Text variant="titleMedium">{title}</Text>}
          </Fill>

          {trailing}
        </Row>
        {detail ? <Muted>{detail}</Muted> : null}
        {children ? <Row wrap>{children}</Row> : null}
      </Fill>
      {onPress && !mono && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={style}>
      {content}
    </Touch>
  ) : (
    <Row style={style}>{content}</Row>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TARGET.main,
    paddingVertical: SPACE.m,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
    borderRadius: RADIUS
  },
  words: { gap: SPACE.xs },
  whole: { flexGrow: 1, flexShrink: 0, flexBasis: 'auto', maxWidth: '100%' }
});
