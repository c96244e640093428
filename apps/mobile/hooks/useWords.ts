import {
  isRefusalCode,
  LANGUAGES,
  rangeText,
  Refusal,
  say,
  sayAnswer,
  sayAnswerLines,
  sayDetail,
  sayHold,
  sayLimits,
  term,
  termOrKey,
  unambiguous,
  type AnsweredQuestion,
  type Day,
  type Hold,
  type Instant,
  type Language,
  type Question,
  type Reason,
  type TemplateItem,
  type Term,
  type TermGroup
} from '@ovens/domain';
import { NewerFormat, NoReply } from '@ovens/sync';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { localeFor } from '@/locales/locale';

const DATE_LOCALES = { en: enUS, es };

function wordsFor(t: TFunction, language: Language) {
  const locale = localeFor(language);
  const format = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options);
  const [dateTime, date] = [
    format({ dateStyle: 'medium', timeStyle: 'short' }),
    format({ dateStyle: 'medium', timeZone: 'UTC' })
  ];
  const weekday = format({ weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' });
  const clock = format({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const separator = (1.5).toLocaleString(locale).charAt(1);
  /** Keeps every digit of a decimal string. */
  const decimal = (value: string | number) => String(value).replace('.', separator);
  const reason = (given: Reason & { message?: string }) =>
    isRefusalCode(given.code) ? say(given, language) : (given.message ?? '');

  return {
    t,
    language,
    decimal,
    /** A saved number as a field starts with it. Left as it is, it is read back without a question. */
    typedNumber: (value: string | number) => decimal(unambiguous(value)),
    reason,
    /** The word for a field that is only known by its name at run time. */
    fieldName: (name: string) => termOrKey('field', name, language),
    term: <G extends TermGroup>(group: G, key: Term<G>) => term(group, key, language),
    count: (value: number) => value.toLocaleString(locale),
    /** AM or PM never goes on a line without its hour. */
    time: (at: Instant) => dateTime.format(new Date(at)).replace(/\s(?=[AP]M$)/, '\u00a0'),
    clock: (at: Instant) => clock.format(new Date(at)),
    day: (day: Day) => date.format(new Date(`${day}T00:00:00Z`)),
    /** A day that is near, so that its name matters more than its year. */
    weekday: (day: Day) => weekday.format(new Date(`${day}T00:00:00Z`)),
    age: (since: Instant) =>
      Date.now() - Date.parse(since) < 60_000
        ? t('common.justNow')
        : formatDistanceStrict(since, Date.now(), { locale: DATE_LOCALES[language] }),
    range: (item: Pick<TemplateItem, 'min' | 'max' | 'unit'>) => {
      const range = rangeText(item, decimal);
      return range && [range, item.unit].filter(Boolean).join(' ');
    },
    answer: (item: AnsweredQuestion) => sayAnswer(item, language, decimal),
    answerLines: (item: AnsweredQuestion) => sayAnswerLines(item, language, decimal),
    limits: (item: Question) => sayLimits(item, language, decimal),
    hold: (hold: Pick<Hold, 'reason' | 'news'>) => sayHold(hold, language),
    /** The free text of a line of history or a notification. */
    detail: (line: Parameters<typeof sayDetail>[0]) => sayDetail(line, language),
    /** Any failure, in words that say what to do. */
    failure(error: unknown): string {
      if (error instanceof Refusal) return reason(error.body);
      if (error instanceof NoReply) return t(error.kind === 'untrusted' ? 'trouble.untrusted' : 'common.unreachable');
      return error instanceof NewerFormat ? t('common.newerFormat') : t('common.unexpected', { detail: String(error) });
    }
  };
}

export type Words = ReturnType<typeof wordsFor>;
const known = new Map<Language, Words>();

/** Strings, terms, dates and numbers in the chosen language. */
export function useWords(): Words {
  const { i18n } = useTranslation();
  const language = LANGUAGES.find((candidate) => candidate === i18n.language) ?? 'en';
  const words = known.get(language) ?? wordsFor(i18n.getFixedT(language), language);
  known.set(language, words);
  return words;
}
