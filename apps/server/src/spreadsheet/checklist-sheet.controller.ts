import { Controller, Get, HttpCode, Param, Post, Req } from '@nestjs/common';
import { listExportQuery, listImportQuery } from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import { From, ValidQuery, type Sender } from '../common/caller';
import { readForm } from '../common/multipart';
import { variantOf, type VariantQuery } from '../common/variant';
import { ChecklistSheetService, type ImportOptions } from './checklist-sheet.service';

@Controller('templates/:stage')
export class ChecklistSheetController {
  constructor(private readonly sheets: ChecklistSheetService) {}

  @Post('import')
  @HttpCode(200)
  async import(
    @From() sender: Sender,
    @Param('stage') stage: string,
    @ValidQuery(listImportQuery) query: VariantQuery & ImportOptions & { preview?: string },
    @Req() request: FastifyRequest
  ) {
    const variant = variantOf(stage, query);
    const { bytes } = (await readForm(request)).file;
    return query.preview === 'true'
      ? this.sheets.preview(variant, bytes, query)
      : this.sheets.import(sender, variant, bytes, query);
  }

  @Get('export.csv')
  export(@Param('stage') stage: string, @ValidQuery(listExportQuery) query: VariantQuery & { revision?: number }) {
    return this.sheets.export(variantOf(stage, query), query.revision);
  }
}
