import {
  isAmiss,
  isFailing,
  isNotApplicable,
  lacksPhoto,
  ownComment,
  wasCorrected,
  type ChecklistItem,
  type Person
} from '@ovens/domain';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconButton, Muted, Stack, Tag } from '@/components/common';
import { TypedInput } from '@/components/form';
import { AnswerTools } from '@/components/instruments/AnswerTools';
import { Place, useIsCurrent } from '@/components/navigation';
import { AddPhotos, PhotoStrip } from '@/components/photos';
import { ClashAt } from '@/components/sync';
import { SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { useInterruptedPhoto } from '@/store/interrupted-photo';
import { ColleagueLine } from './ColleagueLine';
import { Comments } from './Comments';
import { ITEM_VIEWS } from './kinds';
import { Question } from './Question';
import type { AnswerProps, ItemPhoto } from './types';
import { useItemTyping } from './typing-stores';

interface ItemRowProps extends AnswerProps {
  /** The same check in the last attempt. */
  last?: ChecklistItem;
  photos: readonly ItemPhoto[];
}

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
  const { Control, tapped, control: controlSize } = ITEM_VIEWS[item.kind];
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
  const photoInterrupted = useInterruptedPhoto(({ place }) => place?.itemId === item.id);
  const detailed = attach && (opened || photoInterrupted || asksWhy || comment !== undefined);
  const edge = isAmiss(item)
    ? tones[isFailing(item) ? 'bad' : 'warn'].strong
    : isCurrent
      ? colors.primary
      : 'transparent';
  const tools = <AnswerTools item={item} sink={sink} dense={dense} moveOn={moveOn} />;
  const toolsFirst = dense && item.use === 'part';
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
        <View style={dense ? styles.beside : styles.under}>
          <View style={dense ? styles.questionBeside : styles.question}>
            <Question item={item} last={last} dense={dense}>
              {'taskId' in sink && <ColleagueLine item={item} comments={newComments} photos={newPhotos} />}
            </Question>
          </View>
          {toolsFirst && tools}
          <View style={dense && styles[controlSize]}>
            <Control item={item} sink={sink} dense={dense} moveOn={moveOn} />
          </View>
          {!toolsFirst && tools}
          {attach && (
            <View style={dense ? styles.moreDense : styles.more}>
              <IconButton
                icon={unread ? 'chevron-down' : 'camera-plus-outline'}
                label={t(unread ? 'checklist.showNew' : 'checklist.addDetail')}
                onPress={toggle}
              />
            </View>
          )}
        </View>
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
        {(needsPhoto || takesPhotos || shownPhotos.length > 0) && (
          <View style={dense ? styles.beside : styles.under}>
            {(needsPhoto || shownPhotos.length > 0) && (
              <Stack gap="s" style={dense && styles.photosBeside}>
                <PhotoStrip photos={shownPhotos} removal={sink.removal} />
                {needsPhoto && (
                  <Tag tone="warn" icon="camera">
                    {t('checklist.photoRequired')}
                  </Tag>
                )}
              </Stack>
            )}
            {takesPhotos && (
              <View style={dense && styles.slim}>
                <AddPhotos itemId={item.id} onPhoto={(photo) => attach(photo, item)} />
              </View>
            )}
          </View>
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
  dense: { paddingVertical: 2, paddingRight: SPACE.s, gap: SPACE.xs },
  under: { gap: SPACE.s },
  beside: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    rowGap: SPACE.xs,
    columnGap: SPACE.m,
    paddingRight: TARGET.least
  },
  question: { paddingRight: TARGET.least },
  // The question takes what is left of its line. A broad control grows only once it has a line of its own.
  questionBeside: { flexGrow: 1000, flexBasis: 110 },
  photosBeside: { flexGrow: 1, flexBasis: 160, alignSelf: 'center' },
  slim: { width: '42%', minWidth: 264, maxWidth: 380 },
  broad: { width: '58%', minWidth: 360, flexGrow: 1 },
  more: { position: 'absolute', top: -SPACE.s, right: -SPACE.s },
  moreDense: { position: 'absolute', top: 0, right: -SPACE.xs }
});
