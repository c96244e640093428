import { isFailing, isOpenPoint, wasCorrected, type ChecklistItem } from '@ovens/domain';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Card, dotted, Fill, IconButton, Muted, Row, Tag } from '@/components/common';
import { TypedInput } from '@/components/form';
import { Place } from '@/components/navigation';
import { AddPhotos, PhotoStrip } from '@/components/photos';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useEngine } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { TypedAnswer } from './TypedAnswer';
import type { AnswerSink, ItemPhoto } from './types';
import { YesNo } from './YesNo';

interface ItemRowProps {
  item: ChecklistItem;
  /** The same check in the last attempt. */
  last?: ChecklistItem;
  photos: readonly ItemPhoto[];
  sink: AnswerSink;
}

export const ItemRow = memo(function ItemRow({ item, last, photos, sink }: ItemRowProps) {
  const { t, term, answer } = useWords();
  const { tones } = useAppTheme();
  const { drafts } = useEngine();
  const commentKey = `${sink.draftKey}/${item.key}/comment`;
  const [opened, setOpened] = useState(() => drafts.get(commentKey) !== undefined);
  const { attach } = sink;
  const failing = isFailing(item);
  const amiss = failing || isOpenPoint(item);
  const needsPhoto = item.photo === 'required' && !photos.length;
  const detailed = attach && (opened || amiss || item.comment !== undefined);

  return (
    <Place id={item.id} role="group" aria-label={item.label}>
      <Card style={[styles.card, { borderColor: amiss ? tones[failing ? 'bad' : 'warn'].strong : 'transparent' }]}>
        <Row style={styles.head}>
          <Fill>
            <Text variant="titleMedium" style={styles.label}>
              {item.label}
            </Text>
            {(item.help || !item.required) && (
              <Muted>{dotted(!item.required && t('checklist.optional'), item.help)}</Muted>
            )}
          </Fill>
          {attach && (
            <View style={styles.more}>
              <IconButton
                icon="camera-plus-outline"
                label={t('checklist.addDetail')}
                onPress={() => setOpened(!opened)}
              />
            </View>
          )}
        </Row>
        {last?.value != null && (
          <Tag tone={isFailing(last) ? 'warn' : 'neutral'} icon="history">
            {t(isFailing(last) ? 'checklist.lastFailed' : 'checklist.last', { value: answer(last) })}
          </Tag>
        )}
        {item.kind === 'bool' ? <YesNo item={item} sink={sink} /> : <TypedAnswer item={item} sink={sink} />}
        {wasCorrected(item) && (
          <Muted>
            {t('checklist.corrected', {
              values: item.replaced?.map(({ value }) => answer({ ...item, value })).join(', ')
            })}
          </Muted>
        )}
        {amiss && attach && !item.comment && !photos.length && (
          <Muted>{t(failing ? 'checklist.askFailing' : 'checklist.askOpen')}</Muted>
        )}
        {detailed && (
          <TypedInput
            id={`${item.id}/comment`}
            label={term('field', 'comment')}
            draftKey={commentKey}
            saved={item.comment ?? ''}
            onSave={(comment) => sink.answer({ itemId: item.id, comment: comment.trim() || null })}
          />
        )}
        {needsPhoto && (
          <Tag tone="warn" icon="camera">
            {t('checklist.photoRequired')}
          </Tag>
        )}
        <PhotoStrip photos={photos} removal={sink.removal} />
        {attach && (detailed || item.photo === 'required') && <AddPhotos onPhoto={(photo) => attach(photo, item)} />}
        {opened && item.kind === 'bool' && item.value !== null && (
          <Button
            mode="text"
            label={t('checklist.clear')}
            onPress={() => sink.answer({ itemId: item.id, value: null })}
          />
        )}
      </Card>
    </Place>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: SPACE.m, gap: SPACE.s },
  head: { alignItems: 'flex-start' },
  label: { fontSize: 17 },
  more: { margin: -SPACE.s, marginLeft: 0 }
});
