import type { Schema } from 'yup';
import { LIMITS } from '../limits';
import {
  ACTION_CATEGORIES,
  ACTIONS,
  ATTACHMENT_PURPOSES,
  CONDITIONS,
  DAMAGE_DECISIONS,
  FINDING_KINDS,
  FUELS,
  ITEM_KINDS,
  LANGUAGES,
  NEWS_KINDS,
  REPORT_KINDS,
  SEVERITIES,
  STAGES
} from '../model';
import { readLabel } from '../scans';
import { bareTrackingNo } from '../search';
import { parseAmount, type Parsed } from './decimal';
import {
  asOnLabel,
  choice,
  day,
  decimal,
  exactText,
  flag,
  form,
  group,
  id,
  instant,
  keptText,
  list,
  optionalChoice,
  optionalEmail,
  optionalText,
  parsedText,
  reference,
  REQUIRED,
  requiredText,
  text,
  valuesSeen,
  whole,
  withoutInvisible
} from './fields';

const write = { doneAt: instant() };
const create = { ...write, id: id() };
const edit = { ...write, version: whole(0), was: valuesSeen() };
/** A digest of all that the author was shown. */
const seen = text(LIMITS.code);
/** When it was done, by the server's clock as a phone reckons it. Instruments and a carrier's periods go by this. */
const reckonedAt = instant();
/** The attempt that an edit was made for. It is never applied to another. */
const attempt = whole(1);
const taskId = reference().required(REQUIRED);
const attachmentIds = list(id().required(REQUIRED), LIMITS.photosPerReport);

export const deleteSchema = form({ ...write, version: whole(0), seen });

const unitExtras = {
  dealerId: optionalText(LIMITS.code).transform(withoutInvisible),
  fuel: optionalChoice(FUELS),
  contactName: optionalText(),
  contactPhone: optionalText(LIMITS.code)
};
const unitBasics = <T extends Schema>(field: (max?: number) => T) => ({
  serial: field(LIMITS.code).transform(asOnLabel),
  model: field(LIMITS.code).transform(withoutInvisible),
  customer: field(),
  site: field(LIMITS.paragraph)
});
export const createUnitSchema = form({ ...create, ...unitBasics(requiredText), ...unitExtras });
export const editUnitSchema = form({ ...edit, ...unitBasics(keptText), ...unitExtras });
export const fuelSchema = form({ ...write, fuel: choice(FUELS).required(REQUIRED) });

const code =
  (pattern: RegExp, problem: 'tracking_format' | 'currency_format') =>
  (typed: string): Parsed<string> => {
    const value = bareTrackingNo(readLabel(typed).text);
    return pattern.test(value) ? { value: value.toUpperCase() } : { problem: { code: problem } };
  };

const trackingNo = parsedText(code(/^[A-Za-z0-9]{4,40}$/, 'tracking_format'));
export const shipmentSchema = group({ carrier: optionalText(), trackingNo });

export const correctFreightSchema = form({
  ...write,
  attempt,
  /** The carrier and tracking number that are wrong, exactly as the record has them. */
  mistyped: group({ carrier: exactText().required(REQUIRED), trackingNo: exactText().required(REQUIRED) }).required(
    REQUIRED
  ),
  carrier: requiredText(),
  trackingNo: trackingNo.required(REQUIRED),
  note: requiredText(LIMITS.paragraph)
});

const money = { amount: parsedText(parseAmount), currency: parsedText(code(/^[A-Za-z]{3}$/, 'currency_format')) };

export const paymentSchema = group({ invoiceNo: optionalText(LIMITS.code).transform(withoutInvisible), ...money });

/** An answer may carry a value, a comment or both. Its value is judged against its item later. */
const answer = form({
  ...write,
  itemId: reference().required(REQUIRED),
  value: exactText().nullable(),
  /** The value that the author saw. */
  was: exactText().nullable(),
  /** When a colleague gave that value, as the author saw it. Null if no colleague had. */
  wasAt: instant().nullable(),
  /** The author has answered this item again since, so this is not their last word. */
  superseded: flag(),
  /** Shared by the copies of one answer that was given for a whole site. */
  groupId: id(),
  comment: optionalText(LIMITS.paragraph),
  /** The author's own comment that this one replaces. Null adds another, and left out it replaces their latest. */
  commentWas: optionalText(LIMITS.paragraph)
});
const answers = list(answer, LIMITS.answersPerEdit);

export const answerSchema = form({ ...write, attempt, answers: answers.required(REQUIRED) });

/** An edit must say what it rests on. The version covers everything; `seen` covers an action, and `was` the fields. */
const versionUnless = (isCovered: (body: Record<string, unknown>) => boolean) =>
  whole(0).test({ message: REQUIRED, test: (version, { parent }) => version !== undefined || isCovered(parent) });

function coversTaskEdit(body: Record<string, unknown>): boolean {
  const { answers, notes, scannedSerial, shipment, payment, action, seen, was } = body;
  const editsFields = [notes, scannedSerial, shipment, payment].some((field) => field !== undefined);
  return !answers && Boolean(action ? seen : was) && (!editsFields || Boolean(was));
}

export const categorySchema = optionalChoice(Object.values(ACTION_CATEGORIES).flat());

export const editTaskSchema = form({
  ...write,
  version: versionUnless(coversTaskEdit),
  was: valuesSeen(),
  seen,
  reckonedAt,
  attempt,
  answers,
  notes: text(LIMITS.notes),
  /** It cannot be emptied, so a wrong scan is put right only by a right one. */
  scannedSerial: keptText(LIMITS.paragraph),
  shipment: shipmentSchema,
  payment: paymentSchema,
  action: group({
    type: choice(ACTIONS).required(REQUIRED),
    reason: optionalText(LIMITS.notes),
    category: categorySchema
  })
});

export const assignSchema = form({ ...write, assigneeId: id().nullable().defined(REQUIRED) });

export const attachSchema = form({
  ...create,
  taskId,
  itemId: optionalText(3 * LIMITS.code),
  attempt: whole(1).nullable(),
  purpose: choice(ATTACHMENT_PURPOSES),
  /** For the purpose `claim`: the damage case. */
  inspectionId: id(),
  reckonedAt
});

export const findingSchema = form({
  kind: choice(FINDING_KINDS).required(REQUIRED),
  place: text(),
  severity: choice(SEVERITIES).required(REQUIRED),
  attachmentIds
});

const optionalDay = () =>
  day()
    .transform((value: unknown) => value || null)
    .nullable();

export const inspectSchema = form({
  ...create,
  taskId,
  attempt,
  reckonedAt,
  groupId: id(),
  kind: choice(REPORT_KINDS),
  deliveredOn: optionalDay(),
  condition: choice(CONDITIONS).required(REQUIRED),
  receiverName: requiredText(),
  notes: optionalText(LIMITS.notes),
  attachmentIds,
  answers,
  findings: list(findingSchema, LIMITS.findings),
  crateOpened: flag(),
  refused: flag(),
  concealed: flag(),
  scannedSerial: optionalText(),
  signatureId: id().nullable()
});

export const leftBehindSchema = form({
  ...write,
  attempt,
  reckonedAt,
  groupId: id(),
  receiverName: requiredText(),
  /** The truck that it missed, if that may no longer be its shipment's. */
  shipment: shipmentSchema
});

export const handoverSchema = form({
  ...create,
  taskId,
  version: versionUnless((body) => Boolean(body.seen)),
  seen,
  reckonedAt,
  attempt,
  customerName: keptText(),
  customerRole: optionalText(),
  /** Where the certificate is mailed. */
  customerEmail: optionalEmail(),
  /** Shared by the ovens that one signature covers, of which there are `groupSize`. They share one mail. */
  groupId: id(),
  groupSize: whole(1),
  signatureId: id().required(REQUIRED),
  onPaper: flag(),
  language: choice(LANGUAGES),
  digest: text(LIMITS.code),
  statementFormat: whole(1),
  /** The parts of the statement that may change after the signing without making it void, as they were shown. */
  shown: group({
    customer: requiredText(),
    site: requiredText(LIMITS.paragraph),
    stages: list(choice(STAGES).required(REQUIRED), STAGES.length).required(REQUIRED),
    openItems: list(requiredText(LIMITS.paragraph), STAGES.length * LIMITS.templateItems).required(REQUIRED),
    comments: list(
      form({ itemId: reference().required(REQUIRED), text: requiredText(LIMITS.commentsPerItem * LIMITS.paragraph) }),
      STAGES.length * LIMITS.templateItems
    ).required(REQUIRED),
    photoIds: list(id().required(REQUIRED), STAGES.length * LIMITS.templateItems),
    warrantyEndsOn: day().nullable()
  })
});

export const newsReportSchema = form({
  ...write,
  unitId: reference().required(REQUIRED),
  kind: choice(NEWS_KINDS).required(REQUIRED),
  stage: choice(STAGES).required(REQUIRED),
  attempt: attempt.required(REQUIRED),
  /** The edit with this news is next in the phone's queue, and nothing is known to be in its way. */
  following: flag(),
  answer: group({
    itemId: reference().required(REQUIRED),
    label: requiredText(LIMITS.line * 2),
    kind: choice(ITEM_KINDS).required(REQUIRED),
    unit: optionalText(LIMITS.code),
    value: requiredText(LIMITS.paragraph)
  }),
  reason: optionalText(LIMITS.notes),
  category: categorySchema,
  inspectionId: id(),
  findings: list(form({ kind: choice(FINDING_KINDS).required(REQUIRED), place: text() }), LIMITS.findings),
  report: choice(REPORT_KINDS),
  refused: flag(),
  wrongSerial: optionalText(),
  checks: list(requiredText(LIMITS.line * 2), LIMITS.templateItems),
  mismatch: flag()
});

export const badNewsSchema = form({ reports: list(newsReportSchema, LIMITS.badNewsReports).required(REQUIRED) });

export const holdSchema = form({ ...create, reason: requiredText(LIMITS.notes), attachmentIds, groupId: id() });
export const noteSchema = form({ ...write, note: requiredText(LIMITS.notes) });
export const decisionSchema = noteSchema.shape({ decision: choice(DAMAGE_DECISIONS).required(REQUIRED) });

export const claimSchema = form({
  ...write,
  was: valuesSeen(),
  reckonedAt,
  carrierToldOn: optionalDay(),
  claimReference: optionalText(),
  ...money,
  amountBasis: optionalText(LIMITS.paragraph),
  filedOn: optionalDay(),
  acknowledgedOn: optionalDay(),
  paidOn: optionalDay(),
  recovered: money.amount,
  deniedOn: optionalDay(),
  droppedOn: optionalDay()
});

export const openItemSchema = form({ ...create, text: requiredText(LIMITS.paragraph), attachmentIds });
export const correctOpenItemSchema = form({ ...write, was: valuesSeen(), text: requiredText(LIMITS.paragraph) });

const plan = { ...write, was: valuesSeen(), assigneeId: id().nullable() };
export const planVisitSchema = form({ ...plan, visitOn: optionalDay() });
export const planReturnSchema = form({ ...plan, returnBy: day() });

export const mailCopySchema = form({
  ...create,
  customerEmail: optionalEmail().required(REQUIRED),
  groupId: id(),
  groupSize: whole(1),
  /** The id of the unit's `customerCopy` as its author saw it, or null if it had none. */
  replaces: id().nullable()
});

export const correctWarrantySchema = form({
  ...write,
  was: valuesSeen(),
  warrantyEndsOn: day().required(REQUIRED),
  reason: requiredText(LIMITS.paragraph)
});

const maintenanceExtras = { technicianId: id().nullable(), parts: optionalText(LIMITS.notes) };

export const createMaintenanceSchema = form({
  ...create,
  unitId: reference().required(REQUIRED),
  date: day().required(REQUIRED),
  work: requiredText(LIMITS.notes),
  ...maintenanceExtras
});
export const editMaintenanceSchema = form({ ...edit, date: day(), work: keptText(LIMITS.notes), ...maintenanceExtras });

const tempC = decimal(0, 1000);
const minutes = decimal(0, 10_000);
const recipeExtras = {
  unitId: optionalText(LIMITS.code),
  model: optionalText(LIMITS.code),
  steps: list(requiredText(LIMITS.paragraph), LIMITS.recipeSteps)
};

export const createRecipeSchema = form({
  ...create,
  title: requiredText(),
  tempC: tempC.required(REQUIRED),
  minutes: minutes.required(REQUIRED),
  ...recipeExtras
});
export const editRecipeSchema = form({ ...edit, title: keptText(), tempC, minutes, ...recipeExtras });
