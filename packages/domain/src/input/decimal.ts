import Big from 'big.js';
import { LIMITS } from '../limits';
import type { Reason } from '../messages';
import { visible } from '../text';

export type Parsed<T> = { value: T; problem?: undefined } | { value?: undefined; problem: Reason };

/** The zero of each script whose keyboards have digits of their own, from Arabic to full-width. One to nine follow it. */
const ZEROS = [...'٠۰०০੦૦୦௦౦೦൦๐໐༠၀០０'].map((zero) => zero.charCodeAt(0));

/** Unicode's own folding is not used here, because it would read 10² as 102. */
function inAscii(character: string): string {
  if ('−‐‑–－'.includes(character)) return '-';
  if ('．。٫'.includes(character)) return '.';
  if ('，、'.includes(character)) return ',';
  if ('’٬'.includes(character)) return "'";
  if (character === '＋') return '+';
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

const tidied = (typed: string) =>
  visible(typed)
    .replace(/\s/g, ' ')
    .replace(/[^ -~]/g, inAscii);

const PLAIN = /^(?<sign>[+-]?)(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
/** Thousands in threes, or in twos and then three as in India. The decimal mark is never the mark between the groups. */
const GROUPED =
  /^(?<sign>[+-]?)(?<whole>[1-9]\d{0,2}(?<mark>[.,' ])(?:(?:\d{3}\k<mark>)*|(?:\d\d\k<mark>)*)\d{3})(?:(?!\k<mark>)[.,](?<fraction>\d+))?$/;
const THOUSANDS_OR_DECIMAL = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * A number that is known, written so that `parseDecimal` takes it without a question: 1.250 as 1.25, and 1.255 as 1.2550.
 * A stored number goes through this before it is put in a field or sent again.
 */
export function unambiguous(known: string | number): string {
  // String() would write a very small limit as 1e-7, which is not a number that can be typed.
  const text = typeof known === 'number' && Number.isFinite(known) ? new Big(known).toFixed() : String(known);
  if (!THOUSANDS_OR_DECIMAL.test(text)) return text;
  return text.endsWith('0') ? text.slice(0, -1) : `${text}0`;
}

/** The two numbers that text such as 1.250 or 1,250 can stand for, depending on the country. Null for any other text. */
export function meaningsOf(typed: string): { whole: string; decimal: string } | null {
  const text = tidied(typed).replace(/^\+/, '');
  if (!THOUSANDS_OR_DECIMAL.test(text)) return null;
  return { whole: text.replace(/[.,]/, ''), decimal: unambiguous(text.replace(',', '.')) };
}

/**
 * Reads a number as any country writes it into a decimal string with a point. No digit is lost. Text with two meanings
 * is refused in every language, since a person's habits need not follow the language of their phone.
 */
export function parseDecimal(typed: string, field: string): Parsed<string> {
  const text = tidied(typed);
  if (text.length > LIMITS.digits) return { problem: { code: 'too_long', params: { field, max: LIMITS.digits } } };
  const meanings = meaningsOf(text);
  if (meanings) return { problem: { code: 'ambiguous_number', params: { field, value: text, ...meanings } } };
  const { sign, whole = '', fraction = '' } = (PLAIN.exec(text) ?? GROUPED.exec(text))?.groups ?? {};
  if (!whole && !fraction) return { problem: { code: 'not_a_number', params: { field } } };
  return { value: `${sign === '-' ? '-' : ''}${whole.replace(/\D/g, '') || '0'}${fraction && `.${fraction}`}` };
}

const THREE_DECIMALS = /\.\d{3}/;

export function parseAmount(typed: string): Parsed<string> {
  const meanings = meaningsOf(typed);
  if (meanings && THREE_DECIMALS.test(meanings.decimal)) {
    return { problem: { code: 'ambiguous_amount', params: { value: typed.trim(), whole: meanings.whole } } };
  }
  const parsed = parseDecimal(typed, 'amount');
  if (parsed.problem) return parsed;
  if (Number(parsed.value) <= 0) return { problem: { code: 'amount_not_positive' } };
  return THREE_DECIMALS.test(parsed.value) ? { problem: { code: 'amount_decimals' } } : parsed;
}
