import {
  authorize,
  COMMANDS,
  commandTypeAt,
  conflict,
  digestOf,
  execute,
  executeMaintenance,
  executeRecipe,
  executeRefused,
  HEADERS,
  invalidField,
  isJudged,
  isMaintenanceCommand,
  isUnitCommand,
  notFound,
  packChanges,
  partIdsOf,
  prefersChanges,
  readCommand,
  readNewsReports,
  Refusal,
  refuse,
  reportBadNews,
  resultOf,
  salvageCommand,
  sameName,
  serialTaken,
  taskIdIn,
  worded,
  type Applied,
  type Command,
  type CommandType,
  type PlainChange,
  type Route,
  type TaskPatch,
  type UnitCommand
} from '@ovens/domain';
import { changeOf, dashboardChange, unitChanges } from './changes';
import { contextOf, saveEffects } from './effects';
import type { Call, Handlers } from './route';
import type { Store } from './store';

interface Outcome {
  refusal: Refusal | null;
  /** Wholly or in part. */
  applied: boolean;
  result?: object;
  patches?: TaskPatch[];
}

function unitIdOf(store: Store, command: Command): string {
  if (isMaintenanceCommand(command)) return command.unitId ?? store.get('maintenance', command.id)?.unitId ?? '';
  if (!isUnitCommand(command)) return '';
  const holdsPart = ({ id }: { id: string }) => {
    const file = store.file(id);
    return file !== null && partIdsOf(file).includes(command.id);
  };
  return command.unitId ?? store.list('unit').find(holdsPart)?.id ?? '';
}

/** Saves what a refused command leaves behind, such as a hold for its bad news. */
function leaveRefused(call: Call, command: Command, refusal: Refusal): Refusal {
  const unitId = unitIdOf(call.store, command);
  const file = call.store.file(unitId);
  if (file && isUnitCommand(command)) {
    saveEffects(call, unitId, file, executeRefused(file, command, contextOf(call), refusal));
  }
  return refusal;
}

/** For a request that is refused before it reaches its route. */
export function turnAway(route: Route, call: Call, refusal: Refusal): Refusal {
  const type = commandTypeAt(route);
  const command = type && salvageCommand(type, call.params, call.body);
  return command ? leaveRefused(call, command, refusal) : refusal;
}

function commandIn(type: CommandType, call: Call): Command {
  try {
    return readCommand(type, call.params, call.body ?? call.query, call.store.newId);
  } catch (error) {
    throw error instanceof Refusal ? turnAway(COMMANDS[type].route, call, error) : error;
  }
}

function runOnUnit(call: Call, unitId: string, command: UnitCommand): Outcome {
  const { store, actor } = call;
  if (command.type === 'attach' && !call.file) throw invalidField('file', 'required');
  const before = store.file(unitId);
  const { refusal, partly, ...effects } = execute(before, command, contextOf(call));
  const serial = effects.file?.unit.serial ?? '';
  const isNamesake = (other: { id: string; serial: string }) => other.id !== unitId && sameName(other.serial, serial);
  if (store.list('unit').some(isNamesake)) throw serialTaken(serial);
  const patches = saveEffects(call, unitId, before, effects);
  return { refusal, applied: !refusal || partly, result: resultOf(actor, effects.file, command), patches };
}

function run(call: Call, unitId: string, command: Command): Outcome {
  const { store } = call;
  if (isUnitCommand(command)) return runOnUnit(call, unitId, command);
  const { id, body } = command;
  if ('unitId' in body && body.unitId && !store.get('unit', body.unitId)) throw notFound();
  const kind = isMaintenanceCommand(command) ? 'maintenance' : 'recipe';
  const { record, declined } = isMaintenanceCommand(command)
    ? executeMaintenance(store.get('maintenance', id), command, contextOf(call))
    : executeRecipe(store.get('recipe', id), command, { ...contextOf(call), unit: (id) => store.get('unit', id) });
  if (record !== store.get(kind, id)) store.put(kind, id, record);
  return { refusal: declined, applied: true, result: record ?? { id } };
}

function forcedClash(command: Command): Refusal {
  const rival = { id: 'fake-colleague', name: 'A colleague' };
  const issueAt = (position: number) =>
    worded({ field: `answers[${position}].was`, code: 'stale' as const, params: { name: rival.name } });
  return conflict(rival, command.type === 'answer' ? { issues: command.body.answers.map((_, at) => issueAt(at)) } : {});
}

function judge(call: Call, unitId: string, command: Command): Outcome {
  try {
    if (call.clashes) throw forcedClash(command);
    return run(call, unitId, command);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: leaveRefused(call, command, error), applied: false };
  }
}

/** The command's unit, recipe or maintenance entry as it stands, with the dashboard. */
function standing({ store, actor }: Call, unitId: string, command: Command): PlainChange[] {
  const own = store.row(isMaintenanceCommand(command) ? 'maintenance' : 'recipe', command.id);
  return [...unitChanges(store, actor, unitId), ...(own ? [changeOf(own)] : []), dashboardChange(store, actor)];
}

/** @param since the change counter before the write. */
function appliedReply(call: Call, unitId: string, command: Command, patches: TaskPatch[], since: number): Applied {
  const changes = standing(call, unitId, command);
  const heldAt = Number(call.headers[HEADERS.taskSeq]);
  const patch = patches.find(({ task, after }) => task === taskIdIn(command) && after === heldAt);
  if (!patch) return { changes: packChanges(changes) };
  const others = changes.filter(({ id, seq }) => id !== patch.task && (seq > since || id === unitId));
  const onlyThePatch = others.every(({ kind, seq }) => kind === 'dashboard' || seq <= since);
  return { changes: onlyThePatch ? [] : packChanges(others), patch };
}

/** Access, then the receipt, then version and rules. */
function write(type: CommandType, call: Call): unknown {
  const { store, actor, params, headers } = call;
  const sent = call.body ?? call.query;
  const command = commandIn(type, call);
  const unitId = unitIdOf(store, command);
  const key = headers[HEADERS.idempotencyKey];
  const fingerprint = digestOf([type, params, sent]);
  let receipt = key ? store.receipts.get(`${actor.id}/${key}`) : undefined;
  try {
    authorize(actor, store.file(unitId), command);
    if (receipt && receipt.fingerprint !== fingerprint) throw refuse('key_reused');
  } catch (error) {
    throw error instanceof Refusal ? leaveRefused(call, command, error) : error;
  }

  const since = store.seq;
  let patches: TaskPatch[] = [];
  if (!receipt) {
    const { refusal, applied, result, patches: made = [] } = judge(call, unitId, command);
    if (refusal && !isJudged(refusal.status)) throw refusal;
    receipt = {
      fingerprint,
      applied,
      result,
      refused: refusal ? { status: refusal.status, body: refusal.body } : undefined
    };
    if (key) store.receipts.set(`${actor.id}/${key}`, receipt);
    patches = made;
  }

  const queued = prefersChanges(headers);
  if (!receipt.refused) return queued ? appliedReply(call, unitId, command, patches, since) : receipt.result;
  const { status, body } = receipt.refused;
  throw new Refusal(status, body, queued ? { ...body, changes: packChanges(standing(call, unitId, command)) } : body);
}

function takeBadNews(call: Call): object {
  const { reports, refusal } = readNewsReports(call.body);
  for (const report of reports) {
    const file = call.store.file(report.unitId);
    if (file) saveEffects(call, report.unitId, file, reportBadNews(file, report, contextOf(call)));
  }
  if (refusal) throw refusal;
  return {};
}

const commandRoutes = Object.values(COMMANDS).flatMap(({ route }) => {
  const type = commandTypeAt(route);
  return type ? [[route, (call: Call) => write(type, call)]] : [];
});

export const writeRoutes: Handlers = { ...Object.fromEntries(commandRoutes), 'POST /bad-news': takeBadNews };
