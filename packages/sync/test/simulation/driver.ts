import { HEADERS, PROTOCOL, Refusal } from '@ovens/domain';
import { SyncEngine } from '../../src';
import { intentFor, spotOf } from './intents';
import { outcomeName, sortedComments } from './reading';

const doneAtOf = ({ command }) => command.body.doneAt;
const keyOf = ({ id }) => id.split('~').at(-1);

/** Resolves with false if the rulebook refuses. A full storage is not such a refusal. */
const isTaken = (saving) =>
  saving.then(
    () => true,
    (error) => {
      if (error instanceof Refusal && error.body.code !== 'storage_full') return false;
      throw error;
    }
  );

/** What a review or a clash puts before the person, under the names of `pictureOf`. */
function changesIn(differences) {
  const entries = differences.flatMap((difference) => {
    const { is, question, theirs } = difference;
    if (is === 'outcome') return [['outcome', outcomeName(difference.attempt)]];
    if (is === 'photos') return difference.added.map(({ id }) => [`photo ${id}`, true]);
    if (is === 'comment') return [[`${keyOf(question)} comments`, sortedComments(theirs)]];
    return [[is === 'answer' ? keyOf(question) : difference.field, theirs]];
  });
  return Object.fromEntries(entries);
}

/** One person's app. Every call to the engine is here, made as the screens make it. */
export class App {
  private constructor(private engine) {}

  static async open(device, profile) {
    const transport = (request) =>
      device.transport({ ...request, headers: { ...request.headers, [HEADERS.protocol]: String(PROTOCOL) } });
    return new App(await SyncEngine.open({ ...device, transport }, { server: 'simulated', profile }));
  }

  close = () => this.engine.close();
  tidy = () => this.engine.tidy();
  sync = () => this.engine.sync();
  send = () => this.engine.send();
  receive = (patch) => this.engine.receive(patch);
  fetchUnit = (unitId) => this.engine.fetchUnit(unitId);
  onChange = (listener) => this.engine.subscribe(listener);

  get status() {
    return this.engine.status;
  }

  screen = (unitId) => this.engine.view.file(unitId);

  async open(unitId) {
    await this.engine.openUnit(unitId);
    return this.screen(unitId);
  }

  /** Every unit, task and template that the app shows, and its dashboard, by `kind/id`. */
  async everything() {
    const { view } = this.engine;
    const records = { 'dashboard/dashboard': { stages: view.counts() } };
    for (const template of view.list('template')) records[`template/${template.id}`] = template;
    for (const unit of view.list('unit')) {
      records[`unit/${unit.id}`] = unit;
      for (const task of Object.values((await this.open(unit.id)).tasks)) records[`task/${task.id}`] = task;
    }
    return records;
  }

  /** Resolves with whether the app took the deed. */
  save = (deed) => isTaken(this.engine.submit(intentFor(deed)));

  type = (deed) => this.engine.typing.set(spotOf(deed), deed.typed);
  isTyping = (deed) => this.engine.typing.get(spotOf(deed)) !== undefined;
  saveTyping = (deed) => isTaken(this.engine.typing.save(spotOf(deed)));
  discardTyping = (deed) => this.engine.typing.discard(spotOf(deed));

  waiting = () => this.engine.waiting().map(([edit, wait]) => ({ doneAt: doneAtOf(edit), waitsFor: wait.for, edit }));
  setAside = ({ edit }) => this.engine.setAside(edit);

  /** The rows under "Not applied". */
  notApplied = () =>
    this.status.notApplied.flatMap((group) =>
      group.entries.map((entry) => ({
        doneAt: doneAtOf(entry.edit),
        state: entry.state,
        afterRestore: entry.edit.setback.error.code === 'restored',
        group,
        entry
      }))
    );

  changesOn = ({ entry }) => changesIn(entry.differences);
  itemsOn = ({ entry }) => entry.differences.flatMap(({ question }) => question ?? []);
  reapply = ({ entry }) => this.engine.reapply(entry);
  dismiss = (rows) => isTaken(this.engine.dismiss(...rows.map(({ entry }) => entry)));
  retry = ({ group }) => this.engine.retry(group);
}
