import {
  assertNotFuture,
  awaitsReinspection,
  canOpen,
  claimSchema,
  DAMAGE_DECISIONS,
  decisionSchema,
  isAdmin,
  today,
  type Body,
  type DamageCase,
  type Unit
} from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Button, Card, dotted, Fact, Muted, Row, Section, Tag, useSheet } from '@/components/common';
import { ChoiceField, DayField, Field, FormSheet, type Submitted } from '@/components/form';
import { PhotoStrip, photosOf } from '@/components/photos';
import { useProfile } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';

type CaseProps = { unit: Unit; damage: DamageCase };

export function DecisionTag({ damage: { decision } }: { damage: DamageCase }) {
  const { t, term } = useWords();
  return (
    <Tag tone={decision ? 'info' : 'warn'} icon={decision ? 'gavel' : 'alert-outline'}>
      {decision ? term('decision', decision.type) : t('damage.undecided')}
    </Tag>
  );
}

function DecisionSheet({ unit, damage, onClose }: CaseProps & { onClose(): void }) {
  const { t, term } = useWords();
  const save = useSave();
  return (
    <FormSheet
      title={t('damage.decide')}
      intro={t('damage.decideIntro')}
      action={t('damage.saveDecision')}
      schema={decisionSchema}
      initial={{ decision: null, note: '' }}
      draftKey={`decision/${damage.id}`}
      onSubmit={(body) => save({ type: 'decideDamage', id: damage.id, unitId: unit.id, body })}
      onClose={onClose}
    >
      <ChoiceField
        name="decision"
        options={DAMAGE_DECISIONS.map((value) => ({ value, label: term('decision', value) }))}
      />
      <Field name="note" multiline hint={t('damage.dealerSees')} />
    </FormSheet>
  );
}

function ClaimSheet({ unit, damage, onClose }: CaseProps & { onClose(): void }) {
  const { t } = useWords();
  const save = useSave();
  const submit = async (_all: unknown, { changes, was }: Submitted<Body<'recordClaim'>, unknown>) => {
    if (!Object.keys(changes).length) return;
    assertNotFuture('carrierToldOn', changes.carrierToldOn, today());
    await save({ type: 'recordClaim', id: damage.id, unitId: unit.id, body: { ...changes, was } });
  };
  return (
    <FormSheet
      title={t('damage.recordClaim')}
      action={t('common.save')}
      schema={claimSchema}
      initial={{ carrierToldOn: damage.carrierToldOn ?? '', claimReference: damage.claimReference ?? '' }}
      draftKey={`claim/${damage.id}`}
      onSubmit={submit}
      onClose={onClose}
    >
      <DayField name="carrierToldOn" />
      <Field name="claimReference" />
    </FormSheet>
  );
}

function Case({ unit, damage }: CaseProps) {
  const { t, term, day, time } = useWords();
  const profile = useProfile();
  const sheet = useSheet<'decision' | 'claim'>();
  const handlesFreight = canOpen(profile, unit, 'shipping');
  const held = unit.holds.some(({ id }) => id === damage.holdId);
  return (
    <Card>
      <Row wrap>
        <DecisionTag damage={damage} />
        {damage.concealed && (
          <Tag tone="neutral" icon="package-variant">
            {t('damage.concealed')}
          </Tag>
        )}
        {damage.refused && (
          <Tag tone="bad" icon="cancel">
            {t('damage.refused')}
          </Tag>
        )}
        {damage.late && (
          <Tag tone="warn" icon="clock-alert-outline">
            {t('damage.late')}
          </Tag>
        )}
      </Row>
      {damage.findings.map(({ kind, place, severity }, index) => (
        <Text key={index} variant="titleMedium">
          {dotted(term('finding', kind), place, term('severity', severity))}
        </Text>
      ))}
      {damage.notes !== '' && <Text variant="bodyLarge">{damage.notes}</Text>}
      <Muted>{dotted(damage.by.name, time(damage.doneAt))}</Muted>
      <PhotoStrip photos={photosOf(damage.attachmentIds)} />
      <Fact label={t('damage.factoryNote')}>{damage.decision?.note}</Fact>
      {awaitsReinspection(damage) && <Muted>{t('damage.reinspect')}</Muted>}
      {handlesFreight && (
        <>
          <Fact label={t('damage.tellBy')}>{damage.carrierToldOn ? null : day(damage.tellCarrierBy)}</Fact>
          <Fact label={term('field', 'carrierToldOn')}>{damage.carrierToldOn && day(damage.carrierToldOn)}</Fact>
          <Fact label={term('field', 'claimReference')}>{damage.claimReference}</Fact>
          {isAdmin(profile) && held && (
            <Button
              mode={damage.decision ? 'outlined' : 'filled'}
              label={t(damage.decision ? 'damage.change' : 'damage.decide')}
              onPress={() => sheet.show('decision')}
            />
          )}
          <Button label={t('damage.recordClaim')} onPress={() => sheet.show('claim')} />
        </>
      )}
      {sheet.shown === 'decision' && <DecisionSheet unit={unit} damage={damage} onClose={sheet.close} />}
      {sheet.shown === 'claim' && <ClaimSheet unit={unit} damage={damage} onClose={sheet.close} />}
    </Card>
  );
}

export function DamageCases({ unit }: { unit: Unit }) {
  const { t } = useWords();
  if (!unit.damageCases.length) return null;
  return (
    <Section title={t('damage.title')}>
      {unit.damageCases.map((damage) => (
        <Case key={damage.id} unit={unit} damage={damage} />
      ))}
    </Section>
  );
}
