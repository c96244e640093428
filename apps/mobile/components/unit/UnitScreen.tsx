import {
  canOpen,
  canSendBack,
  isAdmin,
  isStaff,
  mayCall,
  recipeFits,
  seesPaymentStatus,
  STAGES,
  stateOf,
  taskIdOf,
  type Unit
} from '@ovens/domain';
import { router } from 'expo-router';
import { Button, Card, dotted, Entry, Fact, IconButton, Muted, Section, StateTag, useSheet } from '@/components/common';
import { NoteSheet } from '@/components/form';
import { MaintenanceLog } from '@/components/maintenance/MaintenanceLog';
import { MissingScreen, Screen, useRecordId } from '@/components/navigation';
import { RecipeCard } from '@/components/recipe/RecipeCard';
import { Setbacks, WaitingTag } from '@/components/sync';
import { STAGE_ICON } from '@/constants/states';
import { useEngine, useOpenedUnit, useProfile, useRecords, useUnit } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';
import { DamageCases } from './DamageCases';
import { History } from './History';
import { Holds, HoldSheet } from './Holds';
import { OpenItems } from './OpenItems';

function Timeline({ unit }: { unit: Unit }) {
  const { t, term, time } = useWords();
  const profile = useProfile();
  const stages = STAGES.filter((stage) =>
    isStaff(profile) ? stage !== 'accounting' || seesPaymentStatus(profile) : stage === 'shipping'
  );
  return (
    <Section title={t('units.timeline')}>
      {stages.map((stage) => {
        const standing = unit.stages[stage];
        const open =
          standing && canOpen(profile, unit, stage)
            ? () => router.push(`/task/${taskIdOf(unit.id, stage)}`)
            : undefined;
        const detail = standing?.reach === 'reached' ? dotted(time(standing.since), standing.assigneeName) : null;
        return (
          <Entry
            key={stage}
            icon={STAGE_ICON[stage]}
            title={term('stage', stage)}
            detail={detail}
            trailing={<StateTag state={stateOf(unit, stage)} />}
            onPress={open}
          />
        );
      })}
    </Section>
  );
}

function Documents({ unit }: { unit: Unit }) {
  const { t } = useWords();
  const { role } = useProfile();
  const offered = [
    { name: 'testRecord', ready: unit.tested && mayCall(role, 'GET /units/:id/test-record.pdf') },
    {
      name: 'evidence',
      ready: (unit.delivery?.dispatchedAt || unit.damageCases.length) && mayCall(role, 'GET /units/:id/evidence.pdf')
    },
    {
      name: 'certificate',
      ready: unit.stages.installation?.status === 'approved' && mayCall(role, 'GET /units/:id/certificate.pdf')
    }
  ] as const;
  return (
    <>
      {offered.map(({ name, ready }) =>
        ready ? (
          <Button
            key={name}
            icon="file-pdf-box"
            label={t(`documents.${name}`)}
            onPress={() => documentService[name](unit)}
          />
        ) : null
      )}
      {mayCall(role, 'GET /units/labels.pdf') && (
        <Button icon="qrcode" label={t('documents.label')} onPress={() => documentService.labels([unit])} />
      )}
    </>
  );
}

function StaffParts({ unit }: { unit: Unit }) {
  const { t } = useWords();
  const engine = useEngine();
  const admin = isAdmin(useProfile());
  const sheet = useSheet<'hold' | 'sendBack'>();
  const recipes = useRecords((view) => view.list('recipe').filter((recipe) => recipeFits(recipe, unit)));
  return (
    <>
      <OpenItems unit={unit} />
      <MaintenanceLog unitId={unit.id} />
      <Section title={t('tabs.recipes')}>
        {recipes.map((recipe) => (
          <RecipeCard key={recipe.id} recipe={recipe} />
        ))}
        {!recipes.length && (
          <Card>
            <Muted>{t('recipes.none')}</Muted>
          </Card>
        )}
      </Section>
      <Section title={t('units.actions')}>
        <Documents unit={unit} />
        <Button tone="bad" icon="hand-back-right-outline" label={t('holds.add')} onPress={() => sheet.show('hold')} />
        {admin && canSendBack(unit) && (
          <Button
            tone="bad"
            icon="keyboard-return"
            label={t('units.sendBack')}
            onPress={() => sheet.show('sendBack')}
          />
        )}
      </Section>
      {sheet.shown === 'hold' && <HoldSheet unitId={unit.id} onClose={sheet.close} />}
      {sheet.shown === 'sendBack' && (
        <NoteSheet
          title={t('units.sendBack')}
          intro={t('units.sendBackIntro')}
          action={t('units.sendBack')}
          tone="bad"
          draftKey={`send-back/${unit.id}`}
          onSubmit={(note) => engine.submit({ type: 'sendBack', id: unit.id, unitId: unit.id, body: { note } })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function UnitScreen() {
  const { t, term } = useWords();
  const profile = useProfile();
  const id = useRecordId();
  const { searching } = useOpenedUnit(id);
  const unit = useUnit(id);
  if (!unit) return <MissingScreen title={t('units.detail')} searching={searching} />;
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
      <Card>
        {(['customer', 'site', 'dealerId'] as const).map((field) => (
          <Fact key={field} label={term('field', field)}>
            {unit[field]}
          </Fact>
        ))}
        <Fact label={term('field', 'contactName')}>{dotted(unit.contactName, unit.contactPhone)}</Fact>
      </Card>
      <DamageCases unit={unit} />
      <Timeline unit={unit} />
      {isStaff(profile) && <StaffParts unit={unit} />}
      <History unit={unit} />
    </Screen>
  );
}
