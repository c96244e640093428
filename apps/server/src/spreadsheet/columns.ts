import { FUELS, LANGUAGES, LIMITS, term, UNIT_FIELDS } from '@ovens/domain';
import { byHeading, byName } from './names';
import type { Columns } from './header';

export type Field = (typeof UNIT_FIELDS)[number];

/** Headings that people use beside a field's name and its label in each language. */
const ALSO: Partial<Record<Field, string[]>> = {
  serial: ['Serial no', 'S/N', 'Serie'],
  fuel: ['Fuel type', 'Gas type', 'Tipo de gas'],
  site: ['Site address', 'Address'],
  contactName: ['Contact', 'Contacto'],
  contactPhone: ['Phone', 'Teléfono'],
  dealerId: ['Dealer', 'Dealer code', 'Distribuidor', 'Código de distribuidor']
};

export const UNIT_COLUMNS: Columns<Field> = {
  fields: UNIT_FIELDS,
  required: ['serial', 'model', 'customer', 'site'],
  fieldHeaded: byHeading(UNIT_FIELDS, ALSO),
  mostRows: LIMITS.importRows
};

const findFuel = byName(FUELS, (fuel) => LANGUAGES.map((language) => term('fuel', fuel, language)));

/** A fuel by its label. Anything else is left for the unit's schema to refuse. */
export const fuelNamed = (name: string): string => findFuel(name) ?? name;
