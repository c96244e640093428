import {
  editableAmount,
  canWork,
  claimSchema,
  DEALER_CLAIM_FIELDS,
  parseAmount,
  type Body,
  type ClaimField,
  type ClaimStep,
  type DamageCase,
  type Unit
} from '@ovens/domain';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fill, IconButton, Muted, Row, Stack } from '@/components/common';
import { DayField, Field, FormSheet, NumberField, VERBATIM, type Submitted } from '@/components/form';
import { useProfile } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';

interface SheetProps {
  unit: Unit;
  damage: DamageCase;
  onClose(): void;
}

/** A phone's calendar cannot take a day away again, so a step that was dated by mistake has its own button. */
function StepField({ name, hint }: { name: ClaimStep; hint?: string }) {
  const { t, term } = useWords();
  const [{ value }, , { setValue }] = useField<string>(name);
  return (
    <Stack gap="xs">
      <Row style={styles.day}>
        <Fill>
          <DayField name={name} />
        </Fill>
        {value ? (
          <IconButton
            icon="close"
            label={t('claim.clearDay', { field: term('field', name).toLowerCase() })}
            onPress={() => setValue('')}
          />
        ) : null}
      </Row>
      {!value && hint && <Muted>{hint}</Muted>}
    </Stack>
  );
}

interface ClaimFormProps extends SheetProps {
  title: string;
  intro?: string;
  draftKey: string;
  fields: readonly ClaimField[];
  children: ReactNode;
}

function ClaimForm({ unit, damage, fields, children, ...sheet }: ClaimFormProps) {
  const { t, decimal } = useWords();
  const save = useSave();
  const shown = (field: ClaimField) => {
    const value = damage[field] ?? '';
    const isSum = field === 'amount' || field === 'recovered';
    return value && isSum ? decimal(editableAmount(value, damage.currency ?? null)) : value;
  };
  const submit = async (_all: unknown, { changes, was }: Submitted<Body<'recordClaim'>, unknown>) => {
    if (!Object.keys(changes).length) return;
    await save({ type: 'recordClaim', id: damage.id, unitId: unit.id, body: { ...changes, was } });
  };
  return (
    <FormSheet
      {...sheet}
      action={t('common.save')}
      schema={claimSchema}
      initial={Object.fromEntries(fields.map((field) => [field, shown(field)]))}
      onSubmit={submit}
    >
      {children}
    </FormSheet>
  );
}

export function ClaimSheet(props: SheetProps) {
  const { t } = useWords();
  const isFactory = canWork(useProfile(), 'shipping');
  const factorys: ClaimField[] = isFactory ? ['amount', 'currency', 'amountBasis', 'filedOn'] : [];
  return (
    <ClaimForm
      {...props}
      title={t('damage.recordClaim')}
      draftKey={`claim/${props.damage.id}`}
      fields={[...DEALER_CLAIM_FIELDS, ...factorys]}
    >
      <StepField name="carrierToldOn" />
      <Field name="claimReference" />
      {isFactory && (
        <>
          <NumberField name="amount" parse={parseAmount} />
          <Field name="currency" {...VERBATIM} autoCapitalize="characters" placeholder="USD" />
          <Field name="amountBasis" multiline hint={t('claim.basisHint')} />
          <StepField name="filedOn" hint={t('claim.filedHint')} />
        </>
      )}
    </ClaimForm>
  );
}

export function OutcomeSheet(props: SheetProps) {
  const { t } = useWords();
  const { id, filedOn, currency } = props.damage;
  return (
    <ClaimForm
      {...props}
      title={t('claim.outcome')}
      intro={t('claim.outcomeIntro')}
      draftKey={`claim-outcome/${id}`}
      fields={['acknowledgedOn', 'paidOn', 'recovered', 'deniedOn', 'droppedOn']}
    >
      {filedOn && (
        <>
          <StepField name="acknowledgedOn" />
          <StepField name="paidOn" />
          <NumberField name="recovered" parse={parseAmount} hint={currency} />
          <StepField name="deniedOn" />
        </>
      )}
      <StepField name="droppedOn" hint={t('claim.droppedHint')} />
    </ClaimForm>
  );
}

const styles = StyleSheet.create({ day: { alignItems: 'flex-end' } });
