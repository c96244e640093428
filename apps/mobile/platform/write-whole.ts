import { refuse } from '@ovens/domain';
import type { File } from 'expo-file-system';

/** On Android, a write of bytes to a disk that fills up stops short and reports nothing. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  if (file.size === bytes.length) return;
  file.delete();
  throw refuse('storage_full', undefined, 507);
}
