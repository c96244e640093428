import type { InferType } from 'yup';
import { asksNothingOfOven } from '../checklist';
import { form, group, list, optionalText, REQUIRED, whole } from '../input/fields';
import { parse } from '../input/validate';
import { LIMITS } from '../limits';
import {
  FUELS,
  isSiteStage,
  STAGE_RULES,
  type Fuel,
  type Instant,
  type Person,
  type Template,
  type TemplateItem,
  type TemplateStage
} from '../model';
import { conflict, invalid, refuse } from '../refusal';
import { digestOf, sameName, spellingKey } from '../text';
import { settingsKept, templateItemSchema } from './item';
import { withOwnKeys } from './keys';
import { mergeTemplates, type TemplateContent } from './merge';

const contentFields = {
  name: optionalText(),
  items: list(templateItemSchema, LIMITS.templateItems).required(REQUIRED)
};

/**
 * `was` is what the editor opened. With it, the save is merged with any that a colleague has made since. With only
 * `revision`, the save is refused unless that revision is still in force.
 */
export const templateSchema = form({
  ...contentFields,
  revision: whole(0),
  was: group(contentFields),
  reason: optionalText(LIMITS.paragraph)
});
export type TemplateInput = InferType<typeof templateSchema>;

export interface Variant {
  stage: TemplateStage;
  model?: string | null;
  fuel?: Fuel | null;
}

export const templateIdOf = ({ stage, model, fuel }: Variant) =>
  [stage, fuel ?? 'any', model && digestOf(spellingKey(model)).slice(0, 16)].filter(Boolean).join('-');

/** Model and fuel, else fuel, else model, else the default. Fuel outranks model so that no gas check is missed. */
export function closestTemplate(templates: readonly Template[], { stage, model, fuel }: Variant): Template | undefined {
  // Two models that only look alike can each have a list. An oven then gets the one that is spelled as its own model.
  const modelRank = (own: string) => (spellingKey(own) === spellingKey(model ?? '') ? 2 : 1);
  const rank = (template: Template) => (template.fuel ? 3 : 0) + (template.model ? modelRank(template.model) : 0);
  return templates
    .filter((t) => t.stage === stage && (!t.fuel || t.fuel === fuel) && (!t.model || sameName(t.model, model)))
    .sort((a, b) => rank(b) - rank(a))[0];
}

/** The fuels whose ovens never get this list of a model alone, because their fuel has a list of its own. */
export const fuelsThatMiss = (templates: readonly Template[], variant: Variant): Fuel[] =>
  variant.model && !variant.fuel ? FUELS.filter((fuel) => closestTemplate(templates, { ...variant, fuel })?.fuel) : [];

/** A key that is not given comes from the label, so the same check has the same key in every variant and revision. */
export function keyed(items: TemplateInput['items']): TemplateItem[] {
  const taken = new Set<string>();
  items.forEach(({ key, label }, index) => {
    if (key && taken.has(key))
      throw invalid({ field: `items[${index}].key`, code: 'duplicate_key', params: { label } });
    if (key) taken.add(key);
  });
  return items.map((item) => {
    const base = digestOf(spellingKey(item.label)).slice(0, 8);
    let key = item.key ?? base;
    for (let copy = 2; !item.key && taken.has(key); copy++) key = `${base}-${copy}`;
    taken.add(key);
    return { ...settingsKept(item), key };
  });
}

/** The next revision of a variant. `previous` is its last one, even if the variant has been deleted since. */
export function reviseTemplate(
  previous: Template | undefined,
  variant: Variant,
  { name, items }: Pick<TemplateInput, 'name' | 'items'>,
  now: Instant
): Template {
  const { stage, model = null, fuel = null } = variant;
  if (stage !== 'inspection' && STAGE_RULES[stage].needsRequiredItem && !items.some((item) => item.required)) {
    throw invalid({ field: 'items', code: 'needs_required_item', params: { stage } });
  }
  const misplaced = isSiteStage(stage) ? -1 : items.findIndex(({ aboutSite }) => aboutSite);
  if (misplaced >= 0) {
    const params = { label: items[misplaced]?.label ?? '', stage };
    throw invalid({ field: `items[${misplaced}].aboutSite`, code: 'no_site_in_stage', params });
  }
  if (asksNothingOfOven(items)) throw invalid({ field: 'items', code: 'needs_oven_item' });
  return {
    id: templateIdOf(variant),
    stage,
    model,
    fuel,
    name: name ?? previous?.name ?? [stage, model, fuel].filter(Boolean).join(', '),
    revision: (previous?.revision ?? 0) + 1,
    starter: false,
    items: keyed(items),
    updatedAt: now
  };
}

/** A variant's last revision, and who saved it. It is not `live` if the variant has been deleted since. */
export interface LastRevision {
  template: Template;
  live: boolean;
  changedBy: Person;
}

function mergedRevision(last: LastRevision | undefined, variant: Variant, input: TemplateInput, now: Instant) {
  if (!last?.live) return reviseTemplate(last?.template, variant, input, now);
  const { template: current, changedBy } = last;
  if (!input.was) {
    if ((input.revision ?? current.revision) !== current.revision) throw conflict(changedBy, { current });
    return reviseTemplate(current, variant, input, now);
  }
  const was: TemplateContent = { name: input.was.name ?? current.name, items: keyed(input.was.items) };
  const mine = { name: input.name ?? was.name, items: keyed(input.items) };
  const { content, clashes } = mergeTemplates({ was, mine, theirs: current });
  if (clashes.length) throw conflict(changedBy, { current, clashes });
  // Two sound changes can make an unsound whole, such as one admin's minimum above the other's maximum.
  return reviseTemplate(current, variant, parse(templateSchema, content), now);
}

/** The revision that an admin's save makes. It never writes over what a colleague saved after the editor opened. */
export const saveOver = (
  last: LastRevision | undefined,
  variant: Variant,
  input: TemplateInput,
  { now, templates }: { now: Instant; templates: readonly Template[] }
): Template => withOwnKeys(mergedRevision(last, variant, input, now), templates);

export function assertDeletable({ model, fuel }: Variant): void {
  if (!model && !fuel) throw refuse('default_template');
}
