import { dayOf, term, type FactorySettings, type Instant, type Stamp, type Unit } from '@ovens/domain';
import { localTimeIn } from '../../common/local-time';
import type { Block, Fact, Report, Styled } from '../content';

/** A block that may be left out. */
export type Part = Block | false | null | undefined | '';

/** One printing of a document: whose it is, when it was made, and the zone in which it gives times. */
export class Printing {
  readonly time: (instant: Instant) => string;

  constructor(
    readonly settings: FactorySettings,
    readonly now: Instant
  ) {
    this.time = localTimeIn(settings.timeZone);
  }

  day = (instant: Instant) => dayOf(instant, this.settings.timeZone);

  /** The device's time, and the server's too where the two differ, as they do after work offline. */
  when({ doneAt, at }: Pick<Stamp, 'doneAt' | 'at'>): string {
    const apart = Math.abs(Date.parse(at) - Date.parse(doneAt)) >= 60_000;
    return apart ? `${this.time(doneAt)}\nreceived ${this.time(at)}` : this.time(doneAt);
  }

  report(title: string, serial: string, badge: Styled | undefined, parts: Part[]): Report {
    return {
      kind: 'report',
      title,
      serial,
      badge,
      company: this.settings.companyName,
      footer: `Printed ${this.time(this.now)}. All times are in the ${this.settings.timeZone} time zone.`,
      blocks: parts.filter((part) => typeof part === 'object' && part !== null)
    };
  }
}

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

export const ovenFacts = ({ model, fuel, customer, site }: Pick<Unit, 'model' | 'fuel' | 'customer' | 'site'>) => [
  fact('Model', fuel ? `${model} · ${term('fuel', fuel)}` : model),
  fact('Customer', customer),
  fact('Site', site)
];
