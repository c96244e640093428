import {
  bySection,
  faultOf,
  isFailing,
  isOpenPoint,
  wasCorrected,
  type ChecklistItem,
  type Statement
} from '@ovens/domain';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { Card, dotted, Mono, Muted, Pair, Stack, Tag } from '@/components/common';
import { PhotoStrip } from '@/components/photos';
import { useWords } from '@/hooks/useWords';
import { Comments } from './Comments';
import { ITEM_VIEWS } from './kinds';
import type { ItemPhoto } from './types';

type StatedItem = Statement['checklists'][number]['items'][number];

function Recorded({ item, photos }: { item: ChecklistItem | StatedItem; photos: readonly ItemPhoto[] }) {
  const { t, term, answer, answerLines, limits: sayLimits, time } = useWords();
  const full = 'id' in item ? item : null;
  const under = item.value !== null && ITEM_VIEWS[item.kind].recorded === 'under';
  const limits = sayLimits(item);
  const fault = faultOf(item);
  const who = full?.doneAt && dotted(full.doneBy?.name, time(full.doneAt));
  return (
    <Stack gap="xs">
      <View>
        <Pair label={<Text variant="bodyLarge">{item.label}</Text>}>
          {!under && <Mono size={17}>{answer(item)}</Mono>}
        </Pair>
        {under &&
          answerLines(item).map(({ text }) => (
            <Text key={text} variant="titleMedium">
              {text}
            </Text>
          ))}
        {limits && <Muted>{t('checklist.limits', { limits })}</Muted>}
        {who && <Muted>{who}</Muted>}
      </View>
      {full && isFailing(full) && (
        <Tag tone="bad" icon="alert-octagon">
          {fault ? term('fault', fault) : t('checklist.failed')}
        </Tag>
      )}
      {full && isOpenPoint(full) && (
        <Tag tone="warn" icon="flag-outline">
          {t('checklist.openPoint')}
        </Tag>
      )}
      {full && wasCorrected(full) && (
        <Tag tone="warn" icon="history">
          {t('checklist.corrected', {
            values: full.replaced?.map(({ value }) => answer({ ...item, value })).join(', ')
          })}
        </Tag>
      )}
      <Comments comments={full?.comments ?? (item.comment ? [{ by: null, text: item.comment }] : [])} />
      <PhotoStrip photos={photos.filter((photo) => full && photo.itemId === full.id)} />
    </Stack>
  );
}

/** A checklist that can no longer change. */
export function RecordedItems({
  items,
  photos = []
}: {
  items: readonly (ChecklistItem | StatedItem)[];
  photos?: readonly ItemPhoto[];
}) {
  return bySection(items).map((section, index) => (
    <Card key={index}>
      {section.title && (
        <Text variant="titleSmall" style={styles.title}>
          {section.title}
        </Text>
      )}
      {section.items.map((item, position) => (
        <Stack key={position}>
          {position > 0 && <Divider />}
          <Recorded item={item} photos={photos} />
        </Stack>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({ title: { fontWeight: '700' } });
