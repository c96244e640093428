import { Module } from '@nestjs/common';
import { StarterListsService } from './starter-lists.service';
import { TemplatesController } from './templates.controller';
import { TemplatesService } from './templates.service';

@Module({ controllers: [TemplatesController], providers: [TemplatesService, StarterListsService] })
export class TemplatesModule {}
