import type { Body } from '../api/commands';
import type { Day } from '../model';
import { warrantyEnd } from '../warranty';
import { requestCopy } from './customer-copy';
import { timeAtSite } from './planning';
import type { UnitUpdate } from './unit-update';

interface Signing extends Pick<Body<'handover'>, 'customerEmail' | 'language' | 'groupId' | 'groupSize'> {
  /** The handover's. */
  id: string;
  /** What the statement showed. A format that shows no warranty leaves it out. */
  warrantyShown?: Day | null;
}

/** What the customer was shown stands, even if the factory changed its terms while the phone had no signal. */
function fixWarranty(update: UnitUpdate, shown: Day | null | undefined): void {
  const byTheSettings = warrantyEnd(update.unit, update.context.settings, timeAtSite(update));
  const warrantyEndsOn = shown === undefined ? byTheSettings : shown;
  update.changeUnit({ warrantyEndsOn, warrantyCorrections: undefined });
  if (warrantyEndsOn) update.log('warranty_fixed', { params: { day: warrantyEndsOn } });
  if (warrantyEndsOn === byTheSettings) return;
  update.notify('warranty_differs', { roles: ['admin'] });
  if (byTheSettings) update.log('warranty_differs', { params: { day: byTheSettings } });
}

/** What follows once a signature has closed its tasks. */
export function afterSigning(update: UnitUpdate, signing: Signing): void {
  const { id, customerEmail: email, language, groupId, groupSize, warrantyShown } = signing;
  if (update.unit.stages.commissioning?.status === 'approved') fixWarranty(update, warrantyShown);
  if (email) requestCopy(update, { id, email, language, groupId, groupSize });
  // What went after an earlier signature lacked this one, so the app must not say that the certificate was emailed.
  else if (update.unit.customerCopy?.status === 'sent') update.changeUnit({ customerCopy: undefined });
}
