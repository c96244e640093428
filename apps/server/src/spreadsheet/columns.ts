import { FUELS, LANGUAGES, searchKey, term, UNIT_FIELDS } from '@ovens/domain';

export type Field = (typeof UNIT_FIELDS)[number];
export const REQUIRED_FIELDS = ['serial', 'model', 'customer', 'site'] as const;

/** Headings that people use beside a field's name and its label in each language. */
const ALSO: Partial<Record<Field, string[]>> = {
  serial: ['Serial no', 'S/N', 'Serie'],
  fuel: ['Fuel type'],
  site: ['Site address', 'Address'],
  contactName: ['Contact', 'Contacto'],
  contactPhone: ['Phone', 'Teléfono'],
  dealerId: ['Dealer', 'Distribuidor']
};

/** Without case, accents, spaces or punctuation. */
const bare = (text: string) => searchKey(text).replace(/[^\p{L}\p{N}]/gu, '');

const byName = <T extends string>(values: readonly T[], namesOf: (value: T) => string[]) =>
  new Map(values.flatMap((value) => [value, ...namesOf(value)].map((name) => [bare(name), value] as const)));

const FIELDS = byName(UNIT_FIELDS, (field) => [
  ...LANGUAGES.map((language) => term('field', field, language)),
  ...(ALSO[field] ?? [])
]);
const FUEL_NAMES = byName(FUELS, (fuel) => LANGUAGES.map((language) => term('fuel', fuel, language)));

export const fieldHeaded = (heading: string): Field | undefined => FIELDS.get(bare(heading));

/** A fuel by its label. Anything else is left for the unit's schema to refuse. */
export const fuelNamed = (name: string): string => FUEL_NAMES.get(bare(name)) ?? name;
