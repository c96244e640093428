import type { Day, Instant } from './vocabulary';

/** A photo of a calibration certificate. It opens at `url`, for staff. */
export interface Certificate {
  id: string;
  url: string;
  addedAt: Instant;
}

/** What the register says of an instrument, from one save to the next. */
export interface InstrumentEntry {
  tag: string;
  name: string;
  /** The last day on which it may be used. */
  dueOn: Day;
  /** It is out of service. An instrument is never deleted, because records name it. */
  retired: boolean;
  certificate: Certificate | null;
  updatedAt: Instant;
  updatedBy: string;
  updatedByName: string;
}

export interface Instrument extends InstrumentEntry {
  id: string;
  version: number;
  /** Oldest first. A test that arrives late is judged on the entry that stood when it was made. */
  earlier: InstrumentEntry[];
}

export type InstrumentState = 'in_date' | 'overdue' | 'retired' | 'unknown';

/** An instrument that a checklist names. One that the register does not have keeps its tag as typed. */
export interface InstrumentUsed {
  tag: string;
  name: string | null;
  dueOn: Day | null;
  state: InstrumentState;
}

/** The instruments of one checklist, as the register had them on the day of its verdict. */
export interface Calibration {
  day: Day;
  instruments: InstrumentUsed[];
}
