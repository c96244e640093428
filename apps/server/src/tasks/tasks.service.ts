import { Injectable } from '@nestjs/common';
import {
  canOpen,
  canSeeUnit,
  forbidden,
  notFound,
  scopeOf,
  searchKey,
  STATUSES,
  viewRow,
  viewTaskWithPayment,
  type Actor,
  type Page,
  type Stage,
  type Status,
  type TaskRow,
  type TaskView
} from '@ovens/domain';
import { byPlace, pageOf, readCursor, type PageQuery } from '../common/paging';
import { Database } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import type { Db } from '../shared/database/schema';
import { searchUnitIds } from '../store/unit-lists.repository';
import { loadFileOfTask } from '../store/units.repository';
import { tasksInQueue, tasksOfUnits, type QueuePage } from '../store/tasks.repository';

export type TasksQuery = PageQuery & { stage?: Stage | null; status?: Status | null; unitId?: string; q?: string };

type Filter = Omit<QueuePage, 'stage' | 'status'> & { stages: readonly Stage[]; statuses: readonly Status[] };

/** A search that finds more units than this is so common that reading down the queue fills a page sooner. */
const MOST_SEARCHED_UNITS = 500;

@Injectable()
export class TasksService {
  constructor(private readonly database: Database) {}

  async list(actor: Actor, { stage, status, unitId, q = '', cursor, limit }: TasksQuery): Promise<Page<TaskRow>> {
    const { stages, dealerKey } = scopeOf(actor);
    const filter: Filter = {
      stages: stages.filter((open) => open === (stage ?? open)),
      statuses: status ? [status] : STATUSES,
      dealerKey,
      after: readCursor(cursor, 'string')?.[0] ?? '',
      text: searchKey(q),
      limit: limit + 1
    };
    const unitIds = unitId ? [unitId] : await this.fewUnitsMatching(q, dealerKey);
    const rows = await (unitIds ? this.ofUnits(unitIds, filter) : this.inQueues(filter));
    const { items, nextCursor } = pageOf(rows.sort(byPlace), limit, ({ place }) => [place]);
    return { items: items.map(({ summary }) => viewRow(actor, decode<TaskRow>(summary))), nextCursor };
  }

  async part(actor: Actor, id: string, name: 'items' | 'shipment' | 'inspections' | 'payment' | 'handover') {
    const part = (await this.get(actor, id))[name];
    if (!part) throw notFound();
    return part;
  }

  async get(actor: Actor, id: string): Promise<TaskView> {
    const found = await loadFileOfTask(this.database.reader, id);
    if (!found || !canSeeUnit(actor, found.unit)) throw notFound();
    if (!canOpen(actor, found.unit, found.task.stage)) throw forbidden();
    return viewTaskWithPayment(actor, found.unit, found.task);
  }

  private async fewUnitsMatching(text: string, dealerKey: string | null): Promise<string[] | null> {
    if (!text) return null;
    const ids = await searchUnitIds(this.database.reader, text, dealerKey, MOST_SEARCHED_UNITS + 1);
    return ids.length > MOST_SEARCHED_UNITS ? null : ids;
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

  private async inQueues({ stages, statuses, ...rest }: Filter) {
    const pages = stages.flatMap((stage) => statuses.map((status): QueuePage => ({ stage, status, ...rest })));
    const read = async (db: Db) => (await Promise.all(pages.map((page) => tasksInQueue(db, page)))).flat();
    // Several queues are read in one snapshot, or a task that moves meanwhile would be listed twice or not at all.
    return pages.length > 1 ? this.database.snapshot(read) : read(this.database.reader);
  }
}
