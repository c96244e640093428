import {
  applyPatch,
  checklistIdsOf,
  packTask,
  parseTaskId,
  STAGES,
  taskIdOf,
  unpackTask,
  type Change,
  type Instant,
  type PackedTask,
  type RecordKind,
  type Records,
  type Task,
  type TaskPatch,
  type UnitFile
} from '@ovens/domain';
import type { Shelf } from './shelf';

interface Entry<K extends RecordKind = RecordKind> {
  seq: number;
  /** Null is a removal, kept in memory so that a slow reply cannot bring the record back. */
  record: Records[K] | null;
}

export interface Position {
  scope: string;
  epoch: string | null;
  cursor: string | null;
  /** Every page of the first pull has arrived. */
  whole: boolean;
  syncedAt: Instant | null;
  /** The server's time at the last pull, and by how many milliseconds it was ahead of this device's. */
  clock?: { heardAt: Instant; aheadMs: number };
  /** The release of the app that pulled it. */
  appVersion?: string;
}

const POSITION = 'position';
/** Tasks are the bulk. They have their own prefix and are read only when their unit is opened. */
const keyOf = (kind: RecordKind, id: string) => `${kind === 'task' ? 'lazy' : 'cache'}/${kind}/${id}`;
const taskKeys = (unitId: string) => STAGES.map((stage) => keyOf('task', taskIdOf(unitId, stage)));
const partsOf = (key: string) => key.split('/').slice(1) as [RecordKind, string];
export const isCacheKey = (key: string) => /^(lazy|cache)\//.test(key);

/** The records that the server has confirmed. Memory always takes them; storage does while it has room. */
export class Cache {
  position: Position = { scope: '', epoch: null, cursor: null, whole: false, syncedAt: null };
  /** How many times the server has sent changes. */
  arrivals = 0;
  private readonly kinds = new Map<RecordKind, Map<string, Entry>>();
  /** Tasks are held packed, and unpacked when they are first shown. */
  private readonly unpacked = new WeakMap<PackedTask, Task>();
  private readonly opened = new Set<string>();
  /** Storage lacks something that memory has, so the cursor must not be stored: the next start pulls it again. */
  private gappy = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly onChange: (kind: RecordKind, id: string) => void,
    private readonly onOpened: (unitId: string) => void
  ) {}

  async open(scope: string, appVersion?: string): Promise<void> {
    const [position, entries] = await Promise.all([
      this.shelf.get<Position>(POSITION),
      this.shelf.all<Entry>('cache/')
    ]);
    this.position = position ?? { ...this.position, scope };
    if (this.position.appVersion !== appVersion) this.position = { ...this.position, cursor: null };
    if (this.position.scope !== scope) return this.clear(scope);
    for (const [key, entry] of entries) {
      const [kind, id] = partsOf(key);
      this.table(kind).set(id, entry);
    }
  }

  private table<K extends RecordKind>(kind: K): Map<string, Entry<K>> {
    if (!this.kinds.has(kind)) this.kinds.set(kind, new Map());
    return this.kinds.get(kind) as Map<string, Entry<K>>;
  }

  get<K extends RecordKind>(kind: K, id: string): Records[K] | undefined {
    return this.table(kind).get(id)?.record ?? undefined;
  }

  list<K extends RecordKind>(kind: K): Records[K][] {
    const records: Records[K][] = [];
    for (const { record } of this.table(kind).values()) if (record) records.push(record);
    return records;
  }

  /** A task counts as missing if storage was too full for a checklist that it names. */
  task(id: string): Task | undefined {
    const packed = this.get('task', id);
    if (!packed) return undefined;
    const findChecklist = (checklistId: string) => this.get('checklist', checklistId);
    if (!this.unpacked.has(packed) && checklistIdsOf(packed).every(findChecklist)) {
      this.unpacked.set(packed, unpackTask(packed, findChecklist));
    }
    return this.unpacked.get(packed);
  }

  seqOfTask = (id: string) => (this.task(id) ? this.table('task').get(id)?.seq : undefined);

  file(unitId: string): UnitFile | null {
    const unit = this.get('unit', unitId);
    const tasks = STAGES.flatMap((stage) => this.task(taskIdOf(unitId, stage)) ?? []);
    return unit ? { unit, tasks: Object.fromEntries(tasks.map((task) => [task.stage, task])) } : null;
  }

  isOpened = (unitId: string) => this.opened.has(unitId);

  isKept = (unitId: string) =>
    this.position.whole && !this.gappy && Object.keys(this.file(unitId)?.tasks ?? {}).length > 0;

  /** Reads these units' tasks into memory. */
  async openUnits(unitIds: Iterable<string>): Promise<void> {
    const fresh = [...new Set(unitIds)].filter((id) => !this.opened.has(id));
    const stored = await this.shelf.getMany<Entry>(fresh.filter((id) => this.get('unit', id)).flatMap(taskKeys));
    for (const [key, entry] of stored) this.take(...partsOf(key), entry);
    for (const id of fresh) {
      this.opened.add(id);
      this.onOpened(id);
    }
  }

  private take(kind: RecordKind, id: string, entry: Entry): boolean {
    if ((this.table(kind).get(id)?.seq ?? -1) > entry.seq) return false;
    this.table(kind).set(id, entry);
    this.onChange(kind, id);
    return true;
  }

  private drop(key: string): void {
    const [kind, id] = partsOf(key);
    if (this.table(kind).delete(id)) this.onChange(kind, id);
  }

  private keysUnder(unitId: string): string[] {
    const entries = this.list('maintenance').filter((entry) => entry.unitId === unitId);
    return [...taskKeys(unitId), ...entries.map(({ id }) => keyOf('maintenance', id))];
  }

  /** Keeps the higher of each record. */
  async apply(changes: Change[]): Promise<void> {
    this.arrivals++;
    const units = changes.filter(({ kind }) => kind === 'unit');
    await this.openUnits(units.map(({ id }) => id));
    const writes: [string, Entry][] = [];
    const removals: string[] = [];
    // A task is stored after its unit and its checklists, so that storage which is cut short never has it without them.
    const tasks = changes.filter(({ kind }) => kind === 'task');
    for (const { kind, id, seq, record } of [...changes.filter((change) => change.kind !== 'task'), ...tasks]) {
      if (kind === 'checklist' && this.get(kind, id) && !this.gappy) continue;
      const orphan = kind === 'task' && record && !this.get('unit', record.unitId);
      if (orphan || !this.take(kind, id, { seq, record })) continue;
      if (record) {
        writes.push([keyOf(kind, id), { seq, record }]);
        continue;
      }
      const under = kind === 'unit' ? this.keysUnder(id) : [];
      under.forEach((key) => this.drop(key));
      removals.push(...under, keyOf(kind, id));
    }
    await this.shelf.remove(removals);
    await this.shelf.setMany(writes).catch(() => (this.gappy = true));
  }

  /** Resolves with false if the patch does not fit, because the phone has missed a write to that task. */
  async patch(patch: TaskPatch): Promise<boolean> {
    await this.openUnits([parseTaskId(patch.task)?.unitId ?? '']);
    const [task, seq] = [this.task(patch.task), this.seqOfTask(patch.task)];
    if (!task || seq !== patch.after) return seq !== undefined && seq >= patch.seq;
    const patched = applyPatch(task, patch);
    const record = packTask(patched).task;
    this.unpacked.set(record, patched);
    await this.apply([{ kind: 'task', id: task.id, seq: patch.seq, record }]);
    return true;
  }

  /** Call after `apply`: records first, then the cursor. */
  async advance(position: Position): Promise<void> {
    const stored = this.gappy ? { ...position, cursor: null, whole: false } : position;
    await this.shelf.set(POSITION, stored).catch((error: unknown) => {
      // Without its cursor the next start only pulls more. Without its epoch it could miss a restore.
      if (position.epoch !== this.position.epoch) throw error;
    });
    this.position = position;
  }

  /** Empties the cache. The new scope is stored last, so that a clearing cut short is done again. */
  async clear(scope: string): Promise<void> {
    for (const [kind, table] of this.kinds) for (const id of [...table.keys()]) this.drop(keyOf(kind, id));
    this.opened.clear();
    await this.advance({ ...this.position, cursor: null, whole: false });
    await this.shelf.remove([...(await this.shelf.keys('lazy/')), ...(await this.shelf.keys('cache/'))]);
    this.gappy = false;
    await this.advance({ ...this.position, scope });
  }

  /** Takes units off storage to make room. They stay in memory. */
  async evict(unitIds: string[]): Promise<void> {
    await this.openUnits(unitIds);
    this.gappy = true;
    await this.shelf.set(POSITION, { ...this.position, cursor: null, whole: false });
    await this.shelf.remove(unitIds.flatMap((id) => [...taskKeys(id), keyOf('unit', id)]));
  }

  /** Lets go of records that are too old to carry. The server still has them. */
  async forget(kind: RecordKind, ids: string[]): Promise<void> {
    const keys = ids.flatMap((id) => [...(kind === 'unit' ? this.keysUnder(id) : []), keyOf(kind, id)]);
    keys.forEach((key) => this.drop(key));
    await this.shelf.remove(keys);
  }

  /** Takes in what another tab has stored. */
  async reread(keys: string[]): Promise<void> {
    if (keys.includes(POSITION)) this.position = (await this.shelf.get<Position>(POSITION)) ?? this.position;
    const stored = await this.shelf.getMany<Entry>(keys.filter(isCacheKey));
    for (const key of keys.filter(isCacheKey)) {
      const entry = stored.get(key);
      if (entry) this.take(...partsOf(key), entry);
      else this.drop(key);
    }
  }
}
