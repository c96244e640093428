import { Module } from '@nestjs/common';
import { LogExport } from './log-export';
import { QualityController } from './quality.controller';
import { QualityService } from './quality.service';
import { ReadingsExport } from './readings-export';

@Module({ controllers: [QualityController], providers: [QualityService, ReadingsExport, LogExport] })
export class QualityModule {}
