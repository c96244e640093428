import type { Role, SessionEnding, Stage, Status, TemplateStage, Trace } from '@ovens/domain';
import type { Kysely } from 'kysely';
import type { QualityTables } from './quality-tables';

/**
 * A `doc` is a domain record as JSON. The columns beside it are what lists, scope and sync need of it. `seq` is the
 * change counter's value when the row was last written, and no two rows share one. A `place` sorts a list and pages it.
 * A `...Key` is text as the domain compares it. Flags are 0 or 1.
 */
export interface Schema extends QualityTables {
  /** One row. Every write locks it until it commits. */
  state: { id: number; seq: number; epoch: string; secret: string };
  settings: { id: number; seq: number; doc: string };
  users: {
    id: string;
    email: string;
    name: string;
    role: Role | null;
    dealerId: string | null;
    active: number;
    pushToken: string | null;
    passwordHash: string | null;
    codeHash: string | null;
    codeExpiresAt: string | null;
    seq: number;
  };
  /** A session that someone else ended keeps its row, so that its phone can be told why. */
  sessions: { id: string; userId: string; expiresAt: string; endedBecause: SessionEnding | null };
  /** The roles and dealer IDs that an account has had, as a list of `Access`. */
  formerAccess: { userId: string; doc: string };
  units: {
    id: string;
    serialKey: string;
    modelKey: string;
    dealerKey: string | null;
    place: string;
    finishedAt: string | null;
    seq: number;
    doc: string;
  };
  /** Every ending of every serial, so that any part of one is the start of a row. */
  serialTails: {
    tail: string;
    unitId: string;
    dealerKey: string | null;
    /** A search shorter than this also matches earlier in the same serial, and finds the unit there. */
    shortest: number;
  };
  /** The same for the other texts that find a unit. `field` is the text's place in `SEARCH_FIELDS`. */
  detailTails: Schema['serialTails'] & { field: number };
  tasks: {
    id: string;
    unitId: string;
    stage: Stage;
    /** Null while the task is in no queue. */
    status: Status | null;
    /** Set on the one task that the unit's dealer opens. */
    dealerKey: string | null;
    searchKey: string;
    place: string;
    seq: number;
    /** The task's `TaskRow`, as JSON. */
    summary: string;
    /** A `PackedTask`. */
    doc: string;
  };
  /** The questions that packed tasks name. A row never changes. */
  checklists: { id: string; doc: string };
  /** The whole factory's counts have an empty `dealerKey`. */
  counts: { dealerKey: string; stage: Stage; status: Status; total: number };
  /**
   * Holds, inspections and photos, which routes name without their unit. A photo has a stage and a file.
   * The photos of calibration certificates are here too, so that one table names every file that a backup must take.
   */
  parts: { id: string; unitId: string; stage: Stage | null; fileKey: string | null };
  /** A `doc` here is in the short form of `store/history-doc.ts`. */
  history: { unitId: string; seq: number; doc: string };
  notifications: {
    id: string;
    userId: string;
    unitId: string;
    place: number;
    unread: number;
    seq: number;
    doc: string;
  };
  /** Whatever their rows say, notifications up to the one `place` count as read, and up to the other as deleted. */
  inboxes: { userId: string; readUpTo: number; readAt: string; clearedUpTo: number | null };
  /** The files whose loss the operator has accepted. */
  lostFiles: { fileKey: string; acceptedAt: string };
  /** The files of photos that no record names any more. They are deleted once no backup can still be copying them. */
  discardedFiles: { fileKey: string; discardedAt: string };
  /** One row, from the first pruning on. */
  pruning: {
    id: number;
    ranAt: string;
    /** The counter stood at `markedSeq` then. It becomes `oldUpTo` once that is long enough ago. */
    markedAt: string;
    markedSeq: number;
    /** Removals and read notifications up to here may be gone, so a phone that is further behind starts afresh. */
    oldUpTo: number;
    /** Tasks written up to here have been searched for removed photos. */
    sweptUpTo: number;
  };
  receipts: {
    userId: string;
    keyHash: string;
    fingerprint: string;
    applied: number;
    createdAt: string;
    doc: string;
  };
  /** What has left the sight of those who listen to `topic`. */
  removals: { topic: string; seq: number; kind: RemovableKind; id: string };
  /** Every revision. `live` marks the newest of a variant that has not been deleted. */
  templates: {
    id: string;
    revision: number;
    stage: TemplateStage;
    live: number;
    authorId: string | null;
    /** It is not in the `doc`, which goes to dealers' phones too. */
    reason: string | null;
    seq: number;
    doc: string;
  };
  instruments: { id: string; seq: number; doc: string };
  /** The parts and instruments that each task names, for a recall. */
  traces: Trace & { unitId: string; stage: Stage; position: number };
  /** One row for each claim that has been filed. Its sums are decimal text, so that no database rounds them. */
  claims: { id: string; carrierKey: string; currency: string; claimed: string; recovered: string };
  /** The ovens that are or were on each load. */
  loads: { loadId: string; unitId: string };
  /** The certificates that are yet to be mailed. Rows with one `mailId` go in one mail, once one of them is due. */
  copiesDue: { unitId: string; mailId: string; dueAt: string };
  /** The imports that are under way. A `doc` is an `Import`. */
  imports: { id: string; state: 'draft' | 'accepted' | 'dropped'; begunAt: string; doc: string };
  /** The units that they have yet to make. A `doc` is the body of a `createUnit`. */
  importRows: { importId: string; position: number; serialKey: string; doc: string };
  recipes: { id: string; unitId: string | null; seq: number; doc: string };
  maintenance: { id: string; unitId: string; place: string; seq: number; doc: string };
}

export type RemovableKind = 'unit' | 'template' | 'recipe' | 'maintenance' | 'notification';

export type Db = Kysely<Schema>;

/** A record with the change counter's value when it was last written. */
export interface Stored<T> {
  seq: number;
  record: T;
}
