import {
  byTag,
  createInstrument,
  createInstrumentSchema,
  editInstrument,
  editInstrumentSchema,
  invalidField,
  isFoundBy,
  notFound,
  pageQuery,
  parse,
  tasksIn,
  traceFilterOf,
  tracesOf,
  withCertificate,
  type Instrument,
  type RecallSearch,
  type Unit
} from '@ovens/domain';
import { contextOf } from './effects';
import { pageOf, type Call, type Handlers } from './route';

function instrumentOf({ store, params }: Call): Instrument {
  const instrument = store.get('instrument', params.id ?? '');
  if (!instrument) throw notFound();
  return instrument;
}

function save({ store }: Call, instrument: Instrument): Instrument {
  store.put('instrument', instrument.id, instrument);
  return instrument;
}

/** Whether a search by part or instrument finds this unit. With neither, every unit is found. */
export function isRecalled(call: Call, search: RecallSearch, unit: Unit): boolean {
  if (!search.part && !search.instrument) return true;
  const { instruments, settings } = contextOf(call);
  const filter = traceFilterOf(search, instruments);
  const tasks = tasksIn(call.store.file(unit.id) ?? { tasks: {} });
  return tasks.some((task) => tracesOf(task, settings.timeZone).some((trace) => isFoundBy(filter, trace)));
}

export const instrumentRoutes: Handlers = {
  'GET /instruments': ({ store, query }) => pageOf(store.list('instrument').sort(byTag), parse(pageQuery, query)),
  'POST /instruments': (call) =>
    save(call, createInstrument(parse(createInstrumentSchema, call.body), call.store.newId(), contextOf(call))),
  'PATCH /instruments/:id': (call) =>
    save(call, editInstrument(instrumentOf(call), parse(editInstrumentSchema, call.body), contextOf(call))),
  'POST /instruments/:id/certificate': (call) => {
    if (!call.file) throw invalidField('file', 'required');
    return save(call, withCertificate(instrumentOf(call), call.store.newId(), contextOf(call)));
  }
};
