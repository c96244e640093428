import { Module } from '@nestjs/common';
import { RecallController } from './recall.controller';
import { RecallExport } from './recall-export';

@Module({ controllers: [RecallController], providers: [RecallExport] })
export class RecallModule {}
