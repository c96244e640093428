import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  changesBetween,
  closestTemplate,
  notFound,
  saveOver,
  templateIdOf,
  type ListImportReport,
  type SheetOptions,
  type Template,
  type Variant
} from '@ovens/domain';
import { Receipts } from '../commands/receipts';
import type { Sender } from '../common/caller';
import { csvFile } from '../common/csv';
import { download } from '../common/download';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import type { Db } from '../shared/database/schema';
import { lastRevision, liveTemplates, revisionsOf, saveTemplate } from '../store/templates.repository';
import { cellsOf, CHECK_COLUMNS, CHECK_HEADINGS, type CheckField } from './checklist-columns';
import { readItems } from './checklist-rows';
import { readTable, type Table } from './read-table';

export interface ImportOptions extends SheetOptions {
  /** The revision that the preview was made against. */
  revision?: number;
  reason?: string | null;
}

interface Plan {
  report: ListImportReport;
  /** Absent if the file has errors, or holds the revision that is in force. */
  next?: Template;
}

@Injectable()
export class ChecklistSheetService {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly clock: Clock
  ) {}

  private async plan(db: Db, variant: Variant, table: Table<CheckField>, expected?: number): Promise<Plan> {
    const templates = await liveTemplates(db);
    const basis = closestTemplate(templates, variant);
    if (!basis) throw notFound();
    const exists = basis.id === templateIdOf(variant);
    const { items, errors, errorCount } = readItems(table, variant.stage, basis.items);
    const revision = exists ? basis.revision : 0;
    const report: ListImportReport = {
      saved: false,
      revision,
      items: [],
      changes: [],
      ...table.notes,
      errors,
      errorCount
    };
    if (errorCount) return { report };

    const last = await lastRevision(db, templateIdOf(variant));
    const next = saveOver(last, variant, { items, revision: expected }, { now: this.clock.now(), templates });
    const changes = changesBetween({ ...basis, name: next.name }, next);
    return { report: { ...report, items: next.items, changes }, next: changes.length || !exists ? next : undefined };
  }

  async preview(variant: Variant, file: Buffer, options: SheetOptions): Promise<ListImportReport> {
    return (await this.plan(this.database.reader, variant, await readTable(file, CHECK_COLUMNS, options))).report;
  }

  async import(
    sender: Sender,
    variant: Variant,
    file: Buffer,
    { revision, reason, columns, encoding }: ImportOptions
  ): Promise<ListImportReport> {
    const table = await readTable(file, CHECK_COLUMNS, { columns, encoding });
    return this.receipts.once(
      sender,
      ['importChecklist', variant, hash('sha256', file), revision, reason, columns, encoding],
      async (write) => {
        const { report, next } = await this.plan(write.db, variant, table, revision);
        if (!next) return report;
        await saveTemplate(write, next, sender.actor.id, reason);
        return { ...report, saved: true, revision: next.revision };
      }
    );
  }

  private async find(variant: Variant, revision?: number): Promise<Template | undefined> {
    const { reader } = this.database;
    if (!revision) return closestTemplate(await liveTemplates(reader), variant);
    const [found] = await revisionsOf(reader, templateIdOf(variant), 1, revision);
    return found?.saved.template.revision === revision ? found.saved.template : undefined;
  }

  async export(variant: Variant, revision?: number): Promise<StreamableFile> {
    const template = await this.find(variant, revision);
    if (!template) throw notFound();
    const rows = Readable.from([template.items.map(cellsOf)]);
    return download(`${template.name} ${template.revision}`, 'csv', csvFile(CHECK_HEADINGS, rows));
  }
}
