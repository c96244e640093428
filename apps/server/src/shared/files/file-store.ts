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

/** Whether `get` failed because the store does not have the file, rather than because the store is away. */
export function isLostFile(error: unknown): boolean {
  const { code, cause } = error as NodeJS.ErrnoException;
  return code === 'ENOENT' || (cause instanceof Object && 'name' in cause && cause.name === 'NoSuchKey');
}
