import { correctWarrantySchema, isAdmin, type Unit } from '@ovens/domain';
import { Button, dotted, Fact, useSheet } from '@/components/common';
import { DayField, Field, FormSheet } from '@/components/form';
import { WarrantyLine } from '@/components/installation/WarrantyLine';
import { useProfile } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';

/** A signed-off oven's warranty, with each correction of it, and an admin's way to make another. */
export function Warranty({ unit: { id, stages, warrantyEndsOn, warrantyCorrections = [] } }: { unit: Unit }) {
  const { t, day, time } = useWords();
  const save = useSave();
  const admin = isAdmin(useProfile());
  const sheet = useSheet();
  if (stages.commissioning?.status !== 'approved') return null;
  return (
    <>
      <WarrantyLine endsOn={warrantyEndsOn} />
      {warrantyCorrections.map(({ from, reason, by, at }, index) => (
        <Fact key={index} label={dotted(t('warranty.corrected', { from: from ? day(from) : '—' }), by.name, time(at))}>
          {reason}
        </Fact>
      ))}
      {admin && <Button icon="pencil-outline" label={t('warranty.correct')} onPress={() => sheet.show(true)} />}
      {sheet.shown && (
        <FormSheet
          title={t('warranty.correct')}
          intro={t('warranty.correctIntro')}
          action={t('common.save')}
          draftKey={`warranty/${id}`}
          schema={correctWarrantySchema}
          initial={{ warrantyEndsOn: warrantyEndsOn ?? '', reason: '' }}
          onSubmit={(body, { opened }) => {
            const was = { warrantyEndsOn: opened.warrantyEndsOn || null };
            return save({ type: 'correctWarranty', id, unitId: id, body: { ...body, was } });
          }}
          onClose={sheet.close}
        >
          <DayField name="warrantyEndsOn" />
          <Field name="reason" multiline />
        </FormSheet>
      )}
    </>
  );
}
