import { isFailing, type ChecklistItem } from '@ovens/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { dotted, Row, Tag } from '@/components/common';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';

interface QuestionProps {
  item: ChecklistItem;
  /** The same check in the last attempt. */
  last?: ChecklistItem;
  dense?: boolean;
  /** Shares a line with the last attempt's answer. */
  children?: ReactNode;
}

/** What a checklist row asks, and what helps to answer it. */
export function Question({ item, last, dense, children }: QuestionProps) {
  const { t, answer } = useWords();
  const { colors } = useAppTheme();
  const help = dotted(!item.required && t('checklist.optional'), item.help);
  return (
    <>
      <Text variant="titleMedium" style={dense ? styles.denseLabel : styles.label}>
        {item.label}
      </Text>
      {help !== '' && (
        <Text variant="bodyMedium" style={[dense && styles.denseHelp, { color: colors.onSurfaceVariant }]}>
          {help}
        </Text>
      )}
      {last?.value == null ? (
        children
      ) : (
        <Row wrap="close" style={styles.history}>
          <Tag tone={isFailing(last) ? 'warn' : 'neutral'} icon="history">
            {t(isFailing(last) ? 'checklist.lastFailed' : 'checklist.last', { value: answer(last) })}
          </Tag>
          <View style={styles.rest}>{children}</View>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 17 },
  denseLabel: { fontSize: 16, lineHeight: 20, letterSpacing: 0, paddingTop: SPACE.xs },
  denseHelp: { fontSize: 13, lineHeight: 16, letterSpacing: 0 },
  history: { paddingTop: SPACE.xs },
  rest: { flex: 1, minWidth: '35%' }
});
