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

const SERIAL_KEY = /^(serial[-_]?(no|number)?|sn)$/i;
const ID_KEY = /^(id|code|unit|s)$/i;
/** What a link carries for its own sake, such as its language or where it was printed. */
const LINK_KEY = /^(utm_.*|lang|locale|ref|src|source|v)$/i;

/** A page's name seldom has a digit, unless it is a version or a file. */
const looksLikeSerial = (part: string | undefined) =>
  /\d/.test(part ?? '') && !/^v\d+$|\.(html?|php)$/i.test(part ?? '');
const lastPartOf = (path: string) => path.split(/[/=]/).findLast(Boolean);

/**
 * GS1's own addresses name their fields after the product's number. In any other, the serial is the value that is
 * called so, or else the end of the path. The rest of the query and the fragment count only where the path names no
 * oven, or `/units/OV-1?copy=2` would be read as oven 2.
 */
function addressFields(address: string): Omit<Label, 'text'> {
  const [, path = '', query = '', fragment = '', fragmentQuery = ''] =
    /^https?:\/\/[^/?#]*([^?#]*)\??([^#]*)#?([^?]*)\??(.*)/i.exec(address) ?? [];
  if (/\/01\/\d{8,14}\//.test(path)) {
    const field = (number: string) =>
      decoded(new RegExp(`/01/\\d+(?:/[^/]+/[^/]+)*/${number}/([^/]+)`).exec(path)?.[1]);
    return { serial: field('21'), lot: field('10') };
  }
  const pairs = `${query}&${fragmentQuery}`.split('&').map((pair) => pair.split('='));
  const valueOf = (key: RegExp) => pairs.find(([name = '', value]) => value && key.test(name))?.[1];
  const otherValues = pairs.flatMap((pair) => (LINK_KEY.test(pair[0] ?? '') ? [] : pair.slice(-1)));
  const [end, fragmentEnd] = [lastPartOf(path), lastPartOf(fragment)];
  const serial =
    valueOf(SERIAL_KEY) ??
    [end].find(looksLikeSerial) ??
    valueOf(ID_KEY) ??
    [fragmentEnd, ...otherValues].find(looksLikeSerial) ??
    (fragment.startsWith('/') ? fragmentEnd : (end ?? fragmentEnd));
  return { serial: decoded(serial) };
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
