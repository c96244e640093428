import { bySerial, isOnItsWay, mailCopySchema, type CopyStatus, type CustomerCopy, type Unit } from '@ovens/domain';
import type { Intent } from '@ovens/sync';
import { Button, Callout, dotted, useSheet } from '@/components/common';
import { Field, FormSheet, VERBATIM } from '@/components/form';
import type { IconName } from '@/constants/states';
import type { Tone } from '@/constants/theme';
import { useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';

const LOOK: Record<CopyStatus, { tone: Tone; icon: IconName }> = {
  waiting: { tone: 'info', icon: 'email-outline' },
  sending: { tone: 'info', icon: 'email-outline' },
  sent: { tone: 'good', icon: 'email-check-outline' },
  failed: { tone: 'bad', icon: 'email-alert-outline' },
  unsure: { tone: 'warn', icon: 'email-alert-outline' },
  off: { tone: 'warn', icon: 'email-alert-outline' }
};

function Outcome({ unitId, copy }: { unitId: string; copy: CustomerCopy }) {
  const { t, time } = useWords();
  const { id, status, statusAt, email, problem } = copy;
  const isOnPhone = useRecords((_view, engine) => engine.queuedFor(unitId).some(({ command }) => command.id === id));
  const advice = status === 'unsure' ? t('copy.askFirst') : status === 'waiting' && problem && t('copy.retrying');
  return (
    <Callout
      {...LOOK[status]}
      title={t(isOnPhone && status === 'waiting' ? 'copy.unsynced' : `copy.status.${status}`, { email })}
      body={dotted(advice, problem, !isOnItsWay(copy) && time(statusAt))}
    />
  );
}

function MailSheet({ units, onClose }: { units: Unit[]; onClose(): void }) {
  const { t } = useWords();
  const save = useSave();
  const send = (customerEmail: string) => {
    const group = { groupId: newId(), groupSize: units.length };
    return save(
      units.map(({ id: unitId, customerCopy }): Intent => {
        const body = { customerEmail, ...group, replaces: customerCopy?.id ?? null };
        return { type: 'mailCopy', id: newId(), unitId, body };
      })
    );
  };
  return (
    <FormSheet
      title={t('copy.email')}
      intro={t('copy.covers', { serials: units.map(({ serial }) => serial).join(', ') })}
      action={t('copy.send')}
      schema={mailCopySchema}
      initial={{ customerEmail: units[0]?.customerCopy?.email ?? '' }}
      onSubmit={({ customerEmail }) => send(customerEmail)}
      onClose={onClose}
    >
      <Field name="customerEmail" {...VERBATIM} inputMode="email" last />
    </FormSheet>
  );
}

/** What became of the email with these signed ovens' certificates, and a way to send it or send it again. */
export function MailOutcome({ unitIds }: { unitIds: readonly string[] }) {
  const { t } = useWords();
  // The sheet keeps the copies as they were when it opened, so that a colleague's request meanwhile is noticed.
  const sheet = useSheet<Unit[]>();
  const sendsMail = useRecords((view) => view.list('settings')[0]?.sendsMail);
  const copy = useRecords((view) => unitIds.map((id) => view.unit(id)?.customerCopy).find(Boolean));
  const sharesMail = ({ customerCopy: other }: Unit) =>
    copy !== undefined && other?.groupId === copy.groupId && other.status === copy.status;
  const units = useRecords((view) =>
    view
      .list('unit')
      .filter((unit) => unitIds.includes(unit.id) || sharesMail(unit))
      .sort(bySerial)
  );
  const owner = units.find(({ customerCopy }) => customerCopy?.id === copy?.id);
  if (!owner) return null;
  const action = !copy ? 'email' : isOnItsWay(copy) ? 'changeAddress' : 'again';
  return (
    <>
      {copy && <Outcome unitId={owner.id} copy={copy} />}
      {sendsMail && <Button icon="email-outline" label={t(`copy.${action}`)} onPress={() => sheet.show(units)} />}
      {sheet.shown && <MailSheet units={sheet.shown} onClose={sheet.close} />}
    </>
  );
}
