import type { PlainChange, Refusal, TaskPatch, UnitFile } from '@ovens/domain';

/** What came of a command, all of which has been saved. */
export interface Outcome {
  refusal: Refusal | null;
  /** Wholly, or with a refusal in part. */
  applied: boolean;
  /** The reply to a plain request. */
  result(): object;
  /** The reply to a phone that holds the command's task at this `seq`. */
  touched(taskSeq?: number): Promise<{ changes: PlainChange[]; patch?: TaskPatch }>;
}

/** The stored records that a command is about, loaded inside its transaction. */
export interface Target {
  /** What `authorize` looks at. */
  file: UnitFile | null;
  /** Runs the rulebook and saves what it gives. A refusal that is thrown means that the write must be undone. */
  apply(): Promise<Outcome>;
  /** Saves what the command leaves behind if it is refused before the rulebook, or after being undone. */
  refuse(refusal: Refusal): Promise<void>;
  /** The reply to a plain request, from the records as they were loaded. */
  result(): object;
  /** The records as they stand now, read afresh. */
  standing(): Promise<PlainChange[]>;
}
