import { chmodSync, statSync } from 'node:fs';

export const [PRIVATE_FILE, PRIVATE_FOLDER] = [0o600, 0o700];
const OTHERS = 0o077;

/** Takes a file or folder that exists away from every other user of the machine. Windows has no such modes. */
export function makePrivate(path: string): void {
  const mode = statSync(path, { throwIfNoEntry: false })?.mode ?? 0;
  if (process.platform === 'win32' || !(mode & OTHERS)) return;
  try {
    chmodSync(path, mode & PRIVATE_FOLDER);
  } catch (error) {
    // Some network shares have no modes, and a backup there is still better than none.
    console.warn(`Other users of this machine can read ${path}: ${(error as Error).message}`);
  }
}
