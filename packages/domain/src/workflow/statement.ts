import { isNo, isNotApplicable, ITEM_KIND_RULES } from '../checklist';
import { term } from '../messages';
import type { Language, OpenItem, Stage, Statement, UnitFile } from '../model';
import { digestOf } from '../text';
import { shownInFormat1, shownInFormat2, tasksSignedWith, type AtSigning, type Shown } from './shown';

/** A check is worded as what should be so. Listed alone among the open items, it would read as if it were. */
const answeredNo = (label: string, language: Language) => `${label}: ${term('answer', 'false', language)}`;

export const sayOpenItem = ({ text, itemId }: Pick<OpenItem, 'text' | 'itemId'>, language: Language) =>
  itemId ? answeredNo(text, language) : text;

/** Whether a statement that lists this text has shown this open item, as it reads now or before a correction. */
export const wasShownAs = ({ text, formerTexts = [] }: OpenItem, shown: string) =>
  text === shown || formerTexts.includes(shown);

/**
 * A statement's open items as they must be read, each with the unit's records that it may stand for. A statement lists
 * a No by its check's label alone, and stays so, because that is what its digest is of.
 */
export function statedOpenItems(statement: Statement, known: readonly OpenItem[], language = statement.language) {
  const checks = statement.checklists.flatMap(({ items }) => items);
  return statement.openItems.map((listed) => {
    const records = known.filter((item) => wasShownAs(item, listed));
    const isCheck = records.some(({ itemId }) => itemId) || checks.some((item) => item.label === listed && isNo(item));
    return { text: isCheck ? answeredNo(listed, language) : listed, records };
  });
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

const DECLARATION_2: Record<Language, string> = {
  en: 'Each oven listed is handed over to us as recorded, apart from the open items listed. Its checks and readings were here for me to read.',
  es: 'Cada horno indicado se nos entrega según lo registrado, salvo los pendientes indicados. He podido leer aquí sus comprobaciones y lecturas.'
};

/**
 * Format 1, with the photos, the warranty, and what several readings and a timed step are read by. Without the last,
 * "251;258" would name no deck.
 */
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
  const { photoIds = [], warrantyEndsOn } = shown;
  const warranty = warrantyEndsOn !== undefined && { warrantyEndsOn };
  return { ...first, checklists, declaration: DECLARATION_2[language], photoIds, ...warranty };
}

interface StatementFormat {
  shown(file: UnitFile, stage: Stage, at: AtSigning): Shown;
  build(file: UnitFile, shown: Shown, language: Language): Statement;
}

const FORMAT_1: StatementFormat = { shown: shownInFormat1, build: statement1 };
const FORMAT_2: StatementFormat = { shown: shownInFormat2, build: statement2 };
export const NEWEST_FORMAT = 2;

/**
 * Each way in which a statement has ever been made. A signature that waits on a phone is checked in the format that
 * its customer was shown, so a released format never changes: new wording or content is a new number.
 */
export const STATEMENT_FORMATS: Record<number, StatementFormat | undefined> = {
  1: FORMAT_1,
  [NEWEST_FORMAT]: FORMAT_2
};

/** The earliest format that shows these tasks truly. A caller who knows only format 1 can still sign for older lists. */
export function earliestFormatFor(file: UnitFile, stage: Stage): number {
  const items = tasksSignedWith(file, stage).flatMap((task) => task.items);
  const given = items.filter((item) => item.value !== null && !isNotApplicable(item));
  return Math.max(1, ...given.map(({ kind }) => ITEM_KIND_RULES[kind].statementFormat));
}

/** What the customer is shown now, and the part of a handover's body that says so. */
export function offerFor(file: UnitFile, stage: Stage, language: Language, at: AtSigning) {
  const shown = FORMAT_2.shown(file, stage, at);
  const statement = FORMAT_2.build(file, shown, language);
  return { statement, signed: { language, statementFormat: NEWEST_FORMAT, shown, digest: digestOf(statement) } };
}

export type Offer = ReturnType<typeof offerFor>;

/** What 1.0.0 would show now. A signature that it left on a phone has only the digest of that. */
export const statementInFormat1 = (file: UnitFile, stage: Stage, language: Language) =>
  statement1(file, shownInFormat1(file, stage), language);
