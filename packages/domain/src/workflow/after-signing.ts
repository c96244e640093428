import type { Body } from '../api/commands';
import type { Day } from '../model';
import { warrantyEnd } from '../warranty';
import { requestCopy } from './customer-copy';
import type { UnitUpdate } from './unit-update';

interface Signing extends Pick<Body<'handover'>, 'customerEmail' | 'language' | 'groupId' | 'groupSize'> {
  /** The handover's. */
  id: string;
  /** What the statement showed. A format that shows no warranty leaves it out. */
  warrantyShown?: Day | null;
}

/** What the customer was shown stands, even if the factory changed its terms while the phone had no signal. */
function fixWarranty(update: UnitUpdate, shown: Day | null | undefined): void {
  const { settings, now, made } = update.context;
  const claimed = made?.reckonedAt ?? update.stamp.doneAt;
  // A phone's clock may be wrong, and no oven is signed for before it has left or after its signature has arrived.
  const isBelievable = claimed >= (update.unit.delivery?.dispatchedAt ?? claimed) && claimed <= now;
  const byTheSettings = warrantyEnd(update.unit, settings, isBelievable ? claimed : now);
  const warrantyEndsOn = shown === undefined ? byTheSettings : shown;
  update.changeUnit({ warrantyEndsOn });
  if (warrantyEndsOn) update.log('warranty_fixed', { params: { day: warrantyEndsOn } });
  if (warrantyEndsOn !== byTheSettings) update.notify('warranty_differs', { roles: ['admin'] });
}

/** What follows once a signature has closed its tasks. */
export function afterSigning(update: UnitUpdate, signing: Signing): void {
  const { id, customerEmail: email, language, groupId, groupSize, warrantyShown } = signing;
  if (update.unit.stages.commissioning?.status === 'approved') fixWarranty(update, warrantyShown);
  if (email) requestCopy(update, { id, email, language, groupId, groupSize });
}
