import { LIMITS } from '../limits';
import type { Reason } from '../messages';

export type Parsed<T> = { value: T; problem?: undefined } | { value?: undefined; problem: Reason };

const PLAIN = /^([+-]?)(\d*)(?:[.,](\d*))?$/;
const THOUSANDS_OR_DECIMAL = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Reads a number as typed, with a decimal point or comma, into a decimal string with a point. No digit is lost. */
export function parseDecimal(typed: string, field: string): Parsed<string> {
  const text = typed.trim().replace(/^−/, '-');
  if (THOUSANDS_OR_DECIMAL.test(text)) {
    const params = { field, value: text, whole: text.replace(',', ''), decimal: text.replace(',', '.') };
    return { problem: { code: 'ambiguous_number', params } };
  }
  if (text.length > LIMITS.digits) return { problem: { code: 'too_long', params: { field, max: LIMITS.digits } } };
  const [, sign, whole = '', fraction = ''] = PLAIN.exec(text) ?? [];
  if (!whole && !fraction) return { problem: { code: 'not_a_number', params: { field } } };
  return { value: `${sign === '-' ? '-' : ''}${whole || '0'}${fraction && `.${fraction}`}` };
}

export function parseAmount(typed: string): Parsed<string> {
  const parsed = parseDecimal(typed, 'amount');
  if (parsed.problem) return parsed;
  if (Number(parsed.value) <= 0) return { problem: { code: 'amount_not_positive' } };
  return /\.\d{3}/.test(parsed.value) ? { problem: { code: 'amount_decimals' } } : parsed;
}
