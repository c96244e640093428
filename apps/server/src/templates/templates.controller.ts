import { Controller, Delete, Get, Param, Post, Put } from '@nestjs/common';
import { pageQuery, revisionsQuery, templateSchema, variantQuery, type Actor, type TemplateInput } from '@ovens/domain';
import { From, ValidBody, ValidQuery, Who, type Sender } from '../common/caller';
import type { PageQuery } from '../common/paging';
import type { VariantQuery } from '../common/variant';
import { OutdatedTestsService } from './outdated-tests.service';
import { TemplatesService } from './templates.service';

@Controller('templates')
export class TemplatesController {
  constructor(
    private readonly templates: TemplatesService,
    private readonly outdated: OutdatedTestsService
  ) {}

  @Get()
  list(@ValidQuery(pageQuery) query: PageQuery) {
    return this.templates.list(query);
  }

  @Get('outdated-tests')
  countOutdated() {
    return this.outdated.count();
  }

  @Post('outdated-tests/move')
  moveOutdated(@Who() actor: Actor) {
    return this.outdated.move(actor);
  }

  @Get(':stage/revisions')
  revisions(@Param('stage') stage: string, @ValidQuery(revisionsQuery) query: VariantQuery & PageQuery) {
    return this.templates.revisions(stage, query);
  }

  @Get(':stage/revisions/:revision')
  revision(
    @Param('stage') stage: string,
    @Param('revision') revision: string,
    @ValidQuery(variantQuery) query: VariantQuery
  ) {
    return this.templates.revision(stage, query, Number(revision));
  }

  @Get(':stage')
  closest(@Who() actor: Actor, @Param('stage') stage: string, @ValidQuery(variantQuery) query: VariantQuery) {
    return this.templates.closest(actor, stage, query);
  }

  @Put(':stage')
  revise(
    @From() sender: Sender,
    @Param('stage') stage: string,
    @ValidQuery(variantQuery) query: VariantQuery,
    @ValidBody(templateSchema) input: TemplateInput
  ) {
    return this.templates.revise(sender, stage, query, input);
  }

  @Delete(':stage')
  delete(@From() sender: Sender, @Param('stage') stage: string, @ValidQuery(variantQuery) query: VariantQuery) {
    return this.templates.delete(sender, stage, query);
  }
}
