// Who sees each field of each record. A field that is not listed here does not compile, and is never sent.
import {
  STAGE_RULES,
  STAGES,
  type Access,
  type Attachment,
  type DamageCase,
  type Delivery,
  type Finish,
  type Inspection,
  type LeftBehind,
  type OpenItem,
  type Shipment,
  type Standing,
  type Task,
  type TaskRow,
  type Unit
} from '../model';
import { canWork, isOwnDealer, isStaff, seesStanding, stagesOf } from './scope';

type FieldView<Value> = (value: Value, reader: Access) => Value;
export type FieldViews<T> = { [Field in keyof Required<T>]: FieldView<T[Field]> };

/** The record with only its listed fields, each as this reader gets it. */
export function viewFields<T extends object>(views: FieldViews<T>, record: T, reader: Access): T {
  const seen = { ...record };
  for (const field in record) {
    const value = Object.hasOwn(views, field) ? views[field](record[field], reader) : undefined;
    if (value === undefined) delete seen[field];
    else seen[field] = value;
  }
  return seen;
}

/** Whoever may open the record. */
const everyone = <Value>(value: Value) => value;

/** Dealers get the blank in its place. */
const staff =
  <Value>(blank: NoInfer<Value>): FieldView<Value> =>
  (value, reader) =>
    isStaff(reader) ? value : blank;

/** For Shipping and admins alone. */
const freight: FieldView<string | null | undefined> = (value, reader) =>
  canWork(reader, 'shipping') ? value : undefined;

/** For those who open the Shipping task. */
const shipper: FieldView<string | undefined> = (value, reader) =>
  stagesOf(reader).includes('shipping') ? value : undefined;

/** For technicians and admins alone. */
const installers = <Value>(value: Value, reader: Access) => (canWork(reader, 'commissioning') ? value : undefined);

/** Staff get the whole list, and a dealer the records that are their own. */
const ownedBy =
  <T extends { dealerId: string | null }>(views: FieldViews<T>) =>
  (records: T[], reader: Access): T[] =>
    records
      .filter(({ dealerId }) => isStaff(reader) || isOwnDealer(reader, dealerId))
      .map((record) => viewFields(views, record, reader));

function finish(finished: Finish | undefined, reader: Access): Finish | undefined {
  if (!finished?.dealerId || isStaff(reader) || isOwnDealer(reader, finished.dealerId)) return finished;
  return { by: null, doneAt: finished.doneAt };
}

const DELIVERY: FieldViews<Delivery> = {
  status: everyone,
  dispatchedAt: everyone,
  deliveredAt: everyone,
  refusedAt: everyone,
  leftBehindAt: everyone,
  carrier: shipper,
  trackingNo: shipper
};

const STANDING: FieldViews<Standing> = {
  reach: everyone,
  status: everyone,
  sealed: everyone,
  since: everyone,
  finished: finish,
  failing: staff(undefined),
  timer: staff(undefined),
  timerSeconds: staff(undefined),
  stalledAt: staff(undefined),
  stallReason: staff(undefined),
  assigneeId: staff(null),
  assigneeName: staff(null)
};

function standings(stages: Unit['stages'], reader: Access): Unit['stages'] {
  const seen: Unit['stages'] = {};
  for (const stage of STAGES) {
    const standing = stages[stage];
    const shown = isStaff(reader) ? seesStanding(reader, stage) : STAGE_RULES[stage].openToDealer;
    if (!standing || !shown) continue;
    const stallReason = canWork(reader, stage) ? standing.stallReason : undefined;
    seen[stage] = viewFields(STANDING, { ...standing, stallReason }, reader);
  }
  return seen;
}

export const DAMAGE_CASE: FieldViews<DamageCase> = {
  id: everyone,
  dealerId: everyone,
  holdId: everyone,
  kind: everyone,
  damaged: everyone,
  attempt: everyone,
  carrier: shipper,
  trackingNo: shipper,
  dispatchedOn: everyone,
  deliveredOn: everyone,
  wrongSerial: everyone,
  checks: everyone,
  notes: everyone,
  findings: everyone,
  attachmentIds: everyone,
  refused: everyone,
  concealed: everyone,
  late: everyone,
  decision: everyone,
  reinspectedAt: everyone,
  releasedAt: everyone,
  sentBack: everyone,
  tellCarrierBy: everyone,
  carrierToldOn: everyone,
  claimReference: everyone,
  filedOn: everyone,
  acknowledgedOn: everyone,
  paidOn: everyone,
  deniedOn: everyone,
  droppedOn: everyone,
  amount: freight,
  currency: freight,
  amountBasis: freight,
  recovered: freight,
  claimBy: everyone,
  by: everyone,
  doneAt: everyone,
  at: everyone
};

const OPEN_ITEM: FieldViews<OpenItem> = {
  id: everyone,
  text: everyone,
  formerTexts: everyone,
  itemId: everyone,
  comment: installers,
  attachmentIds: everyone,
  closed: everyone,
  by: everyone,
  doneAt: everyone,
  at: everyone
};

export const UNIT: FieldViews<Unit> = {
  id: everyone,
  serial: everyone,
  model: everyone,
  fuel: everyone,
  customer: everyone,
  site: everyone,
  contactName: everyone,
  contactPhone: everyone,
  dealerId: everyone,
  formerDealerIds: staff(undefined),
  stages: standings,
  delivery: (delivery, reader) => delivery && viewFields(DELIVERY, delivery, reader),
  holds: staff([]),
  releasedHolds: staff([]),
  held: everyone,
  damageCases: ownedBy(DAMAGE_CASE),
  openItems: (items, reader) => (isStaff(reader) ? items.map((item) => viewFields(OPEN_ITEM, item, reader)) : []),
  visitOn: staff(undefined),
  returnVisit: staff(undefined),
  plannedBy: staff(undefined),
  warrantyEndsOn: everyone,
  warrantyCorrections: staff(undefined),
  customerCopy: installers,
  tested: everyone,
  finishedAt: everyone,
  createdAt: everyone,
  createdBy: everyone,
  updatedAt: everyone,
  updatedBy: everyone,
  updatedByName: everyone,
  version: everyone
};

export const ATTACHMENT: FieldViews<Attachment> = {
  id: everyone,
  taskId: everyone,
  url: everyone,
  itemId: everyone,
  attempt: everyone,
  purpose: everyone,
  by: everyone,
  dealerId: everyone,
  doneAt: everyone,
  inspectionId: everyone,
  uploadedAt: everyone,
  pending: everyone,
  later: everyone,
  inked: everyone
};

export const INSPECTION: FieldViews<Inspection> = {
  id: everyone,
  taskId: everyone,
  dealerId: everyone,
  kind: everyone,
  groupId: everyone,
  deliveredOn: everyone,
  condition: everyone,
  notes: everyone,
  receiverName: everyone,
  attachmentIds: everyone,
  photoUrls: everyone,
  signatureUrl: everyone,
  items: everyone,
  findings: everyone,
  crateOpened: everyone,
  refused: everyone,
  scannedSerial: everyone,
  concealed: everyone,
  late: everyone,
  onBehalf: everyone,
  by: everyone,
  doneAt: everyone,
  submittedAt: everyone
};

const LEFT_BEHIND: FieldViews<LeftBehind> = {
  groupId: everyone,
  dealerId: everyone,
  carrier: everyone,
  trackingNo: everyone,
  receiverName: everyone,
  by: everyone,
  doneAt: everyone,
  at: everyone
};

const SHIPMENT: FieldViews<Shipment> = {
  taskId: everyone,
  carrier: everyone,
  trackingNo: everyone,
  dispatchedAt: everyone,
  deliveredAt: everyone,
  deliveredOn: everyone,
  refusedAt: everyone,
  deliveryStatus: everyone,
  pieces: everyone,
  leftBehind: (absences, reader) => absences && ownedBy(LEFT_BEHIND)(absences, reader)
};

/** Staff who open a task get all of it. A patch relies on that, since it is the same for all of them. */
export const TASK: FieldViews<Task> = {
  id: everyone,
  unitId: everyone,
  serial: everyone,
  stage: everyone,
  reach: everyone,
  status: everyone,
  result: everyone,
  reason: staff(null),
  assigneeId: staff(null),
  assigneeName: staff(null),
  authorId: staff(null),
  notes: staff(''),
  scannedSerial: staff(undefined),
  fieldsBy: staff({}),
  progress: everyone,
  template: everyone,
  items: staff([]),
  attachments: ownedBy(ATTACHMENT),
  attempt: everyone,
  attempts: staff([]),
  rework: staff(null),
  sealed: everyone,
  unsigned: staff(undefined),
  shipment: (shipment, reader) => shipment && viewFields(SHIPMENT, shipment, reader),
  inspections: (inspections, reader) => inspections && ownedBy(INSPECTION)(inspections, reader),
  inspectionItems: everyone,
  payment: staff(undefined),
  handover: staff(undefined),
  calibration: staff(undefined),
  createdAt: everyone,
  updatedAt: everyone,
  updatedBy: staff(''),
  updatedByName: staff(''),
  version: everyone
};

export const TASK_ROW: FieldViews<TaskRow> = {
  id: everyone,
  unitId: everyone,
  serial: everyone,
  stage: everyone,
  status: everyone,
  result: everyone,
  assigneeId: staff(null),
  progress: everyone,
  createdAt: everyone,
  updatedAt: everyone,
  version: everyone,
  held: staff(false)
};
