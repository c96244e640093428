import type { Change, Refusal, UnitFile } from '@ovens/domain';

/** What came of a command. With a refusal, whatever it left behind has been saved. */
export type Outcome =
  | { refusal: Refusal }
  | { refusal?: undefined; versions: Record<string, number>; result(): object; changes(): Promise<Change[]> };

/** The stored records that a command is about, loaded inside its transaction. */
export interface Target {
  /** What `authorize` looks at. */
  file: UnitFile | null;
  /** Runs the rulebook and saves what it gives. A refusal that leaves nothing behind is thrown. */
  apply(): Promise<Outcome>;
  /** For a repeat: the records as they are now. */
  current(): { result(): object; changes(): Promise<Change[]> };
}
