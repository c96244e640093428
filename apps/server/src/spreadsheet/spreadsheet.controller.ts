import { Controller, Get, HttpCode, Post, Req } from '@nestjs/common';
import { importQuery, type SheetOptions } from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import { readForm } from '../common/multipart';
import { From, ValidQuery, type Sender } from '../common/caller';
import { SpreadsheetService } from './spreadsheet.service';

@Controller('units')
export class SpreadsheetController {
  constructor(private readonly spreadsheet: SpreadsheetService) {}

  @Post('import')
  @HttpCode(200)
  async import(
    @From() sender: Sender,
    @ValidQuery(importQuery) { preview, ...options }: SheetOptions & { preview?: string },
    @Req() request: FastifyRequest
  ) {
    const { bytes } = (await readForm(request)).file;
    return preview === 'true'
      ? this.spreadsheet.preview(bytes, options)
      : this.spreadsheet.import(sender, bytes, options);
  }

  @Get('export.csv')
  export() {
    return this.spreadsheet.export();
  }
}
