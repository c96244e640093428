import { Module } from '@nestjs/common';
import { DocumentsController } from './documents.controller';
import { DocumentsService } from './documents.service';
import { CopyMailer } from './mail/copy-mailer';
import { PdfRenderer } from './pdf-renderer';

@Module({ controllers: [DocumentsController], providers: [CopyMailer, DocumentsService, PdfRenderer] })
export class DocumentsModule {}
