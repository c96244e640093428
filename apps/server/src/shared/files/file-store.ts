/** Photos and signatures. A key is used once and its bytes never change. */
export abstract class FileStore {
  /** Settles once the bytes would outlive a crash. */
  abstract put(key: string, bytes: Buffer): Promise<void>;
  abstract get(key: string): Promise<Buffer>;
  abstract has(key: string): Promise<boolean>;
  abstract remove(key: string): Promise<void>;
  /** Throws unless the store can be used. */
  abstract check(): Promise<void>;
}
