import type { Shelf } from '../shelf';

/** The version of everything stored under a shelf. Raise it only together with a migration. */
export const FORMAT = 2;

export class NewerFormat extends Error {}

/** Brings what an earlier release stored up to `FORMAT`. It refuses a later release's, rather than misread it. */
export async function migrate(shelf: Shelf): Promise<void> {
  const format = await shelf.get<number>('format');
  if (format !== undefined && format > FORMAT) throw new NewerFormat();
  if (format === undefined) await shelf.set('format', FORMAT);
}
