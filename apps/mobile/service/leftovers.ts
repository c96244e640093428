import { namespaceOf, NoReply, type Owner, type SyncEngine } from '@ovens/sync';
import { photoFiles } from '@/platform/photo-files';
import { storage } from '@/platform/storage';
import { dropCarriedPhotos } from './carried-photos';
import { openEngine } from './link';

/** Deletes a person's photos, but for those that an unsent edit or a draft of theirs names. */
export async function removeUnusedPhotos(namespace: string): Promise<void> {
  const kept = await storage.entries(`${namespace}/`);
  for (const path of await photoFiles.list(namespace)) {
    if (!kept.some(([, value]) => value.includes(path))) await photoFiles.remove(path);
  }
}

/**
 * Leaves nothing of a person on the device but their unsent edits, their drafts and the photos of those.
 * @param running their engine, if it is still open.
 */
export async function clearLeftovers(owner: Owner, running?: SyncEngine): Promise<void> {
  const engine = running ?? (await openEngine(owner, () => Promise.reject(new NoReply('offline'))));
  await engine.keepOnlyUnsent().finally(() => running ?? engine.close());
  await removeUnusedPhotos(namespaceOf(owner));
  await dropCarriedPhotos(namespaceOf(owner));
}
