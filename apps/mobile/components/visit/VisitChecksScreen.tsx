import {
  acceptsAnswers,
  SITE_STAGES,
  siteChecks,
  type Obstacle,
  type OvenCheck,
  type SiteCheck,
  type Stage,
  type Unit,
  type UnitFile
} from '@ovens/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { Meter } from '@/components/checklist';
import { Button, Callout, Empty } from '@/components/common';
import { TypingScope } from '@/components/form';
import type { Oven } from '@/components/installation/signing';
import { Footer, MissingScreen, Screen } from '@/components/navigation';
import { WIDTH } from '@/constants/theme';
import { useProfile } from '@/hooks/useRecords';
import { useVisitFiles } from '@/hooks/useVisitFiles';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';
import { OvenBody, SiteBody } from './PageBody';
import { checksPath, hasWorkIn, isAtStage, pagesOf, SITE_PAGE } from './pages';
import { PageTabs } from './PageTabs';
import { useSiteSink } from './useSiteSink';
import { VisitVerdict } from './VisitVerdict';

/** A row's help, and under it whatever is not the same on every oven. */
function useNoteOn(openOvens: number) {
  const { t, answer } = useWords();
  const say = (checks: readonly OvenCheck[]) =>
    checks.flatMap(({ task, item }) => (item.value === null ? [] : `${task.serial}: ${answer(item)}`)).join(', ');
  return ({ ovens, apart, value }: SiteCheck) => {
    const soFar = value === null && say(ovens);
    const serials = ovens.map(({ task }) => task.serial).join(', ');
    const notes = [
      ovens[0]?.item.help,
      soFar && t('visit.soFar', { answers: soFar }),
      ovens.length < openOvens && t('visit.onlyFor', { serials }),
      apart.length > 0 && t('visit.apart', { answers: say(apart) })
    ];
    return notes.filter(Boolean).join('\n');
  };
}

function GivenAway({ files }: { files: UnitFile[] }) {
  const { t } = useWords();
  return files.map(({ unit: { id, serial } }) => (
    <Callout key={id} tone="warn" title={t('visit.givenAway', { serial })} />
  ));
}

interface ChecksProps {
  anchorId: string;
  stage: Stage;
  /** All the visit's ovens. */
  units: Unit[];
  /** Those of them that are at this stage. */
  ovens: Oven[];
  givenAway: UnitFile[];
}

function Checks({ anchorId, stage, units, ovens, givenAway }: ChecksProps) {
  const { t, term } = useWords();
  const { id: userId } = useProfile();
  const { page: pageId } = useLocalSearchParams<{ page?: string }>();
  const { wide, contentWidth } = useWindowSize();
  const tabsBeside = wide && contentWidth >= WIDTH.form + WIDTH.aside;
  const sink = useSiteSink(anchorId, stage, units.map(({ id }) => id).join());
  const tasks = ovens.map(({ task }) => task);
  const checks = siteChecks(tasks, userId);
  const pages = pagesOf(stage, ovens, checks, useNoteOn(tasks.filter(acceptsAnswers).length));
  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  if (!page) return null;

  const turnTo = ({ id }: { id: string }) => router.setParams({ page: id });
  const show = ({ task }: Oven, blocker: Obstacle | undefined) => {
    const isShared = checks.some((check) => check.ovens.some(({ item }) => item.id === blocker?.itemId));
    turnTo({ id: isShared ? SITE_PAGE : task.unitId });
  };
  const commission = () => router.replace(checksPath(anchorId, 'commissioning', units));
  const next = pages[pages.indexOf(page) + 1];
  const nameOf = ({ oven }: typeof page) => oven?.task.serial ?? t('visit.site');
  const tabs = <PageTabs pages={pages} current={page} upright={tabsBeside} onChoose={turnTo} />;
  return (
    // Each page is a screen of its own, so that it opens at its top and nothing typed for one oven is left in another's field.
    <TypingScope key={page.id}>
      <Screen
        narrow={!tabsBeside}
        aside={tabsBeside && tabs}
        mono={page.oven !== undefined}
        title={nameOf(page)}
        subtitle={term('stage', stage)}
        pinned={
          <>
            {!tabsBeside && tabs}
            <Meter items={page.items} photos={page.photos} />
          </>
        }
        footer={
          <Footer>
            {ovens.some(({ file }) => hasWorkIn(file, stage)) ? (
              <VisitVerdict stage={stage} ovens={ovens} main={!next} onShow={show} onCompleted={commission} />
            ) : (
              <Button grow mode={next ? 'outlined' : 'filled'} label={t('actions.commission')} onPress={commission} />
            )}
            {next && (
              <Button grow mode="filled" label={t('visit.next')} caption={nameOf(next)} onPress={() => turnTo(next)} />
            )}
          </Footer>
        }
      >
        <GivenAway files={givenAway} />
        {page.oven ? (
          <OvenBody page={page} oven={page.oven} stage={stage} dense={wide} />
        ) : (
          <SiteBody page={page} ovens={ovens} sink={sink} dense={wide} />
        )}
      </Screen>
    </TypingScope>
  );
}

/** One stage of a visit: the site's checks once, and each oven's own. */
export function VisitChecksScreen() {
  const { t } = useWords();
  const {
    id,
    stage: named,
    ovens: ovenIds = ''
  } = useLocalSearchParams<{ id: string; stage: string; ovens?: string }>();
  const stage = SITE_STAGES.find((known) => known === named);
  const { owned, givenAway, searching } = useVisitFiles(ovenIds.split(',').filter(Boolean));
  // An address that names no ovens must not answer for all of them, so the technician chooses first.
  if (!ovenIds) return <Redirect href={`/visit/${id}`} />;
  if (!stage || searching) return <MissingScreen title={t('visit.title')} searching={Boolean(stage)} />;
  const ovens = owned.flatMap((file) => {
    const task = file.tasks[stage];
    return task && isAtStage(file, stage) ? [{ file, task }] : [];
  });
  if (ovens.length) {
    const units = owned.map(({ unit }) => unit);
    return <Checks key={stage} anchorId={id} stage={stage} units={units} ovens={ovens} givenAway={givenAway} />;
  }
  return (
    <Screen title={t('visit.title')}>
      <GivenAway files={givenAway} />
      <Empty icon="check-circle-outline" message={t('visit.noneHere')} />
    </Screen>
  );
}
