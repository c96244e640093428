import type { ReportedNews } from './news';
import type { Claim, DeliveryStatus, Finding, Reach, Task } from './task';
import type {
  DamageDecision,
  Day,
  Fuel,
  Instant,
  Language,
  Person,
  ReportKind,
  Stage,
  Stamp,
  Status
} from './vocabulary';

/** Who approved a stage, and when. */
export interface Finish {
  /** Null where the reader may not know, or nothing recorded it. */
  by: Person | null;
  doneAt: Instant;
  /** Set if a dealer's report finished it. No other dealer is given the name. */
  dealerId?: string;
}

/** Where one stage stands. Gates and queues read this, so neither needs another role's task. */
export interface Standing {
  reach: Reach;
  status: Status;
  /** The checklist is closed. While the status is in_progress, that means dispatched or awaiting handover. */
  sealed: boolean;
  /** Its checklist has a failing answer, or another oven's plate was scanned. Dealers are not told. */
  failing?: boolean;
  /** Of its running timers, the one that is due first: its value and its least duration. */
  timer?: string;
  timerSeconds?: number;
  assigneeId: string | null;
  assigneeName: string | null;
  /** When it entered its queue. */
  since: Instant;
  /** When it was rejected or stopped, or began to wait for a signature. Absent while the work can go on. */
  stalledAt?: Instant;
  /** The reason that was given then. Only those who work the stage are told. */
  stallReason?: string;
  /** Set while it is approved. */
  finished?: Finish;
}

export interface Hold extends Stamp {
  id: string;
  unitId: string;
  /** What a person typed, or the `news` in English. Show it through `sayHold`. */
  reason: string;
  /** `late` is bad news that is not on its task. */
  source: 'staff' | 'damage' | 'late';
  news?: ReportedNews;
  /** Shared by the holds of one recall. An oven has at most one open hold of a group. */
  groupId?: string;
  /** The edit with this news is right behind it, so nobody has been notified. It stops the oven all the same. */
  quiet?: boolean;
  /** Photos on one of the unit's tasks. All staff can open them. */
  attachmentIds: string[];
  /** `landed` means that nobody released it: its news reached the task. */
  released: (Stamp & { note: string; landed?: boolean }) | null;
}

/** A report that held its oven, and what came of it. Its id is the inspection's. */
export interface DamageCase extends Claim, Stamp {
  id: string;
  dealerId: string | null;
  holdId: string;
  kind: ReportKind;
  /** False where the oven arrived sound but is not what was ordered. There is then nothing to claim. */
  damaged: boolean;
  /** The Shipping attempt that it was made on. */
  attempt: number;
  /** That shipment's carrier and tracking number. Only for those who open the Shipping task. */
  carrier?: string;
  trackingNo?: string;
  dispatchedOn: Day;
  /** The day of the delivery, or of its refusal. The carrier's periods run from it. */
  deliveredOn: Day;
  /** The label that was scanned, if it was another oven's. */
  wrongSerial: string | null;
  /** The report's checks that were answered No and rule out a sound delivery. */
  checks: string[];
  notes: string;
  findings: Finding[];
  attachmentIds: string[];
  refused: boolean;
  concealed: boolean;
  late: boolean;
  decision: (Stamp & { type: DamageDecision; note: string }) | null;
  /** Who last changed the claim. */
  claimBy?: Person;
  /** When the check after its repair found the oven sound. */
  reinspectedAt: Instant | null;
  /** When its hold ended. */
  releasedAt: Instant | null;
  /** Its shipment has ended, because the oven went back to test. */
  sentBack: boolean;
}

/** A point left open at the site: an optional No, or one that the technician added. */
export interface OpenItem extends Stamp {
  id: string;
  text: string;
  /** How it read before each correction. A signature that showed one of these has seen it. */
  formerTexts?: string[];
  /** The checklist item whose No opened it. */
  itemId: string | null;
  /** What was written beside that No. Only for technicians and admins. */
  comment?: string;
  attachmentIds: string[];
  closed: (Stamp & { note: string }) | null;
}

/** The job that open items make once their oven is signed off. It ends with the last of them. */
export interface ReturnVisit {
  since: Instant;
  returnBy: Day;
  assigneeId: string | null;
  assigneeName: string | null;
}

/**
 * `off`: the server has no mail server. `failed`: the mail certainly did not go. `unsure`: the mail server was given
 * all of it and never answered, so it is not sent again unless a person asks.
 */
export type CopyStatus = 'waiting' | 'sending' | 'sent' | 'failed' | 'unsure' | 'off';

/** The mailing of an oven's certificate to its customer. */
export interface CustomerCopy extends Stamp {
  /** That of the handover, or of the later request, that asked for it. */
  id: string;
  email: string;
  language: Language;
  /** The ovens of one visit share one mail, which waits a while for all `groupSize` of them. */
  groupId: string;
  groupSize: number;
  status: CopyStatus;
  statusAt: Instant;
  /** How often the mail server has put it off, or could not be reached. */
  tries: number;
  /** What the mail server said. */
  problem: string | null;
}

/** An admin's change to the warranty's last day. The statement keeps the day that the customer signed for. */
export interface WarrantyCorrection extends Stamp {
  from: Day | null;
  to: Day;
  reason: string;
}

/** What a unit says of its shipment. */
export interface Delivery {
  status: DeliveryStatus;
  dispatchedAt: Instant | null;
  deliveredAt: Instant | null;
  /** Set while the receiver's refusal stands. */
  refusedAt?: Instant;
  /** When a receiver last found it missing from its truck. */
  leftBehindAt?: Instant;
  /** Both only for those who open the Shipping task. */
  carrier?: string;
  trackingNo?: string;
}

export interface Unit {
  id: string;
  serial: string;
  model: string;
  fuel: Fuel | null;
  customer: string;
  site: string;
  contactName: string | null;
  contactPhone: string | null;
  dealerId: string | null;
  /** Dealers that had it before. A report of damage that they wrote at the time still counts. */
  formerDealerIds?: string[];
  stages: Partial<Record<Stage, Standing>>;
  delivery: Delivery | null;
  /** The open holds. */
  holds: Hold[];
  releasedHolds: Hold[];
  /** Tells a dealer, who is sent no holds, that a dispatched oven has one. It is never stored. Ask `isHeld`. */
  held?: true;
  damageCases: DamageCase[];
  openItems: OpenItem[];
  /** The day on which its job is to be done. */
  visitOn?: Day | null;
  returnVisit?: ReturnVisit;
  /** Who last set the day or the person of either visit. */
  plannedBy?: Person;
  /** Fixed at sign-off, unless it has been corrected since. Null if the factory gave none. */
  warrantyEndsOn?: Day | null;
  /** Those since its last sign-off, oldest first. */
  warrantyCorrections?: WarrantyCorrection[];
  /** Only for technicians and admins. */
  customerCopy?: CustomerCopy;
  /** It has had a verdict: it cannot be deleted, and its serial, model and fuel are locked. */
  tested: boolean;
  /** When nothing was left to do on it. Null while it has open work. */
  finishedAt: Instant | null;
  createdAt: Instant;
  createdBy: string;
  updatedAt: Instant;
  updatedBy: string;
  updatedByName: string;
  version: number;
}

/** A unit with its tasks: all of them on the server, those in scope on a phone. */
export interface UnitFile {
  unit: Unit;
  tasks: Partial<Record<Stage, Task>>;
}
