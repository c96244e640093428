import { LIMITS } from '../limits';
import {
  ACTION_CATEGORIES,
  ACTIONS,
  ATTACHMENT_PURPOSES,
  CONDITIONS,
  DAMAGE_DECISIONS,
  FINDING_KINDS,
  FUELS,
  LANGUAGES,
  SEVERITIES
} from '../model';
import { parseAmount, type Parsed } from './decimal';
import {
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
  optionalText,
  parsedText,
  reference,
  REQUIRED,
  requiredText,
  text,
  whole
} from './fields';

const write = { doneAt: instant() };
const create = { ...write, id: id() };
const edit = { ...write, version: whole(0) };
const taskId = reference().required(REQUIRED);
const attachmentIds = list(id().required(REQUIRED), LIMITS.photosPerReport);

export const deleteSchema = form(edit);

const unitExtras = {
  dealerId: optionalText(LIMITS.code),
  fuel: optionalChoice(FUELS),
  contactName: optionalText(),
  contactPhone: optionalText(LIMITS.code)
};
const unitBasics = <T>(field: (max?: number) => T) => ({
  serial: field(LIMITS.code),
  model: field(LIMITS.code),
  customer: field(),
  site: field(LIMITS.paragraph)
});
export const createUnitSchema = form({ ...create, ...unitBasics(requiredText), ...unitExtras });
export const editUnitSchema = form({ ...edit, ...unitBasics(keptText), ...unitExtras });

const code =
  (pattern: RegExp, problem: 'tracking_format' | 'currency_format') =>
  (typed: string): Parsed<string> => {
    const value = typed.replace(/[\s\-‐‑–]/g, '');
    return pattern.test(value) ? { value: value.toUpperCase() } : { problem: { code: problem } };
  };

export const shipmentSchema = group({
  carrier: optionalText(),
  trackingNo: parsedText(code(/^[A-Za-z0-9]{4,40}$/, 'tracking_format'))
});

export const paymentSchema = group({
  invoiceNo: optionalText(LIMITS.code),
  amount: parsedText(parseAmount),
  currency: parsedText(code(/^[A-Za-z]{3}$/, 'currency_format'))
});

/** An answer may carry a value, a comment or both. Its value is judged against its item later. */
const answer = form({
  ...write,
  itemId: reference().required(REQUIRED),
  value: exactText().nullable(),
  comment: optionalText(LIMITS.paragraph)
});
const answers = list(answer, LIMITS.answersPerEdit);

export const editTaskSchema = form({
  ...write,
  version: whole(0).required(REQUIRED),
  /** The attempt that the edit was made for. It is refused on any other, whatever its version. */
  attempt: whole(1),
  answers,
  notes: text(LIMITS.notes),
  shipment: shipmentSchema,
  payment: paymentSchema,
  action: group({
    type: choice(ACTIONS).required(REQUIRED),
    reason: optionalText(LIMITS.notes),
    category: optionalChoice(Object.values(ACTION_CATEGORIES).flat())
  })
});

export const assignSchema = form({ ...write, assigneeId: id().nullable().defined(REQUIRED) });

export const attachSchema = form({
  ...create,
  taskId,
  itemId: optionalText(3 * LIMITS.code),
  attempt: whole(1).nullable(),
  purpose: choice(ATTACHMENT_PURPOSES)
});

export const findingSchema = form({
  kind: choice(FINDING_KINDS).required(REQUIRED),
  place: text(),
  severity: choice(SEVERITIES).required(REQUIRED),
  attachmentIds
});

export const inspectSchema = form({
  ...create,
  taskId,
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

export const handoverSchema = form({
  ...create,
  taskId,
  version: whole(0).required(REQUIRED),
  customerName: keptText(),
  customerRole: optionalText(),
  signatureId: id().required(REQUIRED),
  onPaper: flag(),
  language: choice(LANGUAGES),
  digest: text(LIMITS.code)
});

export const holdSchema = form({ ...create, reason: requiredText(LIMITS.notes), attachmentIds });
export const noteSchema = form({ ...write, note: requiredText(LIMITS.notes) });
export const decisionSchema = noteSchema.shape({ decision: choice(DAMAGE_DECISIONS).required(REQUIRED) });

export const claimSchema = form({
  ...write,
  carrierToldOn: day()
    .transform((value: unknown) => value || null)
    .nullable(),
  claimReference: optionalText()
});

export const openItemSchema = form({ ...create, text: requiredText(LIMITS.paragraph), attachmentIds });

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
