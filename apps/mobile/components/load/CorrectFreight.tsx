import { correctFreightSchema, isAdmin, taskIdOf } from '@ovens/domain';
import { Button, useSheet } from '@/components/common';
import { Field, FormSheet, VERBATIM } from '@/components/form';
import { useProfile } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';

interface CorrectFreightProps {
  unitId: string;
  attempt: number;
  carrier?: string;
  trackingNo?: string;
}

/** Lets an admin put right a carrier or tracking number that Shipping can no longer edit. */
export function CorrectFreight({ unitId, attempt, carrier, trackingNo }: CorrectFreightProps) {
  const { t } = useWords();
  const save = useSave();
  const sheet = useSheet<'correct'>();
  const profile = useProfile();
  if (!isAdmin(profile) || !carrier || !trackingNo) return null;
  return (
    <>
      <Button icon="pencil-outline" label={t('shipment.correct')} onPress={() => sheet.show('correct')} />
      {sheet.shown && (
        <FormSheet
          title={t('shipment.correct')}
          intro={t('shipment.correctIntro')}
          action={t('common.save')}
          draftKey={`freight/${unitId}/${attempt}/${trackingNo}`}
          schema={correctFreightSchema}
          initial={{ carrier, trackingNo, note: '' }}
          toInput={(typed) => ({ ...typed, attempt, mistyped: { carrier, trackingNo } })}
          onSubmit={(body) => save({ type: 'correctFreight', id: taskIdOf(unitId, 'shipping'), unitId, body })}
          onClose={sheet.close}
        >
          <Field name="carrier" />
          <Field name="trackingNo" {...VERBATIM} autoCapitalize="characters" />
          <Field name="note" multiline />
        </FormSheet>
      )}
    </>
  );
}
