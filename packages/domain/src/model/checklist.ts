import type { Fuel, Instant, ItemKind, ItemUse, Person, PhotoRule, TemplateStage } from './vocabulary';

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

export type TemplateRef = Pick<Template, 'id' | 'name' | 'revision'>;

export interface ItemComment {
  /** Null on a comment from 1.0.0, which did not record the author. */
  by: Person | null;
  text: string;
  doneAt: Instant | null;
}

export interface ChecklistItem extends TemplateItem {
  id: string;
  taskId: string;
  /** "true", "false", a decimal with a point, or text. */
  value: string | null;
  doneAt: Instant | null;
  doneBy?: Person;
  comments?: ItemComment[];
  /** The text of all `comments`, one to a line. */
  comment?: string;
  outOfRange: boolean;
  /** Failing answers that were replaced before the verdict, or that a colleague gave again. */
  replaced?: { value: string; by?: Person; doneAt: Instant | null }[];
}
