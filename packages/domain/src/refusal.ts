import type { Blocker, ErrorBody } from './api/protocol';
import { say, type Params, type Reason, type RefusalCode } from './messages';
import type { Person } from './model';

export type Obstacle = Reason & { itemId?: string };
export type Issue = Reason & { field: string };

export const worded = <T extends Reason>(reason: T) => ({ ...reason, message: say(reason) });

/** Why something was not done, with the HTTP status and the body that say so. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    { code, params, news }: Reason,
    extra: Partial<ErrorBody> = {}
  ) {
    super(say({ code, params }));
    this.body = { code, params, ...(news && { news }), message: this.message, ...extra };
  }
}

/** The write was judged on its merits, after its receipt was looked for. Under its key it will never be applied. */
export const isJudged = (status: number) => status === 409 || status === 422;

export const refuse = (code: RefusalCode, params?: Params, status = 422) => new Refusal(status, { code, params });
export const forbidden = () => refuse('forbidden', undefined, 403);
export const notFound = () => refuse('not_found', undefined, 404);

export const updateNeeded = () => refuse('update_needed', undefined, 426);

export const invalid = (first: Issue, ...rest: Issue[]) =>
  new Refusal(422, first, { issues: [first, ...rest].map(worded) });

export const invalidField = (field: string, code: RefusalCode, params?: Params) =>
  invalid({ field, code, params: { field, ...params } });

/** The refusal that names these obstacles, or null if there are none. */
export function blocked(obstacles: Obstacle[]): Refusal | null {
  const blockers: Blocker[] = obstacles.map(worded);
  return blockers[0] ? new Refusal(422, blockers[0], { blockers }) : null;
}

export function assertClear(obstacles: Obstacle[]): void {
  const refusal = blocked(obstacles);
  if (refusal) throw refusal;
}

interface Versioned {
  version: number;
  updatedBy: string;
  updatedByName: string;
}

export const lastEditorOf = (record: Versioned): Person => ({ id: record.updatedBy, name: record.updatedByName });

/** "Changed by X; your edit not applied". */
export const conflict = (changedBy: Person, extra: Partial<ErrorBody>) =>
  new Refusal(409, { code: 'stale', params: { name: changedBy.name } }, { changedBy, ...extra });

/** @param shown the record as the reply may show it. */
export function assertVersion(current: Versioned, version: number | undefined, shown: unknown = current): void {
  if (version !== undefined && version !== current.version) throw conflict(lastEditorOf(current), { current: shown });
}
