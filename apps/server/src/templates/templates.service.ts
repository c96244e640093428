import { Injectable } from '@nestjs/common';
import {
  assertDeletable,
  closestTemplate,
  forbidden,
  notFound,
  saveOver,
  scopeOf,
  TEMPLATE_STAGES,
  templateIdOf,
  type Actor,
  type Page,
  type Template,
  type TemplateInput,
  type Variant
} from '@ovens/domain';
import { Receipts } from '../commands/receipts';
import type { Sender } from '../common/caller';
import { byPlace, pageOf, readCursor, type PageQuery } from '../common/paging';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import { deleteTemplate, lastRevision, liveTemplates, saveTemplate } from '../store/templates.repository';

export type VariantQuery = Omit<Variant, 'stage'>;

function variantOf(name: string, query: VariantQuery): Variant {
  const stage = TEMPLATE_STAGES.find((known) => known === name);
  if (!stage) throw notFound();
  return { stage, ...query };
}

/** In the order an oven meets the stages, each default first. */
const placeOf = ({ stage, model, fuel, id }: Template) =>
  [TEMPLATE_STAGES.indexOf(stage), model ?? '', fuel ?? '', id].join('\n');

@Injectable()
export class TemplatesService {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly clock: Clock
  ) {}

  async list({ cursor, limit }: PageQuery): Promise<Page<Template>> {
    const [after] = readCursor(cursor, 'string') ?? [''];
    const rows = (await liveTemplates(this.database.reader)).map((template) => ({
      template,
      place: placeOf(template)
    }));
    const page = pageOf(rows.filter(({ place }) => place > after).sort(byPlace), limit, ({ place }) => [place]);
    return { ...page, items: page.items.map(({ template }) => template) };
  }

  async closest(actor: Actor, stage: string, query: VariantQuery): Promise<Template> {
    const variant = variantOf(stage, query);
    if (!scopeOf(actor).templateStages.includes(variant.stage)) throw forbidden();
    const template = closestTemplate(await liveTemplates(this.database.reader), variant);
    if (!template) throw notFound();
    return template;
  }

  revise(sender: Sender, stage: string, query: VariantQuery, input: TemplateInput): Promise<Template> {
    const variant = variantOf(stage, query);
    return this.receipts.once(sender, ['reviseTemplate', variant, input], async (write) => {
      const last = await lastRevision(write.db, templateIdOf(variant));
      const template = saveOver(last, variant, input, this.clock.now());
      await saveTemplate(write, template, sender.actor.id);
      return template;
    });
  }

  delete(sender: Sender, stage: string, query: VariantQuery): Promise<{ id: string }> {
    const variant = variantOf(stage, query);
    assertDeletable(variant);
    return this.receipts.once(sender, ['deleteTemplate', variant], async (write) => {
      const last = await lastRevision(write.db, templateIdOf(variant));
      if (!last?.live) throw notFound();
      await deleteTemplate(write, last.template);
      return { id: last.template.id };
    });
  }
}
