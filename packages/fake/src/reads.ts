import {
  attachmentsOf,
  canOpen,
  canSeeAttachment,
  canSeeUnit,
  forbidden,
  maintenanceQuery,
  fitsAnyOf,
  matches,
  mayCall,
  notFound,
  pageQuery,
  parse,
  placeInLog,
  readNotificationsSchema,
  recipeSearch,
  recipesQuery,
  rowOf,
  tasksQuery,
  unitsMatching,
  unitsQuery,
  viewEvent,
  viewRow,
  viewTaskWithPayment,
  viewUnit,
  type TaskView,
  type Unit,
  type UnitChoices
} from '@ovens/domain';
import { isRecalled } from './instruments';
import { pageOf, type Call, type Handlers } from './route';

function unitOf({ store, actor }: Call, id = ''): Unit {
  const unit = store.get('unit', id);
  if (!unit || !canSeeUnit(actor, unit)) throw notFound();
  return unit;
}

function taskOf(call: Call): TaskView {
  const task = call.store.get('task', call.params.id ?? '');
  if (!task) throw notFound();
  const unit = unitOf(call, task.unitId);
  if (!canOpen(call.actor, unit, task.stage)) throw forbidden();
  return viewTaskWithPayment(call.actor, unit, task);
}

const part = (name: keyof TaskView) => (call: Call) => {
  const found = taskOf(call)[name];
  if (!found) throw notFound();
  return found;
};

const inbox = ({ store, actor }: Call) =>
  store.rowsOf('notification').flatMap(({ record, ownerId }) => (record && ownerId === actor.id ? [record] : []));

export const readRoutes: Handlers = {
  'GET /health': () => ({ status: 'ok' }),
  'GET /units': (call) => {
    const { store, actor, query } = call;
    const { serial = '', q = '', ...page } = parse(unitsQuery, query);
    const units = store.unitsFor(actor).map((unit) => viewUnit(actor, unit));
    const found = unitsMatching(units, q).filter(
      (unit) => matches(unit.serial, serial) && isRecalled(call, page, unit)
    );
    return pageOf(found.reverse(), page);
  },
  'GET /units/choices': ({ store }): UnitChoices => ({
    modelsWithFuel: [...new Set(store.list('unit').flatMap(({ model, fuel }) => (fuel ? [model] : [])))].sort(),
    models: [...new Set(store.list('unit').map(({ model }) => model))],
    dealerIds: [
      ...new Set([...store.list('unit'), ...store.accounts.values()].flatMap(({ dealerId }) => dealerId ?? []))
    ]
  }),
  'GET /units/:id': (call) => viewUnit(call.actor, unitOf(call, call.params.id)),
  'GET /units/:id/history': (call) => {
    const { id } = unitOf(call, call.params.id);
    const lines = call.store.history.flatMap(
      (event, index) => (event.unitId === id && viewEvent(call.actor, String(index), event)) || []
    );
    return pageOf(lines.reverse(), parse(pageQuery, call.query));
  },
  'GET /tasks': ({ store, actor, query }) => {
    const { stage, status, unitId, q = '', ...page } = parse(tasksQuery, query);
    const rows = store.list('task').flatMap((task) => {
      const unit = store.get('unit', task.unitId);
      const wanted =
        (stage ?? task.stage) === task.stage &&
        (status ?? task.status) === task.status &&
        (unitId ?? task.unitId) === task.unitId;
      const listed =
        unit && task.reach === 'reached' && canOpen(actor, unit, task.stage) && wanted && matches(task.serial, q);
      return listed ? [viewRow(actor, rowOf(unit, task))] : [];
    });
    return pageOf(
      rows.sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
      page
    );
  },
  'GET /tasks/:id': taskOf,
  'GET /tasks/:id/items': part('items'),
  'GET /tasks/:id/shipment': part('shipment'),
  'GET /tasks/:id/inspections': part('inspections'),
  'GET /tasks/:id/payment': part('payment'),
  'GET /tasks/:id/handover': part('handover'),
  /** The fake keeps no bytes, so a photo's address gives its record. */
  'GET /attachments/:id': ({ store, actor, params }) => {
    const entries = store.list('instrument').flatMap((instrument) => [...instrument.earlier, instrument]);
    const certified = entries.find(({ certificate }) => certificate?.id === params.id);
    if (certified && mayCall(actor.role, 'GET /instruments')) return certified.certificate;
    for (const task of store.list('task')) {
      const photo = attachmentsOf(task).find(({ id }) => id === params.id);
      if (photo && canSeeAttachment(actor, store.get('unit', task.unitId) as Unit, task, photo)) return photo;
    }
    throw notFound();
  },
  'GET /maintenance': ({ store, query }) => {
    const { unitId, ...page } = parse(maintenanceQuery, query);
    const entries = store.list('maintenance').filter((entry) => (unitId ?? entry.unitId) === entry.unitId);
    entries.sort((a, b) => (placeInLog(a) < placeInLog(b) ? 1 : -1));
    return pageOf(entries, page);
  },
  'GET /recipes': (call) => {
    const { q = '', unitId, ...page } = parse(recipesQuery, call.query);
    const unit = unitId && unitOf(call, unitId);
    const named = call.store.list('unit').filter(({ serial }) => matches(serial, q));
    const found = call.store.list('recipe').filter(recipeSearch(q, named));
    return pageOf(unit ? found.filter(fitsAnyOf([unit])) : found, page);
  },
  'GET /notifications': (call) => pageOf(inbox(call).reverse(), parse(pageQuery, call.query)),
  'POST /notifications/read': (call) => {
    const { ids } = parse(readNotificationsSchema, call.body);
    const unread = inbox(call).filter(({ id, readAt }) => !readAt && (!ids || ids.includes(id)));
    for (const notification of unread)
      call.store.put('notification', notification.id, { ...notification, readAt: call.store.now() });
    return {};
  }
};
