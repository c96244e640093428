import {
  execute,
  refuse,
  resultOf,
  stagesNeeded,
  tasksIn,
  versionsMade,
  type Actor,
  type Change,
  type Instant,
  type UnitCommand,
  type UnitFile
} from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { dashboardChange, fileChanges, wholeUnitChanges } from '../store/changes';
import { findPart } from '../store/parts.repository';
import { loadFile } from '../store/units.repository';
import { contextFor } from './context';
import type { Target } from './target';
import type { UnitWriter } from './unit-writer';

/** An image that is already in the file store. */
export interface Upload {
  fileKey: string;
  inked: boolean;
  /** Of the bytes as they were sent. */
  digest: string;
  /** Set when the write names this file. Otherwise nothing ever will. */
  used?: boolean;
}

const MAKES_PART: readonly UnitCommand['type'][] = ['hold', 'attach', 'inspect'];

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
  const removal = (): Change[] => (unitId ? [{ kind: 'unit', id: unitId, seq: write.seq(), record: null }] : []);

  return {
    file: before,

    async apply() {
      const context = { ...(await contextFor(db, actor, now, !only, command)), inked: upload?.inked };
      const { refusal, ...effects } = execute(before, command, context);
      if (refusal && !effects.events.length) throw refusal;
      if (!refusal && MAKES_PART.includes(command.type) && (await findPart(db, command.id))) throw refuse('id_taken');
      const { seqs, countsMoved } = await writer.save(write, before, effects, context, upload?.fileKey);
      if (refusal) return { refusal };
      if (upload) upload.used = true;

      const after = effects.file;
      const touched = (file: UnitFile) => {
        const tasks = tasksIn(file).filter(({ id, stage }) => id in seqs || stage === only);
        return { unit: file.unit, tasks: Object.fromEntries(tasks.map((task) => [task.stage, task])) };
      };
      return {
        versions: versionsMade(before, after),
        result: () => resultOf(actor, after, command),
        changes: async () => [
          ...(after ? fileChanges(actor, { ...touched(after), seqs: { ...before?.seqs, ...seqs } }) : removal()),
          ...(countsMoved ? [await dashboardChange(db, actor, write.seq())] : [])
        ]
      };
    },

    current: () => ({
      result: () => resultOf(actor, before, command),
      changes: async () => [
        ...(before ? await wholeUnitChanges(db, actor, [before.unit.id]) : removal()),
        await dashboardChange(db, actor, write.seq())
      ]
    })
  };
}
