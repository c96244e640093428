import { Module } from '@nestjs/common';
import { OutdatedTestsService } from './outdated-tests.service';
import { StarterListsService } from './starter-lists.service';
import { TemplatesController } from './templates.controller';
import { TemplatesService } from './templates.service';

@Module({
  controllers: [TemplatesController],
  providers: [TemplatesService, StarterListsService, OutdatedTestsService]
})
export class TemplatesModule {}
