import {
  isFailing,
  isNotApplicable,
  isOpenPoint,
  lacksPhoto,
  ownComment,
  wasCorrected,
  type ChecklistItem,
  type Person
} from '@ovens/domain';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Card, dotted, Fill, IconButton, Muted, Row, Stack, Tag } from '@/components/common';
import { TypedInput } from '@/components/form';
import { AnswerTools } from '@/components/instruments/AnswerTools';
import { Place, useIsCurrent } from '@/components/navigation';
import { AddPhotos, PhotoStrip } from '@/components/photos';
import { ClashAt } from '@/components/sync';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { ColleagueLine } from './ColleagueLine';
import { Comments } from './Comments';
import { ITEM_VIEWS } from './kinds';
import type { AnswerProps, ItemPhoto } from './types';
import { useItemTyping } from './typing-stores';

interface ItemRowProps extends AnswerProps {
  /** The same check in the last attempt. */
  last?: ChecklistItem;
  photos: readonly ItemPhoto[];
}

const isAmiss = (item: ChecklistItem) => isFailing(item) || isOpenPoint(item);

/**
 * The item and photos that the row has made room for. They follow the person's own answers and taps, but not a
 * colleague's changes, which would otherwise push the rows below away from a finger on its way down.
 */
function useLaidOut(item: ChecklistItem, photos: readonly ItemPhoto[], userId: string) {
  const [laidOut, setLaidOut] = useState({ item, photos });
  const catchUp = () => setLaidOut({ item, photos });
  if (item.doneBy?.id === userId && item.value !== laidOut.item.value) catchUp();
  return { laidOut, catchUp };
}

export const ItemRow = memo(function ItemRow({ item, last, photos, sink, dense, moveOn }: ItemRowProps) {
  const { t, term, answer } = useWords();
  const { tones, colors } = useAppTheme();
  const isCurrent = useIsCurrent(item.id);
  const { id: userId } = useProfile();
  const { laidOut, catchUp } = useLaidOut(item, photos, userId);
  const commentStore = useItemTyping(sink, item, 'comment');
  const comment = ownComment(item, userId)?.text;
  const [opened, setOpened] = useState(() => commentStore.get() !== undefined || comment !== undefined);
  const { Control, tapped, control: controlGoes } = ITEM_VIEWS[item.kind];
  const { attach } = sink;

  const isOwn = ({ by }: { by?: Person | null }) => by?.id === userId;
  const theirComments = item.comments?.filter((theirs) => !isOwn(theirs)) ?? [];
  const shownComments = laidOut.item.comments?.filter((theirs) => !isOwn(theirs)) ?? [];
  const newComments = theirComments.filter(({ text }) => !shownComments.some((shown) => shown.text === text));
  const newPhotos = photos.filter(
    (photo) => photo.by && !isOwn(photo) && !laidOut.photos.some(({ id }) => id === photo.id)
  );
  const shownPhotos = photos.filter((photo) => !newPhotos.includes(photo));
  const unread = newComments.length + newPhotos.length > 0;
  const asksWhy = attach && isAmiss(laidOut.item);
  const detailed = attach && (opened || asksWhy || comment !== undefined);
  const edge = isAmiss(item)
    ? tones[isFailing(item) ? 'bad' : 'warn'].strong
    : isCurrent
      ? colors.primary
      : 'transparent';
  const beside = dense && controlGoes === 'beside';
  const control = <Control item={item} sink={sink} dense={dense} moveOn={moveOn} />;
  const tools = <AnswerTools item={item} sink={sink} dense={dense} moveOn={moveOn} />;
  const toolsBeside = beside && item.use === 'part';
  const needsPhoto = lacksPhoto(laidOut.item, shownPhotos);
  const takesPhotos = attach !== undefined && (detailed || item.photo === 'required');

  // An answered item that waited only for its photo is done once it has one.
  const photoAsked = useRef(needsPhoto);
  useEffect(() => {
    const photoCame = photoAsked.current && !needsPhoto && shownPhotos.length > 0;
    photoAsked.current = needsPhoto;
    if (photoCame && item.value !== null) moveOn(item.id, item.value);
  });

  const toggle = () => {
    setOpened(unread || !opened);
    catchUp();
  };
  return (
    <Place id={item.id} role="group" aria-label={item.label} tabIndex={-1} style={styles.place}>
      <Card style={[styles.card, dense && styles.dense, { borderColor: edge }]}>
        <Row style={styles.head}>
          <Fill>
            <Text variant="titleMedium" style={dense ? styles.denseLabel : styles.label}>
              {item.label}
            </Text>
            {(item.help || !item.required) && (
              <Muted>{dotted(!item.required && t('checklist.optional'), item.help)}</Muted>
            )}
            {'taskId' in sink && <ColleagueLine item={item} comments={newComments} photos={newPhotos} />}
          </Fill>
          {toolsBeside && tools}
          {beside && <View style={styles.control}>{control}</View>}
          {attach && (
            <View style={dense ? styles.moreDense : styles.more}>
              <IconButton
                icon={unread ? 'chevron-down' : 'camera-plus-outline'}
                label={t(unread ? 'checklist.showNew' : 'checklist.addDetail')}
                onPress={toggle}
              />
            </View>
          )}
        </Row>
        {last?.value != null && (
          <Tag tone={isFailing(last) ? 'warn' : 'neutral'} icon="history">
            {t(isFailing(last) ? 'checklist.lastFailed' : 'checklist.last', { value: answer(last) })}
          </Tag>
        )}
        {!beside && control}
        {!toolsBeside && tools}
        {'taskId' in sink && <ClashAt taskId={sink.taskId} place={item.id} />}
        {wasCorrected(laidOut.item) && (
          <Muted>
            {t('checklist.corrected', {
              values: laidOut.item.replaced?.map(({ value }) => answer({ ...item, value })).join(', ')
            })}
          </Muted>
        )}
        <Comments comments={shownComments} />
        {/* This stays once there is a comment. Going as the comment is saved, it would pull Library from under the tap. */}
        {asksWhy && <Muted>{t(isFailing(laidOut.item) ? 'checklist.askFailing' : 'checklist.askOpen')}</Muted>}
        {detailed && (
          <TypedInput
            id={`${item.id}/comment`}
            label={term('field', 'comment')}
            store={commentStore}
            saved={comment ?? ''}
          />
        )}
        <PhotoStrip photos={shownPhotos} removal={sink.removal} />
        {(needsPhoto || takesPhotos) && (
          <Stack gap="s" style={dense && styles.inLine}>
            {needsPhoto && (
              <View>
                <Tag tone="warn" icon="camera">
                  {t('checklist.photoRequired')}
                </Tag>
              </View>
            )}
            {takesPhotos && (
              <View style={dense && styles.rest}>
                <AddPhotos onPhoto={(photo) => attach(photo, item)} />
              </View>
            )}
          </Stack>
        )}
        {opened && (tapped || item.kind === 'timer' || isNotApplicable(item)) && laidOut.item.value !== null && (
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
  /** The card's own edge shows where the focus is. */
  place: { outlineWidth: 0, outlineStyle: 'solid' },
  dense: { paddingVertical: SPACE.xs, paddingRight: SPACE.s, gap: SPACE.xs },
  control: { width: '36%', minWidth: 240, maxWidth: 360 },
  inLine: { flexDirection: 'row', alignItems: 'center' },
  rest: { flex: 1 },
  moreDense: { marginHorizontal: -SPACE.xs },
  head: { alignItems: 'flex-start' },
  denseLabel: { fontSize: 16, lineHeight: 20, letterSpacing: 0, paddingTop: SPACE.xs },
  label: { fontSize: 17 },
  more: { margin: -SPACE.s, marginLeft: 0 }
});
