import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { DocumentsController } from './documents.controller';
import { DocumentsService } from './documents.service';
import { PdfRenderer } from './pdf-renderer';

@Module({
  imports: [AttachmentsModule],
  controllers: [DocumentsController],
  providers: [DocumentsService, PdfRenderer]
})
export class DocumentsModule {}
