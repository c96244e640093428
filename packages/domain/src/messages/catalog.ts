import { createInstance } from 'i18next';
import type { ReportedNews } from '../model/news';
import type { Language } from '../model/vocabulary';
import { en } from './en';
import { es } from './es';

export type Params = Record<string, string | number>;
export type RefusalCode = keyof typeof en.refusal;
export type HistoryCode = keyof typeof en.history;
export type NoticeCode = keyof typeof en.notice;
export type TermGroup = keyof typeof en.term;
export type Term<G extends TermGroup> = keyof (typeof en.term)[G] & string;

/** A refusal that can be put into words in any language. */
export interface Reason {
  code: RefusalCode;
  params?: Params;
  /** For a hold that bad news placed: the news, which `say` words in place of `params.reason`. */
  news?: ReportedNews;
}

const catalogs = { en, es };
const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false }
});
// A wait is counted in seconds for programs, and rounded up to whole minutes for people.
i18n.services.formatter?.add('minutes', (seconds: number) => String(Math.ceil(seconds / 60)));

/** The product's word for a stage, a status, a field and so on. An unknown one stays as it is. */
export const term = <G extends TermGroup>(group: G, key: Term<G>, language: Language = 'en') =>
  termOrKey(group, key, language);

/** As `term`, for a key that is only known at run time. */
export function termOrKey(group: TermGroup, key: string, language: Language): string {
  const terms: Record<string, string> = catalogs[language].term[group];
  return Object.hasOwn(terms, key) ? (terms[key] ?? key) : key;
}

const isGroup = (name: string): name is TermGroup => Object.hasOwn(en.term, name);

/** A parameter named after a group of terms, such as `stage` or `field`, is translated too. */
export function compose(key: string, params: Params = {}, language: Language): string {
  const replace = Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      isGroup(name) ? termOrKey(name, String(value), language) : value
    ])
  );
  return i18n.t(key, { defaultValue: key, lng: language, replace });
}

export const isRefusalCode = (code: unknown): code is RefusalCode =>
  typeof code === 'string' && Object.hasOwn(en.refusal, code);
