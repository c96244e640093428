import { Controller, Get, Param } from '@nestjs/common';
import { labelsQuery, periodQuery, type Actor, type Period } from '@ovens/domain';
import { ValidQuery, Who } from '../common/caller';
import { DocumentsService } from './documents.service';
import { Locale } from './locale';

@Controller()
export class DocumentsController {
  constructor(private readonly documents: DocumentsService) {}

  @Get('units/labels.pdf')
  labels(@Who() actor: Actor, @ValidQuery(labelsQuery) { ids }: { ids: string }, @Locale() locale?: string) {
    return this.documents.labels(actor, ids, locale);
  }

  @Get('units/:id/test-record.pdf')
  testRecord(@Who() actor: Actor, @Param('id') id: string, @Locale() locale?: string) {
    return this.documents.testRecord(actor, id, locale);
  }

  @Get('quality/log.pdf')
  testLog(@Who() actor: Actor, @ValidQuery(periodQuery) period: Period, @Locale() locale?: string) {
    return this.documents.testLog(actor, period, locale);
  }

  @Get('loads/:id/report.pdf')
  loadReport(@Who() actor: Actor, @Param('id') id: string, @Locale() locale?: string) {
    return this.documents.loadReport(actor, id, locale);
  }

  @Get('units/:id/evidence.pdf')
  evidencePack(@Who() actor: Actor, @Param('id') id: string, @Locale() locale?: string) {
    return this.documents.evidencePack(actor, id, locale);
  }

  @Get('units/:id/certificate.pdf')
  certificate(@Who() actor: Actor, @Param('id') id: string, @Locale() locale?: string) {
    return this.documents.certificate(actor, id, locale);
  }

  @Get('inspections/:id/claim.pdf')
  claim(@Who() actor: Actor, @Param('id') id: string, @Locale() locale?: string) {
    return this.documents.claim(actor, id, locale);
  }

  @Get('inspections/:id/report.pdf')
  inspectionReport(@Who() actor: Actor, @Param('id') id: string, @Locale() locale?: string) {
    return this.documents.inspectionReport(actor, id, locale);
  }
}
