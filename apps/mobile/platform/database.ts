import { refuse } from '@ovens/domain';
import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';

type StoreName = 'records' | 'photos';
type Store<Mode extends IDBTransactionMode> = IDBPObjectStore<unknown, [StoreName], StoreName, Mode>;

let opened: Promise<IDBPDatabase> | undefined;

const connection = () =>
  (opened ??= openDB('oven-production', 1, {
    upgrade(db) {
      db.createObjectStore('records');
      db.createObjectStore('photos');
    }
  }));

const isFull = (error: unknown) => (error as Error | null)?.name === 'QuotaExceededError';

/**
 * WebKit drops a page's connection while it is in the background, and does not always say so. All work here is safe
 * to repeat, so after any failure but a full disk it is done once more, on a new connection.
 */
async function connected<T>(work: (db: IDBPDatabase) => Promise<T>, mayRepeat = true): Promise<T> {
  const used = connection();
  try {
    return await work(await used);
  } catch (error) {
    if (isFull(error)) throw error;
    if (opened === used) opened = undefined;
    used.then((db) => db.close()).catch(() => undefined);
    if (mayRepeat) return connected(work, false);
    throw refuse('storage_unavailable', undefined, 507);
  }
}

/** Reads from the browser's storage, for the web twins. */
export const read = <T>(name: StoreName, query: (store: Store<'readonly'>) => Promise<T>) =>
  connected(async (db) => {
    const { store, done } = db.transaction(name);
    const [result] = await Promise.all([query(store), done]);
    return result;
  });

/** Resolves once the change is on disk. */
export const write = (name: StoreName, change: (store: Store<'readwrite'>) => Promise<unknown>[]) =>
  connected(async (db) => {
    const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
    // The requests of a transaction that ran out of room say only that it was aborted.
    await Promise.all([transaction.done, ...change(transaction.store)]).catch((error: unknown) => {
      throw transaction.error ?? error;
    });
  });

export const under = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);
