import {
  executeMaintenance,
  executeRecipe,
  isMaintenanceCommand,
  notFound,
  unitIdOfRecipe,
  type Actor,
  type Context,
  type Instant,
  type LibraryOutcome,
  type MaintenanceCommand,
  type MaintenanceEntry,
  type PlainChange,
  type Recipe,
  type RecipeCommand
} from '@ovens/domain';
import { findEntry, saveEntry } from '../store/maintenance.repository';
import { findRecipe, saveRecipe } from '../store/recipes.repository';
import type { Write } from '../shared/database/database';
import type { Db, Stored } from '../shared/database/schema';
import { findUnit } from '../store/units.repository';
import { leanContext } from './context';
import type { Target } from './target';

type LibraryCommand = MaintenanceCommand | RecipeCommand;

interface LibraryTable<T> {
  find(db: Db, id: string): Promise<Stored<T> | null>;
  execute(record: T | null, context: Context): LibraryOutcome<T> | Promise<LibraryOutcome<T>>;
  save(write: Write, id: string, record: T | null): Promise<void>;
  changeOf(id: string, seq: number, record: T | null): PlainChange;
}

async function targetOn<T extends object>(
  table: LibraryTable<T>,
  write: Write,
  actor: Actor,
  command: LibraryCommand,
  now: Instant
): Promise<Target> {
  const { db } = write;
  const { id, body } = command;
  const before = await table.find(db, id);
  const standing = async () => {
    const { seq = write.seq(), record = null } = (await table.find(db, id)) ?? {};
    return [table.changeOf(id, seq, record)];
  };

  return {
    file: null,
    async apply() {
      const context = await leanContext(db, actor, now, command);
      const { record, declined } = await table.execute(before?.record ?? null, context);
      if ('unitId' in body && body.unitId && !(await findUnit(db, body.unitId))) throw notFound();
      if (record !== before?.record) await table.save(write, id, record);
      return {
        refusal: declined,
        applied: true,
        result: () => record ?? { id },
        touched: async () => ({ changes: await standing() })
      };
    },
    // Recipes and maintenance entries hold no bad news, so a refusal leaves nothing behind.
    refuse: async () => {},
    result: () => before?.record ?? { id },
    standing
  };
}

export function libraryTarget(write: Write, actor: Actor, command: LibraryCommand, now: Instant): Promise<Target> {
  if (isMaintenanceCommand(command)) {
    const table: LibraryTable<MaintenanceEntry> = {
      find: findEntry,
      execute: (entry, context) => executeMaintenance(entry, command, context),
      save: saveEntry,
      changeOf: (id, seq, record) => ({ kind: 'maintenance', id, seq, record })
    };
    return targetOn(table, write, actor, command, now);
  }
  const table: LibraryTable<Recipe> = {
    find: findRecipe,
    async execute(recipe, context) {
      const unitId = unitIdOfRecipe(recipe, command);
      const unit = unitId ? await findUnit(write.db, unitId) : null;
      return executeRecipe(recipe, command, { ...context, unit: () => unit });
    },
    save: saveRecipe,
    changeOf: (id, seq, record) => ({ kind: 'recipe', id, seq, record })
  };
  return targetOn(table, write, actor, command, now);
}
