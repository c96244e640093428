import {
  executeMaintenance,
  executeRecipe,
  isMaintenanceCommand,
  notFound,
  type Actor,
  type Change,
  type Context,
  type Instant,
  type MaintenanceCommand,
  type RecipeCommand,
  type Records
} from '@ovens/domain';
import { findEntry, saveEntry } from '../maintenance/maintenance.repository';
import { findRecipe, saveRecipe } from '../recipes/recipes.repository';
import type { Write } from '../shared/database/database';
import type { Db, Stored } from '../shared/database/schema';
import { findUnit } from '../units/units.repository';
import { contextFor } from './context';
import type { Target } from './target';

type LibraryCommand = MaintenanceCommand | RecipeCommand;

interface Shelf<K extends 'maintenance' | 'recipe'> {
  kind: K;
  find(db: Db, id: string): Promise<Stored<Records[K]> | null>;
  execute(record: Records[K] | null, context: Context): Records[K] | null;
  save(write: Write, id: string, record: Records[K] | null): Promise<void>;
}

async function targetOn<K extends 'maintenance' | 'recipe'>(
  shelf: Shelf<K>,
  write: Write,
  actor: Actor,
  command: LibraryCommand,
  now: Instant
): Promise<Target> {
  const { db } = write;
  const { id, body } = command;
  const before = await shelf.find(db, id);
  const replyWith = (record: Records[K] | null, seq: number) => ({
    result: () => record ?? { id },
    changes: async () => [{ kind: shelf.kind, id, seq, record } as Change]
  });

  return {
    file: null,
    async apply() {
      const record = shelf.execute(before?.record ?? null, await contextFor(db, actor, now, false, command));
      if ('unitId' in body && body.unitId && !(await findUnit(db, body.unitId))) throw notFound();
      await shelf.save(write, id, record);
      return { versions: record ? { [id]: record.version } : {}, ...replyWith(record, write.seq()) };
    },
    current: () => replyWith(before?.record ?? null, before?.seq ?? write.seq())
  };
}

export function libraryTarget(write: Write, actor: Actor, command: LibraryCommand, now: Instant): Promise<Target> {
  if (isMaintenanceCommand(command)) {
    const shelf: Shelf<'maintenance'> = {
      kind: 'maintenance',
      find: findEntry,
      execute: (entry, context) => executeMaintenance(entry, command, context),
      save: saveEntry
    };
    return targetOn(shelf, write, actor, command, now);
  }
  const shelf: Shelf<'recipe'> = {
    kind: 'recipe',
    find: findRecipe,
    execute: (recipe, context) => executeRecipe(recipe, command, context),
    save: saveRecipe
  };
  return targetOn(shelf, write, actor, command, now);
}
