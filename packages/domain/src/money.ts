import { code as currencyWithCode } from 'currency-codes';
import { LIMITS } from './limits';
import type { Payment } from './model';
import { invalidField } from './refusal';

/** ISO 4217 has added these since the library's copy of its list. */
const NEWER_CURRENCIES = new Map([['XCG', 2]]);

/** How many decimals a currency has, or undefined if ISO 4217 has no such code. */
const decimalsOf = (currency: string) => currencyWithCode(currency)?.digits ?? NEWER_CURRENCIES.get(currency);

/** An amount as a decimal string with its currency's decimals. It is never rounded. */
export function amountText(amount: string, currency: string | null): string {
  const [whole, fraction = ''] = amount.split('.');
  const decimals = fraction.replace(/0+$/, '').padEnd(decimalsOf(currency ?? '') ?? 2, '0');
  return decimals ? `${whole}.${decimals}` : `${whole}`;
}

/** An amount as its field starts with it. A field takes two decimals, so a dinar's third zero would be refused. */
export const editableAmount = (amount: string, currency: string | null) =>
  amountText(amount, currency).replace(/(\.\d\d)0+$/, '$1');

/** Whether two amounts differ at most in the zeros that end their decimals. */
export const isSameAmount = (a: string | null, b: string | null) =>
  a !== null && b !== null && amountText(a, null) === amountText(b, null);

/** The exact sum of two amounts in one currency. */
export function addAmounts(a: string, b: string): string {
  const decimals = Math.max(...[a, b].map((amount) => amount.split('.')[1]?.length ?? 0));
  const scaled = (amount: string) => {
    const [whole, fraction = ''] = amount.split('.');
    return BigInt(`${whole}${fraction.padEnd(decimals, '0')}`);
  };
  const digits = String(scaled(a) + scaled(b)).padStart(decimals + 1, '0');
  return decimals ? `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` : digits;
}

type Money = Partial<Pick<Payment, 'amount' | 'currency'>>;

/**
 * Only what changes is judged, so a payment that 1.0.0 stored with an odd value can still be corrected field by field.
 * @param path what comes before the fields' names in the request.
 */
export function assertMoney(stored: Money, { amount, currency }: Money, path = 'payment.'): void {
  if (amount && amount !== stored.amount && Number(amount) > LIMITS.amount) {
    throw invalidField(`${path}amount`, 'too_big', { field: 'amount', max: LIMITS.amount });
  }
  if (currency && currency !== stored.currency && decimalsOf(currency) === undefined) {
    throw invalidField(`${path}currency`, 'unknown_currency', { field: 'currency', value: currency });
  }
}
