import type { ReportedNews } from './news';
import type { Day, Instant, Role, Stage, Stamp, Status, Paper } from './vocabulary';
import type { HistoryCode, NoticeCode, Params } from '../messages';

interface Versioned {
  id: string;
  createdBy: string;
  updatedAt: Instant;
  updatedBy: string;
  updatedByName: string;
  version: number;
}

export interface MaintenanceEntry extends Versioned {
  unitId: string;
  date: Day;
  technicianId: string;
  technicianName: string;
  work: string;
  parts: string;
  /** When it was written. 1.0.0 did not record this. */
  createdAt?: Instant;
}

export interface Recipe extends Versioned {
  unitId: string | null;
  model: string | null;
  title: string;
  tempC: number;
  minutes: number;
  steps: string[];
}

/** An active member of staff, as other staff see them when naming a technician or an assignee. */
export interface Colleague {
  id: string;
  name: string;
  role: Role;
}

export interface FactorySettings {
  /** Printed on documents. */
  companyName: string;
  /** Where a carrier sends its answer to a claim. */
  companyAddress: string;
  /** Business days after delivery within which the carrier must be told of damage. */
  claimBusinessDays: number;
  /** Months after delivery within which a claim must be filed. */
  claimFilingMonths: number;
  /** Days after filing within which the carrier should acknowledge a claim, and then pay or deny it. */
  claimAcknowledgeDays: number;
  claimAnswerDays: number;
  /** A warranty ends at the earlier of so many months from sign-off and so many from dispatch. Null sets no such end. */
  warrantyMonths: number | null;
  warrantyMonthsFromDispatch: number | null;
  /** The number that a customer calls for service. */
  servicePhone: string;
  /** Whether the server has a mail server. It sets this itself, so that a phone knows it without signal. */
  sendsMail?: boolean;
  /** The IANA zone in which days and weeks are counted and documents print times. */
  timeZone: string;
  /** The size of every PDF. */
  paper: Paper;
  /** Set while the zone and paper are a new server's own guess, which the first admin's device replaces. */
  awaitsDevice?: true;
}

/** One line of a unit's history. */
export interface HistoryEvent extends Stamp {
  unitId: string;
  code: HistoryCode;
  params: Params;
  /** Free text that goes with it. With a `stage`, only that stage's readers get it. */
  detail: string | null;
  /** What `detail` says in English, for `sayDetail`. */
  news?: ReportedNews;
  stage: Stage | null;
  /** `stage`: only those who open that stage. `staff`: all staff. `dealer`: staff and the dealer named. */
  audience: 'stage' | 'staff' | 'dealer';
  dealerId: string | null;
}

/** A line of history as one reader gets it. */
export type HistoryLine = Omit<HistoryEvent, 'audience' | 'dealerId'> & { id: string; message: string };

/** News that a write gives rise to, before it is addressed to people. */
export interface Notice {
  code: NoticeCode;
  unitId: string;
  serial: string;
  stage: Stage | null;
  detail: string | null;
  news?: ReportedNews;
  roles: Role[];
  userIds: string[];
  /** The dealer whose users are told too. */
  dealerId: string | null;
}

export interface Notification {
  id: string;
  code: NoticeCode;
  params: Params;
  message: string;
  detail: string | null;
  news?: ReportedNews;
  unitId: string;
  /** Null for a reader outside the task's scope. */
  taskId: string | null;
  createdAt: Instant;
  readAt: Instant | null;
}

export type StageCounts = { stage: Stage } & Record<Status, number>;

export interface Dashboard {
  stages: StageCounts[];
}
