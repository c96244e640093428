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

type Money = Partial<Pick<Payment, 'amount' | 'currency'>>;

/** Only what changes is judged, so a payment that 1.0.0 stored with an odd value can still be corrected field by field. */
export function assertMoney(stored: Money, { amount, currency }: Money): void {
  if (amount && amount !== stored.amount && Number(amount) > LIMITS.amount) {
    throw invalidField('payment.amount', 'too_big', { field: 'amount', max: LIMITS.amount });
  }
  if (currency && currency !== stored.currency && decimalsOf(currency) === undefined) {
    throw invalidField('payment.currency', 'unknown_currency', { field: 'currency', value: currency });
  }
}
