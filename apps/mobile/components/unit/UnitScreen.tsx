import { canSendBack, canWork, isAdmin, isStaff, SITE_STAGES, type Unit } from '@ovens/domain';
import { router } from 'expo-router';
import {
  Button,
  Card,
  Columns,
  dotted,
  Entry,
  Fact,
  IconButton,
  Row,
  Section,
  Stack,
  useSheet
} from '@/components/common';
import { CustomerCopy } from '@/components/copy';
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
import { Warranty } from './Warranty';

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
        <Warranty unit={unit} />
      </Card>
    </Section>
  );
}

/** For technicians and admins: what is owed to the customer once they have signed. */
function AfterSigning({ unit }: { unit: Unit }) {
  const { t, day } = useWords();
  const profile = useProfile();
  const { id, stages, returnVisit: visit } = unit;
  const isSigned = SITE_STAGES.some((stage) => stages[stage]?.status === 'approved');
  if (!canWork(profile, 'commissioning') || !isSigned) return null;
  return (
    <>
      {visit && (
        <Entry
          icon="calendar-clock"
          title={t('returnVisit.title')}
          detail={dotted(t('jobs.due', { day: day(visit.returnBy) }), visit.assigneeName ?? t('jobs.unassigned'))}
          onPress={() => router.push(`/return/${id}`)}
        />
      )}
      <Section title={t('copy.title')}>
        <CustomerCopy unitIds={[id]} />
      </Section>
    </>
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
          <AfterSigning unit={unit} />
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
