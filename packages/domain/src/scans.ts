// What a scanned label says. Scanners add a prefix, and labels wrap a serial in GS1 fields or in an address.
// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Every project that compiles this file needs the types.
/// <reference path="./gs1-barcode-parser-mod.d.ts" />
import { parseBarcode } from 'gs1-barcode-parser-mod';
import { LIMITS } from './limits';
import { sameName, visible } from './text';

export interface Label {
  /** All of it, less what the scanner added. */
  text: string;
  serial?: string;
  lot?: string;
}

/** A scanner can be set to say first what kind of barcode it read, such as ]Q1 for a QR code. */
const SCANNER_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
export const GS1_SEPARATOR = '\x1d';

/** Without one of these signs, the serial 21500 would be read as GS1's field 21 with the serial 500. */
const GS1_SIGNS = /^(\]C1|\]d2|\]Q3|\]e0|\(\d{2,4}\)|01\d{14}.)/;

function gs1Fields(scanned: string): Omit<Label, 'text'> {
  try {
    const { parsedCodeItems } = parseBarcode(scanned);
    const field = (number: string) => parsedCodeItems.find(({ ai }) => ai === number)?.data.toString();
    return { serial: field('21'), lot: field('10') };
  } catch {
    // It only began as a GS1 label does.
    return {};
  }
}

function decoded(part: string | undefined): string | undefined {
  try {
    return part && decodeURIComponent(part);
  } catch {
    return part;
  }
}

/** GS1's own addresses name their fields after the product's number. Any other ends in its serial. */
function addressFields(address: string): Omit<Label, 'text'> {
  if (!/\/01\/\d{8,14}\//.test(address)) return { serial: decoded(address.split(/[/=#?]/).findLast(Boolean)) };
  const field = (number: string) =>
    decoded(new RegExp(`/01/\\d+(?:/[^/]+/[^/]+)*/${number}/([^/?#]+)`).exec(address)?.[1]);
  return { serial: field('21'), lot: field('10') };
}

export function readLabel(scanned: string): Label {
  const whole = scanned.trim();
  const content = whole.replace(SCANNER_PREFIX, '');
  const text = visible(content);
  if (/^https?:\/\//i.test(text)) return { text, ...addressFields(text) };
  if (content.startsWith(GS1_SEPARATOR)) return { text, ...gs1Fields(content.slice(1)) };
  if (GS1_SIGNS.test(content)) return { text, ...gs1Fields(content) };
  return GS1_SIGNS.test(whole) ? { text, ...gs1Fields(whole) } : { text };
}

/** The code that a label stands for, where there is nothing to compare it with. */
export function codeOn(scanned: string): string {
  const { text, serial } = readLabel(scanned);
  return (serial ?? text).slice(0, LIMITS.line);
}

/** A part's label may give both its serial and its lot, and a recall may be by either. */
export function partCodesOn(scanned: string): string[] {
  const { text, serial, lot } = readLabel(scanned);
  const codes = [serial, lot].filter((code) => code !== undefined);
  return codes.length ? codes : [text];
}

/** What a label may stand for, the most literal first, since a serial can itself look like an address or a GS1 label. */
export const codesOn = (scanned: string): string[] => [
  ...new Set([scanned.trim(), readLabel(scanned).text, codeOn(scanned)].filter(Boolean))
];

export const labelNames = (scanned: string, serial: string) => codesOn(scanned).some((code) => sameName(code, serial));

/** A scan as it is recorded for an oven: that oven's serial if the label names it, and otherwise what the label says. */
export const serialScanned = (scanned: string, serial: string) =>
  labelNames(scanned, serial) ? serial : codeOn(scanned);

/** The units that a label names. There are several only if 1.0.0 stored serials that look the same. */
export function unitsOnLabel<T extends { serial: string }>(scanned: string, units: readonly T[]): T[] {
  for (const code of codesOn(scanned)) {
    const named = units.filter(({ serial }) => sameName(serial, code));
    if (named.length) return named;
  }
  return [];
}
