import type { UnitFile } from '@ovens/domain';
import type { Db, Schema } from '../../shared/database/schema';

/** Tables that hold nothing but what can be worked out again from units and their tasks. */
export interface Derivation {
  tables: (keyof Schema)[];
  /** It is left out when only tasks have changed, as after nearly every answer. */
  readsNoTask?: true;
  /**
   * Brings the tables into step with one change to a unit. Null is before creation, or after deletion. The files may
   * hold only the tasks that a command needed, and a record that did not change is the same object in both.
   */
  follow(db: Db, before: UnitFile | null, after: UnitFile | null): Promise<void>;
  /** The same as following each of these new units, for tables where that would be the same few rows again and again. */
  followNew?(db: Db, files: UnitFile[]): Promise<void>;
}
