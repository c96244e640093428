import {
  isSiteStage,
  parseTaskId,
  STAGES,
  stageIn,
  taskIdIn,
  taskIdOf,
  type ApiRequest,
  type Command,
  type ErrorBody,
  type Instant,
  type UploadFile
} from '@ovens/domain';

/** One thing that a person did, from the moment it is saved until the server has it. */
export interface Edit {
  /** Edits sort by id in the order in which they were made. */
  id: string;
  command: Command;
  /** The task or other record that it is about. */
  subject: string;
  /** What to call that record, even once it has left the cache. */
  title: string;
  /** The confirmed version behind what the person was shown, for a command that carries a version. */
  base: number | null;
  /** The values that it overwrites, or for a verdict all of the task's, as the person saw them. */
  seen: Record<string, string | null>;
  /** Edits that must be applied first, although they hold nothing else back: photos, mostly. */
  needs: string[];
  file?: UploadFile;
  /** Stored before the first try and never changed, so that every try is the same request. */
  sent?: Sent;
}

export interface Sent {
  key: string;
  request: ApiRequest;
  /** This edit, and the neighbouring answers that travel with it. */
  editIds: string[];
}

/** Edits that are off the queue and not applied, and why. They stay until tried again or dismissed. */
export interface Setback {
  /** The subject of the edit that was refused. */
  id: string;
  /** 0 when it was set aside on the phone. */
  status: number;
  error: ErrorBody;
  /** The edit that was refused. */
  causeId: string;
  editIds: string[];
  /** Those whose bad news the server has been told of. */
  reportedIds: string[];
  at: Instant;
}

export const isPhoto = (edit: Edit) => edit.command.type === 'attach';

export const isSiteWork = ({ command }: Edit) => command.type.endsWith('OpenItem') || isSiteStage(stageIn(command));

/** Edits in one lane go in order. */
export const laneOf = ({ command }: Pick<Edit, 'command'>) => command.unitId ?? command.id;

export const isVerdict = ({ command }: Pick<Edit, 'command'>) =>
  command.type === 'handover' || (command.type === 'editTask' && command.body.action !== undefined);

export function isAnswersOnly({ command }: Edit): boolean {
  if (command.type !== 'editTask') return false;
  const { answers, doneAt, version, attempt, ...others } = command.body;
  return answers !== undefined && Object.keys(others).length === 0;
}

export const subjectOf = (command: Command) => taskIdIn(command) ?? command.id;

/**
 * The later edits that cannot go without these: those of the same record, of tasks that they would have opened, and
 * those that need them. A photo brings down only what needs it, and taking a job brings down nothing.
 */
export function dependants(refused: Edit[], later: Edit[], isReached: (taskId: string) => boolean): Edit[] {
  const fallen = [...refused];
  const bringsDown = (cause: Edit, edit: Edit) => {
    if (edit.needs.includes(cause.id)) return true;
    if (isPhoto(cause) || cause.command.type === 'assign') return false;
    if (cause.command.type === 'createUnit' || cause.subject === edit.subject) return true;
    const [from, to] = [parseTaskId(cause.subject)?.stage, stageIn(edit.command)];
    if (!from || !to || STAGES.indexOf(to) < STAGES.indexOf(from)) return false;
    return (isVerdict(cause) || cause.command.type === 'inspect') && !isReached(taskIdOf(laneOf(edit), to));
  };
  for (const edit of later) if (fallen.some((cause) => bringsDown(cause, edit))) fallen.push(edit);
  return fallen.slice(refused.length);
}
