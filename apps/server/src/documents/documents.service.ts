import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  canOpen,
  canSeeInspection,
  canSeeUnit,
  inspectionsOf,
  invalidField,
  LIMITS,
  notFound,
  refuse,
  type Actor,
  type Period,
  type Stage,
  type UnitFile
} from '@ovens/domain';
import { FileStore } from '../shared/files/file-store';
import { forPrint } from '../shared/files/images';
import { download } from '../common/download';
import { readSettings } from '../store/settings.repository';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import { Log } from '../shared/log';
import { unitIdsOnLoad } from '../store/loads.repository';
import { findPart } from '../store/parts.repository';
import { readPhoto } from '../store/photos';
import { countTests, loggedTests, qualitySummary, spanOf, type LoggedTest } from '../store/test-log.repository';
import { findUnit, loadFile } from '../store/units.repository';
import type { Content, ImageLoader, Report } from './content';
import { certificate } from './layouts/certificate';
import { claimLetter } from './layouts/claim';
import { evidencePack } from './layouts/evidence-pack';
import { inspectionReport } from './layouts/inspection-report';
import { unitLabels } from './layouts/labels';
import { cratesOn, loadReport, type Crate } from './layouts/load-report';
import { Printing } from './layouts/printing';
import { testLog } from './layouts/test-log';
import { testRecord } from './layouts/test-record';
import { PdfRenderer } from './pdf-renderer';

@Injectable()
export class DocumentsService {
  constructor(
    private readonly database: Database,
    private readonly files: FileStore,
    private readonly renderer: PdfRenderer,
    private readonly clock: Clock,
    private readonly log: Log
  ) {}

  testRecord(actor: Actor, unitId: string, locale?: string): Promise<StreamableFile> {
    return this.report(actor, unitId, 'production', locale, ({ unit, tasks }, printing) => {
      if (!tasks.production) throw notFound();
      return testRecord(unit, tasks.production, printing);
    });
  }

  async testLog(period: Period, locale?: string): Promise<StreamableFile> {
    const { reader } = this.database;
    const span = await spanOf(reader, period);
    const count = await countTests(reader, span);
    if (count > LIMITS.testsInPdfLog) throw refuse('log_too_long', { tests: count, max: LIMITS.testsInPdfLog });
    const tests: LoggedTest[] = [];
    for await (const page of loggedTests(reader, span)) tests.push(...page);
    const printing = new Printing(await readSettings(reader), this.clock.now(), locale);
    const report = testLog(period, await qualitySummary(reader, period), tests, printing);
    return this.pdf(`test log ${report.serial}`, report);
  }

  async inspectionReport(actor: Actor, id: string, locale?: string): Promise<StreamableFile> {
    const part = await findPart(this.database.reader, id);
    if (!part) throw notFound();
    return this.report(actor, part.unitId, 'shipping', locale, ({ unit, tasks: { shipping } }, printing) => {
      const inspection = shipping && inspectionsOf(shipping).find((candidate) => candidate.id === id);
      if (!shipping || !inspection || !canSeeInspection(actor, unit, inspection)) throw notFound();
      return inspectionReport(actor, unit, shipping, inspection, printing);
    });
  }

  async claim(actor: Actor, id: string, locale?: string): Promise<StreamableFile> {
    const part = await findPart(this.database.reader, id);
    if (!part) throw notFound();
    return this.report(actor, part.unitId, 'shipping', locale, (file, printing) => claimLetter(file, id, printing));
  }

  async loadReport(actor: Actor, loadId: string, locale?: string): Promise<StreamableFile> {
    const { reader } = this.database;
    const crates: Crate[] = [];
    for (const unitId of await unitIdsOnLoad(reader, loadId)) {
      const file = await this.database.snapshot((db) => loadFile(db, unitId));
      if (file) crates.push(...cratesOn(loadId, actor, file));
    }
    const [first, ...others] = crates;
    if (!first) throw notFound();
    const max = LIMITS.ovensInLoadPdf;
    if (crates.length > max) throw refuse('load_too_large', { ovens: crates.length, max });
    const report = loadReport([first, ...others], new Printing(await readSettings(reader), this.clock.now(), locale));
    return this.pdf(`load report ${report.serial}`, report);
  }

  evidencePack(actor: Actor, unitId: string, locale?: string): Promise<StreamableFile> {
    return this.report(actor, unitId, 'shipping', locale, evidencePack);
  }

  certificate(actor: Actor, unitId: string, locale?: string): Promise<StreamableFile> {
    return this.report(actor, unitId, 'installation', locale, certificate);
  }

  async labels(actor: Actor, listed: string): Promise<StreamableFile> {
    const { reader } = this.database;
    const ids = listed.split(',').flatMap((id) => id.trim() || []);
    if (!ids.length) throw invalidField('ids', 'required');
    if (ids.length > LIMITS.labels) throw invalidField('ids', 'too_many', { max: LIMITS.labels });
    const units = [];
    for (const id of ids) {
      const unit = await findUnit(reader, id);
      if (!unit || !canSeeUnit(actor, unit)) throw notFound();
      units.push(unit);
    }
    return this.pdf('labels', unitLabels(units, await readSettings(reader)));
  }

  /** Everything that can be refused is settled here, before the first byte is sent. */
  private async report(
    actor: Actor,
    unitId: string,
    stage: Stage,
    locale: string | undefined,
    layout: (file: UnitFile, printing: Printing) => Report
  ) {
    const file = await this.database.snapshot((db) => loadFile(db, unitId));
    if (!file || !canOpen(actor, file.unit, stage)) throw notFound();
    const report = layout(file, new Printing(await readSettings(this.database.reader), this.clock.now(), locale));
    return this.pdf(`${report.title.toLowerCase()} ${report.serial}`, report);
  }

  private pdf(name: string, content: Content): StreamableFile {
    return download(name, 'pdf', this.renderer.render(content, this.loadImage));
  }

  /** One lost photo must not cost the whole record, which says that it is missing. */
  private readonly loadImage: ImageLoader = async (attachmentId, pixels) => {
    try {
      return await forPrint(await readPhoto(this.database.reader, this.files, attachmentId), pixels);
    } catch (error) {
      this.log.error({ attachmentId, error: String(error) }, 'a photo could not be read for a PDF');
      return null;
    }
  };
}
