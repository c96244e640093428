import type { ApiReply, ApiRequest, Instant, Profile } from '@ovens/domain';

/**
 * The device's storage. Writing one key is atomic; writing several need not be. A write that fails with anything but
 * a `Refusal` is taken to have run out of room.
 */
export interface KeyValueStore {
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: string][]>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Photos and signatures on the device, by relative path. */
export interface FileStore {
  exists(path: string): Promise<boolean>;
  remove(path: string): Promise<void>;
}

/** Sends with the user's token and the app's `PROTOCOL`. Any HTTP status resolves; no reply at all rejects, with `NoReply`. */
export type Transport = (request: ApiRequest) => Promise<ApiReply>;

/** With `untrusted`, the phone itself refused the connection, so a better signal will not help. */
export class NoReply extends Error {
  constructor(readonly kind: 'offline' | 'timeout' | 'untrusted') {
    super(kind);
  }
}

/** Other browser tabs on the same storage. */
export interface Siblings {
  /** Runs while no other tab is sending. */
  exclusive<T>(work: () => Promise<T>): Promise<T>;
  announce(keys: string[]): void;
  listen(onAnnounce: (keys: string[]) => void): () => void;
}

export interface Device {
  storage: KeyValueStore;
  files: FileStore;
  transport: Transport;
  siblings?: Siblings;
  /** When it changes the cache is pulled afresh, because the app before may have dropped what it did not know. */
  appVersion?: string;
  newId(): string;
  now(): Instant;
}

/** Cache, queue and drafts belong to one user on one server. */
export interface Owner {
  server: string;
  profile: Profile;
}
