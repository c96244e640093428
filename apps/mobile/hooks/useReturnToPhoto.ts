import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { takeInterruptedPhoto, type PhotoPlace } from '@/store/interrupted-photo';
import { toast } from '@/store/toast';
import { useEngine } from './useRecords';
import { useWords } from './useWords';

/** Where the person is now. A parameter that is part of the path is left out, since the router refuses it twice. */
export function usePhotoPlace(itemId?: string): PhotoPlace {
  const segments: string[] = useSegments();
  const params = Object.entries(useGlobalSearchParams()).filter(([name]) => !segments.includes(`[${name}]`));
  return { pathname: usePathname(), params: Object.fromEntries(params), itemId };
}

/** Takes the person back to where they were adding a photo when Android killed the app. */
export function useReturnToPhoto(): void {
  const engine = useEngine();
  const { t } = useWords();
  const returnTo = useEffectEvent((place: PhotoPlace | null) => {
    if (!place) return;
    router.navigate({ pathname: place.pathname, params: place.params });
    // The place may be in a sheet that is now closed, where its own notice is not in view.
    toast(t('photos.interrupted'));
  });
  useEffect(() => void takeInterruptedPhoto(engine).then(returnTo).catch(console.warn), [engine]);
}
