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
import { findEntry, saveEntry } from '../store/maintenance.repository';
import { findRecipe, saveRecipe } from '../store/recipes.repository';
import type { Write } from '../shared/database/database';
import type { Db, Stored } from '../shared/database/schema';
import { findUnit } from '../store/units.repository';
import { contextFor } from './context';
import type { Target } from './target';

type LibraryCommand = MaintenanceCommand | RecipeCommand;

interface LibraryTable<K extends 'maintenance' | 'recipe'> {
  kind: K;
  find(db: Db, id: string): Promise<Stored<Records[K]> | null>;
  execute(record: Records[K] | null, context: Context): Records[K] | null;
  save(write: Write, id: string, record: Records[K] | null): Promise<void>;
}

async function targetOn<K extends 'maintenance' | 'recipe'>(
  table: LibraryTable<K>,
  write: Write,
  actor: Actor,
  command: LibraryCommand,
  now: Instant
): Promise<Target> {
  const { db } = write;
  const { id, body } = command;
  const before = await table.find(db, id);
  const replyWith = (record: Records[K] | null, seq: number) => ({
    result: () => record ?? { id },
    changes: async () => [{ kind: table.kind, id, seq, record } as Change]
  });

  return {
    file: null,
    async apply() {
      const record = table.execute(before?.record ?? null, await contextFor(db, actor, now, false, command));
      if ('unitId' in body && body.unitId && !(await findUnit(db, body.unitId))) throw notFound();
      await table.save(write, id, record);
      return { versions: record ? { [id]: record.version } : {}, ...replyWith(record, write.seq()) };
    },
    current: () => replyWith(before?.record ?? null, before?.seq ?? write.seq())
  };
}

export function libraryTarget(write: Write, actor: Actor, command: LibraryCommand, now: Instant): Promise<Target> {
  if (isMaintenanceCommand(command)) {
    const table: LibraryTable<'maintenance'> = {
      kind: 'maintenance',
      find: findEntry,
      execute: (entry, context) => executeMaintenance(entry, command, context),
      save: saveEntry
    };
    return targetOn(table, write, actor, command, now);
  }
  const table: LibraryTable<'recipe'> = {
    kind: 'recipe',
    find: findRecipe,
    execute: (recipe, context) => executeRecipe(recipe, command, context),
    save: saveRecipe
  };
  return targetOn(table, write, actor, command, now);
}
