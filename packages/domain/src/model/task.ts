import type { ChecklistItem, TemplateRef } from './checklist';
import type { Calibration } from './instrument';
import type {
  AttachmentPurpose,
  Category,
  CONDITIONS,
  Day,
  FINDING_KINDS,
  Instant,
  Language,
  Person,
  ReportKind,
  SEVERITIES,
  Stage,
  Stamp,
  Status,
  TaskField
} from './vocabulary';

export interface Attachment {
  id: string;
  taskId: string;
  /** A path from the server's root. Add `?size=thumb` for a thumbnail. */
  url: string;
  itemId: string | null;
  attempt: number;
  purpose: AttachmentPurpose;
  by: Person;
  /** The dealer who took it, or whose report cites it. */
  dealerId: string | null;
  /** For the purpose `claim`: the damage case whose claim it supports. */
  inspectionId?: string;
  doneAt: Instant;
  uploadedAt: Instant;
  /** Still on the phone. */
  pending: boolean;
  /** It arrived after the verdict. */
  later: boolean;
  /** The server found ink on it, so it can stand as a signature. */
  inked: boolean;
}

export type DeliveryStatus = 'queued' | 'dispatched' | 'delivered' | 'verified';

/** A receiver's word that an oven was not on the truck that brought its load. */
export interface LeftBehind extends Stamp {
  /** Shared with the reports that were given together with it. */
  groupId?: string;
  dealerId: string | null;
  /** Those of the truck that it missed. The shipment's own may be changed to the next truck's. */
  carrier: string;
  trackingNo: string;
  receiverName: string;
}

export interface Shipment {
  taskId: string;
  carrier: string;
  trackingNo: string;
  dispatchedAt: Instant | null;
  /** The earliest time that anyone has shown. */
  deliveredAt: Instant | null;
  /** Set where only the day is known, because a report stated it. `deliveredAt` is then some time on that day. */
  deliveredOn?: Day;
  /** Set while the receiver's refusal stands. The oven is then still with the carrier. */
  refusedAt?: Instant;
  deliveryStatus: DeliveryStatus;
  /** What Crating counted, fixed at dispatch. */
  pieces?: number;
  leftBehind?: LeftBehind[];
}

export type PaymentStatus = 'pending' | 'verified' | 'rejected';

export interface Payment {
  taskId: string;
  invoiceNo: string | null;
  amount: string | null;
  currency: string | null;
  status: PaymentStatus;
  note: string | null;
  reviewedBy: string | null;
  reviewedAt: Instant | null;
}

export interface Finding {
  kind: (typeof FINDING_KINDS)[number];
  place: string;
  severity: (typeof SEVERITIES)[number];
  attachmentIds: string[];
}

export interface Inspection {
  id: string;
  taskId: string;
  dealerId: string | null;
  kind: ReportKind;
  /** Shared by the reports that one receiver gave together for a load. */
  groupId?: string;
  /** The delivery day, where its author stated it. */
  deliveredOn?: Day;
  condition: (typeof CONDITIONS)[number];
  notes: string;
  receiverName: string;
  attachmentIds: string[];
  photoUrls: string[];
  signatureUrl: string | null;
  items: ChecklistItem[];
  findings: Finding[];
  /** Null where the report does not say. */
  crateOpened: boolean | null;
  /** The receiver refused the delivery. */
  refused: boolean;
  scannedSerial: string | null;
  /** Damage, in a report of the kind `hidden`. */
  concealed: boolean;
  /** The report was made after the day by which the carrier had to be told. */
  late: boolean;
  /** Filed by the factory for the receiver. */
  onBehalf: boolean;
  by: Person;
  doneAt: Instant;
  submittedAt: Instant;
}

/** Exactly what the customer is shown before signing. */
export interface Statement {
  serial: string;
  model: string;
  customer: string;
  site: string;
  checklists: {
    stage: Stage;
    /** Format 2 added `points`, `maxSpread` and `leastSeconds`. */
    items: (Pick<ChecklistItem, 'label' | 'kind' | 'value' | 'points' | 'maxSpread' | 'leastSeconds'> & {
      section: string | null;
      unit: string | null;
      min: number | null;
      max: number | null;
      comment: string | null;
    })[];
  }[];
  openItems: string[];
  trained: string | null;
  language: Language;
  declaration: string;
  /** Format 2: the photos that were on show with the checks. A certificate prints no others. */
  photoIds?: string[];
  /** Format 2, at sign-off. Null if the factory gives no warranty. */
  warrantyEndsOn?: Day | null;
}

export interface Handover {
  id: string;
  taskId: string;
  /** Shared by the ovens that one signature covered. */
  groupId?: string;
  customerName: string;
  customerRole: string | null;
  signatureId: string;
  signatureUrl: string;
  /** The image is a photo of a signed paper form. */
  onPaper: boolean;
  statement: Statement;
  /** Which of `STATEMENT_FORMATS` the statement was made in. */
  statementFormat: number;
  /** SHA-256 of the statement as JSON with sorted keys. */
  digest: string;
  by: Person;
  signedAt: Instant;
  receivedAt: Instant;
}

/** What a stage records beside its checklist. */
export interface StageRecords {
  shipment?: Shipment;
  inspections?: Inspection[];
  /** The blank checklist of the delivery inspection, fixed at dispatch. */
  inspectionItems?: ChecklistItem[];
  payment?: Payment;
  handover?: Handover | null;
  /** Fixed at the verdict. Absent if the checklist named no instrument, or the register was empty. */
  calibration?: Calibration;
}

export type Outcome = 'pass' | 'fail' | 'verified' | 'rejected' | 'stopped' | 'sent_back';

/** A frozen copy of a task at a verdict, at the end of a visit, or when the unit was sent back. */
export interface Attempt extends StageRecords, Stamp {
  /** Visits to a site and reviews of a payment share the number of the attempt that they belong to. */
  number: number;
  outcome: Outcome;
  result: 'pass' | 'fail' | null;
  reason: string | null;
  category: Category | null;
  /** What was reworked before this attempt. */
  rework: string | null;
  template: TemplateRef | null;
  items: ChecklistItem[];
  failingItemIds: string[];
  /** Who had closed the checklist by then: the confirmation, dispatch or Mark complete. */
  sealed?: Stamp | null;
  attachments: Attachment[];
  notes: string;
}

/**
 * Only `reached` tasks are in queues and counts. Installation and Commissioning are `ahead` from dispatch, so that
 * technicians carry their checklists; a task is `withdrawn` while its unit is back in test.
 */
export type Reach = 'reached' | 'ahead' | 'withdrawn';

export interface Task extends StageRecords {
  id: string;
  unitId: string;
  serial: string;
  stage: Stage;
  reach: Reach;
  status: Status;
  result: 'pass' | 'fail' | null;
  /** Why it stands rejected. */
  reason: string | null;
  assigneeId: string | null;
  assigneeName: string | null;
  /** Whoever created the task by their action. */
  authorId: string | null;
  notes: string;
  /** What the last scan of the oven's data plate read. While it is another oven's serial, no gate opens. */
  scannedSerial?: string | null;
  /** Who last wrote each field. */
  fieldsBy: Partial<Record<TaskField, Person>>;
  progress: number;
  template: TemplateRef | null;
  items: ChecklistItem[];
  /** Those of the current attempt. Earlier ones are in `attempts`. */
  attachments: Attachment[];
  /** The number of the attempt in hand. */
  attempt: number;
  attempts: Attempt[];
  rework: string | null;
  /** Who closed the checklist: by a verdict, dispatch or Mark complete. */
  sealed: Stamp | null;
  /** Times when the work was ready and nobody signed. */
  unsigned?: (Stamp & { category: Category | null; reason: string | null })[];
  /** When it entered its queue. */
  createdAt: Instant;
  updatedAt: Instant;
  updatedBy: string;
  updatedByName: string;
  version: number;
}

/** A task as one reader gets it. A Shipping task shows staff its payment's status alone. */
export type TaskView = Omit<Task, 'payment'> & { payment?: Payment | Pick<Payment, 'status'> };

/** A row of `GET /tasks`. */
export type TaskRow = Pick<
  Task,
  | 'id'
  | 'unitId'
  | 'serial'
  | 'stage'
  | 'status'
  | 'result'
  | 'assigneeId'
  | 'progress'
  | 'createdAt'
  | 'updatedAt'
  | 'version'
> & { held: boolean };

/** What is asked of the carrier, and how far that has got. Only Shipping and admins are sent the sums. */
export interface Claim {
  tellCarrierBy: Day;
  carrierToldOn: Day | null;
  claimReference: string | null;
  filedOn: Day | null;
  acknowledgedOn: Day | null;
  paidOn: Day | null;
  deniedOn: Day | null;
  /** When the factory decided not to claim, or not to go on. */
  droppedOn: Day | null;
  amount?: string | null;
  currency?: string | null;
  /** How the amount is made up. */
  amountBasis?: string | null;
  /** In the claim's currency. */
  recovered?: string | null;
}
