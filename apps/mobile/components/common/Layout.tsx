import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Card as PaperCard, Text } from 'react-native-paper';
import { MONO, RADIUS, SPACE, useAppTheme } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';

type Gap = keyof typeof SPACE;

export const Stack = ({ gap = 'm', style, ...props }: ViewProps & { gap?: Gap }) => (
  <View {...props} style={[{ gap: SPACE[gap] }, style]} />
);

interface RowProps extends ViewProps {
  gap?: Gap;
  /** `close` leaves no gap between the lines. A browser would let a style's `gap` override its `columnGap`. */
  wrap?: boolean | 'close';
}

export const Row = ({ gap = 's', wrap, style, ...props }: RowProps) => (
  <View
    {...props}
    style={[styles.row, wrap === 'close' ? { columnGap: SPACE[gap] } : { gap: SPACE[gap] }, wrap && styles.wrap, style]}
  />
);

/** Takes the room that its row has left. */
export const Fill = ({ style, ...props }: ViewProps) => <View {...props} style={[styles.fill, style]} />;

interface ColumnsProps {
  /** The columns end level with each other, for cards that grow to fill them. */
  level?: boolean;
  children: ReactNode;
}

/** Puts its children side by side where the screen is wide, and one under another where it is not. */
export function Columns({ level, children }: ColumnsProps) {
  const { wide } = useWindowSize();
  return (
    <Stack style={wide && [styles.columns, level && styles.level]}>
      {Children.map(children, (column) => column && <View style={wide && styles.fill}>{column}</View>)}
    </Stack>
  );
}

/** A label with its value at the end of the line. A long value goes under the label rather than squeeze it. */
export const Pair = ({ label, children }: { label: ReactNode; children?: ReactNode }) => (
  <Row wrap="close" gap="m" style={styles.pair}>
    <View style={styles.pairLabel}>{label}</View>
    {children ? <View style={styles.pairValue}>{children}</View> : null}
  </Row>
);

/** Paper draws a card's children in an inner view, so the styles that arrange them are passed on to that one. */
export function Card({ style, children, ...props }: ViewProps) {
  const { card } = useAppTheme();
  const { gap, flexDirection, alignItems, ...surface } = StyleSheet.flatten<ViewStyle>([styles.card, style]);
  return (
    <PaperCard mode="contained" {...props} style={[{ backgroundColor: card }, surface]}>
      <PaperCard.Content style={[styles.cardContent, { gap, flexDirection, alignItems }]}>{children}</PaperCard.Content>
    </PaperCard>
  );
}

export function Heading({ children, aside }: { children: string; aside?: ReactNode }) {
  return (
    <Row wrap="close" style={styles.heading}>
      <Text role="heading" aria-level={2} variant="titleMedium" style={styles.title}>
        {children}
      </Text>
      {aside}
    </Row>
  );
}

export const Section = ({ title, aside, children }: { title: string; aside?: ReactNode; children: ReactNode }) => (
  <Stack gap="s">
    <Heading aside={aside}>{title}</Heading>
    {children}
  </Stack>
);

export function Muted({ small, children }: { small?: boolean; children: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" style={[small && styles.small, { color: colors.onSurfaceVariant }]}>
      {children}
    </Text>
  );
}

/** A headline figure is large already, and would not fit on a phone if it were doubled. */
const MOST_MONO_SIZE = 56;

export const Mono = ({ children, size = 18, color }: { children: ReactNode; size?: number; color?: string }) => (
  <Text
    maxFontSizeMultiplier={Math.max(1, MOST_MONO_SIZE / size)}
    style={[{ fontFamily: MONO, fontSize: size, lineHeight: size * 1.35 }, color ? { color } : null]}
  >
    {children}
  </Text>
);

/** A labelled value. It is left out when there is no value. */
export function Fact({ label, children }: { label: string; children: string | null | undefined }) {
  if (!children) return null;
  return (
    <View>
      <Muted>{label}</Muted>
      <Text variant="bodyLarge" selectable>
        {children}
      </Text>
    </View>
  );
}

/** Joins the parts of a line of detail, leaving out those that are empty. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  small: { fontSize: 13, letterSpacing: 0 },
  card: { borderRadius: RADIUS, padding: SPACE.l, gap: SPACE.m },
  cardContent: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  level: { alignItems: 'stretch' },
  pair: { alignItems: 'flex-start' },
  pairLabel: { flexGrow: 1, flexBasis: '55%' },
  pairValue: { maxWidth: '100%' },
  heading: { marginTop: SPACE.s, paddingHorizontal: SPACE.xs },
  title: { flexGrow: 1, flexBasis: '55%', fontWeight: '700' }
});
