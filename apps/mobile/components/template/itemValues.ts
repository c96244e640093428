// Between a template's item and what is typed in the sheet that edits it.
import {
  KIND_SETTINGS,
  parseDecimal,
  takesSetting,
  unambiguous,
  usesOf,
  type KindSetting,
  type TemplateInput,
  type TemplateStage
} from '@ovens/domain';

export type EditedItem = TemplateInput['items'][number];

export const SECONDS_IN = { s: 1, min: 60, h: 3600 };
export type TimeUnit = keyof typeof SECONDS_IN;

export const linesOf = (text: string) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

function wholeUnitOf(seconds: number | null | undefined): TimeUnit {
  if (!seconds) return 'min';
  return (['h', 'min'] as const).find((unit) => seconds % SECONDS_IN[unit] === 0) ?? 's';
}

export function valuesOfItem(item: Partial<EditedItem>, decimal: (value: string | number) => string) {
  const timeUnit = wholeUnitOf(item.leastSeconds);
  const options = item.options ?? [];
  return {
    key: item.key,
    label: item.label ?? '',
    kind: item.kind ?? 'bool',
    required: item.required ?? true,
    allowNa: item.allowNa ?? false,
    aboutSite: item.aboutSite ?? false,
    section: item.section ?? '',
    unit: item.unit ?? '',
    help: item.help ?? '',
    photo: item.photo ?? null,
    use: item.use ?? null,
    min: decimal(unambiguous(item.min ?? '')),
    max: decimal(unambiguous(item.max ?? '')),
    maxSpread: decimal(unambiguous(item.maxSpread ?? '')),
    options: options.map(({ label }) => label).join('\n'),
    failing: options.filter(({ fails }) => fails).map(({ label }) => label),
    points: (item.points ?? []).join('\n'),
    leastPoints: String(item.leastPoints ?? ''),
    leastSeconds: item.leastSeconds ? decimal(unambiguous(item.leastSeconds / SECONDS_IN[timeUnit])) : '',
    timeUnit
  };
}

export type ItemValues = ReturnType<typeof valuesOfItem>;

/** Text that is no number goes on as it is, for the schema to say what is wrong with it. */
function secondsOf({ leastSeconds, timeUnit }: ItemValues): number | string {
  const { value } = parseDecimal(leastSeconds, '');
  return value === undefined ? leastSeconds : Math.round(Number(value) * SECONDS_IN[timeUnit]);
}

/** What the schema reads. A field that the item's kind hides is left out, since an error in it could not be seen. */
export function inputOf(values: ItemValues, initial: ItemValues, item: Partial<EditedItem>, stage: TemplateStage) {
  const { failing, timeUnit, ...fields } = values;
  const { kind, use } = values;
  // A limit that was not touched goes back as the number it was, which may have more digits than can be typed.
  const limit = (name: 'min' | 'max' | 'maxSpread') => (values[name] === initial[name] ? item[name] : values[name]);
  const settings: Record<KindSetting, unknown> = {
    min: limit('min'),
    max: limit('max'),
    maxSpread: limit('maxSpread'),
    options: linesOf(values.options).map((label) => (failing.includes(label) ? { label, fails: true } : { label })),
    points: linesOf(values.points),
    leastPoints: values.leastPoints,
    leastSeconds: secondsOf(values)
  };
  const fitsUse = kind === initial.kind || (use !== null && usesOf(stage, kind).includes(use));
  return {
    ...fields,
    ...Object.fromEntries(KIND_SETTINGS.map((name) => [name, takesSetting(kind, name) ? settings[name] : null])),
    unit: kind === initial.kind || takesSetting(kind, 'min') ? values.unit : null,
    use: fitsUse ? use : null,
    allowNa: values.allowNa || null,
    aboutSite: values.aboutSite || null
  };
}
