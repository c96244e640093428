import type { Task } from '@ovens/domain';
import { attachIntent, type Filing } from '@ovens/sync';
import { useField } from 'formik';
import { useEffect, useRef } from 'react';
import { useIsDraft } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { photoFiles } from '@/platform/photo-files';
import type { KeptPhoto } from '@/service/photos';
import { AddPhotos } from './AddPhotos';
import { PhotoStrip } from './PhotoStrip';

export { attachIntent, type Filing };

/** The uploads that a draft needs. Those that an interrupted submit has already queued are left out. */
export const attachIntents = (task: Task, photos: readonly (KeptPhoto & Filing)[]) =>
  photos
    .filter(({ id }) => !task.attachments.some((photo) => photo.id === id))
    .map((photo) => attachIntent(task, photo));

/** A form's `onDiscard`, for one whose `PhotosField` is named `photos`. */
export const discardPhotos = ({ photos = [] }: { photos?: KeptPhoto[] }) =>
  Promise.all(photos.map(({ path }) => photoFiles.remove(path)));

/** Photos that are part of a form, and go nowhere until it is submitted. */
export function PhotosField({ name }: { name: string }) {
  const [{ value }, , { setValue }] = useField<KeptPhoto[]>(name);
  useIsDraft(name, useWords().term('purpose', 'photo'));
  const latest = useRef(value);
  useEffect(() => void (latest.current = value), [value]);
  const change = (photos: KeptPhoto[]) => setValue((latest.current = photos));
  const remove = (photo: KeptPhoto) => () =>
    change(value.filter((other) => other !== photo)).then(() => photoFiles.remove(photo.path));
  return (
    <>
      <PhotoStrip photos={value} removal={remove} />
      <AddPhotos onPhoto={(photo) => change([...latest.current, photo])} />
    </>
  );
}
