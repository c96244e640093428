import type { Attachment } from '@ovens/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DangerButton, dotted, Fill, Icon, IconButton, Muted, Overlay, Row, Touch } from '@/components/common';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import type { KeptPhoto } from '@/service/photos';
import { Photo } from './Photo';

/** An attachment, or a photo that is still part of a draft. */
export type Shown = Pick<Attachment, 'id'> &
  Partial<Pick<Attachment, 'purpose' | 'pending' | 'later' | 'by' | 'doneAt'>> &
  Pick<KeptPhoto, 'takenAt'> & {
    /** The finding or the check that it is a photo of. */
    shows?: string;
  };

interface StripProps<T> {
  photos: readonly T[];
  /** Gives a way to remove the photo, if it may be removed. */
  removal?(photo: T): (() => Promise<unknown>) | undefined;
}

function Viewer<T extends Shown>({
  photos,
  removal,
  index,
  onShow
}: StripProps<T> & { index: number; onShow(index: number | null): void }) {
  const { t, term, time } = useWords();
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const photo = photos[index];
  if (!photo) return null;
  const remove = removal?.(photo);
  const takenAt = photo.doneAt ?? photo.takenAt;
  const title = t('photos.position', { number: index + 1, total: photos.length });
  const step = (by: number) => () => onShow((index + by + photos.length) % photos.length);
  return (
    <Overlay label={title} onClose={() => onShow(null)}>
      <View style={[styles.viewer, { backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom }]}>
        <Row>
          <Fill style={styles.caption}>
            <Text variant="titleMedium">
              {dotted(title, photo.purpose && photo.purpose !== 'photo' && term('purpose', photo.purpose))}
            </Text>
            {photo.shows && <Text variant="bodyLarge">{photo.shows}</Text>}
            <Muted>
              {dotted(
                photo.by?.name,
                takenAt && time(takenAt),
                photo.later && t('photos.later'),
                photo.pending && t('photos.pending')
              )}
            </Muted>
          </Fill>
          <IconButton icon="close" label={t('common.close')} onPress={() => onShow(null)} />
        </Row>
        <Photo key={photo.id} id={photo.id} style={styles.full} />
        <Row style={styles.controls}>
          <IconButton icon="chevron-left" label={t('photos.previous')} onPress={step(-1)} />
          {remove && (
            <DangerButton
              label={t('photos.remove')}
              title={t('photos.removeTitle')}
              body={t('common.cannotUndo')}
              onConfirm={() => remove().then(() => onShow(null))}
            />
          )}
          <IconButton icon="chevron-right" label={t('photos.next')} onPress={step(1)} />
        </Row>
      </View>
    </Overlay>
  );
}

/** Thumbnails, each with its upload state, that open a full-screen viewer. */
export function PhotoStrip<T extends Shown>({ photos, removal }: StripProps<T>) {
  const { t } = useWords();
  const { colors, tones } = useAppTheme();
  const [index, setIndex] = useState<number | null>(null);
  if (!photos.length) return null;
  return (
    <Row wrap>
      {photos.map(({ id, pending }, position) => {
        const state = pending === undefined ? null : t(pending ? 'photos.pending' : 'photos.uploaded');
        const { strong, onStrong } = tones[pending ? 'warn' : 'good'];
        return (
          <Touch
            key={id}
            aria-label={dotted(t('photos.position', { number: position + 1, total: photos.length }), state)}
            onPress={() => setIndex(position)}
          >
            <Photo thumb id={id} style={[styles.thumb, { backgroundColor: colors.surfaceVariant }]} />
            {state && (
              <View style={[styles.state, { backgroundColor: strong }]}>
                <Icon name={pending ? 'cloud-upload' : 'check'} size={16} color={onStrong} />
              </View>
            )}
          </Touch>
        );
      })}
      {index !== null && <Viewer photos={photos} removal={removal} index={index} onShow={setIndex} />}
    </Row>
  );
}

export const photosOf = (ids: readonly string[]): Shown[] => ids.map((id) => ({ id }));

const styles = StyleSheet.create({
  thumb: { width: 76, height: 76, borderRadius: SPACE.s },
  state: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs, padding: 3, borderRadius: 11 },
  viewer: { flex: 1 },
  caption: { padding: SPACE.m },
  full: { flex: 1, width: '100%' },
  controls: { justifyContent: 'space-between', padding: SPACE.m }
});
