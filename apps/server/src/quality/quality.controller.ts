import { Controller, Get } from '@nestjs/common';
import { attemptsQuery, readingsExportQuery, readingsQuery } from '@ovens/domain';
import { ValidQuery } from '../common/caller';
import { QualityService, type AttemptsQuery, type ReadingsQuery } from './quality.service';
import { ReadingsExport, type ExportQuery } from './readings-export';

@Controller()
export class QualityController {
  constructor(
    private readonly quality: QualityService,
    private readonly readingsExport: ReadingsExport
  ) {}

  @Get('quality')
  summary() {
    return this.quality.summary();
  }

  @Get('quality/attempts')
  attempts(@ValidQuery(attemptsQuery) query: AttemptsQuery) {
    return this.quality.attempts(query);
  }

  @Get('quality/readings')
  readings(@ValidQuery(readingsQuery) query: ReadingsQuery) {
    return this.quality.readings(query);
  }

  @Get('quality/readings.csv')
  exportReadings(@ValidQuery(readingsExportQuery) query: ExportQuery) {
    return this.readingsExport.file(query);
  }

  @Get('deliveries/carriers')
  carriers() {
    return this.quality.carriers();
  }
}
