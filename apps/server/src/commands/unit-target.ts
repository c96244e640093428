import {
  execute,
  executeRefused,
  makesPart,
  refuse,
  resultOf,
  stageIn,
  stagesNeeded,
  taskIdIn,
  tasksIn,
  type Actor,
  type Context,
  type Execution,
  type Instant,
  type PlainChange,
  type UnitCommand,
  type UnitFile
} from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { dashboardChange, fileChanges, wholeUnitChanges } from '../store/changes';
import { findPart } from '../store/parts.repository';
import type { StoredPicture } from '../store/photos';
import { formerTemplates } from '../store/templates.repository';
import { loadFile } from '../store/units.repository';
import { fullContext, leanContext } from './context';
import type { Target } from './target';
import type { Saved, UnitWriter } from './unit-writer';

/** An image that is already in the file store. */
export interface Upload {
  stored: StoredPicture;
  inked: boolean;
  /** Of the bytes as they were sent. */
  digest: string;
}

export async function unitTarget(
  write: Write,
  writer: UnitWriter,
  actor: Actor,
  command: UnitCommand,
  now: Instant,
  upload?: Upload
): Promise<Target> {
  const { db } = write;
  const unitId = command.unitId ?? (await findPart(db, command.id))?.unitId;
  const stages = stagesNeeded(command);
  const only = stages.length === 1 ? stages[0] : undefined;
  const before = unitId ? await loadFile(db, unitId, only) : null;
  const removal = (): PlainChange[] => (unitId ? [{ kind: 'unit', id: unitId, seq: write.seq(), record: null }] : []);

  async function run(): Promise<{ execution: Execution; context: Context }> {
    const within = (loaded: Context) => {
      const context = { ...loaded, inked: upload?.inked };
      return { execution: execute(before, command, context), context };
    };
    const lean = only && within(await leanContext(db, actor, now, command));
    // A refused command is judged again, since finding its bad news takes the templates and the author's former roles.
    if (lean && !lean.execution.refusal) return lean;
    const full = within(await fullContext(db, actor, now, command));
    const stage = stageIn(command);
    const itemHasGone = full.execution.refusal?.body.issues?.some(({ code }) => code === 'unknown_item');
    return stage && itemHasGone ? within({ ...full.context, formerTemplates: await formerTemplates(db, stage) }) : full;
  }

  async function touched(after: UnitFile | null, { seqs, patches, countsMoved }: Saved, taskSeq?: number) {
    const dashboard = countsMoved ? [await dashboardChange(db, actor, write.seq())] : [];
    if (!after) return { changes: [...removal(), ...dashboard] };
    const patch = patches.find((made) => made.task === taskIdIn(command) && made.after === taskSeq);
    const tasks = tasksIn(after).filter(({ id, stage }) => (id in seqs || stage === only) && id !== patch?.task);
    if (patch && !tasks.length && after.unit === before?.unit) return { changes: dashboard, patch };
    const sent = { unit: after.unit, tasks: Object.fromEntries(tasks.map((task) => [task.stage, task])) };
    return { changes: [...fileChanges(actor, { ...sent, seqs: { ...before?.seqs, ...seqs } }), ...dashboard], patch };
  }

  return {
    file: before,

    async apply() {
      const { execution, context } = await run();
      const { refusal, partly, ...effects } = execution;
      if (!refusal && makesPart(command) && (await findPart(db, command.id))) throw refuse('id_taken');
      const saved = await writer.save(write, before, effects, context, upload?.stored.fileKey);
      if (upload && !refusal) upload.stored.used = true;
      return {
        refusal,
        applied: !refusal || partly,
        result: () => resultOf(actor, effects.file, command),
        touched: (taskSeq) => touched(effects.file, saved, taskSeq)
      };
    },

    async refuse(refusal) {
      const stage = stageIn(command);
      const former = stage ? await formerTemplates(db, stage) : [];
      const context = { ...(await fullContext(db, actor, now)), formerTemplates: former };
      await writer.save(write, before, executeRefused(before, command, context, refusal), context);
    },

    result: () => resultOf(actor, before, command),

    standing: async () => [
      ...(before ? await wholeUnitChanges(db, actor, [before.unit.id]) : removal()),
      await dashboardChange(db, actor, write.seq())
    ]
  };
}
