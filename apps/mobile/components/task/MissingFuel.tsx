import { acceptsAnswers, fuelSchema, FUELS, needsFuel, type Body } from '@ovens/domain';
import { Button, Callout, Entry, useSheet } from '@/components/common';
import { ChoiceField, FormSheet, useSaveTyping } from '@/components/form';
import { Place } from '@/components/navigation';
import { useRecords, useTaskPart } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import type { PartProps } from './stages';

/** Says that an open test has no fuel's checks, and takes the fuel from the tester. */
export function MissingFuel({ unit, stage }: PartProps) {
  const { t, term } = useWords();
  const save = useSave();
  const saveTyping = useSaveTyping();
  const sheet = useSheet();
  const open = useTaskPart(unit.id, stage, acceptsAnswers);
  const blocks = useRecords((_view, engine) => needsFuel(unit, engine.atGate()));
  if (unit.fuel || !open) return null;

  const ask = async () => {
    // A reading that is still in its field has to be on the test before the list changes under it.
    await saveTyping();
    sheet.show(true);
  };
  const setFuel = (body: Body<'setFuel'>) =>
    save({ type: 'setFuel', id: unit.id, unitId: unit.id, body }, t('fuel.saved', { fuel: term('fuel', body.fuel) }));
  return (
    <Place id="fuel">
      {blocks ? (
        <Callout tone="warn" icon="fire-alert" title={t('fuel.missing')} body={t('fuel.needed', { model: unit.model })}>
          <Button mode="filled" label={t('fuel.set')} onPress={ask} />
        </Callout>
      ) : (
        <Entry icon="fire-alert" title={t('fuel.missing')} detail={t('fuel.shortList')} onPress={() => void ask()} />
      )}
      {sheet.shown && (
        <FormSheet
          title={t('fuel.question')}
          intro={t('fuel.intro')}
          action={t('fuel.set')}
          schema={fuelSchema}
          initial={{ fuel: undefined }}
          onSubmit={setFuel}
          onClose={sheet.close}
        >
          <ChoiceField name="fuel" options={FUELS.map((value) => ({ value, label: term('fuel', value) }))} />
        </FormSheet>
      )}
    </Place>
  );
}
