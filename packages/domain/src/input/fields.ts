import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as yup from 'yup';
import { ID_PATTERN } from '../ids';
import { LIMITS } from '../limits';
import type { Params, Reason, RefusalCode } from '../messages';
import { parseDecimal, unambiguous, type Parsed } from './decimal';
import { readLabel } from '../scans';
import { visible } from '../text';

/** A yup message that is a code, so that the server and the app word it alike. */
export const because = (code: RefusalCode, params?: Params) => (): Reason => ({ code, params });

const WRONG_TYPE = because('wrong_type');
export const REQUIRED = because('required');

/** yup would turn 5 into "5" and "true" into true, and throws on some objects. These take only the type that they name. */
const asSent = <S extends yup.Schema>(schema: S): S => Object.assign(schema, { transforms: [] });

export const exactText = () => asSent(yup.string()).typeError(WRONG_TYPE);

/** Names and sentences keep their invisible characters, since Persian, Arabic and emoji are written with some. */
const trimmed = (typed: string) => (visible(typed) ? typed.trim() : '');

/** Trimmed text. With `.required(REQUIRED)`, text in which nothing can be seen is missing. */
export const text = (max: number = LIMITS.line) =>
  exactText()
    .transform((value: unknown) => (typeof value === 'string' ? trimmed(value) : value))
    .max(max, because('too_long', { max }));

export const requiredText = (max?: number) => text(max).required(REQUIRED);

/** For a code: `.transform(withoutInvisible)` stores only what can be seen of it. */
export const withoutInvisible = (value: unknown) => (typeof value === 'string' ? visible(value) : value);

/** For a code that may be scanned into its field: it also drops the prefix that a scanner adds. */
export const asOnLabel = (value: unknown) => (typeof value === 'string' ? readLabel(value).text : value);

const lowered = (value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value);
const blankToNull = (value: unknown) => (value === '' ? null : value);

/** Text that may be left out. Blank becomes null. */
export const optionalText = (max?: number) => text(max).transform(blankToNull).nullable();

/** For a partial edit: may be left out, but not blanked. */
export const keptText = (max?: number) => text(max).min(1, REQUIRED);

export const id = () => exactText().matches(ID_PATTERN, { message: because('invalid') });
export const reference = () => text(3 * LIMITS.code);
export const flag = () => asSent(yup.boolean()).typeError(WRONG_TYPE);

export const choice = <T extends string>(values: readonly T[]) =>
  text()
    .transform((value: unknown) => values.find((known) => known.toLowerCase() === lowered(value)) ?? value)
    .oneOf(values, because('not_one_of', { values: values.join(', ') }));

export const optionalChoice = <T extends string>(values: readonly T[]) =>
  choice(values).transform(blankToNull).nullable();

/** Refuses what `parse` refuses, and otherwise gives its clean value. */
export const parsedText = (parse: (typed: string) => Parsed<string>) =>
  optionalText()
    .transform((value: unknown) => (typeof value === 'number' ? unambiguous(value) : value))
    .transform((value: unknown) => (typeof value === 'string' ? (parse(value).value ?? value) : value))
    .test((value, context) => {
      const problem = value ? parse(value).problem : undefined;
      return !problem || context.createError({ message: () => problem });
    });

/** A JSON number, or one as typed in a form or a query. */
export const decimal = (min = -1e12, max = 1e12) =>
  asSent(yup.number())
    .transform((sent: unknown) => {
      if (typeof sent !== 'string') return sent;
      return sent.trim() ? Number(parseDecimal(sent, '').value) : null;
    })
    .typeError(({ originalValue }) => {
      const problem = typeof originalValue === 'string' && parseDecimal(originalValue, '').problem;
      return problem || WRONG_TYPE();
    })
    .min(min, because('too_small', { min }))
    .max(max, because('too_big', { max }));

export const whole = (min: number, max = 2 ** 31 - 1) => decimal(min, max).integer(because('invalid'));

const isDate = (value: string) => isValid(parseISO(value));

export const day = () =>
  text().test({
    message: because('not_a_day'),
    test: (value) => value == null || (/^[12]\d{3}-\d\d-\d\d$/.test(value) && isDate(value))
  });

const INSTANT = /^[12]\d{3}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** In the form that is stored, which is also the one that the app sends. */
const isCleanInstant = (value: string) => INSTANT.test(value) && new Date(value).toJSON() === value;

function cleanInstant(value: unknown): unknown {
  if (typeof value !== 'string' || isCleanInstant(value)) return value;
  return INSTANT.test(value) && isDate(value) ? parseISO(value).toISOString() : value;
}

export const instant = () =>
  text()
    .transform(cleanInstant)
    .test({ message: because('invalid'), test: (value) => value == null || isCleanInstant(value) });

export const lowerCaseText = () => requiredText().transform(withoutInvisible).transform(lowered);
export const email = () => lowerCaseText().email(because('not_an_email'));

export const optionalEmail = () => optionalText().transform(lowered).email(because('not_an_email'));

/** yup checks every entry before it looks at the length, so a list that is too long is first cut to one too many. */
export const list = <T>(item: yup.ISchema<T>, max: number) =>
  asSent(yup.array(item))
    .transform((value: unknown) => (Array.isArray(value) && value.length > max ? value.slice(0, max + 1) : value))
    .typeError(WRONG_TYPE)
    .max(max, because('too_many', { max }));

/** yup would take a key such as `constructor` for one of its own fields. */
function withoutInherited(value: unknown): unknown {
  const isInherited = (key: string) => key in Object.prototype;
  if (!value || typeof value !== 'object' || !Object.keys(value).some(isInherited)) return value;
  return Object.fromEntries(Object.entries(value).filter(([key]) => !isInherited(key)));
}

/** An object that is absent unless it was sent. */
export const group = <S extends yup.ObjectShape>(shape: S) =>
  yup.object(shape).transform(withoutInherited).typeError(WRONG_TYPE).default(undefined).optional();

const MOST_FIELDS = 50;
const isValue = (value: unknown) => value === null || typeof value !== 'object';
const isValueOrList = (value: unknown) => (Array.isArray(value) ? value.every(isValue) : isValue(value));

function isFieldValues(value: unknown): value is Record<string, unknown> {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  return Object.keys(value).length <= MOST_FIELDS && Object.values(value).every(isValueOrList);
}

/** The values that an edit's author saw, by field. They are compared and never stored, so no field's rules apply. */
export const valuesSeen = () => yup.mixed(isFieldValues).typeError(WRONG_TYPE);

export const form = <S extends yup.ObjectShape>(shape: S) => group(shape).required(REQUIRED);
