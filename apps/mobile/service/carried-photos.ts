// Other people's photos that are kept on the phone, to be seen with no signal.
import { attachmentUrl } from '@ovens/domain';
import { Mutex } from 'async-mutex';
import { photoFiles } from '@/platform/photo-files';
import { api } from './api';

/** They have a folder of their own, because a person's own folder is cleared of all that no edit names. */
const folderBeside = (folder: string) => `${folder}-carried`;
export const carriedPath = (folder: string, id: string) => `${folderBeside(folder)}/${id}.jpg`;

const oneAtATime = new Mutex();

async function removeAllBut(folder: string, ids: readonly string[]): Promise<void> {
  const wanted = new Set(ids.map((id) => carriedPath(folder, id)));
  for (const path of await photoFiles.list(folderBeside(folder))) if (!wanted.has(path)) await photoFiles.remove(path);
}

export const dropCarriedPhotos = (folder: string) => removeAllBut(folder, []);

/** Makes these the photos that are carried. One that cannot be fetched or stored now is left for the next call. */
export const carryPhotos = (folder: string, ids: readonly string[], signal: AbortSignal) =>
  oneAtATime.runExclusive(async () => {
    if (signal.aborted) return;
    await removeAllBut(folder, ids);
    for (const id of ids) {
      const path = carriedPath(folder, id);
      if (signal.aborted || (await photoFiles.exists(path))) continue;
      await api<ArrayBuffer>({ method: 'GET', path: attachmentUrl(id), binary: true })
        .then((bytes) => (signal.aborted ? undefined : photoFiles.write(path, bytes)))
        .catch(() => undefined);
    }
  });
