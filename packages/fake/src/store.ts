import {
  canSeeUnit,
  colleagueOf,
  isStaff,
  STAGES,
  taskIdOf,
  type Access,
  type Actor,
  type ErrorBody,
  type HistoryEvent,
  type Profile,
  type Records,
  type SavedRevision,
  type SessionEnding,
  type Task,
  type TaskPatch,
  type UnitFile
} from '@ovens/domain';
import { starterSettings, starterTemplates } from '@ovens/domain/starter';

const STARTERS = starterTemplates(new Date(0).toISOString());

/** Tasks are kept whole, and packed only on their way to an app. */
type Kept = Omit<Records, 'task' | 'checklist'> & { task: Task };
type KeptKind = keyof Kept;

export interface Account extends Profile {
  invited: boolean;
  password: string | null;
  code: string | null;
  formerAccess: Access[];
}

export interface Row<K extends KeptKind = KeptKind> {
  kind: K;
  id: string;
  seq: number;
  record: Kept[K] | null;
  /** For a notification, its reader. */
  ownerId?: string;
  /** For a unit, every dealer that it has had: they are the ones told when it goes. */
  dealerIds?: (string | null)[];
}

export interface Receipt {
  fingerprint: string;
  /** Wholly or in part. */
  applied: boolean;
  result?: object;
  refused?: { status: number; body: ErrorBody };
}

/** All that the fake knows. Records are never changed in place, so a shallow copy is a backup. */
export class Store {
  seq = 0;
  epoch = 'epoch-1';
  rows = new Map<string, Row>();
  accounts = new Map<string, Account>();
  receipts = new Map<string, Receipt>();
  history: HistoryEvent[] = [];
  /** Every revision of every template, oldest first. */
  revisions: SavedRevision[] = STARTERS.map((template) => ({ template, by: null, reason: null }));
  /** The account that each token signs in. */
  readonly sessions = new Map<string, string>();
  readonly endedSessions = new Map<string, SessionEnding>();
  readonly patchListeners = new Set<(patch: TaskPatch, task: Task) => void>();
  private ids = 0;

  constructor(readonly now: () => string) {
    for (const template of STARTERS) this.put('template', template.id, template);
    this.put('settings', 'settings', starterSettings('UTC'));
  }

  newId = () => `fake-${++this.ids}`;

  row = <K extends KeptKind>(kind: K, id: string) => this.rows.get(`${kind}/${id}`) as Row<K> | undefined;
  get = <K extends KeptKind>(kind: K, id: string): Kept[K] | null => this.row(kind, id)?.record ?? null;
  rowsOf = <K extends KeptKind>(kind: K) => [...this.rows.values()].filter((row): row is Row<K> => row.kind === kind);
  list = <K extends KeptKind>(kind: K): Kept[K][] =>
    this.rowsOf(kind).flatMap(({ record }) => (record ? [record] : []));

  put<K extends KeptKind>(kind: K, id: string, record: Kept[K] | null, extra: Partial<Row<K>> = {}): void {
    this.rows.set(`${kind}/${id}`, { ...this.row(kind, id), ...extra, kind, id, record, seq: ++this.seq });
  }

  file(unitId: string): UnitFile | null {
    const unit = this.get('unit', unitId);
    const tasks = STAGES.flatMap((stage) => this.get('task', taskIdOf(unitId, stage)) ?? []);
    return unit && { unit, tasks: Object.fromEntries(tasks.map((task) => [task.stage, task])) };
  }

  unitsFor = (actor: Actor) => this.list('unit').filter((unit) => canSeeUnit(actor, unit));

  saveAccount(account: Account): Account {
    this.accounts.set(account.id, account);
    this.put('colleague', account.id, colleagueOf(account));
    return account;
  }

  /** Takes back the notifications that their readers may no longer see. */
  withdrawNotifications(gone: (reader: Account, unitId: string) => boolean): void {
    for (const { id, ownerId, record } of this.rowsOf('notification')) {
      const reader = this.accounts.get(ownerId ?? '');
      if (record && reader && gone(reader, record.unitId)) this.put('notification', id, null);
    }
  }

  couldSee = (actor: Actor, { dealerIds = [] }: Row<'unit'>) =>
    isStaff(actor) || dealerIds.some((dealerId) => canSeeUnit(actor, { dealerId }));

  backup() {
    const { rows, accounts, receipts, history, seq } = this;
    const copy = {
      rows: new Map(rows),
      accounts: new Map(accounts),
      receipts: new Map(receipts),
      history: [...history],
      revisions: [...this.revisions],
      seq
    };
    return { restore: () => void Object.assign(this, copy, { epoch: `epoch-${this.newId()}` }) };
  }
}
