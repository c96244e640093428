import { reloadAppAsync } from 'expo';
import { useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { Button, Callout, dotted, Row, Stack } from '@/components/common';
import { useAnchors } from '@/components/navigation/anchors';
import { useEngine, useLink } from '@/hooks/useRecords';
import { usePhotoPlace } from '@/hooks/useReturnToPhoto';
import { useWords } from '@/hooks/useWords';
import { images } from '@/platform/images';
import type { PhotoSource, PickedImage } from '@/platform/types';
import { keepPhoto, type KeptPhoto } from '@/service/photos';
import {
  forgetInterruptedPhoto,
  isSamePlace,
  notePlace,
  useInterruptedPhoto,
  whilePicking
} from '@/store/interrupted-photo';

export function CameraDenied({ body }: { body: string }) {
  const { t } = useWords();
  const web = Platform.OS === 'web';
  return (
    <Callout
      tone="warn"
      icon="camera-off-outline"
      title={t('photos.denied')}
      body={`${t(web ? 'photos.enableInBrowser' : 'photos.enableInSettings')} ${body}`}
    >
      {!web && <Button tone="neutral" label={t('photos.openSettings')} onPress={() => Linking.openSettings()} />}
    </Callout>
  );
}

/** Says that Android killed the app while a photo was being added here, and offers the photo if it was found. */
function Interrupted({ itemId, onRecover }: { itemId?: string; onRecover(found: PickedImage[]): Promise<void> }) {
  const { t } = useWords();
  const anchors = useAnchors();
  const found = useInterruptedPhoto((state) => state.found);
  const recover = () => onRecover(found).then(forgetInterruptedPhoto);
  return (
    <View onLayout={() => itemId && anchors.reveal(itemId)}>
      <Callout tone="warn" title={t('photos.interrupted')} body={found.length ? undefined : t('photos.takeAgain')}>
        {found.length > 0 && <Button icon="image-refresh-outline" label={t('photos.recover')} onPress={recover} />}
      </Callout>
    </View>
  );
}

interface AddPhotosProps {
  /** Called for each photo, once it is safely on the phone. */
  onPhoto(photo: KeptPhoto): Promise<unknown>;
  single?: boolean;
  /** The checklist item that the photos are for. */
  itemId?: string;
}

/** Camera or library. A file that is refused is named, and the others are kept. */
export function AddPhotos({ onPhoto, single, itemId }: AddPhotosProps) {
  const { t, failure } = useWords();
  const { folder } = useLink();
  const engine = useEngine();
  const here = usePhotoPlace(itemId);
  const interrupted = useInterruptedPhoto(({ place }) => place !== null && isSamePlace(place, here));
  const [obstacle, setObstacle] = useState<'denied' | 'stuck' | null>(null);
  const [problems, setProblems] = useState<string[]>([]);

  const keep = async (picked: PickedImage[]) => {
    setProblems([]);
    for (const image of picked) {
      await keepPhoto(folder, image)
        .then((photo) => onPhoto({ ...photo, takenAt: engine.reckonedNow() }))
        .catch((error: unknown) => setProblems((earlier) => [...earlier, failure(error)]));
    }
  };
  const add = (source: PhotoSource) => () =>
    whilePicking(engine, here, source, async () => {
      const picked = await images.pick(source, !single);
      if (!Array.isArray(picked)) return setObstacle(picked);
      setObstacle(null);
      await keep(picked);
      if (interrupted && picked.length) forgetInterruptedPhoto();
    });
  const restart = async () => {
    await notePlace(engine, here, 'camera');
    await reloadAppAsync();
  };
  return (
    <Stack gap="s">
      <Row wrap>
        <Button grow icon="camera" label={t('photos.camera')} onPress={add('camera')} />
        <Button grow icon="image-multiple-outline" label={t('photos.library')} onPress={add('library')} />
      </Row>
      {interrupted && <Interrupted itemId={itemId} onRecover={keep} />}
      {obstacle === 'denied' && <CameraDenied body={t('photos.orLibrary')} />}
      {obstacle === 'stuck' && (
        <Callout tone="warn" icon="camera-off-outline" title={t('photos.stuck')} body={t('photos.restartKeeps')}>
          <Button tone="neutral" label={t('photos.restart')} onPress={restart} />
        </Callout>
      )}
      {problems.length > 0 && <Callout tone="bad" title={dotted(...problems)} />}
    </Stack>
  );
}
