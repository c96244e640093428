import { useQuery } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, Callout, dotted, Row, Stack } from '@/components/common';
import { useEngine, useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { interruptedImages, keepPhoto, pickImages, type KeptPhoto, type PhotoSource } from '@/service/photos';
import { remoteData } from '@/store/session';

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

const INTERRUPTED = { queryKey: ['interrupted'], queryFn: interruptedImages, staleTime: Infinity, gcTime: Infinity };

interface AddPhotosProps {
  /** Called for each photo, once it is safely on the phone. */
  onPhoto(photo: KeptPhoto): Promise<unknown>;
  single?: boolean;
}

/** Camera or library. A file that is refused is named, and the others are kept. */
export function AddPhotos({ onPhoto, single }: AddPhotosProps) {
  const { t, failure } = useWords();
  const { folder } = useLink();
  const engine = useEngine();
  const [denied, setDenied] = useState(false);
  const [problems, setProblems] = useState<string[]>([]);

  const { data: interrupted = [] } = useQuery(INTERRUPTED);

  const keep = async (assets: ImagePickerAsset[]) => {
    setProblems([]);
    for (const asset of assets) {
      await keepPhoto(folder, asset)
        .then((photo) => onPhoto({ ...photo, takenAt: engine.reckonedNow() }))
        .catch((error: unknown) => setProblems((earlier) => [...earlier, failure(error)]));
    }
  };
  const add = (source: PhotoSource) => async () => {
    const picked = await pickImages(source, !single);
    setDenied(picked === null);
    await keep(picked ?? []);
  };
  const recover = () => keep(interrupted).then(() => remoteData.setQueryData(INTERRUPTED.queryKey, []));
  return (
    <Stack gap="s">
      <Row wrap>
        <Button grow icon="camera" label={t('photos.camera')} onPress={add('camera')} />
        <Button grow icon="image-multiple-outline" label={t('photos.library')} onPress={add('library')} />
      </Row>
      {interrupted.length > 0 && <Button icon="image-refresh-outline" label={t('photos.recover')} onPress={recover} />}
      {denied && <CameraDenied body={t('photos.orLibrary')} />}
      {problems.length > 0 && <Callout tone="bad" title={dotted(...problems)} />}
    </Stack>
  );
}
