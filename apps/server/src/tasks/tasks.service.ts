import { Injectable } from '@nestjs/common';
import {
  canOpen,
  canSeeUnit,
  forbidden,
  notFound,
  parseTaskId,
  scopeOf,
  searchKey,
  seesWholeTask,
  STATUSES,
  viewRow,
  viewTaskWithPayment,
  type Actor,
  type Stage,
  type Status,
  type TaskView
} from '@ovens/domain';
import { Json, jsonPage } from '../common/json';
import { byPlace, pageOf, readCursor, type PageQuery } from '../common/paging';
import { Database } from '../shared/database/database';
import { searchUnitIds, tailRange } from '../units/unit-lists.repository';
import { loadFileOfTask } from '../units/units.repository';
import { findTaskDoc, tasksInLane, tasksOfUnits, type Lane } from './tasks.repository';

export type TasksQuery = PageQuery & { stage?: Stage | null; status?: Status | null; unitId?: string; q?: string };

type Filter = Omit<Lane, 'stage' | 'status'> & { stages: readonly Stage[]; statuses: readonly Status[] };

/** A search that finds more units than this is so common that reading down the queue fills a page sooner. */
const MOST_SEARCHED_UNITS = 500;

@Injectable()
export class TasksService {
  constructor(private readonly database: Database) {}

  async list(actor: Actor, { stage, status, unitId, q = '', cursor, limit }: TasksQuery): Promise<Json> {
    const { staff, stages, dealerKey } = scopeOf(actor);
    const filter: Filter = {
      stages: stages.filter((open) => open === (stage ?? open)),
      statuses: status ? [status] : STATUSES,
      dealerKey,
      after: readCursor(cursor, 'string')?.[0] ?? '',
      text: searchKey(q),
      limit: limit + 1
    };
    const unitIds = unitId ? [unitId] : await this.fewUnitsMatching(q, dealerKey);
    const rows = await (unitIds ? this.ofUnits(unitIds, filter) : this.inLanes(filter));
    const { items, nextCursor } = pageOf(rows.sort(byPlace), limit, ({ place }) => [place]);
    const texts = items.map(({ summary }) => (staff ? summary : JSON.stringify(viewRow(actor, JSON.parse(summary)))));
    return jsonPage(texts, nextCursor);
  }

  async get(actor: Actor, id: string): Promise<Json | TaskView> {
    const stage = parseTaskId(id)?.stage;
    if (!stage || !seesWholeTask(actor, stage)) return this.view(actor, id);
    const doc = await findTaskDoc(this.database.reader, id);
    if (!doc) throw notFound();
    return new Json(doc);
  }

  async part(actor: Actor, id: string, name: 'items' | 'shipment' | 'inspections' | 'payment' | 'handover') {
    const part = (await this.view(actor, id))[name];
    if (!part) throw notFound();
    return part;
  }

  private async view(actor: Actor, id: string): Promise<TaskView> {
    const found = await loadFileOfTask(this.database.reader, id);
    if (!found || !canSeeUnit(actor, found.unit)) throw notFound();
    if (!canOpen(actor, found.unit, found.task.stage)) throw forbidden();
    return viewTaskWithPayment(actor, found.unit, found.task);
  }

  private async fewUnitsMatching(text: string, dealerKey: string | null): Promise<string[] | null> {
    if (!text) return null;
    const rows = await searchUnitIds(this.database.reader, tailRange(text, dealerKey, MOST_SEARCHED_UNITS + 1));
    return rows.length > MOST_SEARCHED_UNITS ? null : rows.map(({ unitId }) => unitId);
  }

  private async ofUnits(unitIds: string[], { stages, statuses, dealerKey, after, text }: Filter) {
    const rows = unitIds.length ? await tasksOfUnits(this.database.reader, unitIds) : [];
    return rows.filter(
      (row) =>
        stages.includes(row.stage) &&
        statuses.some((status) => status === row.status) &&
        (dealerKey === null || row.dealerKey === dealerKey) &&
        row.place > after &&
        row.searchKey.includes(text)
    );
  }

  private async inLanes({ stages, statuses, ...rest }: Filter) {
    const lanes = stages.flatMap((stage) => statuses.map((status): Lane => ({ stage, status, ...rest })));
    if (lanes.length === 1 && lanes[0]) return tasksInLane(this.database.reader, lanes[0]);
    // In one snapshot, or a task that changes lanes meanwhile would be listed twice or not at all.
    return this.database.snapshot(async (db) => (await Promise.all(lanes.map((lane) => tasksInLane(db, lane)))).flat());
  }
}
