import type { Actor, Day, FactorySettings, Instant, Instrument, OpenItem, ReportedNews, Stage, Unit } from '../model';

/** What a phone holds, already cut to its reader's scope. A reason about another kind of record adds it here. */
export interface HeldRecords {
  units: readonly Unit[];
  instruments: readonly Instrument[];
}

export interface Reader {
  actor: Actor;
  now: Instant;
  /** In the factory's time zone. */
  today: Day;
  settings: FactorySettings;
}

/** Where a concern is dealt with: a stage's task, the unit's own page, its return visit, a recall's ovens, or an entry of the instrument register. */
export type Place =
  { unitId: string; stage?: Stage } | { returnTo: string } | { recallId: string } | { instrumentId: string };

/** One thing that is waiting for someone. */
export interface Concern {
  /** No other concern with the same reason has this id. */
  id: string;
  /** What it is about, such as an oven's serial number. */
  subject: string;
  since: Instant;
  /** The last day on which it can be dealt with. */
  dueOn?: Day;
  /** What people said about it, or else whose oven it is. Show it through `sayDetail`. */
  detail: string | null;
  news?: ReportedNews;
  /** The open item that `detail` names. Show it through `sayOpenItem`, or a check's No would read as a Yes. */
  openItem?: OpenItem;
  /** For a recall, how many ovens it holds. */
  ovens?: number;
  /** How many more of its kind the oven has. */
  others?: number;
  place: Place;
}

export interface ReasonRule {
  /** Lower comes first. */
  rank: number;
  find(records: HeldRecords, reader: Reader): Concern[];
}
