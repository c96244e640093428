import type { Body } from '../api/commands';
import { isNotApplicable, ITEM_KIND_RULES } from '../checklist';
import { STAGE_RULES, type Language, type Stage, type Statement, type Task, type UnitFile } from '../model';
import { digestOf } from '../text';

/** The parts of a statement that may change after the signing without making the signature void. */
export type Shown = NonNullable<Body<'handover'>['shown']>;

/** The tasks that one signature on this stage closes. Sign-off takes in a handover that is still due. */
export function tasksSignedWith({ tasks }: UnitFile, stage: Stage): Task[] {
  const { alsoSigns } = STAGE_RULES[stage];
  const earlier = alsoSigns && tasks[alsoSigns];
  return [earlier?.status === 'approved' ? undefined : earlier, tasks[stage]].filter((task) => task !== undefined);
}

export function shownNow(file: UnitFile, stage: Stage): Shown {
  const { customer, site, openItems } = file.unit;
  const tasks = tasksSignedWith(file, stage);
  const items = tasks.flatMap((task) => task.items);
  return {
    customer,
    site,
    stages: tasks.map((task) => task.stage),
    // They are sorted because they may reach the server in another order than they were made in.
    openItems: openItems.flatMap(({ closed, text }) => (closed ? [] : [text])).sort(),
    comments: items.flatMap(({ id, comment }) => (comment ? [{ itemId: id, text: comment }] : []))
  };
}

const DECLARATION_1: Record<Language, string> = {
  en: 'I have been shown the checks and readings above. The oven is handed over to us as recorded, apart from the open items listed.',
  es: 'Se me han mostrado las comprobaciones y lecturas anteriores. El horno se nos entrega según lo registrado, salvo los pendientes indicados.'
};

function statement1(file: UnitFile, shown: Shown, language: Language): Statement {
  const tasks = shown.stages.flatMap((stage) => file.tasks[stage] ?? []);
  const comments = new Map(shown.comments.map(({ itemId, text }) => [itemId, text]));
  const trained = tasks.flatMap((task) => task.items).find((item) => item.use === 'trained' && item.value);
  return {
    serial: file.unit.serial,
    model: file.unit.model,
    customer: shown.customer,
    site: shown.site,
    language,
    checklists: tasks.map(({ stage, items }) => ({
      stage,
      items: items
        .filter(({ id, value }) => value !== null || comments.has(id))
        .map(({ id, label, kind, value, section = null, unit = null, min = null, max = null }) => {
          return { label, kind, value, section, unit, min, max, comment: comments.get(id) ?? null };
        })
    })),
    openItems: shown.openItems,
    trained: trained?.value ?? null,
    declaration: DECLARATION_1[language]
  };
}

/** Format 1, with what several readings and a timed step are read by. Without it, "251;258" would name no deck. */
function statement2(file: UnitFile, shown: Shown, language: Language): Statement {
  const first = statement1(file, shown, language);
  const commented = new Set(shown.comments.map(({ itemId }) => itemId));
  const checklists = first.checklists.map(({ stage, items }) => {
    const questions = file.tasks[stage]?.items.filter(({ id, value }) => value !== null || commented.has(id));
    const withSettings = items.map((item, index) => {
      const { points = null, maxSpread = null, leastSeconds = null } = questions?.[index] ?? {};
      return { ...item, points, maxSpread, leastSeconds };
    });
    return { stage, items: withSettings };
  });
  return { ...first, checklists };
}

/**
 * Each way in which a statement has ever been made. A signature that waits on a phone is checked in the format that
 * its customer was shown, so a released format never changes: new wording or content is a new number.
 */
export const STATEMENT_FORMATS: Record<number, typeof statement1 | undefined> = { 1: statement1, 2: statement2 };

/** The earliest format that shows these tasks truly. A caller who knows only format 1 can still sign for older lists. */
export function statementFormatFor(file: UnitFile, stage: Stage): number {
  const items = tasksSignedWith(file, stage).flatMap((task) => task.items);
  const given = items.filter((item) => item.value !== null && !isNotApplicable(item));
  return Math.max(1, ...given.map(({ kind }) => ITEM_KIND_RULES[kind].statementFormat));
}

/** What the customer is shown now. */
export function statementFor(file: UnitFile, stage: Stage, language: Language): Statement {
  const format = statementFormatFor(file, stage);
  const build = STATEMENT_FORMATS[format];
  if (!build) throw new Error(`A kind of item asks for statement format ${format}, which does not exist`);
  return build(file, shownNow(file, stage), language);
}

/** The part of a handover's body that says which statement the customer signed. */
export const signedStatement = (file: UnitFile, stage: Stage, language: Language) => ({
  language,
  statementFormat: statementFormatFor(file, stage),
  shown: shownNow(file, stage),
  digest: digestOf(statementFor(file, stage, language))
});
