import type { Fuel, Instant, ItemKind, ItemUse, Person, PhotoRule, TemplateStage } from './vocabulary';

export interface ItemOption {
  label: string;
  /** Choosing it fails the item, required or not. */
  fails?: boolean;
}

export interface TemplateItem {
  key: string;
  label: string;
  kind: ItemKind;
  required: boolean;
  min?: number | null;
  max?: number | null;
  section?: string | null;
  unit?: string | null;
  help?: string | null;
  photo?: PhotoRule | null;
  use?: ItemUse | null;
  /** The answer "n/a" is taken. It counts as answered, and does not fail. */
  allowNa?: boolean | null;
  /** It asks about the kitchen, so one answer on a site visit is recorded on each oven. Ask `isAboutSite`. */
  aboutSite?: boolean | null;
  /** For a choice. */
  options?: ItemOption[] | null;
  /** For several readings: where each is taken, such as "Deck 1". `min` and `max` judge each one. */
  points?: string[] | null;
  /** How many of the points need a reading. All of them, unless this says fewer. */
  leastPoints?: number | null;
  /** The most by which the highest reading may exceed the lowest. */
  maxSpread?: number | null;
  /** For a timed step: how long it must run. */
  leastSeconds?: number | null;
}

/** The newest revision of one variant. Its id comes from stage, model and fuel. */
export interface Template {
  id: string;
  stage: TemplateStage;
  model: string | null;
  fuel: Fuel | null;
  name: string;
  revision: number;
  /** The limits are the starter values, which no admin has saved yet. */
  starter: boolean;
  items: TemplateItem[];
  updatedAt: Instant;
}

export type TemplateRef = Pick<Template, 'id' | 'name' | 'revision' | 'starter'>;

export interface ItemComment {
  /** Null on a comment from 1.0.0, which did not record the author. */
  by: Person | null;
  text: string;
  doneAt: Instant | null;
}

export interface ChecklistItem extends TemplateItem {
  id: string;
  taskId: string;
  /** "n/a", or what its kind in `ITEM_KIND_RULES` stores. */
  value: string | null;
  doneAt: Instant | null;
  doneBy?: Person;
  comments?: ItemComment[];
  /** The text of all `comments`, one to a line. */
  comment?: string;
  outOfRange: boolean;
  /** Failing answers that were replaced before the verdict, or that a colleague `repeated`. */
  replaced?: { value: string; by?: Person; doneAt: Instant | null; repeated?: true }[];
}
