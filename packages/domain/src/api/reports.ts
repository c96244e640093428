import type { Day, Instant, Person, TemplateItem, Unit } from '../model';
import type { SheetEncoding } from '../input/sheets';
import type { Reason, Term } from '../messages';
import type { TemplateChange } from '../templates/revisions';
import type { UNIT_FIELDS } from '../workflow/units';

/** Days in the factory's zone, both included. */
export interface Period {
  from?: Day;
  to?: Day;
}

export interface Yield {
  tested: number;
  passedFirstTime: number;
}

/** `GET /quality`. A check is one template key with its label; a week is its Monday. */
export interface QualitySummary {
  byWeek: (Yield & { week: Day })[];
  byModel: (Yield & { model: string })[];
  mostFailed: { key: string; label: string; failures: number }[];
  /** The number checks that can be charted. */
  readings: { key: string; label: string; unit: string | null }[];
}

/** A row of `GET /quality/attempts`: the tests behind a bar, or those made with an instrument. */
export interface TestedUnit {
  unitId: string;
  serial: string;
  model: string;
  attempt: number;
  result: 'pass' | 'fail';
  by: Person;
  at: Instant;
}

/** A row of `GET /quality/readings`, newest first. */
export interface Reading extends TestedUnit {
  value: string;
  min: number | null;
  max: number | null;
  unit: string | null;
  outOfRange: boolean;
}

export interface ChartPoint {
  at: Instant;
  value: number;
  outOfRange: boolean;
}

/** The readings of one check that were judged by the same limits. `GET /quality/chart` gives `{series}`. */
export interface ReadingSeries extends Pick<Reading, 'min' | 'max' | 'unit'> {
  models: string[];
  /** How many readings there are, and how many of them are out of range, drawn or not. */
  total: number;
  outOfRange: number;
  /** Oldest first. */
  points: ChartPoint[];
}

/** The sums of the claims that were filed with one carrier in one currency. */
export interface ClaimTotal {
  currency: string;
  claimed: string;
  recovered: string;
}

/** `GET /deliveries/carriers`. */
export interface CarrierDamage {
  items: { carrier: string; inspected: number; damaged: number; claims: ClaimTotal[] }[];
}

/** The first errors of an import, and how many there are in all. */
export interface RowErrors {
  errors: (Reason & { row: number; message: string })[];
  errorCount: number;
}

export interface ColumnQuestions {
  /** The columns whose headings do not settle what they hold, each with its first value. */
  unclear: { heading: string; sample: string }[];
  /** The fields that such a column can be. */
  freeFields: Term<'field'>[];
}

/** How a spreadsheet was read. */
export interface SheetNotes extends ColumnQuestions {
  /** The headings of the columns that hold something and are not read. */
  ignoredColumns: string[];
  /** Null for a workbook. */
  encoding: SheetEncoding | null;
}

/** `POST /templates/:stage/import`. Nothing is saved while `errors` has any, in a preview, or if nothing would change. */
export interface ListImportReport extends RowErrors, SheetNotes {
  saved: boolean;
  /** The variant's revision that is in force after this request. It is 0 while the variant does not exist. */
  revision: number;
  /** The list as it would be saved, and how it differs from the one that such an oven gets now. */
  items: TemplateItem[];
  changes: TemplateChange[];
}

/** `POST /units/import`. Nothing is saved while `errors` has any, or in a preview. */
export interface ImportReport extends RowErrors, SheetNotes {
  saved: boolean;
  created: number;
  unchanged: number;
  /** The first rows, as they would be saved. */
  preview: ({ row: number; exists: boolean } & Pick<Unit, (typeof UNIT_FIELDS)[number]>)[];
  /** The new units in the file's order, once they are saved. */
  unitIds: string[];
}

/** `GET /units/choices`: the values already in use. */
export interface UnitChoices {
  models: string[];
  dealerIds: string[];
  /** The models whose units need a fuel. */
  modelsWithFuel: string[];
}
