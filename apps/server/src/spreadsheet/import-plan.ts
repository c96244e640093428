import {
  check,
  createUnitSchema,
  fuelRequired,
  identityKey,
  needsFuel,
  sameName,
  UNIT_FIELDS,
  type Body,
  type ImportReport,
  type Reason,
  type SheetNotes,
  type Unit
} from '@ovens/domain';
import { mapInSlices, oneByOne } from '../shared/limits/slices';
import { fuelNamed, type Field } from './columns';
import type { TableRow } from './read-table';
import { addErrors } from './row-errors';

const PREVIEW_ROWS = 20;
const ROWS_A_TURN = 50;

/** What Excel makes of a long run of digits. The digits are gone for good. "12E3" is not of this form. */
const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$/i;

/** How many dropped leading zeros are looked for. */
const MOST_ZEROS = 8;

const COMPARED_IGNORING_CASE: readonly Field[] = ['serial', 'model', 'dealerId'];

type Known = Pick<Unit, Field>;

/** A row as the unit's schema reads it. */
export interface CheckedRow {
  row: number;
  body: Body<'createUnit'> | undefined;
  problems: Reason[];
}

export function checkRow({ row, values, problems }: TableRow<Field>): CheckedRow {
  if (problems.length) return { row, body: undefined, problems };
  const { value, issues } = check(createUnitSchema, {
    ...values,
    ...(values.fuel && { fuel: fuelNamed(values.fuel) })
  });
  return { row, body: value, problems: issues.map(({ code, params }) => ({ code, params })) };
}

const sameText = (a: string | null, b: string | null) => plain(a) === plain(b);
const plain = (text: string | null) => (text ?? '').normalize('NFC').replace(/\r\n?/g, '\n');

/** A column that the file does not have is not compared. */
function differences(body: Body<'createUnit'>, known: Known): Field[] {
  return UNIT_FIELDS.filter((field) => {
    const value = body[field];
    return value !== undefined && !(COMPARED_IGNORING_CASE.includes(field) ? sameName : sameText)(value, known[field]);
  });
}

/** The keys of the serials that a spreadsheet would show as this one, having dropped their leading zeros. */
function paddedForms(serial: string): string[] {
  if (!/^[1-9]\d*$/.test(serial)) return [];
  return Array.from({ length: MOST_ZEROS }, (_, index) => '0'.repeat(index + 1) + serial);
}

/** The serial keys whose units `planImport` needs. */
export async function keysToLookUp(rows: CheckedRow[]): Promise<string[]> {
  const keysOf = ({ body }: CheckedRow) => (body ? [identityKey(body.serial), ...paddedForms(body.serial)] : []);
  return (await mapInSlices(rows, ROWS_A_TURN, keysOf)).flat();
}

/** Signs that a spreadsheet has changed what would be a new unit. */
function mangling(body: Body<'createUnit'>, known: ReadonlyMap<string, Known>): Reason[] {
  const { serial } = body;
  const twin = paddedForms(serial)
    .map((key) => known.get(key))
    .find((unit) => unit && sameName(unit.model, body.model) && sameName(unit.customer, body.customer));
  if (twin) return [{ code: 'csv_lost_zeros', params: { serial, existing: twin.serial } }];
  return UNIT_FIELDS.flatMap((field): Reason[] => {
    const value = body[field] ?? '';
    return SCIENTIFIC.test(value) ? [{ code: 'csv_scientific', params: { field, value } }] : [];
  });
}

function fieldsOf(body: Body<'createUnit'>): Known {
  const { serial, model, customer, site, fuel = null, contactName = null, contactPhone = null, dealerId = null } = body;
  return { serial, model, fuel, customer, site, contactName, contactPhone, dealerId };
}

/** What an import would do, given the units that exist already, by `identityKey` of their serials. */
export async function planImport(
  rows: CheckedRow[],
  known: ReadonlyMap<string, Known>,
  hadFuelBefore: (model: string) => boolean
) {
  const report: Omit<ImportReport, keyof SheetNotes> = {
    saved: false,
    created: 0,
    unchanged: 0,
    preview: [],
    errors: [],
    errorCount: 0,
    unitIds: []
  };
  const additions: Body<'createUnit'>[] = [];
  const firstRows = new Map<string, number>();
  const fuelledInFile = new Set(
    await mapInSlices(rows, ROWS_A_TURN, ({ body }) => body?.fuel && identityKey(body.model))
  );
  const hasHadFuel = (model: string) => hadFuelBefore(model) || fuelledInFile.has(identityKey(model));

  function problemsOf(row: number, body: Body<'createUnit'>): Reason[] {
    const { serial } = body;
    const key = identityKey(serial);
    const unit = known.get(key);
    const first = firstRows.get(key);
    if (first === undefined) firstRows.set(key, row);
    const mangled = unit ? [] : mangling(body, known);
    if (mangled.length) return mangled;
    if (first !== undefined) return [{ code: 'csv_repeated', params: { serial, row: first } }];
    if (!unit && needsFuel(body, { hasHadFuel })) {
      const { code, params } = fuelRequired(body);
      return [{ code, params }];
    }
    return (unit ? differences(body, unit) : []).map((field) => ({ code: 'csv_differs', params: { serial, field } }));
  }

  for await (const { row, body, problems } of oneByOne(rows, ROWS_A_TURN)) {
    const found = body ? problemsOf(row, body) : problems;
    addErrors(report, row, found);
    if (!body || found.length) continue;
    const exists = known.has(identityKey(body.serial));
    if (exists) report.unchanged++;
    else report.created = additions.push(body);
    if (report.preview.length < PREVIEW_ROWS) report.preview.push({ row, ...fieldsOf(body), exists });
  }
  return { report, additions };
}
