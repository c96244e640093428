import { canSendBack, isAdmin, isStaff, type Unit } from '@ovens/domain';
import { router } from 'expo-router';
import { Button, Card, Columns, dotted, Fact, IconButton, Row, Section, Stack, useSheet } from '@/components/common';
import { NoteSheet } from '@/components/form';
import { MaintenanceLog } from '@/components/maintenance/MaintenanceLog';
import { MissingScreen, Screen, useRecordId } from '@/components/navigation';
import { UnitRecipes } from '@/components/recipe/UnitRecipes';
import { Setbacks, WaitingTag } from '@/components/sync';
import { useOpenedUnit, useProfile, useUnit } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { DamageCases, PastDamageCases } from './DamageCases';
import { Documents } from './Documents';
import { History } from './History';
import { Holds, HoldSheet } from './Holds';
import { OpenItems } from './OpenItems';
import { Timeline } from './Timeline';

function Details({ unit }: { unit: Unit }) {
  const { t, term } = useWords();
  return (
    <Section title={t('units.detail')}>
      <Card>
        {(['customer', 'site', 'dealerId'] as const).map((field) => (
          <Fact key={field} label={term('field', field)}>
            {unit[field]}
          </Fact>
        ))}
        <Fact label={term('field', 'contactName')}>{dotted(unit.contactName, unit.contactPhone)}</Fact>
        <Fact label={term('field', 'trackingNo')}>{unit.delivery?.trackingNo}</Fact>
      </Card>
    </Section>
  );
}

/** The two ways to stop an oven. */
function StopButtons({ unit }: { unit: Unit }) {
  const { t } = useWords();
  const save = useSave();
  const admin = isAdmin(useProfile());
  const sheet = useSheet<'hold' | 'sendBack'>();
  return (
    <Row wrap>
      <Button
        grow
        tone="bad"
        icon="hand-back-right-outline"
        label={t('holds.add')}
        onPress={() => sheet.show('hold')}
      />
      {admin && canSendBack(unit) && (
        <Button
          grow
          tone="bad"
          icon="keyboard-return"
          label={t('units.sendBack')}
          onPress={() => sheet.show('sendBack')}
        />
      )}
      {sheet.shown === 'hold' && <HoldSheet unitId={unit.id} onClose={sheet.close} />}
      {sheet.shown === 'sendBack' && (
        <NoteSheet
          title={t('units.sendBack')}
          intro={t('units.sendBackIntro')}
          action={t('units.sendBack')}
          tone="bad"
          draftKey={`send-back/${unit.id}`}
          onSubmit={(note) => save({ type: 'sendBack', id: unit.id, unitId: unit.id, body: { note } })}
          onClose={sheet.close}
        />
      )}
    </Row>
  );
}

export function UnitScreen() {
  const { t, term } = useWords();
  const profile = useProfile();
  const id = useRecordId();
  const { searching } = useOpenedUnit(id);
  const unit = useUnit(id);
  if (!unit) return <MissingScreen title={t('units.detail')} searching={searching} />;
  const staff = isStaff(profile);
  return (
    <Screen
      mono
      title={unit.serial}
      subtitle={dotted(unit.model, unit.fuel && term('fuel', unit.fuel))}
      actions={
        isAdmin(profile) && (
          <IconButton icon="pencil-outline" label={t('units.edit')} onPress={() => router.push(`/unit/${id}/edit`)} />
        )
      }
    >
      <Setbacks lane={id} />
      <WaitingTag lane={id} />
      <Holds unit={unit} />
      <Columns>
        <Stack>
          <DamageCases unit={unit} />
          <Documents unit={unit} />
          <Timeline unit={unit} />
          {staff && <StopButtons unit={unit} />}
        </Stack>
        <Stack>
          <Details unit={unit} />
          <OpenItems unit={unit} />
          <PastDamageCases unit={unit} />
          {staff && <MaintenanceLog unitId={id} />}
          {staff && <UnitRecipes unit={unit} />}
        </Stack>
      </Columns>
      <History unit={unit} />
    </Screen>
  );
}
