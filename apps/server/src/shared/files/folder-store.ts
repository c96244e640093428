import { access, constants, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { FileStore } from './file-store';
import { PRIVATE_FILE, PRIVATE_FOLDER } from './private';

export const filesFolderIn = (dataDir: string) => join(dataDir, 'files');
const pathIn = (root: string, key: string) => join(root, key.slice(0, 2), key);
export const filePathIn = (dataDir: string, key: string) => pathIn(filesFolderIn(dataDir), key);

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals renames by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export class FolderStore extends FileStore {
  private constructor(private readonly root: string) {
    super();
  }

  static async open(dataDir: string): Promise<FolderStore> {
    const root = filesFolderIn(dataDir);
    await mkdir(root, { recursive: true, mode: PRIVATE_FOLDER });
    return new FolderStore(root);
  }

  async put(key: string, bytes: Buffer): Promise<void> {
    const path = this.pathOf(key);
    const unfinished = `${path}.part`;
    if (await mkdir(dirname(path), { recursive: true, mode: PRIVATE_FOLDER })) await syncFolder(this.root);
    try {
      await writeFile(unfinished, bytes, { flush: true, mode: PRIVATE_FILE });
      await rename(unfinished, path);
    } catch (error) {
      await rm(unfinished, { force: true });
      throw error;
    }
    await syncFolder(dirname(path));
  }

  get(key: string): Promise<Buffer> {
    return readFile(this.pathOf(key));
  }

  has(key: string): Promise<boolean> {
    return access(this.pathOf(key)).then(
      () => true,
      (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? false : Promise.reject(error))
    );
  }

  remove(key: string): Promise<void> {
    return rm(this.pathOf(key), { force: true });
  }

  check(): Promise<void> {
    return access(this.root, constants.R_OK | constants.W_OK);
  }

  private pathOf(key: string): string {
    return pathIn(this.root, key);
  }
}
