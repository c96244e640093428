// Android may kill the app while the camera is in front. A note, among the person's own drafts, says where they were.
import type { SyncEngine } from '@ovens/sync';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { images } from '@/platform/images';
import type { PhotoSource, PickedImage } from '@/platform/types';

const NOTE = 'picking-photo';

export interface PhotoPlace {
  pathname: string;
  params: Record<string, string | string[]>;
  itemId?: string;
}

/** Beside a list, `open` names the record. */
export const isSamePlace = (a: PhotoPlace, b: PhotoPlace) =>
  a.pathname === b.pathname && a.params.open === b.params.open && a.itemId === b.itemId;

interface Note extends PhotoPlace {
  source: PhotoSource;
  since: number;
}

/** `found` is what the picker gave while the app was dead, which may be nothing. */
export const useInterruptedPhoto = create<{ place: PhotoPlace | null; found: PickedImage[] }>(() => ({
  place: null,
  found: []
}));

export const forgetInterruptedPhoto = () => useInterruptedPhoto.setState({ place: null, found: [] });

/** A note that cannot be stored must not keep the camera shut. */
const store = (engine: SyncEngine, note?: Note) => engine.drafts.set(NOTE, note).catch(() => undefined);

export const notePlace = (engine: SyncEngine, place: PhotoPlace, source: PhotoSource) =>
  store(engine, { ...place, source, since: Date.now() });

/** Runs work that opens the picker. Elsewhere than on Android it starts at once, as a browser's picker must. */
export async function whilePicking(
  engine: SyncEngine,
  place: PhotoPlace,
  source: PhotoSource,
  work: () => Promise<void>
): Promise<void> {
  if (Platform.OS !== 'android') return work();
  await notePlace(engine, place, source);
  await work().finally(() => store(engine));
}

/** Resolves with where the person was, if the app last stopped while they were picking. It does so once. */
export async function takeInterruptedPhoto(engine: SyncEngine): Promise<PhotoPlace | null> {
  forgetInterruptedPhoto();
  const note = engine.drafts.get<Note>(NOTE);
  if (!note) return null;
  const { source, since, ...place } = note;
  const [found] = await Promise.all([images.interrupted(source, since), store(engine)]);
  useInterruptedPhoto.setState({ place, found });
  return place;
}
