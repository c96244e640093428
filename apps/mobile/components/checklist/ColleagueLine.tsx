import { rivalOf, type ChecklistItem, type ItemComment } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { dotted, Icon, Row } from '@/components/common';
import { useAppTheme } from '@/constants/theme';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { sayComment } from './Comments';
import type { ItemPhoto } from './types';

interface ColleagueLineProps {
  item: ChecklistItem;
  /** What colleagues have added that the row has not made room for. */
  comments: readonly ItemComment[];
  photos: readonly ItemPhoto[];
}

/** What a colleague has done on a row. Its one line is there even when empty, so that their change moves nothing. */
export function ColleagueLine({ item, comments, photos }: ColleagueLineProps) {
  const { t, answer } = useWords();
  const profile = useProfile();
  const { tones, colors } = useAppTheme();
  // A failing answer that the reader gave again still stands for the colleague who gave it first.
  const doneBy = item.doneBy && rivalOf(item, profile);
  const line = dotted(
    ...comments.map(sayComment).reverse(),
    ...new Set(photos.map(({ by }) => t('checklist.photoBy', { name: by?.name }))),
    doneBy &&
      doneBy.id !== profile.id &&
      `${doneBy.name}: ${item.value === null ? t('checklist.cleared') : answer(item)}`
  );
  const unread = comments.length + photos.length > 0;
  const color = unread ? tones.warn.strong : colors.onSurfaceVariant;
  return (
    <Row gap="xs" aria-live="polite">
      {line ? <Icon name={unread ? 'message-alert' : 'account'} size={16} color={color} /> : null}
      <Text variant="labelLarge" numberOfLines={1} style={[styles.line, { color }]}>
        {line || '\u00a0'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 } });
