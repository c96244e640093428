import { Injectable } from '@nestjs/common';
import {
  assertDeletable,
  closestTemplate,
  forbidden,
  notFound,
  revisionAfter,
  revisionRowOf,
  saveOver,
  scopeOf,
  TEMPLATE_STAGES,
  templateIdOf,
  type Actor,
  type Page,
  type Revision,
  type RevisionRow,
  type Template,
  type TemplateInput
} from '@ovens/domain';
import { Receipts } from '../commands/receipts';
import type { Sender } from '../common/caller';
import { byPlace, pageOf, readCursor, type PageQuery } from '../common/paging';
import { variantOf, type VariantQuery } from '../common/variant';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import { deleteTemplate, lastRevision, liveTemplates, revisionsOf, saveTemplate } from '../store/templates.repository';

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

  async revisions(stage: string, query: VariantQuery & PageQuery): Promise<Page<RevisionRow>> {
    const [last] = readCursor(query.cursor, 'number') ?? [Number.MAX_SAFE_INTEGER];
    const id = templateIdOf(variantOf(stage, query));
    const rows = await revisionsOf(this.database.reader, id, query.limit + 1, last - 1);
    return pageOf(
      rows.map(({ saved }) => revisionRowOf(saved)),
      query.limit,
      ({ revision }) => [revision]
    );
  }

  async revision(stage: string, query: VariantQuery, revision: number): Promise<Revision> {
    if (!Number.isSafeInteger(revision)) throw notFound();
    const id = templateIdOf(variantOf(stage, query));
    const [found, previous] = await revisionsOf(this.database.reader, id, 2, revision);
    if (found?.saved.template.revision !== revision) throw notFound();
    return revisionAfter(previous?.saved, found.saved);
  }

  revise(sender: Sender, stage: string, query: VariantQuery, input: TemplateInput): Promise<Template> {
    const variant = variantOf(stage, query);
    return this.receipts.once(sender, ['reviseTemplate', variant, input], async (write) => {
      const last = await lastRevision(write.db, templateIdOf(variant));
      const template = saveOver(last, variant, input, {
        now: this.clock.now(),
        templates: await liveTemplates(write.db)
      });
      await saveTemplate(write, template, sender.actor.id, input.reason);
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
