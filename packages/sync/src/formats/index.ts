import type { Replica } from '../replica';
import { hasFormat1Edits, upgradeFormat1 } from './upgrade-1';

export { shelvesOfFormat1, clearShelfOfFormat1 } from './abandoned-1';

/** The version of everything stored under a shelf. Raise it only together with a migration. */
export const FORMAT = 2;

export class NewerFormat extends Error {}

/** Brings what an earlier release stored up to `FORMAT`. It refuses a later release's, rather than misread it. */
export async function migrate(replica: Replica): Promise<void> {
  const { shelf, device } = replica;
  const format = await shelf.get<number>('format');
  if (format === undefined) return shelf.set('format', FORMAT);
  if (format > FORMAT) throw new NewerFormat();
  // A browser tab of 1.0.0 that was still open may have queued more since the last migration.
  if (format === FORMAT && !(await hasFormat1Edits(shelf))) return;

  const upgrade = async () => {
    await upgradeFormat1(replica);
    await shelf.set('format', FORMAT);
  };
  // An update reloads every tab at once. Without the lock, one could write an edit again that another has already sent.
  await (device.siblings ? device.siblings.exclusive(upgrade) : upgrade());
}
