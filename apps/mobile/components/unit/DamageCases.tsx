import {
  awaitsReinspection,
  canOpen,
  currentCases,
  DAMAGE_DECISIONS,
  decisionSchema,
  inspectionsOf,
  isAdmin,
  isPastCase,
  type DamageCase,
  type Unit
} from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Claim } from '@/components/claim';
import { Button, Card, dotted, Fact, Muted, Row, Section, Stack, Tag, useSheet } from '@/components/common';
import { ChoiceField, Field, FormSheet } from '@/components/form';
import { ReportedPhotos } from '@/components/photos';
import { useProfile, useTask } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { useUnitPhotos } from './Holds';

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

function CaseTags({ damage }: { damage: DamageCase }) {
  const { t, term } = useWords();
  const { releasedAt, damaged, kind, refused, late } = damage;
  return (
    <Row wrap>
      <DecisionTag damage={damage} />
      {releasedAt && damage.decision?.type === 'repair' && !damage.sentBack && (
        <Tag tone="good" icon="check-circle">
          {t('cases.released')}
        </Tag>
      )}
      <Tag tone="neutral" icon="package-variant">
        {damaged ? term('report', kind) : t('cases.mismatch')}
      </Tag>
      {refused && (
        <Tag tone="bad" icon="cancel">
          {t('damage.refused')}
        </Tag>
      )}
      {late && (
        <Tag tone="warn" icon="clock-alert-outline">
          {t('damage.late')}
        </Tag>
      )}
    </Row>
  );
}

function Case({ unit, damage }: CaseProps) {
  const { t, term, time } = useWords();
  const profile = useProfile();
  const sheet = useSheet<'decision'>();
  const task = useTask(unit.id, 'shipping');
  const known = useUnitPhotos(unit.id, damage.attachmentIds);
  const { decision, reinspectedAt, releasedAt, wrongSerial } = damage;
  const items = task && inspectionsOf(task).find(({ id }) => id === damage.id)?.items;
  const faults = [
    ...(wrongSerial ? [t('cases.wrongSerial', { scanned: wrongSerial })] : []),
    ...damage.findings.map(({ kind, place, severity }) =>
      dotted(term('finding', kind), place, term('severity', severity))
    ),
    ...damage.checks.map((label) => t('cases.check', { label }))
  ];
  return (
    <Stack gap="s">
      <Card>
        <CaseTags damage={damage} />
        {faults.map((fault, index) => (
          <Text key={index} variant="titleMedium">
            {fault}
          </Text>
        ))}
        {damage.notes !== '' && <Text variant="bodyLarge">{damage.notes}</Text>}
        <Muted>{dotted(damage.by.name, time(damage.doneAt))}</Muted>
        <ReportedPhotos report={{ ...damage, items }} known={known} />
        {!isPastCase(unit, damage) && <Fact label={t('damage.factoryNote')}>{decision?.note}</Fact>}
        {awaitsReinspection(damage) && <Muted>{t('damage.reinspect')}</Muted>}
        {reinspectedAt && !releasedAt && <Muted>{t('cases.checked', { time: time(reinspectedAt) })}</Muted>}
        {isAdmin(profile) && !releasedAt && (
          <Button
            mode={decision ? 'outlined' : 'filled'}
            label={t(decision ? 'damage.change' : 'damage.decide')}
            onPress={() => sheet.show('decision')}
          />
        )}
        {sheet.shown && <DecisionSheet unit={unit} damage={damage} onClose={sheet.close} />}
      </Card>
      {damage.damaged && canOpen(profile, unit, 'shipping') && <Claim unit={unit} damage={damage} />}
    </Stack>
  );
}

function Cases({ title, unit, cases }: { title: string; unit: Unit; cases: DamageCase[] }) {
  if (!cases.length) return null;
  return (
    <Section title={title}>
      {cases.map((damage) => (
        <Case key={damage.id} unit={unit} damage={damage} />
      ))}
    </Section>
  );
}

export function DamageCases({ unit }: { unit: Unit }) {
  return <Cases title={useWords().t('damage.title')} unit={unit} cases={currentCases(unit)} />;
}

/** The cases of shipments that came back. They say nothing about the oven now, but their claims may still be open. */
export function PastDamageCases({ unit }: { unit: Unit }) {
  const past = unit.damageCases.filter((damage) => isPastCase(unit, damage));
  return <Cases title={useWords().t('cases.past')} unit={unit} cases={past} />;
}
