import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';

type StoreName = 'records' | 'photos';
let opened: Promise<IDBPDatabase> | undefined;

/** The browser's storage, for the web twins. */
export const database = () =>
  (opened ??= openDB('oven-production', 1, {
    upgrade(db) {
      db.createObjectStore('records');
      db.createObjectStore('photos');
    }
  }));

/** Resolves once the change is on disk. */
export async function write(
  name: StoreName,
  change: (store: IDBPObjectStore<unknown, [StoreName], StoreName, 'readwrite'>) => Promise<unknown>[]
): Promise<void> {
  const transaction = (await database()).transaction(name, 'readwrite', { durability: 'strict' });
  await Promise.all([...change(transaction.store), transaction.done]);
}

export const under = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);
