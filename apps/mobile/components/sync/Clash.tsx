import { valuesWritten, type NotApplied, type Unapplied } from '@ovens/sync';
import { Button, Callout, Card, Row } from '@/components/common';
import { useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { useQueue } from '@/store/queue';
import { Differences } from './Differences';

export const isClashOn = (taskId: string | undefined, { state, edit }: Unapplied) =>
  state === 'clash' && edit.subject === taskId;

export const clashesOn = (taskId: string, notApplied: readonly NotApplied[]) =>
  notApplied.flatMap(({ entries }) => entries.filter((entry) => isClashOn(taskId, entry)));

/** The id of the item, or the name of the field, that an entry on a task was for. */
export const placeOf = ({ edit }: Unapplied) => Object.keys(valuesWritten(edit.command))[0] ?? '';

/** Both values of an item or field that two people changed, and the choice between them. */
export function ClashChoice({ entry }: { entry: Unapplied }) {
  const { t } = useWords();
  const { engine, sync } = useLink();
  const reapply = async () => {
    await engine.reapply(entry);
    void sync();
  };
  return (
    <>
      <Differences as="clash" differences={entry.differences} />
      <Row wrap>
        <Button grow label={t('sync.keepTheirs')} onPress={() => engine.dismiss(entry)} />
        <Button grow label={t('sync.reapply')} onPress={reapply} />
      </Row>
    </>
  );
}

/** The conflict notice of one row or field of a task. It draws nothing unless that place has a clash. */
export function ClashAt({ taskId, place }: { taskId: string; place: string }) {
  const { reason } = useWords();
  const entry = useQueue(({ notApplied }) => clashesOn(taskId, notApplied).find((clash) => placeOf(clash) === place));
  if (!entry?.error) return null;
  return (
    <Callout tone="bad" icon="account-multiple" title={reason(entry.error)}>
      <Card>
        <ClashChoice entry={entry} />
      </Card>
    </Callout>
  );
}
