import {
  assertDeletable,
  closestTemplate,
  editSettings,
  forbidden,
  newerListFor,
  notFound,
  pageQuery,
  parse,
  renewTest,
  revisionAfter,
  revisionRowOf,
  saveOver,
  scopeOf,
  settingsSchema,
  TEMPLATE_STAGES,
  templateIdOf,
  templateSchema,
  variantQuery,
  type Variant
} from '@ovens/domain';
import { contextOf, saveEffects } from './effects';
import { pageOf, type Call, type Handlers } from './route';
import type { Store } from './store';

function variantOf({ actor, params, query }: Call): Variant {
  const stage = TEMPLATE_STAGES.find((known) => known === params.stage);
  if (!stage) throw notFound();
  if (!scopeOf(actor).templateStages.includes(stage)) throw forbidden();
  return { stage, ...parse(variantQuery, query) };
}

/** Newest first. */
function revisionsOf(call: Call) {
  const id = templateIdOf(variantOf(call));
  return call.store.revisions.filter(({ template }) => template.id === id).reverse();
}

const filesIn = (store: Store) => store.list('unit').flatMap(({ id }) => store.file(id) ?? []);

/** What an admin sets up: templates and the factory's settings. */
export const setupRoutes: Handlers = {
  'GET /templates': ({ store, query }) => pageOf(store.list('template'), parse(pageQuery, query)),
  'GET /templates/:stage': (call) => closestTemplate(call.store.list('template'), variantOf(call)),
  'PUT /templates/:stage': (call) => {
    const { store, actor, body } = call;
    const variant = variantOf(call);
    const input = parse(templateSchema, body);
    const [newest] = revisionsOf(call);
    const last = newest && {
      template: newest.template,
      live: store.get('template', newest.template.id) !== null,
      changedBy: newest.by ?? { id: '', name: '' }
    };
    const template = saveOver(last, variant, input, contextOf(call));
    store.put('template', template.id, template);
    store.revisions.push({ template, by: { id: actor.id, name: actor.name }, reason: input.reason ?? null });
    return template;
  },
  'GET /templates/:stage/revisions': (call) =>
    pageOf(revisionsOf(call).map(revisionRowOf), parse(pageQuery, call.query)),
  'GET /templates/:stage/revisions/:revision': (call) => {
    const wanted = Number(call.params.revision);
    const [saved, previous] = revisionsOf(call).filter(({ template }) => template.revision <= wanted);
    if (saved?.template.revision !== wanted) throw notFound();
    return revisionAfter(previous, saved);
  },
  'GET /templates/outdated-tests': ({ store }) => ({
    count: filesIn(store).filter((file) => newerListFor(file, store.list('template'))).length
  }),
  'POST /templates/outdated-tests/move': (call) => {
    let count = 0;
    for (const file of filesIn(call.store)) {
      const effects = renewTest(file, contextOf(call));
      if (!effects) continue;
      saveEffects(call, file.unit.id, file, effects);
      count++;
    }
    return { count };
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
