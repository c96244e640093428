import {
  ACTION_RULES,
  taskIdIn,
  type ApiRequest,
  type BadNews,
  type ChecklistItem,
  type Command,
  type ErrorBody,
  type Instant,
  type Point,
  type UploadFile,
  type Values
} from '@ovens/domain';

/** Enough of a checklist item to put its answer into words, even once it has left the checklist. */
export type Question = Pick<ChecklistItem, 'id' | 'label' | 'kind' | 'unit'>;

/** One thing that a person did, from the moment it is saved until the server has it. An answer is one value or comment. */
export interface Edit {
  /** Edits sort by id in the order in which they were made. */
  id: string;
  command: Command;
  /** The task or other record that it is about. */
  subject: string;
  /** What to call its unit or recipe, even once that has left the cache. */
  title: string;
  /** What to call its own record, where that is a part of the unit: a maintenance entry, a hold or an open item. */
  about?: string;
  /** The items that it answers or covers, as the person saw them. */
  questions: Question[];
  /** For an action, a signature or a deletion: the values that it covers, as the person saw them. */
  seen?: Values;
  /** Edits that must go first, although they hold nothing else back: photos, mostly. */
  needs: string[];
  file?: UploadFile;
  /**
   * For a report that was overtaken as a draft: the signature as it was drawn. Only a screen can make a picture of it,
   * so `uploadId` keeps that picture's place in the queue, ahead of the report.
   */
  drawn?: { strokes: Point[][]; uploadId: string };
  /** It is half-typed text that is no value. It is kept to be read, and takes back no earlier value. */
  unreadable?: true;
  /** The typing that it was made from, as its id and its text. */
  typedAs?: string;
  news?: BadNews;
  /** What the server has been told of `news`: that this edit follows it, or that this edit is stuck. */
  told?: 'following' | 'stuck';
  /** Set while it is off the queue, under "Not applied". */
  setback?: Setback;
  /** The key under which an earlier release sent it. The server is asked about that key before it goes again. */
  formerKey?: string;
}

/** Why an edit was taken off the queue. */
export interface Setback {
  /** The status of the refusal, or 0 if the person set the edit aside. */
  status: number;
  error: ErrorBody;
  /** The phone's own rulebook refused it too, so the phone can tell when the cause has gone. */
  foreseen: boolean;
  /** Its work was done already when it was refused. */
  forestalled?: true;
  at: Instant;
}

/** A request is stored before its first try and never changes, so that the server can tell a repeat by its key. */
export interface StoredRequest {
  key: string;
  request: ApiRequest;
  /** The edits that it carries, in the order of its answers. Null is one that has had its reply and gone its own way. */
  editIds: (string | null)[];
}

/** A request that the server accepted, kept for a while in case the server is restored to before it. */
export interface Delivered {
  key: string;
  edits: Edit[];
  at: Instant;
}

/** A lane is the edits of one unit or recipe. They go in order. */
export const laneOf = ({ command }: Pick<Edit, 'command'>) => command.unitId ?? command.id;

export const subjectOf = (command: Command) => taskIdIn(command) ?? command.id;

export const attemptOf = ({ body }: Command) => ('attempt' in body ? body.attempt : undefined);

export const oldestFirst = (a: Pick<Edit, 'id'>, b: Pick<Edit, 'id'>) => (a.id < b.id ? -1 : 1);

/** Something typed or tapped into a task: an answer, a comment or a field. */
export const isEntry = ({ type, body }: Command) => type === 'answer' || (type === 'editTask' && !body.action);

/** It freezes a task's record. */
export const isVerdict = ({ type, body }: Command) =>
  type === 'handover' ||
  (type === 'editTask' && body.action !== undefined && ACTION_RULES[body.action.type].isVerdict === true);
