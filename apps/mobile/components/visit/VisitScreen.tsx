import {
  customerIdOf,
  jobStageOf,
  SITE_STAGES,
  stateOf,
  taskIdOf,
  whyLeftOut,
  type LeftOutReason,
  type Stage,
  type Unit
} from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  dotted,
  Empty,
  Fill,
  Icon,
  IconButton,
  Mono,
  Muted,
  Row,
  Section,
  Stack,
  StateTag,
  Tag,
  Touch
} from '@/components/common';
import { SiteCard } from '@/components/installation';
import { Footer, MissingScreen, Screen } from '@/components/navigation';
import { Setbacks } from '@/components/sync';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useDraft } from '@/hooks/useDraft';
import { useOpenedFiles } from '@/hooks/useOpenedFiles';
import { useJobsAtSite } from '@/hooks/useJobsAtSite';
import { useProfile, useUnit } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { checksPath, hasWorkIn } from './pages';

interface OvenCardProps {
  unit: Unit;
  included: boolean;
  caution: LeftOutReason | null;
  onChange(included: boolean): void;
}

function OvenCard({ unit, included, caution, onChange }: OvenCardProps) {
  const { t, term } = useWords();
  const { colors } = useAppTheme();
  const stage = jobStageOf(unit) ?? 'installation';
  const { assigneeName, failing } = unit.stages[stage] ?? {};
  const state = stateOf(unit, stage);
  return (
    <Card style={[styles.oven, { borderColor: included ? colors.primary : 'transparent' }]}>
      <Touch role="checkbox" aria-checked={included} onPress={() => onChange(!included)} style={styles.choice}>
        <Icon
          name={included ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={32}
          color={included ? colors.primary : colors.outline}
        />
        <Fill>
          <Stack gap="xs">
            <Mono>{unit.serial}</Mono>
            <Muted>
              {dotted(
                unit.model,
                unit.fuel && term('fuel', unit.fuel),
                stage === 'commissioning' && term('stage', stage)
              )}
            </Muted>
            <Row wrap gap="xs">
              {state !== 'pending' && <StateTag state={state} />}
              {failing && (
                <Tag tone="bad" icon="alert-octagon">
                  {t('visit.failing')}
                </Tag>
              )}
              {caution && caution !== 'stopped' && (
                <Tag tone={caution === 'held' ? 'bad' : 'warn'} icon="alert-outline">
                  {t(`visit.cautions.${caution}`, { name: assigneeName })}
                </Tag>
              )}
            </Row>
          </Stack>
        </Fill>
      </Touch>
      <IconButton
        icon="chevron-right"
        label={t('visit.openTask', { serial: unit.serial })}
        onPress={() => router.push(`/task/${taskIdOf(unit.id, stage)}`)}
      />
    </Card>
  );
}

/** A tick or its removal, with the caution that was shown beside it. */
interface Choice {
  included: boolean;
  caution: LeftOutReason | null;
}

function Visit({ anchor }: { anchor: Unit }) {
  // If the oven that the address names is given to another customer, the technician is still in the same kitchen.
  const [opened] = useState(anchor);
  const at = customerIdOf(anchor) === customerIdOf(opened) ? anchor : opened;
  const { t } = useWords();
  const profile = useProfile();
  const units = useJobsAtSite(at);
  const { files } = useOpenedFiles(units.map(({ id }) => id));
  const choices = useDraft<Record<string, Choice>>('visit/choices', () => ({}));
  const cautionOf = (unit: Unit) => whyLeftOut(unit, units, profile);
  const isIncluded = (unit: Unit) => {
    const [choice, caution] = [choices.value[unit.id], cautionOf(unit)];
    // A tick from last week must not bring in an oven that has since been held, or given to a colleague.
    return choice ? choice.included && (!caution || caution === choice.caution) : !caution;
  };
  const choose = (unit: Unit, included: boolean) =>
    void choices.update((now) => ({ ...now, [unit.id]: { included, caution: cautionOf(unit) } }));

  const included = files.filter(({ unit }) => isIncluded(unit));
  const countIn = (stage: Stage) => included.filter((file) => hasWorkIn(file, stage)).length;
  const stages = SITE_STAGES.filter(countIn);
  const begin = (stage: Stage) =>
    router.push(
      checksPath(
        at.id,
        stage,
        included.map(({ unit }) => unit)
      )
    );
  return (
    <Screen
      narrow
      title={at.customer}
      subtitle={t('visit.title')}
      footer={
        stages.length > 0 && (
          <Footer>
            {stages.map((stage) => (
              <Button
                key={stage}
                grow
                mode={stage === stages.at(-1) ? 'filled' : 'outlined'}
                label={t(stage === 'installation' ? 'visit.install' : 'actions.commission')}
                caption={t('visit.ovens', { count: countIn(stage) })}
                onPress={() => begin(stage)}
              />
            ))}
          </Footer>
        )
      }
    >
      <SiteCard unit={units.find(({ contactPhone }) => contactPhone) ?? at} />
      {units.map(({ id }) => (
        <Setbacks key={id} lane={id} />
      ))}
      {units.length ? (
        <Section title={t('visit.which')}>
          <View style={styles.hint}>
            <Muted>{t('visit.whichHint')}</Muted>
          </View>
          {units.map((unit) => (
            <OvenCard
              key={unit.id}
              unit={unit}
              included={isIncluded(unit)}
              caution={cautionOf(unit)}
              onChange={(now) => choose(unit, now)}
            />
          ))}
        </Section>
      ) : (
        <Empty icon="check-circle-outline" message={t('visit.allDone')} />
      )}
    </Screen>
  );
}

/** The ovens of one kitchen, and which of them this visit is for. The address names any one oven there. */
export function VisitScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const anchor = useUnit(id);
  return anchor ? <Visit key={id} anchor={anchor} /> : <MissingScreen title={t('visit.title')} />;
}

const styles = StyleSheet.create({
  oven: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: SPACE.xs, borderWidth: 2 },
  hint: { paddingHorizontal: SPACE.xs },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.m }
});
