import { Controller, Get } from '@nestjs/common';
import { recallQuery, type RecallSearch } from '@ovens/domain';
import { ValidQuery } from '../common/caller';
import { RecallExport } from './recall-export';

@Controller()
export class RecallController {
  constructor(private readonly recallExport: RecallExport) {}

  @Get('units/recall.csv')
  export(@ValidQuery(recallQuery) search: RecallSearch) {
    return this.recallExport.file(search);
  }
}
