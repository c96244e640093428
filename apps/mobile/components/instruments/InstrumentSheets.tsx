import { createInstrumentSchema, editInstrumentSchema, mayCall, type Instrument } from '@ovens/domain';
import { router } from 'expo-router';
import { Button, Fact, Sheet } from '@/components/common';
import { DayField, Field, FormSheet, ToggleField, VERBATIM } from '@/components/form';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { instrumentService } from '@/service/register';
import { toast } from '@/store/toast';
import { Certificates } from './Certificates';
import { InstrumentTag } from './InstrumentTag';

function InstrumentFields() {
  const { t } = useWords();
  return (
    <>
      <Field name="tag" {...VERBATIM} hint={t('instruments.tagHint')} />
      <Field name="name" />
      <DayField name="dueOn" />
    </>
  );
}

interface NewInstrumentProps {
  isFirst: boolean;
  onAdded(instrument: Instrument): void;
  onClose(): void;
}

export function NewInstrumentSheet({ isFirst, onAdded, onClose }: NewInstrumentProps) {
  const { t } = useWords();
  return (
    <FormSheet
      title={t('instruments.add')}
      intro={isFirst ? t('instruments.first') : undefined}
      action={t('common.save')}
      schema={createInstrumentSchema}
      initial={{ tag: '', name: '', dueOn: '' }}
      draftKey="instrument/new"
      onSubmit={async (body) => {
        onAdded(await instrumentService.add(body));
        toast(t('instruments.saved', { tag: body.tag }));
      }}
      onClose={onClose}
    >
      <InstrumentFields />
    </FormSheet>
  );
}

/** An admin edits it here. Other staff read it. */
export function InstrumentSheet({ instrument, onClose }: { instrument: Instrument; onClose(): void }) {
  const { t, term, day } = useWords();
  const { role } = useProfile();
  const { id, tag, name, dueOn, retired } = instrument;
  const keepsRegister = mayCall(role, 'PATCH /instruments/:id');
  const findOvens = () => {
    onClose();
    router.push({ pathname: '/recall', params: { instrument: tag } });
  };
  const rest = (
    <>
      <Certificates instrument={instrument} canAdd={keepsRegister} />
      {mayCall(role, 'GET /units/recall.csv') && (
        <Button icon="text-search" label={t('instruments.ovens')} onPress={findOvens} />
      )}
    </>
  );
  if (!keepsRegister) {
    return (
      <Sheet title={tag} onClose={onClose}>
        <InstrumentTag instrument={instrument} />
        <Fact label={term('field', 'name')}>{name}</Fact>
        <Fact label={term('field', 'dueOn')}>{day(dueOn)}</Fact>
        {rest}
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={tag}
      action={t('common.save')}
      schema={editInstrumentSchema}
      initial={{ tag, name, dueOn, retired }}
      draftKey={`instrument/${id}`}
      onSubmit={async (_all, { changes, was }) => {
        const saved = await instrumentService.update(id, { ...changes, was });
        toast(t('instruments.saved', { tag: saved.tag }));
      }}
      onClose={onClose}
      after={rest}
    >
      <InstrumentFields />
      <ToggleField name="retired" label={term('field', 'retired')} hint={t('instruments.retiredHint')} />
    </FormSheet>
  );
}
