import type { InferType, TestContext } from 'yup';
import { canBeAboutSite, ITEM_KIND_RULES, KIND_SETTINGS, NOT_APPLICABLE, type KindSetting } from '../checklist';
import {
  because,
  choice,
  decimal,
  flag,
  form,
  id,
  list,
  optionalChoice,
  optionalText,
  REQUIRED,
  requiredText,
  whole
} from '../input/fields';
import { LIMITS } from '../limits';
import type { Reason } from '../messages';
import {
  ITEM_KINDS,
  ITEM_USES,
  isSiteStage,
  STAGE_RULES,
  PHOTO_RULES,
  type ItemKind,
  type ItemUse,
  type TemplateItem,
  type TemplateStage
} from '../model';
import { sameName } from '../text';

export const takesSetting = (kind: ItemKind, setting: KindSetting) => ITEM_KIND_RULES[kind].settings.includes(setting);

/** The special uses that an item of this kind can have in this stage. */
export function usesOf(stage: TemplateStage, kind: ItemKind): ItemUse[] {
  if (stage === 'inspection') return kind === 'bool' ? ['damage', 'order'] : [];
  if (stage === 'crating' && kind === 'number') return ['pieces'];
  if (kind !== 'text') return [];
  if (STAGE_RULES[stage].testsTheOven) return ['instruments', 'part'];
  return isSiteStage(stage) ? ['instruments', 'part', 'trained'] : ['part'];
}

/** An item as it was sent. Its other fields are checked at the same time, and may be anything. */
type Sent = Partial<Record<keyof TemplateItem, unknown>>;

/** Checks a setting only on the kinds that take it, since on the others it is dropped. */
function ruleFor<T>(setting: KindSetting, problemIn: (value: T | null | undefined, item: Sent) => Reason | null) {
  return (value: T | null | undefined, context: TestContext) => {
    const item: Sent = context.parent;
    const kind = ITEM_KINDS.find((known) => known === item.kind);
    const problem = kind && takesSetting(kind, setting) ? problemIn(value, item) : null;
    if (!problem) return true;
    return context.createError({ message: because(problem.code, { ...problem.params, label: String(item.label) }) });
  };
}

function problemInNames(sent: readonly unknown[]): Reason | null {
  if (sent.length < 2) return { code: 'needs_two' };
  const names = sent.slice(0, LIMITS.templateItems).filter((name) => typeof name === 'string');
  const name = names.find((one, index) => one && names.slice(0, index).some((other) => sameName(one, other)));
  return name ? { code: 'listed_twice', params: { name } } : null;
}

const optionSchema = form({ label: requiredText(LIMITS.line), fails: flag() });

function problemInOptions(sent: (Partial<InferType<typeof optionSchema>> | null)[] | null | undefined): Reason | null {
  const options = sent ?? [];
  const labels = options.map((option) => option?.label);
  if (labels.some((label) => String(label).toLowerCase() === NOT_APPLICABLE)) return { code: 'reserved_option' };
  return problemInNames(labels) ?? (options.every((option) => option?.fails) ? { code: 'needs_passing_option' } : null);
}

function isFitForSite({ label, kind, section, photo, use }: Sent): boolean {
  const known = ITEM_KINDS.find((candidate) => candidate === kind);
  // An unknown kind has an error of its own.
  if (!known) return true;
  return canBeAboutSite({
    label: String(label),
    kind: known,
    section: String(section ?? ''),
    photo: PHOTO_RULES.find((rule) => rule === photo),
    use: ITEM_USES.find((candidate) => candidate === use)
  });
}

export const templateItemSchema = form({
  key: id().nullable(),
  label: requiredText(LIMITS.line * 2),
  kind: choice(ITEM_KINDS).required(REQUIRED),
  required: flag().required(REQUIRED),
  min: decimal()
    .nullable()
    .test(
      ruleFor<number>('min', (min, { max }) =>
        min != null && typeof max === 'number' && min > max ? { code: 'min_above_max' } : null
      )
    ),
  max: decimal().nullable(),
  section: optionalText(),
  unit: optionalText(LIMITS.code),
  help: optionalText(LIMITS.paragraph),
  photo: optionalChoice(PHOTO_RULES),
  use: optionalChoice(ITEM_USES).test((use, { parent, createError }) => {
    const { kind, label }: Sent = parent;
    if (use !== 'part' || kind === 'text') return true;
    return createError({ message: because('part_needs_text', { label: String(label) }) });
  }),
  allowNa: flag().nullable(),
  aboutSite: flag()
    .nullable()
    .test((aboutSite, { parent, createError }) => {
      const item: Sent = parent;
      if (!aboutSite || isFitForSite(item)) return true;
      return createError({ message: because('not_about_site', { label: String(item.label) }) });
    }),
  options: list(optionSchema, LIMITS.itemOptions).nullable().test(ruleFor('options', problemInOptions)),
  points: list(requiredText(LIMITS.code), LIMITS.itemPoints)
    .nullable()
    .test(ruleFor<string[]>('points', (points) => problemInNames(points ?? []))),
  leastPoints: whole(1, LIMITS.itemPoints)
    .nullable()
    .test(
      ruleFor<number>('leastPoints', (least, { points }) =>
        least != null && Array.isArray(points) && least > points.length ? { code: 'more_than_points' } : null
      )
    ),
  maxSpread: decimal(0).nullable(),
  leastSeconds: whole(1, LIMITS.timerSeconds)
    .nullable()
    .test(ruleFor('leastSeconds', (least) => (least == null ? { code: 'needs_duration' } : null)))
});

/** The item as it is stored: without empty fields, and without the settings of other kinds. */
export function settingsKept(item: InferType<typeof templateItemSchema>): Omit<TemplateItem, 'key'> {
  const { label, kind, required } = item;
  const foreign: string[] = KIND_SETTINGS.filter((setting) => !takesSetting(kind, setting));
  const options = item.options?.map((option) => (option.fails ? option : { label: option.label }));
  const fields = Object.entries({ ...item, options, allowNa: item.allowNa || null, aboutSite: item.aboutSite || null });
  const given = fields.filter(([field, value]) => value != null && !foreign.includes(field));
  return { ...Object.fromEntries(given), label, kind, required };
}
