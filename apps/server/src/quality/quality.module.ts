import { Module } from '@nestjs/common';
import { UnitWriter } from '../commands/unit-writer';
import { QualityController } from './quality.controller';
import { projectQuality } from './quality.projection';
import { QualityService } from './quality.service';
import { ReadingsExport } from './readings-export';

@Module({ controllers: [QualityController], providers: [QualityService, ReadingsExport] })
export class QualityModule {
  constructor(writer: UnitWriter) {
    writer.project(projectQuality);
  }
}
