import {
  assertDeletable,
  closestTemplate,
  forbidden,
  notFound,
  pageQuery,
  parse,
  reviseTemplate,
  scopeOf,
  settingsSchema,
  TEMPLATE_STAGES,
  templateIdOf,
  templateSchema,
  variantQuery,
  type FactorySettings,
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
    const { store, body } = call;
    const variant = variantOf(call);
    const previous = store.get('template', templateIdOf(variant)) ?? undefined;
    const template = reviseTemplate(previous, variant, parse(templateSchema, body), store.now());
    store.put('template', template.id, template);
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
    store.put('settings', 'settings', {
      ...store.get('settings', 'settings'),
      ...parse(settingsSchema, body)
    } as FactorySettings);
    return store.get('settings', 'settings');
  }
};
