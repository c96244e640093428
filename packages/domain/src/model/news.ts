import type { Category, FINDING_KINDS, Instant, ItemKind, NewsKind, ReportKind, Stage } from './vocabulary';

/** Something that a person found wrong with an oven. It can be read without the task or checklist that it was for. */
export interface BadNews {
  kind: NewsKind;
  stage: Stage;
  attempt: number;
  /** When the author's device says that they wrote it. With the author, it tells one piece of news from another. */
  doneAt?: Instant;
  answer?: { itemId: string; label: string; kind: ItemKind; unit?: string | null; value: string };
  /** The reason of a Fail or a Cannot proceed, or the notes of a damage report. */
  reason?: string | null;
  category?: Category | null;
  inspectionId?: string;
  findings?: { kind: (typeof FINDING_KINDS)[number]; place?: string }[];
  /** What else a damage report says: see `DamageCase`. */
  report?: ReportKind;
  refused?: boolean;
  wrongSerial?: string | null;
  checks?: string[];
  /** The oven arrived sound, but is not what was ordered. */
  mismatch?: boolean;
}

export interface ReportedNews extends BadNews {
  /** The name of the person who found it. */
  reporter: string;
}
