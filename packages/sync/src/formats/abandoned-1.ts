// 1.0.0 did not note who had left a device. Their storage is migrated only when they sign in again.
import type { Colleague, Profile } from '@ovens/domain';
import type { KeyValueStore } from '../ports';
import { namespaceOf, Shelf } from '../shelf';
import { markIncomplete } from './cache-1';
import { KEYS_1 } from './format-1';

export interface ShelfOfFormat1 {
  namespace: string;
  /** Null for a dealer, or for another server's user, whom nothing in their storage names. */
  name: Profile['name'] | null;
  unsent: number;
}

/** Each person's storage on this device that is still as 1.0.0 left it. */
export async function shelvesOfFormat1(storage: KeyValueStore, server: string): Promise<ShelfOfFormat1[]> {
  const namespaces = (await storage.keys('')).flatMap((key) => /^(\w+)\/format$/.exec(key)?.[1] ?? []);
  const found: ShelfOfFormat1[] = [];
  for (const namespace of namespaces) {
    const shelf = new Shelf({ storage }, namespace);
    if ((await shelf.get<number>('format')) !== 1) continue;
    const colleagues = [...(await shelf.all<{ record: Colleague }>('cache/colleague/')).values()];
    const owner = colleagues.find(({ record }) => namespaceOf({ server, profile: record }) === namespace);
    found.push({ namespace, name: owner?.record.name ?? null, unsent: (await shelf.keys(KEYS_1.edit)).length });
  }
  return found;
}

/** Removes the sent log, and every record but those that the migration of its edits and drafts will need. */
export async function clearShelfOfFormat1(storage: KeyValueStore, namespace: string): Promise<void> {
  const shelf = new Shelf({ storage }, namespace);
  const work = JSON.stringify([...(await shelf.all(KEYS_1.edit)), ...(await shelf.all('draft/'))]);
  const isNeeded = (key: string) => {
    const [, kind, id = ''] = key.split(/[/~]/);
    return kind === 'colleague' || kind === 'template' || work.includes(id);
  };
  const records = [...(await shelf.keys('lazy/')), ...(await shelf.keys('cache/'))];
  await markIncomplete(shelf);
  await shelf.remove([...records.filter((key) => !isNeeded(key)), ...(await shelf.keys(KEYS_1.delivered))]);
}
