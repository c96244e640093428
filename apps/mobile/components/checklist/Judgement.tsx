import { faultOf, isAnswered, isNotApplicable, type ChecklistItem } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Fill, Muted, Row, Tag } from '@/components/common';
import { useWords } from '@/hooks/useWords';

/** An item's limits, and how its value stands to them. The line keeps its height, so typing moves nothing. */
export function Judgement({ item }: { item: ChecklistItem }) {
  const { t, term, limits } = useWords();
  const words = limits(item);
  if (!words) return null;
  const fault = faultOf(item);
  const passes = !fault && isAnswered(item) && !isNotApplicable(item);
  return (
    <Row aria-live="polite" style={styles.line}>
      <Fill>
        <Muted>{t('checklist.limits', { limits: words })}</Muted>
      </Fill>
      {fault && (
        <Tag tone="bad" icon="alert-octagon">
          {term('fault', fault)}
        </Tag>
      )}
      {passes && (
        <Tag tone="good" icon="check-circle">
          {t('checklist.inRange')}
        </Tag>
      )}
    </Row>
  );
}

/** Room for two lines, because a tag can make the limits wrap. */
const styles = StyleSheet.create({ line: { minHeight: 40, marginBottom: -4 } });
