import { Module } from '@nestjs/common';
import { DocumentsController } from './documents.controller';
import { DocumentsService } from './documents.service';
import { PdfRenderer } from './pdf-renderer';

@Module({ controllers: [DocumentsController], providers: [DocumentsService, PdfRenderer] })
export class DocumentsModule {}
