import {
  assertDeletable,
  closestTemplate,
  editSettings,
  forbidden,
  notFound,
  pageQuery,
  parse,
  saveOver,
  scopeOf,
  settingsSchema,
  TEMPLATE_STAGES,
  templateIdOf,
  templateSchema,
  variantQuery,
  type Variant
} from '@ovens/domain';
import { pageOf, type Call, type Handlers } from './route';

function variantOf({ actor, params, query }: Call): Variant {
  const stage = TEMPLATE_STAGES.find((known) => known === params.stage);
  if (!stage) throw notFound();
  if (!scopeOf(actor).templateStages.includes(stage)) throw forbidden();
  return { stage, ...parse(variantQuery, query) };
}

/** What an admin sets up: templates and the factory's settings. */
export const setupRoutes: Handlers = {
  'GET /templates': ({ store, query }) => pageOf(store.list('template'), parse(pageQuery, query)),
  'GET /templates/:stage': (call) => closestTemplate(call.store.list('template'), variantOf(call)),
  'PUT /templates/:stage': (call) => {
    const { store, actor, body } = call;
    const variant = variantOf(call);
    const id = templateIdOf(variant);
    const { record, ownerId = '' } = store.row('template', id) ?? {};
    const changedBy = { id: ownerId, name: store.accounts.get(ownerId)?.name ?? '' };
    const last = record ? { template: record, live: true, changedBy } : undefined;
    const template = saveOver(last, variant, parse(templateSchema, body), store.now());
    store.put('template', id, template, { ownerId: actor.id });
    return template;
  },
  'DELETE /templates/:stage': (call) => {
    const id = templateIdOf(variantOf(call));
    assertDeletable(variantOf(call));
    if (!call.store.get('template', id)) throw notFound();
    call.store.put('template', id, null);
    return { id };
  },
  'GET /settings': ({ store }) => store.get('settings', 'settings'),
  'PATCH /settings': ({ store, body }) => {
    const settings = store.get('settings', 'settings');
    if (!settings) throw notFound();
    store.put('settings', 'settings', editSettings(settings, parse(settingsSchema, body)));
    return store.get('settings', 'settings');
  }
};
