import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from 'react-native-paper';
import { MONO, RADIUS, SPACE, useAppTheme } from '@/constants/theme';

type Gap = keyof typeof SPACE;

export const Stack = ({ gap = 'm', style, ...props }: ViewProps & { gap?: Gap }) => (
  <View {...props} style={[{ gap: SPACE[gap] }, style]} />
);

export const Row = ({ gap = 's', wrap, style, ...props }: ViewProps & { gap?: Gap; wrap?: boolean }) => (
  <View {...props} style={[styles.row, { gap: SPACE[gap] }, wrap && styles.wrap, style]} />
);

/** Takes the room that its row has left. */
export const Fill = ({ style, ...props }: ViewProps) => <View {...props} style={[styles.fill, style]} />;

export function Card({ style, ...props }: ViewProps) {
  const { card } = useAppTheme();
  return <View {...props} style={[styles.card, { backgroundColor: card }, style]} />;
}

export function Heading({ children, aside }: { children: string; aside?: ReactNode }) {
  return (
    <Row style={styles.heading}>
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

export function Muted({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
      {children}
    </Text>
  );
}

export const Mono = ({ children, size = 18, color }: { children: ReactNode; size?: number; color?: string }) => (
  <Text style={[{ fontFamily: MONO, fontSize: size, lineHeight: size * 1.35 }, color ? { color } : null]}>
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
  card: { borderRadius: RADIUS, padding: SPACE.l, gap: SPACE.m },
  heading: { marginTop: SPACE.s, paddingHorizontal: SPACE.xs },
  title: { flex: 1, fontWeight: '700' }
});
