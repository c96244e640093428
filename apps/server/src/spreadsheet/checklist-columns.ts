// How a checklist is written as a sheet, and the words that its cells may hold.
import {
  ITEM_KINDS,
  ITEM_USES,
  LIMITS,
  PHOTO_RULES,
  term,
  unambiguous,
  type ItemField,
  type ItemKind,
  type ItemUse,
  type PhotoRule,
  type TemplateItem
} from '@ovens/domain';
import type { CsvCell } from '../common/csv';
import { byHeading, byName } from './names';
import type { Columns } from './header';

/** There is no column for the key. A spreadsheet would mangle it, and a copied row would take it along. */
export type CheckField = ItemField | 'failing';

/** The first name of each value is the one that an export writes. */
type Names<T extends string> = Record<T, [string, ...string[]]>;

const KINDS: Names<ItemKind> = {
  bool: ['Yes or No', 'Yes/No', 'Y/N', 'Pass/Fail', 'Sí o No', 'Sí/No'],
  number: ['Number', 'Numeric', 'Reading', 'Número'],
  text: ['Text', 'Texto'],
  choice: ['Choice', 'Opción', 'Elección'],
  readings: ['Several readings', 'Varias lecturas'],
  timer: ['Timed step', 'Paso cronometrado']
};
const PHOTOS: Names<PhotoRule | 'none'> = {
  required: ['Always', 'Always needed', 'Yes', 'Siempre', 'Siempre obligatoria', 'Sí'],
  onFail: ['On a fail', 'Asked for on a fail', 'Si falla', 'Se pide si falla'],
  none: ['No', 'Ninguna']
};
const USES: Names<ItemUse> = {
  instruments: ['Instrument IDs', 'ID de instrumentos'],
  part: ['Part serial or lot', 'Serie o lote de una pieza'],
  trained: ['People trained', 'Personas formadas'],
  pieces: ['Pieces to deliver', 'Bultos por entregar'],
  damage: ['No means damage', 'No significa daños'],
  order: ['Not as ordered', 'No es lo pedido']
};
const FLAGS: Names<'true' | 'false'> = {
  true: ['Yes', 'Y', 'X', '1', 'Sí', 'Verdadero'],
  false: ['No', 'N', '0', 'Falso']
};

function wordsOf<T extends string>(values: readonly T[], names: Names<T>) {
  return { find: byName(values, (value) => names[value]), listed: values.map((value) => names[value][0]).join(', ') };
}

export const WORDS = {
  kind: wordsOf(ITEM_KINDS, KINDS),
  photo: wordsOf([...PHOTO_RULES, 'none'], PHOTOS),
  use: wordsOf(ITEM_USES, USES),
  required: wordsOf(['true', 'false'], FLAGS),
  allowNa: wordsOf(['true', 'false'], FLAGS),
  aboutSite: wordsOf(['true', 'false'], FLAGS)
};

export const SECONDS_IN = { h: 3600, min: 60, s: 1 };
const TIME_UNITS = ['h', 'min', 's'] as const;
const TIME_NAMES = {
  h: ['hr', 'hrs', 'hour', 'hours', 'hora', 'horas'],
  min: ['mins', 'minute', 'minutes', 'minuto', 'minutos'],
  s: ['sec', 'secs', 'second', 'seconds', 'seg', 'segundo', 'segundos']
};
export const findTimeUnit = byName(TIME_UNITS, (unit) => TIME_NAMES[unit]);

function durationCell(seconds: number): string {
  const unit = TIME_UNITS.find((candidate) => seconds % SECONDS_IN[candidate] === 0) ?? 's';
  return `${seconds / SECONDS_IN[unit]} ${unit}`;
}

const yesOrNo = (flag: boolean | null | undefined) => FLAGS[flag ? 'true' : 'false'][0];
const numberCell = (number: number | null | undefined): CsvCell => ({
  number: number == null ? null : unambiguous(number)
});
const labelsCell = (options: { label: string }[] | undefined | null) =>
  options?.map(({ label }) => label).join('\n') ?? null;

/** In the order of an export's columns. A new field of an item does not compile until it has its cell here. */
const CELLS: Record<CheckField, (item: TemplateItem) => CsvCell> = {
  section: ({ section }) => section ?? null,
  label: ({ label }) => label,
  kind: ({ kind }) => KINDS[kind][0],
  required: ({ required }) => yesOrNo(required),
  min: ({ min }) => numberCell(min),
  max: ({ max }) => numberCell(max),
  unit: ({ unit }) => unit ?? null,
  options: ({ options }) => labelsCell(options),
  failing: ({ options }) => labelsCell(options?.filter(({ fails }) => fails)),
  points: ({ points }) => points?.join('\n') ?? null,
  leastPoints: ({ leastPoints }) => numberCell(leastPoints),
  maxSpread: ({ maxSpread }) => numberCell(maxSpread),
  leastSeconds: ({ leastSeconds }) => (leastSeconds ? durationCell(leastSeconds) : null),
  allowNa: ({ allowNa }) => yesOrNo(allowNa),
  photo: ({ photo }) => (photo ? PHOTOS[photo][0] : null),
  use: ({ use }) => (use ? USES[use][0] : null),
  help: ({ help }) => help ?? null,
  aboutSite: ({ aboutSite }) => yesOrNo(aboutSite)
};
const FIELDS = Object.keys(CELLS) as CheckField[];

export const CHECK_HEADINGS = FIELDS.map((field) => term('field', field));
export const cellsOf = (item: TemplateItem): CsvCell[] => FIELDS.map((field) => CELLS[field](item));

export const CHECK_COLUMNS: Columns<CheckField> = {
  fields: FIELDS,
  required: ['label', 'kind'],
  fieldHeaded: byHeading(FIELDS, {
    section: ['Heading', 'Group'],
    label: ['Check', 'Question', 'Comprobación', 'Pregunta'],
    kind: ['Type'],
    required: ['Mandatory'],
    min: ['Lower limit', 'Límite inferior'],
    max: ['Upper limit', 'Límite superior'],
    unit: ['Units'],
    leastSeconds: ['Duration', 'Duración'],
    allowNa: ['Allow N/A'],
    aboutSite: ['Site item', 'Once per site'],
    help: ['Instructions', 'Instrucciones']
  }),
  mostRows: LIMITS.templateItems
};
