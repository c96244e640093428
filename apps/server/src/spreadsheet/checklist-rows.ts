// From the rows of a sheet to a checklist's items.
import {
  check,
  isSameWording,
  isSiteStage,
  KIND_SETTINGS,
  meaningsOf,
  parseDecimal,
  sameName,
  takesSetting,
  templateItemSchema,
  usesOf,
  type ItemKind,
  type Reason,
  type RowErrors,
  type TemplateInput,
  type TemplateItem,
  type TemplateStage
} from '@ovens/domain';
import { findTimeUnit, SECONDS_IN, WORDS, type CheckField } from './checklist-columns';
import type { Table, TableRow } from './read-table';
import { addErrors } from './row-errors';

type Item = TemplateInput['items'][number];
type Cells = TableRow<CheckField>['values'];

/** One entry to a line. On a single line, entries are parted by | or by a semicolon. */
function entriesIn(cell = ''): string[] {
  const entries = cell.split(/[\r\n]/.test(cell) ? /[\r\n]/ : /[|;]/);
  return entries.map((entry) => entry.trim()).filter(Boolean);
}

function optionsIn({ options, failing = '' }: Cells, problems: Reason[]) {
  const labels = entriesIn(options);
  const isOption = (name: string) => labels.some((label) => sameName(label, name));
  const fails = isOption(failing) ? [failing] : entriesIn(failing);
  for (const value of fails.filter((name) => !isOption(name)))
    problems.push({ code: 'csv_unknown_option', params: { value } });
  return labels.map((label) => ({ label, fails: fails.some((name) => sameName(name, label)) }));
}

/** A number alone could be seconds or minutes, so it is refused. */
function secondsIn(cell: string | undefined, problems: Reason[]): number | null {
  if (!cell) return null;
  const [, amount = '', unitName = ''] = /^([\d.,]+)\s*(\D+)$/.exec(cell) ?? [];
  const [{ value }, unit] = [parseDecimal(amount, 'leastSeconds'), findTimeUnit(unitName)];
  if (value !== undefined && unit) return Math.round(Number(value) * SECONDS_IN[unit]);
  problems.push({ code: 'csv_duration', params: { field: 'leastSeconds' } });
  return null;
}

/** Saving would drop a limit on a yes-or-no item, and its author would believe that it is checked. */
function foreignSettings(cells: Cells, kind: ItemKind): Reason[] {
  const foreign: CheckField[] = KIND_SETTINGS.filter((setting) => !takesSetting(kind, setting));
  if (foreign.includes('options')) foreign.push('failing');
  return foreign
    .filter((field) => cells[field])
    .map((field) => ({ code: 'csv_other_kind', params: { field, kind: cells.kind ?? kind } }));
}

const LIMIT_FIELDS = ['min', 'max', 'maxSpread', 'leastPoints'] as const;

/** A spreadsheet writes a very small limit as 1E-05, although nobody typed it so. */
const withoutExponent = (cell?: string) =>
  cell && /^[+-]?\d([.,]\d+)?E[+-]?\d{1,2}$/i.test(cell) ? Number(cell.replace(',', '.')) : cell;

/** A workbook says which cells are numbers. In a text file, 1.200 may be twelve hundred whatever its separator. */
function limitsIn({ values, numbers }: TableRow<CheckField>, problems: Reason[]) {
  const limits: Partial<Record<CheckField, string | number>> = {};
  for (const field of LIMIT_FIELDS) {
    const value = numbers[field] ?? withoutExponent(values[field]);
    const meanings = typeof value === 'string' && meaningsOf(value);
    if (meanings) problems.push({ code: 'csv_ambiguous_number', params: { field, value, ...meanings } });
    limits[field] = value;
  }
  return limits;
}

function readItem(row: TableRow<CheckField>, stage: TemplateStage): Item | Reason[] {
  if (row.problems.length) return row.problems;
  const cells = row.values;
  const problems: Reason[] = [];
  function wordIn<T>(field: keyof typeof WORDS, words: { find(name: string): T | undefined; listed: string }) {
    const cell = cells[field];
    const word = cell ? words.find(cell) : undefined;
    if (cell && !word) problems.push({ code: 'not_one_of', params: { field, values: words.listed } });
    return word;
  }
  const kind = wordIn('kind', WORDS.kind);
  const photo = wordIn('photo', WORDS.photo);
  const use = wordIn('use', WORDS.use);
  const sent = {
    ...cells,
    ...limitsIn(row, problems),
    kind,
    use,
    photo: photo === 'none' ? null : photo,
    required: wordIn('required', WORDS.required) !== 'false',
    allowNa: wordIn('allowNa', WORDS.allowNa) === 'true',
    aboutSite: wordIn('aboutSite', WORDS.aboutSite) === 'true',
    help: cells.help?.replace(/\r\n?/g, '\n'),
    options: optionsIn(cells, problems),
    points: entriesIn(cells.points),
    leastSeconds: secondsIn(cells.leastSeconds, problems)
  };
  if (kind) problems.push(...foreignSettings(cells, kind));
  if (kind && use && !usesOf(stage, kind).includes(use)) {
    problems.push({ code: 'csv_other_use', params: { field: 'use', value: cells.use ?? use, stage } });
  }
  if (sent.aboutSite && !isSiteStage(stage)) {
    problems.push({ code: 'no_site_in_stage', params: { label: cells.label ?? '', stage } });
  }
  const { value, issues } = check(templateItemSchema, sent);
  const unsaid = issues.filter(({ field }) => !problems.some(({ params }) => params?.field === field));
  problems.push(...unsaid.map(({ code, params }) => ({ code, params })));
  return value && !problems.length ? value : problems;
}

/** A row that is worded like an item in force takes its key, so the check keeps its chart and its history. */
export function readItems({ rows }: Table<CheckField>, stage: TemplateStage, inForce: readonly TemplateItem[]) {
  const faults: RowErrors = { errors: [], errorCount: 0 };
  const items: Item[] = [];
  const unclaimed = new Set(inForce);
  for (const row of rows) {
    const read = readItem(row, stage);
    if (Array.isArray(read)) {
      addErrors(faults, row.row, read);
      continue;
    }
    const namesakes = [...unclaimed].filter((item) => isSameWording(item, read));
    const known = namesakes.find(({ section }) => sameName(section, read.section)) ?? namesakes[0];
    if (known) unclaimed.delete(known);
    items.push({ ...read, key: known?.key });
  }
  return { items, ...faults };
}
