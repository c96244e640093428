import {
  canSeeUnit,
  colleagueOf,
  isStaff,
  STAGES,
  taskIdOf,
  type Actor,
  type HistoryEvent,
  type Profile,
  type RecordKind,
  type Records,
  type UnitFile
} from '@ovens/domain';
import { starterSettings, starterTemplates } from '@ovens/domain/starter';

const STARTERS = starterTemplates(new Date(0).toISOString());

export interface Account extends Profile {
  invited: boolean;
  password: string | null;
  code: string | null;
}

export interface Row<K extends RecordKind = RecordKind> {
  kind: K;
  id: string;
  seq: number;
  record: Records[K] | null;
  /** For a notification, its reader. */
  ownerId?: string;
  /** For a unit, every dealer that it has had: they are the ones told when it goes. */
  dealerIds?: (string | null)[];
}

export interface Receipt {
  fingerprint: string;
  status: number;
  body: unknown;
  /** Set for a write that was applied. */
  versions?: Record<string, number>;
}

/** All that the fake knows. Records are never changed in place, so a shallow copy is a backup. */
export class Store {
  seq = 0;
  epoch = 'epoch-1';
  rows = new Map<string, Row>();
  accounts = new Map<string, Account>();
  receipts = new Map<string, Receipt>();
  history: HistoryEvent[] = [];
  readonly sessions = new Map<string, string>();
  private ids = 0;

  constructor(readonly now: () => string) {
    for (const template of STARTERS) this.put('template', template.id, template);
    this.put('settings', 'settings', starterSettings('UTC'));
  }

  newId = () => `fake-${++this.ids}`;

  row = <K extends RecordKind>(kind: K, id: string) => this.rows.get(`${kind}/${id}`) as Row<K> | undefined;
  get = <K extends RecordKind>(kind: K, id: string): Records[K] | null => this.row(kind, id)?.record ?? null;
  rowsOf = <K extends RecordKind>(kind: K) => [...this.rows.values()].filter((row): row is Row<K> => row.kind === kind);
  list = <K extends RecordKind>(kind: K): Records[K][] =>
    this.rowsOf(kind).flatMap(({ record }) => (record ? [record] : []));

  put<K extends RecordKind>(kind: K, id: string, record: Records[K] | null, extra: Partial<Row<K>> = {}): void {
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
      seq
    };
    return { restore: () => void Object.assign(this, copy, { epoch: `epoch-${this.newId()}` }) };
  }
}
