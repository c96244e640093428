import 'fake-indexeddb/auto';
import { forceCloseDatabase } from 'fake-indexeddb';
import { documents } from '@/platform/documents.web';
import { read, write } from '@/platform/database';
import { useReadyDocument } from '@/store/ready-document';

afterEach(() => jest.restoreAllMocks());

describe('IndexedDB', () => {
  const put = (value) => write('records', (store) => [store.put(value, 'key')]);
  const get = () => read('records', (store) => store.get('key'));
  const failure = (name) => () => {
    throw new DOMException('Connection to Indexed Database server lost', name);
  };

  it('reads and saves after WebKit has closed the connection', async () => {
    const transaction = jest.spyOn(IDBDatabase.prototype, 'transaction');
    const close = () => forceCloseDatabase(transaction.mock.contexts.at(-1));
    await put('before');
    close();
    await put('after');
    close();
    expect(await get()).toBe('after');
    expect(new Set(transaction.mock.contexts).size).toBe(3);
  });

  it('repeats a write that was aborted on its way', async () => {
    const { put: realPut } = IDBObjectStore.prototype;
    jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementationOnce(function (...args) {
      const request = realPut.apply(this, args);
      this.transaction.abort();
      return request;
    });
    await put('repeated');
    expect(await get()).toBe('repeated');
  });

  it('does not call a lost connection a full disk, and works again once it can open', async () => {
    await put('kept');
    jest.spyOn(IDBDatabase.prototype, 'transaction').mockImplementation(failure('UnknownError'));
    await expect(put('lost')).rejects.toMatchObject({ body: { code: 'storage_unavailable' } });
    jest.restoreAllMocks();
    expect(await get()).toBe('kept');
  });

  it('passes a full disk on, so that the cache can make room', async () => {
    const transaction = jest.spyOn(IDBDatabase.prototype, 'transaction');
    transaction.mockImplementationOnce(failure('QuotaExceededError'));
    await expect(put('large')).rejects.toMatchObject({ name: 'QuotaExceededError' });
  });
});

describe('a document in an app on an iPhone’s home screen', () => {
  const share = jest.fn();
  const sharePdf = () => documents.share('SN-1.pdf', 'application/pdf', new ArrayBuffer(4));
  const sharedNames = () => share.mock.calls.map(([{ files }]) => files[0].name);
  beforeEach(() => {
    share.mockReset().mockResolvedValue(undefined);
    globalThis.navigator = { standalone: true, canShare: () => true, share };
    useReadyDocument.setState({ ready: null });
  });

  it('goes to the share sheet, which the person may close', async () => {
    share.mockRejectedValueOnce(new DOMException('Closed', 'AbortError'));
    await sharePdf();
    expect([sharedNames(), useReadyDocument.getState().ready]).toEqual([['SN-1.pdf'], null]);
  });

  it('waits for a new tap if the first is too long ago', async () => {
    share.mockRejectedValueOnce(new DOMException('No user gesture', 'NotAllowedError'));
    await sharePdf();
    await useReadyDocument.getState().ready.share();
    expect(sharedNames()).toEqual(['SN-1.pdf', 'SN-1.pdf']);
  });
});

it('updates a bench tablet that nobody has touched for four hours, and never one that is in use', async () => {
  jest.useFakeTimers();
  const HOUR = 3_600_000;
  const registration = { waiting: null, addEventListener() {}, update: async () => {} };
  const found = async () => registration;
  const listeners = {};
  globalThis.navigator = { serviceWorker: { addEventListener() {}, register: found, getRegistration: found } };
  globalThis.document = { hidden: false, addEventListener: (event, listener) => (listeners[event] = listener) };
  jest.replaceProperty(globalThis, '__DEV__', false);
  jest.requireActual('@/platform/updates.web').updates.watch(() => {});
  await jest.advanceTimersByTimeAsync(3 * HOUR);

  registration.waiting = { postMessage: jest.fn() };
  listeners.pointerdown();
  await jest.advanceTimersByTimeAsync(3 * HOUR);
  expect(registration.waiting.postMessage).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(registration.waiting.postMessage).toHaveBeenCalledWith({ type: 'SKIP_WAITING' });
  jest.useRealTimers();
});
