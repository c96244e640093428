// What 1.0.0 stored under a shelf.
import type { Command, ErrorBody, Instant, UploadFile, Values } from '@ovens/domain';

export const KEYS_1 = {
  edit: 'edit/',
  setback: 'setback/',
  ownRun: 'own/',
  delivered: 'delivered/',
  typing: 'draft/task/',
  task: 'lazy/task/',
  settings: 'cache/settings/settings',
  unit: 'cache/unit/'
} as const;

/** Its answers, fields and action may all be in one `editTask`. */
export interface Edit1 {
  id: string;
  command: Command;
  subject: string;
  title: string;
  /** The version of its record that the person was shown. */
  base: number | null;
  /** The values that it overwrites, or for an action or a signature all of the task's. */
  seen: Values;
  needs: string[];
  file?: UploadFile;
  /** The request that carried it and its neighbours, if one was ever tried. */
  sent?: { key: string; editIds: string[] };
}

/** One refusal, with every edit that fell with the refused one. */
export interface Setback1 {
  status: number;
  error: ErrorBody;
  causeId: string;
  editIds: string[];
  at: Instant;
}

/** The versions from `from` to `to` of one record were all made by this phone. */
export interface OwnRun1 {
  from: number;
  to: number;
}

export interface Delivered1 {
  key: string;
  edits: Edit1[];
  at: Instant;
}

export interface Typing1 {
  text: string;
  /** The saved text that the person was looking at when they began. */
  over: string;
}
