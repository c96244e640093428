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
import { FileStore, isLostFile } from '../shared/files/file-store';
import { forPrint } from '../shared/files/images';
import { download } from '../common/download';
import { refusalFor } from '../common/refusal.filter';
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
import { PdfRenderer, sizeOf, type Size } from './pdf-renderer';

/** A document of more tests or ovens than this is large, and its records are not read until its turn comes. */
const FEW = 25;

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

  async testLog(actor: Actor, period: Period, locale?: string): Promise<StreamableFile> {
    const { reader } = this.database;
    const span = await spanOf(reader, period);
    const count = await countTests(reader, span);
    if (count > LIMITS.testsInPdfLog) throw refuse('log_too_long', { tests: count, max: LIMITS.testsInPdfLog });
    return this.pdf(actor, count > FEW ? 'large' : 'small', async () => {
      const tests: LoggedTest[] = [];
      for await (const page of loggedTests(reader, span)) tests.push(...page);
      return testLog(period, await qualitySummary(reader, period), tests, await this.printing(locale));
    });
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
    const unitIds = await unitIdsOnLoad(this.database.reader, loadId);
    const compose = () => this.composeLoadReport(actor, loadId, unitIds, locale);
    return unitIds.length > FEW ? this.pdf(actor, 'large', compose) : this.composed(actor, await compose());
  }

  private async composeLoadReport(actor: Actor, loadId: string, unitIds: string[], locale?: string): Promise<Report> {
    const crates: Crate[] = [];
    for (const unitId of unitIds) {
      const file = await this.database.snapshot((db) => loadFile(db, unitId));
      if (file) crates.push(...cratesOn(loadId, actor, file));
    }
    const [first, ...others] = crates;
    if (!first) throw notFound();
    const max = LIMITS.ovensInLoadPdf;
    if (crates.length > max) throw refuse('load_too_large', { ovens: crates.length, max });
    return loadReport([first, ...others], await this.printing(locale));
  }

  evidencePack(actor: Actor, unitId: string, locale?: string): Promise<StreamableFile> {
    return this.report(actor, unitId, 'shipping', locale, evidencePack);
  }

  certificate(actor: Actor, unitId: string, locale?: string): Promise<StreamableFile> {
    return this.report(actor, unitId, 'installation', locale, certificate);
  }

  async labels(actor: Actor, listed: string, locale?: string): Promise<StreamableFile> {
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
    return this.composed(actor, unitLabels(units, await this.printing(locale)));
  }

  private async report(
    actor: Actor,
    unitId: string,
    stage: Stage,
    locale: string | undefined,
    layout: (file: UnitFile, printing: Printing) => Report
  ) {
    const file = await this.database.snapshot((db) => loadFile(db, unitId));
    if (!file || !canOpen(actor, file.unit, stage)) throw notFound();
    return this.composed(actor, layout(file, await this.printing(locale)));
  }

  private async printing(locale: string | undefined): Promise<Printing> {
    return new Printing(await readSettings(this.database.reader), this.clock.now(), locale);
  }

  private composed(actor: Actor, content: Content): Promise<StreamableFile> {
    return this.pdf(actor, sizeOf(content), async () => content);
  }

  private async pdf(actor: Actor, size: Size, compose: () => Promise<Content>): Promise<StreamableFile> {
    const { content, file } = await this.renderer.render(actor.id, size, compose, this.loadImage);
    return download(
      content.kind === 'report' ? `${content.title.toLowerCase()} ${content.serial}` : 'labels',
      'pdf',
      file
    );
  }

  /**
   * One lost or damaged photo must not cost the whole record, which says that it is missing. Any other trouble refuses
   * the document, or a customer's one copy could be mailed without its signature.
   */
  private readonly loadImage: ImageLoader = async (attachmentId, pixels) => {
    const stored = await readPhoto(this.database.reader, this.files, attachmentId).catch((error: unknown) => {
      if (isLostFile(error) || refusalFor(error).status === 404) return null;
      throw error;
    });
    const image = stored && (await forPrint(stored, pixels));
    if (!image) this.log.error({ attachmentId, isLost: !stored }, 'a photo could not be read for a PDF');
    return image;
  };
}
