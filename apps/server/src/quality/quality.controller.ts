import { Controller, Get } from '@nestjs/common';
import { attemptsQuery, chartQuery, periodQuery, readingsExportQuery, readingsQuery, type Period } from '@ovens/domain';
import { ValidQuery } from '../common/caller';
import { LogExport } from './log-export';
import { QualityService, type AttemptsQuery, type ChartQuery, type ReadingsQuery } from './quality.service';
import { ReadingsExport, type ExportQuery } from './readings-export';

@Controller()
export class QualityController {
  constructor(
    private readonly quality: QualityService,
    private readonly readingsExport: ReadingsExport,
    private readonly logExport: LogExport
  ) {}

  @Get('quality')
  summary(@ValidQuery(periodQuery) period: Period) {
    return this.quality.summary(period);
  }

  @Get('quality/chart')
  chart(@ValidQuery(chartQuery) query: ChartQuery) {
    return this.quality.chart(query);
  }

  @Get('quality/log.csv')
  exportLog(@ValidQuery(periodQuery) period: Period) {
    return this.logExport.file(period);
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
