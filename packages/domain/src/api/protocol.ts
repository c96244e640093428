import type { Reason } from '../messages';
import type { Checklist, PackedTask, TaskPatch } from '../packing';
import type {
  ChecklistItem,
  Colleague,
  Dashboard,
  FactorySettings,
  Instant,
  Instrument,
  MaintenanceEntry,
  Notification,
  Person,
  Profile,
  Recipe,
  Task,
  Template,
  Unit,
  User
} from '../model';
import type { TemplateClash } from '../templates/merge';
import type { SheetNotes } from './reports';

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export interface Session {
  token: string;
  profile: Profile;
}

/** The reply to an invite or a reset. `mail` says what became of the email. */
export interface Invitation extends User {
  inviteCode: string;
  /** `pending`: the mail server has not answered yet, and the email may still arrive. */
  mail: 'sent' | 'pending' | 'failed' | 'off';
  mailError?: string;
}

export interface Blocker extends Reason {
  message: string;
  itemId?: string;
}

/** Every refusal. With `blockers` or `issues`, the code and message are those of the first. */
export interface ErrorBody extends Reason {
  message: string;
  blockers?: Blocker[];
  /** Bad input. `field` is the path in the body, such as `items[2].min`. */
  issues?: (Reason & { field: string; message: string })[];
  current?: unknown;
  changedBy?: Person;
  /** The items whose answers clashed, as they stand. */
  items?: ChecklistItem[];
  /** The fields whose values clashed. */
  fields?: string[];
  /** What two admins both changed in a template. */
  clashes?: TemplateClash[];
  /** For a spreadsheet whose header will not do: what its sender can say about its columns. */
  sheet?: SheetNotes;
  /** For a queued write: the records that it was judged on, as they stand. */
  changes?: Change[];
}

/** What a phone caches. `settings` and `dashboard` have one record each, whose id is the kind. */
export interface Records {
  unit: Unit;
  task: PackedTask;
  checklist: Checklist;
  template: Template;
  recipe: Recipe;
  instrument: Instrument;
  maintenance: MaintenanceEntry;
  notification: Notification;
  colleague: Colleague;
  settings: FactorySettings;
  dashboard: Dashboard;
}
export type RecordKind = keyof Records;

/**
 * A record as its reader may see it, with the change counter's value when it was last written. A null record is a
 * removal. Removing a unit removes its tasks and maintenance entries with it.
 */
export type Change = { [K in RecordKind]: { kind: K; id: string; seq: number; record: Records[K] | null } }[RecordKind];

/** What a caller with no protocol number gets in place of a `Change`: whole tasks, and no checklists. */
export type PlainChange =
  Exclude<Change, { kind: 'task' | 'checklist' }> | { kind: 'task'; id: string; seq: number; record: Task | null };

/**
 * `GET /sync`. A task never comes without its unit, and a unit that changed comes with all its tasks in scope. With no
 * cursor, finished units older than `LIMITS.recentDays` are left out. The dashboard comes with every last page.
 */
export interface Pull {
  changes: Change[];
  /** Opaque. */
  cursor: string;
  more: boolean;
  /** The cursor was for another scope or epoch, or there was none: these changes start the cache afresh. */
  reset: boolean;
  epoch: string;
  profile: Profile;
  /** The server's time, from which a phone learns how wrong its own clock is. */
  now: Instant;
}

/**
 * The reply to a queued write sent with `Prefer: return=changes`. `changes` are the records in scope that it touched
 * (the unit always comes with a task; the dashboard comes when a count moved). On a repeat they are read afresh.
 */
export interface Applied {
  changes: Change[];
  /** In place of the command's task, if the phone holds it as it was just before this write. */
  patch?: TaskPatch;
}

/** Raised whenever an app of the release before could misread a record, or could no longer keep a promise. */
export const PROTOCOL = 2;

export const HEADERS = {
  idempotencyKey: 'idempotency-key',
  prefer: 'prefer',
  /** The epoch that the phone last pulled. A write with another one is refused with 412 `restored`. */
  epoch: 'x-epoch',
  /** The app's `PROTOCOL`. One that the server cannot serve is refused with 426 `update_needed`. */
  protocol: 'x-protocol',
  /** The `seq` at which the phone holds the task that a write is about. */
  taskSeq: 'x-task-seq'
} as const;
export const PREFER_CHANGES = 'return=changes';

/** `POST /sync/receipts`: which of the keys sent does the server hold a receipt for? Asked after a restore. */
export interface KnownReceipts {
  known: string[];
}

/** An image held by the phone's file store, sent as the multipart field `file`. */
export interface UploadFile {
  path: string;
  name: string;
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  /** JSON, or with `file` the other multipart fields. */
  body?: object;
  file?: UploadFile;
  headers?: Record<string, string>;
}

export interface ApiReply {
  status: number;
  body: unknown;
}
