import {
  addressNotice,
  canSeeUnit,
  patchBetween,
  recipeWithModel,
  sameName,
  STAGES,
  taskIdOf,
  type Context,
  type Effects,
  type TaskPatch,
  type UnitFile
} from '@ovens/domain';
import type { Call } from './route';

export function contextOf({ store, actor, file }: Call): Context {
  const settings = store.get('settings', 'settings');
  if (!settings) throw new Error('The factory has no settings');
  return {
    actor,
    now: store.now(),
    templates: store.list('template'),
    formerTemplates: store.revisions.map(({ template }) => template).reverse(),
    hasHadFuel: (model) => store.list('unit').some((unit) => unit.fuel && sameName(unit.model, model)),
    settings,
    instruments: store.list('instrument'),
    colleague: (id) => store.get('colleague', id) ?? undefined,
    formerAccess: actor.formerAccess,
    // The fake has no pixels to look at: a file is blank if its name says so.
    inked: !file?.name.includes('blank')
  };
}

/** Saves what the rulebook did to one unit. Gives a patch for each task whose change can be told as one. */
export function saveEffects(call: Call, unitId: string, before: UnitFile | null, effects: Effects) {
  const { store, actor } = call;
  const { file, events, notices } = effects;
  const unitChanged = file?.unit !== before?.unit;
  if (unitChanged) {
    const dealerIds = [...(store.row('unit', unitId)?.dealerIds ?? []), file?.unit.dealerId ?? null];
    store.put('unit', unitId, file?.unit ?? null, { dealerIds });
    store.withdrawNotifications((reader, about) => about === unitId && !(file && canSeeUnit(reader, file.unit)));
  }

  const patches: TaskPatch[] = [];
  const changedStages = STAGES.filter((stage) => file?.tasks[stage] !== before?.tasks[stage]);
  for (const stage of changedStages) {
    const [id, was, task] = [taskIdOf(unitId, stage), before?.tasks[stage], file?.tasks[stage]];
    const after = store.row('task', id)?.seq ?? 0;
    store.put('task', id, task ?? null);
    const patch = was && task && patchBetween(was, task, { seq: store.seq, after });
    if (!patch) continue;
    patches.push(patch);
    if (!unitChanged && changedStages.length === 1) for (const tell of store.patchListeners) tell(patch, task);
  }

  for (const kind of file ? [] : (['maintenance', 'recipe'] as const)) {
    for (const record of store.list(kind)) if (record.unitId === unitId) store.put(kind, record.id, null);
  }
  if (before && file && before.unit.model !== file.unit.model) {
    for (const recipe of store.list('recipe').filter((own) => own.unitId === unitId)) {
      store.put('recipe', recipe.id, recipeWithModel(recipe, file.unit.model, contextOf(call)));
    }
  }
  store.history.push(...events);
  for (const notice of notices) {
    for (const reader of store.accounts.values()) {
      const notification = reader.active && addressNotice(notice, actor, reader, store.newId(), store.now());
      if (notification) store.put('notification', notification.id, notification, { ownerId: reader.id });
    }
  }
  return patches;
}
