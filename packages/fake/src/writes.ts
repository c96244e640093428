import {
  addressNotice,
  authorize,
  canSeeUnit,
  COMMANDS,
  digestOf,
  execute,
  executeMaintenance,
  executeRecipe,
  HEADERS,
  invalidField,
  isJudged,
  isMaintenanceCommand,
  isUnitCommand,
  notFound,
  partIdsOf,
  PREFER_CHANGES,
  readCommand,
  Refusal,
  refuse,
  resultOf,
  sameName,
  serialTaken,
  STAGES,
  taskIdOf,
  versionsMade,
  type Applied,
  type Command,
  type CommandType,
  type Context,
  type Effects,
  type UnitCommand,
  type UnitFile
} from '@ovens/domain';
import { changeOf, dashboardChange, unitChanges } from './changes';
import type { Call, Handlers } from './route';
import type { Receipt, Store } from './store';

type Outcome = Omit<Receipt, 'fingerprint'>;

function locate(store: Store, command: Command): string {
  if (isMaintenanceCommand(command)) return command.unitId ?? store.get('maintenance', command.id)?.unitId ?? '';
  const holdsPart = (unitId: string) => partIdsOf(store.file(unitId) as UnitFile).includes(command.id);
  return command.unitId ?? store.list('unit').find(({ id }) => holdsPart(id))?.id ?? '';
}

function save(
  { store, actor }: Call,
  unitId: string,
  before: UnitFile | null,
  { file, events, notices }: Effects
): void {
  if (file?.unit !== before?.unit) {
    const dealerIds = [...(store.row('unit', unitId)?.dealerIds ?? []), file?.unit.dealerId ?? null];
    store.put('unit', unitId, file?.unit ?? null, { dealerIds });
    store.withdrawNotifications((reader, about) => about === unitId && !(file && canSeeUnit(reader, file.unit)));
  }
  for (const stage of STAGES) {
    if (file?.tasks[stage] !== before?.tasks[stage])
      store.put('task', taskIdOf(unitId, stage), file?.tasks[stage] ?? null);
  }
  for (const entry of file ? [] : store.list('maintenance'))
    if (entry.unitId === unitId) store.put('maintenance', entry.id, null);
  for (const recipe of file ? [] : store.list('recipe'))
    if (recipe.unitId === unitId) store.put('recipe', recipe.id, null);
  store.history.push(...events);
  for (const notice of notices) {
    for (const reader of store.accounts.values()) {
      const notification = reader.active && addressNotice(notice, actor, reader, store.newId(), store.now());
      if (notification) store.put('notification', notification.id, notification, { ownerId: reader.id });
    }
  }
}

function runOnUnit(call: Call, unitId: string, command: UnitCommand, context: Context): Outcome {
  const { store, actor } = call;
  const before = store.file(unitId);
  const { refusal, ...effects } = execute(before, command, context);
  const serial = effects.file?.unit.serial ?? '';
  if (store.list('unit').some((other) => other.id !== unitId && sameName(other.serial, serial)))
    throw serialTaken(serial);
  save(call, unitId, before, effects);
  if (refusal) throw refusal;
  return { status: 200, body: resultOf(actor, effects.file, command), versions: versionsMade(before, effects.file) };
}

function run(call: Call, unitId: string, command: Command): Outcome {
  const { store, actor, file } = call;
  const context: Context = {
    actor,
    now: store.now(),
    templates: store.list('template'),
    settings: store.list('settings')[0] as Context['settings'],
    colleague: (id) => store.get('colleague', id) ?? undefined,
    // The fake has no pixels to look at: a file is blank if its name says so.
    inked: !file?.name.includes('blank')
  };
  if (command.type === 'attach' && !file) throw invalidField('file', 'required');
  if (isUnitCommand(command)) return runOnUnit(call, unitId, command, context);

  const { id } = command;
  if ('unitId' in command.body && command.body.unitId && !store.get('unit', command.body.unitId)) throw notFound();
  const kind = isMaintenanceCommand(command) ? 'maintenance' : 'recipe';
  const record = isMaintenanceCommand(command)
    ? executeMaintenance(store.get('maintenance', id), command, context)
    : executeRecipe(store.get('recipe', id), command, context);
  store.put(kind, id, record);
  return { status: 200, body: record ?? { id }, versions: record ? { [id]: record.version } : {} };
}

function judge(call: Call, unitId: string, command: Command): Outcome {
  try {
    return run(call, unitId, command);
  } catch (error) {
    if (error instanceof Refusal && isJudged(error.status)) return { status: error.status, body: error.body };
    throw error;
  }
}

/** Access, then the receipt, then version and rules. */
function write(type: CommandType, call: Call): unknown {
  const { store, actor, params, headers } = call;
  const sent = call.body ?? call.query;
  const command = readCommand(type, params, sent, store.newId);
  const unitId = isUnitCommand(command) || isMaintenanceCommand(command) ? locate(store, command) : '';
  authorize(actor, store.file(unitId), command);

  const key = headers[HEADERS.idempotencyKey];
  const fingerprint = digestOf([type, params, sent]);
  const receipt = store.receipts.get(`${actor.id}/${key}`) ?? { ...judge(call, unitId, command), fingerprint };
  if (receipt.fingerprint !== fingerprint) throw refuse('key_reused');
  if (key) store.receipts.set(`${actor.id}/${key}`, receipt);

  const { status, body, versions } = receipt;
  if (!versions) throw new Refusal(status, body as Refusal['body'], body as Refusal['body']);
  if (headers[HEADERS.prefer] !== PREFER_CHANGES) return body;
  const own = store.row(isMaintenanceCommand(command) ? 'maintenance' : 'recipe', command.id);
  const changes = [
    ...unitChanges(store, actor, unitId),
    ...(own ? [changeOf(own)] : []),
    dashboardChange(store, actor)
  ];
  return { versions, changes } satisfies Applied;
}

export const writeRoutes: Handlers = Object.fromEntries(
  Object.entries(COMMANDS).map(([type, { route }]) => [route, (call: Call) => write(type as CommandType, call)])
);
