import {
  customerIdOf,
  offerFor,
  statementInFormat1,
  voidReasons,
  type AtSigning,
  type Language,
  type Obstacle,
  type Offer,
  type Statement,
  type Task,
  type UnitFile
} from '@ovens/domain';
import type { SyncEngine } from '@ovens/sync';
import type { Strokes } from '@/components/photos';
import type { KeptPhoto } from '@/service/photos';

/** One oven's task that is to be signed for. */
export interface Oven {
  file: UnitFile;
  task: Task;
}

/** What a mark was put under, for one oven. */
export interface Covered {
  statement: Statement;
  signed: Partial<Offer['signed']>;
}

export interface Mark {
  strokes: Strokes;
  paper: KeptPhoto | null;
  /** The statement of each oven that was on screen when the mark was begun, by `keyOf`. */
  covers?: Record<string, Covered>;
  /** Release 1.0.0 kept only the digest of its one statement. */
  digest?: string;
}

/** A handover while it is being filled in. Nothing of it leaves the phone until it is submitted. */
export interface Signing {
  /** The `customerIdOf` the ovens when it was begun. A draft that 1.0.0 kept has none. */
  customerId?: string;
  customerName: string;
  customerRole: string;
  customerEmail?: string;
  how: 'screen' | 'paper';
  mark: Mark | null;
}

export const keyOf = ({ id, attempt }: Task) => `${id}/${attempt}`;

const SITE_DRAFT = 'handover/site/';

type Drafts = SyncEngine['drafts'];

/** One customer's name, address and mark must not be shown to the next who has the oven, nor be taken for theirs. */
function isAnotherCustomers(draft: Signing | undefined, { file }: Oven): boolean {
  return draft?.customerId !== undefined && draft.customerId !== customerIdOf(file.unit);
}

/** Where the signature for one oven alone is kept. */
export function draftKeyOfOven(oven: Oven, drafts: Drafts): string {
  const usual = `handover/${keyOf(oven.task)}`;
  const apart = `${usual}/${customerIdOf(oven.file.unit)}`;
  return drafts.get(apart) || isAnotherCustomers(drafts.get<Signing>(usual), oven) ? apart : usual;
}

/**
 * Where a visit's signature is kept. A site's id changes when the office corrects its address, so a mark that was put
 * under any of these ovens is looked for first.
 */
export function draftKeyFor(siteId: string, ovens: readonly Oven[], drafts: Drafts): string {
  const isTheirs = (key: string) => {
    const draft = drafts.get<Signing>(key);
    return ovens.some((oven) => draft?.mark?.covers?.[keyOf(oven.task)] && !isAnotherCustomers(draft, oven));
  };
  return drafts.keys(SITE_DRAFT).find(isTheirs) ?? SITE_DRAFT + siteId;
}

function coveredBy({ covers, digest }: Mark, { file, task }: Oven, language: Language): Covered | undefined {
  if (!digest) return covers?.[keyOf(task)];
  return { statement: statementInFormat1(file, task.stage, language), signed: { digest, language } };
}

/** An oven with what the customer is shown of it, and with any reason why their mark does not stand for that. */
export interface ShownOven extends Oven, Covered {
  whyVoid: Obstacle[];
  /** The statement that a void mark was put under. */
  voided?: Statement;
}

/** A mark that is void for one oven is void for all, so that the customer signs once more and not oven by oven. */
export function showOvens(ovens: readonly Oven[], mark: Mark | null, language: Language, at: AtSigning): ShownOven[] {
  const judged = ovens.map((oven) => {
    const covered = mark ? coveredBy(mark, oven, language) : undefined;
    const uncovered: Obstacle[] = mark ? [{ code: 'record_changed' }] : [];
    return {
      oven,
      covered,
      whyVoid: covered ? voidReasons(oven.file, oven.task.stage, covered.signed, at) : uncovered
    };
  });
  const stands = judged.every(({ whyVoid }) => !whyVoid.length);
  return judged.map(({ oven, covered, whyVoid }) => {
    if (covered && stands) return { ...oven, ...covered, whyVoid };
    return { ...oven, ...offerFor(oven.file, oven.task.stage, language, at), whyVoid, voided: covered?.statement };
  });
}

export const blankMark = (ovens: readonly ShownOven[]): Mark => ({
  strokes: [],
  paper: null,
  covers: Object.fromEntries(ovens.map(({ task, statement, signed }) => [keyOf(task), { statement, signed }]))
});
