import {
  countUnit,
  isMaintenanceCommand,
  isRecipeCommand,
  parseTaskId,
  stagesOf,
  viewFile,
  zeroCounts,
  type Command,
  type Context,
  type RecordKind,
  type Records,
  type StageCounts,
  type Task,
  type Unit,
  type UnitFile
} from '@ovens/domain';
import { replaceEqualDeep } from '@tanstack/query-core';
import type { Cache } from './cache';
import type { Outbox } from './outbox';
import { replay, type LaneState, type Replayed } from './replay';

type Listed = Exclude<RecordKind, 'task' | 'checklist' | 'dashboard'>;

/** A record that the queue shows otherwise than the cache has it. Without a record, the queue has deleted it. */
type Edited = [id: string, record: unknown];

const isSameList = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((entry, index) => entry === b[index]);

/**
 * What the screens show: confirmed records with the queue replayed on top. Whatever has not changed is the same
 * object from one call to the next.
 */
export class View {
  private readonly lanes = new Map<string, LaneState>();
  private readonly staleLanes = new Set<string>();
  private readonly derivations = new Map<string, unknown>();
  private readonly lists = new Map<RecordKind, unknown>();
  private readonly staleLists = new Set<RecordKind>();
  /** The edited records that each list was made with. A list has no entry here once the cache has changed under it. */
  private readonly listedEdits = new Map<RecordKind, Edited[]>();

  constructor(
    private readonly cache: Cache,
    private readonly outbox: Outbox,
    private readonly context: () => Context
  ) {}

  laneChanged(lane: string): void {
    this.derivations.delete(lane);
    if (this.lanes.has(lane)) this.staleLanes.add(lane);
    for (const kind of ['unit', 'maintenance', 'recipe', 'dashboard'] as const) this.staleLists.add(kind);
  }

  recordChanged(kind: RecordKind, id: string): void {
    this.staleLists.add(kind);
    this.listedEdits.delete(kind);
    if (kind === 'unit' || kind === 'task' || kind === 'recipe') this.laneChanged(parseTaskId(id)?.unitId ?? id);
    else if (kind === 'maintenance' || kind === 'template' || kind === 'instrument')
      this.outbox.laneIds().forEach((lane) => this.laneChanged(lane));
  }

  confirmed(lane: string): LaneState {
    return { file: this.cache.file(lane), entries: {}, recipe: this.cache.get('recipe', lane) ?? null };
  }

  /** Keeps one value that is worked out from a lane, until that lane changes. */
  derived<T>(lane: string, derive: () => T): T {
    if (!this.derivations.has(lane)) this.derivations.set(lane, derive());
    return this.derivations.get(lane) as T;
  }

  /** The state with the maintenance entry that a command is about, if the lane has not touched it yet. */
  including(state: LaneState, command: Command): LaneState {
    if (!isMaintenanceCommand(command) || Object.hasOwn(state.entries, command.id)) return state;
    return { ...state, entries: { ...state.entries, [command.id]: this.cache.get('maintenance', command.id) ?? null } };
  }

  /** A command on top of a state, cut down to what this user may see. */
  replay(state: LaneState, command: Command): Replayed {
    const context = this.context();
    const next = replay(this.including(state, command), command, context);
    const { file } = next.state;
    if (!file || file === state.file) return next;
    return { ...next, state: { ...next.state, file: viewFile(context.actor, file) } };
  }

  state(lane: string): LaneState {
    const known = this.lanes.get(lane);
    if (known && !this.staleLanes.delete(lane)) return known;
    let state = this.confirmed(lane);
    for (const { command } of this.outbox.queuedIn(lane)) state = this.replay(state, command).state;
    state = replaceEqualDeep(known, state);
    this.lanes.set(lane, state);
    return state;
  }

  /** Shows a new edit without replaying those before it. */
  advance(lane: string, command: Command, next: LaneState): void {
    const before = this.lanes.get(lane);
    this.derivations.delete(lane);
    const state = replaceEqualDeep(before, next);
    this.lanes.set(lane, state);
    if (isRecipeCommand(command)) this.staleLists.add('recipe');
    else if (isMaintenanceCommand(command)) this.staleLists.add('maintenance');
    else if (state.file?.unit !== before?.file?.unit) this.staleLists.add('unit').add('dashboard');
  }

  file = (unitId: string): UnitFile | null => this.state(unitId).file;

  unit = (unitId: string): Unit | undefined =>
    this.outbox.lane(unitId).length || this.lanes.has(unitId)
      ? this.file(unitId)?.unit
      : this.cache.get('unit', unitId);

  task(taskId: string): Task | undefined {
    const named = parseTaskId(taskId);
    return named ? this.file(named.unitId)?.tasks[named.stage] : undefined;
  }

  private memo<T>(kind: RecordKind, make: (old?: T) => T): T {
    if (this.staleLists.delete(kind) || !this.lists.has(kind))
      this.lists.set(kind, make(this.lists.get(kind) as T | undefined));
    return this.lists.get(kind) as T;
  }

  private edited(kind: Listed): Edited[] {
    const inLanes = this.outbox.laneIds().flatMap((lane): Edited[] => {
      if (kind === 'unit') return [[lane, this.file(lane)?.unit]];
      if (kind === 'recipe') return [[lane, this.state(lane).recipe]];
      return kind === 'maintenance' ? Object.entries(this.state(lane).entries) : [];
    });
    return inLanes.filter(([id, record]) => (record ?? undefined) !== this.cache.get(kind, id));
  }

  /** A lane changes with each answer, a colleague's too, and that must not cost a pass over every unit and recipe. */
  list<K extends Listed>(kind: K): Records[K][] {
    return this.memo<Records[K][]>(kind, (old) => {
      const [edited, listed] = [this.edited(kind), this.listedEdits.get(kind)];
      this.listedEdits.set(kind, edited);
      if (old && listed && isSameList(listed.flat(), edited.flat())) return old;
      const next = this.withEdits(kind, edited);
      return old && isSameList(old, next) ? old : next;
    });
  }

  private withEdits<K extends Listed>(kind: K, edited: Edited[]): Records[K][] {
    const confirmed = this.cache.list(kind);
    if (!edited.length) return confirmed;
    const records = new Map<string, unknown>(confirmed.map((record) => ['id' in record ? record.id : kind, record]));
    for (const [id, record] of edited) records.set(id, record);
    return [...records.values()].filter(Boolean) as Records[K][];
  }

  /** The server's counts, moved by the edits that it has not seen yet. */
  counts(): StageCounts[] {
    return this.memo<StageCounts[]>('dashboard', (old) => {
      const confirmed = this.cache.get('dashboard', 'dashboard')?.stages ?? [];
      const counts = stagesOf(this.context().actor).map((stage) => ({
        ...(confirmed.find((row) => row.stage === stage) ?? zeroCounts(stage))
      }));
      for (const lane of this.outbox.laneIds()) {
        countUnit(counts, this.cache.get('unit', lane), -1);
        countUnit(counts, this.unit(lane), 1);
      }
      return replaceEqualDeep(old, counts);
    });
  }
}
