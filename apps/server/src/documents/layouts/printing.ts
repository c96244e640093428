import {
  dayOf,
  LANGUAGES,
  term,
  type Day,
  type FactorySettings,
  type Instant,
  type Language,
  type Stamp,
  type Term,
  type TermGroup,
  type Unit
} from '@ovens/domain';
import type { Block, Fact, Report, Styled } from '../content';
import { COMMON } from '../words/common';
import { formatsFor, type Formats } from './formats';

/** A block that may be left out. */
export type Part = Block | false | null | undefined | '';

/** One printing of a document: whose it is, when it was made, and the language and formats of its reader. */
export class Printing {
  readonly language: Language;
  readonly time: Formats['time'];
  /** Writes a day of the calendar. `day` writes the factory's day of an instant. */
  readonly date: Formats['date'];
  readonly decimal: Formats['decimal'];
  readonly amount: Formats['amount'];

  /** @param locale the reader's, such as `es` or `es-MX`. Without one, the words are English and dates are ISO. */
  constructor(
    readonly settings: FactorySettings,
    readonly now: Instant,
    locale?: string
  ) {
    this.language = LANGUAGES.find((language) => language === locale?.split('-')[0]) ?? 'en';
    const formats = formatsFor(locale, settings.timeZone);
    this.time = formats.time;
    this.date = formats.date;
    this.decimal = formats.decimal;
    this.amount = formats.amount;
  }

  /** The reader's half of a file in `words/`. */
  words = <Words>(both: Record<Language, Words>): Words => both[this.language];

  term = <G extends TermGroup>(group: G, key: Term<G>) => term(group, key, this.language);

  day = (instant: Instant) => this.date(dayOf(instant, this.settings.timeZone));

  dateIfAny = (day: Day | null | undefined) => day && this.date(day);

  /** The device's time, and the server's too where the two differ, as they do after work offline. */
  when({ doneAt, at }: Pick<Stamp, 'doneAt' | 'at'>): string {
    const apart = Math.abs(Date.parse(at) - Date.parse(doneAt)) >= 60_000;
    return apart ? `${this.time(doneAt)}\n${this.words(COMMON).received(this.time(at))}` : this.time(doneAt);
  }

  byAndWhen = ({ by, doneAt }: Pick<Stamp, 'by' | 'doneAt'>) => `${own(by.name)}, ${this.time(doneAt)}`;

  report(title: string, serial: string, badge: Styled | undefined, parts: Part[]): Report {
    return {
      kind: 'report',
      title,
      serial,
      badge,
      language: this.language,
      paper: this.settings.paper,
      company: this.settings.companyName,
      footer: this.words(COMMON).printed(this.time(this.now), this.settings.timeZone),
      blocks: parts.filter((part) => typeof part === 'object' && part !== null)
    };
  }
}

/** A user's text within a sentence. Without this, a name in Arabic would turn round the date that follows it. */
export const own = (text: string) => `\u2068${text}\u2069`;

export const fact = (label: string, value: Fact['value']): Fact => ({ label, value });
export const facts = (...list: Fact[]): Block => ({ kind: 'facts', facts: list });
export const heading = (text: string, badge?: Styled): Block => ({ kind: 'heading', text, badge });
export const subheading = (text: string): Block => ({ kind: 'subheading', text });
export const muted = (text: string): Styled => ({ text, tone: 'muted' });

export const note = (tone: NonNullable<Styled['tone']>, title: string, ...body: (Styled | string | null)[]): Block => ({
  kind: 'note',
  title,
  body,
  tone
});

export function ovenFacts(
  { model, fuel, customer, site }: Pick<Unit, 'model' | 'fuel' | 'customer' | 'site'>,
  printing: Printing
): Fact[] {
  const words = printing.words(COMMON);
  return [
    fact(words.model, fuel ? `${own(model)} · ${printing.term('fuel', fuel)}` : model),
    fact(words.customer, customer),
    fact(words.site, site)
  ];
}
