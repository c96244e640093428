// The mailing of a certificate to its customer. The server's mailer does the sending, and records each step here.
import type { Command } from '../api/commands';
import { SITE_STAGES, type CustomerCopy, type UnitFile } from '../model';
import { refuse } from '../refusal';
import type { Context } from './context';
import { UnitUpdate, type Effects } from './unit-update';

type Request = Pick<CustomerCopy, 'id' | 'email'> & Partial<Pick<CustomerCopy, 'language' | 'groupId' | 'groupSize'>>;

export function requestCopy(update: UnitUpdate, request: Request): void {
  const { id, email, language = 'en', groupId = id, groupSize = 1 } = request;
  const { stamp, context } = update;
  const status = context.settings.sendsMail ? 'waiting' : 'off';
  update.changeUnit({
    customerCopy: {
      id,
      email,
      language,
      groupId,
      groupSize,
      status,
      statusAt: stamp.at,
      tries: 0,
      problem: null,
      ...stamp
    }
  });
}

export const isOnItsWay = ({ status }: CustomerCopy) => status === 'waiting' || status === 'sending';

/** Mails a certificate that was not asked for at the signing, did not arrive, or went to the wrong address. */
export function mailCopy(update: UnitUpdate, { id, body }: Command<'mailCopy'>): void {
  const { customerEmail: email, groupId, groupSize, replaces } = body;
  const handover = SITE_STAGES.flatMap((stage) => update.tasks[stage]?.handover ?? []).at(-1);
  if (!handover) throw refuse('not_ready', { stage: 'installation' });
  if (!update.context.settings.sendsMail) throw refuse('mail_off');
  const earlier = update.unit.customerCopy;
  if (earlier?.id === id) throw refuse('id_taken');
  // Two people who both see a failure must not make two mails of it.
  const isUnseen = replaces !== undefined && replaces !== earlier?.id;
  if (earlier && (isUnseen || (isOnItsWay(earlier) && earlier.email === email))) {
    throw refuse('copy_asked', { name: earlier.by.name });
  }
  requestCopy(update, { id, email, language: handover.statement.language, groupId, groupSize });
}

/** Where the mailing of a unit's copy now stands. A bad outcome is told to admins and to whoever asked for it. */
export function recordMailing(
  file: UnitFile,
  copy: CustomerCopy,
  outcome: Pick<CustomerCopy, 'status' | 'tries' | 'problem'>,
  context: Context
): Effects {
  const update = new UnitUpdate(file, context);
  const { status } = outcome;
  update.changeUnit({ customerCopy: { ...copy, ...outcome, statusAt: context.now } });
  if (status === 'sent' || status === 'failed' || status === 'unsure') {
    // The line holds the address, so only those who open the stage get it.
    update.log(`copy_${status}`, { stage: 'commissioning', audience: 'stage', by: copy.by, detail: copy.email });
  }
  if (status === 'failed' || status === 'unsure') {
    update.notify(`copy_${status}`, { roles: ['admin'], userIds: [copy.by.id] });
  }
  return update.finish();
}
