import { Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { pageQuery, templateSchema, variantQuery, type Actor, type TemplateInput } from '@ovens/domain';
import { From, ValidBody, ValidQuery, Who, type Sender } from '../common/caller';
import type { PageQuery } from '../common/paging';
import { TemplatesService, type VariantQuery } from './templates.service';

@Controller('templates')
export class TemplatesController {
  constructor(private readonly templates: TemplatesService) {}

  @Get()
  list(@ValidQuery(pageQuery) query: PageQuery) {
    return this.templates.list(query);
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
