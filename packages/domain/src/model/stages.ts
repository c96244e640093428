import type { Term } from '../messages';
import type { StageRecords, Task } from './task';
import { STAGES, type Role, type Stage, type Status, type Step } from './vocabulary';

/** All that sets one stage apart from the others. */
export interface StageRule {
  /** The staff who work it. */
  role: Role;
  /** What its task can offer, in order. The last one on show is the main one. */
  steps: readonly Step[];
  /** The stages that must be done before the oven passes its gate. */
  after: readonly Stage[];
  /** The stages that enter their queues when it is done. */
  opens: readonly Stage[];
  /** What a send-back does to its task. */
  onSendBack: 'retested' | 'withdrawn' | 'kept';
  /** Its own word for a status. */
  states?: Partial<Record<Status, Term<'state'>>>;
  /** What it records beside its checklist, blank. */
  records?(taskId: string): StageRecords & Pick<Task, 'unsigned'>;
  /** It is the test of the oven itself, at a bench that testers share, on a checklist that depends on the fuel. */
  testsTheOven?: true;
  /** Its checklist must have at least one required item. */
  needsRequiredItem?: true;
  /** It is about the money, so its task and the oven's other tasks do not stop each other. */
  aboutPayment?: true;
  /** Its gate waits for the payment to be verified. */
  waitsForPayment?: true;
  /** Its task carries the shipment and the delivery inspections. */
  delivers?: true;
  /** The oven's dealer opens its task. */
  openToDealer?: true;
  /** Only those who work these stages may know where it stands. Left out, all staff may. */
  standingShownTo?: readonly Stage[];
  /** It is worked at the customer's site, and gets its checklist at dispatch. */
  atSite?: true;
  /** A phone may work on it while the oven is still on its way. */
  workedAhead?: true;
  /** The oven's data plate is scanned on its task. */
  scansPlate?: true;
  /** It is done once it is marked complete, and signed for afterwards. */
  signedAfterComplete?: true;
  /** Its signature also closes this stage, if that is still unsigned. */
  alsoSigns?: Stage;
}

const siteRecords = () => ({ handover: null, unsigned: [] });

export const STAGE_RULES: Record<Stage, StageRule> = {
  production: {
    role: 'production',
    steps: ['fail', 'pass', 'retest'],
    after: [],
    opens: ['crating'],
    onSendBack: 'retested',
    testsTheOven: true,
    needsRequiredItem: true
  },
  crating: {
    role: 'crating',
    steps: ['start', 'confirm'],
    after: ['production'],
    opens: ['shipping', 'accounting'],
    onSendBack: 'withdrawn',
    states: { approved: 'confirmed' }
  },
  accounting: {
    role: 'accounting',
    steps: ['reject', 'verify', 'reopen'],
    after: [],
    opens: [],
    onSendBack: 'kept',
    aboutPayment: true,
    standingShownTo: ['accounting', 'shipping'],
    records: (taskId) => ({
      payment: {
        taskId,
        invoiceNo: null,
        amount: null,
        currency: null,
        status: 'pending',
        note: null,
        reviewedBy: null,
        reviewedAt: null
      }
    })
  },
  shipping: {
    role: 'shipping',
    steps: ['dispatch', 'inspect', 'deliver'],
    after: ['production', 'crating'],
    opens: ['installation'],
    onSendBack: 'withdrawn',
    waitsForPayment: true,
    delivers: true,
    openToDealer: true,
    records: (taskId) => ({
      shipment: {
        taskId,
        carrier: '',
        trackingNo: '',
        dispatchedAt: null,
        deliveredAt: null,
        deliveryStatus: 'queued'
      },
      inspections: [],
      inspectionItems: []
    })
  },
  installation: {
    role: 'technician',
    steps: ['stop', 'complete', 'unlock', 'resume', 'unsigned', 'handover', 'commission'],
    after: ['production', 'crating', 'shipping'],
    opens: ['commissioning'],
    onSendBack: 'withdrawn',
    states: { rejected: 'stopped' },
    atSite: true,
    workedAhead: true,
    scansPlate: true,
    signedAfterComplete: true,
    records: siteRecords
  },
  commissioning: {
    role: 'technician',
    steps: ['stop', 'unsigned', 'signOff', 'resume'],
    after: ['production', 'crating', 'shipping', 'installation'],
    opens: [],
    onSendBack: 'withdrawn',
    states: { rejected: 'stopped' },
    needsRequiredItem: true,
    atSite: true,
    alsoSigns: 'installation',
    records: siteRecords
  }
};

export const SITE_STAGES = STAGES.filter((stage) => STAGE_RULES[stage].atSite);
export const isSiteStage = (stage: string | null) => SITE_STAGES.some((site) => site === stage);
