import { faultOf, isAnswered, isNotApplicable, type ChecklistItem } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Fill, Icon, Muted, Row, Tag } from '@/components/common';
import { useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';

const PASSES = { tone: 'good', icon: 'check-circle' } as const;
const FAILS = { tone: 'bad', icon: 'alert-octagon' } as const;

/** An item's limits, and how its value stands to them. The line keeps its height, so typing moves nothing. */
export function Judgement({ item, dense }: { item: ChecklistItem; dense?: boolean }) {
  const { t, term, limits } = useWords();
  const { tones, colors } = useAppTheme();
  const words = limits(item);
  if (!words) return null;
  const fault = faultOf(item);
  const passes = !fault && isAnswered(item) && !isNotApplicable(item);
  const bounds = t('checklist.limits', { limits: words });
  const verdict = fault ? term('fault', fault) : passes && t('checklist.inRange');
  const look = fault ? FAILS : PASSES;
  if (!dense) {
    return (
      <Row aria-live="polite" wrap="close" style={styles.line}>
        <Fill style={styles.limits}>
          <Muted>{bounds}</Muted>
        </Fill>
        {verdict && <Tag {...look}>{verdict}</Tag>}
      </Row>
    );
  }
  const color = tones[look.tone].strong;
  return (
    <Row aria-live="polite" gap="xs">
      <Text style={[styles.small, styles.bounds, { color: colors.onSurfaceVariant }]}>{bounds}</Text>
      {verdict && (
        <>
          <Icon name={look.icon} size={16} color={color} />
          <Text style={[styles.small, styles.verdict, { color }]}>{verdict}</Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, because a tag can make the limits wrap.
  line: { minHeight: 40, marginBottom: -4, alignContent: 'center' },
  limits: { minWidth: '42%' },
  small: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  bounds: { flex: 1 },
  verdict: { fontWeight: '700' }
});
